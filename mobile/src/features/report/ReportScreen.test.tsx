import { screen } from '@testing-library/react-native';
import { recordSelectors } from '@versicle/core/records';
import { buildRoom, buildSong, testRoom } from '@versicle/core/testing';
import { renderScreen } from '../../testing';
import { ReportScreen } from './ReportScreen';

const song = buildSong({ ccliNumber: null });
const hall = buildRoom({ name: 'Youth hall' });
const row = { songIds: [song.id], title: song.title, ccliNumber: null, useCount: 2 };

function renderReport(rows = [row]) {
  return renderScreen(ReportScreen, {
    records: { songs: [song], rooms: [testRoom, hall] },
    respond: () => ({ body: { rows } }),
  });
}

async function submitCcliNumber(user, text) {
  await user.press(await screen.findByRole('button', { name: 'Fix' }));
  await user.paste(await screen.findByLabelText('CCLI song number'), text);
  await user.press(screen.getByRole('button', { name: 'Save' }));
}

test('saves the CCLI number of a flagged song', async () => {
  const { user, store } = await renderReport();

  await submitCcliNumber(user, '22324');

  expect(recordSelectors.songs.selectById(store.getState(), song.id).ccliNumber).toBe('22324');
});

test('rejects a CCLI number that has letters', async () => {
  const { user } = await renderReport();

  await submitCcliNumber(user, '12a');

  expect(await screen.findByText('Enter a number of up to 12 digits.')).toBeOnTheScreen();
});

test('requests the report of the chosen room', async () => {
  const { user, sentRequests } = await renderReport();

  await user.press(screen.getByRole('button', { name: 'Choose a room' }));
  await user.press(await screen.findByRole('radio', { name: 'Youth hall' }));

  expect(sentRequests.at(-1).params.roomId).toBe(hall.id);
});

test('orders a custom range whose last day was tapped first', async () => {
  const { user, sentRequests } = await renderReport();

  await user.press(screen.getByRole('radio', { name: 'Custom' }));
  await user.press(await screen.findByText('20'));
  await user.press(screen.getByText('16'));
  await user.press(screen.getByRole('button', { name: 'Show report' }));

  expect(sentRequests.at(-1).params).toMatchObject({
    from: expect.stringMatching(/-16$/),
    to: expect.stringMatching(/-20$/),
  });
});

test('disables the export of an empty report', async () => {
  await renderReport([]);

  await screen.findByText('No songs in these dates');

  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('offers Retry while offline', async () => {
  await renderScreen(ReportScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
