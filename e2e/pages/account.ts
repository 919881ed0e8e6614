import { expect, type Page } from '@playwright/test';
import type { Credentials } from '../../dev/harness';
import { openTab } from './live';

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

export async function waitUntilConnected(page: Page) {
  await expect(page.getByRole('banner').getByText(/^Connected/)).toBeVisible({ timeout: 20_000 });
}

/** Presses the row whose name starts with `title`. */
export async function pressRow(page: Page, title: string) {
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export async function openFromMore(phone: Page, title: string) {
  await openTab(phone, 'More');
  await pressRow(phone, title);
}

/** Presses a button of the topmost dialog. */
export async function answerDialog(page: Page, buttonName: string) {
  const dialogs = page.getByRole('dialog').or(page.getByRole('alertdialog'));
  await dialogs.getByRole('button', { name: buttonName, exact: true }).click();
}

export async function submitVolunteerName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('button', { name: 'Join room' }).click();
  await waitUntilConnected(page);
}
