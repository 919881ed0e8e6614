import type { Page } from '@playwright/test';
import { demoAccount } from '../support';
import { playRecordingIntoMicrophone } from '../support/captionRoom';
import { signIn } from './account';
import { openTab } from './live';

/** Goes from Welcome to the Captions screen of the demo account. */
export async function openCaptions(phone: Page): Promise<Page> {
  await signIn(phone, demoAccount);
  await openTab(phone, 'Displays');
  await phone.getByRole('button', { name: /^Captions/ }).click();
  return phone;
}

/** Requires the Captions screen of the phone or the panel. */
export async function startCaptions(page: Page): Promise<void> {
  await playRecordingIntoMicrophone(page);
  await page.getByRole('button', { name: /Start captions|Use this microphone/ }).click();
  await page.getByRole('status').getByText('Listening on this device').waitFor();
}
