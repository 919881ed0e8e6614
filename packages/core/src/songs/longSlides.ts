import { splitSlides } from '../slides';

const MAX_LINE_COUNT = 6;
const MAX_CHARACTER_COUNT = 280;
const PREFERRED_LINE_COUNT = 4;
const PREFERRED_CHARACTER_COUNT = 200;

function countParts(slideText: string): number {
  const lineCount = slideText.split('\n').length;
  if (lineCount <= MAX_LINE_COUNT && slideText.length <= MAX_CHARACTER_COUNT) {
    return 1;
  }
  return Math.ceil(
    Math.max(lineCount / PREFERRED_LINE_COUNT, slideText.length / PREFERRED_CHARACTER_COUNT),
  );
}

/** Splits at line breaks, or at sentence ends if there are too few lines. Keeps the separators. */
function splitIntoUnits(slideText: string, partCount: number): string[] {
  const lines = slideText.split(/(?<=\n)/);
  return lines.length >= partCount ? lines : slideText.split(/(?<=\n|[.!?;] |[。！？](?!\n))/);
}

function splitLongSlide(slideText: string): string[] {
  const preferredPartCount = countParts(slideText);
  const units = splitIntoUnits(slideText, preferredPartCount);
  const partCount = Math.min(preferredPartCount, units.length);
  const getOffset = (partIndex: number): number =>
    Math.ceil((partIndex * units.length) / partCount);
  return Array.from({ length: partCount }, (_, partIndex) =>
    units
      .slice(getOffset(partIndex), getOffset(partIndex + 1))
      .join('')
      .trim(),
  );
}

/** Reports whether `text` has a slide that is too long to read easily and that can be split. */
export function hasLongSlide(text: string): boolean {
  return splitSlides(text).some(slideText => splitLongSlide(slideText).length > 1);
}

/** Inserts blank lines that divide each long slide of `text` into parts of similar length. */
export function splitLongSlides(text: string): string {
  return splitSlides(text).flatMap(splitLongSlide).join('\n\n');
}
