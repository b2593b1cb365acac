import { useTranslation } from 'react-i18next';
import type { SerialCount } from '../../../domain/equipment';
import { ListRow } from '../../../shared/components';
import { useRow } from '../../../shared/hooks';
import { describeSerialCounts } from '../utils/descriptions';

interface SerialCountRowProps {
  count: SerialCount;
  onPress?(): void;
}

export function SerialCountRow({ count, onPress }: SerialCountRowProps) {
  const { t } = useTranslation();
  const item = useRow('items', count.itemId);
  const isComplete = count.recordedCount >= count.allocatedCount;
  return (
    <ListRow
      icon={isComplete ? 'checkmark' : 'barcode-outline'}
      tone={isComplete ? 'success' : 'violet'}
      title={item?.name ?? t('enums.TableName.items')}
      subtitle={describeSerialCounts([count], t)}
      onPress={onPress}
    />
  );
}
