import type { Song } from '../api';
import { showSlide } from '../live';
import { saveRecord } from '../records';
import { getMatchedLine, type LyricLine, type SongMatch } from '../search';
import { selectSetlistEntries } from '../setlist';
import { buildSongSlides, findArrangement, resolveSlideIndex, type Slide } from '../slides';
import { addArrangement, createArrangement } from '../songs';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../store';
import { useItemListFeedback } from './itemList';
import { selectLiveEntry } from './liveEntry';
import { insertSetlistItems } from './setlistThunks';

/** Returns the index of the slide with `line`, 0 for a title match, or null if it is not arranged. */
function findSlideIndex(slides: Slide[], line: LyricLine | undefined): number | null {
  return resolveSlideIndex(slides, {
    slideIndex: 0,
    sectionId: line?.section.id,
    sectionSlideIndex: line?.sectionSlideIndex,
  });
}

/**
 * Returns a function that makes a search match live. Unless the live or next item has that slide,
 * the song is inserted after the live item, so that Forward then returns to the plan.
 */
export function useShowSongMatch(): (match: SongMatch) => void {
  const { t } = useTranslation('songEditor');
  const dispatch = useAppDispatch();
  const { checkItemCount } = useItemListFeedback();
  const entries = useAppSelector(selectSetlistEntries);
  const liveEntry = useAppSelector(selectLiveEntry);

  /** Saves an arrangement of all sections if no existing arrangement contains `line`. */
  function ensureLineIsArranged(song: Song, line: LyricLine | undefined): Song {
    if (!line || song.arrangements.some(({ sectionIds }) => sectionIds.includes(line.section.id))) {
      return song;
    }
    const sectionIds = song.sections.map(section => section.id);
    const arrangedSong = addArrangement(
      song,
      createArrangement({ name: t('allSections'), sectionIds }),
    );
    dispatch(saveRecord('songs', arrangedSong));
    return arrangedSong;
  }

  function insertAndShow(song: Song, line: LyricLine | undefined): void {
    const arrangement = [findArrangement(song, null), ...song.arrangements].find(
      candidate => !line || candidate?.sectionIds.includes(line.section.id),
    );
    const arrangementId = arrangement?.isDefault === false ? arrangement.id : null;
    // A reprise is sung in the key that was planned for this week.
    const keyOverride = entries.find(entry => entry.item.refId === song.id)?.item.keyOverride;
    const index = liveEntry ? entries.indexOf(liveEntry) + 1 : 0;
    const [item] = dispatch(
      insertSetlistItems([{ kind: 'song', refId: song.id, arrangementId, keyOverride }], index),
    );
    if (item) {
      dispatch(showSlide(item.id, findSlideIndex(buildSongSlides(song, arrangementId), line) ?? 0));
    }
  }

  return match => {
    const line = getMatchedLine(match);
    const nextEntry = entries[liveEntry ? entries.indexOf(liveEntry) + 1 : 0];
    for (const entry of [liveEntry, nextEntry]) {
      if (entry?.item.refId !== match.song.id) {
        continue;
      }
      const slideIndex = findSlideIndex(entry.slides, line);
      if (slideIndex === null) {
        continue;
      }
      dispatch(showSlide(entry.item.id, slideIndex));
      return;
    }
    if (checkItemCount(entries.length + 1)) {
      insertAndShow(ensureLineIsArranged(match.song, line), line);
    }
  };
}
