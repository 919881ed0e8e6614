import { signIn, waitUntilConnected } from './pages/account';
import { createBrowserLink, getCurrentSlide } from './pages/displays';
import {
  getSlideCard,
  getStepButton,
  openItem,
  openTab,
  pressForward,
  showSlide,
  startAsGuest,
  toggleBlank,
  waitUntilLive,
} from './pages/live';
import { createSong, getButton, getLyricsInput, pickItems, saveEditor } from './pages/planning';
import { createHymn, demoAccount, expect, seedRoom, test, viewports } from './support';

const hymn = {
  title: 'Blessed Assurance',
  verse:
    'Blessed assurance, Jesus is mine\nO what a foretaste of glory divine\n\nHeir of salvation, purchase of God\nBorn of His Spirit, washed in His blood',
  chorus: 'This is my story, this is my song\nPraising my Saviour all the day long',
};
const CHORUS_SLIDE_NUMBER = 3;
const CHORUS_LINE = 'This is my story, this is my song';

async function addNewSongToSetlist(phone, song) {
  await openTab(phone, 'Library');
  await createSong(phone, song);
  await openTab(phone, 'Live');
  await getButton(phone, 'Add from Library').click();
  await pickItems(phone, [song.title]);
}

async function connectDisplay(phone, openPage) {
  const display = await openPage(await createBrowserLink(phone));
  await openTab(phone, 'Live');
  await expect(phone.getByRole('banner')).toContainText('1 display');
  return display;
}

/** Signs in to a room with "Blessed Assurance" (9 slides) and then "Amazing Grace" (4 slides). */
async function openSeededRoom(phone, server) {
  await seedRoom(
    server.url,
    [createHymn('Blessed Assurance'), createHymn('Amazing Grace')],
    demoAccount,
  );
  await signIn(phone, demoAccount);
}

async function editLiveLyrics(phone, label, text) {
  await getButton(phone, `Edit ${hymn.title}`).click();
  await getLyricsInput(phone, label).fill(text);
  await saveEditor(phone);
}

function getColorBand(phone, slideNumber, label) {
  return getSlideCard(phone, slideNumber).getByText(label, { exact: true }).locator('..');
}

test.describe('acceptance', () => {
  test('a guest names a room and sees the empty setlist prompt', async ({ phone }) => {
    await startAsGuest(phone, 'Sunday AM');

    await expect(phone.getByRole('heading', { name: 'Sunday AM' })).toBeVisible();
    await expect(phone.getByRole('heading', { name: 'Your setlist is empty' })).toBeVisible();
    await waitUntilConnected(phone);
  });

  test('a new song is listed and its cards have two colours', async ({ phone }) => {
    await startAsGuest(phone);

    await addNewSongToSetlist(phone, hymn);

    await expect(getColorBand(phone, 1, 'Verse 1')).toHaveCSS(
      'background-color',
      'rgb(124, 156, 255)',
    );
    await expect(getColorBand(phone, 3, 'Chorus')).toHaveCSS(
      'background-color',
      'rgb(255, 118, 131)',
    );
    await openTab(phone, 'Library');
    await expect(getButton(phone, /^Blessed Assurance/)).toBeVisible();
  });

  test('tapping the chorus card shows it on a browser display', async ({ phone, openPage }) => {
    await startAsGuest(phone);
    await addNewSongToSetlist(phone, hymn);
    const display = await connectDisplay(phone, openPage);

    await showSlide(phone, CHORUS_SLIDE_NUMBER);

    await expect(getCurrentSlide(display)).toContainText(CHORUS_LINE);
  });

  test('Forward on the last slide of an item starts the next item', async ({
    phone,
    server,
    openPage,
  }) => {
    await openSeededRoom(phone, server);
    const display = await connectDisplay(phone, openPage);
    await showSlide(phone, 9);

    await pressForward(phone);

    await expect(getCurrentSlide(display)).toContainText('Amazing grace, how sweet the sound');
    await waitUntilLive(phone, 1);
  });

  test('fixing a typo in the live slide updates the display and stays on that slide', async ({
    phone,
    openPage,
  }) => {
    await startAsGuest(phone);
    await addNewSongToSetlist(phone, { ...hymn, chorus: hymn.chorus.replace('story', 'stroy') });
    const display = await connectDisplay(phone, openPage);
    await showSlide(phone, CHORUS_SLIDE_NUMBER);
    await expect(getCurrentSlide(display)).toContainText('stroy');

    await editLiveLyrics(phone, 'Chorus', hymn.chorus);

    await expect(getCurrentSlide(display)).toContainText(CHORUS_LINE);
    await waitUntilLive(phone, CHORUS_SLIDE_NUMBER);
  });
});

test.describe('with the chorus live on a display', () => {
  let display;

  test.beforeEach(async ({ phone, server, openPage }) => {
    await openSeededRoom(phone, server);
    display = await connectDisplay(phone, openPage);
    await showSlide(phone, CHORUS_SLIDE_NUMBER);
    await expect(getCurrentSlide(display)).toContainText(CHORUS_LINE);
  });

  test('splitting verse 1 does not move the display', async ({ phone }) => {
    const receivedSlides = [];
    display.on('websocket', socket =>
      socket.on('framereceived', ({ payload }) => {
        if (payload.startsWith('42["live:update"')) {
          receivedSlides.push(JSON.parse(payload.slice(2))[1].slide);
        }
      }),
    );
    await display.reload();
    await expect(getCurrentSlide(display)).toContainText(CHORUS_LINE);

    await editLiveLyrics(phone, 'Verse 1', hymn.verse.replace('\n', '\n\n'));

    await expect.poll(() => receivedSlides.at(-1)?.slideCount).toBe(10);
    expect(new Set(receivedSlides.map(slide => slide.text))).toEqual(new Set([hymn.chorus]));
    await waitUntilLive(phone, CHORUS_SLIDE_NUMBER + 1);
  });

  test('Black hides the lyrics until a card is tapped', async ({ phone }) => {
    await toggleBlank(phone, 'Black');
    await expect(getCurrentSlide(display).filter({ hasText: CHORUS_LINE })).toBeHidden();

    await showSlide(phone, 1);

    await expect(getCurrentSlide(display)).toContainText('Blessed assurance, Jesus is mine');
  });

  test('the display returns to the same slide after SIGKILL and a restart', async ({
    phone,
    server,
  }) => {
    const offlineIndicator = display.getByLabel('Offline');
    await server.process.kill();
    await expect(offlineIndicator).toBeVisible();

    await server.restart();

    await expect(offlineIndicator).toBeHidden({ timeout: 30_000 });
    await expect(getCurrentSlide(display)).toContainText(CHORUS_LINE);
    await waitUntilConnected(phone);
    await pressForward(phone);
    await expect(getCurrentSlide(display)).toContainText('Perfect submission, perfect delight');
  });
});

test.describe('Live Control', () => {
  test.beforeEach(({ phone, server }) => openSeededRoom(phone, server));

  test('Back is disabled on the first slide of the setlist', async ({ phone }) => {
    await showSlide(phone, 2);

    await getStepButton(phone, 'Back').click();

    await expect(getStepButton(phone, 'Back')).toBeDisabled();
  });

  test('Forward is disabled on the last slide of the setlist', async ({ phone }) => {
    await openItem(phone, 'Amazing Grace');

    await showSlide(phone, 4);

    await expect(getStepButton(phone, 'Forward')).toBeDisabled();
  });

  test('Back into the previous item scrolls its last card into view', async ({ phone }) => {
    await phone.setViewportSize(viewports.smallPhone);
    await openItem(phone, 'Amazing Grace');
    await showSlide(phone, 1);

    await getStepButton(phone, 'Back').click();

    await expect(getSlideCard(phone, 9)).toBeInViewport({ ratio: 1 });
  });

  test('the offline banner and the Not sent badge move no control', async ({ phone, server }) => {
    const controls = [
      getSlideCard(phone, 3),
      getSlideCard(phone, 6),
      getStepButton(phone, 'Forward'),
    ];
    const getBoxes = () => Promise.all(controls.map(control => control.boundingBox()));
    const expectedBoxes = await getBoxes();

    await server.process.kill();
    await getSlideCard(phone, 3).click();

    await expect(phone.getByRole('banner')).toContainText('You’re offline', { timeout: 30_000 });
    await expect(getSlideCard(phone, 3)).toContainText('Not sent');
    expect(await getBoxes()).toEqual(expectedBoxes);
  });

  test('an iPad shows the setlist and both previews beside the grid', async ({ phone }) => {
    await phone.setViewportSize(viewports.tabletLandscape);

    await showSlide(phone, CHORUS_SLIDE_NUMBER);

    await expect(phone.getByRole('navigation', { name: 'Setlist' })).toContainText('slide 3 of 9');
    await expect(phone.getByRole('img', { name: /preview/i })).toContainText([
      CHORUS_LINE,
      CHORUS_LINE,
    ]);
  });
});
