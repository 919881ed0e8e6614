import { expect, test } from 'vitest';
import { parseSongText } from '../parseSongFile';
import { listArrangedLabels, parseSections, parseSong } from '../testing/parseSong';

test('reads metadata from directives in any case', () => {
  const song = parseSong(
    '{T:Eventide}\n{Artist: A Choir}\n{meta: lyricist Henry Lyte}\n{key: Eb}\n{ccli: 43190}\nAbide',
  );
  expect(song).toMatchObject({
    title: 'Eventide',
    author: 'Henry Lyte',
    key: 'Eb',
    ccliNumber: '43190',
  });
});

test('keeps blank lines inside an environment as slide breaks', () => {
  expect(parseSections('{soc}\n[G]One\n\nTwo\n{eoc}\nThree')).toEqual([
    ['Chorus', 'One\n\nTwo'],
    ['', 'Three'],
  ]);
});

test.each([
  '{sov: Verse 2}',
  '{start_of_verse label="Verse 2"}',
  '{sov}\nVerse 2:',
  '{c: Verse 2}\n{sov}',
])('labels a section with %j', start => {
  expect(parseSections(`${start}\nAbide\n{eov}`)).toEqual([['Verse 2', 'Abide']]);
});

test.each(['{chorus}', '{c: Chorus}'])('repeats the chorus for %s', directive => {
  const song = parseSong(`{soc}\nOne\n{eoc}\n\nTwo\n\n${directive}\n\nThree`);
  expect(listArrangedLabels(song)).toEqual(['Chorus', '', 'Chorus', '']);
});

test('discards tablature and source comments', () => {
  expect(parseSections('# Draft\n{sot}\nPick slowly\n{eot}\nAbide')).toEqual([['', 'Abide']]);
});

test('keeps a comment as the section’s notes', () => {
  expect(parseSong('{sov}\n{c: Piano only}\nAbide\n{eov}').sections[0].notes).toBe('Piano only');
});

test('splits a file at new_song', () => {
  const songs = parseSongText('{t: First}\nOne\n{new_song}\n{t: Second}\nTwo');
  expect(songs.map(song => song.title)).toEqual(['First', 'Second']);
});

test('splits a file at a title that follows lyrics', () => {
  const songs = parseSongText('{t: First}\nOne\n\n{title: Second}\nTwo');
  expect(songs.map(song => song.title)).toEqual(['First', 'Second']);
});
