import { displayRoles } from '@versicle/core/output';
import { getCurrentSlide, getLayer } from '../pages/displays';
import { expect, saveScreenshot, viewports } from '../support';
import { fittingSamples, screenSizes } from '../support/fittingSamples';
import { CHORUS_SLIDE_INDEX, FIRST_SAMPLE_ITEM_INDEX, test } from '../support/liveRoom';

for (const [sizeName, viewport] of Object.entries(screenSizes)) {
  for (const role of displayRoles) {
    test(`${role} output at ${sizeName}`, async ({ liveRoom, openDisplay }) => {
      await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);
      const display = await openDisplay(role, { viewport, reducedMotion: 'reduce' });
      // Grey stands for the camera picture behind a transparent output.
      await display.evaluate(() => document.body.style.setProperty('background', 'grey'));
      await saveScreenshot(display, `outputs/${role}-${sizeName}`);

      await liveRoom.sendCommand({ stageMessage: 'Repeat chorus' });
      for (const [sampleIndex, [name, text]] of Object.entries(fittingSamples).entries()) {
        await liveRoom.showSlide(FIRST_SAMPLE_ITEM_INDEX + sampleIndex, 0);
        await expect(getCurrentSlide(display)).toHaveText(new RegExp(`^${text.slice(0, 4)}`));
        await saveScreenshot(display, `outputs/${role}-${sizeName}-${name}`);
      }
    });
  }

  test(`pairing at ${sizeName}`, async ({ openPage }) => {
    const display = await openPage('/display', { viewport });
    await display.getByRole('img', { name: 'Pairing QR code' }).waitFor();
    await saveScreenshot(display, `outputs/pairing-${sizeName}`);
  });
}

test('follower code and offline states', async ({ liveRoom, openDisplay, openPage, server }) => {
  const unpairedDisplay = await openPage('/display');
  await unpairedDisplay.getByRole('button', { name: 'Have a browser link code?' }).click();
  await unpairedDisplay.getByRole('button', { name: 'Connect' }).click();
  await saveScreenshot(unpairedDisplay, 'outputs/pairing-code-error');

  await liveRoom.sendCommand({ followCodeVisible: true });
  const display = await openDisplay('main');
  await saveScreenshot(display, 'outputs/main-follow-code');

  await liveRoom.showSlide(0, 0);
  await getLayer(display, 'Copyright notice').waitFor();
  await server.process.kill();
  await getLayer(display, 'Offline').waitFor();
  await saveScreenshot(display, 'outputs/main-offline');
  await saveScreenshot(unpairedDisplay, 'outputs/pairing-offline');
});

test('follower page', async ({ liveRoom, openPage, server }) => {
  const follower = await openPage('/f', { viewport: viewports.phone });
  await saveScreenshot(follower, 'follower/code-entry');
  await follower.goto('/f/222222');
  await follower.getByText('We can’t find that code').waitFor();
  await saveScreenshot(follower, 'follower/unknown-code');

  await follower.goto(liveRoom.followUrl);
  await follower.getByText('You’re in the right place').waitFor();
  await saveScreenshot(follower, 'follower/idle');
  await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);
  await getCurrentSlide(follower).waitFor();
  await saveScreenshot(follower, 'follower/live');

  await follower.setViewportSize(viewports.smallPhone);
  await follower.getByRole('button', { name: 'Text size' }).click();
  await follower.getByRole('button', { name: 'Huge' }).click();
  await server.process.kill();
  await follower.getByText('Offline').waitFor();
  await saveScreenshot(follower, 'follower/offline-huge-text');
});
