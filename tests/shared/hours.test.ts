import { expect, test } from 'vitest';
import { dateIn, isOpen, knownTimeZone } from '@/shared/hours';

const london = (...days: [number, string, string][]) => ({
  tz: 'Europe/London',
  days: days.map(([dow, open, close]) => ({ dow, open, close })),
});
const openAt = (hours: ReturnType<typeof london> | null, ...times: string[]) =>
  times.map((time) => isOpen(hours, Date.parse(`2027-${time}Z`)));

test('opening time follows daylight saving', () => {
  const hours = london([5, '09:00', '17:00'], [1, '09:00', '17:00']);
  expect(openAt(hours, '03-26T08:59', '03-26T09:00', '03-26T16:59', '03-26T17:00')).toEqual([false, true, true, false]);
  expect(openAt(hours, '03-29T07:59', '03-29T08:00', '03-29T16:00')).toEqual([false, true, false]);
});

test('a night shift runs into the next day, and over the end of the week', () => {
  const friday = london([5, '22:00', '06:00']);
  expect(openAt(friday, '01-08T02:00', '01-08T22:00', '01-09T02:00', '01-09T06:00')).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(openAt(london([6, '22:00', '06:00']), '01-10T05:59', '01-10T22:00')).toEqual([true, false]);
});

test('a day may have a break, or last from midnight to midnight', () => {
  const hours = london([1, '09:00', '12:00'], [1, '13:00', '17:00'], [2, '00:00', '00:00']);
  expect(openAt(hours, '01-04T12:30', '01-04T13:00', '01-05T23:59', '01-06T00:00')).toEqual([false, true, true, false]);
});

test('no hours means always open, and no days means always closed', () => {
  expect([...openAt(null, '01-03T03:00'), ...openAt(london(), '01-04T12:00')]).toEqual([true, false]);
});

test("a date is the one on the zone's own wall", () => {
  const at = Date.parse('2027-01-06T23:30Z');
  expect([dateIn('Asia/Tokyo', at), dateIn('America/Lima', at)]).toEqual(['2027-01-07', '2027-01-06']);
  expect(['europe/london', 'London', '+01:00'].map(knownTimeZone)).toEqual(['Europe/London', null, null]);
});
