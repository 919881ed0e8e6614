import { jest } from '@jest/globals';

type Listener = (payload?: unknown) => void;

function createFakeSocket(serverUrl: string, { auth }: { auth: { displayToken: string } }) {
  const listeners = new Map<string, Listener>();
  const sentEvents: { name: string; payload: unknown }[] = [];
  return {
    serverUrl,
    auth,
    sentEvents,
    active: true,
    on: (name: string, listener: Listener) => listeners.set(name, listener),
    off: () => listeners.clear(),
    emit: (name: string, payload: unknown) => sentEvents.push({ name, payload }),
    disconnect: () => {},
    receive: (name: string, payload?: unknown) => listeners.get(name)?.(payload),
  };
}

const mockOpenSocket = jest.fn(createFakeSocket);
jest.mock('socket.io-client', () => ({
  io: (...parameters: Parameters<typeof createFakeSocket>) => mockOpenSocket(...parameters),
}));

/** Replaces fetch and Socket.IO with a server that issues the codes CODE0001, CODE0002 and so on. */
export function installFakeServer() {
  let codeCount = 0;
  const server = {
    isReachable: true,
    getSocket: () =>
      mockOpenSocket.mock.results.at(-1)?.value as ReturnType<typeof createFakeSocket>,
  };

  function createPairingCode() {
    codeCount += 1;
    const code = `CODE000${codeCount}`;
    return {
      code,
      url: `/app/pair#${code}`,
      expiresInSec: 600,
      displayToken: `token-${codeCount}`,
    };
  }

  globalThis.fetch = async url => {
    if (!server.isReachable) {
      throw new TypeError('Network request failed');
    }
    const body = String(url).endsWith('/pairing-codes') ? createPairingCode() : { version: '1' };
    return { ok: true, json: async () => body } as Response;
  };
  return server;
}
