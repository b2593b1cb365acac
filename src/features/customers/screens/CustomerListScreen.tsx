import { useTranslation } from 'react-i18next';
import {
  ChipBar,
  Fab,
  IconButton,
  RecordList,
  Screen,
  SearchBar,
  type Action,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { SerialMatchesSection } from '../../commissioning';
import { CustomerRow } from '../components/CustomerRow';
import { CustomerShortcuts } from '../components/CustomerShortcuts';
import { CUSTOMER_FILTERS, useCustomerList } from '../hooks/useCustomerList';

export function CustomerListScreen({
  route,
  navigation,
}: ScreenProps<'Customers'>) {
  const { t } = useTranslation();
  const list = useCustomerList(route.params);
  const addAction: Action = {
    label: t('customers.add'),
    icon: 'add',
    onPress: () => navigation.navigate('CustomerForm'),
  };
  const importAction: Action = {
    label: t('customers.import'),
    onPress: () => navigation.navigate('Import', { table: 'customers' }),
  };
  return (
    <Screen
      title={t('common.tabs.customers')}
      actions={
        list.canImport &&
        list.hasCustomers && (
          <IconButton {...importAction} icon="download-outline" />
        )
      }
      headerContent={
        list.hasCustomers && (
          <>
            <SearchBar
              placeholder={t('customers.search')}
              value={list.query}
              onChange={list.setQuery}
            />
            <ChipBar
              options={CUSTOMER_FILTERS.map(value => ({
                value,
                label: t(`customers.filters.${value}`),
              }))}
              value={list.filter}
              onChange={list.setFilter}
            />
          </>
        )
      }
    >
      <RecordList
        items={list.customers}
        renderItem={customer => <CustomerRow customer={customer} />}
        header={
          list.query === ''
            ? list.hasCustomers && <CustomerShortcuts />
            : list.customers.length > 0 && (
                <SerialMatchesSection query={list.query} />
              )
        }
        renderNoMatches={state => (
          <SerialMatchesSection query={list.query} fallback={state} />
        )}
        onClearFilters={list.clearFilters}
        emptyState={{
          icon: 'people-outline',
          title: t(
            list.hasCustomers
              ? 'customers.empty.allArchived'
              : 'customers.empty.title',
          ),
          message: t('customers.empty.message'),
          action: list.canAdd ? addAction : undefined,
          secondaryAction:
            list.canImport && !list.hasCustomers ? importAction : undefined,
        }}
      />
      {list.canAdd && list.hasCustomers && <Fab {...addAction} />}
    </Screen>
  );
}
