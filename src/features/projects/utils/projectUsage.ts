import { isPartitioned } from '../../../services/store/buckets';
import type { SyncClient } from '../../../services/sync/SyncClient';
import type { FieldName, Row, TableName } from '../../../types';

/** The tables in which any row of a project prevents its deletion. */
const BLOCKING_TABLES = [
  'equipment',
  'task_notes',
  'material_usages',
  'invoices',
  'expenses',
  'tickets',
  'stock_movements',
  'check_ins',
  'time_entries',
] as const;

/** Resolves to whether the server would refuse to delete the project. It loads the tables that it reads. */
export async function isProjectInUse(
  client: SyncClient,
  projectId: string,
): Promise<boolean> {
  const listRows = async <Table extends TableName>(
    table: Table,
  ): Promise<Row<Table>[]> => {
    await client.replica.load(
      table,
      isPartitioned(table) ? projectId : undefined,
    );
    return client.reader.listRowsBy(
      table,
      'project_id' as FieldName<Table>,
      projectId,
    );
  };
  for (const table of BLOCKING_TABLES) {
    if ((await listRows(table)).length > 0) {
      return true;
    }
  }
  const photos = await listRows('photos');
  const checklistItems = await listRows('checklist_items');
  return (
    photos.some(photo => photo.owner_type === 'task') ||
    checklistItems.some(item => item.answer ?? item.skip_reason)
  );
}
