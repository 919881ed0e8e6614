import { act, screen } from '@testing-library/react-native';
import { reconnectionTimedOut, socketDisconnected } from '@versicle/core/live';
import { useSlideCard } from '@versicle/core/liveControl';
import { buildSetlistItem, buildSong, buildTextSlide, testRoom } from '@versicle/core/testing';
import { renderScreen } from '../../testing';
import { LiveScreen } from './LiveScreen';

// Every render of a card calls useSlideCard once, so the spy counts renders.
jest.mock('@versicle/core/liveControl', () => {
  const liveControl = jest.requireActual('@versicle/core/liveControl');
  return { ...liveControl, useSlideCard: jest.fn(liveControl.useSlideCard) };
});

const song = buildSong();
const reading = buildTextSlide({ notes: 'Wait for the reader' });
const songItem = buildSetlistItem({ roomId: testRoom.id, refId: song.id, position: 1 });
const readingItem = buildSetlistItem({
  roomId: testRoom.id,
  kind: 'text',
  refId: reading.id,
  position: 2,
});

/** Renders a connected room in which the song's first slide is live. */
function renderLiveScreen(options = {}) {
  return renderScreen(LiveScreen, {
    records: { songs: [song], textSlides: [reading], setlistItems: [songItem, readingItem] },
    liveUpdate: { itemId: songItem.id, slideIndex: 0 },
    ...options,
  });
}

function getCard(slideNumber) {
  return screen.getByRole('button', { name: new RegExp(`, slide ${slideNumber},`) });
}

test('leads from an empty setlist to the Library picker', async () => {
  const { user, navigations } = await renderScreen(LiveScreen);

  await user.press(screen.getByRole('button', { name: 'Add from Library' }));

  expect(navigations).toMatchObject([{ name: 'AddItems' }]);
});

test('gives a tapped card the Live badge once the server confirms it', async () => {
  const { user, sentCommands } = await renderLiveScreen();

  await user.press(getCard(3));

  expect(sentCommands).toMatchObject([{ move: { itemId: songItem.id, slideIndex: 2 } }]);
  expect(getCard(3)).toHaveTextContent(/^ChorusLive/);
});

test('shows no Live badge while the server has not answered', async () => {
  const { user, services } = await renderLiveScreen();
  services.socket.sendCommand = () => new Promise(() => {});

  await user.press(getCard(3));

  expect(screen.queryByText('Live')).toBeNull();
});

test('marks a card that is tapped without a connection as Not sent', async () => {
  const { user } = await renderLiveScreen({ liveUpdate: undefined });

  await user.press(getCard(3));

  expect(getCard(3)).toHaveTextContent(/Not sent/);
});

test('triggers one haptic per tap', async () => {
  const { user, platform } = await renderLiveScreen();

  await user.press(getCard(2));
  await user.press(screen.getByRole('button', { name: 'Forward' }));

  expect(platform.state.hapticCount).toBe(2);
});

test('re-renders only the previous and the new live card on a slide change', async () => {
  const { user } = await renderLiveScreen();
  useSlideCard.mockClear();

  await user.press(getCard(3));

  const renderedIndexes = useSlideCard.mock.calls.map(([, slideIndex]) => slideIndex);
  expect(new Set(renderedIndexes)).toEqual(new Set([0, 2]));
});

test('opens an item from the rail without sending a command', async () => {
  const { user, sentCommands } = await renderLiveScreen();

  await user.press(screen.getByRole('radio', { name: 'Psalm 23' }));

  expect(getCard(1)).toHaveTextContent(/The Lord is my shepherd/);
  expect(sentCommands).toEqual([]);
});

test('returns from a viewed item to the live one', async () => {
  const { user } = await renderLiveScreen();
  await user.press(screen.getByRole('radio', { name: 'Psalm 23' }));

  await user.press(screen.getByRole('button', { name: 'Return to live' }));

  expect(getCard(1)).toHaveTextContent(/Blessed assurance/);
  expect(screen.queryByRole('button', { name: 'Return to live' })).toBeNull();
});

test('shows presenter notes on the card', async () => {
  await renderLiveScreen({ liveUpdate: { itemId: readingItem.id } });

  expect(getCard(1)).toHaveTextContent(/Wait for the reader/);
});

test.each(['Clear', 'Black'])('marks the live card as Hidden while %s is on', async name => {
  const { user } = await renderLiveScreen();

  await user.press(screen.getByRole('switch', { name }));

  expect(screen.getByRole('switch', { name })).toBeChecked();
  expect(getCard(1)).toHaveTextContent(/Hidden/);
});

test('counts online displays and followers in the banner', async () => {
  await renderLiveScreen({
    presence: { displays: [{ online: true }, { online: false }], followerCount: 42 },
  });

  expect(screen.getByText('Connected · 1 display · 42 following')).toBeOnTheScreen();
});

test('says Reconnecting as soon as the connection drops', async () => {
  const { store } = await renderLiveScreen();

  await act(async () => store.dispatch(socketDisconnected()));

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

test('counts unsent changes in the offline banner', async () => {
  const { user, store } = await renderLiveScreen({ liveUpdate: undefined });
  await user.press(getCard(2));

  await act(async () => store.dispatch(reconnectionTimedOut()));

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  expect(screen.getByText('1 change waiting to be sent')).toBeOnTheScreen();
});

test('holds the wake lock until it is unmounted', async () => {
  const { platform } = await renderLiveScreen();
  expect(platform.state.wakeLockCount).toBe(1);

  await screen.unmountAsync();

  expect(platform.state.wakeLockCount).toBe(0);
});
