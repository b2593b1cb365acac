import { useState } from 'react';
import { compareByName } from '../../../domain/ordering';
import type { RowQuery } from '../../../services/sync';
import {
  useParamState,
  usePermissions,
  useRowCount,
  useRows,
} from '../../../shared/hooks';
import { useAllowedRoutes, type TabParams } from '../../../shared/navigation';
import type { CustomerType } from '../../../types';
import { useSearchedCustomers } from './useSearchedCustomers';

type CustomerFilter = CustomerType | 'all' | 'archived';

const QUERIES: Record<CustomerFilter, RowQuery<'customers'>> = {
  all: { filter: row => !row.archived_at, compare: compareByName },
  lead: {
    filter: row => !row.archived_at && row.type === 'lead',
    compare: compareByName,
  },
  customer: {
    filter: row => !row.archived_at && row.type === 'customer',
    compare: compareByName,
  },
  archived: { filter: row => row.archived_at !== null, compare: compareByName },
};

export const CUSTOMER_FILTERS = Object.keys(QUERIES) as CustomerFilter[];

export function useCustomerList(params: TabParams['Customers']) {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useParamState<CustomerFilter>(
    params,
    params?.type ?? 'all',
  );
  const filteredCustomers = useRows('customers', QUERIES[filter]);
  const customers = useSearchedCustomers(filteredCustomers, query);
  const canAdd = usePermissions().can('insert', 'customers');
  const clearFilters = () => {
    setQuery('');
    setFilter('all');
  };
  return {
    customers,
    hasCustomers: useRowCount('customers') > 0,
    canAdd,
    canImport: useAllowedRoutes().has('Import') && canAdd,
    query,
    setQuery,
    filter,
    setFilter,
    clearFilters: query !== '' || filter !== 'all' ? clearFilters : undefined,
  };
}
