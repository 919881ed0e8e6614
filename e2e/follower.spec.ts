import { getCurrentSlide } from './pages/displays';
import { expect, findAccessibilityViolations } from './support';
import { CHORUS_LINE, CHORUS_SLIDE_INDEX, test, VERSE_LINE } from './support/liveRoom';

test.beforeEach(({ liveRoom }) => liveRoom.showSlide(0, 0));

test('follows a room from a code typed in lower case', async ({ liveRoom, openPage }) => {
  const follower = await openPage('/f');

  await follower.getByLabel('Code').fill(String(liveRoom.room.followCode).toLowerCase());
  await follower.getByRole('button', { name: 'Follow along' }).click();

  await expect(getCurrentSlide(follower)).toContainText(VERSE_LINE);
});

test('offers to correct an unknown code', async ({ openPage }) => {
  const follower = await openPage('/f/222222');

  await expect(follower.getByRole('heading')).toHaveText('We can’t find that code');
  await expect(follower.getByLabel('Code')).toHaveValue('222222');
});

test('shows the idle state while the screens are cleared', async ({ liveRoom, openPage }) => {
  const follower = await openPage(liveRoom.followUrl);

  await liveRoom.sendCommand({ blank: 'clear' });

  await expect(follower.getByText('You’re in the right place')).toBeVisible();
});

test('remembers the text size', async ({ liveRoom, openPage }) => {
  const follower = await openPage(liveRoom.followUrl);
  await follower.getByRole('button', { name: 'Text size' }).click();
  await follower.getByRole('button', { name: 'Huge' }).click();

  await follower.reload();

  await expect(follower.getByText(VERSE_LINE)).toHaveCSS('font-size', '52px');
});

test('catches up when a phone with a dead connection is unlocked', async ({
  liveRoom,
  openPage,
}) => {
  const follower = await openPage('about:blank');
  let isLocked = false;
  let droppedFrames = '';
  await follower.routeWebSocket(/socket\.io/, client => {
    client.connectToServer().onMessage(frame => {
      if (isLocked) {
        droppedFrames += frame;
      } else {
        client.send(frame);
      }
    });
  });
  await follower.goto(liveRoom.followUrl);
  await expect(getCurrentSlide(follower)).toContainText(VERSE_LINE);
  isLocked = true;
  await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);
  await expect.poll(() => droppedFrames).toMatch(CHORUS_LINE);

  isLocked = false;
  await follower.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(getCurrentSlide(follower)).toContainText(CHORUS_LINE);
});

test('keeps the words and says so when the server stops', async ({
  liveRoom,
  openPage,
  server,
}) => {
  const follower = await openPage(liveRoom.followUrl);
  await expect(follower.getByRole('status')).toHaveText('Live');

  await server.process.kill();

  await expect(follower.getByRole('status')).toHaveText('Offline · reconnecting');
  await expect(getCurrentSlide(follower)).toContainText(VERSE_LINE);
});

test('has no accessibility violation', async ({ liveRoom, openPage }) => {
  const follower = await openPage(liveRoom.followUrl);
  await getCurrentSlide(follower).waitFor();

  expect(await findAccessibilityViolations(follower)).toEqual([]);
  expect(await findAccessibilityViolations(await openPage('/f'))).toEqual([]);
});
