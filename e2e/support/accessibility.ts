import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** axe measures contrast at the current opacity, which is too low while a dialog fades in. */
async function waitUntilAnimationsFinish(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .filter(animation => animation.effect?.getTiming().iterations !== Infinity)
      .every(animation => animation.playState === 'finished'),
  );
}

/** Returns one line per element of `page` that breaks an axe rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await waitUntilAnimationsFinish(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}
