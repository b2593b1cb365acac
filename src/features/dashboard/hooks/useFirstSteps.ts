import type { IconName } from '../../../shared/components';
import { useCompany, useRowCount } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';

interface FirstStep {
  name: 'company' | 'team' | 'customers' | 'items' | 'project';
  icon: IconName;
  isDone: boolean;
  onPress(): void;
}

/** Returns the steps of a company that has no project yet. */
export function useFirstSteps(): FirstStep[] {
  const navigation = useAppNavigation();
  return [
    {
      name: 'company',
      icon: 'business-outline',
      isDone: Boolean(useCompany().address),
      onPress: () => navigation.navigate('CompanySettings'),
    },
    {
      name: 'team',
      icon: 'person-add-outline',
      isDone: useRowCount('users') > 1,
      onPress: () => navigation.navigate('InviteUser'),
    },
    {
      name: 'customers',
      icon: 'people-outline',
      isDone: useRowCount('customers') > 0,
      onPress: () => navigation.navigate('Tabs', { screen: 'Customers' }),
    },
    {
      name: 'items',
      icon: 'cube-outline',
      isDone: useRowCount('items') > 0,
      onPress: () => navigation.navigate('Tabs', { screen: 'Inventory' }),
    },
    {
      name: 'project',
      icon: 'sunny-outline',
      isDone: false,
      onPress: () => navigation.navigate('ProjectForm'),
    },
  ];
}
