import type { LiveMove } from '../api';
import type { Slide } from './slides';

export interface SlidePosition {
  itemId: string;
  slideIndex: number;
}

export interface ItemSlideCount {
  itemId: string;
  slideCount: number;
}

/**
 * Returns the position one slide after (`direction` 1) or before (-1) `position`, or null at either
 * end of the setlist. With nothing live, the position after is the first slide of the setlist.
 */
export function findAdjacentPosition(
  items: readonly ItemSlideCount[],
  position: SlidePosition | null,
  direction: 1 | -1,
): SlidePosition | null {
  const nonEmptyItems = items.filter(item => item.slideCount > 0);
  if (position === null) {
    return direction === 1 ? getEntryPosition(nonEmptyItems[0], direction) : null;
  }
  const itemIndex = nonEmptyItems.findIndex(item => item.itemId === position.itemId);
  const item = nonEmptyItems[itemIndex];
  if (!item) {
    return null;
  }

  const slideIndex = Math.min(position.slideIndex, item.slideCount) + direction;
  if (slideIndex >= 0 && slideIndex < item.slideCount) {
    return { itemId: item.itemId, slideIndex };
  }
  return getEntryPosition(nonEmptyItems[itemIndex + direction], direction);
}

function getEntryPosition(
  item: ItemSlideCount | undefined,
  direction: 1 | -1,
): SlidePosition | null {
  if (!item) {
    return null;
  }
  return { itemId: item.itemId, slideIndex: direction === 1 ? 0 : item.slideCount - 1 };
}

/** Builds the move to `position`, with the section anchor if the slide belongs to a song. */
export function buildMove(slides: readonly Slide[], position: SlidePosition): LiveMove {
  const { itemId, slideIndex } = position;
  const slide = slides[slideIndex];
  if (!slide?.sectionId) {
    return { itemId, slideIndex };
  }
  const { sectionId, occurrenceIndex, sectionSlideIndex } = slide;
  return { itemId, slideIndex, sectionId, occurrenceIndex, sectionSlideIndex };
}

/**
 * Returns the index in `slides` that `move` refers to, or null if there is no such slide. The
 * section anchor takes precedence over `slideIndex`, and its two indexes are clamped.
 */
export function resolveSlideIndex(
  slides: readonly Slide[],
  move: Omit<LiveMove, 'itemId'>,
): number | null {
  const { slideIndex, sectionId, occurrenceIndex = 0, sectionSlideIndex = 0 } = move;
  if (!sectionId) {
    return slideIndex >= 0 && slideIndex < slides.length ? slideIndex : null;
  }

  const lastMatchIndex = slides
    .map(
      slide =>
        slide.sectionId === sectionId &&
        slide.occurrenceIndex <= occurrenceIndex &&
        slide.sectionSlideIndex <= sectionSlideIndex,
    )
    .lastIndexOf(true);
  return lastMatchIndex === -1 ? null : lastMatchIndex;
}
