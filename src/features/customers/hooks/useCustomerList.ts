import { useMemo, useState } from 'react';
import { compareByName, getFoldedName } from '../../../domain/ordering';
import { searchRows } from '../../../domain/search';
import type { RowQuery } from '../../../services/sync';
import { useParamState, usePermissions, useRows } from '../../../shared/hooks';
import type { TabParams } from '../../../shared/navigation';
import type { CustomerType } from '../../../types';

const CUSTOMERS_BY_NAME: RowQuery<'customers'> = { compare: compareByName };

export function useCustomerList(params: TabParams['Customers']) {
  const allCustomers = useRows('customers', CUSTOMERS_BY_NAME);
  const [query, setQuery] = useState('');
  const [type, setType] = useParamState<CustomerType | 'all'>(
    params,
    params?.type ?? 'all',
  );
  const customers = useMemo(
    () =>
      searchRows(allCustomers, query, getFoldedName).filter(
        customer => type === 'all' || customer.type === type,
      ),
    [allCustomers, query, type],
  );
  const clearFilters = () => {
    setQuery('');
    setType('all');
  };
  const canAdd = usePermissions().can('insert', 'customers');
  return {
    customers,
    hasCustomers: allCustomers.length > 0,
    canAdd,
    query,
    setQuery,
    type,
    setType,
    clearFilters,
  };
}
