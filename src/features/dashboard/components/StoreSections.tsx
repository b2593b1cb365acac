import { useTranslation } from 'react-i18next';
import { useRows } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import {
  ItemRow,
  PurchaseOrderRow,
  useReorderSuggestions,
} from '../../inventory';
import { EXPECTED_ORDERS } from '../utils/queries';
import { TILES } from '../utils/tiles';
import { PreviewSection } from './PreviewSection';

export function ShortagesSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PreviewSection
      title={t('dashboard.sections.shortages')}
      items={useReorderSuggestions().map(({ item }) => item)}
      renderRow={item => <ItemRow item={item} />}
      emptyMessage={t('dashboard.empty.shortages')}
      onSeeAll={() => TILES.itemsToReorder.openList(navigation)}
    />
  );
}

export function DeliveriesSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PreviewSection
      title={t('dashboard.sections.deliveries')}
      items={useRows('purchase_orders', EXPECTED_ORDERS)}
      renderRow={order => <PurchaseOrderRow order={order} />}
      emptyMessage={t('dashboard.empty.deliveries')}
      onSeeAll={() => TILES.expectedOrders.openList(navigation)}
    />
  );
}
