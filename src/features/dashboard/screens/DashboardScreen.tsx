import { useTranslation } from 'react-i18next';
import { AppText, Screen, ScrollBody } from '../../../shared/components';
import { useCompany, useCurrentUser } from '../../../shared/hooks';

export function DashboardScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen title={user.name}>
      <ScrollBody isRefreshable>
        <AppText>
          {t('dashboard.subtitle', {
            company: useCompany().name,
            role: t(`enums.Role.${user.role}`),
          })}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
