import type { Unsubscribe, VideoViewProps } from '@versicle/core/platform';
import type { ComponentType } from 'react';

export interface TvStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Everything that the TV app needs from its device. Each entry point supplies one. */
export interface TvPlatform {
  /** The server address until the user changes it. */
  defaultServerUrl: string;
  locale: string;
  storage: TvStorage;
  VideoView: ComponentType<VideoViewProps>;
  /** Calls `listener` when Back is pressed. Without a listener, Back leaves the app. */
  interceptBack: (listener: () => void) => Unsubscribe;
  /** Absent on tvOS, where only the system can leave an app. */
  exitApp?: () => void;
}
