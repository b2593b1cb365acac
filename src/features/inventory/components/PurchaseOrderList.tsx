import { useTranslation } from 'react-i18next';
import {
  ChipBar,
  Fab,
  ListTotalCard,
  RecordList,
  SearchBar,
  Toolbar,
  type Action,
} from '../../../shared/components';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import {
  ORDER_FILTERS,
  usePurchaseOrderList,
  type OrderFilter,
} from '../hooks/usePurchaseOrderList';
import { PurchaseOrderRow } from './PurchaseOrderRow';

interface PurchaseOrderListProps {
  initialFilter?: OrderFilter;
}

/** The body of a screen that lists purchase orders, with its search, filters, total and add button. */
export function PurchaseOrderList({
  initialFilter = 'all',
}: PurchaseOrderListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = usePurchaseOrderList(initialFilter);
  const canAdd = useAllowedRoutes().has('PurchaseOrderForm');
  const addAction: Action = {
    label: t('inventory.orders.add'),
    icon: 'add',
    onPress: () => navigation.navigate('PurchaseOrderForm'),
  };
  return (
    <>
      {list.hasOrders && (
        <Toolbar>
          <SearchBar
            placeholder={t('inventory.orders.search')}
            value={list.query}
            onChange={list.setQuery}
          />
          <ChipBar<OrderFilter>
            options={ORDER_FILTERS.map(value => ({
              value,
              label: t(`inventory.orders.filters.${value}`),
            }))}
            value={list.filter}
            onChange={list.setFilter}
          />
        </Toolbar>
      )}
      <RecordList
        items={list.orders}
        renderItem={order => <PurchaseOrderRow order={order} />}
        header={
          list.orderCount > 0 && (
            <ListTotalCard
              label={t('fields.total')}
              total={list.total}
              caption={t('inventory.orders.orderCount', {
                count: list.orderCount,
              })}
            />
          )
        }
        onClearFilters={list.hasOrders ? list.clearFilters : undefined}
        emptyState={{
          icon: 'cart-outline',
          title: t('inventory.orders.emptyTitle'),
          message: t('inventory.orders.emptyMessage'),
          action: canAdd ? addAction : undefined,
        }}
      />
      {canAdd && list.hasOrders && <Fab {...addAction} />}
    </>
  );
}
