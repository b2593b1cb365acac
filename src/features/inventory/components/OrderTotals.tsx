import { useTranslation } from 'react-i18next';
import { calculateOrderTotals } from '../../../domain/purchaseOrders';
import { DetailRow, SalesTotals } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { OrderLine } from '../../../types';

interface OrderTotalsProps {
  lines: readonly OrderLine[];
  taxRate: string | null;
}

export function OrderTotals({ lines, taxRate }: OrderTotalsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const totals = calculateOrderTotals({ lines, tax_rate: taxRate });
  return taxRate === null ? (
    <DetailRow
      variant="total"
      label={t('inventory.orders.totalBeforeTax')}
      value={formatMoney(totals.total)}
    />
  ) : (
    <SalesTotals totals={totals} taxRate={taxRate} />
  );
}
