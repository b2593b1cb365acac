import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DetailRow,
  FieldError,
  RecordList,
  Screen,
  TextBox,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { ReorderCard } from '../components/ReorderCard';
import { useReorderList } from '../hooks/useReorderList';

export function ReorderListScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const list = useReorderList();
  return (
    <Screen
      title={t('inventory.reorder.title')}
      footer={
        list.canOrder &&
        list.entries.length > 0 && (
          <>
            <DetailRow
              variant="plain"
              label={t('inventory.orders.totalBeforeTax')}
              value={formatMoney(list.subtotal)}
            />
            {list.showsErrorSummary && (
              <FieldError message={t('validation.summary')} />
            )}
            <Button
              label={t('inventory.reorder.create', {
                count: Math.max(1, list.orderCount),
              })}
              disabled={list.orderCount === 0}
              onPress={list.createOrders}
            />
          </>
        )
      }
    >
      <RecordList
        layout="cards"
        items={list.entries}
        getSectionTitle={entry =>
          t(
            entry.isLow
              ? 'inventory.stockFilters.low'
              : 'inventory.reorder.projectedSection',
          )
        }
        renderItem={entry => (
          <ReorderCard
            entry={entry}
            onChangeQuantity={list.canOrder ? list.setQuantity : undefined}
          />
        )}
        header={
          list.canOrder &&
          list.needsSupplier && (
            <Card>
              <TextBox
                label={t('inventory.reorder.fallbackSupplier')}
                autoCapitalize="words"
                value={list.fallbackSupplier}
                error={list.supplierError}
                onChangeText={list.setFallbackSupplier}
              />
            </Card>
          )
        }
        emptyState={{
          icon: 'checkmark-circle-outline',
          tone: 'success',
          title: t('inventory.reorder.emptyTitle'),
          message: t('inventory.reorder.emptyMessage'),
        }}
      />
    </Screen>
  );
}
