import { colors } from '../../theme';
import { defaultStyles } from '../defaultStyles';
import { displayRoles, type OutputState } from '../outputState';
import { buildAudienceScene } from './audienceScene';
import type { SceneContext } from './context';
import { buildStageScene } from './stageScene';
import type { SceneLayer } from './types';

const OFFLINE_DOT_DIAMETER = 16;

function buildOfflineLayer({ safeArea, unit }: SceneContext): SceneLayer {
  const diameter = OFFLINE_DOT_DIAMETER * unit;
  const left = safeArea.left + safeArea.width - diameter;
  const frame = { left, top: safeArea.top - diameter, width: diameter, height: diameter };
  return {
    name: 'offline',
    nodes: [{ type: 'box', frame, color: colors.error, radius: diameter / 2 }],
  };
}

/** Decides everything that an output draws, for the DOM and the native views alike. */
export function buildOutputScene(context: SceneContext, state: OutputState): SceneLayer[] {
  const role = displayRoles.find(displayRole => displayRole === state.update.role) ?? 'main';
  const style = state.update.style ?? defaultStyles[role];
  const buildScene = role === 'stage' ? buildStageScene : buildAudienceScene;
  const layers = buildScene(context, state, style);
  return state.isOffline && role !== 'stream' ? [...layers, buildOfflineLayer(context)] : layers;
}
