import type { Page } from '@playwright/test';
import { signIn } from '../pages/account';
import { openTab } from '../pages/live';
import { openPanel } from '../pages/panel';
import { getButton } from '../pages/planning';
import { addSongTranslation, APERTIUM_LINE, getTranslationInput, test } from '../pages/translation';
import { demoAccount, saveScreenshot, viewports } from '../support';
import { CHORUS_SLIDE_INDEX } from '../support/liveRoom';

async function captureEditor(page: Page, name: string) {
  await addSongTranslation(page, 'Español');
  await getTranslationInput(page).fill('Esta es mi historia y mi cantar');
  await page
    .getByRole('heading', { name: 'Translations' })
    .evaluate(heading => heading.scrollIntoView());
  await saveScreenshot(page, name);
}

test('translation on the phone and the follower page', async ({ liveRoom, openPage, phone }) => {
  await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);
  await liveRoom.saveStyle('main', { secondLanguage: 'es' });
  await signIn(phone, demoAccount);
  await openTab(phone, 'Displays');
  await getButton(phone, /^Styles/).click();
  await getButton(phone, 'Turn on').scrollIntoViewIfNeeded();
  await saveScreenshot(phone, 'phone/translation-styles');
  await getButton(phone, 'Turn on').click();
  await phone.getByText('Turn on translation?').waitFor();
  await saveScreenshot(phone, 'phone/translation-licence');
  await getButton(phone, 'Turn on').last().click();

  const follower = await openPage(liveRoom.followUrl, {
    locale: 'es-MX',
    viewport: viewports.phone,
  });
  await getButton(follower, 'Leer en español').waitFor();
  await saveScreenshot(follower, 'follower/translation-suggestion');
  await getButton(follower, 'Leer en español').click();
  await follower.getByText(APERTIUM_LINE).first().waitFor();
  await saveScreenshot(follower, 'follower/translation');

  await getButton(phone, 'Go back').click();
  await getButton(phone, /^Share/).click();
  await phone.getByText('Español 1').waitFor();
  await saveScreenshot(phone, 'phone/translation-share');

  await getButton(phone, 'Go back').click();
  await openTab(phone, 'Library');
  await captureEditor(phone, 'phone/translation-editor');
});

test('translation in the panel', async ({ liveRoom, openPage }) => {
  await liveRoom.sendCommand({ translationOn: true });
  const panel = await openPanel(openPage, demoAccount, '/app/library');
  await captureEditor(panel, 'panel/translation-editor');
});
