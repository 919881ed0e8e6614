import { expect, test } from 'vitest';
import { createOperatorI18n } from '../i18n';
import { createMediaSchema, suggestTitle } from './mediaForm';

const schema = createMediaSchema(createOperatorI18n('en').getFixedT('en', 'media'));
const values = { title: 'Notices', fit: 'contain', notes: '' };

test.each(['', '1', ' 600 '])('accepts the auto-advance "%s"', autoAdvanceSec => {
  expect(schema.safeParse({ ...values, autoAdvanceSec }).success).toBe(true);
});

test.each(['0', '601', '1.5', '-3', '1e2', 'ten'])(
  'rejects the auto-advance "%s"',
  autoAdvanceSec => {
    expect(schema.safeParse({ ...values, autoAdvanceSec }).error.issues).toMatchObject([
      { message: 'Enter a number from 1 to 600.' },
    ]);
  },
);

test.each([
  ['Youth_camp-2027.mp4', 'Youth camp 2027'],
  ['3F2504E0-4F89-11D3-9A0C-0305E82C3301.jpg', ''],
  ['1000000123.jpg', ''],
])('suggests for %s the title "%s"', (fileName, expected) => {
  expect(suggestTitle(fileName)).toBe(expected);
});
