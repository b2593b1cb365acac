import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { PurchaseOrderList } from '../components/PurchaseOrderList';

export function PurchaseOrderListScreen({
  route,
}: ScreenProps<'PurchaseOrderList'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('inventory.orders.title')}>
      <PurchaseOrderList initialFilter={route.params?.filter} />
    </Screen>
  );
}
