import { useWindowDimensions } from 'react-native';

/** Android's largest setting. iOS goes up to 3.6, where a word no longer fits a phone's row. */
export const MAX_FONT_SCALE = 2;

/** Font scale limit for text in fixed-height bars, such as the header, dock and tab bar. */
export const BAR_MAX_FONT_SCALE = 1.3;

/** Returns the scale at which body text is drawn. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True if text is large enough to need the space of decorative icons and tiles. */
export function useIsLargeFont(): boolean {
  return useFontScale() > BAR_MAX_FONT_SCALE;
}
