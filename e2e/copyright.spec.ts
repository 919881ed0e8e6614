import { openFromMore, pressRow, signIn } from './pages/account';
import { demoAccount, expect } from './support';
import { CHORUS_SLIDE_INDEX, test, VERSE_LINE } from './support/liveRoom';

const NOTICE = '“Blessed Assurance” by Fanny Crosby · Public domain';

test('shows the licence numbers from Settings in each output’s notice', async ({
  liveRoom,
  phone,
  openDisplay,
  openPage,
}) => {
  await signIn(phone, demoAccount);
  await openFromMore(phone, 'Settings');
  await pressRow(phone, 'CCLI licence');
  await phone.getByRole('textbox', { name: 'Church licence number' }).fill('1111111');
  await phone.getByRole('textbox', { name: 'Streaming licence number' }).fill('2222222');
  await phone.getByRole('button', { name: 'Save' }).click();

  await liveRoom.showSlide(0, 0);

  for (const [output, licenceNumber] of [
    [await openDisplay('main'), '1111111'],
    [await openDisplay('stream'), '2222222'],
    [await openPage(liveRoom.followUrl), '1111111'],
  ] as const) {
    await expect(output.getByText(`${NOTICE} · CCLI Licence ${licenceNumber}`)).toBeVisible();
  }
});

test('shows the notice only on the first slide shown and on the last', async ({
  liveRoom,
  openDisplay,
}) => {
  const display = await openDisplay('main');

  await liveRoom.showSlide(0, CHORUS_SLIDE_INDEX);
  await expect(display.getByText(NOTICE)).toBeVisible();

  await liveRoom.showSlide(0, 0);
  await expect(display.getByText(VERSE_LINE)).toBeVisible();
  await expect(display.getByText(NOTICE)).toBeHidden();

  const { slide } = await liveRoom.sendRequest('GET', `/rooms/${liveRoom.room.id}/live`);
  await liveRoom.showSlide(0, slide.slideCount - 1);
  await expect(display.getByText(NOTICE)).toBeVisible();
});
