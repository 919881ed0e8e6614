import { execa } from 'execa';
import { expect } from 'vitest';
import { test } from '../../../../dev/harness/deviceFixtures';
import { saveRecord } from '../records';
import { selectCurrentRoomId } from '../session';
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

test('keeps both edits when a song is edited before and after the restore', async ({
  server,
  startAccount,
}) => {
  const [phone, laptop] = await startAccount(2);
  await saveSong(laptop, { title: 'Before the backup' });
  laptop.isOffline = true;
  await phone.synchronize();
  const restoreBackup = await createBackup(server);
  await saveSong(phone, { title: 'After the backup' });
  phone.isOffline = true;
  await restoreBackup();
  await saveSong(laptop, { title: 'After the restore' });

  await phone.goOnline();

  expect(
    phone
      .listRecords('songs')
      .map(song => song.title)
      .sort(),
  ).toEqual(['After the backup', 'After the restore']);
});
