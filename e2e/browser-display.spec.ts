import type { Page } from '@playwright/test';
import { displayRoles } from '@versicle/core/output';
import { PNG } from 'pngjs';
import { listUnsupportedBuiltIns } from '../dev/webChecks/compatibility';
import { getCurrentSlide, getLayer, readQrCode } from './pages/displays';
import { expect } from './support';
import { fittingSamples, screenSizes } from './support/fittingSamples';
import {
  CHORUS_LINE,
  CHORUS_SLIDE_INDEX,
  FIRST_SAMPLE_ITEM_INDEX,
  test,
  VERSE_LINE,
} from './support/liveRoom';

async function countOpaquePixels(page: Page): Promise<number> {
  const { data } = PNG.sync.read(await page.screenshot({ omitBackground: true }));
  return data.filter((value, byteIndex) => byteIndex % 4 === 3 && value > 0).length;
}

/** Returns the lines whose glyphs extend beyond their own frame or beyond the screen. */
function findOverflowingLines(display: Page): Promise<string[]> {
  return display.getByRole('paragraph').evaluateAll(async lines => {
    await document.fonts.ready;
    const overflowingLines = lines.filter(line => {
      const { left, top, right, bottom } = line.getBoundingClientRect();
      const isOnScreen = left >= 0 && top >= 0 && right <= innerWidth && bottom <= innerHeight;
      return !isOnScreen || line.scrollWidth > line.clientWidth * 1.02 + 1;
    });
    return overflowingLines.map(line => line.textContent ?? '');
  });
}

for (const [sizeName, viewport] of Object.entries(screenSizes)) {
  for (const role of displayRoles) {
    test(`fits every script and length on a ${sizeName} ${role} display`, async ({
      liveRoom,
      openDisplay,
    }) => {
      const display = await openDisplay(role, { viewport, reducedMotion: 'reduce' });

      for (const [sampleIndex, text] of Object.values(fittingSamples).entries()) {
        await liveRoom.showSlide(FIRST_SAMPLE_ITEM_INDEX + sampleIndex, 0);

        await expect
          .poll(async () => (await getCurrentSlide(display).textContent())?.replace(/\s/g, ''))
          .toBe(text.replace(/\s/g, ''));
        await expect.poll(() => findOverflowingLines(display)).toEqual([]);
      }
    });
  }
}

test.describe('while a verse is live', () => {
  test.beforeEach(({ liveRoom }) => liveRoom.showSlide(0, 0));

  test('stays paired after a restart', async ({ liveRoom, openPage }) => {
    const display = await openPage('/display');
    await display.getByRole('img', { name: 'Pairing QR code' }).waitFor();
    const code = new URL(await readQrCode(display)).hash.slice(1);
    await liveRoom.sendRequest('POST', `/rooms/${liveRoom.room.id}/displays/claim`, { code });

    await display.reload();

    await expect(getCurrentSlide(display)).toContainText(VERSE_LINE);
  });

  test('connects with the short code of a browser link', async ({ liveRoom, openPage }) => {
    const { code } = await liveRoom.createDisplayLink('stage');
    const display = await openPage('/display');

    await display.getByRole('button', { name: 'Have a browser link code?' }).click();
    await display.getByRole('textbox', { name: 'Code' }).fill(code.toLowerCase());
    await display.getByRole('button', { name: 'Connect' }).click();

    await expect(getLayer(display, 'Song and time')).toContainText('Blessed Assurance');
  });

  test('clears the message on every stage display after a tap', async ({
    liveRoom,
    openDisplay,
  }) => {
    await liveRoom.sendCommand({ stageMessage: 'Last time' });
    const [tappedStage, otherStage] = [await openDisplay('stage'), await openDisplay('stage')];
    await expect(getLayer(otherStage, 'Stage message')).toBeVisible();

    await tappedStage.getByRole('button', { name: 'Clear the message' }).click();

    await expect(getLayer(otherStage, 'Stage message')).toBeHidden();
  });

  test('keeps the slide with an offline dot when the server stops', async ({
    server,
    openDisplay,
  }) => {
    const display = await openDisplay('main');

    await server.process.kill();

    await expect(getLayer(display, 'Offline')).toBeVisible();
    await expect(getCurrentSlide(display)).toContainText(VERSE_LINE);
  });

  test('leaves an unpaired stream transparent', async ({ liveRoom, openPage }) => {
    const { url, display } = await liveRoom.createDisplayLink('stream');
    const stream = await openPage(url);
    await expect.poll(() => countOpaquePixels(stream)).toBeGreaterThan(0);

    await liveRoom.sendRequest('DELETE', `/displays/${display.id}`);

    await expect.poll(() => countOpaquePixels(stream)).toBe(0);
  });

  test('falls back to polling when WebSockets are blocked', async ({ liveRoom, openPage }) => {
    const display = await openPage('about:blank');
    await display.routeWebSocket(/socket\.io/, webSocket => webSocket.close());
    await display.goto((await liveRoom.createDisplayLink('main')).url);
    await expect(getCurrentSlide(display)).toContainText(VERSE_LINE);

    await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);

    await expect(getCurrentSlide(display)).toContainText(CHORUS_LINE);
  });

  test('runs without the built-ins that Chromium 53 lacks', async ({ liveRoom, openPage }) => {
    const display = await openPage('about:blank');
    const missingWebApis = [
      ['ResizeObserver'],
      ['AbortController'],
      ['queueMicrotask'],
      ['reportError'],
    ];
    await display.addInitScript(
      paths => {
        for (const path of paths) {
          const owner = path.slice(0, -1).reduce((parent, name) => parent?.[name], Object(window));
          for (const target of [owner, owner?.prototype]) {
            Reflect.deleteProperty(Object(target), String(path[path.length - 1]));
          }
        }
      },
      [...listUnsupportedBuiltIns(), ...missingWebApis],
    );

    await display.goto('/display');
    await expect(display.getByRole('img', { name: 'Pairing QR code' })).toBeVisible();
    await display.goto((await liveRoom.createDisplayLink('stage')).url);

    await expect(getCurrentSlide(display)).toContainText(VERSE_LINE);
  });
});
