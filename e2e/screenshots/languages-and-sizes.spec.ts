import type { Page, Route } from '@playwright/test';
import { createOperatorI18n } from '@versicle/core/i18n';
import { getEditorPath, paths } from '../../web/src/panel/paths';
import { pressRow } from '../pages/account';
import { getButton, getTextbox } from '../pages/planning';
import { createHymn, demoAccount, saveScreenshot, viewports } from '../support';
import { imageFile, test, videoFile } from '../support/mediaRoom';
import { emulateSafeArea, safeAreas } from './safeArea';

const longTitle = 'O for a Thousand Tongues to Sing My Great Redeemer’s Praise';

test.beforeEach(async ({ liveRoom, setlist }) => {
  test.slow();
  const song = { ...createHymn('It Is Well'), title: longTitle, key: 'F#m' };
  await liveRoom.sendRequest('PUT', `/songs/${song.id}`, song);
  const [firstItem, secondItem] = liveRoom.items;
  for (const item of [
    { ...firstItem, keyOverride: 'Eb' },
    { ...secondItem, refId: song.id },
  ]) {
    await liveRoom.sendRequest('PUT', `/setlist-items/${item.id}`, item);
  }
  await liveRoom.sendRequest('POST', `/rooms/${liveRoom.room.id}/displays`, {
    role: 'stream',
    name: 'Streaming computer in the gallery',
  });
  await setlist.addTimer();
  await setlist.addMedia(imageFile, { autoAdvanceSec: 10 });
  await liveRoom.showSlide(0, 2);
});

async function signInLocalized(page: Page, t) {
  await getButton(page, t('welcome:signIn')).click();
  await getTextbox(page, t('account:email')).fill(demoAccount.email);
  await getTextbox(page, t('account:password')).fill(demoAccount.password);
  await page.keyboard.press('Enter');
  await waitUntilConnectedLocalized(page, t);
}

function waitUntilConnectedLocalized(page: Page, t) {
  return page
    .getByRole('banner')
    .getByText(t('live:banner.connected'))
    .waitFor({ state: 'attached' });
}

function openLocalizedTab(phone: Page, name: string) {
  return phone.getByRole('tab', { name, exact: true }).click();
}

/** Adds a video to the setlist, and lets its upload fail. */
async function addFailedUpload(phone: Page, t) {
  const upload = new Promise<Route>(resolve => void phone.route('**/media?*', resolve));
  await openLocalizedTab(phone, t('live:tabs.Library'));
  await openLocalizedTab(phone, t('library:segments.media'));
  await pressRow(phone, t('media:newMedia'));
  const fileChooser = phone.waitForEvent('filechooser');
  await pressRow(phone, t('media:editor.chooseFile'));
  await (await fileChooser).setFiles(videoFile);
  await pressRow(phone, t('common:save'));
  await pressRow(phone, t('media:addToSetlist', { title: 'Youth camp' }));
  await (await upload).abort();
  await getButton(phone, t('common:retry')).waitFor();
  await phone.getByText(t('setlist:added', { title: 'Youth camp' })).waitFor({ state: 'hidden' });
  await openLocalizedTab(phone, t('library:segments.songs'));
}

const phoneVariants = [
  { prefix: 'phone/es', locale: 'es', viewport: viewports.smallPhone },
  { prefix: 'phone/pt', locale: 'pt-BR', viewport: viewports.smallPhone },
  { prefix: 'phone/iphone', viewport: viewports.phone, insets: safeAreas.iPhone },
  {
    prefix: 'phone/landscape',
    viewport: viewports.phoneLandscape,
    insets: safeAreas.iPhoneLandscape,
  },
  { prefix: 'ipad/portrait', viewport: viewports.tabletPortrait, insets: safeAreas.iPad },
  { prefix: 'ipad/landscape', viewport: viewports.tabletLandscape, insets: safeAreas.iPad },
];

for (const { prefix, locale = 'en-GB', viewport, insets = {} } of phoneVariants) {
  test(`main screens as ${prefix}`, async ({ openPhone }) => {
    const { t } = createOperatorI18n(locale);
    const phone = await openPhone({ locale, viewport });
    await emulateSafeArea(phone, insets);
    await getButton(phone, t('welcome:signIn')).waitFor();
    await saveScreenshot(phone, `${prefix}-welcome`);
    await signInLocalized(phone, t);
    await addFailedUpload(phone, t);
    await captureTabs(phone, prefix, t);
  });
}

/** Saves each tab, and the screens that its rows open. */
async function captureTabs(phone: Page, prefix: string, t) {
  const rowTitlesByTab = {
    More: { report: t('report:title'), team: t('team:title'), settings: t('account:settings') },
    Displays: { share: t('share:title'), styles: t('styles:title') },
    Library: { editor: 'Blessed Assurance', import: t('library:import') },
    Setlist: { picker: t('setlist:addItem') },
    Live: {},
  };
  for (const [tabName, rowTitles] of Object.entries(rowTitlesByTab)) {
    await openLocalizedTab(phone, t(`live:tabs.${tabName}`));
    await saveScreenshot(phone, `${prefix}-${tabName.toLowerCase()}`);
    for (const [screenName, rowTitle] of Object.entries<string>(rowTitles)) {
      await pressRow(phone, rowTitle);
      await getButton(phone, t('common:goBack')).first().click({ trial: true });
      await saveScreenshot(phone, `${prefix}-${screenName}`);
      await getButton(phone, t('common:goBack')).first().click();
    }
  }
}

const { signIn, forgotPassword, resetPassword, join, pair, ...roomPaths } = paths;

for (const locale of ['es', 'pt-BR']) {
  test(`narrow panel pages in ${locale}`, async ({ openPage, liveRoom }) => {
    const { t } = createOperatorI18n(locale);
    const panel = await openPage('/', { locale });
    await signInLocalized(panel, t);
    const editor = getEditorPath('song', liveRoom.items[0].refId);
    for (const [pageName, path] of Object.entries({ ...roomPaths, editor })) {
      await panel.goto(path);
      await waitUntilConnectedLocalized(panel, t);
      await panel.getByRole('heading').first().waitFor();
      for (const width of [768, 1024]) {
        await panel.setViewportSize({ width, height: 768 });
        await saveScreenshot(panel, `panel/${locale}-${width}-${pageName}`);
      }
    }
  });
}
