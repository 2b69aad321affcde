// Turns daily figures into what the dashboard shows.
import type { Reply } from '@/shared/api';
import type { TeamDay } from '@/shared/api/stats';
import { NO_FIGURES } from '@/shared/figures';
import type { Member, MemberStatus } from '@/shared/model';

export const RANGES = [7, 14, 30].map((days) => ({ value: days, label: `${days} days` }));

const STATUS_ORDER: MemberStatus[] = ['on_call', 'available', 'away', 'offline'];

/** A member whom no device or phone can reach is offline, whatever they chose. */
export const liveStatus = ({ status, appReachable, forwardPhone }: Member): MemberStatus =>
  status === 'on_call' || appReachable || forwardPhone ? status : 'offline';

export const statusCounts = (members: Member[]) =>
  STATUS_ORDER.map((status) => ({ status, count: members.filter((member) => liveStatus(member) === status).length }));

/** One entry for every day of the range, oldest first. */
export function daysOf({ items, team }: Reply<'GET /stats'>, memberId: string): TeamDay[] {
  const own = new Map(items.filter((day) => day.memberId === memberId).map((day) => [day.date, day]));
  return team.map(({ date }) => own.get(date) ?? { date, ...NO_FIGURES });
}

export function talkTime(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  if (minutes === 0) return `${seconds}s`;
  return minutes < 60 ? `${minutes}m ${seconds % 60}s` : `${Math.floor(minutes / 60)}h ${minutes % 60}m`;
}

/** The top of a chart's scale: a round figure whose half is a whole number too. */
export function scaleFor(highest: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(highest)));
  const steps = [1, 2, 3, 4, 6, 8, 10].map((step) => step * magnitude);
  return steps.find((top) => top >= highest && top % 2 === 0) ?? highest;
}
