import type { Arrangement, Song } from '../api';
import { createId } from '../records/createId';

export function createArrangement(fields: Partial<Arrangement> = {}): Arrangement {
  return { id: createId(), name: 'Default', sectionIds: [], isDefault: false, ...fields };
}

/** Creates an unsaved song. Without `arrangements`, it gets a default one in section order. */
export function createSong(fields: Partial<Song> = {}): Song {
  return repairArrangements({
    id: createId(),
    title: '',
    author: '',
    key: '',
    ccliNumber: null,
    copyright: '',
    language: 'en',
    sections: [],
    arrangements: [],
    translations: [],
    version: 0,
    updatedAt: new Date().toISOString(),
    ...fields,
  });
}

/** Returns an unsaved copy of `song`. Section and arrangement ids are scoped to their song. */
export function duplicateSong(song: Song, title: string): Song {
  const { id, version, updatedAt, ...content } = song;
  return createSong({ ...content, title });
}

/** Drops dangling section references and makes exactly one arrangement the default. */
export function repairArrangements(song: Song): Song {
  const sectionIds = new Set(song.sections.map(section => section.id));
  const arrangements =
    song.arrangements.length > 0
      ? song.arrangements
      : [createArrangement({ sectionIds: [...sectionIds] })];
  const defaultArrangement = arrangements.find(({ isDefault }) => isDefault) ?? arrangements[0];
  return {
    ...song,
    arrangements: arrangements.map(arrangement => ({
      ...arrangement,
      sectionIds: arrangement.sectionIds.filter(sectionId => sectionIds.has(sectionId)),
      isDefault: arrangement === defaultArrangement,
    })),
  };
}
