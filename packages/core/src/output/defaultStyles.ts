import type { Style } from '../api';
import type { DisplayRole } from './outputState';

export type StyleSettings = Omit<Style, 'id' | 'roomId' | 'role'>;

const mainStyle: StyleSettings = {
  font: 'bricolage',
  sizePt: 72,
  color: '#ffffff',
  bg: 'gradient:ember',
  lowerThird: false,
  lowerThirdPosition: 'bottom',
  alignment: 'center',
  textEffect: 'shadow',
  secondLanguage: null,
  showCaptions: false,
};

/** The style of each role in a room that has saved none. */
export const defaultStyles: Record<DisplayRole, StyleSettings> = {
  main: mainStyle,
  stage: { ...mainStyle, bg: '#000000', alignment: 'left', textEffect: 'none' },
  stream: { ...mainStyle, sizePt: 46, bg: 'transparent', lowerThird: true, textEffect: 'box' },
};
