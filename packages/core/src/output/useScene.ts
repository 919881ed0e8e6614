import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimerRun } from '../api';
import type { OutputState } from './outputState';
import { buildPairingScene, type PendingPairing } from './scene/codeScenes';
import { createSceneContext } from './scene/context';
import { buildOutputScene } from './scene/outputScene';
import type { Canvas, SceneLayer } from './scene/types';
import { useServerTime } from './useServerTime';

export type { PendingPairing };

/** Rounds down to when the digits of `run` last changed, so a scene is rebuilt once a second. */
function roundToTimerSecond(timeMs: number, run: TimerRun | null): number {
  const originMs = run ? Date.parse(run.startedAt) : 0;
  return originMs + Math.floor((timeMs - originMs) / 1000) * 1000;
}

/** Returns the layers of a main, stage or stream output, from back to front. */
export function useOutputScene(state: OutputState, canvas: Canvas | null): SceneLayer[] {
  const { t } = useTranslation('output');
  const showsTime = state.update.role === 'stage' || state.update.slide?.kind === 'timer';
  const serverTimeMs = useServerTime(state.clockOffsetMs, showsTime && canvas !== null);
  const sceneTimeMs = showsTime ? roundToTimerSecond(serverTimeMs, state.update.timerRunning) : 0;

  return useMemo(
    () => (canvas ? buildOutputScene(createSceneContext(canvas, t, sceneTimeMs), state) : []),
    [canvas, t, sceneTimeMs, state],
  );
}

/** Returns the layers of the pairing screen. A null `pairing` means that the server is offline. */
export function usePairingScene(
  pairing: PendingPairing | null,
  canvas: Canvas | null,
): SceneLayer[] {
  const { t } = useTranslation('output');
  const deviceTimeMs = useServerTime(0, pairing !== null && canvas !== null);
  return canvas ? buildPairingScene(createSceneContext(canvas, t, deviceTimeMs), pairing) : [];
}
