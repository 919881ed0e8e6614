import { normalizeLine, splitLines } from '../lines';
import type { ParsedSong } from '../parsedSong';
import { parseLabel } from '../sectionLabels';
import { assembleSections } from './assembleSections';
import { removeBracketedText } from './chords';
import { extractFooters } from './footer';
import { parseLabelLine } from './labelLine';
import {
  collectMetadata,
  findMetadataField,
  parseMetadataLine,
  type MetadataEntry,
} from './metadata';
import { createLabelTokens, createLineTokenizer, type Token } from './tokens';

interface Directive {
  name: string;
  value: string;
}

const DIRECTIVE = /^\{ ?([\w-]+)[: ]*(.*?) ?\}$/;
// prettier-ignore
const NAMES_BY_ALIAS = new Map([
  ['t', 'title'], ['a', 'artist'], ['k', 'key'], ['c', 'comment'], ['ci', 'comment'],
  ['cb', 'comment'], ['gc', 'comment'], ['comment_italic', 'comment'], ['comment_box', 'comment'],
  ['comment_bold', 'comment'], ['sov', 'start_of_verse'], ['soc', 'start_of_chorus'],
  ['sob', 'start_of_bridge'], ['sop', 'start_of_part'], ['sot', 'start_of_tab'],
  ['sog', 'start_of_grid'],
]);
const ENVIRONMENT_START = /^start_of_(.+)$/;
const ENVIRONMENT_END = /^(?:end_of_.+|eo[vcbptg])$/;
const BEFORE_TITLE = /^(?=\{(?:title|t):)/im;
const LYRICS_LINE = /^[ \t]*[^\s{#]/m;
const NON_LYRIC_ENVIRONMENTS = ['grid', 'tab', 'abc', 'ly', 'svg', 'textblock'];

function parseDirective(line: string): Directive | null {
  const [, rawName, value = ''] = DIRECTIVE.exec(line.replace(/^\{ ?meta[: ]+/i, '{')) ?? [];
  const name = rawName?.toLowerCase();
  return name ? { name: NAMES_BY_ALIAS.get(name) ?? name, value } : null;
}

function createEnvironmentLabel(environment: string, value: string): Token {
  const defaultLabel = environment.charAt(0).toUpperCase() + environment.slice(1);
  const label = /label="([^"]*)"/.exec(value)?.[1] ?? (value || defaultLabel);
  const type = (parseLabel(label) ?? parseLabel(environment))?.type;
  return { kind: 'label', label, type, playCount: 1 };
}

function tokenizeDirective({ name, value }: Directive): Token[] {
  const environment = ENVIRONMENT_START.exec(name)?.[1];
  if (environment) {
    return [createEnvironmentLabel(environment, value)];
  }
  if (ENVIRONMENT_END.test(name)) {
    return [{ kind: 'sectionEnd' }];
  }
  if (name === 'chorus') {
    return [createEnvironmentLabel(name, ''), { kind: 'sectionEnd' }];
  }
  if (name !== 'comment') {
    return [];
  }
  const labelLine = parseLabelLine(value);
  return labelLine ? createLabelTokens(labelLine) : [{ kind: 'note', text: value }];
}

/** A label beside the start of an environment names that environment instead of repeating one. */
function appendTokens(tokens: Token[], newTokens: Token[]): void {
  const previous = tokens.at(-1);
  const [next, ...remainingTokens] = newTokens;
  if (previous?.kind === 'label' && next?.kind === 'label' && !previous.type !== !next.type) {
    const [environmentLabel, writtenLabel] = previous.type ? [previous, next] : [next, previous];
    if (previous.type || parseLabel(writtenLabel.label)?.type === environmentLabel.type) {
      tokens.splice(-1, 1, writtenLabel, ...remainingTokens);
      return;
    }
  }
  tokens.push(...newTokens);
}

/** Gives each part of "{soc}Lyrics{eoc}" a line of its own. */
function splitDirectives(line: string): string[] {
  if (!/^\{[^{}]*\}./.test(line)) {
    return [line];
  }
  return line
    .split(/(\{[^{}]*\})/)
    .map(normalizeLine)
    .filter(Boolean);
}

function parseSong(text: string): ParsedSong {
  const lines = splitLines(text)
    .map(normalizeLine)
    .filter(line => !line.startsWith('#'))
    .flatMap(splitDirectives);
  const footers = extractFooters(lines);
  const tokenizeLine = createLineTokenizer(lines, removeBracketedText);
  const entries: MetadataEntry[] = [];
  const tokens: Token[] = [];
  let environment = '';
  let hasLyrics = false;

  for (const line of footers.remainingLines) {
    const directive = parseDirective(line);
    const headerEntries = hasLyrics ? [] : parseMetadataLine(line);
    if (directive) {
      const field = findMetadataField(directive.name);
      if (field) {
        entries.push({ field, value: directive.value });
      }
      if (ENVIRONMENT_END.test(directive.name)) {
        environment = '';
      }
      environment = ENVIRONMENT_START.exec(directive.name)?.[1] ?? environment;
      appendTokens(tokens, tokenizeDirective(directive));
    } else if (headerEntries.length > 0) {
      entries.push(...headerEntries);
    } else if (environment !== '' && line === '') {
      tokens.push({ kind: 'slideBreak' });
    } else if (!NON_LYRIC_ENVIRONMENTS.includes(environment)) {
      appendTokens(tokens, tokenizeLine(line));
      hasLyrics ||= tokens.at(-1)?.kind === 'lyrics';
    }
  }
  return { ...collectMetadata([...entries, ...footers.entries]), ...assembleSections(tokens) };
}

export function isChordPro(text: string): boolean {
  return /^[ \t]*\{ ?(?:[\w-]+ ?:.*|so[vcbt]|start_of_.+|title .+)\}[ \t]*$/im.test(text);
}

/** A title that follows lyrics starts a song. Any other title belongs to the current one. */
function splitAtTitles(text: string): string[] {
  const songTexts: string[] = [];
  let currentText = '';
  let hasTitledLyrics = false;
  for (const part of text.split(BEFORE_TITLE)) {
    if (hasTitledLyrics) {
      songTexts.push(currentText);
      currentText = '';
    }
    currentText += part;
    hasTitledLyrics = BEFORE_TITLE.test(part) && LYRICS_LINE.test(part);
  }
  return [...songTexts, currentText];
}

/** A file holds several songs when it separates them with `{new_song}` or titles each one. */
export function parseChordPro(text: string): ParsedSong[] {
  return text
    .split(/\{(?:new_song|ns)\}/i)
    .flatMap(splitAtTitles)
    .map(parseSong);
}
