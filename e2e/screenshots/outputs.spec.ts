import { displayRoles } from '@versicle/core/output';
import { getCurrentSlide, getLayer } from '../pages/displays';
import { expect, saveScreenshot } from '../support';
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

test('idle and blanked outputs', async ({ liveRoom, openDisplay }) => {
  const stage = await openDisplay('stage');
  await saveScreenshot(stage, 'outputs/stage-idle');
  const main = await openDisplay('main');
  await main.mouse.move(200, 200);
  await main.getByRole('button', { name: 'Full screen' }).waitFor();
  await saveScreenshot(main, 'outputs/main-idle');

  await liveRoom.showSlide(0, 0);
  await liveRoom.sendRequest('PUT', `/setlist-items/${liveRoom.items[0].id}`, {
    ...liveRoom.items[0],
    keyOverride: 'Eb',
  });
  await liveRoom.sendCommand({ blank: 'black' });
  await expect(getLayer(stage, 'Song and time')).toContainText(/Key E♭.*Black/s);
  await saveScreenshot(stage, 'outputs/stage-black');
});

test('unpaired stream output', async ({ liveRoom, openPage }) => {
  const link = await liveRoom.createDisplayLink('stream');
  const stream = await openPage(link.url);
  await getLayer(stream, 'Background').waitFor();
  await liveRoom.sendRequest('DELETE', `/displays/${link.display.id}`);
  await getLayer(stream, 'Background').waitFor({ state: 'hidden' });
  await stream.mouse.move(300, 300);
  await stream.getByRole('button', { name: 'Connect it again' }).waitFor();
  await saveScreenshot(stream, 'outputs/stream-unpaired');
});
