import { useTranslation } from 'react-i18next';
import {
  AppText,
  BrandedScreen,
  Button,
  Notice,
} from '../../../shared/components';

interface UnreadableStorageScreenProps {
  onRetry(): unknown;
}

/** Shown in place of the app while the keychain or the queue cannot be read. */
export function UnreadableStorageScreen({
  onRetry,
}: UnreadableStorageScreenProps) {
  const { t } = useTranslation();
  return (
    <BrandedScreen
      title={t('sync.unreadable.title')}
      footer={<Button label={t('common.retry')} onPress={onRetry} />}
    >
      <AppText color="secondaryText">{t('sync.unreadable.message')}</AppText>
      <Notice message={t('sync.unreadable.lastResort')} />
    </BrandedScreen>
  );
}
