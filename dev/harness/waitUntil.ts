import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `isSatisfied` until it returns true. `description` names the condition in the error. */
export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
  timeoutMs = 30_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(`timed out after ${timeoutMs} ms waiting until ${description}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

export function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}
