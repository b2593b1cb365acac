import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  OptionSheet,
  PickerBox,
  type FieldProps,
  type SheetOption,
} from '../../../shared/components';
import { useRowLookup } from '../../../shared/hooks';

interface CrewFieldProps<Draft extends FieldValues, Values> extends FieldProps<
  Draft,
  Values
> {
  options: readonly SheetOption[];
  /** The assignee, who is neither offered nor shown. */
  excludedId: string | null;
}

/** Holds the IDs of several users, toggled in a sheet. */
export function CrewField<Draft extends FieldValues, Values>({
  control,
  name,
  options,
  excludedId,
  ...boxProps
}: CrewFieldProps<Draft, Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const getUser = useRowLookup('users');
  const [isOpen, setIsOpen] = useState(false);
  const storedIds: string[] = field.value;
  const userIds = storedIds.filter(id => id !== excludedId);
  const closeSheet = () => setIsOpen(false);
  const toggleUser = (userId: string) =>
    field.onChange(
      userIds.includes(userId)
        ? userIds.filter(id => id !== userId)
        : [...userIds, userId],
    );
  return (
    <>
      <PickerBox
        {...boxProps}
        text={userIds.map(id => getUser(id)?.name).join(', ')}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={() => field.onChange([])}
      />
      {isOpen && (
        <OptionSheet
          isSearchable
          title={boxProps.label}
          options={options.filter(option => option.value !== excludedId)}
          selectedValues={userIds}
          action={{ label: t('common.done'), onPress: closeSheet }}
          onSelect={toggleUser}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
