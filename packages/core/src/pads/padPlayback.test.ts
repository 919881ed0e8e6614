import { expect, onTestFinished, test, vi } from 'vitest';
import { showSlide, socketDisconnected } from '../live';
import { buildSetlistItem, buildSong, buildTimer, createTestOperator, testRoom } from '../testing';
import { startPadPlayback } from './padPlayback';
import { createPadPlayer } from './padPlayer';
import { padChanged, selectUnsentPadChange } from './padState';

vi.mock('./padPlayer');

const playingPad = { key: 'D', playing: true, fadeSec: 4, volume: 0.7, deviceId: 'phone' };
const records = {
  songs: [buildSong({ id: 'in-d', key: 'D' }), buildSong({ id: 'keyless', key: '' })],
  timers: [buildTimer({ id: 'timer' })],
  setlistItems: [
    { id: 'song', refId: 'in-d' },
    { id: 'transposed', refId: 'in-d', keyOverride: 'E' },
    { id: 'timer', refId: 'timer', kind: 'timer' },
    { id: 'keyless', refId: 'keyless' },
  ].map((item, position) => buildSetlistItem({ ...item, position, roomId: testRoom.id })),
};

async function startPlayingPad() {
  const player = { applySound: vi.fn(), closeOutput: vi.fn() };
  vi.mocked(createPadPlayer).mockReturnValue(player);
  const operator = createTestOperator({ records, liveUpdate: { itemId: 'song', pad: playingPad } });
  onTestFinished(startPadPlayback(operator));
  const changePad = change => operator.store.dispatch(padChanged({ roomId: testRoom.id, change }));
  changePad({ playing: true, deviceId: 'phone' });
  await expect.poll(() => selectUnsentPadChange(operator.store.getState())).toBeNull();
  return { ...operator, changePad, getSound: () => player.applySound.mock.lastCall[0] };
}

test.each([
  ['the live song’s key', 'song', 'D'],
  ['this week’s key', 'transposed', 'E'],
  ['the last song’s key during another kind of item', 'timer', 'D'],
  ['nothing for a song without a key', 'keyless', null],
])('plays %s', async (_description, itemId, key) => {
  const { store, getSound } = await startPlayingPad();

  store.dispatch(showSlide(itemId, 0));

  expect(getSound()).toMatchObject({ isOn: true, key });
});

test('stops when another device takes the pad', async () => {
  const { receiveLiveUpdate, getSound } = await startPlayingPad();

  receiveLiveUpdate({ pad: { ...playingPad, deviceId: 'laptop' } });

  expect(getSound().isOn).toBe(false);
});

test('keeps the key of a song that was shown offline', async () => {
  const { store, getSound } = await startPlayingPad();
  store.dispatch(socketDisconnected());

  store.dispatch(showSlide('transposed', 0));
  store.dispatch(showSlide('timer', 0));

  expect(getSound()).toMatchObject({ isOn: true, key: 'E' });
});

test('can be switched off while offline', async () => {
  const { store, changePad, getSound } = await startPlayingPad();
  store.dispatch(socketDisconnected());

  changePad({ playing: false });

  expect(getSound().isOn).toBe(false);
});

test('sends offline changes as one command after reconnecting', async () => {
  const { store, changePad, receiveLiveUpdate, sentCommands } = await startPlayingPad();
  store.dispatch(socketDisconnected());
  changePad({ volume: 0.2 });
  changePad({ fadeSec: 8 });

  receiveLiveUpdate();

  await expect
    .poll(() => sentCommands.slice(1))
    .toMatchObject([{ pad: { volume: 0.2, fadeSec: 8 } }]);
});
