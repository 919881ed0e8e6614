import type { Page } from '@playwright/test';
import { signIn } from './pages/account';
import { getCurrentSlide, getLayer } from './pages/displays';
import { getSlideCard, showSlide, waitUntilLive } from './pages/live';
import { openPanel } from './pages/panel';
import { getButton, getLyricsInput, getTextbox, saveEditor } from './pages/planning';
import { createHymn, demoAccount, expect, findAccessibilityViolations } from './support';
import { CHORUS_LINE, test as base, VERSE_LINE } from './support/liveRoom';

const test = base.extend<{ panel: Page }>({
  panel: async ({ liveRoom, openPage }, use) => {
    await liveRoom.showSlide(0, 0);
    const panel = await openPanel(openPage, demoAccount);
    await waitUntilLive(panel, 1);
    await use(panel);
  },
});

async function pressTabUntilFocused(panel: Page, name: string) {
  await expect(async () => {
    await panel.keyboard.press('Tab');
    expect(await getButton(panel, name).evaluate(button => button.matches(':focus'))).toBe(true);
  }).toPass({ intervals: [0] });
}

test('runs a whole service by keyboard alone', async ({ panel, liveRoom, openDisplay }) => {
  const unplannedSong = createHymn('It Is Well');
  await liveRoom.sendRequest('PUT', `/songs/${unplannedSong.id}`, unplannedSong);
  const display = await openDisplay('main');
  const stage = await openDisplay('stage');

  await panel.keyboard.press('Space');
  await expect(getCurrentSlide(display)).toContainText('Heir of salvation');
  await panel.keyboard.press('c');
  await expect(getCurrentSlide(display)).toContainText(CHORUS_LINE);

  await pressTabUntilFocused(panel, 'Last time');
  await panel.keyboard.press('Enter');
  await expect(getLayer(stage, 'Stage message')).toContainText('Last time');

  await panel.keyboard.press('v');
  await expect(getCurrentSlide(display)).toContainText('Perfect submission, perfect delight');

  await panel.keyboard.press('/');
  await panel.keyboard.type('whatever my lot');
  await expect(panel.getByRole('button', { name: /^It Is Well/ })).toBeVisible();
  await panel.keyboard.press('Enter');
  await expect(getCurrentSlide(display)).toContainText('Whatever my lot');

  for (let stepCount = 0; stepCount < 5; stepCount += 1) {
    await panel.keyboard.press('PageDown');
  }
  await expect(getCurrentSlide(display)).toContainText('Amazing grace');

  await panel.keyboard.press('.');
  await expect(display.getByText('Amazing grace, how sweet')).toBeHidden();
});

test('steps with every key that clickers and pedals send', async ({ panel }) => {
  const expectedSlideNumbers = {
    ArrowRight: 2,
    ArrowDown: 3,
    PageDown: 4,
    Space: 5,
    ArrowLeft: 4,
    ArrowUp: 3,
    PageUp: 2,
  };

  for (const [key, slideNumber] of Object.entries(expectedSlideNumbers)) {
    await panel.keyboard.press(key);
    await waitUntilLive(panel, slideNumber);
  }
});

test('clears the words with F2', async ({ panel }) => {
  await panel.keyboard.press('F2');

  await expect(getButton(panel, 'Clear')).toHaveAttribute('aria-pressed', 'true');
});

test('does not activate the last clicked button with Space', async ({ panel }) => {
  await getButton(panel, 'Black').click();

  await panel.keyboard.press('Space');

  await expect(getSlideCard(panel, 2)).toContainText('Hidden');
});

test('ignores the keys while the operator types', async ({ panel }) => {
  await getTextbox(panel, 'Message').pressSequentially('cut verse 2.');

  await expect(getTextbox(panel, 'Message')).toHaveValue('cut verse 2.');
  await waitUntilLive(panel, 1);
});

test('prevents the reload that a clicker’s F5 would cause', async ({ panel }) => {
  const events = await panel.evaluateHandle(() => {
    const keyEvents: KeyboardEvent[] = [];
    window.addEventListener('keydown', event => keyEvents.push(event), { capture: true });
    return keyEvents;
  });

  await panel.keyboard.press('F5');

  expect(await events.evaluate(([event]) => event.defaultPrevented)).toBe(true);
});

test('lists the keys on "?"', async ({ panel }) => {
  await panel.keyboard.press('?');

  await expect(panel.getByRole('dialog', { name: 'Keyboard shortcuts' })).toContainText(
    'Next chorus',
  );
});

test('previews the main and stage outputs', async ({ panel }) => {
  await expect(panel.getByRole('region', { name: 'Main' })).toContainText(VERSE_LINE);
  await expect(panel.getByRole('region', { name: 'Stage' })).toContainText('Heir of salvation');
});

for (const [sourceName, targetName] of [
  ['panel', 'phone'],
  ['phone', 'panel'],
]) {
  test.describe(`from the ${sourceName} to the ${targetName} and the display`, () => {
    test('syncs a slide change', async ({ panel, phone, openDisplay }) => {
      const devices = { panel, phone };
      await signIn(phone, demoAccount);
      const display = await openDisplay('main');

      await showSlide(devices[sourceName], 3);

      await waitUntilLive(devices[targetName], 3);
      await expect(getCurrentSlide(display)).toContainText(CHORUS_LINE);
    });

    test('syncs an edit', async ({ panel, phone, openDisplay }) => {
      const devices = { panel, phone };
      await signIn(phone, demoAccount);
      const display = await openDisplay('main');

      await getButton(devices[sourceName], /^Edit/).click();
      await getLyricsInput(devices[sourceName], 'Verse 1').fill('Blessèd assurance');
      await saveEditor(devices[sourceName]);

      await expect(getSlideCard(devices[targetName], 1)).toContainText('Blessèd assurance');
      await expect(getCurrentSlide(display)).toContainText('Blessèd assurance');
    });
  });
}

test('carries on through a dropped connection', async ({ panel, server, openDisplay }) => {
  const display = await openDisplay('main');
  await server.process.kill();
  await panel.keyboard.press('c');
  await expect(getSlideCard(panel, 3)).toContainText('Not sent');

  await server.restart();

  await expect(getCurrentSlide(display)).toContainText(CHORUS_LINE);
});

test('hands unsent changes over to a second tab', async ({ panel, liveRoom, openDisplay }) => {
  const display = await openDisplay('main');
  await panel.route(`**/songs/${liveRoom.items[0].refId}`, route => route.abort());
  await getButton(panel, 'Edit').click();
  await getLyricsInput(panel, 'Verse 1').fill('Edited in the first tab');
  await saveEditor(panel);

  const secondTab = await panel.context().newPage();
  await secondTab.goto('/');
  await getButton(secondTab, 'Use this tab').click();

  await expect(getButton(panel, 'Use this tab')).toBeVisible();
  await expect(getCurrentSlide(display)).toContainText('Edited in the first tab');
});

test('returns to Live with the browser’s Back button', async ({ panel }) => {
  await panel.getByRole('link', { name: 'Library' }).click();
  await expect(panel).toHaveURL('/app/library');

  await panel.goBack();

  await waitUntilLive(panel, 1);
});

test('fits a window of 768 pixels', async ({ panel }) => {
  await panel.setViewportSize({ width: 768, height: 900 });

  await expect(getButton(panel, 'Keyboard shortcuts')).toBeInViewport({ ratio: 1 });
  await expect(getButton(panel, 'Settings')).toBeInViewport({ ratio: 1 });
});

test('has no accessibility violation on Live', async ({ panel }) => {
  expect(await findAccessibilityViolations(panel)).toEqual([]);
});

test('has no accessibility violation on an unknown page', async ({ panel }) => {
  await panel.goto('/app/unknown');
  await panel.getByRole('heading', { name: 'Page not found' }).waitFor();

  expect(await findAccessibilityViolations(panel)).toEqual([]);
});

test('scrolls the setlist to the live item', async ({ panel, liveRoom }) => {
  const lastRow = panel.getByRole('region', { name: 'Setlist' }).getByRole('listitem').last();
  await expect(lastRow).not.toBeInViewport();

  await liveRoom.showSlide(liveRoom.items.length - 1, 0);

  await expect(lastRow).toBeInViewport({ ratio: 1 });
});
