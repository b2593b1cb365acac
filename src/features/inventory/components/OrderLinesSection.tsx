import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getOutstandingQuantity } from '../../../domain/purchaseOrders';
import {
  AppText,
  Card,
  SalesLineSummary,
  Section,
} from '../../../shared/components';
import { useFormatter, useRowLookup } from '../../../shared/hooks';
import type { PurchaseOrder } from '../../../types';
import { OrderTotals } from './OrderTotals';

interface OrderLinesSectionProps {
  order: PurchaseOrder;
}

export function OrderLinesSection({ order }: OrderLinesSectionProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const getItem = useRowLookup('items');
  const showsProgress =
    order.status === 'part_received' || order.status === 'cancelled';
  return (
    <Section title={t('inventory.orders.items')}>
      <Card>
        {order.lines.map((line, index) => (
          <View key={index}>
            <SalesLineSummary
              line={{
                desc: getItem(line.item_id)?.name ?? '',
                qty: line.qty,
                price: line.unit_cost,
              }}
            />
            {showsProgress && (
              <AppText
                variant="label"
                color={
                  getOutstandingQuantity(line).gt(0) ? 'warning' : 'success'
                }
              >
                {t('inventory.orders.lineProgress', {
                  received: formatNumber(line.received_qty),
                  ordered: formatNumber(line.qty),
                })}
              </AppText>
            )}
          </View>
        ))}
        <OrderTotals lines={order.lines} taxRate={order.tax_rate} />
      </Card>
    </Section>
  );
}
