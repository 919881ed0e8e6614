import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Song } from '../api';
import { createSection } from '../songs';
import { buildSong } from '../testing/recordBuilders';
import {
  createSongIndex,
  getMatchedLine,
  indexLyrics,
  MAX_LYRIC_MATCH_COUNT,
  searchSongs,
} from '.';

function buildSongWithLyrics(title: string, text: string) {
  return buildSong({ title, author: '', sections: [createSection({ text })] });
}

function findMatches(songs: Song[], query: string) {
  const index = createSongIndex(songs);
  indexLyrics(index, Infinity);
  return searchSongs(index, query);
}

function findTitles(songs: Song[], query: string) {
  return findMatches(songs, query).map(match => match.song.title);
}

function findLines(song: Song, query: string) {
  return findMatches([song], query).map(match => getMatchedLine(match)?.text);
}

describe('searchSongs', () => {
  test('lists every song in title order for an empty query', () => {
    const songs = ['Zion', 'Él vive', '’Tis So Sweet', 'abide'].map(title => buildSong({ title }));
    expect(findTitles(songs, ' ')).toEqual(['abide', 'Él vive', '’Tis So Sweet', 'Zion']);
  });

  test('ranks title matches above author matches above lyric matches', () => {
    const songs = [
      buildSongWithLyrics('A Lyric Match', 'Saved by grace'),
      buildSong({ title: 'An Author Match', author: 'Grace Hill' }),
      buildSong({ title: 'Amazing Grace' }),
      buildSong({ title: 'Grace Greater' }),
    ];
    expect(findTitles(songs, 'grace')).toEqual([
      'Grace Greater',
      'Amazing Grace',
      'An Author Match',
      'A Lyric Match',
    ]);
  });

  test('ranks a lyric phrase above its scattered words', () => {
    const songs = [
      buildSongWithLyrics('Scattered', 'story of my life'),
      buildSongWithLyrics('Whole', 'this is my story'),
    ];
    expect(findTitles(songs, 'my story')).toEqual(['Whole', 'Scattered']);
  });

  test('finds a song by its CCLI number', () => {
    const songs = [buildSong({ title: 'Numbered', ccliNumber: '22324' }), buildSong()];
    expect(findTitles(songs, '22324')).toEqual(['Numbered']);
  });

  test('combines words of the title and the author', () => {
    expect(findTitles([buildSong()], 'crosby blessed')).toEqual(['Blessed Assurance']);
  });

  test.each([
    ['Señor, mi Dios', 'SENOR MI'],
    ['O’er the hills', "o'er the"],
    ['O’er the hills', 'oer'],
    ['Holy, holy, holy!', 'holy holy holy'],
    ['Großer Gott', 'grosser'],
    ['Chúa là Đấng', 'chua la dang'],
    ['Великий Бог', 'ВЕЛИКИИ'],
    ['Χριστός ανέστη', 'χριστοσ ανεστη'],
    ['奇异恩典，何等甘甜', '恩典'],
    ['나 같은 죄인 살리신', '죄인'],
    ['הַלְלוּיָהּ', 'הללויה'],
    ['यीशु मसीह', 'मसीह'],
  ])('finds the line "%s" from "%s"', (line, query) => {
    expect(findLines(buildSongWithLyrics('Song', `First\n...\n${line}`), query)).toEqual([line]);
  });

  test('finds a phrase that spans a line break', () => {
    expect(findLines(buildSong(), 'is mine o what')).toEqual(['Blessed assurance, Jesus is mine!']);
  });

  test('finds a line from some of its words', () => {
    expect(findLines(buildSong(), 'washed blood')).toEqual([
      'Born of His Spirit, washed in His blood.',
    ]);
  });

  test('finds a line from words of one and two characters', () => {
    expect(findLines(buildSongWithLyrics('Psalm', '耶和華是我的牧者'), '牧者 我')).toEqual([
      '耶和華是我的牧者',
    ]);
  });

  test('ignores words that occur only on different lines', () => {
    expect(findTitles([buildSong()], 'foretaste blood')).toEqual([]);
  });

  test('identifies the slide of the matched line', () => {
    const [line] = findMatches([buildSong()], 'heir of').map(getMatchedLine);
    expect(line).toMatchObject({ section: { label: 'Verse 1' }, sectionSlideIndex: 1 });
  });

  test('matches titles before the lyrics are indexed', () => {
    expect(searchSongs(createSongIndex([buildSong()]), 'blessed')).toHaveLength(1);
  });

  test('limits the number of lyric matches', () => {
    const songs = Array.from({ length: MAX_LYRIC_MATCH_COUNT + 1 }, () => buildSong());
    expect(findMatches(songs, 'story')).toHaveLength(MAX_LYRIC_MATCH_COUNT);
  });

  test('finds any line by its own text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), line => {
        expect(findMatches([buildSongWithLyrics('Song', line)], line)).toHaveLength(1);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
