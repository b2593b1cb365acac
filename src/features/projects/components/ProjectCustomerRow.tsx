import { useTranslation } from 'react-i18next';
import {
  CallButton,
  DirectionsButton,
  ListRow,
} from '../../../shared/components';
import { useRow } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import type { Project } from '../../../types';

interface ProjectCustomerRowProps {
  project: Project;
}

export function ProjectCustomerRow({ project }: ProjectCustomerRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allowedRoutes = useAllowedRoutes();
  const customer = useRow('customers', project.customer_id);
  const phone = customer?.phone;
  const address = project.site_address;
  const openCustomer = () =>
    navigation.navigate('CustomerDetail', { customerId: project.customer_id });
  return (
    <ListRow
      icon={customer ? 'person-outline' : 'location-outline'}
      title={customer?.name ?? t('projects.fields.site_address')}
      subtitle={address ?? t('projects.noAddress')}
      onPress={allowedRoutes.has('CustomerDetail') ? openCustomer : undefined}
      action={
        <>
          {address && (
            <DirectionsButton
              label={t('projects.directions')}
              address={address}
            />
          )}
          {phone && <CallButton label={t('projects.call')} phone={phone} />}
        </>
      }
    />
  );
}
