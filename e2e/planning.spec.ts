import type { Page } from '@playwright/test';
import { signIn } from './pages/account';
import { getCurrentSlide } from './pages/displays';
import { getSlideCard, getStepButton, openTab, pressForward, showSlide } from './pages/live';
import {
  dragSortableOnto,
  expectItemTitles,
  getButton,
  getDragHandle,
  getLyricsInput,
  getTextbox,
  pickItems,
  saveEditor,
  showUnplannedLine,
  submitName,
} from './pages/planning';
import { seedLibrary } from './pages/planningRecords';
import { demoAccount, expect, test } from './support';
import { waitUntilStored } from './support/storage';

async function openSongEditor(phone: Page, title: string) {
  await openTab(phone, 'Library');
  await getButton(phone, new RegExp(`^${title}.*CCLI`)).click();
}

async function expectForwardSequence(phone: Page, display: Page, texts: string[]) {
  for (const text of texts) {
    await pressForward(phone);
    await expect(getCurrentSlide(display)).toContainText(text);
  }
}

test('plans and runs a six-item service with an unplanned song', async ({
  server,
  phone,
  openPage,
}) => {
  const { createDisplayUrl } = await seedLibrary(server.url);
  const display = await openPage(await createDisplayUrl('main'));
  await signIn(phone, demoAccount);

  await test.step('add four items from the Library', async () => {
    await openTab(phone, 'Setlist');
    await getButton(phone, 'Add from Library').click();
    await phone.getByRole('tab', { name: 'Timers' }).click();
    await phone.getByRole('checkbox', { name: 'Service starts' }).click();
    await phone.getByRole('tab', { name: 'Text' }).click();
    await phone.getByRole('checkbox', { name: 'Psalm 23' }).click();
    await phone.getByRole('tab', { name: 'Songs' }).click();
    await pickItems(phone, ['Holy, Holy, Holy', 'It Is Well']);
  });

  await test.step('append a playlist', async () => {
    await getButton(phone, 'Load playlist').click();
    await getButton(phone, /^Communion/).click();
    await getButton(phone, 'Add to the end of the setlist').click();
  });

  await test.step('drag a song above the reading', async () => {
    await dragSortableOnto(
      getDragHandle(phone, 'Holy, Holy, Holy'),
      getDragHandle(phone, 'Psalm 23'),
    );
    await expectItemTitles(phone, [
      'Service starts',
      'Holy, Holy, Holy',
      'Psalm 23',
      'It Is Well',
      'Be Thou My Vision',
      'Come, Thou Fount',
    ]);
  });

  await test.step('choose an arrangement', async () => {
    await getButton(phone, /^It Is Well/).click();
    await phone.getByRole('radio', { name: 'Short version' }).click();
    await getButton(phone.getByRole('dialog'), 'Close').click();
  });

  await test.step('run the plan up to the short arrangement’s last slide', async () => {
    await openTab(phone, 'Live');
    await expectForwardSequence(phone, display, [
      'Service starts',
      'Almighty',
      'Merciful',
      'shepherd',
      'pastures',
      'river',
      'Whatever',
      'It is well with',
    ]);
  });

  await test.step('follow the leader into an unplanned song', async () => {
    await showUnplannedLine(phone, 'many dangers', 'Amazing Grace');
    await expect(getCurrentSlide(display)).toContainText('dangers');
  });

  await test.step('return to the plan and finish it', async () => {
    await expectForwardSequence(phone, display, [
      'brought',
      'vision',
      'thought',
      'fount',
      'Streams',
    ]);
    await expect(getStepButton(phone, 'Forward')).toBeDisabled();
  });
});

test('keeps the live slide while the live item is dragged', async ({ server, phone, openPage }) => {
  const { createDisplayUrl } = await seedLibrary(server.url, ['Amazing Grace', 'Psalm 23']);
  const stage = await openPage(await createDisplayUrl('stage'));
  await signIn(phone, demoAccount);
  await showSlide(phone, 4);
  await expect(stage.getByText('shepherd')).toBeVisible();

  await openTab(phone, 'Setlist');
  await dragSortableOnto(getDragHandle(phone, 'Amazing Grace'), getDragHandle(phone, 'Psalm 23'));

  await expect(stage.getByText('shepherd')).toBeHidden();
  await expect(getCurrentSlide(stage)).toContainText('grace will lead me home');
});

test('shows a song in the order of its dragged arrangement', async ({ server, phone }) => {
  await seedLibrary(server.url, ['Blessed Assurance']);
  await signIn(phone, demoAccount);
  await openSongEditor(phone, 'Blessed Assurance');

  await dragSortableOnto(getButton(phone, 'Chorus, 2 of 6'), getButton(phone, 'Verse 1, 1 of 6'), {
    needsLongPress: true,
  });
  await expect(getButton(phone, 'Chorus, 1 of 6')).toBeVisible();
  await saveEditor(phone);

  await openTab(phone, 'Live');
  await expect(getSlideCard(phone, 1)).toContainText('This is my story');
});

test('shows a section’s notes on the card and on the stage', async ({
  server,
  phone,
  openPage,
}) => {
  const { createDisplayUrl } = await seedLibrary(server.url, ['Blessed Assurance']);
  const stage = await openPage(await createDisplayUrl('stage'));
  await signIn(phone, demoAccount);
  await showSlide(phone, 3);

  await openSongEditor(phone, 'Blessed Assurance');
  await getButton(phone, 'Options for Chorus').click();
  await getButton(phone, 'Label, notes and auto-advance').click();
  await getTextbox(phone, 'Notes').fill('Voices only');
  await saveEditor(phone);

  await openTab(phone, 'Live');
  await expect(getSlideCard(phone, 3)).toContainText('Voices only');
  await expect(stage.getByText('Voices only')).toBeVisible();
});

test('restores a draft after the app is killed', async ({ server, phone }) => {
  await seedLibrary(server.url);
  await signIn(phone, demoAccount);
  await openSongEditor(phone, 'Amazing Grace');
  await getLyricsInput(phone, 'Verse 2').fill('The Lord has promised good to me');

  await waitUntilStored(phone, 'promised good');
  await phone.reload();
  await openSongEditor(phone, 'Amazing Grace');

  await expect(getLyricsInput(phone, 'Verse 2')).toHaveValue('The Lord has promised good to me');
});

test('syncs a playlist that was saved offline', async ({ server, phone, openPhone }) => {
  await seedLibrary(server.url, ['Psalm 23']);
  await signIn(phone, demoAccount);
  await phone.context().setOffline(true);
  await openTab(phone, 'Setlist');
  await getButton(phone, 'Add item').click();
  await pickItems(phone, ['Amazing Grace']);
  await getButton(phone, 'Setlist options').click();
  await getButton(phone, 'Save as playlist').click();
  await submitName(phone, 'Harvest');

  await phone.context().setOffline(false);
  const otherPhone = await openPhone();
  await signIn(otherPhone, demoAccount);
  await openTab(otherPhone, 'Library');
  await otherPhone.getByRole('tab', { name: 'Playlists' }).click();
  await getButton(otherPhone, /^Harvest/).click();

  await expectItemTitles(otherPhone, ['Psalm 23', 'Amazing Grace']);
});
