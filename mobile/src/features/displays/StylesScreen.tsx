import { useNavigation } from '@react-navigation/native';
import { useStyleEditor } from '@versicle/core/styles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, commonStyles, Header, Screen, SCREEN_GAP, SegmentedControl } from '../../ui';
import { OutputPreview } from './RoomPreview';
import { StyleControls } from './StyleControls';

/** Limits the 16:9 preview to about 30% of the window's height. */
const PREVIEW_WIDTH_PER_WINDOW_HEIGHT = 0.55;

export function StylesScreen(): ReactElement {
  const { t } = useTranslation('styles');
  const navigation = useNavigation();
  const editor = useStyleEditor();
  const maxPreviewWidth = useWindowDimensions().height * PREVIEW_WIDTH_PER_WINDOW_HEIGHT;
  const { role } = editor.style;

  // The preview is part of the header, so it stays in view while the controls scroll.
  return (
    <Screen
      header={
        <View style={styles.header}>
          <Header title={t('title')} subtitle={editor.subtitle} onBack={navigation.goBack} />
          <SegmentedControl
            label={t('role')}
            options={editor.roleOptions}
            value={role}
            onChange={editor.setRole}
          />
          <View style={[commonStyles.readable, { maxWidth: maxPreviewWidth }]}>
            <OutputPreview role={role} state={editor.preview} />
          </View>
        </View>
      }
    >
      <StyleControls key={role} editor={editor} />
      <Button label={t('reset')} variant="muted" onPress={editor.resetStyle} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SCREEN_GAP } });
