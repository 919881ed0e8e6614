import { mergeTests } from '@playwright/test';
import {
  answerDialog,
  fillCredentials,
  openFromMore,
  pressRow,
  signIn,
  submitVolunteerName,
  waitUntilConnected,
} from './pages/account';
import { createBrowserLink, getCurrentSlide } from './pages/displays';
import {
  getSlideCard,
  openTab,
  pressForward,
  showSlide,
  startAsGuest,
  submitRoomName,
  waitUntilLive,
} from './pages/live';
import { createSong, getButton, getTextbox } from './pages/planning';
import { createHymn, demoAccount, expect, seedRoom, test as baseTest } from './support';
import { testWithMail } from './support/mailbox';
import { waitUntilStored } from './support/storage';

const test = baseTest.extend({
  /** A phone that is signed in to an account with "Blessed Assurance" in its setlist. */
  owner: async ({ server, phone }, use) => {
    await seedRoom(server.url, [createHymn('Blessed Assurance')], demoAccount);
    await signIn(phone, demoAccount);
    await use(phone);
  },
  display: async ({ owner, openPage }, use) => {
    const display = await openPage(await createBrowserLink(owner));
    await openTab(owner, 'Live');
    await use(display);
  },
});

async function createSongs(phone, titles) {
  await openTab(phone, 'Library');
  for (const title of titles) {
    await createSong(phone, {
      title,
      verse: 'Praise God, from whom all blessings flow',
      chorus: 'Amen',
    });
  }
}

async function disconnectPhone(phone) {
  await phone.context().setOffline(true);
  await expect(phone.getByRole('banner')).toContainText(/Reconnecting|offline/);
}

test('three offline moves turn the banner red and reach the display as the last slide', async ({
  owner,
  display,
}) => {
  await showSlide(owner, 1);
  await disconnectPhone(owner);
  for (let moveCount = 0; moveCount < 3; moveCount += 1) {
    await pressForward(owner);
  }
  await expect(owner.getByRole('banner')).toHaveCSS('background-color', 'rgb(179, 38, 30)');
  await expect(getCurrentSlide(display)).toContainText('Blessed assurance');

  await owner.context().setOffline(false);

  await expect(getCurrentSlide(display)).toContainText('Perfect submission');
});

test('a guest’s two songs are on another device after creating an account', async ({
  phone,
  openPhone,
}) => {
  await startAsGuest(phone);
  await createSongs(phone, ['Doxology', 'Old Hundredth']);
  await openFromMore(phone, 'Create account');
  await fillCredentials(phone, demoAccount);
  await getButton(phone, 'Create account').click();
  await expect(phone.getByRole('banner')).toContainText(demoAccount.email);

  const tablet = await openPhone();
  await signIn(tablet, demoAccount);
  await openTab(tablet, 'Library');

  await expect(tablet.getByText(/^(Doxology|Old Hundredth)$/)).toHaveCount(2);
});

test('two operators run one room', async ({ owner, openPhone }) => {
  const colleague = await openPhone();
  await signIn(colleague, demoAccount);
  await showSlide(owner, 2);
  await waitUntilLive(colleague, 2);

  await pressForward(colleague);

  await waitUntilLive(owner, 3);
});

test('an operator who reconnects does not override a colleague', async ({
  owner,
  display,
  openPhone,
}) => {
  const colleague = await openPhone();
  await signIn(colleague, demoAccount);
  await disconnectPhone(owner);
  await getSlideCard(owner, 2).click();
  await showSlide(colleague, 3);

  await owner.context().setOffline(false);

  await expect(owner.getByText('Someone else moved the slides')).toBeVisible();
  await waitUntilLive(owner, 3);
  await expect(getCurrentSlide(display)).toContainText('This is my story');
});

test('a guest brings a song into an existing account', async ({ owner, openPhone }) => {
  const guest = await openPhone();
  await startAsGuest(guest, 'Youth');
  await createSongs(guest, ['Doxology']);
  await openFromMore(guest, 'I already have an account');
  await fillCredentials(guest, demoAccount);
  await getButton(guest, 'Sign in').click();

  await answerDialog(guest, 'Bring them');

  await openTab(owner, 'Library');
  await expect(owner.getByText('Doxology')).toBeVisible();
});

test('the app reopens in its last room', async ({ owner }) => {
  await openFromMore(owner, 'Rooms');
  await getButton(owner, 'New room').click();
  await submitRoomName(owner, 'Youth');
  await waitUntilConnected(owner);

  await waitUntilStored(owner, 'Youth');
  await owner.reload();

  await expect(owner.getByRole('heading', { name: 'Youth' })).toBeVisible();
});

test('a volunteer who scans an invitation runs the room until removed', async ({
  owner,
  openPhone,
}) => {
  await openFromMore(owner, 'Team');
  await getButton(owner, 'Invite a volunteer').click();
  const buffer = await owner.getByRole('img', { name: 'Invitation QR code' }).screenshot();
  const volunteer = await openPhone();
  await pressRow(volunteer, 'Join a room');
  await getButton(volunteer, 'Scan QR code').click();
  await volunteer
    .getByLabel('Choose an image of a QR code')
    .setInputFiles({ name: 'invitation.png', mimeType: 'image/png', buffer });
  await expect(getTextbox(volunteer, 'Invite code')).toHaveValue(/\w{4}-\w+/);
  await submitVolunteerName(volunteer, 'Sound desk');
  await showSlide(volunteer, 1);

  await expect(owner.getByText('Sound desk has joined')).toBeVisible();
  await getButton(owner, 'Remove Sound desk').click();
  await answerDialog(owner, 'Remove');

  await expect(volunteer.getByText('You’ve been signed out')).toBeVisible();
});

test('deleting the account removes its songs from the server', async ({ server, owner }) => {
  await openFromMore(owner, 'Settings');
  await pressRow(owner, 'Delete account');
  await getTextbox(owner, 'Password').fill(demoAccount.password);
  await getButton(owner, 'Delete account').click();

  await answerDialog(owner, 'Delete everything');

  await expect(getButton(owner, 'Get Started')).toBeVisible();
  expect(await server.runSql('SELECT id FROM songs')).toEqual([]);
});

test('a push message shows as an in-app notification', async ({ owner }) => {
  await owner.evaluate(() =>
    globalThis.fakePush.sendMessage({ title: 'Sunday AM', body: 'The setlist is ready' }),
  );

  await expect(owner.getByText('The setlist is ready')).toBeVisible();
});

const testWithOwnerAndMail = mergeTests(test, testWithMail);

testWithOwnerAndMail(
  'a password is reset through the link in a mail',
  async ({ owner, mailbox, openPhone, openPage }) => {
    const tablet = await openPhone();
    await getButton(tablet, 'Sign in').click();
    await getTextbox(tablet, 'Email').fill(demoAccount.email);
    await getButton(tablet, 'Forgot password?').click();
    await getButton(tablet, 'Send reset link').click();
    await expect.poll(mailbox.findResetLink).toBeDefined();

    const resetPage = await openPage(mailbox.findResetLink());
    await getTextbox(resetPage, 'New password').fill('sunday-evening');
    await getButton(resetPage, 'Save password').click();

    await expect(owner.getByText('You’ve been signed out')).toBeVisible();
    await signIn(owner, { ...demoAccount, password: 'sunday-evening' });
  },
);
