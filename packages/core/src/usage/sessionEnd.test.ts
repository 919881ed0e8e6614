import { describe, expect } from 'vitest';
import { test as deviceTest } from '../../../../dev/harness/deviceFixtures';
import { signOut } from '../account';
import { songShownOffline } from '../live/offlineUsage';
import { deleteRecord, saveRecord } from '../records';
import { selectAppPhase, selectCurrentRoomId, selectSession, startGuestSession } from '../session';
import { settingsChanged } from '../settings';
import { joinRoom } from '../team';
import { buildSong } from '../testing';

const reportWithOneUse = [{ title: 'Amazing Grace', useCount: 1 }];

/** `guest` has one song, `owner` is that guest after signing up, and `volunteer` is in its room. */
const test = deviceTest.extend({
  guest: async ({ startDevice }, provide) => {
    const guest = await startDevice();
    await guest.startAsGuest();
    guest.dispatch(saveRecord('songs', buildSong({ title: 'Amazing Grace' })));
    await guest.synchronize();
    await provide(guest);
  },
  owner: async ({ guest }, provide) => {
    await guest.signUp();
    await provide(guest);
  },
  volunteer: async ({ owner, startDevice }, provide) => {
    const volunteer = await startDevice();
    await inviteVolunteer(owner, volunteer);
    await provide(volunteer);
  },
});

async function inviteVolunteer(owner, volunteer) {
  const path = `/rooms/${owner.select(selectCurrentRoomId)}/invitations`;
  const { data: invitation } = await owner.operator.services.http.post(path);
  await volunteer.dispatch(joinRoom({ code: invitation.code, name: 'Volunteer' }));
  await volunteer.synchronize();
}

function showSongOffline(device) {
  device.isOffline = true;
  device.dispatch(
    songShownOffline({
      roomId: device.select(selectCurrentRoomId),
      songId: device.listRecords('songs')[0].id,
      shownAt: new Date().toISOString(),
    }),
  );
}

function reconnectDevice(device) {
  device.isOffline = false;
  device.platform.connectivity.emit(true);
}

async function revokeSession(server, device) {
  const { sessionId } = device.select(selectSession);
  await server.runSql('DELETE FROM sessions WHERE id = $1', [sessionId]);
  reconnectDevice(device);
  await expect.poll(() => device.select(selectAppPhase)).toBe('welcome');
}

async function fetchReportRows(device) {
  const params = { from: '2000-01-01', to: '2999-12-31' };
  const { data: report } = await device.operator.services.http.get('/usage-report', { params });
  return report.rows;
}

describe('a volunteer’s offline use is logged', () => {
  test('after the owner removes them', async ({ owner, volunteer }) => {
    showSongOffline(volunteer);
    const { sessionId } = volunteer.select(selectSession);
    await owner.operator.services.http.delete(`/volunteers/${sessionId}`);

    reconnectDevice(volunteer);

    await expect.poll(() => fetchReportRows(owner)).toMatchObject(reportWithOneUse);
  });

  test('after the owner deletes the room', async ({ owner, volunteer }) => {
    showSongOffline(volunteer);
    owner.dispatch(deleteRecord('rooms', owner.select(selectCurrentRoomId)));
    await owner.synchronize();

    reconnectDevice(volunteer);

    await expect.poll(() => fetchReportRows(owner)).toMatchObject(reportWithOneUse);
  });

  test('after they leave offline and restart the app', async ({ owner, volunteer }) => {
    showSongOffline(volunteer);
    volunteer.dispatch(signOut());
    volunteer.stop();
    volunteer.isOffline = false;

    await volunteer.restart();

    await expect.poll(() => fetchReportRows(owner)).toMatchObject(reportWithOneUse);
  });

  test('after they leave offline and start as a guest', async ({ owner, volunteer }) => {
    showSongOffline(volunteer);
    volunteer.dispatch(signOut());
    await volunteer.startAsGuest();

    reconnectDevice(volunteer);

    await expect.poll(() => fetchReportRows(owner)).toMatchObject(reportWithOneUse);
  });

  test('after they sign in without leaving', async ({ owner, volunteer, startDevice }) => {
    const otherDevice = await startDevice();
    await otherDevice.startAsGuest();
    const credentials = await otherDevice.signUp();
    showSongOffline(volunteer);
    volunteer.operator.services.sync.stop();
    volunteer.isOffline = false;

    await volunteer.signIn(credentials);

    await expect.poll(() => fetchReportRows(owner)).toMatchObject(reportWithOneUse);
  });

  test('on its own server after the address changes', async ({ server, owner, volunteer }) => {
    showSongOffline(volunteer);
    volunteer.dispatch(signOut());
    volunteer.dispatch(settingsChanged({ customServerUrl: `${server.url}/other-server` }));

    reconnectDevice(volunteer);

    await expect.poll(() => fetchReportRows(owner)).toMatchObject(reportWithOneUse);
  });
});

test('the device forgets a volunteer’s token once the uses are sent', async ({ volunteer }) => {
  const { token } = volunteer.select(selectSession);
  const { storage } = volunteer.platform;
  showSongOffline(volunteer);
  volunteer.dispatch(signOut());

  reconnectDevice(volunteer);

  await expect
    .poll(async () => JSON.stringify(await storage.getMany(await storage.getAllKeys())))
    .not.toContain(token);
});

test('a new invitation does not restore a use that was removed', async ({
  server,
  owner,
  volunteer,
}) => {
  showSongOffline(volunteer);
  volunteer.dispatch(signOut());
  reconnectDevice(volunteer);
  await expect.poll(() => fetchReportRows(owner)).toHaveLength(1);
  await server.runSql('DELETE FROM usage_logs');

  await inviteVolunteer(owner, volunteer);

  expect(await fetchReportRows(owner)).toEqual([]);
});

test('a volunteer’s unsent edit is sent after a new invitation', async ({ owner, volunteer }) => {
  showSongOffline(volunteer);
  volunteer.dispatch(
    saveRecord('songs', { ...volunteer.listRecords('songs')[0], title: 'Edited' }),
  );
  volunteer.dispatch(signOut());
  reconnectDevice(volunteer);

  await inviteVolunteer(owner, volunteer);
  await owner.synchronize();

  expect(owner.listRecords('songs')).toMatchObject([{ title: 'Edited' }]);
});

test('a revoked account’s offline use is logged at its next sign-in', async ({
  server,
  guest: device,
}) => {
  const credentials = await device.signUp();
  showSongOffline(device);
  await revokeSession(server, device);

  await device.signIn(credentials);

  expect(await fetchReportRows(device)).toMatchObject(reportWithOneUse);
});

test('a revoked guest’s offline use is logged for the new guest’s copy of the song', async ({
  server,
  guest: device,
}) => {
  showSongOffline(device);
  await revokeSession(server, device);

  await device.dispatch(startGuestSession());
  await device.synchronize();

  expect(await fetchReportRows(device)).toMatchObject([
    { songIds: [device.listRecords('songs')[0].id], useCount: 1 },
  ]);
});
