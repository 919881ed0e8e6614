import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createOperatorI18n } from '../i18n';
import { formatReportCsv } from './reportCsv';

const t = createOperatorI18n('en-GB').getFixedT(null, 'report');
const row = { title: 'Hymn', author: 'Writer', copyright: '', ccliNumber: '22025', useCount: 2 };

function formatCsv(fields = {}, locale = 'en-GB') {
  return formatReportCsv([{ ...row, songIds: [], ...fields }], t, locale);
}

function parseTitle(csv) {
  return Papa.parse(csv, { header: true, delimiter: ',' }).data[0].Title;
}

test('writes a byte order mark, a header and CRLF line endings', () => {
  expect(formatCsv()).toBe(
    '\uFEFF"CCLI song number","Title","Writers","Copyright","Uses"\r\n"22025","Hymn","Writer","",2\r\n',
  );
});

test('preserves accents, commas, quotes and line breaks', () => {
  const title = 'Señor, "ten"\npiedad';

  expect(parseTitle(formatCsv({ title }))).toBe(title);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+1'])(
  'keeps the title %j as text',
  title => {
    expect(parseTitle(formatCsv({ title }))).toBe(`'${title}`);
  },
);

test('leaves a missing CCLI number empty', () => {
  expect(formatCsv({ ccliNumber: null })).toContain('\r\n,"Hymn"');
});

test('separates fields with semicolons in a locale that has a decimal comma', () => {
  expect(formatCsv({}, 'pt-BR')).toContain('"22025";"Hymn"');
});
