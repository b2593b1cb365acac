import type { RouteDefinition } from '../../shared/navigation';
import { MilestoneFormScreen } from './screens/MilestoneFormScreen';
import { QuoteDetailScreen } from './screens/QuoteDetailScreen';
import { QuoteFormScreen } from './screens/QuoteFormScreen';
import { QuoteListScreen } from './screens/QuoteListScreen';
import { QuoteSignatureScreen } from './screens/QuoteSignatureScreen';

export const quoteRoutes: RouteDefinition[] = [
  {
    name: 'QuoteList',
    component: QuoteListScreen,
    isAllowed: permissions => permissions.can('read', 'quotes'),
  },
  {
    name: 'QuoteDetail',
    component: QuoteDetailScreen,
    isAllowed: permissions => permissions.can('read', 'quotes'),
  },
  {
    name: 'QuoteForm',
    component: QuoteFormScreen,
    isAllowed: permissions => permissions.can('insert', 'quotes'),
  },
  {
    name: 'QuoteSignature',
    component: QuoteSignatureScreen,
    isAllowed: permissions => permissions.can('update', 'quotes'),
  },
  {
    name: 'MilestoneForm',
    component: MilestoneFormScreen,
    isAllowed: permissions => permissions.can('insert', 'milestones'),
  },
];
