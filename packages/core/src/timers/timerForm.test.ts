import { expect, test } from 'vitest';
import { createOperatorI18n } from '../i18n';
import { buildTimer } from '../testing';
import { buildTimerRecord, createTimerSchema, getTimerFormValues } from './timerForm';

const schema = createTimerSchema(createOperatorI18n('en').getFixedT('en', ['timers', 'media']));

function listInvalidFields(changes) {
  const { error } = schema.safeParse({ ...getTimerFormValues(buildTimer()), ...changes });
  return error?.issues.flatMap(issue => issue.path) ?? [];
}

test.each([{ durationSec: 305 }, { mode: 'up', durationSec: 5400 }, { targetTime: '09:05' }])(
  'saves an unedited timer with %j unchanged',
  fields => {
    const timer = buildTimer(fields);

    expect(buildTimerRecord(timer.id, getTimerFormValues(timer))).toEqual(timer);
  },
);

test.each([
  [{ label: ' ' }, 'label'],
  [{ minutes: '', seconds: '0' }, 'minutes'],
  [{ minutes: '1440', seconds: '1' }, 'minutes'],
  [{ minutes: '2.5' }, 'minutes'],
  [{ seconds: '60' }, 'seconds'],
  [{ type: 'target', targetHour: '24' }, 'targetHour'],
  [{ type: 'target', targetHour: '' }, 'targetHour'],
])('reports %j beside the field %s', (changes, expected) => {
  expect(listInvalidFields(changes)).toEqual([expected]);
});

test('ignores the fields that the selected type hides', () => {
  expect(listInvalidFields({ type: 'target', minutes: 'five' })).toEqual([]);
});
