import { colors } from '../../theme';
import type { Caption } from '../caption';
import { layoutText, mediumTypeface } from '../text/layoutText';
import { wrapLine } from '../text/wrapLine';
import type { SceneContext } from './context';
import { splitBottom } from './frames';
import type { Frame, SceneLayer } from './types';

const FONT_SIZE = 48;
const ROW_COUNT = 2;
const HEIGHT = 172;
const MARGIN = 24;
/** Leaves room for the backing box. */
const TEXT_WIDTH_RATIO = 0.85;

/** Returns what remains of `frame` above the captions. */
export function reserveCaptionFrame({ unit }: SceneContext, frame: Frame): Frame {
  return splitBottom(frame, HEIGHT * unit, MARGIN * unit)[1];
}

/** Builds the last two rows of `caption`, at the bottom of `frame`. */
export function buildCaptionLayer(
  context: SceneContext,
  caption: Caption,
  frame: Frame,
): SceneLayer {
  const fontSize = FONT_SIZE * context.unit;
  const rows = wrapLine(
    `${caption.finalText} ${caption.interimText}`.trim(),
    (frame.width * TEXT_WIDTH_RATIO) / fontSize,
    text => context.measureText(text, mediumTypeface),
  );
  const nodes = layoutText(context, {
    lines: rows.slice(-ROW_COUNT).map(text => ({ text, scale: 1 })),
    frame,
    typeface: mediumTypeface,
    maxFontSize: fontSize,
    color: colors.white,
    alignment: 'center',
    verticalAlignment: 'bottom',
    effect: 'box',
  });
  return { name: 'caption', nodes };
}
