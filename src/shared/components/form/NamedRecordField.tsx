import { useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';
import { compareByName } from '../../../domain/ordering';
import type { RowQuery } from '../../../services/sync';
import type { Row } from '../../../types';
import { useRowLookup, useRows } from '../../hooks/useRows';
import { RecordField, type RecordFieldOptions } from './RecordField';

type NamedTable = 'customers' | 'projects' | 'items' | 'users' | 'employees';

interface Source<Table extends NamedTable> extends RowQuery<Table> {
  describe(row: Row<Table>): string | null | undefined;
}

const SOURCES: { [Table in NamedTable]: Source<Table> } = {
  customers: {
    filter: row => !row.archived_at,
    compare: compareByName,
    describe: row => row.site_address ?? row.phone,
  },
  projects: {
    filter: row => row.status !== 'cancelled',
    compare: compareByName,
    describe: row => row.site_address,
  },
  items: {
    filter: row => !row.archived_at,
    compare: compareByName,
    describe: row => row.sku,
  },
  users: {
    filter: row => row.active,
    compare: compareByName,
    describe: row => row.email,
  },
  employees: {
    filter: row => !row.archived_at,
    compare: compareByName,
    describe: row => row.position,
  },
};

interface NamedRecordFieldProps<
  Draft extends FieldValues,
  Values,
  Table extends NamedTable,
> extends RecordFieldOptions<Draft, Values> {
  table: Table;
  /** Narrows the choices. Keep its identity stable. */
  filter?(row: Row<Table>): boolean;
}

/** Picks a customer, project, item, user or employee by name. Archived, cancelled and deactivated ones are not offered. */
export function NamedRecordField<
  Draft extends FieldValues,
  Values,
  Table extends NamedTable,
>({
  table,
  filter,
  ...fieldProps
}: NamedRecordFieldProps<Draft, Values, Table>) {
  const source: Source<Table> = SOURCES[table];
  const rows = useRows(table, source);
  const getRow = useRowLookup(table);
  const options = useMemo(
    () =>
      (filter ? rows.filter(filter) : rows).map(row => ({
        value: row.id,
        label: row.name,
        description: source.describe(row),
      })),
    [rows, filter, source],
  );
  return (
    <RecordField
      {...fieldProps}
      options={options}
      getFallbackLabel={id => getRow(id)?.name}
    />
  );
}
