import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { decodeUtf8 } from './decodeText';

// Alternatives: control word with its parameter, hex byte, control symbol, brace, text run.
const TOKEN = /\\([a-zA-Z]+)(-?\d+)? ?|\\'([\da-fA-F]{2})|\\(\r\n|[^])|([{}])|([^\\{}\r\n]+)/g;

// prettier-ignore
const CODE_PAGES_BY_CHARSET = new Map([
  [0, 1252], [77, 10000], [128, 932], [129, 949], [134, 936], [136, 950], [161, 1253], [162, 1254],
  [163, 1258], [177, 1255], [178, 1256], [186, 1257], [204, 1251], [222, 874], [238, 1250],
]);
// prettier-ignore
const ENCODINGS_BY_CODE_PAGE = new Map([
  [932, 'shift_jis'], [936, 'gbk'], [949, 'euc-kr'], [950, 'big5'], [10000, 'macintosh'],
  [65001, 'utf-8'],
]);
// prettier-ignore
const TEXT_BY_CONTROL = new Map([
  ['par', '\n'], ['line', '\n'], ['page', '\n\n'], ['\n', '\n'], ['\r', '\n'], ['\r\n', '\n'],
  ['tab', ' '], ['~', ' '], ['_', '-'], ['\\', '\\'], ['{', '{'], ['}', '}'], ['bullet', '•'],
  ['lquote', '‘'], ['rquote', '’'], ['ldblquote', '“'], ['rdblquote', '”'], ['endash', '–'],
  ['emdash', '—'],
]);
const NON_TEXT_DESTINATION = /^(?:\*|fonttbl|colortbl|stylesheet|info|pict|header|footer)$/;
// Colour tables hold many of a text box's tokens, so they are removed before tokenising.
const COLOR_TABLE = /\{\\(?:\*\\expanded)?colortbl[^{}]*\}/g;
const DEFAULT_CODE_PAGE = 1252;

/** The state that an RTF group inherits and that its closing brace restores. */
interface GroupState {
  isText: boolean;
  fontNumber: number;
  /** The `\ucN` value: how many fallback characters follow each `\uN`. */
  fallbackLength: number;
}

class RtfReader {
  private text = '';
  private group: GroupState = { isText: true, fontNumber: 0, fallbackLength: 1 };
  private readonly parentGroups: GroupState[] = [];
  private readonly codePagesByFont = new Map<number, number | undefined>();
  private documentCodePage = DEFAULT_CODE_PAGE;
  private remainingFallbackLength = 0;
  /** Consecutive `\'hh` bytes are decoded together, because a CJK character takes two. */
  private pendingBytes: number[] = [];

  readText(rtf: string): string {
    for (const [, word, parameter, hexByte, symbol, brace, textRun] of rtf.matchAll(TOKEN)) {
      if (hexByte) {
        this.appendByte(parseInt(hexByte, 16));
        continue;
      }
      this.flushBytes();
      if (textRun) {
        this.appendTextRun(textRun);
      } else if (brace) {
        this.applyBrace(brace);
      } else {
        this.applyControl(word ?? symbol ?? '', Number(parameter ?? 0));
      }
    }
    this.flushBytes();
    return this.text;
  }

  private appendText(text: string): void {
    if (this.group.isText) {
      this.text += text;
    }
  }

  private appendTextRun(textRun: string): void {
    this.appendText(textRun.slice(this.remainingFallbackLength));
    this.remainingFallbackLength = Math.max(0, this.remainingFallbackLength - textRun.length);
  }

  private appendByte(byte: number): void {
    if (this.remainingFallbackLength > 0) {
      this.remainingFallbackLength -= 1;
    } else {
      this.pendingBytes.push(byte);
    }
  }

  private flushBytes(): void {
    if (this.pendingBytes.length === 0) {
      return;
    }
    const codePage = this.codePagesByFont.get(this.group.fontNumber) ?? this.documentCodePage;
    const encoding =
      ENCODINGS_BY_CODE_PAGE.get(codePage) ??
      normalizeEncoding(`windows-${codePage}`) ??
      `windows-${DEFAULT_CODE_PAGE}`;
    this.appendText(legacyHookDecode(Uint8Array.from(this.pendingBytes), encoding));
    this.pendingBytes = [];
  }

  private applyBrace(brace: string): void {
    this.remainingFallbackLength = 0;
    if (brace === '{') {
      this.parentGroups.push({ ...this.group });
    } else {
      this.group = this.parentGroups.pop() ?? this.group;
    }
  }

  private applyControl(name: string, parameter: number): void {
    this.remainingFallbackLength = 0;
    switch (name) {
      case 'ansicpg':
        this.documentCodePage = parameter;
        break;
      case 'f':
        this.group.fontNumber = parameter;
        break;
      case 'fcharset':
        this.codePagesByFont.set(this.group.fontNumber, CODE_PAGES_BY_CHARSET.get(parameter));
        break;
      case 'uc':
        this.group.fallbackLength = Math.max(0, parameter);
        break;
      case 'u':
        // The parameter is a signed 16-bit code unit, which fromCharCode takes modulo 65,536.
        this.appendText(String.fromCharCode(parameter));
        this.remainingFallbackLength = this.group.fallbackLength;
        break;
      default:
        if (NON_TEXT_DESTINATION.test(name)) {
          this.group.isText = false;
        } else {
          this.appendText(TEXT_BY_CONTROL.get(name) ?? '');
        }
    }
  }
}

/** Returns the plain text of an RTF document. Some generators mix raw UTF-8 with the escapes. */
export function extractRtfText(bytes: Uint8Array): string {
  return new RtfReader().readText(decodeUtf8(bytes).replace(COLOR_TABLE, ''));
}
