import { matchInterfaceLanguage } from '../../i18n/languages';
import { CHROMA_KEY_COLOR } from '../backgrounds';
import { formatCopyrightNotice } from '../copyright';
import type { StyleSettings } from '../defaultStyles';
import type { OutputState, OutputUpdate } from '../outputState';
import { boldTypeface, layoutText, mediumTypeface } from '../text/layoutText';
import { buildBackgroundLayer, buildBlackNode } from './backgroundLayer';
import { buildCaptionLayer, reserveCaptionFrame } from './captionLayer';
import { buildFollowCodeLayer } from './codeScenes';
import type { SceneContext } from './context';
import { insetFrame, splitBottom, splitTop } from './frames';
import { buildSlideLayer, emptySlideLayer, type SlideLayout } from './slideLayer';
import type { Frame, SceneLayer } from './types';

const COPYRIGHT_HEIGHT = 52;
const COPYRIGHT_FONT_SIZE = 27;

function getSlideLayout(context: SceneContext, style: StyleSettings, frame: Frame): SlideLayout {
  const mediaFrame = context.bounds;
  if (!style.lowerThird) {
    // This margin mirrors the copyright notice, so that the lyrics stay centred.
    const [, textFrame] = splitTop(frame, COPYRIGHT_HEIGHT * context.unit);
    return { style, textFrame, mediaFrame, verticalAlignment: 'center' };
  }
  const splitFrame = style.lowerThirdPosition === 'top' ? splitTop : splitBottom;
  const [textFrame] = splitFrame(frame, context.safeArea.height / 3);
  return { style, textFrame, mediaFrame, verticalAlignment: style.lowerThirdPosition };
}

/** Returns the slide's copyright notice and the label of a machine translation, or ''. */
function formatCredits({ t }: SceneContext, { copyright, translation }: OutputUpdate): string {
  const credits = copyright ? [formatCopyrightNotice(copyright, t)] : [];
  if (translation?.lines.some(line => line.origin === 'machine')) {
    const lng = matchInterfaceLanguage(translation.language);
    credits.push(t('follower.machineTranslation', { lng }));
  }
  return credits.join(' · ');
}

function buildCopyrightLayer(
  context: SceneContext,
  text: string,
  style: StyleSettings,
  frame: Frame,
): SceneLayer {
  const isOverVideo = style.bg === 'transparent';
  const nodes = layoutText(context, {
    lines: [{ text, scale: 1, alpha: isOverVideo ? 1 : 0.78 }],
    frame: insetFrame(frame, 0, context.unit),
    typeface: isOverVideo ? boldTypeface : mediumTypeface,
    maxFontSize: COPYRIGHT_FONT_SIZE * context.unit,
    color: style.color,
    alignment: style.lowerThird ? style.alignment : 'left',
    verticalAlignment: 'bottom',
    effect: isOverVideo ? 'outline' : 'shadow',
  });
  return { name: 'copyright', nodes };
}

/** Builds the main or the stream output. */
export function buildAudienceScene(
  context: SceneContext,
  state: OutputState,
  style: StyleSettings,
): SceneLayer[] {
  const { update, caption } = state;
  const isStream = update.role === 'stream';
  // A mixer keys the chroma colour out, so that background is already transparent on air.
  const isTransparent = isStream && update.blanked && style.bg !== CHROMA_KEY_COLOR;
  const background = buildBackgroundLayer(context, state, isTransparent ? 'transparent' : style.bg);

  if (update.blanked && update.blankMode === 'black') {
    // The background stays mounted underneath, so that its video does not restart.
    const nodes = isStream ? [] : [buildBlackNode(context)];
    return [background, { name: 'slide', contentKey: 'black', nodes }];
  }

  const [copyrightFrame, frame] = splitBottom(context.safeArea, COPYRIGHT_HEIGHT * context.unit);
  const showsCaptions = style.showCaptions && update.captionsOn;
  const slideFrame = showsCaptions ? reserveCaptionFrame(context, frame) : frame;
  const layers = [
    background,
    update.blanked
      ? emptySlideLayer
      : buildSlideLayer(context, state, getSlideLayout(context, style, slideFrame)),
  ];
  const credits = formatCredits(context, update);
  if (credits !== '' && !update.blanked) {
    layers.push(buildCopyrightLayer(context, credits, style, copyrightFrame));
  }
  if (showsCaptions && caption) {
    layers.push(buildCaptionLayer(context, caption, frame));
  }
  if (!isStream && update.followCodeVisible && update.followCode && update.followUrl) {
    layers.push(buildFollowCodeLayer(context, update.followCode, update.followUrl));
  }
  return layers;
}
