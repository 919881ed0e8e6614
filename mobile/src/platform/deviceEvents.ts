import NetInfo from '@react-native-community/netinfo';
import type { AppLifecycle, Connectivity } from '@versicle/core/platform';
import { AppState } from 'react-native';

export function createConnectivity(): Connectivity {
  // NetInfo's default reachability check requests a third-party URL; only the link state is used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

export const appLifecycle: AppLifecycle = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
