import { act, screen } from '@testing-library/react-native';
import { launchPairedTv, launchTv, queryLayer } from './testing';

test('shows a QR code and a pairing code on first launch', async () => {
  await launchTv();

  expect(screen.getByLabelText('Pairing QR code')).toBeOnTheScreen();
  expect(screen.getByText(/CODE.0001/)).toBeOnTheScreen();
});

test('renews the code when it expires', async () => {
  await launchTv();

  await act(async () => jest.advanceTimersByTime(600_000));

  expect(screen.getByText(/CODE.0002/)).toBeOnTheScreen();
});

test('says that it is waiting while the server is unreachable', async () => {
  const tv = await launchTv();

  await tv.receiveEvent('disconnect', 'transport close');

  expect(screen.getByText(/Waiting for/)).toBeOnTheScreen();
});

test('shows the last slide and the offline dot after a restart without a network', async () => {
  const tv = await launchPairedTv();
  tv.server.isReachable = false;

  await tv.restartApp();
  await tv.receiveEvent('connect_error', new Error('websocket error'));

  expect(queryLayer('Current slide')).toHaveTextContent(/This is my story/);
  expect(queryLayer('Offline')).toBeOnTheScreen();
});

test('returns to pairing when the operator unpairs it', async () => {
  const tv = await launchPairedTv();

  await tv.receiveEvent('session:end', { reason: 'unpaired' });

  expect(screen.getByText(/CODE.0002/)).toBeOnTheScreen();
});
