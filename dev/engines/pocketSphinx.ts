import { execa } from 'execa';
import { existsSync } from 'node:fs';
import { findFreePort, resolveProjectPath, waitUntil } from '../harness';

// Debian's Python packages are visible only to Debian's own interpreter.
const PYTHON_PATH = '/usr/bin/python3';
const REQUIRED_PATHS = [
  '/usr/lib/python3/dist-packages/pocketsphinx',
  '/usr/lib/python3/dist-packages/websockets',
  '/usr/share/pocketsphinx/model/en-us',
];

export const isPocketSphinxInstalled = REQUIRED_PATHS.every(path => existsSync(path));

export interface SpeechEngine {
  port: number;
  serverEnvironment: { CAPTION_URL: string };
  stop(): Promise<void>;
}

/** Starts PocketSphinx on a loopback port. It also stops when this process exits. */
export async function startPocketSphinx(port?: number): Promise<SpeechEngine> {
  port ??= await findFreePort();
  const scriptPath = resolveProjectPath('dev/engines/pocketsphinx_server.py');
  const subprocess = execa(PYTHON_PATH, [scriptPath, String(port)], {
    stderr: 'inherit',
    reject: false,
  });
  let isListening = false;
  subprocess.stdout.once('data', () => (isListening = true));
  await waitUntil('PocketSphinx listens', () => isListening);
  return {
    port,
    serverEnvironment: { CAPTION_URL: `ws://127.0.0.1:${port}` },
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}
