import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { OptionSheet, type SheetOption } from '../ui/OptionSheet';
import type { FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

export interface RecordFieldOptions<
  Draft extends FieldValues,
  Values,
> extends FieldProps<Draft, Values> {
  placeholder?: string;
  /** Called after the user picks or clears, for filling in dependent fields. */
  onPick?(id: string | null): void;
}

interface RecordFieldProps<
  Draft extends FieldValues,
  Values,
> extends RecordFieldOptions<Draft, Values> {
  options: readonly SheetOption[];
  /** Names a chosen record that is no longer among the options, such as an archived one. */
  getFallbackLabel?(id: string): string | undefined;
}

/** Holds the ID of a record chosen in a searchable sheet. */
export function RecordField<Draft extends FieldValues, Values>({
  control,
  name,
  options,
  getFallbackLabel,
  onPick,
  ...boxProps
}: RecordFieldProps<Draft, Values>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const value: string | null = field.value ?? null;
  const pickRecord = (id: string | null) => {
    setIsOpen(false);
    field.onChange(id);
    field.onBlur();
    onPick?.(id);
  };
  return (
    <>
      <PickerBox
        {...boxProps}
        text={
          value &&
          (options.find(option => option.value === value)?.label ??
            getFallbackLabel?.(value))
        }
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={boxProps.isOptional ? () => pickRecord(null) : undefined}
      />
      {isOpen && (
        <OptionSheet
          isSearchable
          title={boxProps.label}
          options={options}
          selectedValues={[value]}
          onSelect={pickRecord}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
