import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Avatar,
  Badge,
  Button,
  Columns,
  PendingMark,
  StatusBadge,
  type Action,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import {
  joinLabels,
  openDialer,
  openDirections,
  openMailComposer,
} from '../../../shared/utils';
import { spacing } from '../../../theme';
import type { Customer } from '../../../types';
import type { CustomerProps } from '../utils/customerProps';

const MAX_ACTION_COUNT = 3;
/** The least window width per button, at the default text size, that fits an icon beside its label. */
const MIN_WIDTH_WITH_ICON = 128;

function useQuickActions({
  id,
  phone,
  email,
  site_address,
  archived_at,
}: Customer): Action[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canQuote = useAllowedRoutes().has('QuoteForm') && !archived_at;
  const actions: Action[] = [];
  if (phone) {
    actions.push({
      label: t('customers.actions.call'),
      icon: 'call-outline',
      onPress: () => openDialer(phone),
    });
  }
  if (email) {
    actions.push({
      label: t('customers.actions.email'),
      icon: 'mail-outline',
      onPress: () => openMailComposer(email),
    });
  }
  if (canQuote) {
    actions.push({
      label: t('customers.actions.quote'),
      icon: 'add',
      onPress: () => navigation.navigate('QuoteForm', { customerId: id }),
    });
  }
  if (site_address) {
    actions.push({
      label: t('customers.actions.directions'),
      icon: 'navigate-outline',
      onPress: () => openDirections(site_address),
    });
  }
  return actions.slice(0, MAX_ACTION_COUNT);
}

export function CustomerSummary({ customer }: CustomerProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const actions = useQuickActions(customer);
  const showsIcons = width / fontScale >= actions.length * MIN_WIDTH_WITH_ICON;
  const subtitle = joinLabels(
    customer.roof_type,
    customer.monthly_kwh &&
      t('customers.monthlyKwh', { value: formatNumber(customer.monthly_kwh) }),
  );
  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar name={customer.name} size={56} />
        <View style={styles.text}>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {customer.name}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        <PendingMark recordId={customer.id} />
        {customer.archived_at ? (
          <Badge label={t('common.archived')} />
        ) : (
          customer.type && (
            <StatusBadge enumName="CustomerType" value={customer.type} />
          )
        )}
      </View>
      <Columns gap={spacing.sm}>
        {actions.map(action => (
          <Button
            key={action.label}
            variant="secondary"
            {...action}
            icon={showsIcons ? action.icon : undefined}
          />
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.xs },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
