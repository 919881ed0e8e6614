import { screen } from '@testing-library/react-native';
import { selectCurrentRoom } from '@versicle/core/session';
import { renderScreen } from '../../testing';
import { NameRoomScreen } from './NameRoomScreen';

const options = { role: 'guest', records: { rooms: [] } };

async function submitName(name) {
  const { user, store } = await renderScreen(NameRoomScreen, options);
  await user.paste(screen.getByLabelText('Room name'), name);
  await user.press(screen.getByRole('button', { name: 'Create room' }));
  return store;
}

test('creates and opens the named room', async () => {
  const store = await submitName('Evensong');

  expect(selectCurrentRoom(store.getState()).name).toBe('Evensong');
});

test('rejects an empty name', async () => {
  await submitName('  ');

  expect(screen.getByRole('alert')).toHaveTextContent('Give your room a name.');
});

test('rejects a 61-character name and keeps it in the field', async () => {
  await submitName('a'.repeat(61));

  expect(screen.getByRole('alert')).toHaveTextContent('Use 60 characters or fewer.');
  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('a'.repeat(61));
});

test('fills the field from a suggestion', async () => {
  const { user } = await renderScreen(NameRoomScreen, options);

  await user.press(screen.getByRole('button', { name: 'Main hall' }));

  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Main hall');
});
