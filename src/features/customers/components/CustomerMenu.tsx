import { useTranslation } from 'react-i18next';
import { ActionMenu, buildDeleteAction } from '../../../shared/components';
import { useArchiving, usePermissions, useRowsBy } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import type { CustomerProps } from '../utils/customerProps';

export function CustomerMenu({ customer }: CustomerProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const permissions = usePermissions();
  const canUpdate = permissions.canAll('update', 'customers');
  const { toggleAction, deleteRow, refuseDelete } = useArchiving(
    'customers',
    customer,
  );
  const projects = useRowsBy('projects', 'customer_id', customer.id);
  const invoices = useRowsBy('invoices', 'customer_id', customer.id);
  const deleteCustomer = () =>
    projects.length > 0 || invoices.length > 0
      ? refuseDelete(t('customers.delete.inUse'))
      : deleteRow(t('customers.delete.message'));
  return (
    <ActionMenu
      title={customer.name}
      actions={[
        useAllowedRoutes().has('CustomerForm') && {
          label: t(canUpdate ? 'common.edit' : 'customers.editBillingAddress'),
          icon: 'create-outline',
          onPress: () =>
            navigation.navigate('CustomerForm', { customerId: customer.id }),
        },
        canUpdate && toggleAction,
        permissions.can('delete', 'customers') &&
          buildDeleteAction(deleteCustomer, t),
      ]}
    />
  );
}
