import { screen } from '@testing-library/react-native';
import { recordSelectors } from '@versicle/core/records';
import { createDocument } from '../../../../packages/core/src/songFormats/testing/songFiles';
import { renderScreen } from '../../testing';
import { ImportScreen } from './ImportScreen';

const eventide = createDocument('Eventide.txt', 'Abide with me\nFast falls the eventide');
const nicaea = createDocument('Nicaea.txt', 'Holy, holy, holy\nLord God Almighty');

async function chooseFiles(documents, options = {}) {
  const { user, platform, store } = await renderScreen(ImportScreen, options);
  platform.state.documentsToPick = documents;
  await user.press(screen.getByRole('button', { name: 'Choose files' }));
  const listTitles = () =>
    recordSelectors.songs.selectAll(store.getState()).map(song => song.title);
  return { user, listTitles };
}

test.each([
  ['a scan', { status: 422, body: { code: 'pdf_no_text', message: '' } }, /is a scan/],
  ['a locked PDF', { status: 422, body: { code: 'pdf_locked', message: '' } }, /is locked/],
  ['a server failure', { status: 503, body: { code: 'unavailable', message: '' } }, /right now/],
  ['a missing connection', undefined, /need a connection/],
])('explains %s', async (_, response, expectedCause) => {
  await chooseFiles([createDocument('chart.pdf', '%PDF-1.7')], { respond: () => response });

  expect(await screen.findByText(expectedCause)).toBeOnTheScreen();
});

test('saves nothing while a batch is under review', async () => {
  const { listTitles } = await chooseFiles([eventide, nicaea]);

  await screen.findByText('2 songs found');

  expect(listTitles()).toEqual([]);
});

test('saves only the selected songs', async () => {
  const { user, listTitles } = await chooseFiles([eventide, nicaea]);

  await user.press(await screen.findByRole('checkbox', { name: /Eventide/ }));
  await user.press(screen.getByRole('button', { name: 'Import 1 song' }));

  expect(listTitles()).toEqual(['Nicaea']);
});

test('shows a failed file with its cause beside the other results', async () => {
  await chooseFiles([createDocument('Notices.pro', ''), nicaea]);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Notices\.pro.*Could not read file\. It’s empty/,
  );
});

test('asks before discarding a batch', async () => {
  const { user } = await chooseFiles([eventide, nicaea]);

  await user.press(await screen.findByRole('button', { name: 'Start again' }));

  expect(await screen.findByText('Discard these songs?')).toBeOnTheScreen();
});

test('shows an error beside an empty paste field', async () => {
  const { user } = await renderScreen(ImportScreen);

  await user.press(screen.getByRole('button', { name: 'Preview' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Paste the words of a song first.');
});
