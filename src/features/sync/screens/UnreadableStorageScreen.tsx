import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../shared/components';
import { StartupFrame } from '../components/StartupFrame';

interface UnreadableStorageScreenProps {
  onRetry(): unknown;
}

/** Shown in place of the app while the keychain or the queue cannot be read. */
export function UnreadableStorageScreen({
  onRetry,
}: UnreadableStorageScreenProps) {
  const { t } = useTranslation();
  return (
    <StartupFrame
      title={t('sync.unreadable.title')}
      message={t('sync.unreadable.message')}
      footer={<Button label={t('common.retry')} onPress={onRetry} />}
    >
      <Notice message={t('sync.unreadable.lastResort')} />
    </StartupFrame>
  );
}
