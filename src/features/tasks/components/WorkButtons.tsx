import { useTranslation } from 'react-i18next';
import { Button, Columns, type Action } from '../../../shared/components';
import {
  DOUBLE_TAP_INTERVAL_MS,
  useCurrentUser,
  useDebouncedValue,
} from '../../../shared/hooks';
import type { Task } from '../../../types';
import { useCheckIn } from '../hooks/useCheckIn';
import { useTaskWork } from '../hooks/useTaskWork';
import { HoursSheet } from './HoursSheet';
import { MissingStepsSheet } from './MissingStepsSheet';

interface WorkButtonsProps {
  task: Task;
  /** Shows Check in and Start, in place of Start and Complete, until the user has arrived. */
  offersCheckIn?: boolean;
}

/** Start or Pause, and Complete with the sheets that it may need. */
export function WorkButtons({ task, offersCheckIn }: WorkButtonsProps) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const work = useTaskWork(task);
  const { checkedInAt, checkInAction } = useCheckIn(task);
  const showsCheckIn = offersCheckIn && !checkedInAt && !work.hasOwnTime;
  const step = work.completionStep;
  const [longEntry, ...remainingEntries] =
    step?.name === 'hours' ? step.entries : [];
  // Complete appears where Start was, and a technician cannot undo it, so it waits out a double tap.
  const isCompleteLocked = useDebouncedValue(
    showsCheckIn,
    DOUBLE_TAP_INTERVAL_MS,
  );
  const timerAction: Action = work.isTimerRunning
    ? { label: t('tasks.work.pause'), icon: 'pause', onPress: work.pauseTask }
    : {
        label: t(work.hasOwnTime ? 'tasks.work.resume' : 'tasks.work.start'),
        icon: 'play',
        onPress: work.startTask,
      };
  return (
    <>
      <Columns>
        {showsCheckIn && <Button variant="secondary" {...checkInAction} />}
        <Button variant="secondary" {...timerAction} />
        {!showsCheckIn && (
          <Button
            label={t('tasks.work.complete')}
            icon="checkmark"
            disabled={isCompleteLocked}
            onPress={work.completeTask}
          />
        )}
      </Columns>
      {step?.name === 'checklist' && (
        <MissingStepsSheet
          task={task}
          onComplete={work.completeTask}
          onClose={work.cancelCompletion}
        />
      )}
      {step?.name === 'hours' && (
        <HoursSheet
          key={longEntry?.id}
          task={task}
          entry={longEntry}
          defaultUserId={userId}
          title={t('tasks.hours.confirmTitle')}
          message={t(longEntry ? 'tasks.hours.longRun' : 'tasks.hours.noTime')}
          submitLabel={t('tasks.hours.confirm')}
          footer={
            !longEntry && (
              <Button
                variant="text"
                label={t('tasks.hours.completeWithout')}
                onPress={work.completeWithoutHours}
              />
            )
          }
          onSubmit={change => work.confirmHours(change, remainingEntries)}
          onClose={work.cancelCompletion}
        />
      )}
    </>
  );
}
