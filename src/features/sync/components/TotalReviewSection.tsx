import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Notice, SalesLinesCard } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { TotalReview } from '../utils/totalPrecondition';

interface TotalReviewSectionProps {
  review: TotalReview;
}

/** Shows the lines and the total that a retry agrees to. */
export function TotalReviewSection({
  review: { lines, taxRate, total, previousTotal },
}: TotalReviewSectionProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <>
      <SalesLinesCard lines={lines} taxRate={taxRate} />
      {!Big(total).eq(previousTotal) && (
        <Notice
          icon="calculator-outline"
          message={t('sync.retry.newTotal', {
            total: formatMoney(total),
            previousTotal: formatMoney(previousTotal),
          })}
        />
      )}
    </>
  );
}
