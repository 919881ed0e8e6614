import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/** Decodes a file whose encoding is unknown. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(bytes) ?? undefined);
}

/** Decodes bytes that their format defines as UTF-8. A byte order mark takes precedence. */
export function decodeUtf8(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, 'utf-8');
}
