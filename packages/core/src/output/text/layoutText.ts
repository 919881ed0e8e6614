import type { Style } from '../../api';
import { applyAlpha, getContrastColor } from '../backgrounds';
import type { SceneContext } from '../scene/context';
import { insetFrame } from '../scene/frames';
import type { BoxNode, Frame, SceneNode, TextNode, Typeface } from '../scene/types';
import { getTextDirection } from './direction';
import { fitFontSize, LINE_HEIGHT, type ScaledLine } from './fitFontSize';
import { wrapLineBalanced } from './wrapLine';

export const boldTypeface: Typeface = { family: 'bricolage', weight: 700 };
export const mediumTypeface: Typeface = { family: 'bricolage', weight: 500 };
export const monoTypeface: Typeface = { family: 'mono', weight: 500 };

const BOX_PADDING = { horizontal: 56, vertical: 26 };
const BOX_RADIUS = 28;
const BOX_ALPHA = 0.82;
const offsetRatios = { left: 0, top: 0, center: 0.5, right: 1, bottom: 1 };

export interface TextLine extends ScaledLine {
  alpha?: number;
  language?: string;
}

export interface TextBlock {
  lines: TextLine[];
  /** Other blocks that must fit at the same font size: the remaining slides of a song. */
  siblingBlocks?: TextLine[][];
  frame: Frame;
  typeface: Typeface;
  maxFontSize: number;
  /** "#rrggbb" */
  color: string;
  alignment?: Style['alignment'];
  verticalAlignment?: 'top' | 'center' | 'bottom';
  effect?: Style['textEffect'];
}

export function splitTextLines(text: string): TextLine[] {
  return text.split('\n').map(line => ({ text: line, scale: 1 }));
}

/** Tabs and repeated spaces render at a different width than they measure. */
function normalizeLines(lines: TextLine[]): TextLine[] {
  return lines.map(line => ({ ...line, text: line.text.replace(/[ \t\r]+/g, ' ').trim() }));
}

function layoutLines(context: SceneContext, block: TextBlock): TextNode[] {
  const { frame, typeface, maxFontSize, color, effect, alignment = 'left' } = block;
  const measureWidth = (text: string): number => context.measureText(text, typeface);
  const lines = normalizeLines(block.lines);
  const blocks = [...(block.siblingBlocks ?? []).map(normalizeLines), lines];
  const blockFontSize = fitFontSize(blocks, { size: frame, maxFontSize, measureWidth });

  let bottom = 0;
  const nodes = lines.map(({ text, scale, alpha, language }): TextNode => {
    const fontSize = blockFontSize * scale;
    const rows = wrapLineBalanced(text, frame.width / fontSize, measureWidth);
    const rowHeight = fontSize * LINE_HEIGHT;
    const direction = getTextDirection(text);
    const top = bottom;
    bottom += rows.length * rowHeight;
    return {
      type: 'text',
      frame: { ...frame, top, height: bottom - top },
      rows,
      typeface,
      fontSize,
      rowHeight,
      color: alpha === undefined ? color : applyAlpha(color, alpha),
      alignment: alignment === 'left' && direction === 'rtl' ? 'right' : alignment,
      direction,
      effect:
        effect === 'shadow' || effect === 'outline'
          ? { kind: effect, color: getContrastColor(color) }
          : undefined,
      language,
    };
  });

  const freeHeight = frame.height - bottom;
  const offset = frame.top + freeHeight * offsetRatios[block.verticalAlignment ?? 'center'];
  return nodes.map(node => ({ ...node, frame: { ...node.frame, top: node.frame.top + offset } }));
}

/** Returns the smallest frame that contains the text of `nodes`. */
function measureBounds({ measureText }: SceneContext, nodes: TextNode[]): Frame {
  const frames = nodes.map(({ frame, rows, typeface, fontSize, alignment }) => {
    const width = Math.max(...rows.map(row => measureText(row, typeface))) * fontSize;
    return { ...frame, width, left: frame.left + (frame.width - width) * offsetRatios[alignment] };
  });
  const left = Math.min(...frames.map(frame => frame.left));
  const top = Math.min(...frames.map(frame => frame.top));
  const right = Math.max(...frames.map(frame => frame.left + frame.width));
  const bottom = Math.max(...frames.map(frame => frame.top + frame.height));
  return { left, top, width: right - left, height: bottom - top };
}

/** Fits, wraps and positions `block` inside its frame, backing box included. */
export function layoutText(context: SceneContext, block: TextBlock): SceneNode[] {
  if (block.lines.every(line => line.text.trim() === '')) {
    return [];
  }
  if (block.effect !== 'box') {
    return layoutLines(context, block);
  }
  const horizontalPadding = BOX_PADDING.horizontal * context.unit;
  const verticalPadding = BOX_PADDING.vertical * context.unit;
  const frame = insetFrame(block.frame, horizontalPadding, verticalPadding);
  const textNodes = layoutLines(context, { ...block, frame });
  const box: BoxNode = {
    type: 'box',
    frame: insetFrame(measureBounds(context, textNodes), -horizontalPadding, -verticalPadding),
    color: applyAlpha(getContrastColor(block.color), BOX_ALPHA),
    radius: BOX_RADIUS * context.unit,
  };
  return [box, ...textNodes];
}
