import type { ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCaptionStreaming } from '@versicle/core/captions';
import { useUploadQueue } from '@versicle/core/media';
import { usePadPlayback } from '@versicle/core/pads';
import { usePushNotifications } from '@versicle/core/push';
import { selectAppPhase } from '@versicle/core/session';
import { useAppSelector } from '@versicle/core/store';
import type { ComponentType, ReactElement } from 'react';
import { FirstSyncScreen } from '../features/account/FirstSyncScreen';
import { accountScreens } from '../features/account/screens';
import { displaysScreens } from '../features/displays/screens';
import { importScreens } from '../features/import/screens';
import { captionsScreens } from '../features/captions/screens';
import { libraryScreens } from '../features/library/screens';
import { mediaScreens } from '../features/media/screens';
import { reportScreens } from '../features/report/screens';
import { setlistScreens } from '../features/setlist/screens';
import { LaunchScreen } from '../features/welcome/LaunchScreen';
import { NameRoomScreen } from '../features/welcome/NameRoomScreen';
import { WelcomeScreen } from '../features/welcome/WelcomeScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<ParamListBase>();

// From iOS 26 a swipe anywhere goes back by default, which takes drags from sliders and chips.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

/** The first screen of each phase is its initial route. */
const screensByPhase = {
  welcome: { Welcome: WelcomeScreen },
  firstSync: { FirstSync: FirstSyncScreen },
  nameRoom: { NameRoom: NameRoomScreen },
  ready: {
    Tabs: TabNavigator,
    ...displaysScreens,
    ...importScreens,
    ...captionsScreens,
    ...libraryScreens,
    ...mediaScreens,
    ...reportScreens,
    ...setlistScreens,
  },
};

export function RootNavigator(): ReactElement {
  usePushNotifications();
  const phase = useAppSelector(selectAppPhase);
  usePadPlayback();
  useUploadQueue();
  useCaptionStreaming();
  if (phase === 'loading') {
    return <LaunchScreen />;
  }

  // Each feature's ScreenMap has already checked its components against its param list.
  const screens = Object.entries({ ...screensByPhase[phase], ...accountScreens }) as [
    string,
    ComponentType,
  ][];
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {/* Account screens exist in every phase; navigationKey removes them when the phase changes. */}
      <Stack.Group navigationKey={phase}>
        {screens.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
