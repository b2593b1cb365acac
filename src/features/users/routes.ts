import { isAdmin } from '../../domain/users';
import type { RouteDefinition } from '../../shared/navigation';
import { InviteUserScreen } from './screens/InviteUserScreen';
import { UserDetailScreen } from './screens/UserDetailScreen';
import { UserListScreen } from './screens/UserListScreen';

export const userRoutes: RouteDefinition[] = [
  { name: 'UserList', component: UserListScreen, isAllowed: isAdmin },
  { name: 'UserDetail', component: UserDetailScreen, isAllowed: isAdmin },
  { name: 'InviteUser', component: InviteUserScreen, isAllowed: isAdmin },
];
