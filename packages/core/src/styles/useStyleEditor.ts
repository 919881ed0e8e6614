import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Style } from '../api';
import { useFeedback } from '../feedback';
import { selectIsConnected } from '../live';
import { defaultStyles, displayRoles, getContrastColor, parseBackground } from '../output';
import type { DisplayRole, OutputState, StyleSettings } from '../output';
import { saveRecord } from '../records';
import { useAppDispatch, useAppSelector } from '../store';
import { getStyleOptions, type StyleOptions } from './styleOptions';
import { useStylePreview } from './usePreview';
import { useRoomStyle } from './useRoomStyle';

export const sizeRangePt = { min: 24, max: 140, step: 2 };

export interface StyleEditor {
  subtitle: string;
  roleOptions: { value: DisplayRole; label: string }[];
  setRole: (role: DisplayRole) => void;
  style: Style;
  preview: OutputState;
  options: StyleOptions;
  /** The layout settings that apply to the selected role. */
  layoutSettings: ('position' | 'alignment' | 'textEffect')[];
  allowsCustomBackground: boolean;
  hasLowContrast: boolean;
  /** Changes only the preview, while the size slider is being dragged. */
  previewSize: (sizePt: number) => void;
  saveChanges: (changes: Partial<StyleSettings>) => void;
  resetStyle: () => void;
}

function hasLowContrast({ bg, color, textEffect }: Style): boolean {
  const background = parseBackground(bg);
  return (
    background.kind === 'fill' &&
    (textEffect === 'none' || textEffect === 'shadow') &&
    getContrastColor(background.gradient.baseColor) === getContrastColor(color)
  );
}

export function useStyleEditor(): StyleEditor {
  const { t } = useTranslation('styles');
  const { t: translateDisplays } = useTranslation('displays');
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const [role, setRole] = useState<DisplayRole>('main');
  const [draftSizePt, setDraftSizePt] = useState<number | null>(null);
  const savedStyle = useRoomStyle(role);
  const style = useMemo(
    () => ({ ...savedStyle, sizePt: draftSizePt ?? savedStyle.sizePt }),
    [savedStyle, draftSizePt],
  );

  function saveChanges(changes: Partial<StyleSettings>): void {
    dispatch(saveRecord('styles', { ...style, ...changes }));
    setDraftSizePt(null);
  }

  function resetStyle(): void {
    saveChanges(defaultStyles[role]);
    showToast({
      message: t('resetDone'),
      action: { label: t('undo', { ns: 'common' }), onSelect: () => saveChanges(style) },
    });
  }

  const isStage = role === 'stage';
  return {
    subtitle: t(useAppSelector(selectIsConnected) ? 'subtitle' : 'offlineSubtitle'),
    roleOptions: displayRoles.map(value => ({ value, label: translateDisplays(`roles.${value}`) })),
    setRole(nextRole) {
      setRole(nextRole);
      setDraftSizePt(null);
    },
    style,
    preview: useStylePreview(style),
    options: getStyleOptions(style, t, saveChanges),
    layoutSettings: isStage ? ['alignment', 'textEffect'] : ['position', 'alignment', 'textEffect'],
    allowsCustomBackground: !isStage,
    hasLowContrast: hasLowContrast(style),
    previewSize: setDraftSizePt,
    saveChanges,
    resetStyle,
  };
}
