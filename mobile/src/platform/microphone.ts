import { fromBase64 } from '@exodus/bytes/base64.js';
import { MICROPHONE_SAMPLE_RATE_HZ, type Microphone } from '@versicle/core/platform';
import LiveAudioStream from 'react-native-live-audio-stream';
import { acquireAudioSession, releaseAudioSession } from './audioSession';

/** 100 ms of 16-bit mono audio at 16 kHz. */
const BUFFER_SIZE_BYTES = 3_200;

function logSessionError(error: unknown): void {
  console.warn('failed to configure the audio session for recording', error);
}

export const microphone: Microphone = {
  async startRecording(onAudio) {
    LiveAudioStream.init({
      sampleRate: MICROPHONE_SAMPLE_RATE_HZ,
      channels: 1,
      bitsPerSample: 16,
      bufferSize: BUFFER_SIZE_BYTES,
      // The library's types require wavFile; its native code never reads it.
      wavFile: '',
    });
    let status: 'starting' | 'recording' | 'stopped' = 'starting';
    LiveAudioStream.on('data', base64Audio => {
      // On iOS, start() asynchronously selects the voice chat mode, which routes a pad to the
      // earpiece. The first frame is the only signal that the mode can be replaced.
      if (status === 'starting') {
        status = 'recording';
        acquireAudioSession('recording').catch(logSessionError);
      }
      onAudio(fromBase64(base64Audio));
    });
    LiveAudioStream.start();

    return {
      stop() {
        status = 'stopped';
        // On Android the promise that stop returns never settles.
        void LiveAudioStream.stop();
        releaseAudioSession('recording').catch(logSessionError);
      },
    };
  },
};
