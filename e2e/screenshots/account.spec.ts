import { createApiClient } from '../../dev/harness';
import {
  answerDialog,
  fillCredentials,
  openFromMore,
  pressRow,
  signIn,
  submitSignIn,
} from '../pages/account';
import { openTab, startAsGuest, submitRoomName } from '../pages/live';
import { openPanel } from '../pages/panel';
import { createSong, getButton } from '../pages/planning';
import {
  createHymn,
  createScreenshotSaver,
  demoAccount,
  seedRoom,
  test,
  viewports,
} from '../support';

const LONG_ROOM_NAME = 'Wednesday evening prayer and praise in the small hall';

async function seedAccount(server, volunteerNames = []) {
  const { room, sendRequest } = await seedRoom(
    server.url,
    [createHymn('Blessed Assurance')],
    demoAccount,
  );
  for (const name of volunteerNames) {
    const { code } = await sendRequest('POST', `/rooms/${room.id}/invitations`);
    await createApiClient(server.url)('POST', '/invitations/accept', { code, name });
  }
}

function refuseRequests(page, urlPattern) {
  return page.route(urlPattern, route =>
    route.fulfill({ status: 422, json: { code: 'limit_exceeded', message: '' } }),
  );
}

test('phone, signed out', async ({ server, phone }) => {
  const captureScreen = createScreenshotSaver(phone, 'phone/account-');
  await seedAccount(server);
  await pressRow(phone, 'Server address');
  await captureScreen('server', 'its own Versicle server');
  await pressRow(phone, 'Go back');
  await pressRow(phone, 'Join a room');
  await captureScreen('join', 'Invite code');
  await pressRow(phone, 'Go back');
  await submitSignIn(phone, { ...demoAccount, password: 'incorrect' });
  await captureScreen('sign-in-error', 'don’t match');
  await pressRow(phone, 'Forgot password');
  await captureScreen('forgot-password', 'Send reset link');
  await pressRow(phone, 'Go back');

  await phone.route('**/changes?*', route => route.abort());
  await fillCredentials(phone, demoAccount);
  await pressRow(phone, 'Sign in');
  await captureScreen('first-sync-error', 'Retry');
  await phone.route('**/changes?*', () => {});
  await phone.route('**/changes?cursor=0&*', async route => {
    const page = await (await route.fetch()).json();
    await route.fulfill({ json: { ...page, hasMore: true, remainingCount: 5 } });
  });
  await captureScreen('first-sync', '3 of 8');
});

test('small phone, guest', async ({ server, openPhone }) => {
  const phone = await openPhone({ viewport: viewports.smallPhone });
  const captureScreen = createScreenshotSaver(phone, 'phone/account-');
  await seedAccount(server);
  await startAsGuest(phone);
  await openTab(phone, 'More');
  await captureScreen('more-guest', 'Keep your songs safe');
  await pressRow(phone, 'Settings');
  await captureScreen('settings-guest', 'after 30 days');
  await pressRow(phone, 'Create account');
  await phone.getByRole('textbox', { name: 'Password' }).press('Enter');
  await captureScreen('sign-up-errors', 'Enter an email address');
  await pressRow(phone, 'Go back');
  await submitSignIn(phone, demoAccount);
  await captureScreen('transfer', 'Bring them');
});

test('phone, account', async ({ server, phone }) => {
  const captureScreen = createScreenshotSaver(phone, 'phone/account-');
  await seedAccount(server, ['Sound desk', 'Youth leader']);
  await signIn(phone, demoAccount);
  await openFromMore(phone, 'Team');
  await captureScreen('team', 'Sound desk');
  await pressRow(phone, 'Invite a volunteer');
  await captureScreen('invitation', 'Works once');
  await answerDialog(phone, 'Close');
  await pressRow(phone, 'Go back');
  await captureScreen('more', 'Everything is sent');
  await pressRow(phone, 'Rooms');
  await pressRow(phone, 'New room');
  await submitRoomName(phone, LONG_ROOM_NAME);
  await openFromMore(phone, 'Team');
  await captureScreen('team-empty', 'No volunteers yet');
  await pressRow(phone, 'Go back');
  await pressRow(phone, 'Rooms');
  await captureScreen('rooms', 'Open now');
  await pressRow(phone, 'Go back');
  await pressRow(phone, 'Settings');
  await captureScreen('settings', 'Sign out');
  for (const [title, name, expectedText] of [
    ['Change password', 'change-password', 'Current password'],
    ['CCLI licence', 'licence', 'Streaming licence number'],
    ['Delete account', 'delete', 'can’t be undone'],
  ]) {
    await pressRow(phone, title);
    await captureScreen(name, expectedText);
    await pressRow(phone, 'Go back');
  }
});

test('phone, unsent changes', async ({ phone }) => {
  const captureScreen = createScreenshotSaver(phone, 'phone/account-');
  const lyrics = { verse: 'Praise God, from whom all blessings flow', chorus: 'Amen' };
  await startAsGuest(phone);
  await openTab(phone, 'Library');
  await refuseRequests(phone, '**/songs/*');
  await createSong(phone, { title: 'Doxology', ...lyrics });
  await captureScreen('write-failed', 'A change couldn’t be saved');
  await phone.context().setOffline(true);
  await phone.route('**/songs/*', route => route.abort());
  await createSong(phone, { title: 'Old Hundredth', ...lyrics });
  await openFromMore(phone, 'Unsent changes');
  await phone.getByText('A change couldn’t be saved').waitFor({ state: 'hidden' });
  await captureScreen('unsent-changes', 'Waiting to send');
});

test('panel, guest', async ({ server, openPage }) => {
  const panel = await openPage('/app/reset-password#token', { viewport: viewports.smallPhone });
  const captureScreen = createScreenshotSaver(panel, 'panel/account-');
  await captureScreen('reset-password-phone', 'Save password');
  await panel.goto('/app/join#H4TR9WKD');
  await captureScreen('join-phone', 'Join room');
  await panel.setViewportSize(viewports.desktop);
  await panel.goto('/app/sign-in');
  await captureScreen('sign-in', 'Welcome back');
  await panel.goto('/app/settings');
  await captureScreen('welcome', 'Get Started');
  await pressRow(panel, 'Get Started');
  await captureScreen('name-room', 'Name your room');
  await submitRoomName(panel, 'Sunday AM');
  await captureScreen('settings-guest', 'Connected');
  await refuseRequests(panel, `${server.url}/account/licence`);
  await pressRow(panel, 'CCLI licence');
  await captureScreen('licence', 'Streaming licence number');
  await answerDialog(panel, 'Save');
  await pressRow(panel, 'Unsent changes');
  await captureScreen('unsent-changes', 'over the size limit');
});

test('panel, account', async ({ server, openPage }) => {
  await seedAccount(server, ['Sound desk', 'Youth leader']);
  const panel = await openPanel(openPage, demoAccount, '/app/rooms');
  const captureScreen = createScreenshotSaver(panel, 'panel/account-');
  await captureScreen('rooms', 'Open now');
  await getButton(panel, 'Settings').click();
  await captureScreen('settings', 'Sign out');
  await pressRow(panel, 'Team');
  await captureScreen('team', 'Sound desk');
  await pressRow(panel, 'Invite a volunteer');
  await captureScreen('invitation', 'Works once');
});
