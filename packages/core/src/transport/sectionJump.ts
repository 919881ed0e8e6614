import type { Section } from '../api';
import { selectLivePosition, showSlide } from '../live';
import type { SetlistEntry } from '../setlist';
import type { AppThunk } from '../store';

/**
 * Shows the first slide of the next section of `sectionType` in `entry`. After the last such
 * section it wraps around to the first; it does nothing if `entry` has none.
 */
export function showNextSection(entry: SetlistEntry, sectionType: Section['type']): AppThunk {
  return (dispatch, getState) => {
    const position = selectLivePosition(getState());
    const liveIndex = position?.itemId === entry.item.id ? position.slideIndex : -1;
    const startIndexes = entry.slides.flatMap((slide, index) =>
      slide.sectionType === sectionType && slide.sectionSlideIndex === 0 ? [index] : [],
    );
    const slideIndex = startIndexes.find(index => index > liveIndex) ?? startIndexes[0];
    if (slideIndex !== undefined) {
      dispatch(showSlide(entry.item.id, slideIndex));
    }
  };
}
