import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnpartitionedTable } from '../../../services/store/buckets';
import type { Row, TableName } from '../../../types';
import { useRow } from '../../hooks';
import { UnavailableScreen } from './UnavailableScreen';

interface RecordGateProps<Table extends UnpartitionedTable> {
  table: Table;
  id: string;
  /** The title while the row is missing. Defaults to the label of table. */
  title?: string;
  children(row: Row<Table>): ReactNode;
}

/** Renders the screen of one row, or UnavailableScreen without it. Another id resets that screen's state. */
export function RecordGate<Table extends UnpartitionedTable>({
  table,
  id,
  title,
  children,
}: RecordGateProps<Table>) {
  const { t } = useTranslation();
  const row = useRow(table, id);
  const tableName: TableName = table;
  return row ? (
    <Fragment key={id}>{children(row)}</Fragment>
  ) : (
    <UnavailableScreen title={title ?? t(`enums.TableName.${tableName}`)} />
  );
}
