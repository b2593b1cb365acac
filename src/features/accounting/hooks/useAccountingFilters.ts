import { useParamState } from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import type { InvoiceFilter } from '../utils/invoiceFilters';
import type { Period } from './usePeriodQuery';

export const ACCOUNTING_TABS = [
  'invoices',
  'payments',
  'expenses',
  'orders',
] as const;

interface AccountingFilters {
  tab: (typeof ACCOUNTING_TABS)[number];
  query: string;
  invoiceFilter: InvoiceFilter;
  period: Period;
}

/** The props of each tab's list. */
export interface AccountingTabProps {
  filters: AccountingFilters;
  /** Undefined while no search or filter is active. */
  onClearFilters?(): void;
}

const NO_FILTERS = { query: '', invoiceFilter: 'all', period: 'all' } as const;

export function useAccountingFilters(params: StackParams['Accounting']) {
  const [filters, setFilters] = useParamState<AccountingFilters>(params, {
    ...NO_FILTERS,
    tab: params?.tab ?? 'invoices',
    invoiceFilter: params?.invoiceFilter ?? 'all',
  });
  const selectTab = (tab: AccountingFilters['tab']) =>
    setFilters({ ...NO_FILTERS, tab });
  const isFiltered =
    filters.query !== '' ||
    filters.invoiceFilter !== 'all' ||
    filters.period !== 'all';
  return {
    filters,
    selectTab,
    updateFilters: (values: Partial<AccountingFilters>) =>
      setFilters({ ...filters, ...values }),
    clearFilters: isFiltered ? () => selectTab(filters.tab) : undefined,
  };
}
