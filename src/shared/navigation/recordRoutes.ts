import type { FieldName, TableName } from '../../types';
import type { StackParams } from './routeTypes';

export type RecordRoute = {
  [Name in keyof StackParams]: { name: Name; params?: StackParams[Name] };
}[keyof StackParams];

/** The screens that show a row of each table, in order of preference. */
export const RECORD_ROUTES: {
  [Table in TableName]?: (id: string) => RecordRoute[];
} = {
  attendance: () => [
    { name: 'Hr', params: { tab: 'attendance' } },
    { name: 'MyLeave' },
  ],
  companies: () => [{ name: 'CompanySettings' }],
  customers: customerId => [{ name: 'CustomerDetail', params: { customerId } }],
  employees: employeeId => [{ name: 'EmployeeDetail', params: { employeeId } }],
  expenses: expenseId => [{ name: 'ExpenseForm', params: { expenseId } }],
  invoices: invoiceId => [{ name: 'InvoiceDetail', params: { invoiceId } }],
  items: itemId => [{ name: 'ItemDetail', params: { itemId } }],
  leave_requests: leaveRequestId => [
    { name: 'LeaveDetail', params: { leaveRequestId } },
    { name: 'MyLeave' },
  ],
  notifications: () => [{ name: 'Notifications' }],
  project_templates: () => [{ name: 'TemplateList' }],
  projects: projectId => [{ name: 'ProjectDetail', params: { projectId } }],
  purchase_orders: purchaseOrderId => [
    { name: 'PurchaseOrderDetail', params: { purchaseOrderId } },
  ],
  quotes: quoteId => [{ name: 'QuoteDetail', params: { quoteId } }],
  tasks: taskId => [{ name: 'TaskDetail', params: { taskId } }],
  tickets: ticketId => [{ name: 'TicketDetail', params: { ticketId } }],
  users: userId => [
    { name: 'UserDetail', params: { userId } },
    { name: 'Settings' },
  ],
};

/** For a table with no screen of its own, the reference to the row whose screen shows it. */
export const PARENT_FIELDS: { [Table in TableName]?: FieldName<Table> } = {
  check_ins: 'task_id',
  checklist_items: 'task_id',
  credit_notes: 'invoice_id',
  equipment: 'project_id',
  material_usages: 'task_id',
  milestones: 'project_id',
  payments: 'invoice_id',
  project_materials: 'project_id',
  receipt_corrections: 'stock_movement_id',
  refunds: 'invoice_id',
  stock_movements: 'item_id',
  string_tests: 'project_id',
  task_notes: 'task_id',
  ticket_comments: 'ticket_id',
  time_entries: 'task_id',
};
