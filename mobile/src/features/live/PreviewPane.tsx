import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  BOTTOM_FADE_HEIGHT,
  BottomFade,
  commonStyles,
  SCREEN_GAP,
  SectionLabel,
  useIsKeyboardOpen,
} from '../../ui';
import { RoomPreview } from '../displays/RoomPreview';
import { StageMessageForm } from './StageMessageForm';

/** The third pane: what the main and stage displays show, and the stage message form. */
export const PreviewPane = memo(function PreviewPane(): ReactElement {
  const { t } = useTranslation('live');
  const isKeyboardOpen = useIsKeyboardOpen();
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={[styles.previews, isKeyboardOpen && commonStyles.hidden]}>
          <SectionLabel>{t('previews.main')}</SectionLabel>
          <RoomPreview role="main" />
          <SectionLabel>{t('previews.stage')}</SectionLabel>
          <RoomPreview role="stage" />
        </View>
        <SectionLabel>{t('stageMessage.title')}</SectionLabel>
        <StageMessageForm />
      </ScrollView>
      <BottomFade />
    </>
  );
});

const styles = StyleSheet.create({
  previews: { gap: SCREEN_GAP },
  content: { gap: SCREEN_GAP, paddingBottom: BOTTOM_FADE_HEIGHT },
});
