import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

// The native flag is a boolean, so it is cleared only when the last holder releases it.
let holderCount = 0;

export function acquireWakeLock(): () => void {
  holderCount += 1;
  activateKeepAwake();
  return () => {
    holderCount -= 1;
    if (holderCount === 0) {
      deactivateKeepAwake();
    }
  };
}
