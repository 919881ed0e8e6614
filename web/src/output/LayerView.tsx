import { useCrossfade, type SceneLayer, type SceneNode } from '@versicle/core/output';
import { clsx } from 'clsx';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatGradient } from './formatGradient';
import { ImageNodeView } from './ImageNodeView';
import styles from './output.module.css';
import { TextNodeView } from './TextNodeView';
import { VideoNodeView } from './VideoNodeView';

interface SoundProps {
  onSoundBlockedChange?: (isSoundBlocked: boolean) => void;
}

function NodeView({ node, onSoundBlockedChange }: SoundProps & { node: SceneNode }): ReactElement {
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
      return (
        <VideoNodeView key={node.url} node={node} onSoundBlockedChange={onSoundBlockedChange} />
      );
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

export function LayerView({
  layer,
  onSoundBlockedChange,
}: SoundProps & { layer: SceneLayer }): ReactElement[] {
  const { t } = useTranslation('output');
  const isAnimated = layer.contentKey !== undefined;

  return useCrossfade(layer).map(({ key, layer: { name, nodes }, isOutgoing }) => (
    <div
      key={key}
      role="group"
      aria-label={t(`layers.${name}`)}
      aria-hidden={isOutgoing}
      className={clsx(styles.layer, isAnimated && (isOutgoing ? styles.outgoing : styles.incoming))}
    >
      {nodes.map((node, nodeIndex) => (
        <NodeView key={nodeIndex} node={node} onSoundBlockedChange={onSoundBlockedChange} />
      ))}
    </div>
  ));
}
