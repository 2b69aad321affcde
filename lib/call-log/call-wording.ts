// How a logged call is named, marked and timed.
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Call, CallEnding } from '@/shared/model';
import { showNumber } from '@/shared/phone';

/** As a timer shows it: 0:07, 12:34 or 1:02:03. */
export function clockOf(totalSeconds: number): string {
  const whole = Math.max(0, Math.floor(totalSeconds));
  const two = (value: number) => String(value).padStart(2, '0');
  const [hours, minutes, seconds] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60, whole % 60];
  return hours > 0 ? `${hours}:${two(minutes)}:${two(seconds)}` : `${minutes}:${two(seconds)}`;
}

export function dayOf(at: string): string {
  if (isToday(at)) return 'Today';
  if (isYesterday(at)) return 'Yesterday';
  return format(at, isThisYear(at) ? 'EEEE d MMMM' : 'd MMMM yyyy');
}

export const timeOf = (at: string): string => format(at, 'HH:mm');

/** The colleague at the other end, from this member's side. */
export const colleagueOf = (call: Call, meId: string): string | null =>
  call.colleagueId === meId ? call.memberId : call.colleagueId;

export function partyOf(call: Call, meId: string, nameOf: (id: string | null) => string): string {
  return call.colleagueId ? nameOf(colleagueOf(call, meId)) : (call.contactName ?? showNumber(call.remote));
}

export interface CallMark {
  label: string;
  icon: IconName;
  tone: Tone;
  missed: boolean;
}

const UNANSWERED: Partial<Record<CallEnding, string>> = {
  busy: 'Busy',
  cancelled: 'Cancelled',
  hung_up: 'Cancelled',
  declined: 'Declined',
  invalid_number: 'Not in service',
  blocked: 'Not allowed',
};

export function markOf(call: Call, meId: string): CallMark {
  const inbound = call.direction === 'inbound' || call.colleagueId === meId;
  const plain: CallMark = inbound
    ? { label: 'Inbound', icon: 'call-received', tone: 'success', missed: false }
    : { label: 'Outbound', icon: 'call-made', tone: 'primary', missed: false };
  const why = call.ending && UNANSWERED[call.ending];
  switch (call.state) {
    case 'ringing':
      return { ...plain, label: 'Ringing' };
    case 'in_progress':
      return { ...plain, label: 'In progress', icon: 'phone-in-talk' };
    case 'completed':
      return plain;
    case 'missed':
      return inbound
        ? { label: 'Missed', icon: 'call-missed', tone: 'danger', missed: true }
        : { ...plain, label: why ?? 'No answer', tone: 'neutral' };
    case 'voicemail':
      return { label: 'Voicemail', icon: 'voicemail', tone: 'danger', missed: true };
    case 'failed':
      return { ...plain, label: why ?? 'Failed', icon: 'error', tone: 'warning' };
  }
}

/** The log's rows: each day's caption, then its calls. */
export function withDays(calls: Call[]): (Call | string)[] {
  let last = '';
  return calls.flatMap((call) => {
    const day = new Date(call.startedAt).toDateString();
    const rows = day === last ? [call] : [dayOf(call.startedAt), call];
    last = day;
    return rows;
  });
}
