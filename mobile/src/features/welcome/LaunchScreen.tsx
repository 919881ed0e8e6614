import { colors } from '@versicle/core/theme';
import { Logo } from '@versicle/native-ui/brand';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../ui';

/** Continues the native launch screen while the store loads from storage. */
export function LaunchScreen(): ReactElement {
  return (
    <View style={[commonStyles.centered, styles.screen]}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
