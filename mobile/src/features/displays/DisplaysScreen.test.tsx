import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing';
import { BrowserLinkScreen } from './BrowserLinkScreen';
import { DisplaysScreen } from './DisplaysScreen';

const display = {
  id: 'display-1',
  kind: 'tv',
  role: 'main',
  name: 'Projector',
  lastSeen: null,
  online: true,
  soundBlocked: false,
};

function renderDisplays(options = {}) {
  return renderScreen(DisplaysScreen, {
    liveUpdate: {},
    presence: { displays: [display] },
    ...options,
  });
}

test('counts the displays that are online', async () => {
  await renderDisplays({
    presence: { displays: [display, { ...display, id: '2', online: false }] },
  });

  expect(screen.getByText('1 of 2 online')).toBeVisible();
});

test('explains how to connect the first screen', async () => {
  await renderDisplays({ presence: { displays: [] } });

  expect(screen.getByText('Connect your first screen')).toBeVisible();
});

test('says when a browser blocks sound', async () => {
  await renderDisplays({ presence: { displays: [{ ...display, soundBlocked: true }] } });

  expect(screen.getByText('Sound blocked · click that screen')).toBeVisible();
});

test('offers a volunteer no control that only the owner may use', async () => {
  await renderDisplays({ role: 'volunteer' });

  expect(
    screen.queryByRole('button', { name: /Projector|Scan QR|Browser link|Styles/ }),
  ).toBeNull();
});

test('keeps the typed name when renaming fails', async () => {
  const { user } = await renderDisplays();
  await user.press(screen.getByRole('button', { name: /^Projector/ }));
  await user.press(await screen.findByRole('button', { name: 'Rename' }));

  await user.paste(await screen.findByLabelText('Name'), 'Balcony');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Balcony');
});

test('numbers the default name of a second link', async () => {
  const { user, sentRequests } = await renderScreen(BrowserLinkScreen, {
    presence: { displays: [display] },
  });

  await user.press(screen.getByRole('button', { name: 'Create link' }));

  expect(sentRequests.at(-1).body).toEqual({ role: 'main', name: 'Projector 2' });
});
