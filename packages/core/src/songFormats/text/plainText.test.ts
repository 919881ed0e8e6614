import { describe, expect, test } from 'vitest';
import { parseSongText } from '../parseSongFile';
import { listArrangedLabels, parseSections, parseSong } from '../testing/parseSong';

const verse = 'Abide with me\nFast falls the eventide';
const secondVerse = 'Swift to its close\nEbbs out life’s little day';
const chorus = 'Help of the helpless\nO abide with me';

describe('title', () => {
  test('is a first paragraph of one line', () => {
    expect(parseSong(`Eventide\n\n${verse}`)).toMatchObject({
      title: 'Eventide',
      sections: [{ text: verse }],
    });
  });

  test('is the file name when the text starts with lyrics', () => {
    expect(parseSong(`${verse}\n\n${chorus}`, 'Abide_with_Me.txt').title).toBe('Abide with Me');
  });

  test('is the first lyric line when there is no file name either', () => {
    expect(parseSong(verse, '').title).toBe('Abide with me');
  });

  test('takes no slide from a text whose paragraphs all have one line', () => {
    expect(parseSong('Holy\n\nMerciful\n\nMighty').sections).toHaveLength(3);
  });

  test('can be followed by credits and a key', () => {
    const song = parseSong(
      `Eventide\nWords by: Henry Lyte | Music by: William Monk\nKey - Eb | Time - 4/4\n\n${verse}`,
    );
    expect(song).toMatchObject({
      title: 'Eventide',
      author: 'Henry Lyte, William Monk',
      key: 'Eb',
    });
  });

  test('comes from a Planning Center header', () => {
    const header = 'Eventide [Eb, 72 bpm, 4/4]\n[Default Arrangement] by Henry Lyte\nIntro, V1, C';
    expect(parseSong(`${header}\n\nVerse 1\n${verse}\nCOLUMN_BREAK`)).toMatchObject({
      title: 'Eventide',
      author: 'Henry Lyte',
      key: 'Eb',
      sections: [{ text: verse }],
    });
  });

  test('can follow a hymn number', () => {
    expect(parseSong(`Hymn 12\nEventide\n\n${verse}`).title).toBe('Eventide');
  });

  test('comes from an OnSong header', () => {
    const song = parseSong(
      `Title: Eventide\nArtist: Lyte; Monk\nKey: [F#m]\nCCLI: 43190\n\n${verse}`,
    );
    expect(song).toMatchObject({
      title: 'Eventide',
      author: 'Lyte, Monk',
      key: 'F#m',
      ccliNumber: '43190',
    });
  });
});

describe('sections', () => {
  test('each unlabelled paragraph is a section', () => {
    expect(parseSections(`${verse}\n\n\n${chorus}`)).toEqual([
      ['', verse],
      ['', chorus],
    ]);
  });

  test.each([
    ['Verse 1', 'verse'],
    ['[VERSE 1]', 'verse'],
    ['verse3', 'verse'],
    ['V2', 'verse'],
    ['2.', 'verse'],
    ['Chorus:', 'chorus'],
    ['(Refrão)', 'chorus'],
    ['Припев', 'chorus'],
    ['Pre Chorus', 'preChorus'],
    ['Puente', 'bridge'],
    ['1. Strophe', 'verse'],
    ['[Alt Chorus]', 'chorus'],
    ['[Spoken]', 'other'],
    ['---[Chorus:1]---', 'chorus'],
    ['[Primeira Parte]', 'verse'],
  ])('the line "%s" labels a section of type %s', (label, type) => {
    expect(parseSong(`${label}\n${verse}`).sections).toMatchObject([{ type, text: verse }]);
  });

  test.each(['Solo Tú', 'And He said:', 'A', 'La La La', 'Bridge the great divide'])(
    'the line "%s" stays in the lyrics',
    line => {
      expect(parseSections(`${verse}\n${line}`)).toEqual([['', `${verse}\n${line}`]]);
    },
  );

  test('a paragraph under a labelled verse is its next slide', () => {
    expect(parseSections(`Verse 1\n${verse}\n\n${secondVerse}`)).toEqual([
      ['Verse 1', `${verse}\n\n${secondVerse}`],
    ]);
  });

  test('a paragraph after the chorus is a new verse when verses have no labels', () => {
    const sections = parseSections(`${verse}\n\nChorus\n${chorus}\n\n${secondVerse}`);
    expect(sections).toEqual([
      ['', verse],
      ['Chorus', chorus],
      ['', secondVerse],
    ]);
  });

  test('a label can be followed by a blank line', () => {
    expect(parseSections(`Verse 1\n\n${verse}\n\nChorus\n\n${chorus}`)).toEqual([
      ['Verse 1', verse],
      ['Chorus', chorus],
    ]);
  });

  test('a direction after a label and a dash is a note', () => {
    expect(parseSong(`Chorus - Piano and voices only\n${chorus}`).sections).toMatchObject([
      { text: chorus, notes: 'Piano and voices only' },
    ]);
  });

  test.each([
    ['1. ', '2. '],
    ['1 ', '2 '],
    ['1\n', '2\n'],
    ['I\n', 'II\n'],
    ['V1 ', 'V2. '],
  ])('the verse numbers %j and %j are removed from the lyrics', (first, second) => {
    expect(parseSections(`${first}${verse}\n\n${second}${secondVerse}`)).toEqual([
      ['1', verse],
      ['2', secondVerse],
    ]);
  });

  test.each(['(chorus)', 'Repeat Chorus', 'CHORUS'])('"%s" without lyrics is a repeat', line => {
    const song = parseSong(`Chorus\n${chorus}\n\nVerse 1\n${verse}\n\n${line}`);
    expect(listArrangedLabels(song)).toEqual(['Chorus', 'Verse 1', 'Chorus']);
  });

  test('"[Refrain]" at the end of a verse repeats the refrain', () => {
    const song = parseSong(`1 ${verse}\n\nRefrain:\n${chorus}\n\n2 ${secondVerse} [Refrain]`);
    expect(listArrangedLabels(song)).toEqual(['1', 'Refrain', '2', 'Refrain']);
  });

  test('a count after a label repeats the section', () => {
    expect(listArrangedLabels(parseSong(`Chorus (x2)\n${chorus}`))).toEqual(['Chorus', 'Chorus']);
  });
});

describe('lyrics are kept', () => {
  test.each([
    ['above the first labelled verse', `${chorus}\n\nVerse 1\n${verse}`],
    ['above the first chord line', `${chorus}\n\nG C D\n${verse}`],
    ['after a label and a dash', `Chorus - ${chorus}`],
    ['directly below a header', `Eventide\nKey: G\n${chorus}\n\n${verse}`],
    ['directly below a copyright line', `Eventide\n\nPublic Domain\n${chorus}`],
    ['between a copyright and a licence line', `Eventide\n© 1847 Lyte\n${chorus}\nCCLI License #9`],
    ['directly above a footer', `${chorus}\nCCLI Song #43190\n© Public Domain\nCCLI License #9`],
    [
      'between directives on one line',
      `{title: Eventide}\n{soc}${chorus.replace('\n', '{x}')}{eoc}`,
    ],
  ])('%s', (_, text) => {
    expect(parseSong(text).sections[0].text).toBe(chorus);
  });

  test('when every word is capitalised', () => {
    const refrain = 'Go Tell It On The Mountain\nThat Jesus Christ Is Born';
    expect(parseSections(`${refrain}\n\nVerse 1\n${verse}`)[0]).toEqual(['', refrain]);
  });

  test('in a paragraph of one line below the title', () => {
    expect(parseSections(`Eventide\n\nO abide with me\n\n1. ${verse}`)[0]).toEqual([
      '',
      'O abide with me',
    ]);
  });

  test('in brackets that label nothing', () => {
    expect(parseSections(`${verse}\n[Amen, amen]\n\n[Guitar solo]`)).toEqual([
      ['', `${verse}\nAmen, amen`],
    ]);
  });

  test('in brackets beside inline chords', () => {
    expect(parseSections('A[G]bide [with me] [drums in]')).toEqual([['', 'Abide (with me)']]);
  });
});

describe('chords', () => {
  test.each([
    'G   D/F#  Em7',
    '| Bb . . . | Cm7add2 | N.C.',
    'Sol  Lam  Re7',
    'Sol  Do',
    '1  6m  5/7',
    'e|--3--2-----|',
  ])('the line "%s" is removed', line => {
    expect(parseSections(`Verse 1\n${line}\n${verse}`)).toEqual([['Verse 1', verse]]);
  });

  test('a line of more than 300 characters is never chords', () => {
    const line = 'Sol Do '.repeat(50).trim();
    expect(parseSections(line)).toEqual([['', line]]);
  });

  test('an inline chord leaves no space inside its word', () => {
    expect(parseSections('A[G]bide with [D7] me')).toEqual([['', 'Abide with me']]);
  });

  test('syllables spread under chords are joined', () => {
    expect(parseSections('G   D  Em\nThe e - ven - tide')).toEqual([['', 'The eventide']]);
  });
});

describe('SongSelect', () => {
  const terms = 'For use solely with the SongSelect® Terms of Use.';

  test.each([
    [
      'before 2023',
      `\nCCLI Song # 43190\nLyte | Monk\n© Public Domain\n${terms}\nCCLI License # 999`,
    ],
    ['since 2023', `\nLyte, Monk\nCCLI Song #43190\n© Public Domain\n${terms}\nCCLI License #999`],
    ['without a blank line', `Lyte, Monk\nCCLI Song #43190\n© Public Domain\nCCLI License #999`],
    ['in German', `\nCCLI-Liednummer 43190\nLyte | Monk\n© Public Domain\nCCLI-Lizenznummer 999`],
  ])('the footer %s becomes metadata', (_, footer) => {
    expect(parseSong(`Eventide\n\nVerse 1\n${verse}\n${footer}`)).toMatchObject({
      author: 'Lyte, Monk',
      ccliNumber: '43190',
      copyright: 'Public Domain',
      sections: [{ text: verse }],
    });
  });

  test('a sentence inside the footer is not lyrics', () => {
    const footer = `CCLI Song # 43190\nLyte\n© 2006 Monk\nRemaining portion is unaffiliated\n${terms}`;
    expect(parseSections(`${verse}\n\n${footer}`)).toEqual([['', verse]]);
  });

  test('the church’s licence number is not a song number', () => {
    expect(parseSong(`${verse}\n\nCCLI Licence No. 999`).ccliNumber).toBeNull();
  });

  test('lyrics continue after a page’s footer', () => {
    const text = `Verse 1\n${verse}\n\nCCLI Song # 43190\n${terms}\n\nVerse 2\n${secondVerse}`;
    expect(parseSections(text)).toEqual([
      ['Verse 1', verse],
      ['Verse 2', secondVerse],
    ]);
  });

  test('a copyright line above short lyrics does not start a footer', () => {
    expect(parseSections(`Eventide\n© 1847 Lyte\n\n${verse}\n\nCCLI Licence 999`)).toEqual([
      ['', verse],
    ]);
  });

  test('a sheet of songs with their own footers gives one song each', () => {
    const text = `Eventide\n\n${verse}\n\nCCLI Song # 1\n${terms}\n\nHelper\n\n${chorus}\n\nCCLI Song # 2\n${terms}`;
    expect(parseSongText(text)).toMatchObject([
      { title: 'Eventide', ccliNumber: '1', sections: [{ text: verse }] },
      { title: 'Helper', ccliNumber: '2', sections: [{ text: chorus }] },
    ]);
  });

  test('a USR file gives its sections and metadata', () => {
    const usr =
      '[File]\n[S A43190]\nTitle=Eventide\nKeys=Eb\nFields=Verse 1/tChorus\nWords=One/nTwo/n/tThree/n/t';
    expect(parseSong(usr)).toMatchObject({
      title: 'Eventide',
      key: 'Eb',
      ccliNumber: '43190',
      sections: [
        { label: 'Verse 1', text: 'One\nTwo' },
        { label: 'Chorus', text: 'Three' },
      ],
    });
  });
});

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

test('keeps a last lyric line that is also the name of a section', () => {
  expect(parseSections('Verso 1\nContigo hasta el\nFinal')).toEqual([
    ['Verso 1', 'Contigo hasta el\nFinal'],
  ]);
});
