import { screen } from '@testing-library/react-native';
import { recordSelectors } from '@versicle/core/records';
import { buildSetlistItem, buildSong, testRoom } from '@versicle/core/testing';
import { renderScreen } from '../../testing';
import { SongEditorScreen } from './SongEditorScreen';

const song = buildSong();
const editOptions = { params: { songId: song.id }, records: { songs: [song] } };

async function renderEditor(options = {}) {
  const result = await renderScreen(SongEditorScreen, options);
  return {
    ...result,
    pressButton: async name => result.user.press(await screen.findByRole('button', { name })),
    getSongs: () => recordSelectors.songs.selectAll(result.store.getState()),
  };
}

test('saves a new song with a verse and a chorus', async () => {
  const { user, pressButton, getSongs, hasGoneBack } = await renderEditor();
  await user.paste(screen.getByLabelText('Title'), 'Doxology');
  await user.paste(screen.getByLabelText('Verse 1 lyrics'), 'Praise God');
  await pressButton('Add section');
  await pressButton('Chorus');
  await user.paste(screen.getByLabelText('Chorus lyrics'), 'Amen');
  await pressButton('Save');

  expect(getSongs()).toMatchObject([
    { title: 'Doxology', sections: [{ text: 'Praise God' }, { type: 'chorus', text: 'Amen' }] },
  ]);
  expect(hasGoneBack()).toBe(true);
});

test('keeps the lyrics when the title is missing', async () => {
  const { user, pressButton } = await renderEditor();
  await user.paste(screen.getByLabelText('Verse 1 lyrics'), 'Praise God');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Give it a title.');
  expect(screen.getByLabelText('Verse 1 lyrics')).toHaveDisplayValue('Praise God');
});

test('refuses to save an empty section', async () => {
  const { user, pressButton, getSongs } = await renderEditor(editOptions);
  await user.clear(screen.getByLabelText('Chorus lyrics'));
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Add some lyrics, or delete this section.');
  expect(getSongs()).toEqual([song]);
});

test('offers to split a long slide', async () => {
  const { user, pressButton } = await renderEditor();
  await user.paste(screen.getByLabelText('Verse 1 lyrics'), 'Alleluia\n'.repeat(8));
  await pressButton('Split it');

  expect(screen.getByText('2 slides')).toBeOnTheScreen();
});

test('asks before discarding changes', async () => {
  const { user, pressButton, hasGoneBack } = await renderEditor(editOptions);
  await user.paste(screen.getByLabelText('Author'), 'Frances Crosby');
  await pressButton('Go back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(hasGoneBack()).toBe(false);
});

test('keeps Forward within reach while the room is live', async () => {
  const item = buildSetlistItem({ refId: song.id, roomId: testRoom.id });
  const { pressButton, sentCommands } = await renderEditor({
    records: { songs: [song], setlistItems: [item] },
    liveUpdate: { itemId: item.id },
  });
  await pressButton('Forward');

  expect(sentCommands).toMatchObject([{ move: { slideIndex: 1 } }]);
});
