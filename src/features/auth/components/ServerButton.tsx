import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatServerUrl } from '../../../domain/serverUrls';
import { AppText, Icon, Touchable } from '../../../shared/components';
import { useAuthServer } from '../hooks/useAuthServer';

interface ServerButtonProps {
  onPress(): void;
}

/** Names the chosen server on the navy background. */
export function ServerButton({ onPress }: ServerButtonProps) {
  const { t } = useTranslation();
  const host = formatServerUrl(useAuthServer().serverUrl);
  return (
    <Touchable
      aria-label={t('auth.server.change', { host })}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="server-outline" size={15} color="headerSecondaryText" />
      <AppText
        variant="label"
        color="headerSecondaryText"
        numberOfLines={1}
        style={styles.host}
      >
        {host}
      </AppText>
      <Icon name="chevron-forward" size={14} color="headerSecondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  host: { flexShrink: 1 },
});
