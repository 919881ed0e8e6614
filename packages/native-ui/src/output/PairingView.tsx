import { usePairingScene, type PendingPairing } from '@versicle/core/output';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LayerView } from './LayerView';
import { useCanvas } from './useCanvas';

/** Draws the pairing code, or a waiting notice if `pairing` is null. It fills its parent. */
export function PairingView({ pairing }: { pairing: PendingPairing | null }): ReactElement {
  const [canvasProps, canvas] = useCanvas();
  const layers = usePairingScene(pairing, canvas);

  return (
    <View {...canvasProps}>
      {layers.map(layer => (
        <LayerView key={layer.name} layer={layer} />
      ))}
    </View>
  );
}
