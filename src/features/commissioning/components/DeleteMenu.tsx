import { useTranslation } from 'react-i18next';
import type { ChangeDraft } from '../../../services/sync';
import { ActionMenu, buildDeleteAction } from '../../../shared/components';
import { useDeleteAndClose, usePermissions } from '../../../shared/hooks';

interface DeleteMenuProps {
  name: string;
  deletion: ChangeDraft;
}

/** The header menu of a role that may delete the record. Its one action asks, queues deletion and leaves the screen. */
export function DeleteMenu({ name, deletion }: DeleteMenuProps) {
  const { t } = useTranslation();
  const deleteAndClose = useDeleteAndClose();
  const canDelete = usePermissions().canAll('delete', deletion.table);
  const deleteRecord = () => deleteAndClose(deletion, name);
  return (
    <ActionMenu
      title={name}
      actions={[canDelete && buildDeleteAction(deleteRecord, t)]}
    />
  );
}
