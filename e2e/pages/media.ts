import type { Locator, Page } from '@playwright/test';
import type { MediaFile } from '../support/mediaRoom';
import { openTab } from './live';
import { getButton } from './planning';

export async function openLibrarySegment(phone: Page, name: 'Media' | 'Timers'): Promise<void> {
  await openTab(phone, 'Library');
  await phone.getByRole('tab', { name }).click();
}

/** Picks `file` in the media editor of the phone or the panel. */
export async function chooseFile(page: Page, file: MediaFile): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /Choose an image or video|Replace/).click();
  await (await fileChooser).setFiles(file);
}

/** Starts and ends on the Media segment of the phone or the panel. */
export async function createMediaSlide(page: Page, file: MediaFile): Promise<void> {
  await getButton(page, 'Image or video').click();
  await chooseFile(page, file);
  await getButton(page, 'Save').click();
}

export function readVideoPositionSec(video: Locator): Promise<number> {
  return video.evaluate((element: HTMLVideoElement) => element.currentTime);
}

/** Returns a function that reads the peak amplitude of what `page` sends to its speakers. */
export async function monitorAudioOutput(page: Page): Promise<() => Promise<number>> {
  const analysers = await page.evaluateHandle(() => {
    const createdAnalysers: AnalyserNode[] = [];
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        const analyser = this.createAnalyser();
        analyser.connect(this.destination);
        createdAnalysers.push(analyser);
        Object.defineProperty(this, 'destination', { value: analyser });
      }
    };
    return createdAnalysers;
  });
  return () =>
    analysers.evaluate(nodes => {
      const samples = new Float32Array(2048);
      nodes.find(node => node.context.state === 'running')?.getFloatTimeDomainData(samples);
      return Math.max(...samples);
    });
}
