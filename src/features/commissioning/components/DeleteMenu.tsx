import { useTranslation } from 'react-i18next';
import type { ChangeDraft } from '../../../services/sync';
import { ActionMenu } from '../../../shared/components';
import {
  useConfirmDelete,
  usePermissions,
  useSaveChanges,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';

interface DeleteMenuProps {
  name: string;
  deletion: ChangeDraft;
}

/** The header menu of a role that may delete the record. Its one action asks, queues deletion and leaves the screen. */
export function DeleteMenu({ name, deletion }: DeleteMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmDelete = useConfirmDelete();
  const saveChanges = useSaveChanges();
  const canDelete = usePermissions().canAll('delete', deletion.table);
  const deleteRecord = async () => {
    if (
      (await confirmDelete(name)) &&
      (await saveChanges([deletion], { successMessage: t('common.deleted') }))
    ) {
      navigation.goBack();
    }
  };
  return (
    <ActionMenu
      title={name}
      actions={[
        canDelete && {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteRecord,
        },
      ]}
    />
  );
}
