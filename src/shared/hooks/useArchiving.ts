import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../../domain/dates';
import { buildDelete, buildUpdate } from '../../services/sync';
import type { Row } from '../../types';
import { useAppNavigation } from '../navigation';
import { useDeviceServices } from './contexts';
import { useConfirm } from './useConfirm';
import { useConfirmDelete } from './useConfirmDelete';
import { useSaveChanges } from './useSaveChanges';

type ArchivableTable = 'customers' | 'employees' | 'items';

/** The actions of a detail screen whose row is archived instead of deleted while other rows reference it. */
export function useArchiving(
  table: ArchivableTable,
  row: Row<ArchivableTable>,
) {
  const { t } = useTranslation();
  const { getTime } = useDeviceServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const confirmDelete = useConfirmDelete();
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
  const deleteRow = async (message?: string) => {
    if (
      (await confirmDelete(row.name, message)) &&
      (await saveChanges([buildDelete(table, row)], {
        successMessage: t('common.deleted'),
      }))
    ) {
      navigation.goBack();
    }
  };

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
