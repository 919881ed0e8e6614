import { useCallback, useEffect, useState } from 'react';
import { durationsMs } from '../theme';
import type { SceneLayer } from './scene/types';

/** The longest time that a crossfade waits for a video's first frame. */
export const VIDEO_READY_TIMEOUT_MS = 3_000;

export interface CrossfadeEntry {
  key: string;
  layer: SceneLayer;
  isOutgoing: boolean;
  /** The view fades the layer in when this becomes true, and out when it becomes false. */
  isVisible: boolean;
  /** The view calls this when the layer's video has a frame to show. */
  onVideoReady?: () => void;
}

function hasVideo(layer: SceneLayer): boolean {
  return layer.nodes.some(node => node.type === 'video');
}

/**
 * Returns `layer`, preceded by its previous content while that fades out. A fade to a video starts
 * at the video's first frame, so that an empty player never shows.
 */
export function useCrossfade(layer: SceneLayer): CrossfadeEntry[] {
  const [currentLayer, setCurrentLayer] = useState(layer);
  const [outgoingLayer, setOutgoingLayer] = useState<SceneLayer | null>(null);
  const [isVideoLoading, setIsVideoLoading] = useState(hasVideo(layer));
  const finishLoading = useCallback(() => setIsVideoLoading(false), []);

  if (layer !== currentLayer) {
    setCurrentLayer(layer);
    if (layer.contentKey !== currentLayer.contentKey) {
      const isStillMounted = layer.contentKey === outgoingLayer?.contentKey;
      setIsVideoLoading(hasVideo(layer) && !isStillMounted);
      setOutgoingLayer(currentLayer);
    }
  }

  useEffect(() => {
    if (!isVideoLoading) {
      return undefined;
    }
    const timeout = setTimeout(finishLoading, VIDEO_READY_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isVideoLoading, layer.contentKey, finishLoading]);

  // An outgoing video is never retained: its sound must stop, and the next one may need its decoder.
  const isOutgoingRetained = isVideoLoading && outgoingLayer !== null && !hasVideo(outgoingLayer);

  useEffect(() => {
    if (outgoingLayer === null || isOutgoingRetained) {
      return undefined;
    }
    const timeout = setTimeout(() => setOutgoingLayer(null), durationsMs.crossfade);
    return () => clearTimeout(timeout);
  }, [outgoingLayer, isOutgoingRetained]);

  return (outgoingLayer ? [outgoingLayer, layer] : [layer]).map(entryLayer => {
    const isOutgoing = entryLayer !== layer;
    return {
      key: entryLayer.contentKey ?? entryLayer.name,
      layer: entryLayer,
      isOutgoing,
      isVisible: isOutgoing ? isOutgoingRetained : !isVideoLoading,
      onVideoReady: isOutgoing ? undefined : finishLoading,
    };
  });
}
