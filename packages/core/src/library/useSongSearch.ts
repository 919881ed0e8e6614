import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';
import { recordSelectors } from '../records';
import {
  createSongIndex,
  indexLyrics,
  indexSliceMs,
  searchSongs,
  type IndexedSong,
  type SongMatch,
} from '../search';
import { useAppSelector, type RootState } from '../store';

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

/** Indexes the library in short slices while the calling component is mounted. */
export function useSongIndex(): { index: IndexedSong[]; isComplete: boolean } {
  const index = useAppSelector(selectSongIndex);
  const isCompleteAfterFirstSlice = useMemo(() => indexLyrics(index, indexSliceMs), [index]);
  const [completedIndex, setCompletedIndex] = useState<IndexedSong[] | null>(null);

  useEffect(() => {
    if (isCompleteAfterFirstSlice) return;
    let timeout = setTimeout(indexNextSlice, 0);
    function indexNextSlice(): void {
      if (indexLyrics(index, indexSliceMs)) setCompletedIndex(index);
      else timeout = setTimeout(indexNextSlice, 0);
    }
    return () => clearTimeout(timeout);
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
