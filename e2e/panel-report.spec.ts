import { answerDialog } from './pages/account';
import { openPanel } from './pages/panel';
import {
  exportCsv,
  getDaysAgo,
  getReportRows,
  logUses,
  submitCcliNumber,
  toggleRehearsal,
} from './pages/report';
import {
  test as base,
  createHymn,
  demoAccount,
  expect,
  findAccessibilityViolations,
  seedRoom,
} from './support';

const hymn = { ...createHymn('Blessed Assurance'), ccliNumber: null };

const test = base.extend({
  /** The report page, with two recent uses of `hymn` and one on 5 January 2020. */
  panel: async ({ server, openPage }, use) => {
    const times = [getDaysAgo(1), getDaysAgo(7), new Date(2020, 0, 5, 12)];
    await logUses(await seedRoom(server.url, [hymn], demoAccount), hymn, times);
    const panel = await openPanel(openPage, demoAccount);
    await panel.getByRole('link', { name: 'Report' }).click();
    await getReportRows(panel).waitFor();
    await use(panel);
  },
});

async function submitRange(panel, from, to) {
  await panel.getByRole('button', { name: 'Custom' }).click();
  await panel.getByLabel('From', { exact: true }).fill(from);
  await panel.getByLabel('To', { exact: true }).fill(to);
  await answerDialog(panel, 'Show report');
}

test('exports the uses of a custom range', async ({ panel }) => {
  await submitRange(panel, '2020-01-05', '2020-01-05');

  expect(await exportCsv(panel)).toContain('"Blessed Assurance","Fanny Crosby","Public domain",1');
});

test('rejects a range that ends before it starts', async ({ panel }) => {
  await submitRange(panel, '2020-01-05', '2020-01-04');

  await expect(panel.getByText('The last day can’t be before the first.')).toBeVisible();
});

test('fixes a flagged song', async ({ panel }) => {
  await panel.getByRole('button', { name: 'Fix' }).click();

  await submitCcliNumber(panel, '22324');

  await expect(getReportRows(panel)).toHaveAccessibleName(/22324, 2 uses/);
});

test('removes a mistaken use', async ({ panel }) => {
  await getReportRows(panel).click();

  await panel
    .getByRole('button', { name: /^Remove / })
    .first()
    .click();
  await answerDialog(panel, 'Remove');
  await answerDialog(panel, 'Close');

  await expect(getReportRows(panel)).toHaveAccessibleName(/, 1 use$/);
});

test('switches rehearsal mode from the Live page', async ({ panel, server }) => {
  await panel.getByRole('link', { name: 'Live' }).click();

  await toggleRehearsal(panel);

  await expect
    .poll(() => server.runSql('SELECT id FROM rooms WHERE rehearsal_until > now()'))
    .toHaveLength(1);
});

test('the page and its dialogs have no accessibility violations', async ({ panel }) => {
  expect(await findAccessibilityViolations(panel)).toEqual([]);

  for (const name of ['Custom', 'Fix', 'Blessed Assurance']) {
    await panel.getByRole('button', { name }).click();
    expect(await findAccessibilityViolations(panel)).toEqual([]);
    await answerDialog(panel, 'Close');
  }
});
