import { sizeRangePt, type StyleEditor } from '@versicle/core/styles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fontFamilies } from '../../../output';
import { Button, Card, Slider } from '../../ui';
import { StyleCaptionsSwitch } from '../captions/StyleCaptionsSwitch';
import { SecondLanguageField } from '../translation/SecondLanguageField';
import { ColorControls } from './ColorControls';
import { OptionGroup } from './OptionGroup';

export function StyleControls({ editor }: { editor: StyleEditor }): ReactElement {
  const { t } = useTranslation('styles');
  return (
    <Card gap="lg">
      <OptionGroup label={t('font.label')}>
        {editor.options.font.map(({ value, label, isSelected, onSelect }) => (
          <Button key={value} aria-pressed={isSelected} onClick={onSelect}>
            <span style={{ fontFamily: fontFamilies[value] }}>{label}</span>
          </Button>
        ))}
      </OptionGroup>
      <Slider
        {...sizeRangePt}
        label={t('size')}
        value={editor.style.sizePt}
        formatValue={sizePt => t('sizeValue', { sizePt })}
        onChange={editor.previewSize}
        onCommit={sizePt => editor.saveChanges({ sizePt })}
      />
      <ColorControls editor={editor} />
      {editor.layoutSettings.map(setting => (
        <OptionGroup key={setting} label={t(`${setting}.label`)}>
          {editor.options[setting].map(({ value, label, isSelected, onSelect }) => (
            <Button key={value} aria-pressed={isSelected} onClick={onSelect}>
              {label}
            </Button>
          ))}
        </OptionGroup>
      ))}
      <SecondLanguageField editor={editor} />
      <StyleCaptionsSwitch editor={editor} />
    </Card>
  );
}
