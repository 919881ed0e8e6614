import type { Song } from '../../api';
import { splitSlides } from '../../slides';

/** Writes `song` as readable text that the plain text parser accepts. */
export function formatSongText(song: Song): string {
  const header = Object.entries({
    Title: song.title,
    Author: song.author,
    Key: song.key,
    CCLI: song.ccliNumber,
    Copyright: song.copyright,
  })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}: ${value}`);
  const sections = song.sections.map(({ label, text }) => {
    const slides = splitSlides(text).join('\n\n');
    return label === '' ? slides : `[${label}]\n${slides}`;
  });
  return `${[header.join('\n'), ...sections].join('\n\n')}\n`;
}
