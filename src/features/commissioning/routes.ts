import type { Permissions } from '../../domain/permissions';
import type { RouteDefinition } from '../../shared/navigation';
import { EquipmentDetailScreen } from './screens/EquipmentDetailScreen';
import { EquipmentFormScreen } from './screens/EquipmentFormScreen';
import { ItemScannerScreen } from './screens/ItemScannerScreen';
import { ProjectEquipmentScreen } from './screens/ProjectEquipmentScreen';
import { SerialCaptureScreen } from './screens/SerialCaptureScreen';
import { StringTestFormScreen } from './screens/StringTestFormScreen';
import { StringTestsScreen } from './screens/StringTestsScreen';

/** Every reader can also write, given an open task, which the screens check for each project. */
const isAllowed = (permissions: Permissions) =>
  permissions.can('read', 'equipment');

export const commissioningRoutes: RouteDefinition[] = [
  { name: 'ProjectEquipment', component: ProjectEquipmentScreen, isAllowed },
  { name: 'EquipmentDetail', component: EquipmentDetailScreen, isAllowed },
  { name: 'EquipmentForm', component: EquipmentFormScreen, isAllowed },
  { name: 'SerialCapture', component: SerialCaptureScreen, isAllowed },
  { name: 'StringTests', component: StringTestsScreen, isAllowed },
  { name: 'StringTestForm', component: StringTestFormScreen, isAllowed },
  {
    name: 'ItemScanner',
    component: ItemScannerScreen,
    isAllowed: permissions => permissions.can('read', 'items'),
  },
];
