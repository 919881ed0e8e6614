import type { DevicePermissions } from '@versicle/core/platform';

export const permissions: DevicePermissions = {
  // Browsers prompt only when a stream is opened.
  async requestPermission(permission) {
    try {
      const stream = await navigator.mediaDevices.getUserMedia(
        permission === 'camera' ? { video: true } : { audio: true },
      );
      stream.getTracks().forEach(track => track.stop());
      return true;
    } catch {
      return false;
    }
  },
};
