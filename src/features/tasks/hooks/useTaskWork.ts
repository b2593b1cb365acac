import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { blocksCompletion } from '../../../domain/checklists';
import {
  isRunningEntry,
  requiresConfirmation,
} from '../../../domain/timeEntries';
import type { ChangeDraft, RowQuery } from '../../../services/sync';
import {
  useCurrentUser,
  useDeviceServices,
  useRows,
} from '../../../shared/hooks';
import type { Task, TimeEntry } from '../../../types';
import {
  buildStatusChanges,
  buildTimerEnds,
  buildTimerStart,
} from '../utils/workChanges';
import { useChecklist } from './useChecklist';
import { useOwnTimeEntries } from './useOwnTimeEntries';
import { useSaveTaskChanges } from './useSaveTaskChanges';
import { useTaskAccess } from './useTaskAccess';

const RUNNING_ENTRIES: RowQuery<'time_entries'> = { filter: isRunningEntry };

/** What Complete is waiting for. In the hours step, no entries means that the user has recorded no time. */
type CompletionStep =
  { name: 'checklist' } | { name: 'hours'; entries: TimeEntry[] };

/** Start, Pause and Complete for the signed-in user. */
export function useTaskWork(task: Task) {
  const { t } = useTranslation();
  const { getTime } = useDeviceServices();
  const { canManage } = useTaskAccess(task);
  const saveChanges = useSaveTaskChanges(task.id);
  const checklist = useChecklist(task);
  const userId = useCurrentUser().id;
  const ownEntries = useOwnTimeEntries(task);
  const runningEntries = useRows('time_entries', RUNNING_ENTRIES).filter(
    entry => entry.user_id === userId,
  );
  const [completionStep, setCompletionStep] = useState<CompletionStep>();

  const startTask = () => {
    const now = getTime();
    return saveChanges(
      [
        ...buildTimerEnds(runningEntries, now),
        ...buildStatusChanges(task, 'in_progress'),
        buildTimerStart(task, now),
      ],
      runningEntries.length > 0 ? t('tasks.work.otherTimerStopped') : undefined,
    );
  };

  const pauseTask = () =>
    saveChanges([
      ...buildTimerEnds(ownEntries, getTime()),
      ...buildStatusChanges(task, 'paused'),
    ]);

  const saveCompletion = async (...hoursChanges: ChangeDraft[]) => {
    const unconfirmedEntries = ownEntries.filter(
      entry => !hoursChanges.some(change => change.row.id === entry.id),
    );
    const changes = [
      ...hoursChanges,
      ...buildTimerEnds(unconfirmedEntries, getTime()),
      ...buildStatusChanges(task, 'done'),
    ];
    if (await saveChanges(changes, t('tasks.work.completed'))) {
      setCompletionStep(undefined);
    }
  };

  const completeTask = async () => {
    const longEntries = ownEntries.filter(entry =>
      requiresConfirmation(entry, getTime()),
    );
    if (checklist.some(({ item }) => blocksCompletion(item))) {
      setCompletionStep({ name: 'checklist' });
    } else if (
      longEntries.length > 0 ||
      (ownEntries.length === 0 && !canManage)
    ) {
      setCompletionStep({ name: 'hours', entries: longEntries });
    } else {
      await saveCompletion();
    }
  };

  /** Saves one confirmed entry, and completes the task unless remainingEntries need confirming too. */
  const confirmHours = async (
    change: ChangeDraft,
    remainingEntries: TimeEntry[],
  ) => {
    if (remainingEntries.length === 0) {
      await saveCompletion(change);
    } else if (await saveChanges([change])) {
      setCompletionStep({ name: 'hours', entries: remainingEntries });
    }
  };

  return {
    hasOwnTime: ownEntries.length > 0,
    isTimerRunning: ownEntries.some(isRunningEntry),
    completionStep,
    startTask,
    pauseTask,
    completeTask,
    confirmHours,
    completeWithoutHours: () => saveCompletion(),
    cancelCompletion: () => setCompletionStep(undefined),
  };
}
