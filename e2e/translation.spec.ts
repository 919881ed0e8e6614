import { signIn } from './pages/account';
import { getCurrentSlide } from './pages/displays';
import { openTab } from './pages/live';
import { openPanel } from './pages/panel';
import { getButton, getLyricsInput, saveEditor } from './pages/planning';
import {
  addSongTranslation,
  APERTIUM_LINE,
  getLanguagePicker,
  getSpanishSlide,
  getTranslationInput,
  SOURCE_LINE,
  test,
} from './pages/translation';
import { demoAccount, expect, findAccessibilityViolations } from './support';
import { CHORUS_SLIDE_INDEX } from './support/liveRoom';

test.beforeEach(async ({ liveRoom }) => {
  await liveRoom.sendCommand({ translationOn: true });
  await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);
});

test('a follower reads labelled Apertium Spanish above the original', async ({
  liveRoom,
  openPage,
}) => {
  const follower = await openPage(liveRoom.followUrl);

  await getLanguagePicker(follower).selectOption({ label: 'Español' });

  await expect(getSpanishSlide(follower).getByRole('paragraph')).toContainText([
    APERTIUM_LINE,
    SOURCE_LINE,
  ]);
  await expect(follower.getByText('Traducción automática')).toBeVisible();
});

test('the section is named in the follower’s language', async ({ liveRoom, openPage }) => {
  const follower = await openPage(liveRoom.followUrl);

  await getLanguagePicker(follower).selectOption('es');

  await expect(follower.getByText('Coro', { exact: true })).toBeVisible();
});

test('a follower reads the original while the engine is stopped', async ({
  apertium,
  liveRoom,
  openPage,
  server,
}) => {
  const follower = await openPage(liveRoom.followUrl);
  await getLanguagePicker(follower).waitFor();
  await apertium.stop();

  await getLanguagePicker(follower).selectOption('es');
  await expect.poll(() => server.process.getLog()).toContain('slide translation failed');

  await expect(getSpanishSlide(follower).getByRole('paragraph').first()).toHaveText(SOURCE_LINE);
});

test('the browser’s language is suggested, and remembered once chosen', async ({
  liveRoom,
  openPage,
}) => {
  const follower = await openPage(liveRoom.followUrl, { locale: 'es-MX' });
  await getButton(follower, 'Leer en español').click();

  await follower.reload();

  await expect(follower.getByText(APERTIUM_LINE)).toBeVisible();
});

test('a correction made on the phone replaces the machine’s line', async ({
  liveRoom,
  openPage,
  phone,
}) => {
  const follower = await openPage(liveRoom.followUrl);
  await getLanguagePicker(follower).selectOption('es');
  await signIn(phone, demoAccount);
  await openTab(phone, 'Library');
  await addSongTranslation(phone, 'Español');
  await getButton(phone, 'Fill in automatically').click();
  await expect(getTranslationInput(phone)).toHaveValue(APERTIUM_LINE);

  await getTranslationInput(phone).fill('Esta es mi historia y mi cantar');
  await saveEditor(phone);

  await expect(getSpanishSlide(follower)).toContainText('Esta es mi historia y mi cantar');
});

test('a church’s right-to-left wording survives a typo fix in its source line', async ({
  liveRoom,
  openPage,
}) => {
  const panel = await openPanel(openPage, demoAccount, '/app/library');
  await addSongTranslation(panel, 'العربية');
  await getTranslationInput(panel).fill('هذه قصتي');
  const follower = await openPage(liveRoom.followUrl);

  await getLyricsInput(panel, 'Chorus').fill('This is my story; this is my song!');
  await saveEditor(panel);
  await expect(getCurrentSlide(follower)).toContainText('my song!');
  await follower.reload();
  await getLanguagePicker(follower).selectOption('ar');

  await expect(follower.getByText('هذه قصتي')).toHaveCSS('direction', 'rtl');
});

test('Share counts the readers of each language', async ({ liveRoom, openPage }) => {
  const panel = await openPanel(openPage, demoAccount, '/app/displays/share');

  await getLanguagePicker(await openPage(liveRoom.followUrl)).selectOption('es');

  await expect(panel.getByText('Español 1')).toBeVisible();
});

test('switching translation off returns a follower to the original', async ({
  liveRoom,
  openPage,
}) => {
  const follower = await openPage(liveRoom.followUrl);
  await getLanguagePicker(follower).selectOption('es');
  await expect(getSpanishSlide(follower)).toContainText(APERTIUM_LINE);
  const panel = await openPanel(openPage, demoAccount, '/app/displays/share');

  await panel.getByRole('switch', { name: 'Translation', checked: true }).click();

  await expect(getCurrentSlide(follower)).not.toContainText(APERTIUM_LINE);
  await expect(getLanguagePicker(follower)).toBeHidden();
});

test('the main display shows its style’s second language', async ({ openDisplay, openPage }) => {
  const display = await openDisplay('main');
  const panel = await openPanel(openPage, demoAccount, '/app/styles');

  await panel.getByRole('button', { name: 'Second language' }).click();
  await panel.getByRole('menu').getByText('Español').click();

  await expect(getCurrentSlide(display)).toContainText(APERTIUM_LINE);
});

test('the picker and the translation editor have no accessibility violation', async ({
  liveRoom,
  openPage,
}) => {
  const follower = await openPage(liveRoom.followUrl, { locale: 'es-MX' });
  await getButton(follower, 'Leer en español').waitFor();
  const panel = await openPanel(openPage, demoAccount, '/app/library');
  await addSongTranslation(panel, 'Español');
  await getTranslationInput(panel).waitFor();

  expect(await findAccessibilityViolations(follower)).toEqual([]);
  expect(await findAccessibilityViolations(panel)).toEqual([]);
});
