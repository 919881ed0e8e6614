import type { MediaEditor } from '@versicle/core/media';
import { colors, spacing } from '@versicle/core/theme';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, Button, commonStyles, IconButton, Text, Touchable } from '../../ui';
import { MediaView } from './MediaView';
import { previewStyles } from './previewStyles';

/** Shows the editor's file as a display would, or the button that picks one. */
export function FilePreview({ editor }: { editor: MediaEditor }): ReactElement {
  const { t } = useTranslation('media');
  const { kind, uri, fit, isPicking, pickFile } = editor;
  const [isPlaying, setIsPlaying] = useState(false);

  if (kind === undefined) {
    return (
      <Touchable
        aria-busy={isPicking}
        isDisabled={isPicking}
        style={[previewStyles.frame, commonStyles.centered, styles.picker]}
        onPress={pickFile}
      >
        {isPicking ? (
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        ) : (
          <ImagePlus size={36} color={colors.primary} />
        )}
        <Text variant="heading" isCentered maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t('editor.chooseFile')}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {t('editor.limits')}
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={previewStyles.frame}>
      <MediaView kind={kind} fit={fit.value} uri={uri} isPlaying={isPlaying} />
      <View style={[commonStyles.row, styles.actions]}>
        {kind === 'video' && (
          <IconButton
            icon={isPlaying ? Pause : Play}
            label={t(isPlaying ? 'editor.pausePreview' : 'editor.playPreview')}
            style={styles.playButton}
            onPress={() => setIsPlaying(!isPlaying)}
          />
        )}
        <Button
          variant="secondary"
          size="small"
          label={t('editor.replaceFile')}
          isLoading={isPicking}
          onPress={pickFile}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderStyle: 'dashed',
    backgroundColor: colors.surfaceInset,
  },
  actions: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  playButton: { backgroundColor: colors.surfaceElevated },
});
