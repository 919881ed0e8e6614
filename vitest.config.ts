import { defineConfig } from 'vitest/config';

export default defineConfig({
  esbuild: { jsx: 'automatic' },
  test: {
    include: ['{packages/core,web}/src/**/*.test.{ts,tsx}', 'dev/**/*.test.ts'],
    // Testing Library registers its automatic cleanup through the global afterEach.
    globals: true,
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
