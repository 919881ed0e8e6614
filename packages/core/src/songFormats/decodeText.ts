import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/** chardet's rating of valid UTF-8 with up to three accents, which a code page's rating can exceed. */
const VALID_UTF8_CONFIDENCE = 80;

/** Decodes a file whose encoding is unknown. */
export function decodeText(bytes: Uint8Array): string {
  const matches = analyse(bytes);
  const utf8Match = matches.find(
    ({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE,
  );
  return legacyHookDecode(bytes, (utf8Match ?? matches[0])?.name);
}

/** Decodes bytes that their format defines as UTF-8. A byte order mark takes precedence. */
export function decodeUtf8(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, 'utf-8');
}
