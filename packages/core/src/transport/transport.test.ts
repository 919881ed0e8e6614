import { expect, test } from 'vitest';
import { selectLivePosition, showSlide } from '../live';
import { selectSetlistEntries } from '../setlist';
import { createSection, numberSections } from '../songs';
import { buildSetlistItem, buildSong, createTestOperator, testRoom } from '../testing';
import { selectNextSlideSummary, showNextSection } from '.';

const song = buildSong({
  sections: numberSections([
    createSection({ type: 'verse', text: 'Blessed assurance\n\nHeir of salvation' }),
    createSection({ type: 'chorus', text: 'This is my story\nPraising my Saviour' }),
    createSection({ type: 'verse', text: 'Perfect submission' }),
  ]),
});
const setlistItems = [1, 2].map(position =>
  buildSetlistItem({ roomId: testRoom.id, refId: song.id, position }),
);

function createStoreAt(itemIndex, slideIndex) {
  const { store } = createTestOperator({ records: { songs: [song], setlistItems } });
  store.dispatch(showSlide(setlistItems[itemIndex].id, slideIndex));
  return store;
}

test.each([
  { behaviour: 'skips the rest of the live section', from: 0, type: 'verse', expected: 3 },
  { behaviour: 'wraps around after the last section', from: 3, type: 'chorus', expected: 2 },
  { behaviour: 'stays when the song has no such section', from: 1, type: 'bridge', expected: 1 },
])('a section jump $behaviour', ({ from, type, expected }) => {
  const store = createStoreAt(0, from);

  store.dispatch(showNextSection(selectSetlistEntries(store.getState())[0], type));

  expect(selectLivePosition(store.getState()).slideIndex).toBe(expected);
});

test('describes the next slide by its section and first line', () => {
  const store = createStoreAt(0, 1);

  expect(selectNextSlideSummary(store.getState())).toEqual({
    label: 'Chorus',
    firstLine: 'This is my story',
  });
});

test('describes the next item by its title', () => {
  const store = createStoreAt(0, 3);

  expect(selectNextSlideSummary(store.getState()).label).toBe('Blessed Assurance');
});

test('has no next slide at the end of the setlist', () => {
  const store = createStoreAt(1, 3);

  expect(selectNextSlideSummary(store.getState())).toBeNull();
});
