import {
  useColorForm,
  useCustomColor,
  type CustomColor,
  type StyleEditor,
} from '@versicle/core/styles';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, FormTextField } from '../../ui';
import { MediaBackgroundSwatch } from './MediaBackgroundSwatch';
import { OptionGroup } from './OptionGroup';
import { Swatch } from './Swatch';

function ColorForm({ customColor }: { customColor: CustomColor }): ReactElement {
  const { t } = useTranslation('styles');
  const form = useColorForm(customColor);
  return (
    <>
      <FormTextField
        control={form.control}
        name="color"
        label={t('colorCode')}
        hint={t('colorCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Button label={t('useColor')} onPress={form.submit} />
    </>
  );
}

interface CustomColorSwatchProps {
  editor: StyleEditor;
  field: 'color' | 'bg';
}

function CustomColorSwatch({ editor, field }: CustomColorSwatchProps): ReactElement {
  const customColor = useCustomColor(editor, field);
  const { option, isFormOpen, closeForm } = customColor;
  return (
    <>
      <Swatch shape={field === 'color' ? 'circle' : 'tile'} icon={Plus} {...option} />
      <BottomSheet isVisible={isFormOpen} title={option.label} onClose={closeForm}>
        <ColorForm customColor={customColor} />
      </BottomSheet>
    </>
  );
}

export function ColorControls({ editor }: { editor: StyleEditor }): ReactElement {
  const { t } = useTranslation('styles');
  return (
    <>
      <OptionGroup label={t('textColor')}>
        {editor.options.color.map(option => (
          <Swatch key={option.value} shape="circle" {...option} />
        ))}
        <CustomColorSwatch editor={editor} field="color" />
      </OptionGroup>
      <OptionGroup label={t('background')}>
        {editor.options.bg.map(option => (
          <Swatch key={option.value} shape="tile" {...option} />
        ))}
        {editor.allowsCustomBackground && (
          <>
            <CustomColorSwatch editor={editor} field="bg" />
            <MediaBackgroundSwatch editor={editor} />
          </>
        )}
      </OptionGroup>
    </>
  );
}
