import { useEffect, useEffectEvent, useState } from 'react';
import type { Notification } from '../../../types';
import { useUnreadNotifications } from './useUnreadNotifications';

const BURST_DEBOUNCE_MS = 400;

/** Calls onArrival once for each burst of new unread notifications. Those present at mount do not count. */
export function useArrivals(
  onArrival: (notifications: Notification[]) => void,
): void {
  const unreadNotifications = useUnreadNotifications();
  const [seenIds] = useState(
    () => new Set(unreadNotifications.map(({ id }) => id)),
  );
  const reportArrivals = useEffectEvent(onArrival);
  useEffect(() => {
    const arrivals = unreadNotifications.filter(({ id }) => !seenIds.has(id));
    if (arrivals.length === 0) {
      return undefined;
    }
    const timer = setTimeout(() => {
      arrivals.forEach(({ id }) => seenIds.add(id));
      reportArrivals(arrivals);
    }, BURST_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [unreadNotifications, seenIds]);
}
