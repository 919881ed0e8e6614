export const MICROPHONE_SAMPLE_RATE_HZ = 16_000;

export interface Recording {
  stop(): void;
}

export interface Microphone {
  /** Delivers mono s16le PCM at MICROPHONE_SAMPLE_RATE_HZ. It needs the microphone permission. */
  startRecording(onAudio: (pcm: Uint8Array) => void): Promise<Recording>;
}
