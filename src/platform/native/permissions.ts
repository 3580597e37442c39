import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { PermissionAdapter } from '../media';

export const permissions: PermissionAdapter = {
  async requestPermission(permission) {
    // Android's camera app has its own permission, and this app's manifest does not declare one.
    const systemPermissions =
      Platform.OS === 'ios'
        ? {
            camera: PERMISSIONS.IOS.CAMERA,
            microphone: PERMISSIONS.IOS.MICROPHONE,
          }
        : { camera: null, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };
    const systemPermission = systemPermissions[permission];
    return (
      !systemPermission || (await request(systemPermission)) === RESULTS.GRANTED
    );
  },
  openSettings: () => openSettings('application'),
};
