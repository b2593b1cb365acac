import { memo } from 'react';
import { Avatar, ListRow, StatusBadge } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import type { Customer } from '../../../types';

interface CustomerRowProps {
  customer: Customer;
}

export const CustomerRow = memo(({ customer }: CustomerRowProps) => {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={customer.site_address ?? customer.phone ?? customer.email}
      recordId={customer.id}
      trailing={
        customer.type === 'lead' && (
          <StatusBadge enumName="CustomerType" value="lead" />
        )
      }
      onPress={() =>
        navigation.navigate('CustomerDetail', { customerId: customer.id })
      }
    />
  );
});
