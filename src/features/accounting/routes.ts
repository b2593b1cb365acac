import type { RouteDefinition } from '../../shared/navigation';
import { AccountingScreen } from './screens/AccountingScreen';
import { BooksScreen } from './screens/BooksScreen';
import { CreditNoteFormScreen } from './screens/CreditNoteFormScreen';
import { ExpenseFormScreen } from './screens/ExpenseFormScreen';
import { InvoiceDetailScreen } from './screens/InvoiceDetailScreen';
import { InvoiceFormScreen } from './screens/InvoiceFormScreen';
import { OpeningInvoiceFormScreen } from './screens/OpeningInvoiceFormScreen';
import { PaymentFormScreen } from './screens/PaymentFormScreen';
import { RefundFormScreen } from './screens/RefundFormScreen';

export const accountingRoutes: RouteDefinition[] = [
  {
    name: 'Accounting',
    component: AccountingScreen,
    isAllowed: permissions => permissions.can('insert', 'invoices'),
  },
  {
    name: 'InvoiceDetail',
    component: InvoiceDetailScreen,
    isAllowed: permissions => permissions.can('read', 'invoices'),
  },
  {
    name: 'InvoiceForm',
    component: InvoiceFormScreen,
    isAllowed: permissions => permissions.can('insert', 'invoices'),
  },
  {
    name: 'OpeningInvoiceForm',
    component: OpeningInvoiceFormScreen,
    isAllowed: permissions => permissions.can('insert', 'invoices'),
  },
  {
    name: 'PaymentForm',
    component: PaymentFormScreen,
    isAllowed: permissions => permissions.can('insert', 'payments'),
  },
  {
    name: 'CreditNoteForm',
    component: CreditNoteFormScreen,
    isAllowed: permissions => permissions.can('insert', 'credit_notes'),
  },
  {
    name: 'RefundForm',
    component: RefundFormScreen,
    isAllowed: permissions => permissions.can('insert', 'refunds'),
  },
  {
    name: 'ExpenseForm',
    component: ExpenseFormScreen,
    isAllowed: permissions => permissions.can('insert', 'expenses'),
  },
  {
    name: 'Books',
    component: BooksScreen,
    isAllowed: permissions =>
      permissions.getFieldAccess('companies', 'books_locked_through') === 'all',
  },
];
