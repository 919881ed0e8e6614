// @vitest-environment jsdom
import { act, renderHook } from '@testing-library/react';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { durationsMs } from '../theme';
import type { SceneLayer } from './scene/types';
import { useCrossfade, VIDEO_READY_TIMEOUT_MS } from './useCrossfade';

const frame = { left: 0, top: 0, width: 1920, height: 1080 };
const lyricsLayer: SceneLayer = { name: 'slide', contentKey: 'lyrics', nodes: [] };

function buildVideoLayer(contentKey: string): SceneLayer {
  return {
    name: 'slide',
    contentKey,
    nodes: [
      { type: 'video', frame, url: '/media/1', fit: 'cover', hasSound: true, startedAtMs: 0 },
    ],
  };
}

function startCrossfade(fromLayer: SceneLayer, toLayer: SceneLayer) {
  const { result, rerender } = renderHook(useCrossfade, { initialProps: fromLayer });
  const reportVideoReady = () => act(() => result.current.at(-1)?.onVideoReady?.());
  reportVideoReady();
  rerender(toLayer);
  return {
    showLayer: rerender,
    reportVideoReady,
    getMountedKeys: () => result.current.map(entry => entry.key),
    getVisibleKeys: () => result.current.filter(entry => entry.isVisible).map(entry => entry.key),
  };
}

function advanceTime(durationMs: number) {
  act(() => void vi.advanceTimersByTime(durationMs));
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('shows the previous slide while a video loads', () => {
  const crossfade = startCrossfade(lyricsLayer, buildVideoLayer('video'));

  advanceTime(VIDEO_READY_TIMEOUT_MS - 1);

  expect(crossfade.getVisibleKeys()).toEqual(['lyrics']);
});

test('fades to a video at its first frame', () => {
  const crossfade = startCrossfade(lyricsLayer, buildVideoLayer('video'));

  crossfade.reportVideoReady();

  expect(crossfade.getVisibleKeys()).toEqual(['video']);
});

test('hides the previous slide if the video has no frame by the timeout', () => {
  const crossfade = startCrossfade(lyricsLayer, buildVideoLayer('video'));

  advanceTime(VIDEO_READY_TIMEOUT_MS);

  expect(crossfade.getVisibleKeys()).toEqual(['video']);
});

test('does not delay Black for a video that is loading', () => {
  const crossfade = startCrossfade(lyricsLayer, buildVideoLayer('video'));

  crossfade.showLayer({ ...lyricsLayer, contentKey: 'black' });

  expect(crossfade.getVisibleKeys()).toEqual(['black']);
});

test('unmounts the previous video while the next one loads', () => {
  const crossfade = startCrossfade(buildVideoLayer('first'), buildVideoLayer('second'));

  advanceTime(durationsMs.crossfade);

  expect(crossfade.getMountedKeys()).toEqual(['second']);
});

test('returns at once to a video that is still fading out', () => {
  const crossfade = startCrossfade(buildVideoLayer('video'), lyricsLayer);

  crossfade.showLayer(buildVideoLayer('video'));

  expect(crossfade.getVisibleKeys()).toEqual(['video']);
});
