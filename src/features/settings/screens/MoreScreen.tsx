import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody } from '../../../shared/components';
import { MenuSection, type MenuEntry } from '../components/MenuSection';
import { PendingLeaveCount } from '../components/PendingLeaveCount';
import { ProfileCard } from '../components/ProfileCard';

const BUSINESS_ENTRIES: MenuEntry[] = [
  { routeName: 'Accounting', icon: 'receipt-outline', tone: 'success' },
  {
    routeName: 'Hr',
    icon: 'id-card-outline',
    tone: 'violet',
    Trailing: PendingLeaveCount,
  },
  { routeName: 'Reports', icon: 'bar-chart-outline', tone: 'primary' },
];

const COMPANY_ENTRIES: MenuEntry[] = [
  { routeName: 'UserList', icon: 'people-circle-outline', tone: 'warning' },
  { routeName: 'CompanySettings', icon: 'business-outline', tone: 'primary' },
  { routeName: 'AuditLog', icon: 'shield-checkmark-outline', tone: 'violet' },
  { routeName: 'Settings', icon: 'settings-outline', tone: 'neutral' },
];

export function MoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.more')}>
      <ScrollBody isRefreshable>
        <ProfileCard />
        <MenuSection
          title={t('settings.more.business')}
          entries={BUSINESS_ENTRIES}
        />
        <MenuSection
          title={t('settings.more.company')}
          entries={COMPANY_ENTRIES}
        />
      </ScrollBody>
    </Screen>
  );
}
