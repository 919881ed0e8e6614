import { expect, test } from 'vitest';
import { listUnsupportedBuiltIns } from './compatibility';
import { findUnsupportedCss } from './legacyCss';
import { findUnsupportedSyntax } from './legacySyntax';

test.each([
  'a{display:grid}',
  'a{gap:1px}',
  'a{inset:0}',
  'a{width:clamp(1px,2vw,3px)}',
  'a{height:100dvh}',
  'a{color:#00000080}',
  'a{color:rgb(0 0 0 / 50%)}',
  'a:focus-visible{color:red}',
  '@layer base{a{color:red}}',
])('reports the CSS %s', source => {
  expect(findUnsupportedCss(source)).toHaveLength(1);
});

test('accepts flexbox, calc and custom properties', () => {
  const source = 'a:focus{--x:1px;display:flex;width:calc(var(--x) + 1vmin);color:rgba(0,0,0,.5)}';

  expect(findUnsupportedCss(source)).toEqual([]);
});

test.each([
  'async function load() {}',
  'const copy = { ...source };',
  'source?.value;',
  'import "module";',
  'new RegExp("\\\\p{L}", "u");',
])('reports the script %s', source => {
  expect(findUnsupportedSyntax(source)).toHaveLength(1);
});

test('accepts classes, arrow functions and generators', () => {
  expect(findUnsupportedSyntax('class A { *run() { yield () => 1; } }')).toEqual([]);
});

test('lists only the built-ins that are newer than Chromium 53', () => {
  const names = listUnsupportedBuiltIns().map(path => path.join('.'));

  expect(names).toContain('Object.entries');
  expect(names).not.toContain('Array.includes');
});
