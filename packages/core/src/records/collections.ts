import type {
  MediaSlide,
  Playlist,
  Room,
  SetlistItem,
  Song,
  Style,
  TextSlide,
  Timer,
} from '../api';
import { listKeys } from '../objects';

export interface RecordTypes {
  rooms: Room;
  songs: Song;
  textSlides: TextSlide;
  mediaSlides: MediaSlide;
  timers: Timer;
  setlistItems: SetlistItem;
  playlists: Playlist;
  styles: Style;
}

export type Collection = keyof RecordTypes;
export type AnyRecord = RecordTypes[Collection];
export type Entities<Name extends Collection> = Record<string, RecordTypes[Name]>;
export type RecordsState = { [Name in Collection]: Entities<Name> };

export const collectionPaths: Record<Collection, string> = {
  rooms: '/rooms',
  songs: '/songs',
  textSlides: '/text-slides',
  mediaSlides: '/media-slides',
  timers: '/timers',
  setlistItems: '/setlist-items',
  playlists: '/playlists',
  styles: '/styles',
};

/** In dependency order: a record refers only to records of earlier collections. */
export const collections = listKeys(collectionPaths);

/** The collection that a setlist item's `refId` refers to, by the item's `kind`. */
export const collectionsByItemKind = {
  song: 'songs',
  text: 'textSlides',
  media: 'mediaSlides',
  timer: 'timers',
} as const satisfies Record<SetlistItem['kind'], Collection>;

/** A room has one style per role, so two devices that save it offline write the same record. */
export function getStyleId(roomId: string, role: Style['role']): string {
  return `${roomId}_${role}`;
}

export function createEmptyRecords(): RecordsState {
  return {
    rooms: {},
    songs: {},
    textSlides: {},
    mediaSlides: {},
    timers: {},
    setlistItems: {},
    playlists: {},
    styles: {},
  };
}
