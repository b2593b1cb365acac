import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../shared/components';
import {
  toggleColumn,
  type ColumnMapping,
  type FieldDefinition,
} from '../utils/columns';
import {
  describeSamples,
  getColumnLabel,
  getImportFieldLabel,
} from '../utils/labels';
import type { Sheet } from '../utils/sheet';

const NO_COLUMN = 'none';
const MIN_SEARCHABLE_OPTION_COUNT = 16;

interface ColumnSheetProps {
  sheet: Sheet;
  definition: FieldDefinition;
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
  onClose(): void;
}

/** Chooses the column of one field, or the columns of a multiColumn field. */
export function ColumnSheet({
  sheet,
  definition,
  mapping,
  onChange,
  onClose,
}: ColumnSheetProps) {
  const { t } = useTranslation();
  const options = useMemo(
    () => [
      { value: NO_COLUMN, label: t('imports.columns.none') },
      ...sheet.headings.map((_, index) => ({
        value: String(index),
        label: getColumnLabel(sheet, index, t),
        description: describeSamples(sheet, [index], t),
      })),
    ],
    [sheet, t],
  );
  const { field, kind } = definition;
  const indexes = mapping[field] ?? [];
  const selectColumn = (value: string) => {
    onChange(
      value === NO_COLUMN
        ? { ...mapping, [field]: [] }
        : toggleColumn(mapping, definition, Number(value)),
    );
    if (value === NO_COLUMN || kind !== 'multiColumn') {
      onClose();
    }
  };
  return (
    <OptionSheet
      title={getImportFieldLabel(field, t)}
      options={options}
      selectedValues={indexes.length > 0 ? indexes.map(String) : [NO_COLUMN]}
      isSearchable={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
      action={
        kind === 'multiColumn'
          ? { label: t('common.done'), onPress: onClose }
          : undefined
      }
      onSelect={selectColumn}
      onClose={onClose}
    />
  );
}
