import { durationsMs } from '@versicle/core/theme';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

/** Returns an opacity that starts at 0 and fades to follow `isVisible`, or 1 unless `isAnimated`. */
export function useFadeOpacity(isAnimated: boolean, isVisible: boolean): Animated.Value {
  const [opacity] = useState(() => new Animated.Value(isAnimated ? 0 : 1));

  useEffect(() => {
    if (!isAnimated) {
      return undefined;
    }
    let isCurrent = true;
    async function startFade(): Promise<void> {
      const duration = (await AccessibilityInfo.isReduceMotionEnabled())
        ? 0
        : durationsMs.crossfade;
      if (isCurrent) {
        const toValue = isVisible ? 1 : 0;
        Animated.timing(opacity, { toValue, duration, useNativeDriver: true }).start();
      }
    }
    void startFade();
    return () => {
      isCurrent = false;
      opacity.stopAnimation();
    };
  }, [opacity, isAnimated, isVisible]);

  return opacity;
}
