import type { Platform } from '@versicle/core/platform';
import { version } from '../../../package.json';
import { audioOutput } from './audioOutput';
import { appLifecycle, connectivity } from './deviceEvents';
import { documentPicker } from './documentPicker';
import { createIndexedDbStorage } from './keyValueStorage';
import { createMediaFiles } from './mediaFiles';
import { microphone } from './microphone';
import { permissions } from './permissions';
import { shareSheet } from './shareSheet';
import { VideoView } from './VideoView';
import { acquireWakeLock } from '../../browser/wakeLock';

export function createBrowserPlatform(defaultServerUrl: string): Platform {
  return {
    appVersion: version,
    defaultServerUrl,
    locale: navigator.language,
    storage: createIndexedDbStorage(),
    connectivity,
    appLifecycle,
    permissions,
    documentPicker,
    mediaFiles: createMediaFiles(),
    shareSheet,
    audioOutput,
    microphone,
    VideoView,
    acquireWakeLock,
  };
}
