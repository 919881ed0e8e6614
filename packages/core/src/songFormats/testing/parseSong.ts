import { strToU8 } from 'fflate';
import type { ImportedSong } from '../normalizeSong';
import { parseSongFile } from '../parseSongFile';

export function parseSong(content: string | Uint8Array, fileName = 'File name.txt') {
  return parseSongFile(typeof content === 'string' ? strToU8(content) : content, fileName)[0]!;
}

/** Returns a `[label, text]` pair per section. */
export function parseSections(content: string | Uint8Array) {
  return parseSong(content).sections.map(({ label, text }) => [label, text]);
}

export function listArrangedLabels({ arrangements, sections }: ImportedSong) {
  return arrangements
    .find(arrangement => arrangement.isDefault)
    ?.sectionIds.map(id => sections.find(section => section.id === id)?.label);
}
