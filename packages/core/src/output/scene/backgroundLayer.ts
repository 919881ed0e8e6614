import { colors } from '../../theme';
import { gradients, parseBackground } from '../backgrounds';
import { resolveMediaUrl, type OutputState } from '../outputState';
import type { SceneContext } from './context';
import type { BoxNode, SceneLayer, SceneNode } from './types';

export function buildBlackNode({ bounds }: SceneContext): BoxNode {
  return { type: 'box', frame: bounds, color: colors.black, radius: 0 };
}

function buildMediaNodes(context: SceneContext, state: OutputState): SceneNode[] {
  const frame = context.bounds;
  const media = state.update.backgroundMedia;
  if (!media) {
    // The media was deleted or has not finished uploading.
    return [{ type: 'gradient', frame, gradient: gradients.ember }];
  }
  const source = { frame, url: resolveMediaUrl(state, media.url), fit: 'cover' } as const;
  return [
    buildBlackNode(context),
    media.kind === 'image'
      ? { type: 'image', ...source, description: '' }
      : { type: 'video', ...source, hasSound: false, startedAtMs: null },
  ];
}

function buildNodes(context: SceneContext, state: OutputState, bg: string): SceneNode[] {
  const background = parseBackground(bg);
  switch (background.kind) {
    case 'transparent':
      return state.update.role === 'stream' ? [] : [buildBlackNode(context)];
    case 'fill':
      return [{ type: 'gradient', frame: context.bounds, gradient: background.gradient }];
    case 'media':
      return buildMediaNodes(context, state);
  }
}

export function buildBackgroundLayer(
  context: SceneContext,
  state: OutputState,
  bg: string,
): SceneLayer {
  return { name: 'background', nodes: buildNodes(context, state, bg) };
}
