import { createContext, useContext, type ComponentType } from 'react';
import type { AudioOutput } from './audioOutput';
import type { AppLifecycle, Connectivity } from './deviceEvents';
import type { DocumentPicker } from './documentPicker';
import type { KeyValueStorage } from './keyValueStorage';
import type { MediaFiles } from './mediaFiles';
import type { Microphone } from './microphone';
import type { DevicePermissions } from './permissions';
import type { PushGateway } from './pushGateway';
import type { QrScannerProps } from './qrScanner';
import type { ShareSheet } from './shareSheet';
import type { VideoViewProps } from './videoView';

/** Everything that an operator's app needs from its device. Each entry point supplies one. */
export interface Platform {
  appVersion: string;
  /** The server address until the user changes it. */
  defaultServerUrl: string;
  /** The device's BCP 47 locale, such as "en-GB". */
  locale: string;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  permissions: DevicePermissions;
  documentPicker: DocumentPicker;
  mediaFiles: MediaFiles;
  shareSheet: ShareSheet;
  audioOutput: AudioOutput;
  microphone: Microphone;
  VideoView: ComponentType<VideoViewProps>;
  /** Absent in the control panel, where codes are typed. */
  QrScanner?: ComponentType<QrScannerProps>;
  pushGateway?: PushGateway;
  /** Absent on devices without a vibration motor. */
  triggerHaptic?: () => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
}

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = useContext(PlatformContext);
  if (platform === null) {
    throw new Error('usePlatform requires a PlatformContext provider');
  }
  return platform;
}
