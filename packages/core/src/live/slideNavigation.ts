import { createSelector } from '@reduxjs/toolkit';
import type { LiveMove } from '../api';
import { selectSetlistEntries } from '../setlist';
import {
  buildMove,
  findAdjacentPosition,
  remapSlideIndex,
  type Slide,
  type SlidePosition,
} from '../slides';
import type { AppThunk, RootState } from '../store/types';
import { queueNavigation } from './commands';
import { positionRemapped } from './navigationSlice';
import { selectLivePosition } from './selectors';

export type StepDirection = 1 | -1;

const selectSlideCounts = createSelector(selectSetlistEntries, entries =>
  entries.map(({ item, slides }) => ({ itemId: item.id, slideCount: slides.length })),
);

function selectItemSlides(state: RootState, itemId: string): Slide[] | undefined {
  return selectSetlistEntries(state).find(entry => entry.item.id === itemId)?.slides;
}

function selectMove(state: RootState, position: SlidePosition): LiveMove {
  return buildMove(selectItemSlides(state, position.itemId) ?? [], position);
}

function selectAdjacentPosition(state: RootState, direction: StepDirection): SlidePosition | null {
  return findAdjacentPosition(selectSlideCounts(state), selectLivePosition(state), direction);
}

/** Whether Forward (`direction` 1) or Back (-1) has a slide to go to. */
export function selectCanStep(state: RootState, direction: StepDirection): boolean {
  return selectAdjacentPosition(state, direction) !== null;
}

/** Handles a tap on a slide card, which also ends Clear or Black. */
export function showSlide(itemId: string, slideIndex: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      queueNavigation({ move: selectMove(getState(), { itemId, slideIndex }), blank: 'none' }),
    );
  };
}

/** Sends an absolute move, so that two operators who step together move one slide. */
export function stepSlide(direction: StepDirection): AppThunk {
  return (dispatch, getState) => {
    const position = selectAdjacentPosition(getState(), direction);
    if (position !== null) {
      dispatch(queueNavigation({ move: selectMove(getState(), position) }));
    }
  };
}

/** Keeps the position on the same words after a local edit, as the server does once it has it. */
export function remapLivePosition(previousState: RootState): AppThunk {
  return (dispatch, getState) => {
    const position = selectLivePosition(getState());
    if (position === null) {
      return;
    }
    const previousSlides = selectItemSlides(previousState, position.itemId);
    const slides = selectItemSlides(getState(), position.itemId);
    if (previousSlides === undefined || slides === previousSlides) {
      return;
    }
    const slideIndex = slides && remapSlideIndex(previousSlides, slides, position.slideIndex);
    dispatch(
      positionRemapped(
        slideIndex == null ? null : selectMove(getState(), { ...position, slideIndex }),
      ),
    );
  };
}
