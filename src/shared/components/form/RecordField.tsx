import { useEffect, useEffectEvent, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { createId } from '../../../services/sync';
import { OptionSheet, type SheetOption } from '../ui/OptionSheet';
import type { FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

interface CreateAction {
  label: string;
  /** Opens a form that saves the new record with this id. */
  openForm(id: string): void;
}

export interface RecordFieldOptions<
  Draft extends FieldValues,
  Values,
> extends FieldProps<Draft, Values> {
  placeholder?: string;
  /** Shown in the sheet when there are no options. */
  emptyMessage?: string;
  /** A button in the sheet. The record that it creates is picked once it is among the options. */
  createAction?: CreateAction;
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
  emptyMessage,
  createAction,
  onPick,
  ...boxProps
}: RecordFieldProps<Draft, Values>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [newRecordId, setNewRecordId] = useState<string | null>(null);
  const value: string | null = field.value ?? null;
  const pickRecord = (id: string | null) => {
    setIsOpen(false);
    field.onChange(id);
    field.onBlur();
    onPick?.(id);
  };
  const openCreateForm = () => {
    const id = createId();
    setIsOpen(false);
    setNewRecordId(id);
    createAction?.openForm(id);
  };

  const isNewRecordSaved =
    newRecordId !== null &&
    options.some(option => option.value === newRecordId);
  const pickNewRecord = useEffectEvent(() => {
    pickRecord(newRecordId);
    setNewRecordId(null);
  });
  useEffect(() => {
    if (isNewRecordSaved) {
      pickNewRecord();
    }
  }, [isNewRecordSaved]);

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
          emptyMessage={emptyMessage}
          action={
            createAction && {
              label: createAction.label,
              icon: 'add',
              onPress: openCreateForm,
            }
          }
          onSelect={pickRecord}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
