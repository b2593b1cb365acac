import { useTranslation } from 'react-i18next';
import type { SyncError } from '../../../services/store/queueSelectors';
import { ActionMenu } from '../../../shared/components';
import { useQueueActions } from '../hooks/useQueueActions';

interface SyncErrorMenuProps {
  errors: SyncError[];
}

export function SyncErrorMenu({ errors }: SyncErrorMenuProps) {
  const { t } = useTranslation();
  const { retryErrors, discardErrors } = useQueueActions();
  const groupIds = errors.map(({ group }) => group.id);
  return (
    <ActionMenu
      title={t('sync.attention')}
      actions={[
        {
          label: t('sync.error.retryAll'),
          icon: 'refresh-outline',
          onPress: () => retryErrors(groupIds),
        },
        {
          label: t('sync.error.discardAll'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () =>
            discardErrors(
              groupIds,
              t('sync.discard.allTitle', { count: errors.length }),
            ),
        },
      ]}
    />
  );
}
