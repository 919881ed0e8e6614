import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { resolveProjectPath, serverBinaryPath, startServerProcess } from '../dev/harness';
import { getCurrentSlide } from './pages/displays';
import { expect } from './support';
import { test as base, VERSE_LINE } from './support/liveRoom';

// Replaces the server with a copy of the output of `npm run build`, outside the checkout.
const test = base.extend({
  server: async ({ server }, use) => {
    const installDirectory = await mkdtemp(join(tmpdir(), 'versicle-install-'));
    const binaryPath = join(installDirectory, 'versicle');
    const webDirectory = join(installDirectory, 'web');
    await cp(serverBinaryPath, binaryPath);
    await cp(resolveProjectPath('web/dist'), webDirectory, { recursive: true });
    await server.process.kill();
    server.process = await startServerProcess(
      { ...server.environment, WEB_DIRECTORY: webDirectory },
      binaryPath,
    );
    await use(server);
    await rm(installDirectory, { recursive: true });
  },
});

test('shows a slide from an installed build', async ({ liveRoom, openDisplay }) => {
  const display = await openDisplay('main');

  await liveRoom.showSlide(0, 0);

  await expect(getCurrentSlide(display)).toContainText(VERSE_LINE);
});

test('sends security headers with a page', async ({ server }) => {
  const { headers } = await fetch(`${server.url}/display`);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
  });
});

test('serves a script compressed and cacheable', async ({ server }) => {
  const html = await (await fetch(`${server.url}/f`)).text();
  const [scriptPath] = html.match(/\/assets\/[\w-]+\.js/);

  const { headers } = await fetch(server.url + scriptPath, {
    headers: { 'Accept-Encoding': 'gzip' },
  });

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
});
