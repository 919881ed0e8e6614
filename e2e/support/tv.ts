import type { BrowserContextOptions, Page } from '@playwright/test';
import { startPreviewServer } from '../../dev/harness';
import { test as base } from './mediaRoom';

export const tvViewports = {
  androidTv: { width: 960, height: 540 },
  appleTv: { width: 1920, height: 1080 },
};

interface TvFixtures {
  /** Opens a fresh install of the TV app. */
  openTv: (options?: BrowserContextOptions) => Promise<Page>;
  tv: Page;
}

export const test = base.extend<TvFixtures>({
  openTv: async ({ openPage, server }, use) => {
    const previewServer = await startPreviewServer('tv');
    await use(options =>
      openPage(`${previewServer.url}/?server=${server.url}`, {
        viewport: tvViewports.androidTv,
        reducedMotion: 'reduce',
        ...options,
      }),
    );
    await previewServer.close();
  },

  tv: async ({ openTv }, use) => use(await openTv()),
});
