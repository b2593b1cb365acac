import { Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { PERMISSIONS, requestMultiple } from 'react-native-permissions';
import type { LocationResult, LocationService } from '..';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 60_000;

const FAILURE_STATUSES: Partial<Record<PositionError, 'denied' | 'timeout'>> = {
  [PositionError.PERMISSION_DENIED]: 'denied',
  [PositionError.TIMEOUT]: 'timeout',
};

async function requestPermission(): Promise<boolean> {
  // Android ignores a request for the precise location alone, and its user may grant only the approximate one.
  const statuses = await requestMultiple(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ],
  );
  return Object.values(statuses).includes('granted');
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ status: 'success', latitude, longitude }),
      ({ code }) =>
        resolve({ status: FAILURE_STATUSES[code] ?? 'unavailable' }),
      // Android's own LocationManager works without Play services and without a signal.
      {
        enableHighAccuracy: true,
        forceLocationManager: true,
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    ),
  );
}

export const location: LocationService = {
  async getLocation() {
    try {
      return (await requestPermission())
        ? await readPosition()
        : { status: 'denied' };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
