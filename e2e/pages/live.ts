import { expect, type Locator, type Page } from '@playwright/test';

type TabName = 'Live' | 'Setlist' | 'Library' | 'Displays' | 'More';

export async function submitRoomName(phone: Page, roomName: string): Promise<void> {
  await phone.getByRole('textbox', { name: 'Room name' }).fill(roomName);
  await phone.getByRole('button', { name: 'Create room' }).click();
}

/** Goes from Welcome to Live Control. It does not wait for the server. */
export async function startAsGuest(phone: Page, roomName = 'Sunday AM'): Promise<void> {
  await phone.getByRole('button', { name: 'Get Started' }).click();
  await submitRoomName(phone, roomName);
  await expect(getStepButton(phone, 'Forward')).toBeVisible();
}

export async function openTab(phone: Page, name: TabName): Promise<void> {
  await phone.getByRole('tab', { name, exact: true }).click();
}

/** `slideNumber` starts at 1, as on the card. */
export function getSlideCard(phone: Page, slideNumber: number): Locator {
  return phone.getByRole('button', { name: new RegExp(`, slide ${slideNumber}(,|$)`) });
}

/** Taps a card and waits for the server's confirmation. */
export async function showSlide(phone: Page, slideNumber: number): Promise<void> {
  await getSlideCard(phone, slideNumber).click();
  await waitUntilLive(phone, slideNumber);
}

export async function waitUntilLive(phone: Page, slideNumber: number): Promise<void> {
  await expect(getSlideCard(phone, slideNumber).getByText('Live', { exact: true })).toBeVisible();
}

export function getStepButton(phone: Page, name: 'Back' | 'Forward'): Locator {
  return phone.getByRole('button', { name, exact: true });
}

export async function pressForward(phone: Page): Promise<void> {
  await getStepButton(phone, 'Forward').click();
}

export async function toggleBlank(phone: Page, name: 'Clear' | 'Black'): Promise<void> {
  await phone.getByRole('switch', { name }).click();
}

/** Opens an item from the rail, for viewing. */
export async function openItem(phone: Page, title: string): Promise<void> {
  await phone.getByRole('radio', { name: title }).click();
}

export async function openStageMessageSheet(phone: Page): Promise<Locator> {
  await phone.getByRole('button', { name: 'Stage message' }).click();
  return phone.getByRole('dialog', { name: 'Stage message' });
}

export async function sendStageMessage(phone: Page, text: string): Promise<void> {
  const sheet = await openStageMessageSheet(phone);
  await sheet.getByRole('textbox').fill(text);
  await sheet.getByRole('button', { name: 'Send' }).click();
  await expect(sheet).toBeHidden();
}
