import { isAdmin } from '../../domain/users';
import type { RouteDefinition } from '../../shared/navigation';
import { CompanySettingsScreen } from './screens/CompanySettingsScreen';
import { MoreScreen } from './screens/MoreScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsRoutes: RouteDefinition[] = [
  { name: 'More', component: MoreScreen },
  { name: 'Settings', component: SettingsScreen },
  {
    name: 'CompanySettings',
    component: CompanySettingsScreen,
    isAllowed: isAdmin,
  },
];
