import Big from 'big.js';
import isDeepEqual from 'fast-deep-equal';
import { v4 as createUuidV4, v5 as createUuidV5 } from 'uuid';
import {
  getTableFields,
  type FieldName,
  type FieldSchema,
  type Row,
  type TableName,
} from '../../types';
import { getBucketKey } from '../store/buckets';
import type { ChangeDraft } from '../store/queueSlice';

type Values = Record<string, unknown>;

interface ChangeOptions<Table extends TableName> {
  /** Timestamps that were read from the device's clock. The server corrects them for its error. */
  deviceTimeFields?: FieldName<Table>[];
}

interface UpdateOptions<Table extends TableName> extends ChangeOptions<Table> {
  /** Server-owned fields, such as total, that must still hold the value that the user saw. */
  preconditions?: FieldName<Table>[];
}

export function createId(): string {
  return createUuidV4();
}

/** Returns the ID of the row whose natural key holds keyValues. */
export function buildNaturalId(...keyValues: string[]): string {
  return createUuidV5(keyValues.join(':'), createUuidV5.URL);
}

/**
 * Builds an insert, with a new ID unless values holds one. Server-owned values are shown locally and not sent.
 * A row of a partitioned table needs its project_id.
 */
export function buildInsert<Table extends TableName>(
  table: Table,
  values: Partial<Row<Table>>,
  options: ChangeOptions<Table> = {},
): ChangeDraft {
  const id = values.id ?? createId();
  const { sentValues, localValues } = splitValues(table, values);
  return {
    table,
    op: 'insert',
    row: { ...sentValues, id },
    bucketKey: getBucketKey(table, { ...values, id }),
    localValues,
    device_time_fields: options.deviceTimeFields,
  };
}

/** Builds an update of the values that differ from row, which is the row as the user saw it. */
export function buildUpdate<Table extends TableName>(
  table: Table,
  row: Row<Table>,
  values: Partial<Row<Table>>,
  options: UpdateOptions<Table> = {},
): ChangeDraft {
  const previousValues: Values = row;
  const fields = getTableFields(table);
  const changedEntries = Object.entries(values).filter(
    ([field, value]) =>
      !isSameValue(fields[field], previousValues[field], value),
  );
  const { sentValues, localValues } = splitValues(
    table,
    Object.fromEntries(changedEntries),
  );
  const baseFields = [
    ...Object.keys(sentValues),
    ...(options.preconditions ?? []),
  ];
  return {
    table,
    op: 'update',
    row: { ...sentValues, id: row.id },
    bucketKey: getBucketKey(table, row),
    localValues,
    base_values: Object.fromEntries(
      baseFields.map(field => [field, previousValues[field]]),
    ),
    device_time_fields: options.deviceTimeFields,
  };
}

export function buildDelete<Table extends TableName>(
  table: Table,
  row: Row<Table>,
): ChangeDraft {
  return {
    table,
    op: 'delete',
    row: { id: row.id },
    bucketKey: getBucketKey(table, row),
  };
}

export function isEmptyUpdate(draft: ChangeDraft): boolean {
  return draft.op === 'update' && Object.keys(draft.row).length === 1;
}

function splitValues(table: TableName, values: Values) {
  const fields = getTableFields(table);
  const sentValues: Values = {};
  const localValues: Values = {};
  for (const [field, value] of Object.entries(values)) {
    if (!(field in fields)) {
      throw new Error(`${field} is not a field of ${table}`);
    }
    if (value !== undefined) {
      (fields[field].isReadOnly ? localValues : sentValues)[field] = value;
    }
  }
  return { sentValues, localValues };
}

function isSameValue(
  field: FieldSchema | undefined,
  first: unknown,
  second: unknown,
): boolean {
  if (
    field?.isDecimal &&
    typeof first === 'string' &&
    typeof second === 'string'
  ) {
    return Big(first).eq(second);
  }
  // A field that the role cannot read is undefined in the row and null in a form.
  return isDeepEqual(first ?? null, second);
}
