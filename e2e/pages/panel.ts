import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Credentials } from '../../dev/harness';
import { viewports } from '../support';
import { signIn } from './account';

/** Opens the control panel at `path` on a new device and signs in. */
export async function openPanel(
  openPage: (url: string, options?: BrowserContextOptions) => Promise<Page>,
  credentials: Credentials,
  path = '/',
) {
  const panel = await openPage(path, { viewport: viewports.desktop });
  await signIn(panel, credentials);
  return panel;
}
