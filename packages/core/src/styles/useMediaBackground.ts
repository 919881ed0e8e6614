import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaSlide } from '../api';
import { recordSelectors } from '../records';
import { useAppSelector } from '../store';
import type { StyleOption } from './styleOptions';
import type { StyleEditor } from './useStyleEditor';

export interface MediaBackground {
  /** Selecting it opens the picker. */
  option: StyleOption<null>;
  /** The library's images and videos, by title. */
  mediaOptions: StyleOption<MediaSlide>[];
  isPickerOpen: boolean;
  closePicker: () => void;
}

export function useMediaBackground(editor: StyleEditor): MediaBackground {
  const { t } = useTranslation('styles');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mediaOptions = useAppSelector(recordSelectors.mediaSlides.selectAll)
    .map(mediaSlide => {
      const bg = `media:${mediaSlide.id}`;
      function onSelect(): void {
        editor.saveChanges({ bg });
        setIsPickerOpen(false);
      }
      return {
        value: mediaSlide,
        label: mediaSlide.title,
        isSelected: bg === editor.style.bg,
        onSelect,
      };
    })
    .sort((first, second) => first.label.localeCompare(second.label));

  return {
    option: {
      value: null,
      label: t('media.title'),
      isSelected: mediaOptions.some(option => option.isSelected),
      onSelect: () => setIsPickerOpen(true),
    },
    mediaOptions,
    isPickerOpen,
    closePicker: () => setIsPickerOpen(false),
  };
}
