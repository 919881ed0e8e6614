import {
  answerDialog,
  openFromMore,
  pressRow,
  signIn,
  submitVolunteerName,
  waitUntilConnected,
} from './pages/account';
import { getSlideCard, openItem, showSlide, waitUntilLive } from './pages/live';
import {
  exportCsv,
  getDaysAgo,
  getReportRows,
  logUses,
  submitCcliNumber,
  toggleRehearsal,
} from './pages/report';
import { createHymn, demoAccount, expect, seedRoom, test } from './support';

const hymn = createHymn('Blessed Assurance');
const secondHymn = createHymn('Amazing Grace');

async function openReportWithUses({ server, phone }, song, times) {
  await logUses(await seedRoom(server.url, [song], demoAccount), song, times);
  await signIn(phone, demoAccount);
  await openFromMore(phone, 'Licence report');
}

async function switchRehearsal(phone) {
  await toggleRehearsal(phone);
  await answerDialog(phone, 'Close');
}

test('acceptance check 10: a song that went live on two days counts 2', async ({
  server,
  phone,
}) => {
  await seedRoom(server.url, [hymn], demoAccount);
  await signIn(phone, demoAccount);
  await showSlide(phone, 1);
  await server.runSql(
    `UPDATE usage_logs SET used_at = used_at - interval '7 days', used_on = used_on - 7`,
  );
  await showSlide(phone, 2);
  await showSlide(phone, 3);

  await openFromMore(phone, 'Licence report');

  await expect(getReportRows(phone)).toHaveAccessibleName(
    'Blessed Assurance, CCLI song number 22324, 2 uses',
  );
  expect(await exportCsv(phone)).toBe(
    '\uFEFF"CCLI song number","Title","Writers","Copyright","Uses"\r\n' +
      '"22324","Blessed Assurance","Fanny Crosby","Public domain",2\r\n',
  );
});

test('exports a title with a formula, an accent, a comma and quotes as text', async ({
  server,
  phone,
}) => {
  await openReportWithUses({ server, phone }, { ...hymn, title: '=Señor, "ven"' }, [getDaysAgo(1)]);

  expect(await exportCsv(phone)).toContain(`,"'=Señor, ""ven""",`);
});

test('applies a fixed CCLI number to earlier uses', async ({ server, phone }) => {
  await openReportWithUses({ server, phone }, { ...hymn, ccliNumber: null }, [getDaysAgo(7)]);

  await phone.getByRole('button', { name: 'Fix' }).click();
  await submitCcliNumber(phone, '22324');

  await expect(getReportRows(phone)).toHaveAccessibleName(/22324, 1 use/);
});

test('removes a mistaken use', async ({ server, phone }) => {
  await openReportWithUses({ server, phone }, hymn, [1, 7].map(getDaysAgo));
  await getReportRows(phone).click();

  await phone
    .getByRole('button', { name: /^Remove / })
    .first()
    .click();
  await answerDialog(phone, 'Remove');
  await phone.getByRole('button', { name: 'Go back' }).click();

  await expect(getReportRows(phone)).toHaveAccessibleName(/, 1 use$/);
});

test('keeps a rehearsed song out of the report', async ({ server, phone }) => {
  await seedRoom(server.url, [hymn], demoAccount);
  await signIn(phone, demoAccount);
  await switchRehearsal(phone);

  await showSlide(phone, 1);

  await openFromMore(phone, 'Licence report');
  await expect(phone.getByText('No songs in these dates')).toBeVisible();
});

test('shows a colleague’s rehearsal without moving the cards', async ({ server, phone }) => {
  const { sendRequest, room } = await seedRoom(server.url, [hymn], demoAccount);
  await signIn(phone, demoAccount);
  const cardBox = await getSlideCard(phone, 1).boundingBox();

  await sendRequest('PUT', `/rooms/${room.id}/rehearsal`, { until: getDaysAgo(-1) });

  await expect(phone.getByRole('button', { name: 'Rehearsal mode is on' })).toBeVisible();
  expect(await getSlideCard(phone, 1).boundingBox()).toEqual(cardBox);
});

test('logs a volunteer’s offline songs, except those of a rehearsal', async ({ server, phone }) => {
  const { sendRequest, room } = await seedRoom(server.url, [hymn, secondHymn], demoAccount);
  const { code } = await sendRequest('POST', `/rooms/${room.id}/invitations`);
  await pressRow(phone, 'Join a room');
  await phone.getByRole('textbox', { name: 'Invite' }).fill(code);
  await submitVolunteerName(phone, 'Sound desk');
  await phone.context().setOffline(true);
  await expect(phone.getByRole('banner').getByText(/^Connected/)).toBeHidden({ timeout: 20_000 });

  await getSlideCard(phone, 1).click();
  await switchRehearsal(phone);
  await openItem(phone, 'Amazing Grace');
  await getSlideCard(phone, 2).click();
  await switchRehearsal(phone);
  const reconnectionTime = new Date();
  await phone.context().setOffline(false);
  await waitUntilConnected(phone);
  await waitUntilLive(phone, 2);

  await expect
    .poll(() =>
      server.runSql('SELECT title, used_at < $1 AS "hasTapTime" FROM usage_logs', [
        reconnectionTime,
      ]),
    )
    .toEqual([{ title: 'Blessed Assurance', hasTapTime: true }]);
});
