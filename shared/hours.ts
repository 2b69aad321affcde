// Whether a number is within its business hours.
import { TZDate } from '@date-fns/tz';
import type { BusinessHours } from './model';

const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export function isOpen(hours: BusinessHours | null, at: number): boolean {
  if (!hours) return true;
  const local = new TZDate(at, hours.tz);
  const today = local.getDay();
  const minute = local.getHours() * 60 + local.getMinutes();
  return hours.days.some(({ dow, open, close }) => {
    const [opens, closes] = [minuteOfDay(open), minuteOfDay(close)];
    if (opens < closes) return dow === today && minute >= opens && minute < closes;
    return (dow === today && minute >= opens) || ((dow + 1) % 7 === today && minute < closes);
  });
}

/** The date, as yyyy-mm-dd, on the wall of a time zone. */
export const dateIn = (timeZone: string, at: number): string => new TZDate(at, timeZone).toISOString().slice(0, 10);

/** The zone's usual spelling, or null for a name that is not a zone. Bare offsets are refused: they ignore summer time. */
export function knownTimeZone(name: string): string | null {
  if (!/^[a-z]/i.test(name)) return null;
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
