import { screen } from '@testing-library/react-native';
import { buildPlaylist, buildSetlistItem, buildSong } from '@versicle/core/testing';
import { renderScreen } from '../../testing';
import { PlaylistScreen } from './PlaylistScreen';

const playlist = buildPlaylist({ items: [buildSetlistItem({ refId: 'song' })] });
const options = {
  params: { playlistId: playlist.id },
  records: { songs: [buildSong({ id: 'song' })], playlists: [playlist] },
};

test('renames the playlist', async () => {
  const { user } = await renderScreen(PlaylistScreen, options);
  await user.press(screen.getByRole('button', { name: 'Playlist options' }));
  await user.press(await screen.findByRole('button', { name: 'Rename playlist' }));
  await user.paste(await screen.findByLabelText('Name'), 'Easter');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect((await screen.findAllByText('Easter'))[0]).toBeOnTheScreen();
});

test('lets a volunteer load the playlist but not change it', async () => {
  await renderScreen(PlaylistScreen, { ...options, role: 'volunteer' });

  expect(screen.getAllByRole('button').map(button => button.props.accessibilityLabel)).toEqual([
    'Go back',
    'Load into setlist',
  ]);
});
