import { useTranslation } from 'react-i18next';
import {
  DetailRow,
  Icon,
  ListRow,
  LoadingBoundary,
  Notice,
  RowGroup,
  ScrollBody,
  Section,
} from '../../../shared/components';
import {
  useArchiving,
  useFormatter,
  usePermissions,
} from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import {
  openDialer,
  openDirections,
  openMailComposer,
} from '../../../shared/utils';
import { isBilledAtSite, joinAddressLines } from '../utils/addresses';
import type { CustomerProps } from '../utils/customerProps';
import { QuoteSection } from './QuoteSection';

export function ProfileTab({ customer }: CustomerProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatLocalDate, formatQuantity } = useFormatter();
  const { toggleAction } = useArchiving('customers', customer);
  const canUpdate = usePermissions().canAll('update', 'customers');
  const canEditBilling = useAllowedRoutes().has('CustomerForm');
  const { phone, email, site_address: siteAddress } = customer;
  const openForm = () =>
    navigation.navigate('CustomerForm', { customerId: customer.id });
  return (
    <ScrollBody isRefreshable>
      {customer.archived_at && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={t('common.archivedNotice')}
          action={canUpdate ? toggleAction : undefined}
        />
      )}
      <Section
        title={t('customers.profile.contact')}
        action={
          canUpdate ? { label: t('common.edit'), onPress: openForm } : undefined
        }
      >
        <RowGroup>
          {phone && (
            <ListRow
              icon="call-outline"
              title={phone}
              subtitle={t('fields.phone')}
              onPress={() => openDialer(phone)}
            />
          )}
          {email && (
            <ListRow
              icon="mail-outline"
              title={email}
              subtitle={t('fields.email')}
              onPress={() => openMailComposer(email)}
            />
          )}
          {siteAddress && (
            <ListRow
              icon="location-outline"
              tone="warning"
              title={joinAddressLines(siteAddress)}
              subtitle={t('customers.profile.siteDirections')}
              trailing={<Icon name="navigate-outline" color="primary" />}
              onPress={() => openDirections(siteAddress)}
            />
          )}
          <ListRow
            icon="receipt-outline"
            tone="success"
            title={
              isBilledAtSite(customer)
                ? t('customers.sameAsSite')
                : joinAddressLines(
                    customer.billing_address ?? t('customers.profile.notSet'),
                  )
            }
            subtitle={t('fields.billing_address')}
            onPress={canEditBilling ? openForm : undefined}
          />
        </RowGroup>
      </Section>
      <LoadingBoundary>
        <QuoteSection customer={customer} />
      </LoadingBoundary>
      <Section title={t('customers.profile.details')}>
        <RowGroup>
          <DetailRow label={t('fields.roof_type')} value={customer.roof_type} />
          <DetailRow
            label={t('fields.monthly_kwh')}
            value={
              customer.monthly_kwh &&
              formatQuantity(customer.monthly_kwh, 'kWh')
            }
          />
          <DetailRow
            label={t('customers.profile.added')}
            value={formatLocalDate(customer.created_at, 'full')}
          />
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}
