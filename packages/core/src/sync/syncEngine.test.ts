import { AxiosError } from 'axios';
import { expect } from 'vitest';
import { test } from '../../../../dev/harness/deviceFixtures';
import { selectIsConnected, selectLiveUpdate, showSlide } from '../live';
import { deleteRecord, saveRecord, saveRecords } from '../records';
import { selectCurrentRoomId } from '../session';
import { buildSetlistItem, buildSong } from '../testing';
import { selectFailedWrites, selectPendingWrites } from '.';

function listTitles(device) {
  return device
    .listRecords('songs')
    .map(song => song.title)
    .sort();
}

/** Saves a song on the first device and returns it as all `devices` then have it. */
async function shareSong(devices) {
  // Connecting restarts the sync engine, whose pull would consume a fault that a test injects.
  for (const device of devices) {
    await expect.poll(() => device.select(selectIsConnected)).toBe(true);
  }
  devices[0].dispatch(saveRecord('songs', buildSong({ title: 'Original' })));
  for (const device of devices) {
    await device.synchronize();
  }
  return devices[0].listRecords('songs')[0];
}

test('delivers a change to another device without being asked', async ({ startAccount }) => {
  const [phone, laptop] = await startAccount(2);

  phone.dispatch(saveRecord('songs', buildSong({ title: 'New' })));

  await expect.poll(() => listTitles(laptop)).toEqual(['New']);
});

test('applies a write once when its response is lost', async ({ startAccount }) => {
  const [phone] = await startAccount(1);
  const song = await shareSong([phone]);
  phone.nextFaults = ['dropResponse'];
  phone.dispatch(saveRecord('songs', { ...song, title: 'Edited' }));

  await expect.poll(() => phone.select(selectPendingWrites)).toEqual([]);

  expect(phone.listRecords('songs')).toMatchObject([
    { title: 'Edited', version: song.version + 1 },
  ]);
});

test('rebases queued edits of one song on each other', async ({ startAccount }) => {
  const [phone] = await startAccount(1);
  const song = await shareSong([phone]);
  phone.isOffline = true;
  ['First', 'Second', 'Third'].forEach(title =>
    phone.dispatch(saveRecord('songs', { ...song, title })),
  );

  await phone.goOnline();

  expect(listTitles(phone)).toEqual(['Third']);
});

test('makes no conflict copy when an open editor saves twice', async ({ startAccount }) => {
  const [phone] = await startAccount(1);
  const song = await shareSong([phone]);

  for (const title of ['First', 'Second']) {
    phone.dispatch(saveRecord('songs', { ...song, title }));
    await phone.synchronize();
  }

  expect(listTitles(phone)).toEqual(['Second']);
});

async function editOnBothDevices(phone, laptop) {
  const song = await shareSong([phone, laptop]);
  phone.isOffline = true;
  ['Phone draft', 'Phone'].forEach(title =>
    phone.dispatch(saveRecord('songs', { ...song, title })),
  );
  laptop.dispatch(saveRecord('songs', { ...song, title: 'Laptop' }));
  await laptop.synchronize();
  await phone.goOnline();
}

test('saves conflicting edits as one copy', async ({ startAccount }) => {
  const [phone, laptop] = await startAccount(2);

  await editOnBothDevices(phone, laptop);

  expect(listTitles(phone)).toEqual(['Laptop', 'Phone']);
});

test('tells the user about a conflict copy', async ({ startAccount }) => {
  const [phone, laptop] = await startAccount(2);

  await editOnBothDevices(phone, laptop);

  expect(phone.operator.services.feedback.getState().toast.message).toMatch(/saved as a copy/);
});

test('keeps a refused write and sends the writes behind it', async ({ startAccount }) => {
  const [phone] = await startAccount(1);
  const invalidSong = buildSong({ title: '' });

  phone.dispatch(saveRecords('songs', [invalidSong, buildSong({ title: 'Valid' })]));
  await phone.synchronize();

  expect(phone.select(selectFailedWrites)).toMatchObject([
    { record: invalidSong, error: { code: 'validation_failed' } },
  ]);
  expect(listTitles(phone)).toEqual(['Valid']);
});

test('drops a setlist item whose song was deleted meanwhile', async ({ startAccount }) => {
  const [phone, laptop] = await startAccount(2);
  const song = await shareSong([phone, laptop]);
  phone.isOffline = true;
  phone.dispatch(
    saveRecord(
      'setlistItems',
      buildSetlistItem({ roomId: phone.select(selectCurrentRoomId), refId: song.id }),
    ),
  );
  laptop.dispatch(deleteRecord('songs', song.id));
  await laptop.synchronize();

  await phone.goOnline();

  expect(phone.listRecords('setlistItems')).toEqual([]);
  expect(phone.select(selectFailedWrites)).toEqual([]);
});

test('sends an awaited record ahead of a large import', async ({ startAccount }) => {
  const [phone] = await startAccount(1);
  const awaitedSong = buildSong();
  phone.dispatch(
    saveRecords('songs', [...Array.from({ length: 50 }, () => buildSong()), awaitedSong]),
  );

  await phone.operator.services.sync.waitForRecords([awaitedSong.id]);

  const pendingIds = phone.select(selectPendingWrites).map(write => write.recordId);
  expect(pendingIds).not.toContain(awaitedSong.id);
  expect(pendingIds.length).toBeGreaterThanOrEqual(49);
});

test('receives another device’s edit during an endless import', async ({ startAccount }) => {
  const [phone, laptop] = await startAccount(2);
  const song = await shareSong([phone, laptop]);
  phone.operator.services.http.interceptors.response.use(response => {
    phone.dispatch(saveRecord('songs', buildSong()));
    return response;
  });
  phone.dispatch(saveRecord('songs', buildSong()));

  laptop.dispatch(saveRecord('songs', { ...song, title: 'Edited' }));

  await expect.poll(() => listTitles(phone)).toContain('Edited');
});

test('replaces a retried write’s outdated result with the later edit', async ({ startAccount }) => {
  const [phone, laptop] = await startAccount(2);
  const song = await shareSong([phone, laptop]);
  phone.isOffline = true;
  phone.nextFaults = ['dropResponse'];
  phone.dispatch(saveRecord('songs', { ...song, title: 'Phone' }));
  await expect.poll(() => listTitles(laptop)).toEqual(['Phone']);
  laptop.dispatch(saveRecord('songs', { ...laptop.listRecords('songs')[0], title: 'Laptop' }));
  await laptop.synchronize();

  await phone.goOnline();

  expect(listTitles(phone)).toEqual(['Laptop']);
});

test('sends the outbox on a link that is too slow for a large page', async ({ startAccount }) => {
  const [phone, laptop] = await startAccount(2);
  const importedSongs = Array.from({ length: 30 }, () => buildSong());
  phone.isOffline = true;
  laptop.dispatch(saveRecords('songs', importedSongs));
  await laptop.synchronize();
  phone.operator.services.http.interceptors.response.use(response => {
    if (response.data.songs?.length >= importedSongs.length) {
      throw new AxiosError('injected timeout', AxiosError.ETIMEDOUT);
    }
    return response;
  });

  phone.isOffline = false;
  phone.dispatch(saveRecord('songs', buildSong({ title: 'Queued' })));

  await expect.poll(() => listTitles(laptop)).toContain('Queued');
});

test('shows a new setlist item whose first request was dropped', async ({ startAccount }) => {
  const [phone] = await startAccount(1);
  const song = await shareSong([phone]);
  const item = buildSetlistItem({ roomId: phone.select(selectCurrentRoomId), refId: song.id });
  phone.nextFaults = ['dropRequest'];

  phone.dispatch(saveRecord('setlistItems', item));
  phone.dispatch(showSlide(item.id, 0));

  await expect.poll(() => phone.select(selectLiveUpdate).itemId).toBe(item.id);
});
