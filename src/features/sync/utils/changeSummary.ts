import type { TFunction } from 'i18next';
import { groupItems } from '../../../domain/collections';
import type {
  PendingUpload,
  QueuedChange,
} from '../../../services/store/queueSlice';
import { getFieldLabel, joinLabels } from '../../../shared/utils';
import { getTableFields, type RecordKey } from '../../../types';

/** Says what changes, which all concern one row, did to it: "Added", "Done" or "Changed: Phone, Email". */
function summarizeRowChanges(changes: QueuedChange[], t: TFunction): string[] {
  const operation = changes.filter(change => change.op !== 'update').at(-1)?.op;
  if (operation) {
    return [
      t(operation === 'insert' ? 'sync.change.insert' : 'sync.change.delete'),
    ];
  }
  const values: Record<string, unknown> = Object.fromEntries(
    changes.flatMap(change => Object.entries(change.row)),
  );
  const labels = Object.keys(values)
    .filter(field => field !== 'id' && field !== 'status')
    .map(field => getFieldLabel(field, t));
  const phrases: string[] = [];
  if (values.status) {
    const { typeName } = getTableFields(changes[0].table).status;
    phrases.push(
      t(`enums.${typeName}.${values.status}`, {
        defaultValue: t('fields.status'),
      }),
    );
  }
  if (labels.length > 0) {
    phrases.push(t('sync.change.update', { fields: labels.join(', ') }));
  }
  return phrases;
}

/** Says what was done to group and its rows: "Task · Done · Check-in · Photo × 2". */
export function summarizeGroup(
  group: RecordKey,
  changes: QueuedChange[],
  uploads: PendingUpload[],
  t: TFunction,
): string {
  const labelsByRowId = new Map<string, string>();
  for (const { table, op, row } of changes.filter(
    change => change.row.id !== group.id,
  )) {
    const name = t(`enums.TableName.${table}`);
    labelsByRowId.set(
      row.id,
      op === 'delete' ? t('sync.change.deleteOf', { name }) : name,
    );
  }
  uploads.forEach(({ photo }) =>
    labelsByRowId.set(photo.id, t('enums.TableName.photos')),
  );
  const childPhrases = [
    ...groupItems(labelsByRowId.values(), label => label),
  ].map(([label, { length }]) => (length > 1 ? `${label} × ${length}` : label));
  return joinLabels(
    t(`enums.TableName.${group.table}`),
    ...summarizeRowChanges(
      changes.filter(change => change.row.id === group.id),
      t,
    ),
    ...childPhrases,
  );
}

/** Says what change does to its own row: "Invoice · Issued". */
export function summarizeChange(change: QueuedChange, t: TFunction): string {
  return summarizeGroup(
    { table: change.table, id: change.row.id },
    [change],
    [],
    t,
  );
}

/** Puts the name of change's group before rowDescription, unless the row is the group itself. */
export function qualifyDescription(
  { row, group, groupName }: QueuedChange,
  rowDescription: string,
): string {
  return joinLabels(row.id !== group.id && groupName, rowDescription);
}
