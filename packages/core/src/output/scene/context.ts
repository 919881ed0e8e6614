import type { TFunction } from 'i18next';
import { insetFrame } from './frames';
import type { Canvas, Frame, TextMeasurer } from './types';

export const REFERENCE_HEIGHT_PX = 1080;
/** Televisions may crop up to 5% of each edge. */
const OVERSCAN_RATIO = 0.05;

export interface SceneContext {
  bounds: Frame;
  safeArea: Frame;
  /** Canvas pixels per pixel of a 1080p design. */
  unit: number;
  isPortrait: boolean;
  measureText: TextMeasurer;
  t: TFunction<'output'>;
  timeMs: number;
}

export function createSceneContext(
  { width, height, measureText }: Canvas,
  t: TFunction<'output'>,
  timeMs: number,
): SceneContext {
  const bounds = { left: 0, top: 0, width, height };
  return {
    bounds,
    safeArea: insetFrame(bounds, width * OVERSCAN_RATIO, height * OVERSCAN_RATIO),
    unit: Math.min(width, height) / REFERENCE_HEIGHT_PX,
    isPortrait: height > width,
    measureText,
    t,
    timeMs,
  };
}
