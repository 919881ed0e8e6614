import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { sizes, spacing } from '@versicle/core/theme';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

/** Vertical distance between the header, the blocks of the body, the footer and the tab bar. */
export const SCREEN_GAP = 10;

export const SIDE_TAB_BAR_WIDTH = sizes.tabBar + spacing.md;

const SHORT_WINDOW_MAX_HEIGHT = 500;

export type ScreenPadding = Record<`padding${'Top' | 'Bottom' | 'Left' | 'Right'}`, number>;

/** True for a phone in landscape, where the tab bar moves to the left edge. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height <= SHORT_WINDOW_MAX_HEIGHT && width > height;
}

/** Returns the height of the home bar, or 0 while the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardOpen() ? 0 : bottom;
}

/** Returns the padding that keeps a screen clear of the system bars and the tab bar. */
export function useScreenPadding(): ScreenPadding {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isShort = useIsShortWindow();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: Math.max(insets.top, spacing.screenMargin),
    paddingBottom: hasTabBar && !isShort ? SCREEN_GAP : Math.max(bottomInset, spacing.screenMargin),
    paddingLeft:
      hasTabBar && isShort
        ? Math.max(insets.left, spacing.screenMargin) + SIDE_TAB_BAR_WIDTH
        : insets.left,
    paddingRight: insets.right,
  };
}
