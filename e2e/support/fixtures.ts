import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startPreviewServer, startTestServer, type TestServer } from '../../dev/harness';

export const viewports = {
  smallPhone: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tabletPortrait: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
  desktop: { width: 1440, height: 860 },
  display: { width: 1280, height: 720 },
};

interface PhoneOptions extends BrowserContextOptions {
  deniedPermission?: 'camera' | 'microphone';
  /** System behaviour that the preview emulates. `keyboardHeight` is in points. */
  emulation?: { fontScale?: number; keyboardHeight?: number };
}

interface TestFixtures {
  /** Extra environment variables of `server`. */
  serverEnvironment: Record<string, string>;
  /** The real server, with a database of its own. */
  server: TestServer;
  /** Opens `url`, which may be relative to the server, on a device with its own storage. */
  openPage: (url: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Opens a fresh install of the phone app. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
  phone: Page;
}

export const test = base.extend<TestFixtures, { phonePreviewUrl: string }>({
  phonePreviewUrl: [
    async ({}, use) => {
      const previewServer = await startPreviewServer('phone');
      await use(previewServer.url);
      await previewServer.close();
    },
    { scope: 'worker' },
  ],

  serverEnvironment: [{}, { option: true }],

  server: async ({ serverEnvironment }, use, testInfo) => {
    const server = await startTestServer(serverEnvironment);
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.process.getLog() });
    }
    await server.dispose();
  },

  openPage: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];
    await use(async (url, options) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: viewports.display,
        ...options,
      });
      contexts.push(context);
      context.on('weberror', webError => uncaughtErrors.push(String(webError.error().stack)));
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  openPhone: async ({ openPage, phonePreviewUrl, server }, use) => {
    await use(({ deniedPermission = '', emulation = {}, ...options } = {}) => {
      const query = new URLSearchParams({ server: server.url, deny: deniedPermission });
      for (const [name, value] of Object.entries(emulation)) {
        query.set(name, String(value));
      }
      return openPage(`${phonePreviewUrl}/?${query}`, {
        viewport: viewports.phone,
        reducedMotion: 'reduce',
        ...options,
      });
    });
  },

  phone: async ({ openPhone }, use) => use(await openPhone()),
});
