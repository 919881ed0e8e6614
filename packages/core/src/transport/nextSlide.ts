import { createSelector } from '@reduxjs/toolkit';
import { selectLivePosition } from '../live';
import { selectSetlistEntries } from '../setlist';
import { findAdjacentPosition } from '../slides';

export interface NextSlideSummary {
  /** The section's label, or the item's title when Forward leaves the live item. */
  label: string;
  firstLine: string;
}

/** Describes the slide that Forward would show, also offline. Null at the end of the setlist. */
export const selectNextSlideSummary = createSelector(
  [selectSetlistEntries, selectLivePosition],
  (entries, livePosition): NextSlideSummary | null => {
    const items = entries.map(({ item, slides }) => ({
      itemId: item.id,
      slideCount: slides.length,
    }));
    const position = findAdjacentPosition(items, livePosition, 1);
    const entry = entries.find(({ item }) => item.id === position?.itemId);
    const slide = position && entry?.slides[position.slideIndex];
    if (!entry || !slide) {
      return null;
    }
    const [firstLine = ''] = slide.text.split('\n');
    return { label: entry.item.id === livePosition?.itemId ? slide.label : entry.title, firstLine };
  },
);
