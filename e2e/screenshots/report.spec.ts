import { answerDialog, openFromMore, signIn } from '../pages/account';
import { openTab } from '../pages/live';
import { openPanel } from '../pages/panel';
import {
  getDaysAgo,
  getReportRows,
  logUses,
  submitCcliNumber,
  toggleRehearsal,
} from '../pages/report';
import {
  createHymn,
  createScreenshotSaver,
  demoAccount,
  expect,
  hymnTitles,
  saveScreenshot,
  seedRoom,
  test,
  viewports,
} from '../support';

const LONG_TITLE =
  'O for a Thousand Tongues to Sing My Great Redeemer’s Praise (Azmon, with descant)';

test.beforeEach(async ({ server }) => {
  const songs = hymnTitles.map(createHymn);
  Object.assign(songs[2], { ccliNumber: null });
  Object.assign(songs[4], { ccliNumber: null, title: LONG_TITLE });
  const seededRoom = await seedRoom(server.url, songs, demoAccount);
  for (const room of [{ ...seededRoom.room, id: 'hall', name: 'Youth hall' }, seededRoom.room]) {
    await seededRoom.sendRequest('PUT', `/rooms/${room.id}`, room);
  }
  for (const [index, song] of songs.entries()) {
    const times = Array.from({ length: 9 - index }, (_, weekIndex) => getDaysAgo(7 * weekIndex));
    await logUses(seededRoom, song, times);
  }
});

/** Saves the states that the phone and the panel share. `dismissName` leaves a song's dates. */
async function saveReportStates(page, directory, dismissName) {
  const pressButton = name => page.getByRole('button', { name }).first().click();
  const captureScreen = createScreenshotSaver(page, `${directory}/`);
  await captureScreen('report', 'No number');
  await pressButton('Fix');
  await submitCcliNumber(page, '12a');
  await captureScreen('report-fix', 'Enter a number');
  await answerDialog(page, 'Close');
  await getReportRows(page).nth(2).click();
  await page
    .getByRole('button', { name: /^Remove / })
    .first()
    .waitFor();
  await saveScreenshot(page, `${directory}/report-dates`);
  await pressButton(/^Remove /);
  await captureScreen('report-remove', 'Remove this use?');
  await answerDialog(page, 'Cancel');
  await pressButton(dismissName);
  await page.getByText('Custom', { exact: true }).click();
  await captureScreen('report-range', 'Show report');
  await answerDialog(page, 'Show report');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.setViewportSize(
    directory === 'phone' ? viewports.smallPhone : { width: 768, height: 900 },
  );
  await captureScreen('report-narrow', 'No number');

  const pendingRoute = new Promise(
    resolve => void page.route('**/usage-report?*', resolve, { times: 1 }),
  );
  await page.getByText('This month').click();
  const route = await pendingRoute;
  await saveScreenshot(page, `${directory}/report-loading`);
  await route.abort();
  await captureScreen('report-offline', 'Retry');
}

async function saveEmptyReport(page, server, name) {
  await server.runSql('DELETE FROM usage_logs');
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('No songs in these dates').waitFor();
  await saveScreenshot(page, name);
}

test('phone licence report and rehearsal mode', async ({ server, phone }) => {
  await signIn(phone, demoAccount);
  await saveScreenshot(phone, 'phone/rehearsal-off');
  await toggleRehearsal(phone);
  await saveScreenshot(phone, 'phone/rehearsal-sheet');
  await answerDialog(phone, 'Close');
  await expect(phone.getByText('Your screens work as usual')).toBeHidden();
  await saveScreenshot(phone, 'phone/rehearsal-on');
  await openTab(phone, 'More');
  await saveScreenshot(phone, 'phone/rehearsal-more');
  await openFromMore(phone, 'Licence report');
  await saveReportStates(phone, 'phone', 'Go back');
  await saveEmptyReport(phone, server, 'phone/report-empty');
});

test('panel licence report and rehearsal mode', async ({ server, openPage }) => {
  const panel = await openPanel(openPage, demoAccount);
  await toggleRehearsal(panel);
  await saveScreenshot(panel, 'panel/rehearsal');
  await panel.getByRole('link', { name: 'Report' }).click();
  await saveReportStates(panel, 'panel', 'Close');
  await saveEmptyReport(panel, server, 'panel/report-empty');
  await panel.getByRole('link', { name: 'Live' }).click();
  await panel.getByRole('button', { name: 'Rehearsal mode' }).waitFor();
  await saveScreenshot(panel, 'panel/rehearsal-narrow');
});
