import type { Locator, Page } from '@playwright/test';
import { expect } from '../support';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Returns the lyrics input of the section with `label`, in the phone's or the panel's editor. */
export function getLyricsInput(page: Page, label: string): Locator {
  return getTextbox(page, `${label} lyrics`);
}

/** Saves the open editor and waits for it to close. */
export async function saveEditor(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

/** Answers the open prompt for the name of an arrangement or playlist. */
export async function submitName(page: Page, name: string): Promise<void> {
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Name').press('Enter');
  await expect(getTextbox(page, 'Name')).toBeHidden();
}

/** Creates a song with Verse 1 and a Chorus, starting and ending on the phone's Library tab. */
export async function createSong(
  phone: Page,
  song: { title: string; verse: string; chorus: string },
): Promise<void> {
  await getButton(phone, 'New song').click();
  await getTextbox(phone, 'Title').fill(song.title);
  await getLyricsInput(phone, 'Verse 1').fill(song.verse);
  await getButton(phone, 'Add section').click();
  await getButton(phone.getByRole('dialog'), 'Chorus').click();
  await getLyricsInput(phone, 'Chorus').fill(song.chorus);
  await saveEditor(phone);
}

/** Selects `titles` in the open "Add from Library" picker and adds the whole selection. */
export async function pickItems(page: Page, titles: string[]): Promise<void> {
  for (const title of titles) {
    await page.getByRole('checkbox', { name: title }).click();
  }
  await getButton(page, /^Add \d+ items?$/).click();
}

/** Expects the visible setlist or playlist to list exactly `titles`, in order. */
export async function expectItemTitles(page: Page, titles: string[]): Promise<void> {
  const handles = page
    .getByLabel(/^Reorder /)
    .and(page.getByRole('img').or(page.getByRole('button')));
  await expect
    .poll(() => handles.evaluateAll(elements => elements.map(element => element.ariaLabel)))
    .toEqual(titles.map(title => `Reorder ${title}`));
}

export function getDragHandle(page: Page, title: string): Locator {
  return page.getByLabel(`Reorder ${title}`, { exact: true });
}

/** Drags `source` onto `target`, and drops it once `target` has moved out of the way. */
export async function dragOnto(
  source: Locator,
  target: Locator,
  { needsLongPress = false } = {},
): Promise<void> {
  const { mouse } = source.page();
  const getSourceWidth = async () => (await source.boundingBox())!.width;
  await source.hover();
  const restingWidth = await getSourceWidth();
  const { x, y, width, height } = (await target.boundingBox())!;
  await mouse.down();
  if (needsLongPress) {
    // The element grows when the long press has activated the drag.
    await expect.poll(getSourceWidth).toBeGreaterThan(restingWidth);
  }
  await mouse.move(x + width / 2, y + height / 2, { steps: 12 });
  await expect
    .poll(async () => {
      const box = (await target.boundingBox())!;
      return Math.hypot(box.x - x, box.y - y);
    })
    .toBeGreaterThan(height / 2);
  await mouse.up();
  await waitUntilClicksAreDelivered(source.page());
}

/** `dragOnto` for the phone, whose lists ignore a press until their items are positioned absolutely. */
export async function dragSortableOnto(...parameters: Parameters<typeof dragOnto>): Promise<void> {
  const [source] = parameters;
  await source.locator('xpath=ancestor::*[contains(@style, "position: absolute")]').waitFor();
  await dragOnto(...parameters);
}

/** Searches from the phone's Live Control and shows the matching line. */
export async function showUnplannedLine(phone: Page, query: string, title: string) {
  await getButton(phone, 'Find a song').click();
  await phone.getByRole('searchbox', { name: 'Find a song' }).fill(query);
  await getButton(phone, new RegExp(`^${title}.*Show$`)).click();
}

/** After a drop, dnd-kit stops every click event for 50 ms so that the release is not a click. */
async function waitUntilClicksAreDelivered(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    let isDelivered = false;
    document.head.onclick = () => (isDelivered = true);
    document.head.dispatchEvent(new Event('click'));
    return isDelivered;
  });
}
