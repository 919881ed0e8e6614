import { expect, onTestFinished, test, vi } from 'vitest';
import { startFakeSocketServer } from '../../../../dev/fakeSocketServer';
import {
  buildOperatorUpdate,
  buildSetlistItem,
  buildSong,
  createTestOperator,
  testRoom,
} from '../testing';
import {
  selectConnectionStatus,
  selectLivePosition,
  selectLiveUpdate,
  selectPendingCount,
  selectPresence,
  sendLiveCommand,
  showSlide,
  songShownOffline,
  stepSlide,
  toggleBlank,
} from '.';

const song = buildSong();
const item = buildSetlistItem({ roomId: testRoom.id, refId: song.id });
const records = { songs: [song], setlistItems: [item] };

async function connectOperator(serverOptions = {}) {
  const server = await startFakeSocketServer(serverOptions);
  server.update = buildOperatorUpdate({ rev: 5 });
  const operator = createTestOperator({ records, socketServerUrl: server.url });
  const { socket } = operator.services;
  onTestFinished(() => {
    socket.setTarget(null);
    return server.close();
  });
  const pollState = selector => expect.poll(() => selector(operator.store.getState()));
  const setToken = token => socket.setTarget({ serverUrl: server.url, roomId: testRoom.id, token });
  await pollState(selectConnectionStatus).toBe('connected');
  return {
    ...operator,
    server,
    pollState,
    disconnect: () => setToken(null),
    reconnect: () => setToken('token'),
  };
}

test('ignores an update with a lower rev', async () => {
  const { server, store, pollState } = await connectOperator();

  server.emit('live:update', buildOperatorUpdate({ rev: 4 }));
  server.emit('display:presence', { displays: [], followerCount: 1, followerLanguages: {} });

  await pollState(selectPresence).toMatchObject({ followerCount: 1 });
  expect(selectLiveUpdate(store.getState()).rev).toBe(5);
});

test('accepts a lower rev as the first state after connecting', async () => {
  const { server, reconnect, pollState } = await connectOperator();
  server.update = buildOperatorUpdate({ rev: 1 });

  reconnect();

  await pollState(selectLiveUpdate).toMatchObject({ rev: 1 });
});

test.each([
  ['is not acknowledged', null],
  ['finds the database unavailable', { rev: 0, error: { code: 'unavailable', message: '' } }],
])('retries with the same id when a command %s', async (_title, firstAck) => {
  const { server, store, pollState } = await connectOperator();
  vi.spyOn(server, 'handleCommand').mockReturnValueOnce(firstAck);

  store.dispatch(showSlide(item.id, 1));

  await pollState(selectLivePosition).toMatchObject({ slideIndex: 1, status: 'confirmed' });
  expect(server.receivedCommands).toEqual([server.receivedCommands[0], server.receivedCommands[0]]);
});

test('applies the taps of a database outage as one change when it ends', async () => {
  const { server, store, pollState } = await connectOperator();
  const handleCommand = vi
    .spyOn(server, 'handleCommand')
    .mockReturnValue({ rev: 0, error: { code: 'unavailable', message: '' } });
  [1, 2].forEach(slideIndex => store.dispatch(showSlide(item.id, slideIndex)));
  await expect.poll(() => server.receivedCommands.at(-1)?.move.slideIndex).toBe(2);

  handleCommand.mockRestore();

  await pollState(selectLivePosition).toMatchObject({ slideIndex: 2, status: 'confirmed' });
  expect(server.update.rev).toBe(6);
});

test('replays offline taps as one final position and blank state', async () => {
  const { server, store, disconnect, reconnect, pollState } = await connectOperator();
  disconnect();
  [stepSlide(1), stepSlide(1), toggleBlank('black'), stepSlide(1)].forEach(action =>
    store.dispatch(action),
  );

  reconnect();

  await pollState(selectPendingCount).toBe(0);
  expect(server.receivedCommands).toMatchObject([
    { move: { slideIndex: 2 }, blank: 'black', offlineSinceRev: 5 },
  ]);
});

test('counts each offline tap as a waiting change', () => {
  const { store } = createTestOperator({ records });

  [0, 1, 2].forEach(slideIndex => store.dispatch(showSlide(item.id, slideIndex)));

  expect(selectPendingCount(store.getState())).toBe(3);
});

test('follows the colleague and says so when an offline move is superseded', async () => {
  const { server, store, feedback, disconnect, reconnect, pollState } = await connectOperator();
  disconnect();
  store.dispatch(showSlide(item.id, 2));
  server.update = buildOperatorUpdate({ rev: 6, itemId: item.id, slideIndex: 1 });
  server.handleCommand = () => ({ rev: 6, error: { code: 'superseded', message: '' } });

  reconnect();

  await pollState(selectLivePosition).toMatchObject({ slideIndex: 1, status: 'confirmed' });
  expect(feedback.getState().toast.message).toMatch(/Someone else moved the slides/);
});

test('never sends a stage message that was written offline', async () => {
  const { server, store, disconnect, reconnect, pollState } = await connectOperator();
  disconnect();
  await store.dispatch(sendLiveCommand({ stageMessage: 'Repeat chorus' }));
  store.dispatch(toggleBlank('clear'));

  reconnect();

  await pollState(selectPendingCount).toBe(0);
  expect(server.receivedCommands.map(command => command.stageMessage)).toEqual([undefined]);
});

test('detects a link that dies silently', async () => {
  const { server, store } = await connectOperator({ pingInterval: 100, pingTimeout: 1_000 });
  const statuses = [];
  store.subscribe(() => statuses.push(selectConnectionStatus(store.getState())));

  server.stallConnections();

  await expect.poll(() => statuses).toContain('reconnecting');
});

test.each([
  [9_999, 'reconnecting'],
  [10_000, 'offline'],
])('%i ms after a disconnection the status is %s', async (elapsedMs, expectedStatus) => {
  const { store, disconnect } = await connectOperator();
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());

  disconnect();
  vi.advanceTimersByTime(elapsedMs);

  expect(selectConnectionStatus(store.getState())).toBe(expectedStatus);
});

test('keeps an event subscription across a reconnection', async () => {
  const { server, services, reconnect, pollState } = await connectOperator();
  const lines = [];
  services.socket.on('caption:line', line => lines.push(line));
  reconnect();
  await pollState(selectConnectionStatus).toBe('connected');

  server.emit('caption:line', { text: 'Amen' });

  await expect.poll(() => lines).toEqual([{ text: 'Amen' }]);
});

test('reports a song that is shown offline', () => {
  const { store, startListening } = createTestOperator({ records });
  const uses = [];
  startListening({ actionCreator: songShownOffline, effect: action => uses.push(action.payload) });

  store.dispatch(showSlide(item.id, 0));

  expect(uses).toMatchObject([{ roomId: testRoom.id, songId: song.id }]);
});
