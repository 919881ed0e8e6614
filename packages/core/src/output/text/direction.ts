const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /[a-z\u00c0-\u1fff\u3040-\ud7ff\uf900-\ufefc]/i;

/** Returns the direction of the first letter in `text`. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_LETTER.test(LETTER.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}
