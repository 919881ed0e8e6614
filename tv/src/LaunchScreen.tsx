import { Glow, Wordmark } from '@versicle/native-ui/brand';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** Shown until the stored session or the first pairing code has loaded. */
export function LaunchScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <Glow />
      <Wordmark size={useWindowDimensions().height / 6} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
