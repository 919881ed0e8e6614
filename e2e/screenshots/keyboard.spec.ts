import type { Page } from '@playwright/test';
import { signIn } from '../pages/account';
import { demoAccount, expect, saveScreenshot, viewports } from '../support';
import { openPhoneScreen, phoneScreenGroups, prepareScreenGroup, test } from './phoneScreens';
import { emulateSafeArea, safeAreas } from './safeArea';

/** Focuses a field, and waits until all of it is visible above the keyboard. */
async function openKeyboard(phone: Page, fieldLabel: string) {
  const field = phone
    .getByRole('textbox', { name: fieldLabel, exact: true })
    .or(phone.getByRole('searchbox', { name: fieldLabel }));
  const keyboard = phone.getByText('On-screen keyboard');
  await field.click();
  await keyboard.waitFor();
  await expect
    .poll(() => field.evaluate(element => element.getBoundingClientRect().bottom))
    .toBeLessThanOrEqual((await keyboard.boundingBox())!.y);
  await expect(field).toBeInViewport({ ratio: 0.95 });
}

for (const [groupName, screens] of Object.entries(phoneScreenGroups)) {
  test(`${groupName} forms with the keyboard open`, async ({ openPhone }) => {
    const phone = await openPhone({
      viewport: viewports.smallPhone,
      emulation: { keyboardHeight: 300 },
    });
    await emulateSafeArea(phone, safeAreas.android);
    await prepareScreenGroup(phone, groupName);
    for (const [screenName, screen] of Object.entries(screens)) {
      if (screen.fieldLabel !== undefined) {
        await openPhoneScreen(phone, screen);
        await openKeyboard(phone, screen.fieldLabel);
        await saveScreenshot(phone, `phone/keyboard-${screenName}`);
      }
    }
  });
}

test('forms with the keyboard open on a phone in landscape', async ({ openPhone }) => {
  const phone = await openPhone({
    viewport: viewports.phoneLandscape,
    emulation: { keyboardHeight: 200 },
  });
  await emulateSafeArea(phone, safeAreas.iPhoneLandscape);
  await signIn(phone, demoAccount);
  const screens = { ...phoneScreenGroups.Live, ...phoneScreenGroups.Library };
  for (const screenName of ['stage-message', 'find-song', 'library', 'song-editor']) {
    await openPhoneScreen(phone, screens[screenName]);
    await openKeyboard(phone, screens[screenName].fieldLabel!);
    await saveScreenshot(phone, `phone/keyboard-landscape-${screenName}`);
  }
});

test('the stage message with the keyboard open on an iPad', async ({ openPhone }) => {
  const tablet = await openPhone({
    viewport: viewports.tabletLandscape,
    emulation: { keyboardHeight: 400 },
  });
  await signIn(tablet, demoAccount);
  await openKeyboard(tablet, 'Message');
  await saveScreenshot(tablet, 'ipad/keyboard-live');
});
