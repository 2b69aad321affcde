// Business hours as a week that can be edited and summed up.
import type { BusinessHours } from '@/shared/model';

export type Period = BusinessHours['days'][number];

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const WEEK = [1, 2, 3, 4, 5, 6, 0].map((dow) => ({ dow, name: DAY_NAMES[dow] ?? '' }));

export const officeWeek = (tz: string): BusinessHours => ({
  tz,
  days: [1, 2, 3, 4, 5].map((dow) => ({ dow, open: '09:00', close: '17:00' })),
});

/** A day that is opened takes the times of the day that was opened last. */
export function withDay(hours: BusinessHours, dow: number, open: boolean): BusinessHours {
  const others = hours.days.filter((period) => period.dow !== dow);
  return { ...hours, days: open ? [...others, { open: '09:00', close: '17:00', ...others.at(-1), dow }] : others };
}

export const withTimes = (hours: BusinessHours, period: Period, times: Partial<Period>): BusinessHours => ({
  ...hours,
  days: hours.days.map((other) => (other === period ? { ...period, ...times } : other)),
});

export function periodRemark({ open, close }: Period): string | null {
  if (open === close) return 'Open for 24 hours';
  return close < open && close !== '00:00' ? 'Closes the next day' : null;
}

/** Joins neighbouring days with the same times, as in "Mon–Fri 09:00–17:00". */
export function summaryOf(hours: BusinessHours): string {
  const runs: { first: string; last: string; times: string }[] = [];
  for (const { dow, name } of WEEK) {
    const periods = hours.days.filter((period) => period.dow === dow);
    const times = periods.map(({ open, close }) => `${open}–${close}`).join(' and ');
    const day = name.slice(0, 3);
    const run = runs.at(-1);
    if (run?.times === times) run.last = day;
    else runs.push({ first: day, last: day, times });
  }
  const open = runs.filter(({ times }) => times);
  const lines = open.map(({ first, last, times }) => `${first === last ? first : `${first}–${last}`} ${times}`);
  return lines.join(', ') || 'Closed all week';
}
