import { useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { compareNewestFirst } from '../../../domain/ordering';
import type { RowQuery } from '../../../services/sync';
import {
  MultiRecordField,
  RecordField,
  type FieldProps,
} from '../../../shared/components';
import {
  useRecordDescriber,
  useRows,
  useSyncClient,
} from '../../../shared/hooks';
import type { TableName } from '../../../types';

const SELECTABLE_ROWS: RowQuery = {
  filter: row =>
    !('archived_at' in row && row.archived_at) &&
    !('active' in row && !row.active),
  compare: compareNewestFirst,
};

interface ReferenceFieldProps extends FieldProps<FieldValues, FieldValues> {
  table: TableName;
}

function useReferenceOptions(table: TableName) {
  const { t } = useTranslation();
  const { reader } = useSyncClient();
  const { describeRow } = useRecordDescriber(table);
  const rows = useRows(table, SELECTABLE_ROWS);
  const options = useMemo(
    () => rows.map(row => ({ value: row.id, label: describeRow(table, row) })),
    [rows, describeRow, table],
  );
  const getLabel = (id: string) => {
    const row = reader.getRow(table, id);
    return row ? describeRow(table, row) : t('sync.retry.missingRecord');
  };
  return { options, getLabel };
}

/** Holds the ID of a row of table. */
export function ReferenceField({ table, ...fieldProps }: ReferenceFieldProps) {
  const { options, getLabel } = useReferenceOptions(table);
  return (
    <RecordField
      {...fieldProps}
      options={options}
      getFallbackLabel={getLabel}
    />
  );
}

/** Holds the IDs of several rows of table, such as a task's crew. */
export function ReferenceListField({
  table,
  ...fieldProps
}: ReferenceFieldProps) {
  return <MultiRecordField {...fieldProps} {...useReferenceOptions(table)} />;
}
