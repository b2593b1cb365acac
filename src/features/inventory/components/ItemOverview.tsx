import { useTranslation } from 'react-i18next';
import { roundUnitCost } from '../../../domain/stockMovements';
import { calculateLineAmount } from '../../../domain/totals';
import {
  DetailRow,
  Notice,
  RowGroup,
  ScrollBody,
  Section,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { Item } from '../../../types';
import { ItemCommitmentsSection } from './ItemCommitmentsSection';
import { ItemStockCard } from './ItemStockCard';

interface ItemOverviewProps {
  item: Item;
}

export function ItemOverview({ item }: ItemOverviewProps) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatUnitPrice } = useFormatter();
  return (
    <ScrollBody isRefreshable>
      {item.archived_at && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={t('common.archivedNotice')}
        />
      )}
      {item.is_stocked && <ItemStockCard item={item} />}
      <ItemCommitmentsSection item={item} />
      <Section title={t('inventory.detail.details')}>
        <RowGroup>
          {item.is_stocked ? (
            <>
              <DetailRow
                label={t('fields.reorder_level')}
                value={formatQuantity(item.reorder_level, item.unit)}
              />
              <DetailRow
                label={t('fields.reorder_qty')}
                value={formatQuantity(item.reorder_qty, item.unit)}
              />
              <DetailRow
                label={t('inventory.detail.stockValue')}
                value={
                  item.unit_cost &&
                  formatMoney(
                    calculateLineAmount({
                      qty: item.on_hand,
                      price: item.unit_cost,
                    }),
                  )
                }
              />
            </>
          ) : (
            <DetailRow label={t('fields.unit')} value={item.unit} />
          )}
          <DetailRow
            label={t('fields.unit_cost')}
            value={
              item.unit_cost && formatUnitPrice(roundUnitCost(item.unit_cost))
            }
          />
          <DetailRow
            label={t('fields.sale_price')}
            value={item.sale_price && formatUnitPrice(item.sale_price)}
          />
          <DetailRow label={t('fields.supplier')} value={item.supplier} />
          <DetailRow
            label={t('inventory.fields.warranty')}
            value={
              item.warranty_months
                ? t('inventory.detail.warrantyMonths', {
                    count: item.warranty_months,
                  })
                : null
            }
          />
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}
