import { useEffect, useState } from 'react';
import { durationsMs } from '../theme';
import type { SceneLayer } from './scene/types';

export interface CrossfadeEntry {
  key: string;
  layer: SceneLayer;
  isOutgoing: boolean;
}

/** Returns `layer`, preceded by its previous content while that fades out. */
export function useCrossfade(layer: SceneLayer): CrossfadeEntry[] {
  const [currentLayer, setCurrentLayer] = useState(layer);
  const [outgoingLayer, setOutgoingLayer] = useState<SceneLayer | null>(null);

  if (layer !== currentLayer) {
    setCurrentLayer(layer);
    if (layer.contentKey !== currentLayer.contentKey) {
      setOutgoingLayer(currentLayer);
    }
  }

  useEffect(() => {
    if (outgoingLayer === null) {
      return undefined;
    }
    const timeout = setTimeout(() => setOutgoingLayer(null), durationsMs.crossfade);
    return () => clearTimeout(timeout);
  }, [outgoingLayer]);

  return (outgoingLayer ? [outgoingLayer, layer] : [layer]).map(entryLayer => ({
    key: entryLayer.contentKey ?? entryLayer.name,
    layer: entryLayer,
    isOutgoing: entryLayer !== layer,
  }));
}
