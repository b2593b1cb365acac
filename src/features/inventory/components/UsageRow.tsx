import { useTranslation } from 'react-i18next';
import { buildDelete } from '../../../services/sync';
import { IconButton, ListRow } from '../../../shared/components';
import {
  useCurrentUser,
  useFormatter,
  usePermissions,
  useRow,
  useSaveChanges,
} from '../../../shared/hooks';
import type { MaterialUsage } from '../../../types';
import { useConfirmRemove } from '../hooks/useConfirmRemove';

interface UsageRowProps {
  usage: MaterialUsage;
}

export function UsageRow({ usage }: UsageRowProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const confirmRemove = useConfirmRemove();
  const saveChanges = useSaveChanges();
  const { name = '', unit = '' } = useRow('items', usage.item_id) ?? {};
  const author = useRow('users', usage.user_id);
  const isOwn = useCurrentUser().id === usage.user_id;
  const canDelete =
    usePermissions().canAll('delete', 'material_usages') || isOwn;
  const deleteUsage = async () => {
    if (await confirmRemove(name, t('inventory.usage.removeMessage'))) {
      await saveChanges([buildDelete('material_usages', usage)], {
        group: { table: 'tasks', id: usage.task_id },
      });
    }
  };
  return (
    <ListRow
      title={name}
      subtitle={isOwn ? null : author?.name}
      value={formatQuantity(usage.qty, unit)}
      recordId={usage.id}
      action={
        canDelete && (
          <IconButton
            icon="trash-outline"
            size={20}
            color="secondaryText"
            label={t('inventory.removeItem', { name })}
            onPress={deleteUsage}
          />
        )
      }
    />
  );
}
