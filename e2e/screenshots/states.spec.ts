import type { Route } from '@playwright/test';
import { openFromMore, pressRow, signIn } from '../pages/account';
import { openTab, startAsGuest } from '../pages/live';
import { getTextbox, submitName } from '../pages/planning';
import { createScreenshotSaver, demoAccount, saveScreenshot, viewports } from '../support';
import { testWithMail } from '../support/mailbox';
import { openPhoneScreen, test } from './phoneScreens';

for (const viewport of [viewports.smallPhone, viewports.phone]) {
  const prefix = `phone/state-${viewport.width}-`;

  test(`empty states at ${viewport.width}`, async ({ openPhone }) => {
    const phone = await openPhone({ viewport });
    const captureScreen = createScreenshotSaver(phone, prefix);
    await startAsGuest(phone);
    for (const [name, expectedText, ...path] of [
      ['setlist-empty', 'Nothing planned yet', 'Setlist'],
      ['load-playlist-empty', 'Save a setlist as a playlist', 'Setlist', 'Load playlist'],
      ['background-empty', 'No images or videos yet', 'Displays', 'Styles', 'Image or video'],
      ['captions-not-configured', 'has no speech engine', 'Displays', 'Captions'],
      ['unsent-changes-empty', 'wait here until', 'More', 'Unsent changes'],
      ['library-empty', 'Add or import your first song', 'Library'],
      ['playlists-empty', 'Build next week’s service', 'Library', 'Playlists'],
    ]) {
      await openPhoneScreen(phone, { path });
      await captureScreen(name, expectedText);
    }
    await pressRow(phone, 'Create a playlist');
    await submitName(phone, 'Carols by candlelight with the junior choir');
    await captureScreen('playlist-empty', 'This playlist is empty');
  });

  test(`loading and offline states at ${viewport.width}`, async ({ openPhone, server }) => {
    const phone = await openPhone({ viewport });
    const captureScreen = createScreenshotSaver(phone, prefix);
    await signIn(phone, demoAccount);
    const pendingRoute = new Promise<Route>(resolve => void phone.route('**/volunteers', resolve));
    await openFromMore(phone, 'Team');
    const route = await pendingRoute;
    await saveScreenshot(phone, `${prefix}team-loading`);
    await server.process.kill();
    await route.abort();
    await captureScreen('team-offline', 'Couldn’t load your team');
    await pressRow(phone, 'Go back');

    await openTab(phone, 'Displays');
    await pressRow(phone, 'Share');
    await captureScreen('share-offline', 'The code still works');
    await pressRow(phone, 'Go back');
    await pressRow(phone, 'Styles');
    await captureScreen('styles-offline', 'when you’re back online');
    await pressRow(phone, 'Go back');
    await pressRow(phone, 'Browser link');
    await pressRow(phone, 'Create link');
    await captureScreen('browser-link-offline', 'Can’t reach the server');
    await pressRow(phone, 'Go back');

    await openTab(phone, 'Live');
    await captureScreen('live-offline', 'You’re offline');
    await pressRow(phone, 'Stage message');
    await captureScreen('stage-message-offline', 'Stage messages need a connection');
  });

  testWithMail(`signed-out states at ${viewport.width}`, async ({ openPhone, server }) => {
    const phone = await openPhone({ viewport });
    const captureScreen = createScreenshotSaver(phone, prefix);
    await openPhoneScreen(phone, { path: ['Sign in', 'Forgot password'] });
    await getTextbox(phone, 'Email').fill(demoAccount.email);
    await pressRow(phone, 'Send reset link');
    await captureScreen('reset-link-sent', 'Check your email');

    await server.process.kill();
    await openPhoneScreen(phone, { path: ['Join a room', 'Join room'] });
    await captureScreen('join-errors', 'Enter your name');
    await pressRow(phone, 'Go back');
    await startAsGuest(phone, 'Wednesday evening prayer and praise in the small hall');
    await captureScreen('live-long-name', 'Your setlist is empty');
    await pressRow(phone, 'Share');
    await captureScreen('share-no-code', 'No code yet');
  });
}
