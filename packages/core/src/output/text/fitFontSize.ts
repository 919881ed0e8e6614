import type { Size } from '../scene/types';
import { splitWords, wrapLine, type WidthMeasurer } from './wrapLine';

export const LINE_HEIGHT = 1.22;

/** Text shrinks to this fraction of its maximum size before any line wraps. */
const MIN_UNWRAPPED_RATIO = 0.5;
/** Wrapped text is at most this fraction of the maximum size, so that few lines wrap. */
const MAX_WRAPPED_RATIO = 0.75;
/** Lines wrap only if that enlarges the text by this factor. */
const MIN_WRAPPING_GAIN = 1.25;
/** A wider word is a URL or a script without spaces, and may break between characters. */
const MAX_WORD_WIDTH_EM = 16;
/** Keeps floating-point error from wrapping the widest line. */
const WIDTH_TOLERANCE = 0.999;
const SEARCH_STEP_COUNT = 12;

export interface ScaledLine {
  text: string;
  /** The line's font size as a fraction of the block's. */
  scale: number;
}

interface FitOptions {
  size: Size;
  maxFontSize: number;
  measureWidth: WidthMeasurer;
}

function fitWidth(lines: ScaledLine[], { size, maxFontSize, measureWidth }: FitOptions): number {
  return lines.reduce(
    (fontSize, { text, scale }) =>
      Math.min(fontSize, (size.width * WIDTH_TOLERANCE) / (measureWidth(text) * scale)),
    maxFontSize,
  );
}

function fitUnwrapped(lines: ScaledLine[], options: FitOptions): number {
  const heightEm = lines.reduce((sum, line) => sum + line.scale * LINE_HEIGHT, 0);
  return Math.min(fitWidth(lines, options), options.size.height / heightEm);
}

function fitWrapped(lines: ScaledLine[], options: FitOptions): number {
  const { size, measureWidth } = options;
  function measureHeight(fontSize: number): number {
    return lines.reduce((sum, { text, scale }) => {
      const rowCount = wrapLine(text, size.width / (fontSize * scale), measureWidth).length;
      return sum + rowCount * fontSize * scale * LINE_HEIGHT;
    }, 0);
  }

  const unbreakableWords = lines
    .flatMap(({ text, scale }) => splitWords(text).map(word => ({ text: word.trim(), scale })))
    .filter(word => measureWidth(word.text) <= MAX_WORD_WIDTH_EM);
  let upperBound = fitWidth(unbreakableWords, options);
  if (measureHeight(upperBound) <= size.height) {
    return upperBound;
  }
  let lowerBound = fitUnwrapped(lines, options);
  for (let step = 0; step < SEARCH_STEP_COUNT; step += 1) {
    const fontSize = (lowerBound + upperBound) / 2;
    if (measureHeight(fontSize) <= size.height) {
      lowerBound = fontSize;
    } else {
      upperBound = fontSize;
    }
  }
  return lowerBound;
}

/** Returns one font size at which each of `blocks` fits `size`. It prefers not to wrap. */
export function fitFontSize(blocks: ScaledLine[][], options: FitOptions): number {
  function fitBlocks(fitBlock: typeof fitWrapped, initialFontSize: number): number {
    return blocks.reduce(
      (maxFontSize, lines) => fitBlock(lines, { ...options, maxFontSize }),
      initialFontSize,
    );
  }

  const unwrappedSize = fitBlocks(fitUnwrapped, options.maxFontSize);
  if (unwrappedSize >= options.maxFontSize * MIN_UNWRAPPED_RATIO) {
    return unwrappedSize;
  }
  const wrappedSize = fitBlocks(fitWrapped, options.maxFontSize * MAX_WRAPPED_RATIO);
  return wrappedSize >= unwrappedSize * MIN_WRAPPING_GAIN ? wrappedSize : unwrappedSize;
}
