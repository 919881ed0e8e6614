import type { Page } from '@playwright/test';
import { openCaptions, startCaptions } from '../pages/captions';
import { openTab } from '../pages/live';
import { openPanel } from '../pages/panel';
import { getButton } from '../pages/planning';
import { demoAccount, saveScreenshot, viewports } from '../support';
import { test } from '../support/captionRoom';

function waitForTranscript(page: Page): Promise<void> {
  return page
    .getByText(/go forward/)
    .nth(1)
    .waitFor({ timeout: 60_000 });
}

test('Captions on the phone and in the control panel', async ({
  liveRoom,
  openPhone,
  openPage,
}) => {
  await liveRoom.showSlide(0, 0);
  const viewport = viewports.smallPhone;
  const refusingPhone = await openCaptions(
    await openPhone({ viewport, deniedPermission: 'microphone' }),
  );
  await saveScreenshot(refusingPhone, 'phone/captions-empty');
  await getButton(refusingPhone, 'Start captions').click();
  await getButton(refusingPhone, 'Open settings').waitFor();
  await saveScreenshot(refusingPhone, 'phone/captions-refused');

  const panel = await openPanel(openPage, demoAccount, '/app/displays/captions');
  await saveScreenshot(panel, 'panel/captions-empty');
  const phone = await openCaptions(await openPhone({ viewport }));
  await startCaptions(phone);
  await waitForTranscript(phone);
  await saveScreenshot(phone, 'phone/captions-listening');

  await startCaptions(panel);
  await saveScreenshot(panel, 'panel/captions-listening');
  await getButton(phone, 'Use this microphone').waitFor();
  await saveScreenshot(phone, 'phone/captions-other-device');
  await getButton(phone, 'Go back').click();
  await openTab(phone, 'Live');
  await saveScreenshot(phone, 'phone/captions-microphone-sign');
});
