import type { Slide } from './slides';

/** One reference to a section in an arrangement. All slides of a text slide form one occurrence. */
interface Occurrence {
  sectionId: string | null;
  occurrenceIndex: number;
  firstSlideIndex: number;
  texts: string[];
}

/** The half-open index ranges that remain after removing two lists' common prefix and suffix. */
interface ChangedRange {
  start: number;
  beforeEnd: number;
  afterEnd: number;
}

/**
 * Returns the index in `after` of the slide at `slideIndex` in `before`, or of the nearest slide if
 * an edit removed it. Returns 0 if `after` is empty.
 */
export function remapSlideIndex(
  before: readonly Slide[],
  after: readonly Slide[],
  slideIndex: number,
): number {
  const lastIndex = Math.max(after.length - 1, 0);
  const slide = before[slideIndex];
  const sources = groupOccurrences(before);
  const targets = groupOccurrences(after);
  const sourceIndex = sources.findIndex(
    source => slideIndex < source.firstSlideIndex + source.texts.length,
  );
  const source = sources[sourceIndex];
  if (!slide || !source) {
    return Math.min(slideIndex, lastIndex);
  }

  const range = findChangedRange(
    sources.map(occurrence => occurrence.sectionId),
    targets.map(occurrence => occurrence.sectionId),
  );
  const unchangedIndex = mapUnchangedIndex(range, sourceIndex);
  const sameSection = targets.filter(occurrence => occurrence.sectionId === source.sectionId);
  const target =
    unchangedIndex === null
      ? sameSection[Math.min(source.occurrenceIndex, sameSection.length - 1)]
      : targets[unchangedIndex];
  if (target) {
    return (
      target.firstSlideIndex + remapTextIndex(source.texts, target.texts, slide.sectionSlideIndex)
    );
  }

  // Replacing a song by an import changes every section id but may keep the text.
  const sameTextIndex = findNearestIndex(
    after.flatMap((candidate, index) => (candidate.text === slide.text ? index : [])),
    slideIndex,
  );
  return sameTextIndex ?? targets[clampToRange(range, sourceIndex)]?.firstSlideIndex ?? lastIndex;
}

/** Remaps `index` between two versions of one section's slide texts. */
function remapTextIndex(before: string[], after: string[], index: number): number {
  if (before.length === after.length) {
    return index;
  }
  const range = findChangedRange(before, after);
  const unchangedIndex = mapUnchangedIndex(range, index);
  if (unchangedIndex !== null) {
    return unchangedIndex;
  }

  const scores = scoreCandidates(before[index] ?? '', after.slice(range.start, range.afterEnd));
  const bestScore = scores.reduce((maximum, score) => Math.max(maximum, score), 0);
  const bestIndexes = scores.flatMap((score, offset) =>
    score === bestScore ? range.start + offset : [],
  );
  return findNearestIndex(bestIndexes, index) ?? Math.min(range.start, after.length - 1);
}

/** Scores 3 for equal text, 2 for containing its first line, else the fraction of its words kept. */
function scoreCandidates(text: string, candidates: string[]): number[] {
  const [firstLine = ''] = text.split('\n');
  const words = collectWords(text);
  return candidates.map(candidate => {
    if (candidate === text) {
      return 3;
    }
    if (candidate.split('\n').includes(firstLine)) {
      return 2;
    }
    return [...collectWords(candidate)].filter(word => words.has(word)).length / words.size;
  });
}

function collectWords(text: string): Set<string> {
  return new Set(text.split(/[ \n]+/));
}

function groupOccurrences(slides: readonly Slide[]): Occurrence[] {
  const occurrences: Occurrence[] = [];
  slides.forEach(({ sectionId, occurrenceIndex, sectionSlideIndex, text }, firstSlideIndex) => {
    if (sectionSlideIndex === 0) {
      occurrences.push({ sectionId, occurrenceIndex, firstSlideIndex, texts: [] });
    }
    occurrences.at(-1)?.texts.push(text);
  });
  return occurrences;
}

function findChangedRange<Value>(before: Value[], after: Value[]): ChangedRange {
  let start = 0;
  let beforeEnd = before.length;
  let afterEnd = after.length;
  while (start < beforeEnd && start < afterEnd && before[start] === after[start]) {
    start++;
  }
  while (start < beforeEnd && start < afterEnd && before[beforeEnd - 1] === after[afterEnd - 1]) {
    beforeEnd--;
    afterEnd--;
  }
  return { start, beforeEnd, afterEnd };
}

/** Returns the new index of an element outside `range`, or null for an element inside it. */
function mapUnchangedIndex(range: ChangedRange, index: number): number | null {
  if (index < range.start) {
    return index;
  }
  return index >= range.beforeEnd ? index + range.afterEnd - range.beforeEnd : null;
}

function clampToRange(range: ChangedRange, index: number): number {
  return Math.max(range.start, Math.min(index, range.afterEnd - 1));
}

/** Returns the element of `indexes` closest to `origin`; the lower one wins a tie. */
function findNearestIndex(indexes: number[], origin: number): number | undefined {
  return [...indexes].sort(
    (first, second) => Math.abs(first - origin) - Math.abs(second - origin) || first - second,
  )[0];
}
