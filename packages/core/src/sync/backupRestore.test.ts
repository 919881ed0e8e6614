import { execa } from 'execa';
import { expect } from 'vitest';
import { test } from '../../../../dev/harness/deviceFixtures';
import { saveRecord } from '../records';
import { selectCurrentRoomId, selectIsGuest } from '../session';
import { buildSetlistItem, buildSong } from '../testing';

/** Dumps the database and returns the function that restores the dump. */
async function createBackup(server) {
  const { stdout: input } = await execa('pg_dump', ['--format=custom', server.databaseUrl], {
    encoding: 'buffer',
    stripFinalNewline: false,
  });
  return async () => {
    await server.process.kill();
    await execa('pg_restore', ['--clean', '--dbname', server.databaseUrl], { input });
    await server.restart();
  };
}

async function saveSong(device, changes) {
  const [song = buildSong()] = device.listRecords('songs');
  device.dispatch(saveRecord('songs', { ...song, ...changes }));
  await device.goOnline();
}

test('uploads the records that a restored server lacks, ahead of the outbox', async ({
  server,
  startAccount,
}) => {
  const [phone, laptop] = await startAccount(2);
  const restoreBackup = await createBackup(server);
  laptop.isOffline = true;
  await saveSong(phone, { title: 'After the backup' });
  const item = buildSetlistItem({
    roomId: phone.select(selectCurrentRoomId),
    refId: phone.listRecords('songs')[0].id,
  });
  phone.isOffline = true;
  phone.dispatch(saveRecord('setlistItems', item));
  await restoreBackup();

  await phone.goOnline();
  await laptop.goOnline();

  expect(laptop.listRecords('songs')).toMatchObject([{ title: 'After the backup' }]);
  expect(laptop.listRecords('setlistItems')).toMatchObject([item]);
});

test('uploads a song edit that the backup lacks', async ({ server, startAccount }) => {
  const [phone, laptop] = await startAccount(2);
  laptop.isOffline = true;
  await saveSong(phone, { title: 'Before the backup' });
  const restoreBackup = await createBackup(server);
  await saveSong(phone, { title: 'After the backup' });
  await restoreBackup();

  await phone.synchronize();
  await laptop.goOnline();

  expect(laptop.listRecords('songs')).toMatchObject([{ title: 'After the backup' }]);
});

function listTitles(device) {
  return device
    .listRecords('songs')
    .map(song => song.title)
    .sort();
}

/** Leaves every device offline, and only `phones` with an edit that the restored server lacks. */
async function loseEditInRestore(server, laptop, phones) {
  await saveSong(laptop, { title: 'Before the backup' });
  laptop.isOffline = true;
  await phones[0].synchronize();
  const restoreBackup = await createBackup(server);
  await saveSong(phones[0], { title: 'After the backup' });
  for (const phone of phones) {
    await phone.synchronize();
    phone.isOffline = true;
  }
  await restoreBackup();
}

test.for([1, 2])(
  'keeps both versions of a song that was edited after the restore (editCount %i)',
  async (editCount, { server, startAccount }) => {
    const [phone, laptop] = await startAccount(2);
    await loseEditInRestore(server, laptop, [phone]);
    for (let editIndex = 0; editIndex < editCount; editIndex += 1) {
      await saveSong(laptop, { title: 'After the restore' });
    }

    await phone.goOnline();

    expect(listTitles(phone)).toEqual(['After the backup (2)', 'After the restore']);
  },
);

test('makes one copy of an edit that two devices recover', async ({ server, startAccount }) => {
  const [phone, tablet, laptop] = await startAccount(3);
  await loseEditInRestore(server, laptop, [phone, tablet]);
  await saveSong(laptop, { title: 'After the restore' });

  await phone.goOnline();
  await tablet.goOnline();

  expect(listTitles(tablet)).toEqual(['After the backup (2)', 'After the restore']);
});

test('applies a queued edit of a lost version to its copy', async ({ server, startAccount }) => {
  const [phone, laptop] = await startAccount(2);
  await loseEditInRestore(server, laptop, [phone]);
  await saveSong(laptop, { title: 'After the restore' });

  await saveSong(phone, { title: 'Queued' });

  expect(listTitles(phone)).toEqual(['After the restore', 'Queued']);
});

test('makes no copy of a version that the backup contains', async ({ server, startAccount }) => {
  const [phone, laptop] = await startAccount(2);
  await loseEditInRestore(server, laptop, [phone]);
  await saveSong(phone, { title: 'After the restore' });

  await laptop.goOnline();

  expect(listTitles(laptop)).toEqual(['After the restore']);
});

test('is a guest again if the backup precedes the sign-up', async ({ server, startDevice }) => {
  const phone = await startDevice();
  await phone.startAsGuest();
  await phone.synchronize();
  const restoreBackup = await createBackup(server);
  await phone.signUp();
  await restoreBackup();

  await phone.synchronize();

  expect(phone.select(selectIsGuest)).toBe(true);
});
