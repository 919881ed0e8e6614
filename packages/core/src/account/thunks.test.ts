import { expect, vi } from 'vitest';
import { test } from '../../../../dev/harness/deviceFixtures';
import { saveRecord } from '../records';
import {
  selectAppPhase,
  selectIsVolunteer,
  selectOwnerId,
  selectSession,
  startGuestSession,
} from '../session';
import { selectSetlistEntries } from '../setlist';
import { defineLocalTable } from '../store';
import { selectFailedWrites } from '../sync';
import { joinRoom } from '../team';
import { buildSetlistItem, buildSong } from '../testing';
import { deleteAccount, signOut } from '.';

async function startGuestWithSong(startDevice, { isOffline = false } = {}) {
  const device = Object.assign(await startDevice(), { isOffline });
  const roomId = await device.startAsGuest();
  const song = buildSong();
  device.dispatch(saveRecord('songs', song));
  device.dispatch(saveRecord('setlistItems', buildSetlistItem({ roomId, refId: song.id })));
  if (!isOffline) {
    await device.synchronize();
  }
  return { device, roomId, song };
}

async function revokeSession(server, device) {
  await server.runSql('DELETE FROM sessions WHERE id = $1', [
    device.select(selectSession).sessionId,
  ]);
  device.platform.appLifecycle.emit(true);
  await expect.poll(() => device.select(selectAppPhase)).toBe('welcome');
}

function answerConfirmations(device, isConfirmed) {
  vi.spyOn(device.operator.services.feedback, 'confirm').mockResolvedValue(isConfirmed);
}

test('registers a guest who started offline on first contact', async ({ startDevice }) => {
  const { device, song } = await startGuestWithSong(startDevice, { isOffline: true });
  await device.restart();

  await device.goOnline();

  expect(device.listRecords('songs')).toMatchObject([
    { id: song.id, ownerId: device.select(selectSession).user.id },
  ]);
});

test('a new guest adopts a revoked guest’s records under fresh ids', async ({
  server,
  startDevice,
}) => {
  const { device, song } = await startGuestWithSong(startDevice);
  await revokeSession(server, device);

  await device.dispatch(startGuestSession());
  await device.synchronize();

  expect(device.select(selectSetlistEntries)).toMatchObject([
    { song: { title: song.title, version: 1 } },
  ]);
  expect(device.listRecords('songs')[0].id).not.toBe(song.id);
});

test('a new guest keeps a revoked guest’s refused song', async ({ server, startDevice }) => {
  const { device } = await startGuestWithSong(startDevice);
  device.dispatch(saveRecord('songs', buildSong({ title: 'Refused', key: 'H' })));
  await device.synchronize();
  await revokeSession(server, device);

  await device.dispatch(startGuestSession());
  await device.synchronize();

  expect(device.select(selectFailedWrites)).toMatchObject([{ record: { title: 'Refused' } }]);
});

test('a new guest keeps a revoked guest’s draft', async ({ server, startDevice }) => {
  const { device } = await startGuestWithSong(startDevice);
  const drafts = defineLocalTable('drafts');
  device.dispatch(drafts.setEntry('new', 'Amazing grace'));
  await revokeSession(server, device);

  await device.dispatch(startGuestSession());

  expect(device.select(drafts.selectEntries)).toEqual({ new: 'Amazing grace' });
});

test('a guest whose idle room was removed keeps the songs and names a new room', async ({
  startDevice,
}) => {
  const { device, roomId } = await startGuestWithSong(startDevice);

  await device.operator.services.http.delete(`/rooms/${roomId}`);

  await expect.poll(() => device.select(selectAppPhase)).toBe('nameRoom');
  expect(device.listRecords('songs')).toHaveLength(1);
});

test('sends the unsent writes of a signed-out account at its next sign-in', async ({
  startDevice,
}) => {
  const { device, song } = await startGuestWithSong(startDevice);
  const credentials = await device.signUp();
  device.isOffline = true;
  device.dispatch(saveRecord('songs', { ...song, title: 'Unsent' }));
  device.dispatch(signOut());
  await device.restart();
  device.isOffline = false;

  await device.signIn(credentials);

  expect(device.listRecords('songs')).toMatchObject([{ title: 'Unsent', version: 2 }]);
});

test('an account neither sees nor uploads another account’s data on the device', async ({
  startDevice,
}) => {
  const { device: otherDevice, song: otherSong } = await startGuestWithSong(startDevice);
  const { device } = await startGuestWithSong(startDevice);
  await device.signUp();
  device.isOffline = true;
  device.dispatch(saveRecord('songs', buildSong({ title: 'Unsent' })));
  device.dispatch(signOut());
  device.isOffline = false;

  await device.signIn(await otherDevice.signUp());

  expect(device.listRecords('songs')).toMatchObject([{ id: otherSong.id }]);
});

test.for(['registered', 'unregistered', 'revoked'])(
  'brings the records of a guest who is %s into an existing account',
  async (guestStatus, { server, startDevice }) => {
    const { device: laptop } = await startGuestWithSong(startDevice);
    const credentials = await laptop.signUp();
    const { device: phone } = await startGuestWithSong(startDevice, {
      isOffline: guestStatus === 'unregistered',
    });
    if (guestStatus === 'revoked') {
      await revokeSession(server, phone);
    }
    answerConfirmations(phone, true);
    phone.isOffline = false;

    await phone.signIn(credentials);
    await laptop.synchronize();

    expect(
      ['rooms', 'songs', 'setlistItems'].map(collection => laptop.listRecords(collection).length),
    ).toEqual([2, 2, 2]);
    expect(phone.select(selectFailedWrites)).toEqual([]);
  },
);

test('resumes a guest who declined the transfer', async ({ startDevice }) => {
  const { device: laptop } = await startGuestWithSong(startDevice);
  const { device: phone, song } = await startGuestWithSong(startDevice);
  answerConfirmations(phone, false);
  await phone.signIn(await laptop.signUp());
  phone.dispatch(signOut());

  await phone.dispatch(startGuestSession());

  expect(phone.listRecords('songs')).toMatchObject([{ id: song.id }]);
});

test('deleting the account removes its data from the device', async ({ startDevice }) => {
  const { device } = await startGuestWithSong(startDevice);
  const { password } = await device.signUp();
  const ownerId = device.select(selectOwnerId);

  await device.dispatch(deleteAccount(password));

  expect((await device.platform.storage.getAllKeys()).join()).not.toContain(ownerId);
});

test('an invitation opens its room as a volunteer', async ({ startDevice }) => {
  const { device: laptop, roomId, song } = await startGuestWithSong(startDevice);
  await laptop.signUp();
  const { data: invitation } = await laptop.operator.services.http.post(
    `/rooms/${roomId}/invitations`,
  );
  const phone = await startDevice();

  await phone.dispatch(joinRoom({ code: invitation.code, name: 'Volunteer' }));

  await expect
    .poll(() => phone.select(selectSetlistEntries))
    .toMatchObject([{ song: { id: song.id } }]);
  expect(phone.select(selectIsVolunteer)).toBe(true);
});
