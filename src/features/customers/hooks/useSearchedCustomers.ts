import { useMemo } from 'react';
import { getPhoneDigits, searchCustomers } from '../../../domain/customers';
import { getFoldedName } from '../../../domain/ordering';
import { useIdleIndexing } from '../../../shared/hooks';
import type { Customer } from '../../../types';

/** Returns the customers whose name or phone matches query. */
export function useSearchedCustomers(
  customers: readonly Customer[],
  query: string,
): readonly Customer[] {
  useIdleIndexing(customers, getFoldedName);
  useIdleIndexing(customers, getPhoneDigits);
  return useMemo(() => searchCustomers(customers, query), [customers, query]);
}
