import { screen } from '@testing-library/react-native';
import { selectServerUrl } from '@versicle/core/session';
import { selectPendingWrites } from '@versicle/core/sync';
import { renderScreen } from '../../testing';
import { LicenceScreen } from './LicenceScreen';
import { ServerAddressScreen } from './ServerAddressScreen';
import { SettingsScreen } from './SettingsScreen';

test('tells a guest that an idle room is removed', async () => {
  await renderScreen(SettingsScreen, { role: 'guest' });

  expect(screen.getByText(/removed after 30 days/)).toBeOnTheScreen();
});

test('hides the owner’s settings from a volunteer', async () => {
  await renderScreen(SettingsScreen, { role: 'volunteer' });

  expect(screen.getByText('Leave room')).toBeOnTheScreen();
  expect(screen.queryByText(/Delete|CCLI|password/)).toBeNull();
});

test('changes the interface language', async () => {
  const { user } = await renderScreen(SettingsScreen);

  await user.press(screen.getByText('Language'));
  await user.press(await screen.findByRole('radio', { name: 'Español' }));

  expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
});

test('warns about unsent changes before signing out', async () => {
  const { user } = await renderScreen(SettingsScreen);
  await user.press(screen.getByText('Room name'));
  await user.press(await screen.findByRole('button', { name: 'Save' }));

  await user.press(await screen.findByText('Sign out'));

  expect(await screen.findByText(/1 change hasn’t been sent/)).toBeOnTheScreen();
});

test('queues the licence numbers, so that they can be set offline', async () => {
  const { user, store } = await renderScreen(LicenceScreen);

  await user.paste(screen.getByLabelText('Church licence number'), '1234567');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(selectPendingWrites(store.getState())).toMatchObject([
    { body: { ccliLicenceNumber: '1234567' } },
  ]);
});

test.each([
  [
    'switches to a server that answers',
    { body: { version: '1.0.0' } },
    'https://lyrics.example.org',
  ],
  ['keeps the address when no server answers', undefined, 'http://127.0.0.1:0'],
])('%s', async (_title, response, expectedUrl) => {
  const { user, store } = await renderScreen(ServerAddressScreen, {
    role: 'signedOut',
    respond: () => response,
  });

  await user.paste(screen.getByLabelText('Server address'), 'lyrics.example.org');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(selectServerUrl(store.getState())).toBe(expectedUrl);
});
