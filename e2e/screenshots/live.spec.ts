import { signIn, waitUntilConnected } from '../pages/account';
import {
  getSlideCard,
  openItem,
  openStageMessageSheet,
  sendStageMessage,
  showSlide,
  submitRoomName,
  toggleBlank,
} from '../pages/live';
import {
  createHymn,
  demoAccount,
  expect,
  saveScreenshot,
  seedRoom,
  test,
  viewports,
} from '../support';

const viewportsByName = {
  'phone/NAME-360': viewports.smallPhone,
  'phone/NAME-landscape': viewports.phoneLandscape,
  'ipad/NAME-portrait': viewports.tabletPortrait,
  'ipad/NAME': viewports.tabletLandscape,
  'phone/NAME': viewports.phone,
};

async function saveEverySize(phone, name) {
  for (const [template, viewport] of Object.entries(viewportsByName)) {
    await phone.setViewportSize(viewport);
    await expect
      .poll(() =>
        phone.evaluate(
          () => new Promise(resolve => requestIdleCallback(() => resolve(innerWidth))),
        ),
      )
      .toBe(viewport.width);
    await saveScreenshot(phone, template.replace('NAME', name));
  }
}

async function seedService(server, openPage) {
  const songs = [
    createHymn('Blessed Assurance'),
    createHymn('It Is Well'),
    createHymn('Amazing Grace'),
  ];
  songs[1].title = 'It Is Well with My Soul (When Peace like a River Attendeth My Way)';
  songs[1].sections[0].notes = 'Piano only, then the band joins';
  const { room, sendRequest, createDisplayLink } = await seedRoom(server.url, songs, demoAccount);
  const timer = {
    id: crypto.randomUUID(),
    mode: 'down',
    durationSec: 300,
    label: 'Countdown',
    targetTime: null,
  };
  const item = {
    id: crypto.randomUUID(),
    roomId: room.id,
    position: 1,
    kind: 'timer',
    refId: timer.id,
    arrangementId: null,
    keyOverride: null,
    loop: false,
  };
  await sendRequest('PUT', `/timers/${timer.id}`, timer);
  await sendRequest('PUT', `/setlist-items/${item.id}`, item);
  const link = await createDisplayLink('stage', 'Band monitor');
  await openPage(link.url);
}

test('Welcome, Name Room and an empty room', async ({ phone }) => {
  await expect(phone.getByRole('button', { name: 'Get Started' })).toBeVisible();
  await saveEverySize(phone, 'welcome');

  await phone.getByRole('button', { name: 'Get Started' }).click();
  await expect(phone.getByRole('heading', { name: 'Name your room' })).toBeVisible();
  await saveScreenshot(phone, 'phone/name-room');

  await submitRoomName(phone, '');
  await expect(phone.getByRole('alert')).toBeVisible();
  await saveScreenshot(phone, 'phone/name-room-error');

  await submitRoomName(phone, 'Sunday AM');
  await waitUntilConnected(phone);
  await saveEverySize(phone, 'live-empty');
});

test('Live Control during a service', async ({ phone, server, openPage }) => {
  await seedService(server, openPage);
  await signIn(phone, demoAccount);
  await showSlide(phone, 1);
  await saveScreenshot(phone, 'phone/live-countdown');

  await openItem(phone, 'Blessed Assurance');
  await showSlide(phone, 3);
  await sendStageMessage(phone, 'Repeat chorus');
  await saveEverySize(phone, 'live');

  const sheet = await openStageMessageSheet(phone);
  await sheet.getByRole('textbox').fill('Slow down. '.repeat(14));
  await saveScreenshot(phone, 'phone/live-stage-message');
  await sheet.getByRole('button', { name: 'Clear message' }).click();

  await toggleBlank(phone, 'Black');
  await expect(getSlideCard(phone, 3)).toContainText('Hidden');
  await saveScreenshot(phone, 'phone/live-black');

  await openItem(phone, 'It Is Well');
  await saveScreenshot(phone, 'phone/live-other-item');
  await phone.getByRole('button', { name: 'Return to live' }).click();

  await server.process.kill();
  await getSlideCard(phone, 4).click();
  await expect(getSlideCard(phone, 4)).toContainText('Not sent');
  await saveScreenshot(phone, 'phone/live-reconnecting');
  await expect(phone.getByRole('banner')).toContainText('offline', { timeout: 30_000 });
  await saveScreenshot(phone, 'phone/live-offline');
});
