import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useValidatedForm, type ValidatedForm } from '../forms';
import type { StyleOption } from './styleOptions';
import type { StyleEditor } from './useStyleEditor';

export interface CustomColor {
  /** Selecting it opens the form. Its value is null unless the style has a custom colour. */
  option: StyleOption<string | null>;
  isFormOpen: boolean;
  closeForm: () => void;
  saveColor: (color: string) => void;
}

/** Edits a text or background colour that is not one of the presets. */
export function useCustomColor(editor: StyleEditor, field: 'color' | 'bg'): CustomColor {
  const { t } = useTranslation('styles');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const value = editor.style[field];
  const isCustom =
    value.startsWith('#') && !editor.options[field].some(preset => preset.isSelected);

  return {
    option: {
      value: isCustom ? value : null,
      label: t(field === 'color' ? 'customTextColor' : 'customBackground'),
      isSelected: isCustom,
      onSelect: () => setIsFormOpen(true),
    },
    isFormOpen,
    closeForm: () => setIsFormOpen(false),
    saveColor(color) {
      editor.saveChanges({ [field]: color });
      setIsFormOpen(false);
    },
  };
}

/** Accepts a hex colour with or without "#", and saves it as "#rrggbb". */
export function useColorForm({ option, saveColor }: CustomColor): ValidatedForm<{ color: string }> {
  const { t } = useTranslation('styles');
  return useValidatedForm({
    schema: z.object({
      color: z
        .string()
        .trim()
        .toLowerCase()
        .regex(/^#?[0-9a-f]{6}$/, t('colorCodeInvalid')),
    }),
    defaultValues: { color: option.value?.toUpperCase() ?? '' },
    onSubmit: ({ color }) => saveColor(color.startsWith('#') ? color : `#${color}`),
  });
}
