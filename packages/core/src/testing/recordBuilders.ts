import type { MediaSlide, Playlist, Room, SetlistItem, Song, TextSlide, Timer } from '../api';
import { createId } from '../records/createId';
import { createSection, createSong, numberSections } from '../songs';

/** Builds "Blessed Assurance" with three slides: two of Verse 1, then one of the Chorus. */
export function buildSong(fields: Partial<Song> = {}): Song {
  return createSong({
    title: 'Blessed Assurance',
    author: 'Fanny Crosby',
    key: 'D',
    sections: numberSections([
      createSection({
        type: 'verse',
        text: 'Blessed assurance, Jesus is mine!\nO what a foretaste of glory divine!\n\nHeir of salvation, purchase of God,\nBorn of His Spirit, washed in His blood.',
      }),
      createSection({
        type: 'chorus',
        text: 'This is my story, this is my song,\nPraising my Saviour all the day long.',
      }),
    ]),
    ...fields,
  });
}

export function buildRoom(fields: Partial<Room> = {}): Room {
  return { id: createId(), name: 'Sunday AM', timeZone: 'Europe/London', ...fields };
}

export function buildSetlistItem(fields: Partial<SetlistItem> & { refId: string }): SetlistItem {
  return {
    id: createId(),
    roomId: null,
    position: 0,
    kind: 'song',
    arrangementId: null,
    keyOverride: null,
    loop: false,
    ...fields,
  };
}

export function buildPlaylist(fields: Partial<Playlist> = {}): Playlist {
  return { id: createId(), name: 'Harvest', items: [], ...fields };
}

/** Builds a reading with two slides. */
export function buildTextSlide(fields: Partial<TextSlide> = {}): TextSlide {
  return {
    id: createId(),
    title: 'Psalm 23',
    text: 'The Lord is my shepherd;\nI shall not want.\n\nHe maketh me to lie down in green pastures.',
    notes: '',
    autoAdvanceSec: null,
    ...fields,
  };
}

export function buildMediaSlide(fields: Partial<MediaSlide> = {}): MediaSlide {
  return {
    id: createId(),
    kind: 'image',
    title: 'Welcome',
    storagePath: '',
    fit: 'contain',
    notes: '',
    autoAdvanceSec: null,
    ...fields,
  };
}

export function buildTimer(fields: Partial<Timer> = {}): Timer {
  return {
    id: createId(),
    mode: 'down',
    durationSec: 300,
    label: 'Service starts in',
    targetTime: null,
    ...fields,
  };
}
