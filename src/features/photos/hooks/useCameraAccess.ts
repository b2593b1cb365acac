import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionResult } from '../../../services/device';
import { useDeviceServices } from '../../../shared/hooks';

/** Requests the camera permission, and again when the user returns from Settings. permission is null until answered. */
export function useCameraAccess() {
  const { permissions } = useDeviceServices();
  const [permission, setPermission] = useState<PermissionResult | null>(null);
  const [isForeground, setIsForeground] = useState(true);
  const [isInSettings, setIsInSettings] = useState(false);

  useEffect(() => {
    permissions.requestCamera().then(setPermission);
  }, [permissions]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      setIsForeground(state === 'active');
      // The system's permission dialog also changes the app state, and must not cause another request.
      if (state === 'active' && isInSettings) {
        setIsInSettings(false);
        permissions.requestCamera().then(setPermission);
      }
    });
    return () => subscription.remove();
  }, [permissions, isInSettings]);

  const openSettings = () => {
    setIsInSettings(true);
    return permissions.openSettings();
  };
  return { permission, isForeground, openSettings };
}
