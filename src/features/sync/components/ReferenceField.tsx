import { useMemo, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { compareNewestFirst } from '../../../domain/ordering';
import type { RowQuery } from '../../../services/sync';
import {
  OptionSheet,
  PickerBox,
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
  control,
  name,
  label,
  table,
}: ReferenceFieldProps) {
  const { t } = useTranslation();
  const { options, getLabel } = useReferenceOptions(table);
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const ids: string[] = field.value ?? [];
  const setIds = (newIds: string[]) => {
    field.onChange(newIds);
    field.onBlur();
  };
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <PickerBox
        label={label}
        text={ids.map(getLabel).join(', ') || null}
        error={
          fieldState.error &&
          (fieldState.error.message ?? t('validation.invalid'))
        }
        onPress={() => setIsOpen(true)}
        onClear={() => setIds([])}
      />
      {isOpen && (
        <OptionSheet
          isSearchable
          title={label}
          options={options}
          selectedValues={ids}
          action={{ label: t('common.done'), onPress: closeSheet }}
          onSelect={id =>
            setIds(
              ids.includes(id)
                ? ids.filter(otherId => otherId !== id)
                : [...ids, id],
            )
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
