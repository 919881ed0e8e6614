// @vitest-environment jsdom
import { act } from '@testing-library/react';
import { describe, expect, test } from 'vitest';
import { MAX_ITEM_COUNT } from '../setlist';
import { renderWithSetlist } from './testing/renderWithSetlist';
import { useSetlist } from './useSetlist';

async function removeSecondEntry(options = {}) {
  const context = renderWithSetlist(useSetlist, options);
  const { entries, removeEntry } = context.result.current;
  await act(async () => void removeEntry(entries[1]!));
  return context;
}

describe('useSetlist', () => {
  const liveUpdate = { itemId: 'item-B' };

  test('removes an item that is not live without asking', async () => {
    expect((await removeSecondEntry()).getSetlistTitles()).toEqual(['A', 'C']);
  });

  test('restores a removed item at its index on Undo', async () => {
    const { pressUndo, getSetlistTitles } = await removeSecondEntry();
    pressUndo();
    expect(getSetlistTitles()).toEqual(['A', 'B', 'C']);
  });

  test('keeps the live item when its removal is not confirmed', async () => {
    const { answerConfirmation, getSetlistTitles } = await removeSecondEntry({ liveUpdate });
    await answerConfirmation(false);
    expect(getSetlistTitles()).toEqual(['A', 'B', 'C']);
  });

  test('tells the server that removing the live item was confirmed', async () => {
    const { answerConfirmation, store } = await removeSecondEntry({ liveUpdate });
    await answerConfirmation(true);
    expect(store.getState().outbox.writes).toMatchObject([
      { recordId: 'item-B', confirmedLiveItemId: 'item-B' },
    ]);
  });

  test('refuses items beyond the limit', () => {
    const { result, feedback, getSetlistTitles } = renderWithSetlist(useSetlist);
    result.current.addItems(Array(MAX_ITEM_COUNT - 2).fill({ kind: 'song', refId: 'A' }));
    expect(getSetlistTitles()).toHaveLength(3);
    expect(feedback.getState().toast?.message).toContain('up to 500 items');
  });

  test('keeps the identity of the entries that an update does not affect', () => {
    const { result } = renderWithSetlist(useSetlist);
    const [first, second] = result.current.entries;
    act(() => result.current.updateItem({ ...second!.item, keyOverride: 'E' }));
    expect(result.current.entries[0]).toBe(first);
  });
});
