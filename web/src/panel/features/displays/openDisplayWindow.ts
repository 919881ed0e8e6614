import type { DisplayLink } from '@versicle/core/api';

/** Opens `link` in a window that can be moved to another screen. Returns false if it is blocked. */
export function openDisplayWindow({ url, display }: DisplayLink): boolean {
  return window.open(url, display.id, 'popup,width=960,height=540') !== null;
}
