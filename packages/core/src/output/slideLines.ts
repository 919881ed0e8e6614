import type { SlideTranslation } from '../api';

export interface SlideLine {
  text: string;
  /** Null when the line has no translation. */
  translatedText: string | null;
  isMachineTranslated: boolean;
}

/** Pairs each line of `slideText` with its line in `translation`. */
export function getSlideLines(slideText: string, translation?: SlideTranslation): SlideLine[] {
  return slideText.split('\n').map((text, lineIndex) => {
    const line = translation?.lines[lineIndex];
    return {
      text,
      translatedText: line && line.origin !== 'original' ? line.text : null,
      isMachineTranslated: line?.origin === 'machine',
    };
  });
}
