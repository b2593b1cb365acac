import { formatTimestamp } from '../../src/domain/dates';
import { createId } from '../../src/services/sync';
import {
  getTableFields,
  type FieldSchema,
  type Row,
  type TableName,
} from '../../src/types';

let builtRowCount = 0;

/** Returns a complete row of table. Fields that values omits are their default, null or a valid placeholder. */
export function buildRow<Table extends TableName>(
  table: Table,
  values: Partial<Row<Table>> = {},
): Row<Table> {
  builtRowCount += 1;
  const entries = Object.entries(getTableFields(table)).map(([name, field]) => [
    name,
    field.defaultValue ?? (field.isNullable ? null : buildValue(name, field)),
  ]);
  return {
    ...Object.fromEntries(entries),
    created_at: getNextCreationTime(),
    ...values,
  };
}

let lastCreationTime = 0;

/** Rows keep the order in which they were built, also while the clock is frozen. */
function getNextCreationTime(): string {
  lastCreationTime = Math.max(lastCreationTime + 1, Date.now() - 60_000);
  return formatTimestamp(lastCreationTime);
}

function buildValue(name: string, field: FieldSchema): unknown {
  if (field.enumValues) {
    return field.enumValues[0];
  }
  if (field.isDecimal) {
    const digit = /^(Positive|SystemSize)/.test(field.typeName) ? '1' : '0';
    return field.typeName.endsWith('Amount') ? `${digit}.00` : digit;
  }
  switch (field.typeName) {
    case 'Id':
      return createId();
    case 'Timestamp':
      return formatTimestamp(Date.now());
    case 'LocalDate':
      return formatTimestamp(Date.now()).slice(0, 10);
    case 'Email':
      return `user${builtRowCount}@example.com`;
    case 'Currency':
      return 'USD';
    case 'TimeZone':
      return 'UTC';
    case 'Name':
    case 'Text':
      return `${name} ${builtRowCount}`;
    case 'integer':
      return 0;
    case 'boolean':
      return false;
    case 'array':
      return [];
    default:
      return {};
  }
}
