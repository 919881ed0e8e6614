import { OfflineAudioContext } from 'node-web-audio-api';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPadPlayer } from './padPlayer';

const sound = { isOn: true, key: 'D', volume: 0.7, fadeSec: 4 };

function setUpPlayer() {
  const audioOutput = {
    openContext: vi.fn(async () => new OfflineAudioContext(2, 128, 16_000)),
    closeContext: vi.fn(async () => {}),
  };
  const onError = vi.fn();
  return { audioOutput, onError, player: createPadPlayer(audioOutput, onError) };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('opens no audio context while the pad is off', async () => {
  const { player, audioOutput } = setUpPlayer();

  player.applySound({ ...sound, isOn: false });
  await vi.runAllTimersAsync();

  expect(audioOutput.openContext).not.toHaveBeenCalled();
});

test('opens one audio context for changes that arrive while it is opening', async () => {
  const { player, audioOutput } = setUpPlayer();

  player.applySound(sound);
  player.applySound({ ...sound, key: 'G' });
  await vi.runAllTimersAsync();

  expect(audioOutput.openContext).toHaveBeenCalledOnce();
});

test('closes the audio context only after the fade-out', async () => {
  const { player, audioOutput } = setUpPlayer();
  player.applySound(sound);

  player.applySound({ ...sound, isOn: false });

  await vi.advanceTimersByTimeAsync(4000);
  expect(audioOutput.closeContext).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1000);
  expect(audioOutput.closeContext).toHaveBeenCalledOnce();
});

test('keeps the audio context when the pad is switched on during its fade-out', async () => {
  const { player, audioOutput } = setUpPlayer();
  player.applySound(sound);
  player.applySound({ ...sound, isOn: false });

  player.applySound(sound);
  await vi.runAllTimersAsync();

  expect(audioOutput.closeContext).not.toHaveBeenCalled();
});

test('reports an audio context that fails to open', async () => {
  const { player, audioOutput, onError } = setUpPlayer();
  audioOutput.openContext.mockRejectedValue(new Error('audio session is unavailable'));

  player.applySound(sound);
  await vi.runAllTimersAsync();

  expect(onError).toHaveBeenCalledOnce();
});
