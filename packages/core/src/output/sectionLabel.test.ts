import { expect, test } from 'vitest';
import { createOutputI18n } from '../outputI18n';
import { translateSectionLabel } from './sectionLabel';

const t = createOutputI18n('en').getFixedT(null, 'output');

test.each([
  ['Verse 2', 'es', 'Estrofa 2'],
  ['Estrofa 1', 'pt', 'Estrofe 1'],
  ['Children’s verse', 'es', 'Children’s verse'],
  ['Estrofa 1', 'ko', 'Estrofa 1'],
  ['Estrofa 1', '', 'Estrofa 1'],
])('the label "%s" read in "%s" is "%s"', (label, language, expected) => {
  expect(translateSectionLabel({ label, sectionType: 'verse' }, language, t)).toBe(expected);
});
