import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectPendingIds } from '../../../services/store/queueSelectors';
import { useAppSelector } from '../../hooks/contexts';
import { Icon } from './Icon';

interface PendingMarkProps {
  recordId: string;
}

export function PendingMark({ recordId }: PendingMarkProps) {
  const { t } = useTranslation();
  const isPending = useAppSelector(state =>
    selectPendingIds(state).has(recordId),
  );
  return isPending ? (
    <View accessible role="img" aria-label={t('common.pendingMark')}>
      <Icon name="cloud-upload-outline" size={15} color="warning" />
    </View>
  ) : null;
}
