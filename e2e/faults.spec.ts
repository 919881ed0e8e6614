import { mergeTests } from '@playwright/test';
import { startTcpProxy } from '../dev/harness/tcpProxy';
import { signIn } from './pages/account';
import { getCurrentSlide } from './pages/displays';
import { getSlideCard, showSlide, waitUntilLive } from './pages/live';
import { getButton, getTextbox } from './pages/planning';
import { demoAccount, expect, seedRoom } from './support';
import {
  CHORUS_LINE,
  CHORUS_SLIDE_INDEX,
  test as testWithRoom,
  VERSE_LINE,
} from './support/liveRoom';
import { testWithMail } from './support/mailbox';

const CHORUS_SLIDE_NUMBER = CHORUS_SLIDE_INDEX + 1;

const test = mergeTests(testWithRoom, testWithMail).extend({
  /** Proxies between the server and its services. */
  services: [
    async ({ server }, use) => {
      const postgres = await startTcpProxy(server.environment.DATABASE_URL);
      const redis = await startTcpProxy(server.environment.REDIS_URL);
      Object.assign(server.environment, { DATABASE_URL: postgres.url, REDIS_URL: redis.url });
      await server.restart();
      await use({ postgres, redis });
      postgres.close();
      redis.close();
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
  services.postgres.stop();
  await getSlideCard(phone, CHORUS_SLIDE_NUMBER).click();
  await expect(getSlideCard(phone, CHORUS_SLIDE_NUMBER)).toContainText('Not sent');
  await expect(getCurrentSlide(display)).toHaveText(VERSE_LINE);

  services.postgres.resume();

  await expect(getCurrentSlide(display)).toHaveText(CHORUS_LINE);
  await waitUntilLive(phone, CHORUS_SLIDE_NUMBER);
});

test('slides change while Redis is down', async ({ services, phone, display }) => {
  services.redis.stop();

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
  services.redis.stop();
  await getButton(phone, 'Sign in').click();
  await getTextbox(phone, 'Email').fill(demoAccount.email);
  await getButton(phone, 'Forgot password?').click();
  await getButton(phone, 'Send reset link').click();
  await expect(phone.getByText('The server isn’t available right now')).toBeVisible();

  services.redis.resume();
  await getButton(phone, 'Send reset link').click();

  await expect.poll(mailbox.findResetLink).toBeDefined();
});
