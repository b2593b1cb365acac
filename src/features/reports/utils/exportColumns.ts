import type { TFunction } from 'i18next';
import { getLocalDate } from '../../../domain/dates';
import { getRecordName } from '../../../domain/recordNames';
import { getFieldLabel } from '../../../shared/utils/RecordDescriber';
import {
  getTableFields,
  type FieldName,
  type FieldSchema,
  type Row,
  type TableName,
} from '../../../types';
import type { CellKind, CellValue, Column } from './csv';

export interface ExportContext {
  t: TFunction;
  timeZone: string;
  getRow<Table extends TableName>(
    table: Table,
    id: string,
  ): Row<Table> | undefined;
}

function getCellKind({ typeName, isDecimal }: FieldSchema): CellKind {
  if (typeName.endsWith('Amount')) {
    return 'amount';
  }
  if (typeName === 'Percent') {
    return 'percent';
  }
  return isDecimal || typeName === 'integer' ? 'number' : 'text';
}

/** Returns the conversion of a field's non-null values: IDs to names, enums to labels, timestamps to dates. */
function buildConverter(
  { typeName, referencedTable, enumValues }: FieldSchema,
  { t, timeZone, getRow }: ExportContext,
): (value: string) => CellValue {
  if (referencedTable) {
    return id => getRecordName(getRow(referencedTable, id));
  }
  if (enumValues) {
    const enums: Record<string, Record<string, string>> = t('enums', {
      returnObjects: true,
    });
    return value => enums[typeName][value];
  }
  if (typeName === 'boolean') {
    const [trueLabel, falseLabel] = [t('common.yes'), t('common.no')];
    return value => (value === 'true' ? trueLabel : falseLabel);
  }
  return typeName === 'Timestamp'
    ? instant => getLocalDate(instant, timeZone)
    : value => value;
}

/** Returns a column for each of table's fields, under the field's shared label. */
export function buildFieldColumns<Table extends TableName>(
  table: Table,
  fields: readonly FieldName<Table>[],
  context: ExportContext,
): Column<Row<Table>>[] {
  return fields.map(field => {
    const schema = getTableFields(table)[field];
    const convertValue = buildConverter(schema, context);
    return {
      label: getFieldLabel(field, context.t),
      kind: getCellKind(schema),
      getValue(row) {
        const value = row[field as keyof Row<Table>] ?? null;
        return value === null ? null : convertValue(String(value));
      },
    };
  });
}

/** Adapts columns to lines that refer to their row. A line whose row is missing has blank cells. */
export function joinColumns<Line, Joined>(
  columns: readonly Column<Joined>[],
  getJoinedRow: (line: Line) => Joined | undefined,
): Column<Line>[] {
  return columns.map(column => ({
    ...column,
    getValue(line) {
      const row = getJoinedRow(line);
      return row === undefined ? null : column.getValue(row);
    },
  }));
}
