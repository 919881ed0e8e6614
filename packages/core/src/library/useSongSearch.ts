import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';
import { recordSelectors } from '../records';
import {
  createSongIndex,
  indexLyrics,
  INDEX_SLICE_MS,
  preloadSongs,
  searchSongs,
  type IndexedSong,
  type SongMatch,
} from '../search';
import { useAppSelector, type RootState } from '../store';

/** One 60 Hz frame between slices. Without it, preloading starves navigation and scrolling. */
const PRELOAD_DELAY_MS = 16;

const selectSongIndex = createSelector(
  [(state: RootState) => recordSelectors.songs.selectAll(state)],
  createSongIndex,
);

export interface SongSearch {
  matches: SongMatch[];
  /** The size of the library, whatever the query. */
  songCount: number;
  /** True while lyric matches may be missing because the lyrics are still being indexed. */
  isPartial: boolean;
}

/** Calls `runSlice` once per task until it returns true. Returns the function that cancels it. */
function scheduleSlices(runSlice: () => boolean, delayMs = 0): () => void {
  let timeout = setTimeout(runNextSlice, delayMs);
  function runNextSlice(): void {
    if (!runSlice()) {
      timeout = setTimeout(runNextSlice, delayMs);
    }
  }
  return () => clearTimeout(timeout);
}

/** Indexes the library in short slices ahead of a search, and does no work during a render. */
export function useSongIndexPreload(): void {
  const songs = useAppSelector(recordSelectors.songs.selectAll);
  useEffect(() => {
    let nextIndex = 0;
    return scheduleSlices(() => {
      nextIndex = preloadSongs(songs, nextIndex, INDEX_SLICE_MS);
      return nextIndex === songs.length;
    }, PRELOAD_DELAY_MS);
  }, [songs]);
}

function useSongIndex(): { index: IndexedSong[]; isComplete: boolean } {
  const index = useAppSelector(selectSongIndex);
  const isCompleteAfterFirstSlice = useMemo(() => indexLyrics(index, INDEX_SLICE_MS), [index]);
  const [completedIndex, setCompletedIndex] = useState<IndexedSong[] | null>(null);

  useEffect(() => {
    if (isCompleteAfterFirstSlice) {
      return;
    }
    return scheduleSlices(() => {
      const isComplete = indexLyrics(index, INDEX_SLICE_MS);
      if (isComplete) {
        setCompletedIndex(index);
      }
      return isComplete;
    });
  }, [index, isCompleteAfterFirstSlice]);

  return { index, isComplete: isCompleteAfterFirstSlice || completedIndex === index };
}

export function useSongSearch(query: string): SongSearch {
  const { index, isComplete } = useSongIndex();
  return useMemo(
    () => ({
      matches: searchSongs(index, query),
      songCount: index.length,
      isPartial: !isComplete && query.trim() !== '',
    }),
    [index, isComplete, query],
  );
}
