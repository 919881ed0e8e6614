import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { extractRtfText } from './rtf';

test.each([
  ['breaks lines at par, line and an escaped newline', 'a\\par b\\line c\\\nd', 'a\nb\nc\nd'],
  ['does not break a line at pard or a bare newline', 'a\\pard b\nc', 'abc'],
  ['skips tables and ignorable groups', '{\\fonttbl\\f0 Arial;}{\\*\\listtable x}a', 'a'],
  ['decodes a negative code unit and skips its fallback', '\\uc1\\u-14980 ?\\u-19752 ?', '야님'],
  ['skips no fallback after uc0', '\\uc0\\u233 a', 'éa'],
  ['decodes byte 0x92 as an apostrophe', "life\\'92s", 'life’s'],
  [
    'decodes bytes in the current font’s charset',
    "{\\fonttbl\\f0\\fcharset0 A;\\f1\\fcharset134 B;}\\f1\\'d6\\'f7\\f0\\'e9",
    '主é',
  ],
  ['falls back to the document’s code page', "\\ansicpg1251\\'c1\\'ee\\'e3", 'Бог'],
  ['accepts raw UTF-8', "é\\'e8", 'éè'],
])('%s', (_, body, expected) => {
  expect(extractRtfText(strToU8(`{\\rtf1 ${body}}`))).toBe(expected);
});
