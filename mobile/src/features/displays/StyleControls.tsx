import { sizeRangePt, type StyleEditor } from '@versicle/core/styles';
import { spacing } from '@versicle/core/theme';
import { getFontFamily } from '@versicle/native-ui/output';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Chip, Notice, Slider } from '../../ui';
import { StyleCaptionsSwitch } from '../captions/StyleCaptionsSwitch';
import { SecondLanguageField } from '../translation/SecondLanguageField';
import { ColorControls } from './ColorControls';
import { OptionGroup } from './OptionGroup';

export function StyleControls({ editor }: { editor: StyleEditor }): ReactElement {
  const { t } = useTranslation('styles');
  const { sizePt } = editor.style;

  return (
    <Card style={styles.card}>
      <OptionGroup label={t('font.label')}>
        {editor.options.font.map(({ value, label, isSelected, onSelect }) => (
          <Chip
            key={value}
            label={label}
            labelStyle={{ fontFamily: getFontFamily({ family: value, weight: 700 }) }}
            isSelected={isSelected}
            onPress={onSelect}
          />
        ))}
      </OptionGroup>
      <Slider
        label={t('size')}
        value={sizePt}
        valueText={t('sizeValue', { sizePt })}
        minimumValue={sizeRangePt.min}
        maximumValue={sizeRangePt.max}
        step={sizeRangePt.step}
        onValueChange={editor.previewSize}
        onSlidingComplete={value => editor.saveChanges({ sizePt: value })}
      />
      <ColorControls editor={editor} />
      {editor.hasLowContrast && <Notice tone="warning" message={t('lowContrast')} />}
      {editor.layoutSettings.map(setting => (
        <OptionGroup key={setting} label={t(`${setting}.label`)}>
          {editor.options[setting].map(({ value, label, isSelected, onSelect }) => (
            <Chip key={value} label={label} isSelected={isSelected} onPress={onSelect} />
          ))}
        </OptionGroup>
      ))}
      <SecondLanguageField editor={editor} />
      <StyleCaptionsSwitch editor={editor} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
