import type { MediaSlide } from '@versicle/core/api';
import { getPosterPositionSec } from '@versicle/core/media';
import { usePlatform } from '@versicle/core/platform';
import { colors } from '@versicle/core/theme';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { commonStyles } from '../../ui';

interface MediaViewProps extends Pick<MediaSlide, 'kind' | 'fit'> {
  uri: string | null;
  isPlaying?: boolean;
}

/** Fills its parent with an image or a muted video, or with an icon while `uri` cannot be shown. */
export function MediaView({ kind, fit, uri, isPlaying = false }: MediaViewProps): ReactElement {
  const { VideoView } = usePlatform();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const recordFailure = (): void => setFailedUri(uri);

  function renderContent(): ReactElement {
    if (uri === null || uri === failedUri) {
      const Icon = kind === 'video' ? Film : ImageIcon;
      return <Icon size={20} color={colors.textMuted} />;
    }
    if (kind === 'image') {
      return (
        <Image
          source={{ uri }}
          resizeMode={fit}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
          onError={recordFailure}
        />
      );
    }
    return (
      <VideoView
        uri={uri}
        fit={fit}
        isMuted
        isLooping
        isPaused={!isPlaying}
        getStartPositionSec={getPosterPositionSec}
        onError={recordFailure}
      />
    );
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, commonStyles.centered]}>
      {renderContent()}
    </View>
  );
}
