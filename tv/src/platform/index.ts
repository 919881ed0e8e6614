import type { Unsubscribe } from '@versicle/core/platform';
import { VideoView } from '@versicle/native-ui/video';
import { BackHandler, Platform, TVEventControl } from 'react-native';
import { storage } from './storage';
import type { TvPlatform } from './types';

function interceptBack(listener: () => void): Unsubscribe {
  // tvOS delivers the Menu button to the app only while this is enabled. Android ignores the call.
  TVEventControl.enableTVMenuKey();
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => {
    subscription.remove();
    TVEventControl.disableTVMenuKey();
  };
}

/** Creates the adapters of a real TV. MainActivity and AppDelegate keep the screen awake. */
export function createTvPlatform(defaultServerUrl: string): TvPlatform {
  return {
    defaultServerUrl,
    locale: Intl.DateTimeFormat().resolvedOptions().locale,
    storage,
    VideoView,
    interceptBack,
    exitApp: Platform.OS === 'android' ? () => BackHandler.exitApp() : undefined,
  };
}
