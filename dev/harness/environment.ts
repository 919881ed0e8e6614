import { fileURLToPath } from 'node:url';
import which from 'which';

export const databaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/versicle_dev';

export const redisUrl = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';

export function resolveProjectPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

/** Prefers the headless shell, which opens a page about three times faster than the full browser. */
export function findChromiumPath(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, { nothrow: true }))
      .find(candidatePath => candidatePath !== null);
  if (path === undefined) {
    throw new Error('chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return path;
}
