import { colors } from '@versicle/core/theme';
import { signIn } from '../pages/account';
import { getCurrentSlide } from '../pages/displays';
import { showSlide } from '../pages/live';
import { demoAccount, expect, saveScreenshot } from '../support';
import { CHORUS_LINE, test } from '../support/liveRoom';

const LAYOUT_CSS = `
  body { display: grid; grid-template-columns: 390px 729px; gap: 24px; margin: 24px; background: ${colors.track} }
  img { width: 100%; border-radius: 16px }
  img:first-of-type { grid-row: span 2; border-radius: 32px }`;

test('the picture in the README', async ({ phone, openDisplay, page }) => {
  const displays = [await openDisplay('main'), await openDisplay('stage')];
  await signIn(phone, demoAccount);
  await showSlide(phone, 3);
  for (const display of displays) {
    await expect(getCurrentSlide(display)).toContainText(CHORUS_LINE);
  }

  const images = await Promise.all(
    [phone, ...displays].map(screen => screen.screenshot({ animations: 'disabled' })),
  );
  const imageTags = images.map(
    image => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setViewportSize({ width: 1191, height: 892 });
  await page.setContent(`<!doctype html><style>${LAYOUT_CSS}</style>${imageTags.join('')}`);
  await saveScreenshot(page, 'overview');
});
