import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useFormatter, useRowLookup } from '../../../shared/hooks';
import type { LocalDate } from '../../../types';
import { useLeaveLookup } from '../hooks/useLeaveLookup';

interface LeaveNoticesProps {
  userIds: readonly string[];
  date: LocalDate | null;
}

/** A warning for each of userIds who has approved leave on date. */
export function LeaveNotices({ userIds, date }: LeaveNoticesProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const findLeave = useLeaveLookup();
  const getUser = useRowLookup('users');
  if (!date) {
    return null;
  }
  return userIds
    .filter(userId => findLeave(userId, date))
    .map(userId => (
      <Notice
        key={userId}
        icon="calendar-outline"
        message={t('tasks.assignee.leaveWarning', {
          name: getUser(userId)?.name,
          date: formatDate(date),
        })}
      />
    ));
}
