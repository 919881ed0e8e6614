import { expect, test } from 'vitest';
import { formatClock } from './clock';
import { formatDuration, readTimer, readTimerRun } from './timers';

const startedAt = '2026-01-04T10:00:00Z';
const countdown = {
  timerId: 'a',
  startedAt,
  pausedRemaining: null,
  mode: 'down',
  durationSec: 300,
};
const getTimeAfter = seconds => Date.parse(startedAt) + seconds * 1000;

test.each([
  [5, '0:05'],
  [761, '12:41'],
  [3845, '1:04:05'],
])('formats %i seconds as %s', (totalSec, expected) => {
  expect(formatDuration(totalSec)).toBe(expected);
});

test('reaches zero only when the countdown ends', () => {
  expect(readTimerRun(countdown, getTimeAfter(299.5)).text).toBe('0:01');
});

test('stops at zero for the congregation and continues as overtime', () => {
  expect(readTimerRun(countdown, getTimeAfter(312))).toMatchObject({
    text: '0:00',
    overtimeText: '+0:12',
    isOvertime: true,
  });
});

test('holds a paused timer', () => {
  expect(readTimerRun({ ...countdown, pausedRemaining: 90 }, getTimeAfter(999)).text).toBe('1:30');
});

test('counts up from zero', () => {
  expect(readTimerRun({ ...countdown, mode: 'up' }, getTimeAfter(65.9)).text).toBe('1:05');
});

test('shows the full duration while another timer is running', () => {
  const timer = { id: 'b', mode: 'down', durationSec: 60, targetTime: null };

  expect(readTimer(timer, countdown, getTimeAfter(10)).text).toBe('1:00');
});

test('shows the clock in the time zone of the room', () => {
  expect(formatClock(getTimeAfter(0), 'America/New_York', 'en-US')).toEqual({
    time: '5:00',
    dayPeriod: 'AM',
  });
});

test('uses the time zone of the device when it does not know the zone of the room', () => {
  expect(formatClock(0, 'Unknown/Zone', 'en-GB')).toEqual(formatClock(0, undefined, 'en-GB'));
});
