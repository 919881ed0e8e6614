import type { AudioOutput } from '@versicle/core/platform';
import {
  AudioContext as NativeAudioContext,
  PlaybackNotificationManager,
} from 'react-native-audio-api';
import { acquireAudioSession, releaseAudioSession } from './audioSession';

export const audioOutput: AudioOutput = {
  async openContext() {
    await acquireAudioSession('playback');
    // On Android the notification starts the foreground service that keeps audio running.
    await PlaybackNotificationManager.show({ title: 'Versicle', state: 'playing' });
    const context = new NativeAudioContext();
    await context.resume();
    // The library implements a subset of the Web Audio API under its own types.
    return context as unknown as AudioContext;
  },

  async closeContext(context) {
    await context.close();
    await PlaybackNotificationManager.hide();
    await releaseAudioSession('playback');
  },
};
