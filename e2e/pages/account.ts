import type { Page } from '@playwright/test';
import type { Credentials } from '../../dev/harness';
import { waitUntilConnected } from './live';

export async function fillCredentials(page: Page, { email, password }: Credentials) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
}

/** Opens and submits the sign-in form, from the Welcome screen of the phone or the panel. */
export async function submitSignIn(page: Page, credentials: Credentials) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await fillCredentials(page, credentials);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Signs in from the Welcome screen and waits until the room is connected. */
export async function signIn(page: Page, credentials: Credentials) {
  await submitSignIn(page, credentials);
  await waitUntilConnected(page);
}
