import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing';
import { TeamScreen } from './TeamScreen';

const time = '2026-01-04T12:00:00Z';
const bodiesByMethod = {
  GET: {
    volunteers: [{ id: 'volunteer-1', name: 'Sound desk', createdAt: time, lastSeenAt: time }],
  },
  POST: { code: 'H4TR9WKD', url: 'https://example.org/app/join#H4TR9WKD', expiresAt: time },
};
const options = { respond: ({ method }) => ({ body: bodiesByMethod[method] }) };

test('shows the code of a new invitation', async () => {
  const { user } = await renderScreen(TeamScreen, options);

  await user.press(await screen.findByRole('button', { name: 'Invite a volunteer' }));

  expect(await screen.findByText('H4TR-9WKD')).toBeOnTheScreen();
});

test('removes a volunteer after a confirmation', async () => {
  const { user, sentRequests } = await renderScreen(TeamScreen, options);

  await user.press(await screen.findByRole('button', { name: 'Remove Sound desk' }));
  await user.press(await screen.findByRole('button', { name: 'Remove' }));

  expect(sentRequests).toContainEqual({ method: 'DELETE', path: '/volunteers/volunteer-1' });
});

test('offers Retry while offline', async () => {
  await renderScreen(TeamScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
