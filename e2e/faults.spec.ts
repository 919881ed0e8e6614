import { mergeTests } from '@playwright/test';
import { findFreePort, startServerProcess } from '../dev/harness';
import { openLiveRoom } from '../dev/harness/liveRoom';
import { startPrivatePostgres, startPrivateRedis } from '../dev/harness/privateServices';
import { signIn } from './pages/account';
import { getCurrentSlide } from './pages/displays';
import { getSlideCard, showSlide, waitUntilLive } from './pages/live';
import { getButton, getTextbox } from './pages/planning';
import { createHymn, demoAccount, expect, seedRoom } from './support';
import {
  CHORUS_LINE,
  CHORUS_SLIDE_INDEX,
  test as testWithRoom,
  VERSE_LINE,
} from './support/liveRoom';
import { testWithMail } from './support/mailbox';

const CHORUS_SLIDE_NUMBER = CHORUS_SLIDE_INDEX + 1;

const test = mergeTests(testWithRoom, testWithMail).extend({
  /** Moves the server to a PostgreSQL and a Redis that the test can stop. */
  services: [
    async ({ server }, use) => {
      const [postgres, redis] = await Promise.all([startPrivatePostgres(), startPrivateRedis()]);
      Object.assign(server.environment, { DATABASE_URL: postgres.url, REDIS_URL: redis.url });
      await server.restart();
      await use({ postgres, redis });
      await Promise.all([postgres.dispose(), redis.dispose()]);
    },
    { auto: true },
  ],

  /** A main display that shows the verse, with `phone` signed in as its operator. */
  display: async ({ openDisplay, phone }, use) => {
    const display = await openDisplay('main');
    await signIn(phone, demoAccount);
    await showSlide(phone, 1);
    await expect(getCurrentSlide(display)).toHaveText(VERSE_LINE);
    await use(display);
  },
});

test('while PostgreSQL is down the screen holds, and then it shows the slide that was tapped', async ({
  services,
  phone,
  display,
}) => {
  await services.postgres.stop();
  await getSlideCard(phone, CHORUS_SLIDE_NUMBER).click();
  await expect(getSlideCard(phone, CHORUS_SLIDE_NUMBER)).toContainText('Not sent');
  await expect(getCurrentSlide(display)).toHaveText(VERSE_LINE);

  await services.postgres.start();

  await expect(getCurrentSlide(display)).toHaveText(CHORUS_LINE);
  await waitUntilLive(phone, CHORUS_SLIDE_NUMBER);
});

test('an acknowledged slide is still live after PostgreSQL crashes', async ({
  services,
  server,
  liveRoom,
  openDisplay,
}) => {
  await liveRoom.showSlide(0, 0);
  await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);

  // SIGQUIT exits without a checkpoint, so the next start replays the write-ahead log.
  await services.postgres.stop('SIGQUIT');
  await services.postgres.start();
  await server.restart();

  await expect(getCurrentSlide(await openDisplay('main'))).toHaveText(CHORUS_LINE);
});

test('slides change while Redis is down', async ({ services, phone, display }) => {
  await services.redis.stop();

  await showSlide(phone, CHORUS_SLIDE_NUMBER);

  await expect(getCurrentSlide(display)).toHaveText(CHORUS_LINE);
});

test('a reset link that fails while Redis is down is mailed after it returns', async ({
  services,
  server,
  mailbox,
  phone,
}) => {
  await seedRoom(server.url, [], demoAccount);
  await services.redis.stop();
  await getButton(phone, 'Sign in').click();
  await getTextbox(phone, 'Email').fill(demoAccount.email);
  await getButton(phone, 'Forgot password?').click();
  await getButton(phone, 'Send reset link').click();
  await expect(phone.getByText('The server isn’t available right now')).toBeVisible();

  await services.redis.start();
  await getButton(phone, 'Send reset link').click();

  await expect.poll(mailbox.findResetLink).toBeDefined();
});

test('auto-advance continues after the operator’s server instance is killed', async ({
  server,
  openPage,
}) => {
  const operatorInstance = await startServerProcess({
    ...server.environment,
    LISTEN_ADDRESS: `127.0.0.1:${await findFreePort()}`,
  });
  const hymn = createHymn('Blessed Assurance');
  const sections = hymn.sections.map(section =>
    section.type === 'verse' ? { ...section, autoAdvanceSec: 3 } : section,
  );
  const liveRoom = await openLiveRoom(operatorInstance.url, [{ ...hymn, sections }]);
  // The link has PUBLIC_URL, which is the address of `server`.
  const display = await openPage((await liveRoom.createDisplayLink('main')).url);
  await liveRoom.showSlide(0, 0);
  await expect(getCurrentSlide(display)).toHaveText(VERSE_LINE);
  await liveRoom.sendCommand({ autoAdvance: true });

  await operatorInstance.kill('SIGKILL');

  await expect(getCurrentSlide(display)).toHaveText(CHORUS_LINE);
});
