import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from './contexts';

const TICK_INTERVAL_MS = 30_000;

/** Returns the device's time in Unix milliseconds, updated twice a minute and on return to the foreground. */
export function useNow(): number {
  const { getTime } = useDeviceServices();
  const [now, setNow] = useState(getTime);
  useEffect(() => {
    const updateNow = () => setNow(getTime());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getTime]);
  return now;
}
