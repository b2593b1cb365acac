import { useMemo } from 'react';
import {
  getMonthRange,
  getPreviousMonthRange,
  getYearRange,
  isInRange,
} from '../../../domain/periods';
import { useFormatter } from '../../../shared/hooks';
import { compareLatestDateFirst, type DatedRow } from '../utils/ordering';

export const PERIODS = ['all', 'thisMonth', 'lastMonth', 'thisYear'] as const;

export type Period = (typeof PERIODS)[number];

const RANGE_GETTERS = {
  thisMonth: getMonthRange,
  lastMonth: getPreviousMonthRange,
  thisYear: getYearRange,
};

/** Returns a RowQuery for the rows dated in period, latest first. */
export function usePeriodQuery(period: Period) {
  const { today } = useFormatter();
  return useMemo(() => {
    const range = period === 'all' ? null : RANGE_GETTERS[period](today);
    return {
      filter: (row: DatedRow) => !range || isInRange(row.date, range),
      compare: compareLatestDateFirst,
    };
  }, [period, today]);
}
