import type { MediaSlide } from '@versicle/core/api';
import { useVideoSound } from '@versicle/core/media';
import { spacing } from '@versicle/core/theme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, Button, Notice, useSheet } from '../../ui';
import { UploadNotice } from './UploadNotice';

function SoundControl(): ReactElement | null {
  const { t } = useTranslation('media');
  const { label, options, blockedNotice } = useVideoSound();
  const sheet = useSheet();
  if (options.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={Volume2}
        trailingIcon={ChevronDown}
        label={label}
        onPress={() => sheet.open()}
      />
      {blockedNotice && <Notice tone="warning" {...blockedNotice} />}
      <ActionSheet
        isVisible={sheet.isVisible}
        title={t('sound.title')}
        actions={options}
        onClose={sheet.close}
      />
    </>
  );
}

/** Sits below a media slide's card in Live Control. */
export function MediaControls({ mediaSlide }: { mediaSlide: MediaSlide }): ReactElement {
  return (
    <View style={styles.controls}>
      <UploadNotice mediaSlide={mediaSlide} />
      {mediaSlide.kind === 'video' && <SoundControl />}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm } });
