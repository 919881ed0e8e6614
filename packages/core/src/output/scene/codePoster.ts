import { colors, sectionColors } from '../../theme';
import { brandGradient } from '../backgrounds';
import { boldTypeface, layoutText, mediumTypeface } from '../text/layoutText';
import { monoTypeface, splitTextLines } from '../text/layoutText';
import type { SceneContext } from './context';
import { centerFrame, insetFrame, splitLeft, splitTop } from './frames';
import type { Frame, SceneNode, Typeface } from './types';

const TEXT_WIDTH = 940;
const QR_CARD_WIDTH = 576;
const COLUMN_HEIGHT = 650;
const COLUMN_GAP = 96;
const logoBars = [
  { color: sectionColors.verse, width: 58, offset: -16 },
  { color: sectionColors.chorus, width: 40, offset: 0 },
  { color: colors.primary, width: 22, offset: 16 },
];

export interface CodePoster {
  heading: string;
  instructions: string;
  code?: { text: string; url: string; description: string; footnote: string };
}

function buildLogo({ unit }: SceneContext, frame: Frame): SceneNode[] {
  const bars = logoBars.map(({ color, width, offset }): SceneNode => {
    const bar = centerFrame(frame, { width: width * unit, height: 9 * unit });
    return {
      type: 'box',
      frame: { ...bar, top: bar.top + offset * unit },
      color,
      radius: 5 * unit,
    };
  });
  return [{ type: 'box', frame, color: colors.surfaceInset, radius: 26 * unit }, ...bars];
}

function buildTextColumn(context: SceneContext, poster: CodePoster, column: Frame): SceneNode[] {
  const { unit } = context;
  function buildText(
    text: string,
    frame: Frame,
    typeface: Typeface,
    fontSize: number,
    color: string,
  ): SceneNode[] {
    const lines = splitTextLines(text);
    return layoutText(context, { lines, frame, typeface, maxFontSize: fontSize * unit, color });
  }

  const [brandFrame, belowBrand] = splitTop(column, 96 * unit, 28 * unit);
  const [logoFrame, nameFrame] = splitLeft(brandFrame, brandFrame.height, 24 * unit);
  const [headingFrame, belowHeading] = splitTop(belowBrand, 236 * unit, 20 * unit);
  const [instructionsFrame, codeFrame] = splitTop(belowHeading, 108 * unit, 28 * unit);
  return [
    ...buildLogo(context, logoFrame),
    ...buildText('Versicle', nameFrame, boldTypeface, 50, colors.text),
    ...buildText(poster.heading, headingFrame, boldTypeface, 96, colors.text),
    ...buildText(poster.instructions, instructionsFrame, mediumTypeface, 42, colors.textMuted),
    ...buildText(poster.code?.text ?? '', codeFrame, monoTypeface, 100, colors.primary),
  ];
}

function buildQrColumn(context: SceneContext, { code }: CodePoster, column: Frame): SceneNode[] {
  if (!code) {
    return [];
  }
  const { unit } = context;
  const cardWidth = QR_CARD_WIDTH * unit;
  const [cardFrame, footnoteFrame] = splitTop({ ...column, width: cardWidth }, cardWidth);
  const qrFrame = insetFrame(cardFrame, 48 * unit, 48 * unit);
  return [
    { type: 'box', frame: cardFrame, color: colors.white, radius: 44 * unit },
    { type: 'qrCode', frame: qrFrame, value: code.url, description: code.description },
    ...layoutText(context, {
      lines: splitTextLines(code.footnote),
      frame: footnoteFrame,
      typeface: mediumTypeface,
      maxFontSize: 32 * unit,
      color: colors.textMuted,
      alignment: 'center',
    }),
  ];
}

/** Builds a full-screen QR code with its instructions: side by side, or stacked in portrait. */
export function buildCodePoster(canvasContext: SceneContext, poster: CodePoster): SceneNode[] {
  const { safeArea, bounds, isPortrait } = canvasContext;
  const width = isPortrait ? TEXT_WIDTH : TEXT_WIDTH + COLUMN_GAP + QR_CARD_WIDTH;
  const height = isPortrait ? 2 * COLUMN_HEIGHT + COLUMN_GAP : COLUMN_HEIGHT;
  const unit = Math.min(canvasContext.unit, safeArea.width / width, safeArea.height / height);
  const context = { ...canvasContext, unit };
  const frame = centerFrame(safeArea, { width: width * unit, height: height * unit });
  const [textColumn, qrColumn] = isPortrait
    ? splitTop(frame, COLUMN_HEIGHT * unit, COLUMN_GAP * unit)
    : splitLeft(frame, TEXT_WIDTH * unit, COLUMN_GAP * unit);
  return [
    { type: 'gradient', frame: bounds, gradient: brandGradient },
    ...buildTextColumn(context, poster, textColumn),
    ...buildQrColumn(context, poster, qrColumn),
  ];
}
