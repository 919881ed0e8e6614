import { expect, type Locator, type Page } from '@playwright/test';
import type { Display } from '@versicle/core/api';
import type { LiveRoom } from '../../dev/harness/liveRoom';

export function getPairingCode(tv: Page): Locator {
  return tv.getByText(/^[A-Z0-9]{4}\W[A-Z0-9]{4}$/);
}

/** Claims the TV's code through the API. */
export async function pairTv(tv: Page, { room, sendRequest }: LiveRoom): Promise<Display> {
  const code = (await getPairingCode(tv).innerText()).replace(/\W/, '');
  const display = await sendRequest<Display>('POST', `/rooms/${room.id}/displays/claim`, { code });
  await expect(getPairingCode(tv)).toBeHidden();
  return display;
}

/** For each of `names`, presses Down until that button has the focus, and then presses Select. */
export async function selectWithRemote(tv: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    const button = tv.getByRole('button', { name });
    await expect(async () => {
      if (!(await button.evaluate(element => element === document.activeElement))) {
        await tv.keyboard.press('ArrowDown');
      }
      await expect(button).toBeFocused({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 15_000 });
    await tv.keyboard.press('Enter');
  }
}
