// `npm run dev`: starts every development process, and stops them all on Ctrl-C.
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { isResponding, resolveProjectPath, waitUntil } from './harness';
import { createCommands } from './runner/commands';
import { checkDatabase, checkPorts, checkRedis } from './runner/prerequisites';
import { urls } from './runner/urls';

const STARTUP_TIMEOUT_MS = 120_000;

async function printUrlsWhenReady(): Promise<void> {
  for (const url of [`${urls.server}/healthz`, urls.web, urls.phonePreview]) {
    await waitUntil(`${url} responds`, () => isResponding(url), STARTUP_TIMEOUT_MS);
  }
  console.log(`
Versicle is running. Press Ctrl-C to stop.

  Phone preview   ${urls.phonePreview}
  Control panel   ${urls.web}
  Display         ${urls.web}/display
  TV preview      ${urls.tvPreview}
  Server          ${urls.server}
  Metro           ${urls.metro}
`);
}

const failureMessage = (await checkDatabase()) ?? (await checkPorts());
if (failureMessage !== null) {
  console.error(failureMessage);
  process.exit(1);
}
const redisWarning = await checkRedis();
if (redisWarning !== null) {
  console.warn(redisWarning);
}

console.log('Building the server…');
if (spawnSync('npm run --silent build:server', { shell: true, stdio: 'inherit' }).status !== 0) {
  process.exit(1);
}

const { result } = concurrently(await createCommands(), {
  cwd: resolveProjectPath('.'),
  killOthersOn: ['failure'],
  prefixColors: ['auto'],
});
printUrlsWhenReady().catch((error: Error) => console.error(error.message));
process.exit(
  await result.then(
    () => 0,
    () => 1,
  ),
);
