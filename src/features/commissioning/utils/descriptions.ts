import type { TFunction } from 'i18next';
import type { SerialCount } from '../../../domain/equipment';
import type { Formatter } from '../../../shared/utils';
import type { Equipment } from '../../../types';

export function describeWarranty(
  { warranty_end }: Equipment,
  { formatDate, today }: Formatter,
  t: TFunction,
): string {
  if (!warranty_end) {
    return t('commissioning.equipment.noWarranty');
  }
  const key = warranty_end < today ? 'warrantyEnded' : 'warrantyUntil';
  return t(`commissioning.equipment.${key}`, {
    date: formatDate(warranty_end, 'full'),
  });
}

/** Returns a total such as "12 of 19 serial numbers". One item's surplus does not hide another's shortfall. */
export function describeSerialCounts(
  serialCounts: readonly SerialCount[],
  t: TFunction,
): string {
  let recordedTotal = 0;
  let expectedTotal = 0;
  for (const { recordedCount, allocatedCount } of serialCounts) {
    recordedTotal += recordedCount;
    expectedTotal += Math.max(recordedCount, allocatedCount);
  }
  if (expectedTotal === 0) {
    return t('commissioning.equipment.none');
  }
  return recordedTotal < expectedTotal
    ? t('commissioning.equipment.progress', {
        recorded: recordedTotal,
        count: expectedTotal,
      })
    : t('commissioning.equipment.count', { count: recordedTotal });
}
