import { fireEventAsync, screen } from '@testing-library/react-native';
import { selectSetlistEntries } from '@versicle/core/setlist';
import { buildSetlistItem, buildSong, buildTextSlide, testRoom } from '@versicle/core/testing';
import { renderScreen } from '../../testing';
import { SetlistScreen } from './SetlistScreen';

const records = {
  songs: [buildSong({ id: 'song' })],
  textSlides: [buildTextSlide({ id: 'reading' })],
  setlistItems: [
    buildSetlistItem({ roomId: testRoom.id, refId: 'song', position: 1 }),
    buildSetlistItem({ roomId: testRoom.id, refId: 'reading', position: 2, kind: 'text' }),
  ],
};

test('prompts adding from the Library when empty', async () => {
  const { user, navigations } = await renderScreen(SetlistScreen);
  await user.press(screen.getByRole('button', { name: 'Add from Library' }));

  expect(navigations).toMatchObject([{ name: 'AddItems' }]);
});

test('moves an item with a screen reader action', async () => {
  const { store } = await renderScreen(SetlistScreen, { records });
  await fireEventAsync(screen.getByLabelText('Reorder Psalm 23'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(selectSetlistEntries(store.getState())[0].title).toBe('Psalm 23');
});

test('sets this week’s key without changing the song', async () => {
  const { user, store } = await renderScreen(SetlistScreen, { records });
  await user.press(screen.getByText('Blessed Assurance'));
  await user.press(await screen.findByRole('button', { name: /^Key this week/ }));
  await user.press(screen.getByRole('radio', { name: 'E♭' }));

  expect(selectSetlistEntries(store.getState())[0]).toMatchObject({
    key: 'Eb',
    song: { key: 'D' },
  });
});

test('makes a text slide loop', async () => {
  const { user, store } = await renderScreen(SetlistScreen, { records });
  await user.press(screen.getByText('Psalm 23'));
  await user.press(await screen.findByRole('switch'));

  expect(selectSetlistEntries(store.getState())[1].item.loop).toBe(true);
});
