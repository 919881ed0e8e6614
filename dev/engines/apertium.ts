import { existsSync } from 'node:fs';
import { execa } from 'execa';
import { findFreePort, isResponding, resolveProjectPath, waitUntil } from '../harness';

// Debian's Python packages are visible only to Debian's own interpreter.
const PYTHON_PATH = '/usr/bin/python3';
const REQUIRED_PATHS = [
  '/usr/lib/python3/dist-packages/apertium_apy',
  '/usr/share/apertium/modes/eng-spa.mode',
];

export const isApertiumInstalled = REQUIRED_PATHS.every(path => existsSync(path));

export interface TranslationEngine {
  /** The variables that point a server at this engine. */
  serverEnvironment: Record<string, string>;
  stop(): Promise<void>;
}

/** Starts Apertium on a free loopback port. It also stops when this process exits. */
export async function startApertium(): Promise<TranslationEngine> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const subprocess = execa(
    PYTHON_PATH,
    [resolveProjectPath('dev/engines/apertium.py'), String(port)],
    {
      env: { LC_ALL: 'C.UTF-8' },
      stdio: 'ignore',
      reject: false,
    },
  );
  await waitUntil('Apertium responds', () => isResponding(`${url}/listPairs`));
  return {
    serverEnvironment: { TRANSLATION_ENGINE: 'apertium', TRANSLATION_URL: url },
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}
