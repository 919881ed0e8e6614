import { useMemo } from 'react';
import type { LiveMedia, LiveSlide, Style } from '../api';
import { selectClockOffsetMs, selectIsConnected, selectLiveUpdate } from '../live';
import { useMediaUri } from '../media';
import { parseBackground, type DisplayRole, type OutputState, type OutputUpdate } from '../output';
import { recordSelectors } from '../records';
import { selectServerUrl } from '../session';
import { useAppSelector } from '../store';
import { idleUpdate, sampleUpdate } from './previewUpdates';
import { useRoomStyle } from './useRoomStyle';

/** An operator's update carries only the main style's media, so previews look theirs up. */
function useBackgroundMedia({ bg }: Style): LiveMedia | undefined {
  const background = parseBackground(bg);
  const mediaSlide = useAppSelector(state =>
    background.kind === 'media'
      ? recordSelectors.mediaSlides.selectById(state, background.mediaSlideId)
      : undefined,
  );
  const url = useMediaUri(mediaSlide);
  const kind = mediaSlide?.kind;
  return useMemo(() => (kind && url ? { kind, url, fit: 'cover' } : undefined), [kind, url]);
}

function usePreviewState(update: OutputUpdate, style: Style, isOffline: boolean): OutputState {
  const serverUrl = useAppSelector(selectServerUrl);
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const backgroundMedia = useBackgroundMedia(style);

  return useMemo(
    () => ({
      update: { ...update, role: style.role, style, backgroundMedia, playsSound: false },
      serverUrl,
      clockOffsetMs,
      caption: null,
      isOffline,
    }),
    [update, style, backgroundMedia, serverUrl, clockOffsetMs, isOffline],
  );
}

/** Returns what the current room's displays with `role` are showing. */
export function useRoomPreview(role: DisplayRole): OutputState {
  const update = useAppSelector(selectLiveUpdate) ?? idleUpdate;
  return usePreviewState(update, useRoomStyle(role), !useAppSelector(selectIsConnected));
}

/** Returns the live words in `style`, or a sample while the screens show no words. */
export function useStylePreview(style: Style): OutputState {
  const update = useAppSelector(selectLiveUpdate);
  const showsWords = update?.slide?.text && !update.blanked && !update.followCodeVisible;
  return usePreviewState(showsWords ? update : sampleUpdate, style, false);
}

/** Returns how `slide` would look on the main display, sized with the rest of its item. */
export function useSlidePreview(slide: LiveSlide, itemSlideTexts: string[]): OutputState {
  const update = useMemo(() => ({ ...idleUpdate, slide, itemSlideTexts }), [slide, itemSlideTexts]);
  return usePreviewState(update, useRoomStyle('main'), false);
}
