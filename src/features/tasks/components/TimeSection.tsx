import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { compareText } from '../../../domain/ordering';
import { calculateDuration, sumDurations } from '../../../domain/timeEntries';
import { ListRow, RowGroup, Section } from '../../../shared/components';
import {
  useCurrentUser,
  useFormatter,
  useNow,
  useRowLookup,
  useRowsBy,
} from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import type { Task, TimeEntry } from '../../../types';
import { useTaskAccess } from '../hooks/useTaskAccess';
import { TimeEntrySheet } from './TimeEntrySheet';

interface TimeSectionProps {
  task: Task;
}

/** The task's time entries. A manager adds and corrects anyone's, and a member their own. */
export function TimeSection({ task }: TimeSectionProps) {
  const { t } = useTranslation();
  const { formatDuration, formatDateTime, formatTime } = useFormatter();
  const now = useNow();
  const userId = useCurrentUser().id;
  const getUser = useRowLookup('users');
  const { canManage, canWork } = useTaskAccess(task);
  const entries = useRowsBy('time_entries', 'task_id', task.id);
  const [editing, setEditing] = useState<{ entry?: TimeEntry }>();
  if (entries.length === 0 && !canWork) {
    return null;
  }

  const renderEntry = (entry: TimeEntry) => {
    const start = formatDateTime(entry.started_at);
    const canEdit = canManage || (canWork && entry.user_id === userId);
    return (
      <ListRow
        key={entry.id}
        recordId={entry.id}
        icon={entry.ended_at ? 'time-outline' : 'stopwatch-outline'}
        tone={entry.ended_at ? 'neutral' : 'success'}
        title={getUser(entry.user_id)?.name ?? ''}
        subtitle={
          entry.ended_at
            ? `${start} – ${formatTime(entry.ended_at)}`
            : t('tasks.hours.runningSince', { time: start })
        }
        value={formatDuration(calculateDuration(entry, now))}
        onPress={canEdit ? () => setEditing({ entry }) : undefined}
      />
    );
  };

  return (
    <Section
      title={joinLabels(
        t('tasks.hours.title'),
        entries.length > 0 && formatDuration(sumDurations(entries, now)),
      )}
      action={
        canWork
          ? { label: t('tasks.hours.add'), onPress: () => setEditing({}) }
          : undefined
      }
    >
      <RowGroup emptyMessage={t('tasks.hours.empty')}>
        {[...entries]
          .sort((first, second) =>
            compareText(first.started_at, second.started_at),
          )
          .map(renderEntry)}
      </RowGroup>
      {editing && (
        <TimeEntrySheet
          task={task}
          entry={editing.entry}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
