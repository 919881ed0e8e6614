import type { Page } from '@playwright/test';
import { getCurrentSlide } from './pages/displays';
import { openPanel } from './pages/panel';
import {
  dragOnto,
  expectItemTitles,
  getButton,
  getDragHandle,
  getLyricsInput,
  getTextbox,
  pickItems,
  saveEditor,
  submitName,
} from './pages/planning';
import { seedLibrary } from './pages/planningRecords';
import { demoAccount, expect, findAccessibilityViolations, test } from './support';

async function chooseMenuItem(panel: Page, menuName: string | RegExp, itemName: string) {
  await getButton(panel, menuName).click();
  await panel.getByRole('menuitem', { name: itemName, exact: true }).click();
}

async function startKeyboardDrag(panel: Page, title: string) {
  await getDragHandle(panel, title).press('Enter');
  // dnd-kit adds its key listener in a zero-delay timer, which fires before this later one.
  await panel.evaluate(() => new Promise(resolve => setTimeout(resolve)));
}

test('creates a song and finds it by a lyric', async ({ server, openPage }) => {
  await seedLibrary(server.url);
  const panel = await openPanel(openPage, demoAccount, '/app/library');
  await getButton(panel, 'New song').click();
  await getTextbox(panel, 'Title').fill('Abide with Me');
  await getLyricsInput(panel, 'Verse 1').fill('Abide with me, fast falls the eventide');
  await chooseMenuItem(panel, 'Add section', 'Verse');
  await expect(panel.getByRole('menu')).toBeHidden();
  await panel.keyboard.type('Swift to its close ebbs out life’s little day');
  await saveEditor(panel);

  await panel.getByRole('searchbox').fill('lifes little');

  await expect(panel.getByRole('listitem').filter({ hasText: 'Abide with Me' })).toContainText(
    'Swift to its close',
  );
});

test('previews the unsaved slide that has the caret', async ({ server, openPage }) => {
  await seedLibrary(server.url);
  const panel = await openPanel(openPage, demoAccount, '/app/library/songs/new');

  await getLyricsInput(panel, 'Verse 1').pressSequentially('Gloria\n\nAmen');

  await expect(getCurrentSlide(panel)).toHaveText('Amen');
});

test('offers a new arrangement on the Live page', async ({ server, openPage }) => {
  await seedLibrary(server.url, ['Amazing Grace']);
  const panel = await openPanel(openPage, demoAccount);
  await getButton(panel, 'Edit').click();
  await chooseMenuItem(panel, 'Arrangement: Default', 'New arrangement');
  await submitName(panel, 'One verse');
  await chooseMenuItem(panel, 'Verse 2, 2 of 2', 'Remove');
  await saveEditor(panel);

  await getButton(panel, 'Arrangement: Default').click();
  await panel.getByRole('menuitemradio', { name: 'One verse' }).click();

  await expect(panel.getByText('One verse · 2 slides')).toBeVisible();
});

test('sets this week’s key from the item’s options', async ({ server, openPage }) => {
  await seedLibrary(server.url, ['Amazing Grace']);
  const panel = await openPanel(openPage, demoAccount);

  await getButton(panel, 'Options for Amazing Grace').click();
  await getButton(panel, /^Key this week/).click();
  await panel.getByRole('menuitemradio', { name: 'B♭', exact: true }).click();
  await getButton(panel, 'Close').click();

  await expect(panel.getByRole('region', { name: 'Setlist' })).toContainText('B♭');
});

test('shows an unplanned line from the keyboard', async ({ server, openPage }) => {
  const { createDisplayUrl } = await seedLibrary(server.url, ['Psalm 23', 'It Is Well']);
  const display = await openPage(await createDisplayUrl('main'));
  const panel = await openPanel(openPage, demoAccount);
  await panel.keyboard.press('ArrowRight');

  await panel.keyboard.type('/many dangers\n');

  await expect(getCurrentSlide(display)).toContainText('dangers');
  await expectItemTitles(panel, ['Psalm 23', 'Amazing Grace', 'It Is Well']);
});

test('reorders the setlist from the keyboard without showing a slide', async ({
  server,
  openPage,
}) => {
  await seedLibrary(server.url, ['Psalm 23', 'It Is Well']);
  const panel = await openPanel(openPage, demoAccount);

  await startKeyboardDrag(panel, 'Psalm 23');
  await expect(panel.getByText('Position 1 of 2.')).toBeAttached();
  await panel.keyboard.press('ArrowDown');
  await expect(panel.getByText('Position 2 of 2.')).toBeAttached();
  await panel.keyboard.press('Enter');

  await expectItemTitles(panel, ['It Is Well', 'Psalm 23']);
  await expect(panel.getByRole('region', { name: 'Setlist' })).not.toContainText('Live');
});

test('builds a playlist and replaces the setlist with it', async ({ server, openPage }) => {
  await seedLibrary(server.url, ['Psalm 23']);
  const panel = await openPanel(openPage, demoAccount, '/app/playlists');
  await getButton(panel, 'New playlist').click();
  await submitName(panel, 'Harvest');
  await getButton(panel, 'Add from Library').click();
  await pickItems(panel, ['Amazing Grace', 'Blessed Assurance']);
  await dragOnto(getDragHandle(panel, 'Blessed Assurance'), getDragHandle(panel, 'Amazing Grace'));

  await getButton(panel, 'Load into setlist').press('Enter');
  await getButton(panel, 'Replace the setlist').click();
  await getButton(panel, 'Replace setlist').click();

  await expect(panel.getByRole('region', { name: 'Setlist' })).toBeVisible();
  await expectItemTitles(panel, ['Blessed Assurance', 'Amazing Grace']);
});

test('has no accessibility violation on the planning pages', async ({ server, openPage }) => {
  await seedLibrary(server.url, ['It Is Well']);
  const panel = await openPanel(openPage, demoAccount);
  async function expectAccessible(headingName: string) {
    await expect(panel.getByRole('heading', { name: headingName, exact: true })).toBeVisible();
    expect.soft(await findAccessibilityViolations(panel), headingName).toEqual([]);
  }

  await getButton(panel, 'Add item').click();
  await expectAccessible('Add from Library');
  await panel.keyboard.press('Escape');
  await panel.getByRole('searchbox').fill('grace');
  await expectAccessible('It Is Well');
  await panel.getByRole('link', { name: 'Library' }).click();
  await expectAccessible('Library');
  await getButton(panel, /^Amazing Grace/).click();
  await expectAccessible('Edit song');
  await panel.getByRole('link', { name: 'Playlists' }).click();
  await expectAccessible('Playlists');
  await getButton(panel, /^Communion/).click();
  await expectAccessible('Communion');
  await panel.goto('/app/library/text/new');
  await expectAccessible('New text slide');
});
