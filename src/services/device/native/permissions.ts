import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request } from 'react-native-permissions';
import type { PermissionService } from '..';

export const permissions: PermissionService = {
  async requestCamera() {
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    );
    return status === 'limited' ? 'granted' : status;
  },
  openSettings: () => openSettings('application'),
};
