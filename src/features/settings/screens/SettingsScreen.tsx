import { useTranslation } from 'react-i18next';
import {
  Button,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '../../../shared/components';
import { useSignOut } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { DeviceSection } from '../components/DeviceSection';
import { PreferencesCard } from '../components/PreferencesCard';
import { ProfileRow } from '../components/ProfileRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <RowGroup>
          <ProfileRow />
          <ListRow
            icon="calendar-outline"
            tone="violet"
            title={t('settings.myLeave.title')}
            subtitle={t('settings.myLeave.subtitle')}
            onPress={() => navigation.navigate('MyLeave')}
          />
        </RowGroup>
        <Section title={t('settings.preferences')}>
          <PreferencesCard />
        </Section>
        <DeviceSection />
        <Button
          variant="dangerSecondary"
          icon="log-out-outline"
          label={t('settings.signOut')}
          onPress={signOut}
        />
      </ScrollBody>
    </Screen>
  );
}
