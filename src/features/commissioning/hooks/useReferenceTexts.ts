import type { BigSource } from 'big.js';
import { useTranslation } from 'react-i18next';
import type { Evaluation } from '../../../domain/stringTests';
import { useFormatter } from '../../../shared/hooks';

/** Returns what each reading is compared with, as text. An unknown expected value is undefined. */
export function useReferenceTexts({
  expectedVoc,
  expectedIsc,
  minInsulationMegohms,
}: Evaluation) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const describeExpected = (value: BigSource | undefined, unit: string) =>
    value === undefined
      ? undefined
      : t('commissioning.tests.expected', {
          value: formatQuantity(value, unit),
        });
  return {
    voc: describeExpected(expectedVoc?.round(1), 'V'),
    isc: describeExpected(expectedIsc?.round(2), 'A'),
    insulation: t('commissioning.tests.minimum', {
      value: formatQuantity(minInsulationMegohms, 'MΩ'),
    }),
  };
}
