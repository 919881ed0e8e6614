import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { MediaSlide, SetlistItem, Song, TextSlide, Timer } from '../api';
import { recordSelectors } from '../records';
import { selectCurrentRoom } from '../session';
import { buildPlainSlide, buildSongSlides, buildTextSlides, type Slide } from '../slides';
import type { RootState } from '../store';
import { sortItems } from './positions';

/** A setlist or playlist item joined with the library record that it refers to. */
export interface SetlistEntry {
  item: SetlistItem;
  title: string;
  /** The item's `keyOverride`, else the song's key, else an empty string. */
  key: string;
  slides: Slide[];
  song?: Song;
  textSlide?: TextSlide;
  mediaSlide?: MediaSlide;
  timer?: Timer;
}

export interface LibraryRecords {
  songs: Record<string, Song>;
  textSlides: Record<string, TextSlide>;
  mediaSlides: Record<string, MediaSlide>;
  timers: Record<string, Timer>;
}

// Memoising by record identity keeps an entry's reference stable while other entries change.

const buildSongEntry = weakMapMemoize((item: SetlistItem, song: Song): SetlistEntry => {
  const slides = buildSongSlides(song, item.arrangementId);
  return { item, song, title: song.title, key: item.keyOverride ?? song.key, slides };
});

const buildTextEntry = weakMapMemoize((item: SetlistItem, textSlide: TextSlide): SetlistEntry => {
  return { item, textSlide, title: textSlide.title, key: '', slides: buildTextSlides(textSlide) };
});

const buildMediaEntry = weakMapMemoize(
  (item: SetlistItem, mediaSlide: MediaSlide): SetlistEntry => {
    const { title, notes, autoAdvanceSec } = mediaSlide;
    const slides = [buildPlainSlide({ label: title, notes, autoAdvanceSec })];
    return { item, mediaSlide, title, key: '', slides };
  },
);

const buildTimerEntry = weakMapMemoize((item: SetlistItem, timer: Timer): SetlistEntry => {
  const slides = [buildPlainSlide({ label: timer.label })];
  return { item, timer, title: timer.label, key: '', slides };
});

/** Returns undefined if the record that `item` refers to is not on the device. */
function resolveEntry(item: SetlistItem, library: LibraryRecords): SetlistEntry | undefined {
  switch (item.kind) {
    case 'song': {
      const song = library.songs[item.refId];
      return song && buildSongEntry(item, song);
    }
    case 'text': {
      const textSlide = library.textSlides[item.refId];
      return textSlide && buildTextEntry(item, textSlide);
    }
    case 'media': {
      const mediaSlide = library.mediaSlides[item.refId];
      return mediaSlide && buildMediaEntry(item, mediaSlide);
    }
    case 'timer': {
      const timer = library.timers[item.refId];
      return timer && buildTimerEntry(item, timer);
    }
  }
}

export function resolveEntries(items: SetlistItem[], library: LibraryRecords): SetlistEntry[] {
  return items.flatMap(item => resolveEntry(item, library) ?? []);
}

export const selectLibraryRecords = createSelector(
  [
    (state: RootState) => recordSelectors.songs.selectEntities(state),
    (state: RootState) => recordSelectors.textSlides.selectEntities(state),
    (state: RootState) => recordSelectors.mediaSlides.selectEntities(state),
    (state: RootState) => recordSelectors.timers.selectEntities(state),
  ],
  (songs, textSlides, mediaSlides, timers): LibraryRecords => ({
    songs,
    textSlides,
    mediaSlides,
    timers,
  }),
);

/** Selects the current room's items in setlist order. */
export const selectSetlistItems = createSelector(
  [
    (state: RootState) => recordSelectors.setlistItems.selectAll(state),
    (state: RootState) => selectCurrentRoom(state)?.id,
  ],
  (items, roomId) => sortItems(items.filter(item => item.roomId === roomId)),
);

/** Selects the current room's entries in setlist order. */
export const selectSetlistEntries = createSelector(
  [selectSetlistItems, selectLibraryRecords],
  resolveEntries,
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
