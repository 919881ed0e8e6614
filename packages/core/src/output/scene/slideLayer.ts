import type { LiveMedia, LiveSlide, SlideTranslation, Timer } from '../../api';
import { colors } from '../../theme';
import type { StyleSettings } from '../defaultStyles';
import { resolveMediaUrl, type OutputState } from '../outputState';
import { getSlideLines } from '../slideLines';
import { layoutText, monoTypeface, splitTextLines } from '../text/layoutText';
import type { TextBlock, TextLine } from '../text/layoutText';
import { readTimer } from '../timers';
import { REFERENCE_HEIGHT_PX, type SceneContext } from './context';
import { centerFrame, splitTop } from './frames';
import type { Frame, SceneLayer, SceneNode } from './types';

const PIXELS_PER_POINT = 4 / 3;
/** On a portrait canvas, text stops growing with the height at this ratio to the width. */
const MAX_HEIGHT_TO_WIDTH_RATIO = 4 / 3;
const SECOND_LANGUAGE_SCALE = 0.66;
const SECOND_LANGUAGE_ALPHA = 0.82;
const TIMER_HEIGHT = 500;
const TIMER_FONT_SIZE = 260;

export interface SlideLayout {
  style: StyleSettings;
  textFrame: Frame;
  mediaFrame: Frame;
  verticalAlignment: TextBlock['verticalAlignment'];
}

function getStyledBlock({
  style,
  textFrame,
  verticalAlignment,
}: SlideLayout): Omit<TextBlock, 'lines' | 'maxFontSize'> {
  return {
    frame: textFrame,
    typeface: { family: style.font, weight: 700 },
    color: style.color,
    alignment: style.alignment,
    verticalAlignment,
    effect: style.textEffect,
  };
}

function getMaxFontSize({ bounds }: SceneContext, { sizePt }: StyleSettings): number {
  const height = Math.min(bounds.height, bounds.width * MAX_HEIGHT_TO_WIDTH_RATIO);
  return (sizePt * PIXELS_PER_POINT * height) / REFERENCE_HEIGHT_PX;
}

function getLyricLines(slide: LiveSlide, translation?: SlideTranslation): TextLine[] {
  return getSlideLines(slide.text, translation).flatMap(({ text, translatedText }) => {
    const original = { text, scale: 1, language: slide.language };
    if (translatedText === null) {
      return [original];
    }
    const translated = {
      text: translatedText,
      scale: SECOND_LANGUAGE_SCALE,
      alpha: SECOND_LANGUAGE_ALPHA,
      language: translation?.language,
    };
    return [original, translated];
  });
}

/** Only the live slide's translation is known, so the originals approximate the others. */
function getSiblingLines(slideText: string, isBilingual: boolean): TextLine[] {
  return splitTextLines(slideText).flatMap(line =>
    isBilingual ? [line, { ...line, scale: SECOND_LANGUAGE_SCALE }] : [line],
  );
}

function buildLyricNodes(
  context: SceneContext,
  { update }: OutputState,
  slide: LiveSlide,
  layout: SlideLayout,
): SceneNode[] {
  const isBilingual = update.translation?.language === layout.style.secondLanguage;
  return layoutText(context, {
    ...getStyledBlock(layout),
    lines: getLyricLines(slide, isBilingual ? update.translation : undefined),
    siblingBlocks: update.itemSlideTexts?.map(text => getSiblingLines(text, isBilingual)),
    maxFontSize: getMaxFontSize(context, layout.style),
  });
}

function buildTimerNodes(
  context: SceneContext,
  { update }: OutputState,
  timer: Timer,
  layout: SlideLayout,
): SceneNode[] {
  const { unit } = context;
  const reading = readTimer(timer, update.timerRunning, context.timeMs);
  const showsOvertime = update.role === 'stage' && reading.isOvertime;
  const height = Math.min(layout.textFrame.height, TIMER_HEIGHT * unit);
  const frame = centerFrame(layout.textFrame, { width: layout.textFrame.width, height });
  const [labelFrame, valueFrame] = splitTop(frame, timer.label ? height * 0.33 : 0, 8 * unit);
  return [
    ...layoutText(context, {
      ...getStyledBlock(layout),
      lines: splitTextLines(timer.label),
      frame: labelFrame,
      maxFontSize: layout.style.sizePt * unit,
      verticalAlignment: 'bottom',
    }),
    ...layoutText(context, {
      ...getStyledBlock(layout),
      lines: splitTextLines(showsOvertime ? reading.overtimeText : reading.text),
      frame: valueFrame,
      typeface: monoTypeface,
      maxFontSize: TIMER_FONT_SIZE * unit,
      color: showsOvertime ? colors.error : layout.style.color,
    }),
  ];
}

function buildMediaNode(state: OutputState, media: LiveMedia, frame: Frame): SceneNode {
  const { slide, slideStartedAt, playsSound = false } = state.update;
  const source = { frame, url: resolveMediaUrl(state, media.url), fit: media.fit };
  if (media.kind === 'image') {
    return { type: 'image', ...source, description: slide?.title ?? '' };
  }
  const startedAtMs = slideStartedAt ? Date.parse(slideStartedAt) - state.clockOffsetMs : null;
  return { type: 'video', ...source, hasSound: playsSound, startedAtMs };
}

export const emptySlideLayer: SceneLayer = { name: 'slide', contentKey: 'empty', nodes: [] };

/** Builds the live slide: lyrics or text, an image, a video or a timer. */
export function buildSlideLayer(
  context: SceneContext,
  state: OutputState,
  layout: SlideLayout,
): SceneLayer {
  const { slide, slideStartedAt } = state.update;
  if (slide === null) {
    return emptySlideLayer;
  }
  if (slide.media) {
    const nodes = [buildMediaNode(state, slide.media, layout.mediaFrame)];
    const playbackId = slide.media.kind === 'video' ? slideStartedAt : '';
    return { name: 'slide', contentKey: `media:${slide.itemId}:${playbackId}`, nodes };
  }
  if (slide.timer) {
    const nodes = buildTimerNodes(context, state, slide.timer, layout);
    return { name: 'slide', contentKey: `timer:${slide.itemId}`, nodes };
  }
  // The key omits slideIndex, so an edit that only renumbers the live slide causes no fade.
  const nodes = buildLyricNodes(context, state, slide, layout);
  return { name: 'slide', contentKey: `text:${slide.text}`, nodes };
}
