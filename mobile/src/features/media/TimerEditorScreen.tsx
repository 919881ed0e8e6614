import { spacing } from '@versicle/core/theme';
import { useTimerEditor } from '@versicle/core/timers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/screenMap';
import { Card, Chip, commonStyles, FormTextField, SegmentedControl, Text } from '../../ui';
import { RecordEditorScreen } from '../library/RecordEditorScreen';
import { previewStyles } from './previewStyles';
import type { MediaParamList } from './screens';
import { TimerFace } from './TimerFace';

export function TimerEditorScreen({
  route,
}: ScreenProps<MediaParamList, 'TimerEditor'>): ReactElement {
  const { t } = useTranslation('timers');
  const editor = useTimerEditor(route.params.timerId);
  const { control, presets } = editor;
  return (
    <RecordEditorScreen editor={editor}>
      <View style={previewStyles.frame}>
        <TimerFace {...editor.preview} />
      </View>
      <SegmentedControl label={t('type')} {...editor.type} />
      <Card>
        <FormTextField
          control={control}
          name="label"
          label={t('label')}
          placeholder={t('labelPlaceholder')}
        />
        <View style={styles.numberFields}>
          {editor.numberFields.map(name => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              label={t(name)}
              inputMode="numeric"
              selectTextOnFocus
              style={commonStyles.fill}
            />
          ))}
        </View>
        {presets.length > 0 && (
          <View style={commonStyles.wrap}>
            {presets.map(({ id, label, isSelected, onSelect }) => (
              <Chip key={id} label={label} isSelected={isSelected} onPress={onSelect} />
            ))}
          </View>
        )}
        <Text variant="caption" color="textMuted">
          {editor.hint}
        </Text>
      </Card>
    </RecordEditorScreen>
  );
}

const styles = StyleSheet.create({ numberFields: { flexDirection: 'row', gap: spacing.sm } });
