import type { Song, SongTranslationLine } from '../api';

const MIN_SIMILARITY = 0.6;

/** Returns each distinct lyric line of `song`, in order. A translation is keyed by these lines. */
export function listSourceLines(song: Pick<Song, 'sections'>): string[] {
  const lines = song.sections.flatMap(section => section.text.split('\n'));
  return [...new Set(lines.map(line => line.trim()).filter(Boolean))];
}

function listBigrams(line: string): Set<string> {
  const padded = ` ${line.toLowerCase()} `;
  return new Set(
    Array.from({ length: line.length + 1 }, (_, index) => padded.slice(index, index + 2)),
  );
}

/** Returns the Dice coefficient of two lines, from 0 to 1. */
function measureSimilarity(first: string, second: string): number {
  const [firstBigrams, secondBigrams] = [listBigrams(first), listBigrams(second)];
  const sharedCount = [...firstBigrams].filter(bigram => secondBigrams.has(bigram)).length;
  return (2 * sharedCount) / (firstBigrams.size + secondBigrams.size);
}

function findMostSimilar(line: string, candidates: Set<string>): string | undefined {
  return [...candidates]
    .map(candidate => ({ candidate, similarity: measureSimilarity(line, candidate) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)[0]?.candidate;
}

function alignLines(lines: SongTranslationLine[], sources: Set<string>): SongTranslationLine[] {
  const untranslatedSources = new Set(sources);
  for (const line of lines) {
    untranslatedSources.delete(line.source);
  }
  return lines.map(line => {
    if (sources.has(line.source)) {
      return line;
    }
    const source = findMostSimilar(line.source, untranslatedSources) ?? line.source;
    untranslatedSources.delete(source);
    return { ...line, source };
  });
}

/** Moves the translation of a line that was slightly edited, as by a typo fix, to its new text. */
function alignTranslations(song: Song): Song {
  const sources = new Set(listSourceLines(song));
  const translations = song.translations.map(({ language, lines }) => ({
    language,
    lines: alignLines(lines, sources),
  }));
  return { ...song, translations };
}

/** Prepares `song` for saving: aligns its translations, and drops blank and unused ones. */
export function pruneTranslations(song: Song): Song {
  const sources = new Set(listSourceLines(song));
  const translations = alignTranslations(song).translations.map(({ language, lines }) => ({
    language,
    lines: lines.filter(line => sources.has(line.source) && line.text.trim() !== ''),
  }));
  return { ...song, translations: translations.filter(({ lines }) => lines.length > 0) };
}

export function addTranslation(song: Song, language: string): Song {
  return { ...song, translations: [...song.translations, { language, lines: [] }] };
}

export function removeTranslation(song: Song, language: string): Song {
  return { ...song, translations: song.translations.filter(each => each.language !== language) };
}

/** Returns the song's translation into `language`, keyed by source line. */
export function getTranslatedTexts(song: Song, language: string): Map<string, string> {
  const translation = alignTranslations(song).translations.find(each => each.language === language);
  return new Map(translation?.lines.map(line => [line.source, line.text]));
}

export function setTranslatedLines(
  song: Song,
  language: string,
  changes: SongTranslationLine[],
): Song {
  const texts = getTranslatedTexts(song, language);
  for (const { source, text } of changes) {
    texts.set(source, text);
  }
  const lines = Array.from(texts, ([source, text]) => ({ source, text }));
  return {
    ...song,
    translations: song.translations.map(each =>
      each.language === language ? { language, lines } : each,
    ),
  };
}

/** Applies `suggestions` only to lines that have no translation, so typed text is never replaced. */
export function fillUntranslatedLines(
  song: Song,
  language: string,
  suggestions: SongTranslationLine[],
): Song {
  const texts = getTranslatedTexts(song, language);
  return setTranslatedLines(
    song,
    language,
    suggestions.filter(line => !texts.get(line.source)?.trim()),
  );
}
