import { useTranslation } from 'react-i18next';
import {
  ChipBar,
  Fab,
  RecordList,
  Screen,
  SearchBar,
  type Action,
} from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { CustomerRow } from '../components/CustomerRow';
import { useCustomerList } from '../hooks/useCustomerList';

export function CustomerListScreen({
  route,
  navigation,
}: ScreenProps<'Customers'>) {
  const { t } = useTranslation();
  const list = useCustomerList(route.params);
  const typeOptions = useEnumOptions('CustomerType');
  const addAction: Action = {
    label: t('customers.add'),
    icon: 'add',
    onPress: () => navigation.navigate('CustomerForm'),
  };
  return (
    <Screen
      title={t('common.tabs.customers')}
      headerContent={
        list.hasCustomers && (
          <>
            <SearchBar
              placeholder={t('customers.search')}
              value={list.query}
              onChange={list.setQuery}
            />
            <ChipBar
              options={[
                { value: 'all', label: t('common.all') },
                ...typeOptions,
              ]}
              value={list.type}
              onChange={list.setType}
            />
          </>
        )
      }
    >
      <RecordList
        items={list.customers}
        renderItem={customer => <CustomerRow customer={customer} />}
        onClearFilters={list.hasCustomers ? list.clearFilters : undefined}
        emptyState={{
          icon: 'people-outline',
          title: t('customers.empty.title'),
          message: t('customers.empty.message'),
          action: list.canAdd ? addAction : undefined,
        }}
      />
      {list.canAdd && list.hasCustomers && <Fab {...addAction} />}
    </Screen>
  );
}
