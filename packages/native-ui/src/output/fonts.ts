import type { Typeface } from '@versicle/core/output';
import { fontFamilies } from '../text';
// The advance widths of U+0020 to U+007E from each font's hmtx table, in thousandths of an em.
import glyphWidths from './glyphWidths.json';

const FIRST_ASCII_CODE = 0x20;
/** Scripts from Devanagari upwards, ideographs and emoji. */
const FIRST_WIDE_CODE = 0x0900;
const WIDE_WIDTH_EM = 1.05;
const UPPERCASE_WIDTH_EM = 0.85;
const LOWERCASE_WIDTH_EM = 0.68;
const PUNCTUATION_WIDTH_EM = 0.36;
const COMBINING_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

export function getFontFamily({ family, weight }: Typeface): keyof typeof glyphWidths {
  const families = {
    bricolage: weight === 700 ? fontFamilies.bold : fontFamilies.medium,
    sans: fontFamilies.sansBold,
    serif: fontFamilies.serifBold,
    mono: fontFamilies.mono,
  };
  return families[family];
}

function estimateCharacterWidth(character: string, asciiWidths: number[]): number {
  // Hermes normalises through a platform call, which is too slow to make for every character.
  const baseCode = (character <= '~' ? character : character.normalize('NFD')).charCodeAt(0);
  const asciiWidth = asciiWidths[baseCode - FIRST_ASCII_CODE];
  if (asciiWidth !== undefined) {
    return asciiWidth / 1000;
  }
  if ('‘’·¡'.includes(character)) {
    return PUNCTUATION_WIDTH_EM;
  }
  if (baseCode >= FIRST_WIDE_CODE && !'“”–♭♯'.includes(character)) {
    return WIDE_WIDTH_EM;
  }
  return character === character.toLowerCase() ? LOWERCASE_WIDTH_EM : UPPERCASE_WIDTH_EM;
}

/**
 * Returns the width of `text` in em. React Native cannot measure text before rendering it, so this
 * adds up glyph widths: exact ones for Latin letters, and generous estimates for other scripts.
 */
export function estimateTextWidth(text: string, typeface: Typeface): number {
  const asciiWidths = glyphWidths[getFontFamily(typeface)];
  return Array.from(text.replace(COMBINING_MARKS, '')).reduce(
    (width, character) => width + estimateCharacterWidth(character, asciiWidths),
    0,
  );
}
