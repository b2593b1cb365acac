import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar } from '../../../shared/components';
import type { RangeSelection } from '../hooks/useRangeSelection';
import type { RangePreset } from '../utils/ranges';
import { RangeSheet } from './RangeSheet';

interface RangeChipsProps {
  presets: readonly RangePreset[];
  selection: RangeSelection;
}

export function RangeChips({ presets, selection }: RangeChipsProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [...presets, 'custom' as const].map(value => ({
    value,
    label: t(`reports.presets.${value}`),
  }));
  return (
    <>
      <ChipBar
        options={options}
        value={selection.preset ?? 'custom'}
        onChange={value =>
          value === 'custom'
            ? setIsSheetOpen(true)
            : selection.selectRange(value)
        }
      />
      {isSheetOpen && (
        <RangeSheet
          range={selection.range}
          onSelect={selection.selectRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
