import { fromBase64 } from '@exodus/bytes/base64.js';
import { MICROPHONE_SAMPLE_RATE_HZ, type Microphone } from '@versicle/core/platform';
import LiveAudioStream from 'react-native-live-audio-stream';

/** 100 ms of 16-bit mono audio at 16 kHz. */
const BUFFER_SIZE_BYTES = 3_200;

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
    LiveAudioStream.on('data', base64Audio => onAudio(fromBase64(base64Audio)));
    LiveAudioStream.start();
    // On Android the promise that stop returns never settles.
    return { stop: () => void LiveAudioStream.stop() };
  },
};
