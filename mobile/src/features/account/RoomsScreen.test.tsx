import { screen } from '@testing-library/react-native';
import { selectCurrentRoom } from '@versicle/core/session';
import { buildRoom, testRoom } from '@versicle/core/testing';
import { renderScreen } from '../../testing';
import { RoomsScreen } from './RoomsScreen';

const youthRoom = buildRoom({ name: 'Youth', lastUsedAt: '2026-01-04T12:00:00Z' });
const options = { records: { rooms: [testRoom, youthRoom] } };

test('shows when each room was last used', async () => {
  await renderScreen(RoomsScreen, options);

  expect(screen.getByText(/^Last used [45] Jan 2026$/)).toBeOnTheScreen();
});

test('opens a tapped room in Live Control', async () => {
  const { user, store, navigations } = await renderScreen(RoomsScreen, options);

  await user.press(screen.getByText('Youth'));

  expect(selectCurrentRoom(store.getState())).toBe(youthRoom);
  expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'Live' } }]);
});

test('renames a room', async () => {
  const { user, store } = await renderScreen(RoomsScreen, options);
  await user.press(screen.getByRole('button', { name: 'Options for Sunday AM' }));
  await user.press(await screen.findByRole('button', { name: 'Rename' }));

  await user.paste(await screen.findByLabelText('Room name'), 'Evensong');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(selectCurrentRoom(store.getState()).name).toBe('Evensong');
});

test('opens another room when the current one is deleted', async () => {
  const { user, store } = await renderScreen(RoomsScreen, options);
  await user.press(screen.getByRole('button', { name: 'Options for Sunday AM' }));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));
  await screen.findByText('Delete “Sunday AM”?');

  await user.press(screen.getByLabelText('Delete'));

  expect(selectCurrentRoom(store.getState())).toBe(youthRoom);
});
