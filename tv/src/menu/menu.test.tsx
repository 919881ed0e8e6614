import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { colors } from '@versicle/core/theme';
import { DEFAULT_SERVER_URL, launchPairedTv, launchTv } from '../testing';

const getButton = name => screen.getByRole('button', { name });

function getButtonsWithPreferredFocus() {
  return screen.getAllByRole('button').filter(button => button.props.hasTVPreferredFocus);
}

async function submitServerAddress(tv, address) {
  await tv.pressButtons('Open the menu', 'Server address');
  await fireEventAsync.changeText(screen.getByDisplayValue(DEFAULT_SERVER_URL), address);
  await tv.pressButtons('Connect');
}

describe('focus', () => {
  test.each([
    [[], 'Open the menu'],
    [['Open the menu'], 'Server address'],
    [['Open the menu', 'Unpair'], 'Cancel'],
    [['Open the menu', 'Close'], 'Open the menu'],
  ])('after pressing %j, only "%s" requests the focus', async (names, expectedName) => {
    const tv = await launchPairedTv();

    await tv.pressButtons(...names);

    expect(
      getButtonsWithPreferredFocus().map(button => button === getButton(expectedName)),
    ).toEqual([true]);
  });

  test('highlights only the focused button', async () => {
    const tv = await launchPairedTv();
    await tv.pressButtons('Open the menu');

    await fireEventAsync(getButton('Unpair'), 'focus');
    await fireEventAsync(getButton('Unpair'), 'blur');
    await fireEventAsync(getButton('Close'), 'focus');

    expect(getButton('Close')).toHaveStyle({ backgroundColor: colors.primary });
    expect(getButton('Unpair')).toHaveStyle({ backgroundColor: colors.surfaceElevated });
  });
});

describe('menu', () => {
  test('names the room, the role and the server', async () => {
    const tv = await launchPairedTv({ role: 'stage' });

    await tv.pressButtons('Open the menu');

    expect(screen.getByLabelText('Sunday AM')).toHaveTextContent(
      /Stage monitor · Connected.*default\.example/,
    );
  });

  test('refreshes the pairing code', async () => {
    const tv = await launchTv();

    await tv.pressButtons('Open the menu', 'Refresh code');

    expect(screen.getByText(/CODE.0002/)).toBeOnTheScreen();
  });

  test('clears the stage message', async () => {
    const tv = await launchPairedTv({ role: 'stage', stageMessage: 'Last time' });

    await tv.pressButtons('Open the menu', 'Clear the message');

    expect(tv.server.getSocket().sentEvents.at(-1)).toMatchObject({
      name: 'live:command',
      payload: { stageMessage: '' },
    });
  });

  test('explains why unpairing failed', async () => {
    const tv = await launchPairedTv();
    tv.server.isReachable = false;

    await tv.pressButtons('Open the menu', 'Unpair', 'Unpair');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach the server/);
  });

  test('closes by itself after 20 seconds', async () => {
    const tv = await launchPairedTv();
    await tv.pressButtons('Open the menu');

    await act(async () => jest.advanceTimersByTime(20_000));

    expect(screen.queryByText('Unpair')).toBeNull();
  });
});

describe('server address', () => {
  test('does not send its token to a new server', async () => {
    const tv = await launchPairedTv();

    await submitServerAddress(tv, 'church.example');

    expect(tv.server.getSocket()).toMatchObject({
      serverUrl: 'https://church.example',
      auth: { displayToken: 'token-2' },
    });
  });

  test('survives a restart', async () => {
    const tv = await launchTv();
    await submitServerAddress(tv, 'church.example');

    await tv.restartApp();

    expect(tv.server.getSocket().serverUrl).toBe('https://church.example');
  });

  test.each([
    ['not an address', 'That doesn’t look like a web address.'],
    ['church.example', 'No Versicle server answered at that address.'],
  ])('rejects "%s" and keeps it in the field', async (address, expectedMessage) => {
    const tv = await launchTv();
    tv.server.isReachable = false;

    await submitServerAddress(tv, address);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByDisplayValue(address)).toBeOnTheScreen();
  });
});

describe('Back', () => {
  test('leaves at once while nothing is live', async () => {
    const tv = await launchPairedTv({ slide: null });

    await tv.pressBack();

    expect(tv.hasExited()).toBe(true);
  });

  test('asks before leaving during a service', async () => {
    const tv = await launchPairedTv();

    await tv.pressBack();
    expect(tv.hasExited()).toBe(false);
    await tv.pressButtons('Leave');

    expect(tv.hasExited()).toBe(true);
  });

  test('leaves on the second press on a platform without exitApp', async () => {
    const tv = await launchPairedTv({}, { exitApp: undefined });

    await tv.pressBack();
    expect(screen.getByText('Press Back again to leave.')).toBeOnTheScreen();
    await tv.pressBack();

    expect(tv.hasExited()).toBe(true);
  });

  test('returns from a dialog to the menu', async () => {
    const tv = await launchPairedTv();
    await tv.pressButtons('Open the menu', 'Unpair');

    await tv.pressBack();

    expect(getButton('Close')).toBeOnTheScreen();
  });
});
