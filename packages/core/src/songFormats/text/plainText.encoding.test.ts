import { describe, expect, test } from 'vitest';
import { parseSections, parseSong } from '../testing/parseSong';

test('UTF-8 with a single accent is not read as a code page', () => {
  const text = 'Porque Ele vive\nDeus enviou seu Filho amado\nPara que se possa crer no amanhã';
  expect(parseSections(text)).toEqual([['', text]]);
});

describe('the same song results', () => {
  const text =
    'Santo, Santo\n\nEstrofa 1\nSeñor omnipotente\nSiempre el labio mío loores te dará\n\nCoro\nDios en tres personas\nBendita Trinidad\n';
  const utf16 = Buffer.from(`\ufeff${text}`, 'utf16le');

  test.each([
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['CR', text.replaceAll('\n', '\r')],
    ['a byte order mark', `\ufeff${text}`],
    ['UTF-16LE', utf16],
    ['UTF-16BE', Buffer.from(utf16).swap16()],
    ['Windows-1252', Buffer.from(text, 'latin1')],
    ['decomposed accents', text.normalize('NFD')],
    ['stray whitespace', `\n\n${text.replaceAll('\n', ' \t\n\u00a0').replaceAll(' ', '  ')}`],
  ])('from text saved with %s', (_, content) => {
    expect(parseSong(content)).toEqual(parseSong(text));
  });
});
