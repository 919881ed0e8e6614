import type { Section, SongTranslation } from '../api';

export interface ParsedSection {
  /** Arrangements refer to it. A reference to a repeated id means every section with that id. */
  id: string;
  /** As the file spells it. Empty when the section has no label. */
  label: string;
  /** Inferred from `label` when absent. */
  type?: Section['type'];
  slides: string[];
  notes?: string[];
}

export interface ParsedArrangement {
  name: string;
  sectionIds: string[];
  isDefault?: boolean;
}

export interface SongMetadata {
  title?: string;
  /** One name per element. `splitAuthors` divides a credit line. */
  authors?: string[];
  copyright?: string;
  key?: string;
  ccliNumber?: string;
  language?: string;
}

/** The raw output of every format's parser. `normalizeSong` cleans and validates it. */
export interface ParsedSong extends SongMetadata {
  sections: ParsedSection[];
  arrangements?: ParsedArrangement[];
  translations?: SongTranslation[];
}

export function splitAuthors(credit: string): string[] {
  return credit.split(/[|;]| & /);
}
