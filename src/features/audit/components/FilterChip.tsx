import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, OptionSheet } from '../../../shared/components';
import type { Option } from '../../../shared/hooks';

interface FilterChipProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A chip that opens a searchable list, and then shows the chosen option. */
export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const selectValue = (newValue: Value | undefined) => {
    setIsOpen(false);
    onChange(newValue);
  };
  const clearAction = {
    label: t('common.clear'),
    onPress: () => selectValue(undefined),
  };
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        icon="chevron-down"
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value>
          isSearchable
          title={label}
          options={options}
          selectedValues={[value ?? null]}
          action={selectedOption && clearAction}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
