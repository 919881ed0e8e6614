import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import type { UsageReportRow } from '../api';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Unlike Papa Parse's default pattern, it also matches a value of several lines. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** Excel expects semicolons where the comma is the decimal separator. */
function getDelimiter(deviceLocale: string): string {
  return (0.5).toLocaleString(deviceLocale).includes(',') ? ';' : ',';
}

export function formatReportCsv(
  rows: UsageReportRow[],
  t: TFunction<'report'>,
  deviceLocale: string,
): string {
  const table = {
    fields: [t('ccliNumber'), t('songTitle'), t('writers'), t('copyright'), t('uses')],
    data: rows.map(row => [row.ccliNumber, row.title, row.author, row.copyright, row.useCount]),
  };
  const csv = Papa.unparse(table, {
    delimiter: getDelimiter(deviceLocale),
    escapeFormulae: FORMULA_PATTERN,
    quotes: value => typeof value === 'string',
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
