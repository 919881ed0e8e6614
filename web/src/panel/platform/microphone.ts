import { MICROPHONE_SAMPLE_RATE_HZ, type Microphone } from '@versicle/core/platform';
import workletUrl from './microphoneWorklet.js?url&no-inline';

export const microphone: Microphone = {
  async startRecording(onAudio) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
    const context = new AudioContext({ sampleRate: MICROPHONE_SAMPLE_RATE_HZ });

    function stop(): void {
      stream.getTracks().forEach(track => track.stop());
      void context.close();
    }

    try {
      await context.audioWorklet.addModule(workletUrl);
      const encoder = new AudioWorkletNode(context, 'pcm-encoder', { numberOfOutputs: 0 });
      encoder.port.onmessage = (event: MessageEvent<ArrayBuffer>) =>
        onAudio(new Uint8Array(event.data));
      context.createMediaStreamSource(stream).connect(encoder);
    } catch (error) {
      stop();
      throw error;
    }
    return { stop };
  },
};
