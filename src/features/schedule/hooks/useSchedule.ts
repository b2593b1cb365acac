import { useMemo } from 'react';
import { addDays, getInstant, listWeekDates } from '../../../domain/dates';
import { compareText } from '../../../domain/ordering';
import {
  compareByDueDate,
  isOpenTask,
  listMemberIds,
} from '../../../domain/tasks';
import type { RowQuery } from '../../../services/sync';
import { useFormatter, useRows, useRowsSince } from '../../../shared/hooks';
import type { CheckIn, LocalDate, Task } from '../../../types';
import { useLeaveLookup, useStoppedProjectIds } from '../../tasks';
import { buildPersonSchedules, isScheduledOn } from '../utils/daySchedule';

/** Returns the scheduled tasks of the week from monday, without the open ones of stopped projects. */
function useWeekTasks(monday: LocalDate): Task[] {
  const { today } = useFormatter();
  const stoppedProjectIds = useStoppedProjectIds();
  const query = useMemo((): RowQuery<'tasks'> => {
    const dates = new Set<LocalDate | null>(listWeekDates(monday));
    return {
      filter: task =>
        dates.has(task.due_date)
          ? task.status !== 'cancelled'
          : dates.has(today) && task.status === 'in_progress',
      compare: compareByDueDate,
    };
  }, [monday, today]);
  return useRowsSince('tasks', monday, query).filter(
    task => !(stoppedProjectIds.has(task.project_id) && isOpenTask(task)),
  );
}

function useDayCheckIns(date: LocalDate): readonly CheckIn[] {
  const { timeZone } = useFormatter();
  const query = useMemo((): RowQuery<'check_ins'> => {
    const start = getInstant(date, '00:00', timeZone);
    const end = getInstant(addDays(date, 1), '00:00', timeZone);
    return {
      filter: ({ at }) => start <= at && at < end,
      compare: (first, second) => compareText(second.at, first.at),
    };
  }, [date, timeZone]);
  return useRowsSince('check_ins', date, query);
}

export function useSchedule(date: LocalDate) {
  const { today } = useFormatter();
  const users = useRows('users');
  const findLeave = useLeaveLookup();
  const checkIns = useDayCheckIns(date);
  const weekTasks = useWeekTasks(listWeekDates(date)[0]);
  const tasks = weekTasks.filter(task => isScheduledOn(task, date, today));
  return {
    busyDates: new Set(weekTasks.map(task => task.due_date)),
    unassignedTasks: tasks.filter(
      task => isOpenTask(task) && listMemberIds(task).length === 0,
    ),
    people: buildPersonSchedules({
      users,
      tasks,
      checkIns,
      findLeave: userId => findLeave(userId, date),
    }),
  };
}
