import type { TFunction } from 'i18next';
import type { Style } from '../api';
import { listKeys } from '../objects';
import { CHROMA_KEY_COLOR, gradientNames, type StyleSettings } from '../output';

const textColors = {
  white: '#ffffff',
  cream: '#fff0d6',
  gold: '#ffd166',
  sky: '#bfe1ff',
  ink: '#111111',
};
const solidBackgrounds = {
  transparent: 'transparent',
  chromaKey: CHROMA_KEY_COLOR,
  black: '#000000',
  paper: '#f6f0e6',
};

export interface StyleOption<Value = string> {
  value: Value;
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

export interface StyleOptions {
  font: StyleOption<Style['font']>[];
  color: StyleOption[];
  bg: StyleOption[];
  alignment: StyleOption[];
  textEffect: StyleOption[];
  position: StyleOption[];
}

/** Returns the preset values of each setting, with the ones in `style` selected. */
export function getStyleOptions(
  style: Style,
  t: TFunction<'styles'>,
  saveChanges: (changes: Partial<StyleSettings>) => void,
): StyleOptions {
  function createOption<Value extends string>(
    field: keyof StyleSettings,
    value: Value,
    label: string,
  ): StyleOption<Value> {
    const isSelected = style[field] === value;
    return { value, label, isSelected, onSelect: () => saveChanges({ [field]: value }) };
  }

  function createSolidOptions(...names: (keyof typeof solidBackgrounds)[]): StyleOption[] {
    return names.map(name => createOption('bg', solidBackgrounds[name], t(`colors.${name}`)));
  }

  const gradientOptions = gradientNames.map(name =>
    createOption('bg', `gradient:${name}`, t(`gradients.${name}`)),
  );
  // The stage's clock and next slide have fixed light colours, so its backgrounds are all dark.
  const backgroundOptionsByRole = {
    main: [...gradientOptions, ...createSolidOptions('black', 'paper')],
    stage: [...createSolidOptions('black'), ...gradientOptions],
    stream: [...createSolidOptions('transparent', 'chromaKey'), ...gradientOptions],
  };
  const currentPosition = style.lowerThird ? style.lowerThirdPosition : 'middle';

  return {
    font: (['bricolage', 'sans', 'serif'] as const).map(font =>
      createOption('font', font, t(`font.${font}`)),
    ),
    color: listKeys(textColors).map(name =>
      createOption('color', textColors[name], t(`colors.${name}`)),
    ),
    bg: backgroundOptionsByRole[style.role],
    alignment: (['left', 'center', 'right'] as const).map(alignment =>
      createOption('alignment', alignment, t(`alignment.${alignment}`)),
    ),
    textEffect: (['none', 'shadow', 'outline', 'box'] as const).map(effect =>
      createOption('textEffect', effect, t(`textEffect.${effect}`)),
    ),
    position: (['middle', 'bottom', 'top'] as const).map(position => ({
      value: position,
      label: t(`position.${position}`),
      isSelected: position === currentPosition,
      onSelect: () =>
        saveChanges(
          position === 'middle'
            ? { lowerThird: false }
            : { lowerThird: true, lowerThirdPosition: position },
        ),
    })),
  };
}
