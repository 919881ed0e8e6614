import { usePairingScene, type PendingPairing } from '@versicle/core/output';
import type { ReactElement } from 'react';
import { LayerView } from './LayerView';
import styles from './output.module.css';
import { useCanvas } from './useCanvas';

/** Draws the pairing code, or a waiting notice if `pairing` is null. It fills its parent. */
export function PairingView({ pairing }: { pairing: PendingPairing | null }): ReactElement {
  const [canvasRef, canvas] = useCanvas();
  const layers = usePairingScene(pairing, canvas);

  return (
    <div ref={canvasRef} className={styles.canvas}>
      {layers.map(layer => (
        <LayerView key={layer.name} layer={layer} />
      ))}
    </div>
  );
}
