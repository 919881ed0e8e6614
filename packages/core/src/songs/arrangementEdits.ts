import type { Arrangement, Song } from '../api';
import { repairArrangements } from './createSong';

export function addArrangement(song: Song, arrangement: Arrangement): Song {
  return repairArrangements({ ...song, arrangements: [...song.arrangements, arrangement] });
}

export function updateArrangement(
  song: Song,
  arrangementId: string,
  fields: Partial<Pick<Arrangement, 'name' | 'sectionIds'>>,
): Song {
  const arrangements = song.arrangements.map(arrangement =>
    arrangement.id === arrangementId ? { ...arrangement, ...fields } : arrangement,
  );
  return repairArrangements({ ...song, arrangements });
}

/** Removes an arrangement. If it was the default, the first remaining one becomes the default. */
export function removeArrangement(song: Song, arrangementId: string): Song {
  const arrangements = song.arrangements.filter(arrangement => arrangement.id !== arrangementId);
  return repairArrangements({ ...song, arrangements });
}

export function setDefaultArrangement(song: Song, arrangementId: string): Song {
  const arrangements = song.arrangements.map(arrangement => ({
    ...arrangement,
    isDefault: arrangement.id === arrangementId,
  }));
  return repairArrangements({ ...song, arrangements });
}
