import { getVideoPositionSec, useLoadRetry } from '@versicle/core/output';
import type { ImageNode, SceneNode, VideoNode } from '@versicle/core/output';
import type { VideoViewProps } from '@versicle/core/platform';
import type { ComponentType, ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { GradientView } from './GradientView';
import { TextContent } from './TextContent';

export interface VideoProps {
  /** Absent for a scene that has no video, such as pairing. */
  VideoView?: ComponentType<VideoViewProps>;
  onVideoReady?: () => void;
}

function ImageContent({ node }: { node: ImageNode }): ReactElement | null {
  const { hasFailed, handleError } = useLoadRetry();
  if (hasFailed) {
    return null;
  }
  return (
    <Image
      source={{ uri: node.url }}
      resizeMode={node.fit}
      // Android otherwise decodes a remote photo at a size that can exhaust a TV's memory.
      resizeMethod="resize"
      fadeDuration={0}
      aria-label={node.description}
      style={styles.fill}
      onError={handleError}
    />
  );
}

function VideoContent({
  node,
  VideoView,
  onVideoReady,
}: VideoProps & { node: VideoNode }): ReactElement | null {
  const { hasFailed, handleError } = useLoadRetry();
  if (hasFailed || !VideoView) {
    return null;
  }
  return (
    <VideoView
      uri={node.url}
      fit={node.fit}
      isMuted={!node.hasSound}
      isLooping={node.startedAtMs === null}
      getStartPositionSec={durationSec => getVideoPositionSec(node, durationSec)}
      onReady={onVideoReady}
      onError={handleError}
    />
  );
}

/** Draws `node` into a parent that has the node's frame. */
export function NodeContent({
  node,
  ...videoProps
}: VideoProps & { node: SceneNode }): ReactElement {
  switch (node.type) {
    case 'box':
      return (
        <View style={[styles.fill, { backgroundColor: node.color, borderRadius: node.radius }]} />
      );
    case 'gradient':
      return <GradientView gradient={node.gradient} />;
    case 'text':
      return <TextContent node={node} />;
    case 'image':
      return <ImageContent key={node.url} node={node} />;
    case 'video':
      return <VideoContent key={node.url} node={node} {...videoProps} />;
    case 'qrCode':
      return (
        <View role="img" aria-label={node.description}>
          <QRCode value={node.value} size={node.frame.width} />
        </View>
      );
  }
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
