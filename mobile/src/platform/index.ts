import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Platform } from '@versicle/core/platform';
import { VideoView } from '@versicle/native-ui/video';
import { trigger } from 'react-native-haptic-feedback';
import { version } from '../../package.json';
import { audioOutput } from './audioOutput';
import { appLifecycle, createConnectivity } from './deviceEvents';
import { documentPicker } from './documentPicker';
import { mediaFiles } from './mediaFiles';
import { microphone } from './microphone';
import { permissions } from './permissions';
import { QrScanner } from './QrScanner';
import { shareSheet } from './shareSheet';
import { acquireWakeLock } from './wakeLock';

/** Creates the adapters of a real phone or iPad. There is no push vendor, so no `pushGateway`. */
export function createNativePlatform(defaultServerUrl: string): Platform {
  return {
    appVersion: version,
    defaultServerUrl,
    locale: Intl.DateTimeFormat().resolvedOptions().locale,
    storage: createAsyncStorage('versicle'),
    connectivity: createConnectivity(),
    appLifecycle,
    permissions,
    documentPicker,
    mediaFiles,
    shareSheet,
    audioOutput,
    microphone,
    VideoView,
    QrScanner,
    triggerHaptic: () => trigger('impactLight'),
    acquireWakeLock,
  };
}
