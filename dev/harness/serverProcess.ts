import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { resolveProjectPath } from './environment';
import { isResponding, waitUntil } from './waitUntil';

/** The output of `npm run build:server`. */
export const serverBinaryPath = resolveProjectPath('build/versicle');

export type ServerEnvironment = Record<string, string> & { LISTEN_ADDRESS: string };

export interface ServerProcess {
  pid: number;
  url: string;
  getLog(): string;
  /** Sends `signal` and resolves when the process has exited. */
  kill(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the server binary with only `environment`, and resolves when it answers requests. */
export async function startServerProcess(
  environment: ServerEnvironment,
  binaryPath = serverBinaryPath,
): Promise<ServerProcess> {
  const url = `http://${environment.LISTEN_ADDRESS}`;
  const child = spawn(binaryPath, { env: environment, cwd: dirname(binaryPath) });
  let log = '';
  child.stdout.on('data', chunk => (log += chunk));
  child.stderr.on('data', chunk => (log += chunk));
  await once(child, 'spawn');

  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'close').then(() => process.off('exit', killChild));

  await waitUntil(`${url} responds`, () => {
    if (child.exitCode !== null) {
      throw new Error(`server exited with code ${child.exitCode}: ${log}`);
    }
    return isResponding(`${url}/healthz`);
  });
  return {
    pid: Number(child.pid),
    url,
    getLog: () => log,
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      await exit;
    },
  };
}
