import { splitAuthors, type ParsedSong } from '../parsedSong';

export function isSongSelectUsr(text: string): boolean {
  return /^\[File\]/i.test(text);
}

/** Parses SongSelect's INI format, in which "/t" separates sections and "/n" separates lines. */
export function parseSongSelectUsr(text: string): ParsedSong {
  function getValue(key: string): string {
    return new RegExp(`^[ \\t]*${key} ?=(.*)$`, 'im').exec(text)?.[1] ?? '';
  }
  const labels = getValue('Fields').split('/t');
  return {
    title: getValue('Title'),
    authors: getValue('Author').split('/t').flatMap(splitAuthors),
    copyright: getValue('Copyright'),
    key: getValue('Keys').split('/t')[0],
    ccliNumber: /\[S A?(\d+)\]/i.exec(text)?.[1],
    sections: getValue('Words')
      .split('/t')
      .map((words, index) => ({
        id: String(index),
        label: labels[index] ?? '',
        slides: [words.replaceAll('/n', '\n')],
      })),
  };
}
