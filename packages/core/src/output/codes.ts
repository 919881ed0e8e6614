export const PAIRING_CODE_LENGTH = 8;
export const FOLLOW_CODE_LENGTH = 6;

/** Removes what the server ignores in a typed code: case, spaces and hyphens. */
export function normalizeCode(input: string): string {
  return input.replace(/[\s-]/g, '').toUpperCase();
}

/** Formats "H4TR9WKD" as "H4TR-9WKD". */
export function formatPairingCode(code: string): string {
  return normalizeCode(code).replace(/^(.{4})(?=.)/, '$1-');
}

/** Returns `url` as a person would type it, without its scheme. */
export function formatAddress(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
