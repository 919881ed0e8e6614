import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './dev/harness/environment';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
});
