import type { Page } from '@playwright/test';
import {
  isApertiumInstalled,
  startApertium,
  type TranslationEngine,
} from '../../dev/engines/apertium';
import { test as liveRoomTest } from '../support/liveRoom';
import { getButton, getTextbox } from './planning';

export const SOURCE_LINE = 'This is my story, this is my song';
export const APERTIUM_LINE = /es mi historia, .*es mi canción/;

/** A live room whose server translates with a real Apertium. */
export const test = liveRoomTest.extend<{ apertium: TranslationEngine }>({
  apertium: async ({}, use, testInfo) => {
    testInfo.skip(
      !isApertiumInstalled && !process.env.CI,
      'requires the packages apertium-apy and apertium-eng-spa',
    );
    const engine = await startApertium();
    await use(engine);
    await engine.stop();
  },
  serverEnvironment: ({ apertium }, use) => use(apertium.serverEnvironment),
});

export function getLanguagePicker(follower: Page) {
  return follower.getByRole('combobox', { name: /^(Language|Idioma)$/ });
}

/** The follower's interface changes to Spanish together with the lyrics. */
export function getSpanishSlide(follower: Page) {
  return follower.getByRole('group', { name: 'Diapositiva actual' });
}

export function getTranslationInput(page: Page) {
  return getTextbox(page, `Translation of “${SOURCE_LINE}”`);
}

/** Opens Blessed Assurance from the Library, on the phone or in the panel, and adds `language`. */
export async function addSongTranslation(page: Page, language: string) {
  await page.getByRole('button', { name: /^Blessed Assurance/ }).click();
  await getButton(page, 'Add language').click();
  await page.getByRole('menuitem', { name: language }).or(getButton(page, language)).click();
}
