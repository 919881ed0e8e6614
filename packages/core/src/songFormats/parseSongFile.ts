import { decodeText, decodeUtf8 } from './decodeText';
import { checkFileSize, detectFileFormat } from './fileFormat';
import { ImportError, toImportError } from './importError';
import { normalizeSong, type ImportedSong } from './normalizeSong';
import type { ParsedSong } from './parsedSong';
import { parseProPresenter7 } from './proPresenter/proPresenter7';
import { parseProPresenterXml } from './proPresenter/proPresenterXml';
import { extractRtfText } from './rtf';
import { isChordPro, parseChordPro } from './text/chordPro';
import { parsePlainText } from './text/plainText';
import { isSongSelectUsr, parseSongSelectUsr } from './text/songSelectUsr';
import { parseOpenLyrics } from './xml/openLyrics';
import { parseOpenSong } from './xml/openSong';
import { findElements, parseXml } from './xml/xmlDocument';

const HTML_START = /<!doctype html|<html[\s>]/i;
const XML_START = /^<(?:[?!]|song[\s>]|RVPresentationDocument)/;
const JSON_START = /^(?:\[\s*)?\{\s*"/;

function parseXmlSong(xml: string): ParsedSong {
  const root = parseXml(xml.trim());
  if (root.name === 'RVPresentationDocument') {
    return parseProPresenterXml(root);
  }
  if (root.name !== 'song') {
    throw new ImportError('unsupported_format', `unknown XML root element "${root.name}"`);
  }
  return findElements(root, 'properties').length > 0 ? parseOpenLyrics(root) : parseOpenSong(root);
}

function parseText(text: string): ParsedSong[] {
  const content = text.trim();
  if (HTML_START.test(content)) {
    throw new ImportError('web_page', 'content is an HTML document');
  }
  if (JSON_START.test(content)) {
    throw new ImportError('unsupported_format', 'content is JSON');
  }
  if (XML_START.test(content)) {
    return [parseXmlSong(content)];
  }
  if (isSongSelectUsr(content)) {
    return [parseSongSelectUsr(content)];
  }
  return isChordPro(content) ? parseChordPro(content) : parsePlainText(content);
}

function parseBytes(bytes: Uint8Array): ParsedSong[] {
  const format = detectFileFormat(bytes);
  if (format !== 'unknown') {
    checkFileSize(format, bytes.length);
  }
  switch (format) {
    case 'proPresenter7':
      return [parseProPresenter7(bytes)];
    case 'proPresenterXml':
      return [parseXmlSong(decodeUtf8(bytes))];
    case 'rtf':
      return parseText(extractRtfText(bytes));
    case 'text':
      return parseText(decodeText(bytes));
    default:
      throw new ImportError('unsupported_format', `no song parser for format "${format}"`);
  }
}

function normalizeSongs(parsedSongs: ParsedSong[], fileName: string): ImportedSong[] {
  const fallbackTitle = fileName
    .replace(/(?:\.[a-z][a-z\d]{1,10}){1,2}$/i, '')
    .replaceAll('_', ' ');
  const songs = parsedSongs
    .map(song => normalizeSong(song, fallbackTitle))
    .filter(song => song.sections.length > 0);
  if (songs.length === 0) {
    throw new ImportError('no_lyrics', 'no section contains text');
  }
  return songs;
}

/** Parses pasted or extracted text. `fileName` names a song that has no title. Throws ImportError. */
export function parseSongText(text: string, fileName = ''): ImportedSong[] {
  try {
    return normalizeSongs(parseText(text), fileName);
  } catch (error) {
    throw toImportError(error, 'malformed_file');
  }
}

/** Parses a file of any format except ZIP and PDF. Throws ImportError. */
export function parseSongFile(bytes: Uint8Array, fileName: string): ImportedSong[] {
  if (bytes.length === 0) {
    throw new ImportError('empty_file', 'file size is 0 bytes');
  }
  try {
    return normalizeSongs(parseBytes(bytes), fileName);
  } catch (error) {
    throw toImportError(error, 'malformed_file');
  }
}
