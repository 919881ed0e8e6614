import { useCrossfade, type SceneLayer, type SceneNode } from '@versicle/core/output';
import { clsx } from 'clsx';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatGradient } from './formatGradient';
import { ImageNodeView } from './ImageNodeView';
import styles from './output.module.css';
import { TextNodeView } from './TextNodeView';
import { VideoNodeView, type VideoCallbacks } from './VideoNodeView';

interface LayerViewProps extends Pick<VideoCallbacks, 'onSoundBlockedChange'> {
  layer: SceneLayer;
}

function NodeView({ node, ...videoCallbacks }: VideoCallbacks & { node: SceneNode }): ReactElement {
  switch (node.type) {
    case 'box':
      return (
        <div
          className={styles.node}
          style={{ ...node.frame, background: node.color, borderRadius: node.radius }}
        />
      );
    case 'gradient':
      return (
        <div
          className={styles.node}
          style={{ ...node.frame, background: formatGradient(node.gradient) }}
        />
      );
    case 'text':
      return <TextNodeView node={node} />;
    case 'image':
      return <ImageNodeView key={node.url} node={node} />;
    case 'video':
      return <VideoNodeView key={node.url} node={node} {...videoCallbacks} />;
    case 'qrCode':
      return (
        <QRCodeSVG
          className={styles.node}
          style={node.frame}
          value={node.value}
          level="M"
          aria-label={node.description}
        />
      );
  }
}

export function LayerView({ layer, onSoundBlockedChange }: LayerViewProps): ReactElement[] {
  const { t } = useTranslation('output');
  const isAnimated = layer.contentKey !== undefined;

  return useCrossfade(layer).map(entry => (
    <div
      key={entry.key}
      role="group"
      aria-label={t(`layers.${layer.name}`)}
      aria-hidden={entry.isOutgoing}
      className={clsx(
        styles.layer,
        isAnimated && (entry.isVisible ? styles.visible : styles.hidden),
      )}
    >
      {entry.layer.nodes.map((node, nodeIndex) => (
        <NodeView
          key={nodeIndex}
          node={node}
          onVideoReady={entry.onVideoReady}
          onSoundBlockedChange={onSoundBlockedChange}
        />
      ))}
    </div>
  ));
}
