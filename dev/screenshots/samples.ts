import { getBucketKey } from '../../src/services/store/buckets';
import type { Row, TableName } from '../../src/types';
import type { ApiUser } from '../demo/ApiUser';
import { CURRENT_INSTALL_NAME } from '../demo/jobs';

export type Samples = Awaited<ReturnType<typeof findSamples>>;

/** Returns the IDs of the demo records that detail screens and forms are opened on. */
export async function findSamples(admin: ApiUser) {
  async function findRow<Table extends TableName>(
    table: Table,
    predicate: (row: Row<Table>) => boolean,
  ): Promise<Row<Table>> {
    const row = (await admin.listRows(table)).find(predicate);
    if (!row) {
      throw new Error(`No demo row in ${table} matches ${predicate}`);
    }
    return row;
  }

  const project = await findRow(
    'projects',
    row => row.name === CURRENT_INSTALL_NAME,
  );
  const isInProject = (row: { project_id: string | null }) =>
    row.project_id === project.id;
  const [
    task,
    equipment,
    photo,
    invoice,
    quote,
    order,
    receipt,
    ticket,
    leaveRequest,
    technician,
    template,
  ] = await Promise.all([
    findRow('tasks', row => isInProject(row) && row.status === 'in_progress'),
    findRow('equipment', isInProject),
    findRow('photos', isInProject),
    findRow(
      'invoices',
      row => row.status === 'part_paid' && row.bill_to_name === 'Luis Alvarez',
    ),
    findRow('quotes', row => row.status === 'sent'),
    findRow('purchase_orders', row => row.status === 'sent'),
    findRow('stock_movements', row => row.type === 'receive'),
    findRow('tickets', row => row.status === 'in_progress'),
    findRow('leave_requests', row => row.status === 'pending'),
    findRow('users', row => row.role === 'technician'),
    findRow('project_templates', row => row.name === 'Residential'),
  ]);
  return {
    projectId: project.id,
    customerId: project.customer_id,
    taskId: task.id,
    equipmentId: equipment.id,
    itemId: equipment.item_id,
    photoId: photo.id,
    partitionId: getBucketKey('photos', photo),
    invoiceId: invoice.id,
    debtorId: invoice.customer_id,
    quoteId: quote.id,
    purchaseOrderId: order.id,
    movementId: receipt.id,
    ticketId: ticket.id,
    leaveRequestId: leaveRequest.id,
    employeeId: leaveRequest.employee_id,
    userId: technician.id,
    templateId: template.id,
  };
}
