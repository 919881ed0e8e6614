import { expect, test } from 'vitest';
import { deleteRecord, saveRecord } from '../records';
import { buildSetlistItem, buildSong, createTestOperator, testRoom } from '../testing';
import {
  selectBlankMode,
  selectCanStep,
  selectLivePosition,
  showSlide,
  stepSlide,
  toggleBlank,
} from '.';

const song = buildSong();
const firstItem = buildSetlistItem({ roomId: testRoom.id, refId: song.id, position: 1 });
const lastItem = buildSetlistItem({ roomId: testRoom.id, refId: song.id, position: 2 });
const records = { songs: [song], setlistItems: [firstItem, lastItem] };

test('highlights a tapped slide before the server confirms it', () => {
  const { store } = createTestOperator({ records, liveUpdate: {} });

  store.dispatch(showSlide(firstItem.id, 2));

  expect(selectLivePosition(store.getState())).toEqual({
    itemId: firstItem.id,
    slideIndex: 2,
    status: 'pending',
  });
});

test('confirms a tapped slide when its update arrives', async () => {
  const { store } = createTestOperator({ records, liveUpdate: {} });

  store.dispatch(showSlide(firstItem.id, 2));

  await expect.poll(() => selectLivePosition(store.getState()).status).toBe('confirmed');
});

test('anchors a move to its section', async () => {
  const { store, sentCommands } = createTestOperator({ records, liveUpdate: {} });

  store.dispatch(showSlide(firstItem.id, 1));

  await expect
    .poll(() => sentCommands[0]?.move)
    .toMatchObject({ sectionId: song.sections[0].id, occurrenceIndex: 0, sectionSlideIndex: 1 });
});

test('sends rapid steps in order, across the end of an item', async () => {
  const { store, sentCommands } = createTestOperator({
    records,
    liveUpdate: { itemId: firstItem.id, slideIndex: 1 },
  });

  store.dispatch(stepSlide(1));
  store.dispatch(stepSlide(1));

  await expect
    .poll(() => sentCommands.map(({ move }) => [move.itemId, move.slideIndex]))
    .toEqual([
      [firstItem.id, 2],
      [lastItem.id, 0],
    ]);
});

test.each([
  ['Back on the first slide', { itemId: firstItem.id, slideIndex: 0 }, -1],
  ['Forward on the last slide', { itemId: lastItem.id, slideIndex: 2 }, 1],
])('disables %s', (_title, liveUpdate, direction) => {
  const { store } = createTestOperator({ records, liveUpdate });

  expect(selectCanStep(store.getState(), direction)).toBe(false);
});

test.each([
  ['a tap on a card ends Black', showSlide(firstItem.id, 0), 'none'],
  ['a second press ends Black', toggleBlank('black'), 'none'],
  ['Forward keeps Black', stepSlide(1), 'black'],
  ['Clear replaces Black', toggleBlank('clear'), 'clear'],
])('%s', (_title, action, expectedMode) => {
  const { store } = createTestOperator({ records });
  store.dispatch(toggleBlank('black'));

  store.dispatch(action);

  expect(selectBlankMode(store.getState())).toBe(expectedMode);
});

test('stays on the chorus when the verse is split offline', () => {
  const { store } = createTestOperator({ records });
  const [verse, chorus] = song.sections;
  store.dispatch(showSlide(firstItem.id, 2));

  store.dispatch(
    saveRecord('songs', {
      ...song,
      sections: [{ ...verse, text: verse.text.replace('\n', '\n\n') }, chorus],
    }),
  );

  expect(selectLivePosition(store.getState()).slideIndex).toBe(3);
});

test('has no position after the live item is removed', () => {
  const { store } = createTestOperator({ records, liveUpdate: { itemId: firstItem.id } });

  store.dispatch(deleteRecord('setlistItems', firstItem.id));

  expect(selectLivePosition(store.getState())).toBeNull();
});
