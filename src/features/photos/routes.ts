import type { RouteDefinition } from '../../shared/navigation';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export const photoRoutes: RouteDefinition[] = [
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    isAllowed: permissions => permissions.can('read', 'photos'),
  },
];
