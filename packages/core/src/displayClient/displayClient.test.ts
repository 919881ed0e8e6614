import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDisplayClient } from './displayClient';

/** Starts a server that issues the pairing codes CODE1, CODE2 and so on, and accepts any token. */
async function startServer({ expiresInSec = 600 } = {}) {
  let codeCount = 0;
  const httpServer = createServer((_request, response) => {
    codeCount += 1;
    response.end(JSON.stringify({ code: `CODE${codeCount}`, expiresInSec, displayToken: 'new' }));
  });
  const sockets = new Server(httpServer);
  await new Promise(resolve => httpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => sockets.close());
  return {
    sockets,
    url: `http://127.0.0.1:${httpServer.address().port}`,
    acceptSocket: () => new Promise(resolve => sockets.once('connection', resolve)),
  };
}

function startClient(serverUrl, { session = null, ...options } = {}) {
  const storage = { read: async () => JSON.stringify(session), write: async () => {} };
  const client = createDisplayClient({ serverUrl, kind: 'browser', storage, ...options });
  onTestFinished(client.stop);
  client.start();
  return client;
}

async function startPairedClient(update, options) {
  const server = await startServer();
  const client = startClient(server.url, { linkToken: 'link', ...options });
  const socket = await server.acceptSocket();
  socket.emit('live:update', { rev: 5, role: 'main', ...update });
  await vi.waitUntil(() => client.getState().phase === 'paired', 10_000);
  return { server, client, socket };
}

test('renews the pairing code when it expires', async () => {
  const client = startClient((await startServer({ expiresInSec: 0.01 })).url);

  await expect.poll(() => client.getState().pairing?.code).toMatch(/^CODE(?!1$)/);
});

test('ignores an update with a lower rev', async () => {
  const { client, socket } = await startPairedClient();

  socket.emit('live:update', { rev: 4 });
  socket.emit('stage:message', { text: 'Last time' });

  await expect
    .poll(() => client.getState().output.update)
    .toMatchObject({ rev: 5, stageMessage: 'Last time' });
});

test('accepts a lower rev after reconnecting', async () => {
  const { server, client, socket } = await startPairedClient();

  socket.disconnect();
  (await server.acceptSocket()).emit('live:update', { rev: 1 });

  await expect.poll(() => client.getState().output.update.rev).toBe(1);
});

test('keeps its token when the server is temporarily unavailable', async () => {
  const server = await startServer();
  const refusals = [Object.assign(new Error('refused'), { data: { code: 'unavailable' } })];
  server.sockets.use((_socket, next) => next(refusals.pop()));

  startClient(server.url, { linkToken: 'link' });

  expect((await server.acceptSocket()).handshake.auth).toEqual({ displayToken: 'link' });
});

test.each([
  ['browser', 'main', 'pairing'],
  ['browser', 'stream', 'revoked'],
  ['tv', 'stream', 'pairing'],
])('moves an unpaired %s with the %s role to the %s phase', async (kind, role, expectedPhase) => {
  const { client, socket } = await startPairedClient({ role }, { kind });

  socket.emit('session:end', { reason: 'unpaired' });

  await expect.poll(() => client.getState().phase).toBe(expectedPhase);
});

test('shows the stored slide when it starts without a server', async () => {
  const server = await startServer();
  // The port stays bound, because a server of another test could take a free one.
  server.sockets.httpServer.on('connection', connection => connection.destroy());
  const update = { rev: 3, role: 'main', slide: { text: 'Amen' } };

  const client = startClient(server.url, { session: { token: 'stored', pairing: null, update } });

  await expect.poll(() => client.getState().output).toMatchObject({ update, isOffline: true });
});

test('reports blocked sound to the server', async () => {
  const { client, socket } = await startPairedClient();
  const statuses = [];
  socket.on('display:status', status => statuses.push(status));

  client.setSoundBlocked(true);

  await expect.poll(() => statuses.at(-1)).toEqual({ soundBlocked: true });
});
