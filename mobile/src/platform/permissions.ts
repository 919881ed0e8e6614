import type { DevicePermissions } from '@versicle/core/platform';
import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const systemPermissions =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

export const permissions: DevicePermissions = {
  requestPermission: async permission =>
    (await request(systemPermissions[permission])) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
