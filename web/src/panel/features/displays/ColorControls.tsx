import {
  useColorForm,
  useCustomColor,
  type CustomColor,
  type StyleEditor,
} from '@versicle/core/styles';
import { Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Form, FormTextField } from '../../ui';
import { MediaBackgroundSwatch } from './MediaBackgroundSwatch';
import { OptionGroup } from './OptionGroup';
import { Swatch } from './Swatch';

function ColorDialog({ customColor }: { customColor: CustomColor }): ReactElement {
  const { t } = useTranslation('styles');
  const form = useColorForm(customColor);
  return (
    <Dialog title={customColor.option.label} onClose={customColor.closeForm}>
      <Form form={form} submitLabel={t('useColor')}>
        <FormTextField
          control={form.control}
          name="color"
          label={t('colorCode')}
          hint={t('colorCodeHint')}
          spellCheck={false}
        />
      </Form>
    </Dialog>
  );
}

export function ColorControls({ editor }: { editor: StyleEditor }): ReactElement {
  const { t } = useTranslation('styles');
  const textColor = useCustomColor(editor, 'color');
  const backgroundColor = useCustomColor(editor, 'bg');
  const openColor = [textColor, backgroundColor].find(color => color.isFormOpen);
  return (
    <>
      <OptionGroup label={t('textColor')}>
        {editor.options.color.map(option => (
          <Swatch key={option.value} shape="circle" {...option} />
        ))}
        <Swatch shape="circle" icon={Plus} {...textColor.option} />
      </OptionGroup>
      <OptionGroup label={t('background')}>
        {editor.options.bg.map(option => (
          <Swatch key={option.value} shape="tile" {...option} />
        ))}
        {editor.allowsCustomBackground && (
          <>
            <Swatch shape="tile" icon={Plus} {...backgroundColor.option} />
            <MediaBackgroundSwatch editor={editor} />
          </>
        )}
      </OptionGroup>
      {openColor && <ColorDialog customColor={openColor} />}
    </>
  );
}
