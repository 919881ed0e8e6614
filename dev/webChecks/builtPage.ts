import { readFileSync } from 'node:fs';
import { resolveProjectPath } from '../harness/environment';

export interface BuiltPage {
  html: string;
  /** The source of each script that the page loads or preloads. */
  scripts: string[];
  /** The source of each linked and inline style sheet. */
  styleSheets: string[];
}

function readBuiltFile(path: string): string {
  return readFileSync(resolveProjectPath(`web/dist/${path}`), 'utf8');
}

export function readBuiltPage(fileName: string): BuiltPage {
  const html = readBuiltFile(fileName);
  const findMatches = (pattern: RegExp): string[] => html.match(pattern) ?? [];
  const scripts = findMatches(/(?<="\/)[^"]+\.js(?=")/g).map(readBuiltFile);
  if (scripts.length === 0) {
    throw new Error(`${fileName} references no script`);
  }
  const linkedStyleSheets = findMatches(/assets\/[^"]+\.css/g).map(readBuiltFile);
  return {
    html,
    scripts,
    styleSheets: [...linkedStyleSheets, ...findMatches(/(?<=<style>)[^<]+/g)],
  };
}
