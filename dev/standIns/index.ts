import type { Platform } from '@versicle/core/platform';
import { createBrowserPlatform } from '../../web/src/panel/platform';
import { ImageQrScanner } from './ImageQrScanner';

/**
 * Creates the device of the phone preview: the control panel's browser adapters, plus stand-ins
 * for what only a phone has. `?deny=camera` or `?deny=microphone` refuses that permission.
 */
export function createPreviewPlatform(serverUrl: string): Platform {
  const browserPlatform = createBrowserPlatform(serverUrl);
  const deniedPermissions = new URLSearchParams(location.search).getAll('deny');
  return {
    ...browserPlatform,
    QrScanner: ImageQrScanner,
    permissions: {
      async requestPermission(permission) {
        if (deniedPermissions.includes(permission)) {
          return false;
        }
        return permission === 'camera' || browserPlatform.permissions.requestPermission(permission);
      },
      openSettings: async () => console.info('A phone opens its system settings here.'),
    },
  };
}
