import type { Page } from '@playwright/test';
import { existsSync, readFileSync } from 'node:fs';
import {
  isPocketSphinxInstalled,
  startPocketSphinx,
  type SpeechEngine,
} from '../../dev/engines/pocketSphinx';
import { test as base } from './mediaRoom';

const RECORDING_PATH = '/usr/share/pocketsphinx/test/data/goforward.raw';
export const RECORDED_WORDS = 'go forward ten meters';

/** Replaces the page's microphone with Debian's recording of RECORDED_WORDS, repeated after a pause. */
export async function playRecordingIntoMicrophone(page: Page): Promise<void> {
  const samples = [...new Int16Array(new Uint8Array(readFileSync(RECORDING_PATH)).buffer)];
  await page.evaluate(recordedSamples => {
    navigator.mediaDevices.getUserMedia = async () => {
      const sampleRate = 16_000;
      const context = new AudioContext({ sampleRate, latencyHint: 'playback' });
      const buffer = context.createBuffer(1, recordedSamples.length + sampleRate, sampleRate);
      buffer.getChannelData(0).set(recordedSamples.map(sample => sample / 2 ** 15));
      const source = new AudioBufferSourceNode(context, { buffer, loop: true });
      const destination = context.createMediaStreamDestination();
      source.connect(destination);
      source.start();
      return destination.stream;
    };
  }, samples);
}

export const test = base.extend<{ speechEngine: SpeechEngine }>({
  speechEngine: async ({}, use, testInfo) => {
    const isInstalled = isPocketSphinxInstalled && existsSync(RECORDING_PATH);
    testInfo.skip(
      !isInstalled && !process.env.CI,
      'PocketSphinx is not installed: see docs/captions.md',
    );
    const engine = await startPocketSphinx();
    await use(engine);
    await engine.stop();
  },
  serverEnvironment: async ({ speechEngine }, use) => use(speechEngine.serverEnvironment),
});
