import isDeepEqual from 'fast-deep-equal';
import type { SyncError } from '../../../services/store/queueSelectors';
import type {
  QueuedChange,
  RejectedChange,
} from '../../../services/store/queueSlice';
import { getNaturalKeyFields, getTableFields } from '../../../types';

export type Values = Record<string, unknown>;

/** The app sets these fields itself; no form shows them. */
export const INTERNAL_FIELDS = new Set([
  'id',
  'sort_index',
  'owner_type',
  'checklist_item_id',
  'replaced_by_id',
  'received_qty',
  'lat',
  'lng',
]);

/** A rejected change with the fields that the editor shows for it. */
export interface RetryEntry extends RejectedChange {
  editableFields: string[];
  /** Shown read-only: a natural key, from which the row's ID derives, and a checklist answer. */
  fixedFields: string[];
}

function refersToAny(
  { row }: QueuedChange,
  ids: ReadonlySet<unknown>,
): boolean {
  return Object.values(row).some(value => ids.has(value));
}

/** Returns the rejections of error, without those that only failed because an earlier insert did. */
export function listRetryEntries(error: SyncError): RetryEntry[] {
  const insertedIds = new Set<string>();
  const entries: RetryEntry[] = [];
  for (const rejection of error.rejectedChanges) {
    const { change, code } = rejection;
    if (code !== 'not_found' || !refersToAny(change, insertedIds)) {
      entries.push(buildEntry(rejection));
    }
    if (change.op === 'insert') {
      insertedIds.add(change.row.id);
    }
  }
  return entries;
}

function buildEntry(rejection: RejectedChange): RetryEntry {
  const { change, code } = rejection;
  const refusedField = rejection.field?.split('.')[0];
  const schemas = getTableFields(change.table);
  const fields = Object.keys(schemas).filter(
    field =>
      !schemas[field].isReadOnly &&
      !INTERNAL_FIELDS.has(field) &&
      !isParentReference(change, field) &&
      !isActionField(change, field) &&
      (field === refusedField || isTypedField(change, field)),
  );
  const isFixed = (field: string) =>
    field === 'answer'
      ? code !== 'validation_failed'
      : getNaturalKeyFields(change.table).includes(field);
  return {
    ...rejection,
    editableFields: fields.filter(field => !isFixed(field)),
    fixedFields: fields.filter(isFixed),
  };
}

/** Work on a task moves to another task as a whole, and a photo stays with its owner. */
function isParentReference(
  { table, group }: QueuedChange,
  field: string,
): boolean {
  return (
    (table === 'photos' && field === 'owner_id') ||
    (group.table === 'tasks' && field === 'task_id')
  );
}

function isTypedField(
  { op, row, device_time_fields }: QueuedChange,
  field: string,
): boolean {
  const isSet = op === 'insert' ? (row[field] ?? null) !== null : field in row;
  return isSet && !device_time_fields?.includes(field);
}

/** Such a field says which action this is, and the card's heading shows it. */
function isActionField({ table, op }: QueuedChange, field: string): boolean {
  return (
    (op === 'update' && field === 'status') ||
    (table === 'stock_movements' && field === 'type')
  );
}

/** Returns change with the values that differ from initialValues. An edited time counts as typed. */
export function applyEditedValues(
  change: QueuedChange,
  initialValues: Values,
  values: Values,
): QueuedChange {
  const editedFields = Object.keys(values).filter(
    field => !isDeepEqual(values[field], initialValues[field]),
  );
  const pickEditedFields = (source: Values) =>
    Object.fromEntries(editedFields.map(field => [field, source[field]]));
  return {
    ...change,
    row: { ...change.row, ...pickEditedFields(values) },
    base_values: change.base_values && {
      ...pickEditedFields(initialValues),
      ...change.base_values,
    },
    device_time_fields: change.device_time_fields?.filter(
      field => !editedFields.includes(field),
    ),
  };
}

/** Removes the changes with omittedChangeIds, and those that need a row which they insert. */
export function removeOmittedChanges(
  changes: QueuedChange[],
  omittedChangeIds: readonly string[],
): QueuedChange[] {
  const missingRowIds = new Set<string>();
  return changes.filter(change => {
    const isOmitted =
      omittedChangeIds.includes(change.id) ||
      refersToAny(change, missingRowIds);
    if (isOmitted && change.op === 'insert') {
      missingRowIds.add(change.row.id);
    }
    return !isOmitted;
  });
}
