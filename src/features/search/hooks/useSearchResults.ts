import { compareByName, compareNewestFirst } from '../../../domain/ordering';
import type { RowQuery } from '../../../services/sync';
import { useRows } from '../../../shared/hooks';
import { useAllowedRoutes } from '../../../shared/navigation';
import { useSearchedInvoices } from '../../accounting';
import { useSearchedCustomers } from '../../customers';
import { useSearchedItems } from '../../inventory';
import { useProjectSearch } from '../../projects';

/** A table is searched only for the roles that can open its rows. */
const DETAIL_ROUTES = {
  customers: 'CustomerDetail',
  projects: 'ProjectDetail',
  invoices: 'InvoiceDetail',
  items: 'ItemDetail',
} as const;

const CUSTOMERS: RowQuery<'customers'> = {
  filter: customer => !customer.archived_at,
  compare: compareByName,
};
const INVOICES: RowQuery<'invoices'> = { compare: compareNewestFirst };
const ITEMS: RowQuery<'items'> = {
  filter: item => !item.archived_at,
  compare: compareByName,
};

export type SearchTable = keyof typeof DETAIL_ROUTES;

export interface ResultGroup {
  table: SearchTable;
  rows: readonly { id: string }[];
}

/** Returns a group for each table that the role may search. Each matches query as its own list does. */
export function useSearchResults(query: string): ResultGroup[] {
  const allowedRoutes = useAllowedRoutes();
  const groups: ResultGroup[] = [
    {
      table: 'customers',
      rows: useSearchedCustomers(useRows('customers', CUSTOMERS), query),
    },
    { table: 'projects', rows: useProjectSearch(query) },
    {
      table: 'invoices',
      rows: useSearchedInvoices(useRows('invoices', INVOICES), query),
    },
    { table: 'items', rows: useSearchedItems(useRows('items', ITEMS), query) },
  ];
  return groups.filter(({ table }) => allowedRoutes.has(DETAIL_ROUTES[table]));
}
