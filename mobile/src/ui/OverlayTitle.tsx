import { durationsMs } from '@versicle/core/theme';
import type { TextProps } from '@versicle/native-ui/text';
import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, type Text as NativeText } from 'react-native';
import { Text } from './Text';

/** The heading of a sheet or dialog. It takes the screen reader's focus, as a native modal would. */
export function OverlayTitle(props: TextProps): ReactElement {
  const textRef = useRef<NativeText>(null);

  useEffect(() => {
    // A screen reader cannot focus a view that is still transparent.
    const timeout = setTimeout(() => {
      if (textRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
      }
    }, durationsMs.slow);
    return () => clearTimeout(timeout);
  }, []);

  return <Text {...props} ref={textRef} role="heading" />;
}
