import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

const REFERENCE_HEIGHT = 1080;

/**
 * A full-screen layer that is 1080 units high and padded by the overscan margins. Android TV's window
 * is 540 points high and Apple TV's is 1080, so one set of sizes fits both only after scaling.
 */
export function ScaledOverlay({ style, children }: ViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = height / REFERENCE_HEIGHT;
  return (
    <View style={[styles.overlay, { width: width / scale, transform: [{ scale }] }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: REFERENCE_HEIGHT,
    paddingHorizontal: 96,
    paddingVertical: 60,
    transformOrigin: 'left top',
  },
});
