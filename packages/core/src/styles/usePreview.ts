import { useMemo } from 'react';
import type { LiveSlide, Style } from '../api';
import { selectClockOffsetMs, selectIsConnected, selectLiveUpdate } from '../live';
import type { DisplayRole, OutputState, OutputUpdate } from '../output';
import { selectServerUrl } from '../session';
import { useAppSelector } from '../store';
import { idleUpdate, specimenUpdate } from './previewUpdates';
import { useRoomStyle } from './useRoomStyle';

function usePreviewState(update: OutputUpdate, style: Style, isOffline: boolean): OutputState {
  const serverUrl = useAppSelector(selectServerUrl);
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);

  return useMemo(
    () => ({
      update: { ...update, role: style.role, style, playsSound: false },
      serverUrl,
      clockOffsetMs,
      caption: null,
      isOffline,
    }),
    [update, style, serverUrl, clockOffsetMs, isOffline],
  );
}

/** Returns what the current room's displays with `role` are showing. */
export function useRoomPreview(role: DisplayRole): OutputState {
  const update = useAppSelector(selectLiveUpdate) ?? idleUpdate;
  return usePreviewState(update, useRoomStyle(role), !useAppSelector(selectIsConnected));
}

/** Returns the live words in `style`, or a specimen while the screens show no words. */
export function useStylePreview(style: Style): OutputState {
  const update = useAppSelector(selectLiveUpdate);
  const showsWords = update?.slide?.text && !update.blanked && !update.followCodeVisible;
  return usePreviewState(showsWords ? update : specimenUpdate, style, false);
}

/** Returns how `slide` would look on the main display, sized with the rest of its item. */
export function useSlidePreview(slide: LiveSlide, itemSlideTexts: string[]): OutputState {
  const update = useMemo(() => ({ ...idleUpdate, slide, itemSlideTexts }), [slide, itemSlideTexts]);
  return usePreviewState(update, useRoomStyle('main'), false);
}
