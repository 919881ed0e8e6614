import { describe, expect, test } from 'vitest';
import { listArrangedLabels, parseSections, parseSong } from '../testing/parseSong';
import { buildProPresenter7, buildProPresenterXml } from '../testing/songFiles';

function buildFile(version, fixture = {}) {
  return version === 7 ? buildProPresenter7(fixture) : buildProPresenterXml(version, fixture);
}

const verse = { name: 'Verse 1', slides: ['One', 'Two'] };
const chorus = { name: 'Chorus', slides: ['Three'] };

describe.each([4, 5, 6, 7])('ProPresenter %i', version => {
  test('keeps the CCLI details', () => {
    expect(parseSong(buildFile(version))).toMatchObject({
      title: 'Blessed Assurance',
      author: 'Fanny Crosby, Phoebe Knapp',
      copyright: '1873 Public Domain',
      ccliNumber: '22324',
    });
  });

  test('keeps sections and slide breaks in order', () => {
    expect(parseSections(buildFile(version, { groups: [verse, chorus] }))).toEqual([
      ['Verse 1', 'One\n\nTwo'],
      ['Chorus', 'Three'],
    ]);
  });

  test('keeps slide notes', () => {
    const song = parseSong(buildFile(version, { groups: [{ ...verse, notes: 'Piano only' }] }));
    expect(song.sections[0].notes).toBe('Piano only');
  });

  test('does not split a slide at its own blank line', () => {
    const groups = [{ ...chorus, slides: ['One\\par\\par Two'] }];
    expect(parseSections(buildFile(version, { groups }))).toEqual([['Chorus', 'One\nTwo']]);
  });

  test('drops placeholder and repeated text boxes', () => {
    const groups = [{ ...chorus, slides: [['Holy', 'Double-click to edit', 'Holy', 'Santo']] }];
    expect(parseSections(buildFile(version, { groups }))).toEqual([['Chorus', 'Holy\nSanto']]);
  });
});

describe.each([5, 6, 7])('ProPresenter %i arrangements', version => {
  const groups = [{ name: 'Blank', slides: [''] }, verse, chorus];

  test('the selected one is the default', () => {
    const file = buildFile(version, {
      groups,
      arrangements: [[1], [2, 1, 2]],
      selectedArrangementIndex: 1,
    });
    expect(listArrangedLabels(parseSong(file))).toEqual(['Chorus', 'Verse 1', 'Chorus']);
  });

  test('the first one with text is the default when none is selected', () => {
    const file = buildFile(version, { groups, arrangements: [[0], [0, 2]] });
    expect(listArrangedLabels(parseSong(file))).toEqual(['Chorus']);
  });
});

test('ProPresenter 7 falls back to the presentation’s name', () => {
  expect(parseSong(buildProPresenter7({ title: '' })).title).toBe('Presentation name');
});
