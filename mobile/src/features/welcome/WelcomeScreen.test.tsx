import { screen } from '@testing-library/react-native';
import { selectAppPhase } from '@versicle/core/session';
import { renderScreen } from '../../testing';
import { WelcomeScreen } from './WelcomeScreen';

test('Get Started leads to Name Room without a connection', async () => {
  const { user, store } = await renderScreen(WelcomeScreen, { role: 'signedOut' });

  await user.press(screen.getByRole('button', { name: 'Get Started' }));

  expect(selectAppPhase(store.getState())).toBe('nameRoom');
});

test.each([
  ['Sign in', 'SignIn'],
  ['Join a room with an invite', 'JoinRoom'],
  ['Server address', 'ServerAddress'],
])('"%s" opens the %s screen', async (name, expectedRoute) => {
  const { user, navigations } = await renderScreen(WelcomeScreen, { role: 'signedOut' });

  await user.press(screen.getByRole('button', { name }));

  expect(navigations).toMatchObject([{ name: expectedRoute }]);
});
