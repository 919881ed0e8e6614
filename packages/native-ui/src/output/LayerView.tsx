import { useCrossfade, type CrossfadeEntry, type SceneLayer } from '@versicle/core/output';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { NodeContent, type VideoProps } from './NodeContent';
import { useFadeOpacity } from './useFadeOpacity';

interface LayerViewProps extends Pick<VideoProps, 'VideoView'> {
  layer: SceneLayer;
}

function FadingLayer({
  layer,
  isOutgoing,
  isVisible,
  ...videoProps
}: LayerViewProps & Omit<CrossfadeEntry, 'key'>): ReactElement {
  const { t } = useTranslation('output');
  const opacity = useFadeOpacity(layer.contentKey !== undefined, isVisible);

  return (
    <Animated.View
      role="group"
      aria-label={t(`layers.${layer.name}`)}
      aria-hidden={isOutgoing}
      style={[StyleSheet.absoluteFill, { opacity }]}
    >
      {layer.nodes.map((node, nodeIndex) => (
        <View key={nodeIndex} style={[styles.node, node.frame]}>
          <NodeContent node={node} {...videoProps} />
        </View>
      ))}
    </Animated.View>
  );
}

export function LayerView({ layer, VideoView }: LayerViewProps): ReactElement[] {
  return useCrossfade(layer).map(({ key, ...entry }) => (
    <FadingLayer key={key} {...entry} VideoView={VideoView} />
  ));
}

const styles = StyleSheet.create({ node: { position: 'absolute' } });
