import { screen } from '@testing-library/react-native';
import { selectSetlistItems } from '@versicle/core/setlist';
import { buildSong } from '@versicle/core/testing';
import { renderScreen } from '../../testing';
import { LibraryScreen } from './LibraryScreen';

const song = buildSong();
const records = { songs: [song] };

test('prompts for the first song', async () => {
  await renderScreen(LibraryScreen);

  expect(screen.getByText('Add or import your first song')).toBeOnTheScreen();
});

test('shows the line of a lyric match', async () => {
  const { user } = await renderScreen(LibraryScreen, { records });
  await user.paste(screen.getByLabelText('Search'), 'foretaste');

  expect(await screen.findByText('“O what a foretaste of glory divine!”')).toBeOnTheScreen();
});

test('adds a song to the setlist', async () => {
  const { user, store } = await renderScreen(LibraryScreen, { records });
  await user.press(await screen.findByRole('button', { name: 'Add Blessed Assurance to setlist' }));

  expect(selectSetlistItems(store.getState())).toMatchObject([{ refId: song.id }]);
});

test('duplicates a song from its long-press menu', async () => {
  const { user } = await renderScreen(LibraryScreen, { records });
  await user.longPress(await screen.findByText('Blessed Assurance'));
  await user.press(await screen.findByRole('button', { name: 'Duplicate' }));

  expect(await screen.findByText('Blessed Assurance (copy)')).toBeOnTheScreen();
});

test('counts the records of the selected segment', async () => {
  const { user } = await renderScreen(LibraryScreen, { records });
  await user.press(screen.getByRole('tab', { name: 'Timers' }));

  expect(screen.getByText('No timers yet')).toBeOnTheScreen();
});
