import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BOTTOM_FADE_HEIGHT, BottomFade, SCREEN_GAP, SectionLabel } from '../../ui';
import { RoomPreview } from '../displays/RoomPreview';
import { StageMessageForm } from './StageMessageForm';

/** The third pane: what the main and stage displays show, and the stage message form. */
export const PreviewPane = memo(function PreviewPane(): ReactElement {
  const { t } = useTranslation('live');
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <SectionLabel>{t('previews.main')}</SectionLabel>
        <RoomPreview role="main" />
        <SectionLabel>{t('previews.stage')}</SectionLabel>
        <RoomPreview role="stage" />
        <SectionLabel>{t('stageMessage.title')}</SectionLabel>
        <StageMessageForm />
      </ScrollView>
      <BottomFade />
    </>
  );
});

const styles = StyleSheet.create({
  content: { gap: SCREEN_GAP, paddingBottom: BOTTOM_FADE_HEIGHT },
});
