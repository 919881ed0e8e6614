import { spacing } from '@versicle/core/theme';
import { Glow } from '@versicle/native-ui/brand';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { commonStyles } from './commonStyles';
import { FadingScrollView } from './FadingScrollView';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';
import { SCREEN_GAP, useIsShortWindow, useScreenPadding } from './windowLayout';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` contains its own list. */
  isScrollable?: boolean;
  /** Uses the whole window instead of a column of READABLE_WIDTH. */
  isFullWidth?: boolean;
  children?: ReactNode;
}

/** The frame of every screen: glow, safe areas, side margins and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  children,
}: ScreenProps): ReactElement {
  const padding = useScreenPadding();
  const isKeyboardOpen = useIsKeyboardOpen();
  // In landscape, the header, footer and keyboard together leave no space for the focused field.
  const isHeaderHidden = useIsShortWindow() && isKeyboardOpen;
  return (
    <View style={commonStyles.fill}>
      <Glow />
      <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
        <View style={[commonStyles.fill, padding]}>
          <View style={[styles.column, !isFullWidth && commonStyles.readable]}>
            {header ? (
              <View style={[styles.block, isHeaderHidden && commonStyles.hidden]}>{header}</View>
            ) : null}
            {isScrollable ? (
              <FadingScrollView contentContainerStyle={[styles.block, styles.scrollContent]}>
                {children}
              </FadingScrollView>
            ) : (
              <View style={[styles.block, commonStyles.fill]}>{children}</View>
            )}
            {footer ? <View style={styles.block}>{footer}</View> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SCREEN_GAP },
  block: { paddingHorizontal: spacing.screenMargin, gap: SCREEN_GAP },
  scrollContent: { flexGrow: 1 },
});
