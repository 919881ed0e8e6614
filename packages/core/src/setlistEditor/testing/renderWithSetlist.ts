import { act, renderHook } from '@testing-library/react';
import { selectSetlistEntries } from '../../setlist';
import {
  buildSetlistItem,
  buildSong,
  createTestOperator,
  testRoom,
  type TestOperatorOptions,
} from '../../testing';

/** Renders `useHook` with the songs A, B, C and Unplanned. Their titles are also their ids. */
export function renderWithSetlist<Result>(
  useHook: () => Result,
  options: TestOperatorOptions = {},
) {
  const operator = createTestOperator({
    ...options,
    records: {
      songs: ['A', 'B', 'C', 'Unplanned'].map(id => buildSong({ id, title: id, version: 1 })),
      setlistItems: ['A', 'B', 'C'].map((refId, position) =>
        buildSetlistItem({ id: `item-${refId}`, roomId: testRoom.id, refId, position }),
      ),
      ...options.records,
    },
  });
  const { feedback, store, Wrapper } = operator;
  return {
    ...operator,
    ...renderHook(useHook, { wrapper: Wrapper }),
    getSetlistTitles: () => selectSetlistEntries(store.getState()).map(entry => entry.title),
    answerConfirmation: (isConfirmed: boolean) =>
      act(async () => feedback.getState().confirmation!.resolve(isConfirmed)),
    pressUndo: () => act(() => feedback.getState().toast!.action!.onSelect()),
  };
}
