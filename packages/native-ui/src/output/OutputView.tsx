import { useOutputScene, type OutputState } from '@versicle/core/output';
import type { VideoViewProps } from '@versicle/core/platform';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { LayerView } from './LayerView';
import { useCanvas } from './useCanvas';

interface OutputViewProps {
  state: OutputState;
  VideoView: ComponentType<VideoViewProps>;
}

/** Draws the main, stage or stream output. It fills its parent. */
export function OutputView({ state, VideoView }: OutputViewProps): ReactElement {
  const [canvasProps, canvas] = useCanvas();
  const layers = useOutputScene(state, canvas);

  return (
    <View {...canvasProps}>
      {layers.map(layer => (
        <LayerView key={layer.name} layer={layer} VideoView={VideoView} />
      ))}
    </View>
  );
}
