import { useState } from 'react';
import { usePermissions, useRow } from '../../../shared/hooks';

const TABLE_TABS = ['projects', 'tickets', 'invoices'] as const;

export type CustomerTab = 'profile' | (typeof TABLE_TABS)[number] | 'history';

export function useCustomerDetail(customerId: string) {
  const permissions = usePermissions();
  const [tab, setTab] = useState<CustomerTab>('profile');
  const tabs: CustomerTab[] = [
    'profile',
    ...TABLE_TABS.filter(table => permissions.canAll('read', table)),
    'history',
  ];
  return { customer: useRow('customers', customerId), tabs, tab, setTab };
}
