// @vitest-environment jsdom
import { act, renderHook } from '@testing-library/react';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { selectPendingCount, showSlide } from '../live';
import { collections, deleteRecord } from '../records';
import { changesPulled, selectPendingWrites, writesAcknowledged } from '../sync';
import { buildSetlistItem, buildSong, createTestOperator, testRoom } from '../testing';
import { listSongUses } from './songUseWrites';
import { useRehearsal } from './useRehearsal';

const HOUR_MS = 3_600_000;
const song = buildSong();
const item = buildSetlistItem({ roomId: testRoom.id, refId: song.id });

beforeEach(() => void vi.useFakeTimers({ now: new Date('2026-06-07T19:30:00+01:00') }));
afterEach(() => void vi.useRealTimers());

function renderOfflineOperator() {
  const { store, Wrapper } = createTestOperator({
    records: { songs: [song], setlistItems: [item] },
  });
  const { result } = renderHook(useRehearsal, { wrapper: Wrapper });
  const dispatch = action => act(() => void store.dispatch(action));
  return {
    store,
    isRehearsing: () => result.current.isOn,
    switchRehearsal: isOn => act(() => result.current.setIsOn(isOn)),
    tapSlide: slideIndex => dispatch(showSlide(item.id, slideIndex)),
    listUses: () => listSongUses(selectPendingWrites(store.getState())).map(({ use }) => use),
    acknowledgeWrites() {
      const writes = selectPendingWrites(store.getState());
      dispatch(writesAcknowledged(writes.map(write => ({ write, storedWrites: [] }))));
    },
    pullRoom(room) {
      const records = Object.fromEntries(collections.map(collection => [collection, []]));
      const { user } = store.getState().session.auth;
      dispatch(changesPulled({ ...records, rooms: [room], deletions: [], user, hasMore: false }));
    },
  };
}

test('queues one use a day, with the time of the first tap', () => {
  const { tapSlide, listUses } = renderOfflineOperator();

  tapSlide(0);
  vi.advanceTimersByTime(HOUR_MS);
  tapSlide(1);

  expect(listUses()).toMatchObject([{ songId: song.id, usedAt: '2026-06-07T18:30:00.000Z' }]);
});

test('keeps a queued use, with its room’s details, when the room is deleted', () => {
  const { store, tapSlide, listUses } = renderOfflineOperator();
  tapSlide(0);

  act(() => void store.dispatch(deleteRecord('rooms', testRoom.id)));

  expect(listUses()).toMatchObject([
    { room: { name: testRoom.name, timeZone: testRoom.timeZone } },
  ]);
});

test('queues another use after midnight in the room’s time zone', () => {
  const { tapSlide, listUses } = renderOfflineOperator();

  tapSlide(0);
  vi.setSystemTime('2026-06-08T00:00:00+01:00');
  tapSlide(1);

  expect(listUses()).toHaveLength(2);
});

test('leaves a queued use out of the pending count', () => {
  const { tapSlide, store } = renderOfflineOperator();

  tapSlide(0);

  expect(selectPendingCount(store.getState())).toBe(1);
});

test('queues no use during a rehearsal that was started offline', () => {
  const { switchRehearsal, tapSlide, listUses } = renderOfflineOperator();

  switchRehearsal(true);
  tapSlide(0);

  expect(listUses()).toEqual([]);
});

test('switches rehearsal mode off after three hours', () => {
  const { switchRehearsal, isRehearsing } = renderOfflineOperator();
  switchRehearsal(true);

  act(() => void vi.advanceTimersByTime(3 * HOUR_MS - 1_000));
  expect(isRehearsing()).toBe(true);
  act(() => void vi.advanceTimersByTime(1_000));
  expect(isRehearsing()).toBe(false);
});

test('keeps an unsent switch when the room is pulled', () => {
  const { switchRehearsal, pullRoom, isRehearsing } = renderOfflineOperator();
  switchRehearsal(true);

  pullRoom(testRoom);

  expect(isRehearsing()).toBe(true);
});

test('follows the server once the switch has been sent', () => {
  const { switchRehearsal, acknowledgeWrites, pullRoom, isRehearsing } = renderOfflineOperator();
  switchRehearsal(true);

  acknowledgeWrites();
  pullRoom(testRoom);

  expect(isRehearsing()).toBe(false);
});
