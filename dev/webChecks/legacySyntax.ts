import { parse } from 'acorn';

// esbuild turns a regular expression that it cannot compile into a RegExp call, which then throws.
const UNSUPPORTED_REGEXP_CALL = /RegExp\(["'`][^"'`]*(?:\\\\[pP]\{|\(\?<)[^"'`]*/g;

/** Describes the syntax in `source` that is newer than ES2016, which Chromium 53 implements. */
export function findUnsupportedSyntax(source: string): string[] {
  try {
    parse(source, { ecmaVersion: 2016, sourceType: 'script' });
  } catch (error) {
    return [`this script (${String(error)})`];
  }
  return source.match(UNSUPPORTED_REGEXP_CALL) ?? [];
}
