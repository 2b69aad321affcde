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
