// Each check returns null, or one line that says what is wrong and what to do.
import { once } from 'node:events';
import { connect } from 'node:net';
import { createDatabaseIfMissing, databaseUrl, redisUrl } from '../harness';
import { ports } from './urls';

const CONNECT_TIMEOUT_MS = 2_000;
const DEFAULT_REDIS_PORT = 6379;

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect({ host, port });
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function checkDatabase(): Promise<string | null> {
  const url = URL.parse(databaseUrl);
  if (!url?.protocol.startsWith('postgres')) {
    return 'DATABASE_URL is invalid: expected postgres://USER:PASSWORD@HOST:PORT/DATABASE.';
  }
  try {
    await createDatabaseIfMissing(databaseUrl);
    return null;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return `Cannot use PostgreSQL at ${url.host} (${message || code}): start it or set DATABASE_URL.`;
  }
}

export async function checkRedis(): Promise<string | null> {
  const url = URL.parse(redisUrl);
  if (url !== null && (await isListening(url.hostname, Number(url.port || DEFAULT_REDIS_PORT)))) {
    return null;
  }
  return 'Cannot reach Redis: start it or set REDIS_URL. Slides work without it; mail, PDF import, translation and captions do not.';
}

export async function checkPorts(): Promise<string | null> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isListening('127.0.0.1', port)) {
      return `Port ${port} (${name}) is in use: stop the process that is listening on it.`;
    }
  }
  return null;
}
