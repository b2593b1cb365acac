import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../../domain/dates';
import { buildDelete, buildUpdate } from '../../services/sync';
import type { Row } from '../../types';
import { useDeviceServices } from './contexts';
import { useConfirm } from './useConfirm';
import { useDeleteAndClose } from './useDeleteAndClose';
import { useSaveChanges } from './useSaveChanges';

type ArchivableTable = 'customers' | 'employees' | 'items';

/** The actions of a detail screen whose row is archived instead of deleted while other rows reference it. */
export function useArchiving(
  table: ArchivableTable,
  row: Row<ArchivableTable>,
) {
  const { t } = useTranslation();
  const { getTime } = useDeviceServices();
  const confirm = useConfirm();
  const deleteAndClose = useDeleteAndClose();
  const saveChanges = useSaveChanges();

  const archiveRow = () =>
    saveChanges(
      [
        buildUpdate(
          table,
          row,
          { archived_at: formatTimestamp(getTime()) },
          { deviceTimeFields: ['archived_at'] },
        ),
      ],
      { successMessage: t('common.archived') },
    );

  const restoreRow = () =>
    saveChanges([buildUpdate(table, row, { archived_at: null })]);

  /** Asks for confirmation, deletes row and leaves the screen. */
  const deleteRow = (message?: string) =>
    deleteAndClose(buildDelete(table, row), row.name, message);

  /** Refuses a delete with reason, and offers Archive unless row is archived already. */
  const refuseDelete = async (reason: string) => {
    const isConfirmed = await confirm({
      title: t('common.cannotDeleteTitle', { name: row.name }),
      message: row.archived_at
        ? reason
        : `${reason} ${t('common.archiveInstead')}`,
      icon: 'archive-outline',
      tone: 'warning',
      confirmLabel: row.archived_at ? undefined : t('common.archive'),
    });
    if (isConfirmed) {
      await archiveRow();
    }
  };

  const toggleAction = row.archived_at
    ? ({
        label: t('common.restore'),
        icon: 'arrow-undo-outline',
        onPress: restoreRow,
      } as const)
    : ({
        label: t('common.archive'),
        icon: 'archive-outline',
        onPress: archiveRow,
      } as const);

  return { toggleAction, deleteRow, refuseDelete };
}
