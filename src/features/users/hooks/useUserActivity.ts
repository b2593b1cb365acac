import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  compareByDueDate,
  isOpenTask,
  isTaskMember,
} from '../../../domain/tasks';
import type { ApiClient } from '../../../services/api/client';
import { getUserActivity } from '../../../services/api/endpoints/users.api';
import type { RowQuery } from '../../../services/sync';
import {
  useFormatter,
  useOpenRows,
  useServerQuery,
} from '../../../shared/hooks';
import type { Task } from '../../../types';

export interface ActivitySummary {
  openTasks: readonly Task[];
  lastSyncText: string;
}

/** Returns what an admin weighs before deactivating a user. The last sync is read online. */
export function useUserActivity(userId: string): ActivitySummary {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const openTaskQuery = useMemo<RowQuery<'tasks'>>(
    () => ({
      filter: task => isOpenTask(task) && isTaskMember(task, userId),
      compare: compareByDueDate,
    }),
    [userId],
  );
  const openTasks = useOpenRows('tasks', openTaskQuery);
  const fetchActivity = useCallback(
    (api: ApiClient) => getUserActivity(api, userId),
    [userId],
  );
  const { data: activity, errorCode } = useServerQuery(fetchActivity);
  if (!activity) {
    return {
      openTasks,
      lastSyncText: t(errorCode ? 'users.lastSync.unknown' : 'common.loading'),
    };
  }
  const syncedAt = activity.last_synced_at;
  return {
    openTasks,
    lastSyncText: syncedAt
      ? formatDateTime(syncedAt)
      : t('users.lastSync.never'),
  };
}
