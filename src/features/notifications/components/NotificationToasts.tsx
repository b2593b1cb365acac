import { useTranslation } from 'react-i18next';
import { LoadingBoundary } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { showToast } from '../../../shared/utils';
import { useArrivals } from '../hooks/useArrivals';
import { useNotificationActions } from '../hooks/useNotificationActions';
import { describeNotification } from '../utils/describeNotification';

const EmptyFrame = () => null;

/** Shows a toast when notifications arrive. Mount it once, inside the navigation container, after the first sync. */
export function NotificationToasts() {
  return (
    <LoadingBoundary Frame={EmptyFrame}>
      <ArrivalListener />
    </LoadingBoundary>
  );
}

function ArrivalListener() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { openNotification } = useNotificationActions();
  useArrivals(notifications => {
    if (notifications.length > 1) {
      showToast(
        'info',
        t('notifications.arrived', { count: notifications.length }),
        () => navigation.navigate('Notifications'),
      );
    } else {
      showToast(
        'info',
        describeNotification(notifications[0], t, formatter).title,
        () => openNotification(notifications[0]),
      );
    }
  });
  return null;
}
