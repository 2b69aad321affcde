import { expect, test } from 'vitest';
import { liveStatus, scaleFor, talkTime } from '@/lib/dashboard/figures';
import { reachWarning, whoRings } from '@/lib/numbers/reach';
import { timeZoneOptions } from '@/lib/numbers/time-zones';
import { officeWeek, summaryOf, withDay } from '@/lib/numbers/week';
import { knownTimeZone } from '@/shared/hours';
import type { Member, PhoneNumber } from '@/shared/model';

const unreachable = {
  id: 'a',
  status: 'available',
  chosenStatus: 'available',
  appReachable: false,
  forwardPhone: null,
  forwardMode: null,
} as Member;
const forwardPhone = '+447700900123';

test.each([
  ['app_then_phone', {}, false],
  ['app_then_phone', { forwardPhone }, true],
  ['app', { forwardPhone }, false],
  ['app', { forwardPhone, forwardMode: 'phone' }, true],
  ['phone', { appReachable: true }, true],
  ['phone', { forwardPhone, chosenStatus: 'away' }, false],
])('in mode %s, whether %j rings is %s', (forwardMode, differences, rings) => {
  const number = { state: 'active', voice: true, assignees: ['a'], forwardMode } as PhoneNumber;
  const reach = whoRings(number, [{ ...unreachable, ...differences } as Member]);
  expect(reachWarning(number, reach)).toBe(rings ? null : 'Nobody can be reached');
});

test('the dashboard shows a member whom nothing can reach as offline', () => {
  expect([unreachable, { ...unreachable, forwardPhone }].map(liveStatus)).toEqual(['offline', 'available']);
});

test('a week is summed up in runs of days', () => {
  const week = withDay(withDay(officeWeek('UTC'), 3, false), 0, true);
  expect(summaryOf(week)).toBe('Mon–Tue 09:00–17:00, Thu–Fri 09:00–17:00, Sun 09:00–17:00');
  expect(summaryOf({ tz: 'UTC', days: [] })).toBe('Closed all week');
});

test('every time zone on offer is one that the server knows', () => {
  expect(timeZoneOptions().filter(({ value }) => !knownTimeZone(value))).toEqual([]);
});

test('talk time and the chart scale read well', () => {
  expect([0, 59, 61, 3725].map(talkTime)).toEqual(['0s', '59s', '1m 1s', '1h 2m']);
  expect([0, 1, 3, 9, 11, 250, 1000].map(scaleFor)).toEqual([2, 2, 4, 10, 20, 300, 1000]);
});
