/* global AudioWorkletProcessor, registerProcessor, sampleRate */

const FRAME_SAMPLE_COUNT = sampleRate / 10;

/** Converts float samples to s16le and posts them in frames of 100 ms. */
class PcmEncoder extends AudioWorkletProcessor {
  frame = new Int16Array(FRAME_SAMPLE_COUNT);
  sampleCount = 0;

  process(inputs) {
    for (const sample of inputs[0][0] ?? []) {
      this.frame[this.sampleCount] = Math.max(-1, Math.min(1, sample)) * 0x7fff;
      this.sampleCount += 1;
      if (this.sampleCount === FRAME_SAMPLE_COUNT) {
        this.port.postMessage(this.frame.buffer);
        this.sampleCount = 0;
      }
    }
    return true;
  }
}

registerProcessor('pcm-encoder', PcmEncoder);
