import { signIn } from '../pages/account';
import { openTab } from '../pages/live';
import { openPanel } from '../pages/panel';
import { getButton } from '../pages/planning';
import { demoAccount, saveScreenshot, viewports } from '../support';
import { test } from '../support/liveRoom';

const LONG_NAME = 'Crèche and parents’ room, upstairs beside the kitchen';

for (const device of ['phone', 'smallPhone', 'tabletLandscape'] as const) {
  test(`Displays, Share and Styles on a ${device}`, async ({
    liveRoom,
    openPhone,
    openPage,
    server,
  }) => {
    const viewport = viewports[device];
    const deniedPermission = device === 'smallPhone' ? 'camera' : undefined;
    const phone = await openPhone({ viewport, deniedPermission });
    const saveState = (name: string) => saveScreenshot(phone, `phone/${name}-${viewport.width}`);
    await signIn(phone, demoAccount);
    await openTab(phone, 'Displays');
    await saveState('displays-empty');

    await getButton(phone, 'Scan QR').click();
    await getButton(phone, 'Connect').click();
    await saveState('displays-pair');
    await getButton(phone, 'Go back').click();

    await getButton(phone, 'Browser link').click();
    await phone.getByRole('radio', { name: /^Stream/ }).click();
    await saveState('displays-link-form');
    await getButton(phone, 'Create link').click();
    await phone.getByText('/display#token=').waitFor();
    await saveState('displays-link');
    await getButton(phone, 'Done').click();

    await openPage((await liveRoom.createDisplayLink('main', 'Sanctuary')).url);
    await openPage((await liveRoom.createDisplayLink('stage', 'Band monitor')).url);
    await liveRoom.createDisplayLink('main', LONG_NAME);
    await phone.getByText('2 of 4 online').waitFor();
    await saveState('displays');

    await getButton(phone, /^Share/).click();
    await saveState('share');
    await getButton(phone, 'Go back').click();

    await getButton(phone, /^Styles/).click();
    for (const role of ['Main', 'Stage', 'Stream']) {
      await phone.getByRole('tab', { name: role }).click();
      await saveState(`styles-${role.toLowerCase()}`);
      await phone.getByRole('button', { name: 'Reset to default' }).scrollIntoViewIfNeeded();
    }
    await getButton(phone, 'Go back').click();

    await server.process.kill();
    await phone.getByText('this list may be out of date').waitFor();
    await saveState('displays-offline');
  });
}

test('Displays, Share and Styles in the panel', async ({ liveRoom, openPage }) => {
  const panel = await openPanel(openPage, demoAccount, '/app/displays');
  await saveScreenshot(panel, 'panel/displays-empty');
  await openPage((await liveRoom.createDisplayLink('stage', 'Band monitor')).url);

  await getButton(panel, 'Browser link').click();
  await saveScreenshot(panel, 'panel/displays-link-form');
  await getButton(panel, 'Create link').click();
  await panel.getByLabel('Open this link').waitFor();
  await saveScreenshot(panel, 'panel/displays-link');
  await getButton(panel, 'Close').click();
  await saveScreenshot(panel, 'panel/displays');

  await panel.getByRole('link', { name: 'Styles' }).click();
  await panel.getByRole('figure').waitFor();
  await saveScreenshot(panel, 'panel/styles');

  await panel.goBack();
  await getButton(panel, /^Share/).click();
  await panel.getByRole('img', { name: 'Follower QR code' }).waitFor();
  await saveScreenshot(panel, 'panel/share');
  await panel.emulateMedia({ media: 'print' });
  await panel.setViewportSize({ width: 794, height: 1123 });
  await saveScreenshot(panel, 'panel/share-poster');
});
