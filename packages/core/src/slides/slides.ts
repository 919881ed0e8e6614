import type { Arrangement, Section, Song, TextSlide } from '../api';

export interface Slide {
  text: string;
  label: string;
  sectionType: Section['type'] | null;
  sectionId: string | null;
  /** Number of earlier references to the same section in the arrangement. */
  occurrenceIndex: number;
  /** Index of the slide within its section or text slide. */
  sectionSlideIndex: number;
  notes: string;
  autoAdvanceSec: number | null;
}

type SongStructure = Pick<Song, 'sections' | 'arrangements'>;

/** Splits `text` at blank lines and trims every line. */
export function splitSlides(text: string): string[] {
  return text
    .split(/\r\n|\r|\n/)
    .map(line => line.trim())
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .filter(slideText => slideText !== '');
}

/** Returns the arrangement with `arrangementId`, or else the default arrangement. */
export function findArrangement(
  song: Pick<Song, 'arrangements'>,
  arrangementId: string | null,
): Arrangement | undefined {
  return (
    song.arrangements.find(arrangement => arrangement.id === arrangementId) ??
    song.arrangements.find(arrangement => arrangement.isDefault)
  );
}

/** Lists sections in arrangement order, or in stored order if the arrangement resolves to none. */
export function expandArrangement(song: SongStructure, arrangementId: string | null): Section[] {
  const sectionIds = findArrangement(song, arrangementId)?.sectionIds ?? [];
  const sectionsById = new Map(song.sections.map(section => [section.id, section]));
  const sections = sectionIds.flatMap(sectionId => sectionsById.get(sectionId) ?? []);
  return sections.length > 0 ? sections : song.sections;
}

export function buildSongSlides(song: SongStructure, arrangementId: string | null): Slide[] {
  const occurrenceCounts = new Map<string, number>();
  return expandArrangement(song, arrangementId).flatMap(section => {
    const occurrenceIndex = occurrenceCounts.get(section.id) ?? 0;
    occurrenceCounts.set(section.id, occurrenceIndex + 1);
    return splitSlides(section.text).map((text, sectionSlideIndex) => ({
      text,
      label: section.label,
      sectionType: section.type,
      sectionId: section.id,
      occurrenceIndex,
      sectionSlideIndex,
      notes: section.notes,
      autoAdvanceSec: section.autoAdvanceSec,
    }));
  });
}

/** Builds a slide that belongs to no song section. */
export function buildPlainSlide(fields: Partial<Slide>): Slide {
  return {
    text: '',
    label: '',
    sectionType: null,
    sectionId: null,
    occurrenceIndex: 0,
    sectionSlideIndex: 0,
    notes: '',
    autoAdvanceSec: null,
    ...fields,
  };
}

export function buildTextSlides(textSlide: TextSlide): Slide[] {
  const { title, notes, autoAdvanceSec } = textSlide;
  return splitSlides(textSlide.text).map((text, sectionSlideIndex) =>
    buildPlainSlide({ text, label: title, sectionSlideIndex, notes, autoAdvanceSec }),
  );
}
