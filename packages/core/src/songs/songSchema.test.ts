import { describe, expect, test } from 'vitest';
import type { Song } from '../api';
import { buildSong } from '../testing/recordBuilders';
import { createSection, songSchema } from '.';

describe('songSchema', () => {
  test.each<[string, Partial<Song>, string, string]>([
    ['a blank title', { title: '  ' }, 'title', 'titleRequired'],
    ['a song without sections', { sections: [] }, 'sections', 'sectionRequired'],
    [
      'a blank section',
      { sections: [createSection({ text: ' \n' })] },
      'sections.0.text',
      'sectionEmpty',
    ],
    ['a CCLI number with letters', { ccliNumber: '12a' }, 'ccliNumber', 'ccliNumberInvalid'],
    [
      'an auto-advance above 600 s',
      { sections: [createSection({ text: 'A', autoAdvanceSec: 601 })] },
      'sections.0.autoAdvanceSec',
      'autoAdvanceRange',
    ],
    [
      '201 sections',
      { sections: Array.from({ length: 201 }, () => createSection({ text: 'A' })) },
      'sections',
      'tooManySections',
    ],
    [
      'more than 100 KB of UTF-8',
      { sections: [createSection({ text: '恩'.repeat(35_000) })] },
      'sections',
      'songTooLarge',
    ],
  ])('rejects %s', (_description, fields, path, message) => {
    const [issue] = songSchema.safeParse(buildSong(fields)).error?.issues ?? [];
    expect({ path: issue?.path.join('.'), message: issue?.message }).toEqual({ path, message });
  });

  test('stores a blank CCLI number as null', () => {
    expect(songSchema.parse(buildSong({ ccliNumber: ' ' })).ccliNumber).toBeNull();
  });
});
