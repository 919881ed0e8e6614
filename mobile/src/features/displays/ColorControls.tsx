import { useColorForm, type StyleEditor } from '@versicle/core/styles';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, FormTextField } from '../../ui';
import { OptionGroup } from './OptionGroup';
import { Swatch } from './Swatch';

interface ColorFormProps {
  initialColor: string;
  onSubmit: (color: string) => void;
}

function ColorForm({ initialColor, onSubmit }: ColorFormProps): ReactElement {
  const { t } = useTranslation('styles');
  const form = useColorForm(initialColor, onSubmit);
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
  const { t } = useTranslation('styles');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(field === 'color' ? 'customTextColor' : 'customBackground');
  const customColor = editor.customColors[field];

  function saveColor(color: string): void {
    editor.saveChanges({ [field]: color });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Swatch
        shape={field === 'color' ? 'circle' : 'tile'}
        label={label}
        value={customColor}
        icon={Plus}
        isSelected={customColor !== null}
        onSelect={() => setIsSheetOpen(true)}
      />
      <BottomSheet isVisible={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <ColorForm initialColor={customColor ?? ''} onSubmit={saveColor} />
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
        {editor.style.role !== 'stage' && (
          <>
            <CustomColorSwatch editor={editor} field="bg" />
          </>
        )}
      </OptionGroup>
    </>
  );
}
