import { useTranslation } from 'react-i18next';
import { Screen, UnavailableScreen } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { CustomerMenu } from '../components/CustomerMenu';
import { CustomerSummary } from '../components/CustomerSummary';
import { ProfileTab } from '../components/ProfileTab';
import { useCustomerDetail } from '../hooks/useCustomerDetail';

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>) {
  const { t } = useTranslation();
  const { customer } = useCustomerDetail(route.params.customerId);
  const title = t('enums.TableName.customers');
  if (!customer) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <Screen
      title={title}
      actions={<CustomerMenu customer={customer} />}
      headerContent={<CustomerSummary customer={customer} />}
    >
      <ProfileTab customer={customer} />
    </Screen>
  );
}
