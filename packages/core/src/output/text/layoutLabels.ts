import type { SceneContext } from '../scene/context';
import { splitLeft } from '../scene/frames';
import type { Frame, SceneNode, Typeface } from '../scene/types';
import { layoutText } from './layoutText';

const PILL_PADDING_EM = 0.85;

/** One row of text in a horizontal run. Lengths are in pixels of a 1080p design. */
export interface Label {
  text: string;
  typeface: Typeface;
  fontSize: number;
  color: string;
  /** Draws the label on a pill of this colour. */
  pillColor?: string;
  marginRight?: number;
}

function measureLabel({ measureText, unit }: SceneContext, label: Label): number {
  const paddingEm = label.pillColor ? 2 * PILL_PADDING_EM : 0;
  return (measureText(label.text, label.typeface) + paddingEm) * label.fontSize * unit;
}

/** Returns the width of `labels` with their margins, in canvas pixels. */
export function measureLabels(context: SceneContext, labels: Label[]): number {
  return labels.reduce(
    (sum, label) => sum + measureLabel(context, label) + (label.marginRight ?? 0) * context.unit,
    0,
  );
}

/** Shortens the text of `label` with an ellipsis until it fits `maxWidth` canvas pixels. */
export function truncateLabel(context: SceneContext, label: Label, maxWidth: number): Label {
  const characters = Array.from(label.text);
  let truncatedLabel = label;
  while (characters.length > 0 && measureLabels(context, [truncatedLabel]) > maxWidth) {
    characters.pop();
    truncatedLabel = { ...label, text: `${characters.join('').trim()}…` };
  }
  return truncatedLabel;
}

/** Positions `labels` side by side from the left edge of `frame`. */
export function layoutLabels(context: SceneContext, labels: Label[], frame: Frame): SceneNode[] {
  const nodes: SceneNode[] = [];
  let freeFrame = frame;
  for (const label of labels) {
    const margin = (label.marginRight ?? 0) * context.unit;
    const [labelFrame, remainder] = splitLeft(freeFrame, measureLabel(context, label), margin);
    freeFrame = remainder;
    if (label.pillColor) {
      const radius = frame.height / 2;
      nodes.push({ type: 'box', frame: labelFrame, color: label.pillColor, radius });
    }
    nodes.push(
      ...layoutText(context, {
        lines: [{ text: label.text, scale: 1 }],
        frame: labelFrame,
        typeface: label.typeface,
        maxFontSize: label.fontSize * context.unit,
        color: label.color,
        alignment: 'center',
      }),
    );
  }
  return nodes;
}
