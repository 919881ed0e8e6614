import '@fontsource/bricolage-grotesque/500.css';
import '@fontsource/bricolage-grotesque/700.css';
import '@fontsource/martian-mono/600.css';
import '@fontsource/noto-sans/700.css';
import '@fontsource/noto-serif/700.css';
import type { TextMeasurer, Typeface } from '@versicle/core/output';

const MEASUREMENT_FONT_SIZE_PX = 200;
const MAX_CACHED_WIDTH_COUNT = 20_000;

export const fontFamilies: Record<Typeface['family'], string> = {
  bricolage: '"Bricolage Grotesque", "Noto Sans", sans-serif',
  sans: '"Noto Sans", sans-serif',
  serif: '"Noto Serif", serif',
  mono: '"Martian Mono", monospace',
};

/** Creates a caching measurer. Its results are stale once another font file has loaded. */
export function createTextMeasurer(): TextMeasurer {
  const context = document.createElement('canvas').getContext('2d');
  if (context === null) {
    throw new Error('canvas.getContext("2d") returned null');
  }
  const widths = new Map<string, number>();

  return (text, { family, weight }) => {
    const key = `${family}:${weight}:${text}`;
    let width = widths.get(key);
    if (width === undefined) {
      context.font = `${weight} ${MEASUREMENT_FONT_SIZE_PX}px ${fontFamilies[family]}`;
      width = context.measureText(text).width / MEASUREMENT_FONT_SIZE_PX;
      if (widths.size >= MAX_CACHED_WIDTH_COUNT) {
        widths.clear();
      }
      widths.set(key, width);
    }
    return width;
  };
}
