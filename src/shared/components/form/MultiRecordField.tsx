import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionSheet, type SheetOption } from '../ui/OptionSheet';
import type { FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

interface MultiRecordFieldProps<
  Draft extends FieldValues,
  Values,
> extends FieldProps<Draft, Values> {
  options: readonly SheetOption[];
  /** Names a chosen record, which may no longer be among options. */
  getLabel(id: string): string | undefined;
  /** A record that is neither offered nor shown. */
  excludedId?: string | null;
}

/** Holds the IDs of several records, toggled in a searchable sheet. */
export function MultiRecordField<Draft extends FieldValues, Values>({
  control,
  name,
  options,
  getLabel,
  excludedId,
  ...boxProps
}: MultiRecordFieldProps<Draft, Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const storedIds: string[] = field.value ?? [];
  const ids = storedIds.filter(id => id !== excludedId);
  const closeSheet = () => setIsOpen(false);

  const setIds = (newIds: string[]) => {
    field.onChange(newIds);
    field.onBlur();
  };
  const toggleRecord = (toggledId: string) =>
    setIds(
      ids.includes(toggledId)
        ? ids.filter(id => id !== toggledId)
        : [...ids, toggledId],
    );

  return (
    <>
      <PickerBox
        {...boxProps}
        text={ids.map(getLabel).join(', ')}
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
          isMultiple
          title={boxProps.label}
          options={options.filter(option => option.value !== excludedId)}
          selectedValues={ids}
          action={{ label: t('common.done'), onPress: closeSheet }}
          onSelect={toggleRecord}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
