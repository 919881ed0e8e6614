import { joinRoom } from '../dev/harness/liveRoom';
import { createHymn, expect, seedRoom, test } from './support';

test('another user’s ids give 404', async ({ server }) => {
  const song = createHymn('Amazing Grace');
  const { room, items } = await seedRoom(server.url, [song]);
  const otherUser = await seedRoom(server.url, []);

  for (const path of [
    `/rooms/${room.id}`,
    `/rooms/${room.id}/live`,
    `/songs/${song.id}`,
    `/setlist-items/${items[0].id}`,
  ]) {
    await expect(otherUser.sendRequest('GET', path)).rejects.toThrow('status 404');
  }
});

test('a display’s token cannot command its room', async ({ server }) => {
  const { room, items, sendRequest, createDisplayLink } = await seedRoom(server.url, [
    createHymn('Amazing Grace'),
  ]);
  const link = await createDisplayLink('main');
  const { socket } = await joinRoom(server.url, { displayToken: link.url.split('#token=')[1] });

  const acknowledgement = await socket.emitWithAck('live:command', {
    id: crypto.randomUUID(),
    move: { itemId: items[0].id, slideIndex: 0 },
  });
  socket.close();

  expect(acknowledgement.error.code).toBe('forbidden');
  expect(await sendRequest('GET', `/rooms/${room.id}/live`)).toMatchObject({ itemId: null });
});
