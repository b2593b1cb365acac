import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from './Screen';

interface UnavailableScreenProps {
  title: string;
  reason?: 'missing' | 'forbidden';
}

/** Stands in for a screen whose record was deleted or left the user's scope, or that the role may not open. */
export function UnavailableScreen({
  title,
  reason = 'missing',
}: UnavailableScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isMissing = reason === 'missing';
  return (
    <Screen title={title}>
      <EmptyState
        icon={isMissing ? 'file-tray-outline' : 'lock-closed-outline'}
        tone="neutral"
        title={t(isMissing ? 'common.missing.title' : 'errors.forbidden')}
        message={t(
          isMissing ? 'common.missing.message' : 'common.notAllowedMessage',
        )}
        action={{
          label: t('common.missing.action'),
          onPress: navigation.goBack,
        }}
      />
    </Screen>
  );
}
