import { describe, expect, test } from 'vitest';
import {
  findPeakNotes,
  getNoteName,
  measureDiscontinuity,
  measureLevelDb,
  measurePeak,
  renderPad,
  sliceAudio,
} from './testing/audioAnalysis';

const keys = Array.from({ length: 12 }).flatMap((_, root) => [
  { key: getNoteName(root), triad: [root, root + 4, root + 7].map(getNoteName) },
  { key: `${getNoteName(root)}m`, triad: [root, root + 3, root + 7].map(getNoteName) },
]);
const CLICK_THRESHOLD = 0.03;

function findLowestLevelDb(audio, startSec, endSec) {
  const windowStarts = Array.from(
    { length: (endSec - startSec) * 2 },
    (_, index) => startSec + index / 2,
  );
  return Math.min(
    ...windowStarts.map(start => measureLevelDb(sliceAudio(audio, start, start + 0.5))),
  );
}

describe('a sustained pad', () => {
  test.each(keys)('in $key has its spectral peaks on $triad', async ({ key, triad }) => {
    const audio = await renderPad(2, { 0: synth => synth.setKey(key, 1) });

    expect(findPeakNotes(sliceAudio(audio, 1.5, 2), 13)).toEqual(new Set(triad));
  });

  test('plays on unchanged when the next key is the same chord', async () => {
    const expected = await renderPad(3, { 0: synth => synth.setKey('F#', 1) });

    const audio = await renderPad(3, {
      0: synth => synth.setKey('F#', 1),
      2: synth => synth.setKey('Gb', 1),
    });

    expect(
      measurePeak([audio[0].map((sample, index) => sample - expected[0][index])]),
    ).toBeLessThan(1e-5);
  });

  test('is 12 dB quieter at half volume', async () => {
    const fullVolume = await renderPad(3, { 0: synth => synth.setKey('D', 1) });

    const halfVolume = await renderPad(3, {
      0: synth => synth.setKey('D', 1),
      1: synth => synth.setVolume(0.5),
    });

    const differenceDb =
      measureLevelDb(sliceAudio(halfVolume, 2, 3)) - measureLevelDb(sliceAudio(fullVolume, 2, 3));
    expect(differenceDb).toBeCloseTo(-12, 0);
  });

  test.each([null, '', 'H7'])('fades to silence for the key %j', async key => {
    const audio = await renderPad(4, {
      0: synth => synth.setKey('C', 1),
      2: synth => synth.setKey(key, 1),
    });

    expect(measurePeak(sliceAudio(audio, 2.4, 2.6))).toBeGreaterThan(0.05);
    expect(measurePeak(sliceAudio(audio, 3.1, 4))).toBe(0);
  });
});

describe('a crossfade', () => {
  test.each(keys)('from C to $key has no dip beyond 3 dB, click or clipping', async ({ key }) => {
    const audio = await renderPad(8, {
      0: synth => synth.setKey('C', 1),
      3: synth => synth.setKey(key, 4),
    });

    expect(findLowestLevelDb(audio, 3, 8)).toBeGreaterThan(
      measureLevelDb(sliceAudio(audio, 1, 3)) - 3,
    );
    expect(measureDiscontinuity(audio)).toBeLessThan(CLICK_THRESHOLD);
    expect(measurePeak(audio)).toBeLessThan(1);
  });

  test('plays both keys halfway and only the new key after fadeSec', async () => {
    const audio = await renderPad(7, {
      0: synth => synth.setKey('C', 1),
      2: synth => synth.setKey('D', 4),
    });

    expect(findPeakNotes(sliceAudio(audio, 3.8, 4.3), 13)).toEqual(
      new Set(['C', 'E', 'G', 'D', 'F#', 'A']),
    );
    expect(findPeakNotes(sliceAudio(audio, 6.1, 6.6), 13)).toEqual(new Set(['D', 'F#', 'A']));
  });

  test('stays smooth when quick key changes interrupt it', async () => {
    const audio = await renderPad(10, {
      0: synth => synth.setKey('C', 1),
      3: synth => synth.setKey('E', 4),
      3.7: synth => synth.setKey('Bbm', 4),
      4.31: synth => synth.setKey('G', 4),
      5: synth => synth.setKey('C', 4),
    });

    expect(findLowestLevelDb(audio, 3, 10)).toBeGreaterThan(
      measureLevelDb(sliceAudio(audio, 1, 3)) - 3,
    );
    expect(measureDiscontinuity(audio)).toBeLessThan(CLICK_THRESHOLD);
  });

  test('has no click when fadeSec is 0', async () => {
    const audio = await renderPad(3, {
      0: synth => synth.setKey('C', 1),
      2: synth => synth.setKey('E', 0),
    });

    expect(measureDiscontinuity(audio)).toBeLessThan(CLICK_THRESHOLD);
  });
});

test('counts a pad that is cut off as a click', async () => {
  const audio = await renderPad(3, { 0: synth => synth.setKey('C', 1) });

  sliceAudio(audio, 2, 3).forEach(samples => samples.fill(0));

  expect(measureDiscontinuity(audio)).toBeGreaterThan(CLICK_THRESHOLD);
});
