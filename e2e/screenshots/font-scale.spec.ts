import { signIn } from '../pages/account';
import { demoAccount, saveScreenshot, viewports } from '../support';
import { openPhoneScreen, phoneScreenGroups, prepareScreenGroup, test } from './phoneScreens';
import { emulateSafeArea, safeAreas } from './safeArea';

/** The app's MAX_FONT_SCALE. */
const FONT_SCALE = 2;

for (const [groupName, screens] of Object.entries(phoneScreenGroups)) {
  test(`${groupName} screens at font scale ${FONT_SCALE}`, async ({ openPhone }) => {
    const phone = await openPhone({
      viewport: viewports.smallPhone,
      emulation: { fontScale: FONT_SCALE },
    });
    await emulateSafeArea(phone, safeAreas.android);
    await prepareScreenGroup(phone, groupName);
    for (const [screenName, screen] of Object.entries(screens)) {
      await openPhoneScreen(phone, screen);
      await saveScreenshot(phone, `phone/large-font-${screenName}`);
    }
  });
}

test(`Live Control on an iPad at font scale ${FONT_SCALE}`, async ({ openPhone }) => {
  const tablet = await openPhone({
    viewport: viewports.tabletLandscape,
    emulation: { fontScale: FONT_SCALE },
  });
  await signIn(tablet, demoAccount);
  await saveScreenshot(tablet, 'ipad/large-font-live');
});
