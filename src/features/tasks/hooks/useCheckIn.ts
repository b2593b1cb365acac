import { useTranslation } from 'react-i18next';
import { formatTimestamp, getLocalDate } from '../../../domain/dates';
import { buildInsert } from '../../../services/sync';
import type { Action } from '../../../shared/components';
import {
  useCurrentUser,
  useDeviceServices,
  useFormatter,
  useRowsBy,
} from '../../../shared/hooks';
import type { Task } from '../../../types';
import { getTaskReference } from '../utils/workChanges';
import { useSaveTaskChanges } from './useSaveTaskChanges';

/** About 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;

/** The signed-in user's check-in on task today, and the action that records one. */
export function useCheckIn(task: Task) {
  const { t } = useTranslation();
  const { location, getTime } = useDeviceServices();
  const { today, timeZone } = useFormatter();
  const userId = useCurrentUser().id;
  const saveChanges = useSaveTaskChanges(task.id);
  const checkedInAt = useRowsBy('check_ins', 'task_id', task.id).find(
    row => row.user_id === userId && getLocalDate(row.at, timeZone) === today,
  )?.at;

  const saveCheckIn = async () => {
    const result = await location.getLocation();
    const coordinates = result.status === 'success' && {
      lat: result.latitude.toFixed(COORDINATE_DECIMAL_COUNT),
      lng: result.longitude.toFixed(COORDINATE_DECIMAL_COUNT),
    };
    const change = buildInsert(
      'check_ins',
      {
        ...getTaskReference(task),
        ...coordinates,
        at: formatTimestamp(getTime()),
      },
      { deviceTimeFields: ['at'] },
    );
    await saveChanges(
      [change],
      t(
        coordinates
          ? 'tasks.checkIn.saved'
          : 'tasks.checkIn.savedWithoutLocation',
      ),
    );
  };

  const checkInAction: Action = {
    label: t('tasks.checkIn.action'),
    icon: 'location-outline',
    onPress: saveCheckIn,
  };
  return { checkedInAt, checkInAction };
}
