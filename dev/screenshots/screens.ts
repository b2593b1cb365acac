import type { AuthParams } from '../../src/features/auth/utils/authParams';
import type { StackParams, TabParams } from '../../src/shared/navigation';
import type { Samples } from './samples';

export interface Screen {
  /** The route's name, followed by the view's if the route has several. */
  name: string;
  routeName: string;
  params?: object;
  /** A button to press once the route is open. */
  buttonName?: string;
}

/** Each route maps to its params, or to the params of each of its named views. */
type RouteTable<Params> = {
  [Name in keyof Params]:
    { params: Params[Name] } | { views: Record<string, Params[Name]> };
};

type RouteEntry =
  { params?: object } | { views: Record<string, object | undefined> };

/** SyncRetry needs a rejected change, so the "rejected" scenario opens it. */
type SignedInParams = Omit<StackParams & TabParams, 'Tabs' | 'SyncRetry'>;

const NO_PARAMS = { params: undefined };

function flattenRoutes(table: Record<string, RouteEntry>): Screen[] {
  return Object.entries(table).flatMap(([routeName, entry]) =>
    'views' in entry
      ? Object.entries(entry.views).map(([viewName, params]) => ({
          name: `${routeName}-${viewName}`,
          routeName,
          params,
        }))
      : { name: routeName, routeName, params: entry.params },
  );
}

export const SIGNED_OUT_SCREENS = flattenRoutes({
  Welcome: NO_PARAMS,
  SignIn: NO_PARAMS,
  ServerAddress: NO_PARAMS,
  CompanySetup: NO_PARAMS,
  RequestReset: { params: { email: null } },
  RedeemCode: {
    views: {
      invite: { purpose: 'invite', email: null },
      reset: { purpose: 'reset', email: 'maya@ridgeline.example' },
    },
  },
} satisfies RouteTable<AuthParams>);

/** Returns every signed-in screen. A route that is missing here fails the type check. */
export function listScreens(samples: Samples): Screen[] {
  const {
    projectId,
    customerId,
    taskId,
    equipmentId,
    itemId,
    invoiceId,
    quoteId,
    purchaseOrderId,
    ticketId,
    employeeId,
  } = samples;
  const today = new Date().toISOString().slice(0, 10);
  return flattenRoutes({
    Dashboard: NO_PARAMS,
    Search: NO_PARAMS,
    Notifications: NO_PARAMS,

    Projects: NO_PARAMS,
    ProjectDetail: {
      views: {
        overview: { projectId },
        tasks: { projectId, tab: 'tasks' },
        materials: { projectId, tab: 'materials' },
        costs: { projectId, tab: 'costs' },
        photos: { projectId, tab: 'photos' },
      },
    },
    ProjectForm: { views: { new: undefined, edit: { projectId } } },
    ProjectOverride: { params: { projectId } },
    TaskPlanning: { params: { projectId } },
    Schedule: NO_PARAMS,
    TemplateList: NO_PARAMS,
    TemplateForm: { params: { templateId: samples.templateId } },

    MyTasks: NO_PARAMS,
    TaskList: { params: { filter: 'overdue' } },
    TaskDetail: { params: { taskId } },
    TaskForm: { params: { projectId, taskId } },
    PhotoViewer: {
      params: {
        partitionId: samples.partitionId,
        photoIds: [samples.photoId],
        initialIndex: 0,
      },
    },
    ProjectEquipment: { params: { projectId } },
    EquipmentDetail: { params: { projectId, equipmentId } },
    EquipmentForm: { params: { projectId, equipmentId, mode: 'replace' } },
    SerialCapture: { params: { projectId, itemId } },
    StringTests: { params: { projectId } },
    StringTestForm: { params: { projectId } },

    Customers: NO_PARAMS,
    CustomerDetail: { params: { customerId } },
    CustomerForm: { params: { customerId } },
    QuoteList: NO_PARAMS,
    QuoteDetail: { params: { quoteId } },
    QuoteForm: { params: { sourceQuoteId: quoteId } },
    QuoteSignature: { params: { quoteId } },
    MilestoneForm: { params: { projectId } },
    TicketList: NO_PARAMS,
    TicketDetail: { params: { ticketId } },
    TicketForm: { params: { ticketId } },
    ExistingSystemForm: { params: { ticketId, customerId } },

    Inventory: NO_PARAMS,
    ItemDetail: { params: { itemId } },
    ItemForm: { params: { itemId } },
    ItemScanner: NO_PARAMS,
    StockMovementForm: { params: { itemId } },
    ReceiptCorrectionForm: { params: { movementId: samples.movementId } },
    ReorderList: NO_PARAMS,
    PurchaseOrderList: NO_PARAMS,
    PurchaseOrderDetail: { params: { purchaseOrderId } },
    PurchaseOrderForm: { params: { itemId } },
    OrderReceiptForm: { params: { purchaseOrderId } },
    AllocationForm: { params: { projectId, itemId } },
    MaterialUsageForm: { params: { taskId } },

    Accounting: {
      views: {
        invoices: { tab: 'invoices' },
        payments: { tab: 'payments' },
        expenses: { tab: 'expenses' },
        orders: { tab: 'orders' },
      },
    },
    InvoiceDetail: { params: { invoiceId } },
    InvoiceForm: { params: { sourceInvoiceId: invoiceId } },
    OpeningInvoiceForm: NO_PARAMS,
    PaymentForm: { params: { invoiceId } },
    CreditNoteForm: { params: { invoiceId } },
    RefundForm: { params: { invoiceId } },
    ExpenseForm: NO_PARAMS,
    Books: NO_PARAMS,

    Hr: {
      views: {
        employees: { tab: 'employees' },
        attendance: { tab: 'attendance' },
        leave: { tab: 'leave' },
      },
    },
    EmployeeDetail: { params: { employeeId } },
    EmployeeForm: { params: { employeeId } },
    MyLeave: NO_PARAMS,
    LeaveDetail: { params: { leaveRequestId: samples.leaveRequestId } },
    LeaveForm: NO_PARAMS,

    Reports: NO_PARAMS,
    Report: {
      views: {
        projectStatus: { reportId: 'projectStatus' },
        inventoryValuation: { reportId: 'inventoryValuation' },
        salesPipeline: { reportId: 'salesPipeline' },
        receivablesAgeing: { reportId: 'receivablesAgeing' },
        technicianProductivity: { reportId: 'technicianProductivity' },
        profitAndLoss: { reportId: 'profitAndLoss' },
        taxSummary: { reportId: 'taxSummary' },
      },
    },
    ReportLine: {
      params: {
        reportId: 'receivablesAgeing',
        range: { start: today, end: today },
        lineId: samples.debtorId,
      },
    },
    Export: { params: { table: 'invoices' } },
    Import: {
      views: { customers: { table: 'customers' }, items: { table: 'items' } },
    },

    More: NO_PARAMS,
    Settings: NO_PARAMS,
    CompanySettings: NO_PARAMS,
    Sync: NO_PARAMS,
    UserList: NO_PARAMS,
    UserDetail: { params: { userId: samples.userId } },
    InviteUser: NO_PARAMS,
    AuditLog: NO_PARAMS,
  } satisfies RouteTable<SignedInParams>);
}
