import { saveScreenshot, viewports } from '../support';
import { openPhoneScreen, phoneScreenGroups, prepareScreenGroup, test } from './phoneScreens';
import { emulateSafeArea, safeAreas } from './safeArea';

/** The largest setting on Android. */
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
