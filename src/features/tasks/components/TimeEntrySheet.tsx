import { useTranslation } from 'react-i18next';
import { buildDelete, type ChangeDraft } from '../../../services/sync';
import { Button } from '../../../shared/components';
import {
  useConfirmDelete,
  useCurrentUser,
  useRow,
} from '../../../shared/hooks';
import type { Task, TimeEntry } from '../../../types';
import { useSaveTaskChanges } from '../hooks/useSaveTaskChanges';
import { useTaskAccess } from '../hooks/useTaskAccess';
import { HoursSheet } from './HoursSheet';

interface TimeEntrySheetProps {
  task: Task;
  /** The entry to correct or delete. Without it, the sheet adds one. */
  entry?: TimeEntry;
  onClose(): void;
}

export function TimeEntrySheet({ task, entry, onClose }: TimeEntrySheetProps) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const entryUserName = useRow('users', entry?.user_id)?.name;
  const { canManage } = useTaskAccess(task);
  const confirmDelete = useConfirmDelete();
  const saveChanges = useSaveTaskChanges(task.id);

  const saveAndClose = async (change: ChangeDraft, successMessage: string) => {
    if (await saveChanges([change], successMessage)) {
      onClose();
    }
  };
  const deleteEntry = async (row: TimeEntry) => {
    if (
      await confirmDelete(t('tasks.hours.entryName', { name: entryUserName }))
    ) {
      await saveAndClose(buildDelete('time_entries', row), t('common.deleted'));
    }
  };

  return (
    <HoursSheet
      task={task}
      entry={entry}
      defaultUserId={canManage ? (task.assignee_id ?? userId) : userId}
      canChooseUser={canManage && !entry}
      title={t(entry ? 'tasks.hours.edit' : 'tasks.hours.add')}
      message={entryUserName}
      footer={
        entry && (
          <Button
            variant="dangerSecondary"
            label={t('common.delete')}
            onPress={() => deleteEntry(entry)}
          />
        )
      }
      onSubmit={change => saveAndClose(change, t('common.saved'))}
      onClose={onClose}
    />
  );
}
