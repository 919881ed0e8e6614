// @vitest-environment jsdom
import { act, renderHook } from '@testing-library/react';
import { expect, test } from 'vitest';
import { stepSlide } from '../live';
import { deleteRecord } from '../records';
import { buildSetlistItem, buildSong, createTestOperator, testRoom } from '../testing';
import { useViewedEntry } from './useViewedEntry';

const song = buildSong();
const setlistItems = ['first', 'second', 'third'].map((id, position) =>
  buildSetlistItem({ id, position, roomId: testRoom.id, refId: song.id }),
);

function renderViewedEntry(liveItemId) {
  const operator = createTestOperator({
    records: { songs: [song], setlistItems },
    liveUpdate: { itemId: liveItemId },
  });
  const { result } = renderHook(useViewedEntry, { wrapper: operator.Wrapper });
  return {
    getViewedItemId: () => result.current.viewedEntry.item.id,
    openItem: itemId => act(() => result.current.openItem(itemId)),
    receiveMove: itemId => act(() => void operator.receiveLiveUpdate({ itemId })),
    dispatch: action => act(async () => operator.store.dispatch(action)),
  };
}

test('views the first item while nothing is live', () => {
  expect(renderViewedEntry(null).getViewedItemId()).toBe('first');
});

test('follows the live item', () => {
  const { receiveMove, getViewedItemId } = renderViewedEntry('first');

  receiveMove('second');

  expect(getViewedItemId()).toBe('second');
});

test('stays on an opened item when another operator moves', () => {
  const { openItem, receiveMove, getViewedItemId } = renderViewedEntry('first');
  openItem('third');

  receiveMove('second');

  expect(getViewedItemId()).toBe('third');
});

test('follows the live item again after the opened item has been live', () => {
  const { openItem, receiveMove, getViewedItemId } = renderViewedEntry('first');
  openItem('second');

  receiveMove('second');
  receiveMove('third');

  expect(getViewedItemId()).toBe('third');
});

test('returns to the live item when this operator steps', async () => {
  const { openItem, dispatch, getViewedItemId } = renderViewedEntry('second');
  openItem('third');

  await dispatch(stepSlide(1));

  expect(getViewedItemId()).toBe('second');
});

test('returns to the live item when the opened item is removed', async () => {
  const { openItem, dispatch, getViewedItemId } = renderViewedEntry('second');
  openItem('third');

  await dispatch(deleteRecord('setlistItems', 'third'));

  expect(getViewedItemId()).toBe('second');
});
