import { useOutputScene, type OutputState } from '@versicle/core/output';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LayerView } from './LayerView';
import styles from './output.module.css';
import { useCanvas } from './useCanvas';

interface OutputViewProps {
  state: OutputState;
  /** Makes the whole stage view a button while it shows a message. */
  onClearStageMessage?: () => void;
  /** Reports whether the browser's autoplay policy has muted the live video. */
  onSoundBlockedChange?: (isSoundBlocked: boolean) => void;
}

/** Draws the main, stage or stream output. It fills its parent, which must have a size. */
export function OutputView({
  state,
  onClearStageMessage,
  onSoundBlockedChange,
}: OutputViewProps): ReactElement {
  const { t } = useTranslation('output');
  const [canvasRef, canvas] = useCanvas();
  const layers = useOutputScene(state, canvas);

  return (
    <div ref={canvasRef} className={styles.canvas}>
      {layers.map(layer => (
        <LayerView key={layer.name} layer={layer} onSoundBlockedChange={onSoundBlockedChange} />
      ))}
      {onClearStageMessage && layers.some(layer => layer.name === 'message') && (
        <button
          type="button"
          className={styles.messageButton}
          aria-label={t('stage.clearMessage')}
          onClick={onClearStageMessage}
        />
      )}
    </div>
  );
}
