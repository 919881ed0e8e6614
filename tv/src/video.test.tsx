import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { durationsMs } from '@versicle/core/theme';
import { VideoView } from '@versicle/native-ui/video';
import Video from 'react-native-video';
import { chorusSlide, launchPairedTv } from './testing';

const mockSeek = jest.fn();

jest.mock('react-native-video', () => ({
  __esModule: true,
  default: function FakeVideo({ ref }) {
    const { useImperativeHandle } = jest.requireActual('react');
    useImperativeHandle(ref, () => ({ seek: mockSeek }));
    return null;
  },
}));

function emitPlayerEvent(name: string, payload?: unknown) {
  return fireEventAsync(screen.UNSAFE_getByType(Video), name, payload);
}

/** Emits the load events in Android's order, and returns the onReady listener. */
async function loadVideo(startPositionSec: number) {
  const onReady = jest.fn();
  mockSeek.mockClear();
  await renderAsync(
    <VideoView
      uri="/media/1"
      fit="cover"
      getStartPositionSec={() => startPositionSec}
      onReady={onReady}
    />,
  );
  await emitPlayerEvent('readyForDisplay');
  await emitPlayerEvent('load', { duration: 60 });
  return onReady;
}

test('a video that starts at 0 is ready without a seek', async () => {
  const onReady = await loadVideo(0);

  expect(mockSeek).not.toHaveBeenCalled();
  expect(onReady).toHaveBeenCalled();
});

test('a video that starts late is ready only after its seek', async () => {
  const onReady = await loadVideo(12);
  expect(mockSeek).toHaveBeenCalledWith(12);
  expect(onReady).not.toHaveBeenCalled();

  await emitPlayerEvent('seek');

  expect(onReady).toHaveBeenCalled();
});

test('a video that starts at its end is ready without a seek event', async () => {
  const onReady = await loadVideo(60);

  await emitPlayerEvent('end');

  expect(onReady).toHaveBeenCalled();
});

test('the lyrics stay until the next video has a frame', async () => {
  const queryLyrics = () => screen.queryByText('This is my story', { includeHiddenElements: true });
  const advanceByCrossfade = () => act(() => jest.advanceTimersByTimeAsync(durationsMs.crossfade));
  const media = { kind: 'video', url: '/media/1', fit: 'cover' } as const;
  const tv = await launchPairedTv({}, { VideoView });
  await tv.receiveUpdate({ slide: { ...chorusSlide, kind: 'video', text: '', media } });
  await advanceByCrossfade();
  expect(queryLyrics()).not.toBeNull();

  await emitPlayerEvent('readyForDisplay');
  await emitPlayerEvent('load', { duration: 60 });
  await advanceByCrossfade();

  expect(queryLyrics()).toBeNull();
});
