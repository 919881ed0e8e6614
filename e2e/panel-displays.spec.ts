import { getCurrentSlide, readQrCode } from './pages/displays';
import { openPanel } from './pages/panel';
import { demoAccount, expect, findAccessibilityViolations } from './support';
import { test, VERSE_LINE } from './support/liveRoom';

test.beforeEach(({ liveRoom }) => liveRoom.showSlide(0, 0));

test('pairs a screen from the link in its QR code', async ({ openPage }) => {
  const display = await openPage('/display');
  const panel = await openPanel(openPage, demoAccount);
  await display.getByRole('img', { name: 'Pairing QR code' }).waitFor();

  await panel.goto(await readQrCode(display));
  await panel.getByRole('button', { name: 'Connect', exact: true }).click();

  await expect(getCurrentSlide(display)).toContainText(VERSE_LINE);
  await expect(panel.getByText('1 of 1 online')).toBeVisible();
});

test('opens a display on this computer', async ({ openPage }) => {
  const panel = await openPanel(openPage, demoAccount, '/app/displays');
  const popup = panel.waitForEvent('popup');

  await panel.getByRole('button', { name: 'Open a display on this computer' }).click();
  await panel.getByRole('button', { name: 'Open window' }).click();

  await expect(getCurrentSlide(await popup)).toContainText(VERSE_LINE);
});

test('prints a poster with the follower QR code', async ({ openPage, liveRoom }) => {
  const panel = await openPanel(openPage, demoAccount, '/app/displays/share');

  await panel.emulateMedia({ media: 'print' });

  await expect(panel.getByRole('heading')).toHaveText('Follow the words on your phone');
  expect(await readQrCode(panel)).toBe(liveRoom.followUrl);
});

test('applies a custom text colour to the display', async ({ openPage, openDisplay }) => {
  const display = await openDisplay('main');
  const panel = await openPanel(openPage, demoAccount, '/app/styles');

  await panel.getByRole('button', { name: 'Another text colour' }).click();
  await panel.getByLabel('Colour code').fill('00FF80');
  await panel.getByRole('button', { name: 'Use this colour' }).click();

  await expect(display.getByText(VERSE_LINE)).toHaveCSS('color', 'rgb(0, 255, 128)');
});

for (const path of ['/app/displays', '/app/displays/share', '/app/styles']) {
  test(`${path} has no accessibility violation`, async ({ openPage, liveRoom }) => {
    await liveRoom.createDisplayLink('main');
    const panel = await openPanel(openPage, demoAccount, path);

    expect(await findAccessibilityViolations(panel)).toEqual([]);
  });
}
