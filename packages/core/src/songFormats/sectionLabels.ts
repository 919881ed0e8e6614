import { listKeys } from '../objects';
import type { SectionType } from '../songs';

/** Comma-separated section names, in the languages that churches' files commonly use. */
const NAMES: Record<SectionType, string> = {
  verse:
    'verse,vs,stanza,vers,verso,estrofa,estrofe,strophe,strofa,couplet,zwrotka,sloka,versszak,parte,' +
    'куплет,절,主歌,عدد,مقطع',
  chorus:
    'chorus,refrain,ref,coro,estribillo,refrão,refrein,refren,refräng,refreng,ritornello,' +
    'kehrvers,omkvæd,припев,приспів,후렴,副歌,قرار,القرار',
  preChorus:
    'pre-chorus,pre-coro,pre-estribillo,pré-refrão,pré-refrain,pre-refren,предприпев,пред-припев,导歌',
  bridge: 'bridge,puente,ponte,pont,brücke,brug,punte,мост,бридж,브릿지,桥段,橋段',
  tag: 'tag,vamp,тег',
  intro: 'intro,introduction,introducción,introdução,vorspiel,вступление,전주,前奏',
  outro: 'outro,ending,coda,final,schluss,окончание,концовка,кода,结尾,結尾,尾声',
  other:
    'other,misc,interlude,instrumental,breakdown,turnaround,post-chorus,descant,interludio,zwischenspiel,' +
    'teil,otro,проигрыш,간주,间奏,間奏',
};

const ABBREVIATIONS: Record<SectionType, string> = {
  verse: 'v',
  chorus: 'c,ch,r',
  preChorus: 'p,pc,pre',
  bridge: 'b,br',
  tag: 't',
  intro: 'i',
  outro: 'e,end',
  other: 'o',
};

export interface ParsedLabel {
  type: SectionType;
  /** The "2" of "Verse 2", or an empty string. */
  number: string;
  /** True for a code such as "V1" or "c", and for a bare verse number. */
  isAbbreviated: boolean;
}

const LABEL_PARTS =
  /^(?:(\d{1,2})(?:\.|st|nd|rd|th|[ºª°])? ?)?(.*?)(?:[ .]*(\d{1,2}(?:[a-z]|[.-]\d)?)| ([ivx]{1,4}|[a-d]|one|two|three|four|five|six))?\.?$/i;
const ORDINAL_PREFIX =
  /^(?:first|second|third|fourth|last|final|primei?ra|segunda|tercei?ra) (?=\D)/i;
const MAX_LABEL_LENGTH = 30;

function foldName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\s_-]/g, '')
    .toLowerCase();
}

function indexTypesByName(names: Record<SectionType, string>): Map<string, SectionType> {
  const types = listKeys(names);
  return new Map(types.flatMap(type => names[type].split(',').map(name => [foldName(name), type])));
}

const typesByName = indexTypesByName(NAMES);
const typesByAbbreviation = indexTypesByName(ABBREVIATIONS);

/** Returns null when `label` names no known section type. */
export function parseLabel(label: string): ParsedLabel | null {
  if (label.length > MAX_LABEL_LENGTH) {
    return null;
  }
  const parts = LABEL_PARTS.exec(label.replace(ORDINAL_PREFIX, '')) ?? [];
  const number = parts[1] ?? parts[3] ?? parts[4] ?? '';
  const name = foldName(parts[2] ?? '');

  const namedType = typesByName.get(name);
  if (namedType) {
    return { type: namedType, number, isAbbreviated: false };
  }
  const type = name === '' && number !== '' ? 'verse' : typesByAbbreviation.get(name);
  return type ? { type, number, isAbbreviated: true } : null;
}

/** OpenLyrics names the parts of a section by a trailing letter, as in "v1a" and "cb". */
export function removePartLetter(label: string): string {
  return label.replace(/^([vcpbtieo]\d*)[a-z]$/, '$1');
}

/** An unlabelled section is a verse. In "Alt Chorus (quiet)", the first known word decides. */
export function inferSectionType(label: string): SectionType {
  if (label === '') {
    return 'verse';
  }
  const parsedLabel =
    parseLabel(removePartLetter(label.replace(/ ?[(:].*$/, ''))) ??
    label
      .split(/[ /]/)
      .map(parseLabel)
      .find(word => word?.isAbbreviated === false);
  return parsedLabel?.type ?? 'other';
}
