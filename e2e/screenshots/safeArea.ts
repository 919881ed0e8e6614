import type { Page } from '@playwright/test';

type Insets = Partial<Record<'top' | 'bottom' | 'left' | 'right', number>>;

/** The space that the status bar, the camera cutout and the home bar take, in points. */
export const safeAreas = {
  android: { top: 24, bottom: 24 },
  iPhone: { top: 47, bottom: 34 },
  iPhoneLandscape: { bottom: 21, left: 47, right: 47 },
  iPad: { top: 24, bottom: 20 },
} satisfies Record<string, Insets>;

/** Sets CSS's `env(safe-area-inset-*)`, which react-native-safe-area-context reads in a browser. */
export async function emulateSafeArea(page: Page, insets: Insets): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
