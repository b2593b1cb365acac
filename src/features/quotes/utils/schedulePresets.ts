import type { TFunction } from 'i18next';
import type { Instalment } from '../../../types';

const PRESET_PERCENTS = [
  ['30', '60', '10'],
  ['40', '40', '20'],
  ['50', '50'],
];

const PRESET_STEPS = [
  { labelKey: 'deposit', stage: null },
  { labelKey: 'installation', stage: 'installation' },
  { labelKey: 'finalPayment', stage: 'commissioning' },
] as const;

/** Returns the usual splits. The first is the default, and the last is the empty schedule: one full payment. */
export function listSchedulePresets(t: TFunction): Required<Instalment>[][] {
  return [...PRESET_PERCENTS, []].map(percents =>
    percents.map((percent, index) => ({
      label: t(`quotes.schedule.${PRESET_STEPS[index].labelKey}`),
      percent,
      amount: null,
      stage: PRESET_STEPS[index].stage,
    })),
  );
}

/** Returns the percentages of schedule, such as "30 / 60 / 10". */
export function formatSplit(schedule: readonly Instalment[]): string {
  return schedule.map(instalment => instalment.percent ?? '–').join(' / ');
}
