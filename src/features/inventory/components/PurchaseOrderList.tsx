import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  ChipBar,
  DetailRow,
  Fab,
  RecordList,
  SearchBar,
  type Action,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import { createStyles, spacing } from '../../../theme';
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
  const styles = useStyles();
  const { formatMoney } = useFormatter();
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
        <View style={styles.filters}>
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
        </View>
      )}
      <RecordList
        items={list.orders}
        renderItem={order => <PurchaseOrderRow order={order} />}
        header={
          list.orderCount > 0 && (
            <Card>
              <DetailRow
                variant="total"
                label={t('inventory.orders.orderCount', {
                  count: list.orderCount,
                })}
                value={formatMoney(list.total)}
              />
            </Card>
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

const useStyles = createStyles(colors => ({
  filters: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
