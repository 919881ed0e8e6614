import { durationsMs } from '@versicle/core/theme';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

/** Returns an opacity that fades in on mount if `isAnimated`, and out when `isOutgoing`. */
export function useFadeOpacity(isAnimated: boolean, isOutgoing: boolean): Animated.Value {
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
        const toValue = isOutgoing ? 0 : 1;
        Animated.timing(opacity, { toValue, duration, useNativeDriver: true }).start();
      }
    }
    void startFade();
    return () => {
      isCurrent = false;
      opacity.stopAnimation();
    };
  }, [opacity, isAnimated, isOutgoing]);

  return opacity;
}
