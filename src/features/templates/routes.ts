import type { RouteDefinition } from '../../shared/navigation';
import { TemplateFormScreen } from './screens/TemplateFormScreen';
import { TemplateListScreen } from './screens/TemplateListScreen';

export const templateRoutes: RouteDefinition[] = [
  {
    name: 'TemplateList',
    component: TemplateListScreen,
    isAllowed: permissions => permissions.can('update', 'project_templates'),
  },
  {
    name: 'TemplateForm',
    component: TemplateFormScreen,
    isAllowed: permissions => permissions.can('update', 'project_templates'),
  },
];
