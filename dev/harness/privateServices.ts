import { execa, type Options } from 'execa';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFreePort } from './port';
import { waitUntil } from './waitUntil';

const NOBODY_ID = 65_534;

/** A PostgreSQL or Redis process that belongs to one test, which may therefore stop it. */
export interface PrivateService {
  url: string;
  /** Sends `signal` and resolves when the process has exited. The default is a clean shutdown. */
  stop(signal?: NodeJS.Signals): Promise<void>;
  /** Starts the stopped service on the same port and data directory. */
  start(): Promise<void>;
  /** Stops the service and deletes its data directory. */
  dispose(): Promise<void>;
}

export async function startPrivatePostgres(): Promise<PrivateService> {
  const { stdout: binaryDirectory } = await execa('pg_config', ['--bindir']);
  const directory = await mkdtemp(join(tmpdir(), 'versicle-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : {};
  await chmod(directory, 0o777);
  const options = { cwd: directory, ...user };
  await execa(
    join(binaryDirectory, 'initdb'),
    ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync', 'data'],
    options,
  );
  const port = String(await findFreePort());
  return startService(
    `postgres://postgres@127.0.0.1:${port}/postgres`,
    join(binaryDirectory, 'postgres'),
    ['-D', 'data', '-h', '127.0.0.1', '-p', port, '-k', directory],
    options,
  );
}

/** Redis saves nothing, so it restarts empty. */
export async function startPrivateRedis(): Promise<PrivateService> {
  const port = String(await findFreePort());
  return startService(
    `redis://127.0.0.1:${port}`,
    'redis-server',
    ['--bind', '127.0.0.1', '--port', port, '--save', ''],
    { cwd: await mkdtemp(join(tmpdir(), 'versicle-redis-')) },
  );
}

async function startService(
  url: string,
  binaryPath: string,
  commandArguments: string[],
  options: Pick<Options, 'uid' | 'gid'> & { cwd: string },
): Promise<PrivateService> {
  async function spawnProcess(): Promise<PrivateService['stop']> {
    const subprocess = execa(binaryPath, commandArguments, {
      ...options,
      all: true,
      reject: false,
    });
    let log = '';
    subprocess.all.on('data', chunk => (log += chunk));
    await waitUntil(`${url} accepts connections`, () => {
      if (subprocess.exitCode !== null) {
        throw new Error(`${binaryPath} exited with code ${subprocess.exitCode}: ${log}`);
      }
      return /ready to accept connections/i.test(log);
    });
    return async (signal = 'SIGINT') => {
      subprocess.kill(signal);
      await subprocess;
    };
  }

  const service: PrivateService = {
    url,
    stop: await spawnProcess(),
    async start() {
      service.stop = await spawnProcess();
    },
    async dispose() {
      await service.stop();
      await rm(options.cwd, { recursive: true });
    },
  };
  return service;
}
