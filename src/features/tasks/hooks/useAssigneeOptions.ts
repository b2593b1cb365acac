import { useTranslation } from 'react-i18next';
import { compareByName } from '../../../domain/ordering';
import {
  isAssignableUser,
  isOpenTask,
  isTaskMember,
} from '../../../domain/tasks';
import type { RowQuery } from '../../../services/sync';
import type { SheetOption } from '../../../shared/components';
import { useFormatter, useOpenRows, useRows } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import type { LocalDate } from '../../../types';
import { useLeaveLookup } from './useLeaveLookup';

const OPEN_TASKS: RowQuery<'tasks'> = { filter: isOpenTask };

const ASSIGNABLE_USERS: RowQuery<'users'> = {
  filter: isAssignableUser,
  compare: (first, second) =>
    Number(second.role === 'technician') -
      Number(first.role === 'technician') || compareByName(first, second),
};

/** Returns the users who can be given a task, technicians first, each with their open tasks or leave on date. */
export function useAssigneeOptions(date: LocalDate | null): SheetOption[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const users = useRows('users', ASSIGNABLE_USERS);
  const openTasks = useOpenRows('tasks', OPEN_TASKS).filter(
    task => task.due_date === date,
  );
  const findLeave = useLeaveLookup();

  const describeLoad = (userId: string, dueDate: LocalDate) => {
    const count = openTasks.filter(task => isTaskMember(task, userId)).length;
    return count === 0
      ? t('tasks.assignee.free', { date: formatDate(dueDate) })
      : t('tasks.assignee.load', { count, date: formatDate(dueDate) });
  };

  return users.map(user => {
    const leave = date && findLeave(user.id, date);
    const availability = leave
      ? t('tasks.assignee.onLeave', { date: formatDate(leave.to) })
      : date && describeLoad(user.id, date);
    return {
      value: user.id,
      label: user.name,
      description: joinLabels(t(`enums.Role.${user.role}`), availability),
      descriptionColor: leave ? 'warning' : undefined,
    };
  });
}
