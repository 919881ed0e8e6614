import { expect, test, vi } from 'vitest';
import { selectLivePosition, showSlide } from '../live';
import { recordSelectors, saveRecord, saveRecords } from '../records';
import { createRoom, openRoom } from '../rooms';
import { selectCurrentRoom, startGuestSession } from '../session';
import { createOperator, defineLocalTable } from '../store';
import { selectPendingWrites } from '../sync';
import { buildSetlistItem, buildSong, createFakePlatform, createMemoryStorage } from '../testing';
import { DEVICE_KEY } from './storageFormat';

const drafts = defineLocalTable<string>('drafts');

async function loadOperator(storage) {
  const operator = createOperator(createFakePlatform({ storage }));
  await operator.services.persistor.load(new AbortController().signal);
  return operator;
}

async function startGuest() {
  const storage = createMemoryStorage();
  const { store, services } = await loadOperator(storage);
  await store.dispatch(startGuestSession());
  const room = store.dispatch(createRoom('Sunday AM'));
  await services.persistor.flush();

  async function loadStoredState() {
    await services.persistor.flush();
    return (await loadOperator(storage)).store.getState();
  }

  return { ...services, storage, store, room, loadStoredState };
}

test('reopens the last room', async () => {
  const { store, room, loadStoredState } = await startGuest();
  store.dispatch(createRoom('Youth'));

  store.dispatch(openRoom(room.id));

  expect(selectCurrentRoom(await loadStoredState())).toEqual(room);
});

test('opens a device whose stored value has no final uses', async () => {
  const { store, storage, loadStoredState } = await startGuest();
  const { session, settings, outbox } = store.getState();

  await storage.setMany({ [DEVICE_KEY]: JSON.stringify({ session, settings }) });

  expect(await loadStoredState()).toMatchObject({ session, outbox, finalUses: [] });
});

test('restores the order of the outbox, whatever the order of the keys', async () => {
  const { store, storage, loadStoredState } = await startGuest();
  const { getAllKeys } = storage;
  storage.getAllKeys = async () => (await getAllKeys()).reverse();

  store.dispatch(saveRecords('songs', [buildSong(), buildSong(), buildSong()]));

  expect(selectPendingWrites(await loadStoredState())).toEqual(
    selectPendingWrites(store.getState()),
  );
});

test('writes one key for one change', async () => {
  const { store, storage, persistor } = await startGuest();
  const setMany = vi.spyOn(storage, 'setMany');

  store.dispatch(saveRecord('songs', buildSong()));
  await persistor.flush();

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toHaveLength(1);
});

test('keeps a deletion when the app stops before the key is removed', async () => {
  const { store, storage, persistor, loadStoredState } = await startGuest();
  store.dispatch(drafts.setEntry('song/1', 'Amazing grace'));
  await persistor.flush();
  storage.removeMany = async () => {};

  store.dispatch(drafts.removeEntry('song/1'));

  expect(drafts.selectEntries(await loadStoredState())).toEqual({});
});

test('restores a local table', async () => {
  const { store, loadStoredState } = await startGuest();

  store.dispatch(drafts.setEntry('song/1', 'Amazing grace'));

  expect(drafts.selectEntries(await loadStoredState())).toEqual({ 'song/1': 'Amazing grace' });
});

test('resumes at the slide that was tapped offline', async () => {
  const { store, room, loadStoredState } = await startGuest();
  const song = buildSong();
  const item = buildSetlistItem({ roomId: room.id, refId: song.id });
  store.dispatch(saveRecord('songs', song));
  store.dispatch(saveRecord('setlistItems', item));

  store.dispatch(showSlide(item.id, 2));

  expect(selectLivePosition(await loadStoredState())).toEqual({
    itemId: item.id,
    slideIndex: 2,
    status: 'notSent',
  });
});

test('repeats a failed storage write with the next flush', async () => {
  const { store, storage, loadStoredState } = await startGuest();
  vi.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('disk is full'));

  store.dispatch(saveRecord('songs', buildSong()));

  expect(recordSelectors.songs.selectAll(await loadStoredState())).toHaveLength(1);
});

test('warns when storage cannot be written', async () => {
  const { store, storage, persistor, feedback } = await startGuest();
  vi.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk is full'));

  store.dispatch(saveRecord('songs', buildSong()));
  await persistor.flush();

  expect(feedback.getState().toast.message).toMatch(/Free up some space/);
});
