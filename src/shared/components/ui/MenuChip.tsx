import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import type { ChoiceProps } from './ChipBar';
import { OptionSheet } from './OptionSheet';

interface MenuChipProps<Value extends string> extends ChoiceProps<Value> {
  title: string;
  /** The value that filters nothing. While it is chosen, the chip shows title. */
  defaultValue: Value;
  /** Replaces the chosen option's label on the chip. */
  selectedLabel?: string;
  isSearchable?: boolean;
}

/** A filter chip that opens its options in a sheet. If defaultValue is not among them, the sheet offers Clear. */
export function MenuChip<Value extends string>({
  value,
  defaultValue,
  selectedLabel,
  onChange,
  ...sheetProps
}: MenuChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { title, options } = sheetProps;
  const isSelected = value !== defaultValue;
  const canClear =
    isSelected && !options.some(option => option.value === defaultValue);
  const label =
    selectedLabel ?? options.find(option => option.value === value)?.label;

  const selectValue = (newValue: Value) => {
    setIsOpen(false);
    onChange(newValue);
  };
  const clearAction = {
    label: t('common.clear'),
    onPress: () => selectValue(defaultValue),
  };

  return (
    <>
      <Chip
        label={isSelected && label ? label : title}
        icon="chevron-down"
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          {...sheetProps}
          selectedValues={[value]}
          action={canClear ? clearAction : undefined}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
