const METER_RANGE_DB = 60;
const FULL_SCALE = 2 ** 15;

/** Maps the RMS level of s16le audio from -60..0 dBFS to 0..1, in steps of 0.05. */
export function measureAudioLevel(pcm: Uint8Array): number {
  const samples = new DataView(pcm.buffer, pcm.byteOffset, pcm.byteLength);
  const sampleCount = Math.floor(pcm.byteLength / 2);
  let meanPower = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    meanPower += (samples.getInt16(index * 2, true) / FULL_SCALE) ** 2 / sampleCount;
  }
  const level = Math.max(0, 1 + (10 * Math.log10(meanPower)) / METER_RANGE_DB);
  return Math.round(level * 20) / 20;
}
