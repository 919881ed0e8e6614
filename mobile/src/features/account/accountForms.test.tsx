import { screen } from '@testing-library/react-native';
import { selectAppPhase, selectIsGuest, selectIsVolunteer } from '@versicle/core/session';
import { buildAuthSession, buildSong } from '@versicle/core/testing';
import { renderScreen } from '../../testing';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { JoinRoomScreen } from './JoinRoomScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

const credentials = { Email: ' Operator@Example.com ', Password: 'sunday-morning' };
const respondWithSession = role => () => ({ body: buildAuthSession(role) });
const respondWithError = code => () => ({ status: 400, body: { code, message: '' } });

async function submitForm(Screen, options, valuesByLabel, buttonName) {
  const result = await renderScreen(Screen, options);
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await result.user.paste(screen.getByLabelText(label), value);
  }
  await result.user.press(screen.getByRole('button', { name: buttonName }));
  return result;
}

test('signs in with a normalised email address', async () => {
  const { store, sentRequests } = await submitForm(
    SignInScreen,
    { role: 'signedOut', respond: respondWithSession('account') },
    credentials,
    'Sign in',
  );

  expect(sentRequests[0].body.email).toBe('operator@example.com');
  expect(selectAppPhase(store.getState())).toBe('firstSync');
});

test.each([
  ['a wrong password', respondWithError('invalid_credentials'), /don’t match/],
  ['an unreachable server', () => undefined, /Can’t reach the server/],
])('explains %s and keeps what was typed', async (_title, respond, expectedMessage) => {
  await submitForm(SignInScreen, { role: 'signedOut', respond }, credentials, 'Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(credentials.Password);
});

test('offers to bring a guest’s songs into the account', async () => {
  await submitForm(
    SignInScreen,
    {
      role: 'guest',
      records: { songs: [buildSong(), buildSong()] },
      respond: respondWithSession('account'),
    },
    credentials,
    'Sign in',
  );

  expect(await screen.findByText(/you have 2 songs and 1 room/)).toBeOnTheScreen();
});

test('upgrades a guest to an account', async () => {
  const { store } = await submitForm(
    SignUpScreen,
    { role: 'guest', respond: respondWithSession('account') },
    credentials,
    'Create account',
  );

  expect(selectIsGuest(store.getState())).toBe(false);
});

test.each([
  [{ Email: 'operator' }, /Enter an email address/],
  [{ Password: 'short' }, /at least 8 characters/],
  [{ Password: 'é'.repeat(37) }, /too long/],
])('rejects a sign-up with %j', async (values, expectedMessage) => {
  await submitForm(
    SignUpScreen,
    { role: 'guest' },
    { ...credentials, ...values },
    'Create account',
  );

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('confirms a reset request without saying whether the account exists', async () => {
  await submitForm(
    ForgotPasswordScreen,
    { params: { email: 'operator@example.com' }, respond: () => ({}) },
    {},
    'Send reset link',
  );

  expect(await screen.findByText(/If operator@example.com has an account/)).toBeOnTheScreen();
});

test('says when the current password is wrong', async () => {
  await submitForm(
    ChangePasswordScreen,
    { respond: respondWithError('invalid_credentials') },
    { 'Current password': 'wrong', 'New password': 'sunday-evening' },
    'Save password',
  );

  expect(await screen.findByRole('alert')).toHaveTextContent('That password isn’t right.');
});

test('deletes the account only after a confirmation', async () => {
  const { user, store, sentRequests } = await submitForm(
    DeleteAccountScreen,
    { respond: () => ({}) },
    { Password: credentials.Password },
    'Delete account',
  );
  expect(sentRequests).toEqual([]);

  await user.press(await screen.findByRole('button', { name: 'Delete everything' }));

  expect(selectAppPhase(store.getState())).toBe('welcome');
});

test('joins a room with a typed invite code', async () => {
  const { store } = await submitForm(
    JoinRoomScreen,
    { role: 'signedOut', respond: respondWithSession('volunteer') },
    { 'Invite code': 'h4tr-9wkd', 'Your name': 'Volunteer' },
    'Join room',
  );

  expect(selectIsVolunteer(store.getState())).toBe(true);
});
