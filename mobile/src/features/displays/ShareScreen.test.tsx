import { screen } from '@testing-library/react-native';
import { testRoom } from '@versicle/core/testing';
import { renderScreen } from '../../testing';
import { ShareScreen } from './ShareScreen';

test('builds the link from the public address of the server', async () => {
  const body = { publicUrl: 'https://lyrics.example.com' };
  await renderScreen(ShareScreen, {
    respond: ({ path }) => (path === '/server-info' ? { body } : undefined),
  });

  expect(await screen.findByText(`lyrics.example.com/f/${testRoom.followCode}`)).toBeVisible();
});

test('hides a code that is on screen', async () => {
  const { user, sentCommands } = await renderScreen(ShareScreen, {
    liveUpdate: { followCodeVisible: true },
  });

  await user.press(screen.getByRole('button', { name: 'Hide code from screen' }));

  expect(sentCommands).toMatchObject([{ followCodeVisible: false }]);
});

test('explains that a room created offline has no code yet', async () => {
  await renderScreen(ShareScreen, { records: { rooms: [{ ...testRoom, followCode: undefined }] } });

  expect(screen.getByText('No code yet')).toBeVisible();
});

test('does not offer a volunteer a new code', async () => {
  await renderScreen(ShareScreen, { role: 'volunteer', liveUpdate: {} });

  expect(screen.queryByRole('button', { name: 'Make a new code' })).toBeNull();
});
