import { useTranslation } from 'react-i18next';
import {
  ActionMenu,
  ChipBar,
  Fab,
  IconButton,
  MenuChip,
  Notice,
  RecordList,
  Screen,
  SearchBar,
  type Action,
} from '../../../shared/components';
import { useAllowedRoutes, type ScreenProps } from '../../../shared/navigation';
import { zItemCategory } from '../../../types';
import { ItemRow } from '../components/ItemRow';
import { useItemList } from '../hooks/useItemList';

export function ItemListScreen({
  route,
  navigation,
}: ScreenProps<'Inventory'>) {
  const { t } = useTranslation();
  const list = useItemList(route.params);
  const allowedRoutes = useAllowedRoutes();
  const canAdd = allowedRoutes.has('ItemForm');
  const canImport = canAdd && allowedRoutes.has('Import');
  const addAction: Action = {
    label: t('inventory.list.add'),
    icon: 'add',
    onPress: () => navigation.navigate('ItemForm'),
  };
  const importAction: Action = {
    label: t('inventory.list.import'),
    onPress: () => navigation.navigate('Import', { table: 'items' }),
  };
  const categoryOptions = zItemCategory.options.map(value => ({
    value,
    label: t(`inventory.categories.${value}`),
  }));
  return (
    <Screen
      title={t('common.tabs.inventory')}
      actions={
        <>
          {allowedRoutes.has('ItemScanner') && (
            <IconButton
              icon="barcode-outline"
              label={t('inventory.list.scan')}
              onPress={() => navigation.navigate('ItemScanner')}
            />
          )}
          {allowedRoutes.has('PurchaseOrderList') && (
            <IconButton
              icon="cart-outline"
              label={t('inventory.orders.title')}
              onPress={() => navigation.navigate('PurchaseOrderList')}
            />
          )}
          <ActionMenu
            title={t('common.tabs.inventory')}
            actions={[
              allowedRoutes.has('StockMovementForm') && {
                label: t('inventory.movement.title'),
                icon: 'swap-vertical-outline',
                onPress: () => navigation.navigate('StockMovementForm'),
              },
              allowedRoutes.has('ReorderList') && {
                label: t('inventory.reorder.title'),
                icon: 'list-outline',
                onPress: () => navigation.navigate('ReorderList'),
              },
              canImport && { ...importAction, icon: 'document-attach-outline' },
            ]}
          />
        </>
      }
      headerContent={
        list.hasItems && (
          <>
            <SearchBar
              placeholder={t('inventory.list.search')}
              value={list.query}
              onChange={list.setQuery}
            />
            <ChipBar
              options={[
                { value: 'all', label: t('common.all') },
                ...categoryOptions,
              ]}
              value={list.category}
              onChange={list.setCategory}
            >
              <MenuChip
                title={t('inventory.list.stockFilter')}
                options={list.stockFilters.map(value => ({
                  value,
                  label: t(`inventory.stockFilters.${value}`),
                }))}
                defaultValue="any"
                value={list.stockFilter}
                onChange={list.setStockFilter}
              />
            </ChipBar>
          </>
        )
      }
    >
      <RecordList
        items={list.items}
        renderItem={item => <ItemRow item={item} />}
        header={
          list.reorderCount > 0 && (
            <Notice
              icon="cart-outline"
              message={t('inventory.list.reorderCount', {
                count: list.reorderCount,
              })}
              action={{
                label: t('inventory.list.review'),
                onPress: () => navigation.navigate('ReorderList'),
              }}
            />
          )
        }
        onClearFilters={list.hasItems ? list.clearFilters : undefined}
        emptyState={{
          icon: 'cube-outline',
          title: t(
            canAdd
              ? 'inventory.list.emptyTitle'
              : 'inventory.list.emptyReadOnlyTitle',
          ),
          message: t('inventory.list.emptyMessage'),
          action: canAdd ? addAction : undefined,
          secondaryAction: canImport ? importAction : undefined,
        }}
      />
      {canAdd && list.hasItems && <Fab {...addAction} />}
    </Screen>
  );
}
