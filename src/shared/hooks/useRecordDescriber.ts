import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isPartitioned } from '../../services/store/buckets';
import {
  getTableFields,
  listReferencedTables,
  type RecordKey,
  type TableName,
} from '../../types';
import { DESCRIPTION_FIELDS, RecordDescriber } from '../utils/RecordDescriber';
import { useAppSelector, useFormatter, useSyncClient } from './contexts';
import { useLoadedTables } from './useRows';

/** Suspends until the tables that fields of table refer to are in memory. */
export function useRecordDescriber(
  table: TableName,
  fields: readonly string[] = DESCRIPTION_FIELDS[table],
): RecordDescriber {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const schemas = getTableFields(table);
  const reader = useLoadedTables(
    listReferencedTables(fields.map(field => schemas[field])),
  );
  return useMemo(
    () => new RecordDescriber(reader, formatter, t),
    [reader, formatter, t],
  );
}

/** Returns undefined if the row is missing, or is in a partitioned table, where an ID alone does not locate it. */
export function useRecordDescription({
  table,
  id,
}: RecordKey): string | undefined {
  const { describeRow } = useRecordDescriber(table);
  const { reader } = useSyncClient();
  useLoadedTables(
    isPartitioned(table) || reader.getRow(table, id) ? [] : [table],
  );
  return useAppSelector(() => {
    const row = reader.getRow(table, id);
    return row && describeRow(table, row);
  });
}
