import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Screen,
  TabStrip,
  UnavailableScreen,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { CustomerMenu } from '../components/CustomerMenu';
import { CustomerSummary } from '../components/CustomerSummary';
import { HistoryTab } from '../components/HistoryTab';
import { InvoicesTab } from '../components/InvoicesTab';
import { ProfileTab } from '../components/ProfileTab';
import { ProjectsTab } from '../components/ProjectsTab';
import { TicketsTab } from '../components/TicketsTab';
import {
  useCustomerDetail,
  type CustomerTab,
} from '../hooks/useCustomerDetail';
import type { CustomerProps } from '../utils/customerProps';

const TAB_COMPONENTS: Record<CustomerTab, ComponentType<CustomerProps>> = {
  profile: ProfileTab,
  projects: ProjectsTab,
  tickets: TicketsTab,
  invoices: InvoicesTab,
  history: HistoryTab,
};

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>) {
  const { t } = useTranslation();
  const { customer, tabs, tab, setTab } = useCustomerDetail(
    route.params.customerId,
  );
  const title = t('enums.TableName.customers');
  if (!customer) {
    return <UnavailableScreen title={title} />;
  }
  const TabContent = TAB_COMPONENTS[tab];
  return (
    <Screen
      title={title}
      actions={<CustomerMenu customer={customer} />}
      headerContent={
        <>
          <CustomerSummary customer={customer} />
          <TabStrip<CustomerTab>
            options={tabs.map(value => ({
              value,
              label: t(`customers.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    >
      <TabContent customer={customer} />
    </Screen>
  );
}
