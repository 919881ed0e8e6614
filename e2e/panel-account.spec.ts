import {
  answerDialog,
  fillCredentials,
  pressRow,
  signIn,
  submitVolunteerName,
} from './pages/account';
import { readQrCode } from './pages/displays';
import { submitRoomName } from './pages/live';
import { openPanel } from './pages/panel';
import { getButton, getTextbox } from './pages/planning';
import { demoAccount, expect, findAccessibilityViolations, seedRoom, test } from './support';

test('a guest names a room and creates an account', async ({ openPage }) => {
  const panel = await openPage('/app/settings');
  await getButton(panel, 'Get Started').click();
  await submitRoomName(panel, 'Evensong');

  await pressRow(panel, 'Create account');
  await fillCredentials(panel, demoAccount);
  await answerDialog(panel, 'Create account');

  await expect(panel.getByText(demoAccount.email)).toBeVisible();
});

test('a reset link with an unknown token offers a new link', async ({ openPage }) => {
  const page = await openPage('/app/reset-password#unknown');
  await getTextbox(page, 'New password').fill('sunday-evening');

  await getButton(page, 'Save password').click();

  await expect(getButton(page, 'Get a new link')).toBeVisible();
});

test.describe('with an account', () => {
  test.beforeEach(({ server }) => seedRoom(server.url, [], demoAccount));

  test('a changed password signs in', async ({ openPage }) => {
    const panel = await openPanel(openPage, demoAccount, '/app/settings');
    await pressRow(panel, 'Change password');
    await getTextbox(panel, 'Current password').fill(demoAccount.password);
    await getTextbox(panel, 'New password').fill('sunday-evening');
    await answerDialog(panel, 'Save password');
    await pressRow(panel, 'Sign out');
    await answerDialog(panel, 'Sign out');

    await signIn(panel, { ...demoAccount, password: 'sunday-evening' });

    await expect(panel.getByText(demoAccount.email)).toBeVisible();
  });

  test('an invitation link lets a volunteer join in a browser', async ({ openPage }) => {
    const panel = await openPanel(openPage, demoAccount, '/app/team');
    await getButton(panel, 'Invite a volunteer').click();
    await getButton(panel, 'Copy link').hover();

    await submitVolunteerName(await openPage(await readQrCode(panel)), 'Sound desk');

    await expect(getButton(panel, 'Remove Sound desk')).toBeVisible();
  });

  test('a second tab sends the first tab’s unsent change', async ({ server, openPage }) => {
    const firstTab = await openPanel(openPage, demoAccount, '/app/rooms');
    await firstTab.route(`${server.url}/rooms/*`, route => route.abort());
    await getButton(firstTab, 'New room').click();
    await submitRoomName(firstTab, 'Youth');

    const secondTab = await firstTab.context().newPage();
    await secondTab.goto('/app/rooms');
    await getButton(secondTab, 'Use this tab').click();

    await expect
      .poll(() => server.runSql('SELECT name FROM rooms ORDER BY name'))
      .toEqual([{ name: 'Sunday AM' }, { name: 'Youth' }]);
  });

  test('the account pages have no accessibility violations', async ({ openPage }) => {
    const panel = await openPage('/');

    async function checkPages(paths) {
      for (const path of paths) {
        await panel.goto(path);
        await expect(panel.getByRole('heading', { level: 1 })).toBeVisible();
        expect.soft(await findAccessibilityViolations(panel), path).toEqual([]);
      }
    }

    await checkPages([
      '/app/sign-in',
      '/app/forgot-password',
      '/app/reset-password#token',
      '/app/join',
      '/',
    ]);
    await signIn(panel, demoAccount);
    await checkPages(['/app/settings', '/app/settings/unsent-changes', '/app/rooms', '/app/team']);
  });
});
