import { formatKey } from '../../songs/keys';
import { colors, sectionColors } from '../../theme';
import type { StyleSettings } from '../defaultStyles';
import type { OutputState, OutputUpdate } from '../outputState';
import { layoutLabels, measureLabels, truncateLabel, type Label } from '../text/layoutLabels';
import { boldTypeface, layoutText, mediumTypeface, splitTextLines } from '../text/layoutText';
import { buildBackgroundLayer } from './backgroundLayer';
import { buildCaptionLayer, reserveCaptionFrame } from './captionLayer';
import type { SceneContext } from './context';
import { insetFrame, splitBottom, splitTop } from './frames';
import { buildSlideLayer } from './slideLayer';
import { buildStageHeader } from './stageHeader';
import type { Frame, SceneLayer, SceneNode } from './types';

const NEXT_HEIGHT = 236;
const NEXT_LINE_COUNT = 2;
const FOOTER_HEIGHT = 140;
const GAP = 22;
const REFERENCE_WIDTH_PX = 1920;

/** Shrinks everything around the lyrics on a 4:3 screen, so that the header stays in one row. */
function scaleToWidth(context: SceneContext): SceneContext {
  const unit = Math.min(context.unit, context.bounds.width / REFERENCE_WIDTH_PX);
  return context.isPortrait ? context : { ...context, unit };
}

/** Shortens a long title rather than the key, which the band needs. */
function getNextHeading(context: SceneContext, update: OutputUpdate, width: number): Label {
  const { t } = context;
  const next = update.nextSlide;
  const color = next?.sectionType ? sectionColors[next.sectionType] : colors.textMuted;
  const style = { typeface: boldTypeface, fontSize: 36, color };
  if (!next) {
    return { ...style, text: t('stage.endOfSetlist') };
  }
  const isNewItem = next.itemId !== update.slide?.itemId;
  const name = [t('stage.next'), isNewItem ? next.title : next.label].filter(Boolean).join(' · ');
  const keyText = isNewItem && next.key ? ` · ${t('stage.key', { key: formatKey(next.key) })}` : '';
  const nameWidth = width - measureLabels(context, [{ ...style, text: keyText }]);
  const nameLabel = truncateLabel(context, { ...style, text: name }, nameWidth);
  return { ...style, text: nameLabel.text + keyText };
}

function buildNextLayer(
  context: SceneContext,
  update: OutputUpdate,
  style: StyleSettings,
  frame: Frame,
): SceneLayer {
  const { unit } = context;
  const next = update.nextSlide;
  const [ruleFrame, belowRule] = splitTop(frame, Math.max(1, 2 * unit), GAP * unit);
  const [headingFrame, textFrame] = splitTop(belowRule, 48 * unit, 8 * unit);
  const nodes: SceneNode[] = [
    { type: 'box', frame: ruleFrame, color: colors.borderStrong, radius: 0 },
    ...layoutLabels(context, [getNextHeading(context, update, frame.width)], headingFrame),
    ...layoutText(context, {
      lines: splitTextLines(next?.text ?? '').slice(0, NEXT_LINE_COUNT),
      frame: textFrame,
      typeface: { family: style.font, weight: 500 },
      maxFontSize: 64 * unit,
      color: sectionColors.other,
      alignment: style.alignment,
      verticalAlignment: 'top',
    }),
  ];
  return { name: 'next', nodes };
}

function buildNotesLayer(context: SceneContext, notes: string, frame: Frame): SceneLayer {
  const { unit } = context;
  const nodes: SceneNode[] = [
    { type: 'box', frame, color: colors.surfaceElevated, radius: 32 * unit },
    ...layoutText(context, {
      lines: splitTextLines(notes.trim().replace(/\s*\n\s*/g, ' · ')),
      frame: insetFrame(frame, 40 * unit, 12 * unit),
      typeface: mediumTypeface,
      maxFontSize: 56 * unit,
      color: sectionColors.tag,
    }),
  ];
  return { name: 'notes', nodes };
}

function buildMessageLayer(context: SceneContext, message: string, frame: Frame): SceneLayer {
  const { unit } = context;
  const nodes: SceneNode[] = [
    { type: 'box', frame, color: colors.primary, radius: 32 * unit },
    ...layoutText(context, {
      lines: splitTextLines(message.replace(/\s+/g, ' ')),
      frame: insetFrame(frame, 40 * unit, 10 * unit),
      typeface: boldTypeface,
      maxFontSize: 74 * unit,
      color: colors.onPrimary,
      alignment: 'center',
    }),
  ];
  return { name: 'message', nodes };
}

/** Builds the stage view. The footer is always reserved, so a message never moves the lyrics. */
export function buildStageScene(
  canvasContext: SceneContext,
  state: OutputState,
  style: StyleSettings,
): SceneLayer[] {
  const context = scaleToWidth(canvasContext);
  const { unit } = context;
  const { update, caption } = state;
  const [header, body] = buildStageHeader(context, update);
  const [footerFrame, aboveFooter] = splitBottom(body, FOOTER_HEIGHT * unit, GAP * unit);
  const [nextFrame, frame] = splitBottom(aboveFooter, NEXT_HEIGHT * unit, GAP * unit);
  const showsCaptions = style.showCaptions && update.captionsOn;
  const slideFrame = showsCaptions ? reserveCaptionFrame(context, frame) : frame;

  const layers = [
    buildBackgroundLayer(context, state, style.bg),
    header,
    buildSlideLayer(context, state, {
      style,
      textFrame: slideFrame,
      mediaFrame: slideFrame,
      verticalAlignment: 'center',
    }),
  ];
  if (update.slide || update.nextSlide) {
    layers.push(buildNextLayer(context, update, style, nextFrame));
  }
  if (showsCaptions && caption) {
    layers.push(buildCaptionLayer(context, caption, frame));
  }
  if (update.stageMessage) {
    layers.push(buildMessageLayer(context, update.stageMessage, footerFrame));
  } else if (update.slide?.notes) {
    layers.push(buildNotesLayer(context, update.slide.notes, footerFrame));
  }
  return layers;
}
