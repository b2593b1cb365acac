import { useMemo, useState } from 'react';
import type { DateRange } from '../../../domain/periods';
import { useFormatter } from '../../../shared/hooks';
import { getPresetRange, type RangePreset } from '../utils/ranges';

export interface RangeSelection {
  /** Null for a custom range. */
  preset: RangePreset | null;
  range: DateRange;
  selectRange(choice: RangePreset | DateRange): void;
}

/** The range of a preset follows the company's date. */
export function useRangeSelection(defaultPreset: RangePreset): RangeSelection {
  const { today } = useFormatter();
  const [choice, selectRange] = useState<RangePreset | DateRange>(
    defaultPreset,
  );
  return useMemo(
    () =>
      typeof choice === 'string'
        ? { preset: choice, range: getPresetRange(choice, today), selectRange }
        : { preset: null, range: choice, selectRange },
    [choice, today],
  );
}
