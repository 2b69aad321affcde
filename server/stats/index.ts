// Daily figures for the team dashboard.
import { and, between, eq, gt, inArray } from 'drizzle-orm';
import type { statEndpoints } from '@/shared/api/stats';
import { NO_FIGURES } from '@/shared/figures';
import { dateIn } from '@/shared/hours';
import type { Handlers } from '../http/handlers';
import type { Platform } from '../platform';
import { dailyStats } from './tables';
import { countInZone } from './tally';

const DAY_MS = 86_400_000;

const daysBefore = (date: string, days: number) => dateIn('UTC', Date.parse(date) - days * DAY_MS);

export function startStats({ db, clock }: Platform) {
  const handlers: Handlers<typeof statEndpoints> = {
    'GET /stats': async ({ actor, query: { days, memberId } }) => {
      const { workspace } = actor.office;
      await countInZone(db, workspace);
      const today = dateIn(workspace.timeZone, clock.now());
      const rows = await db
        .select()
        .from(dailyStats)
        .where(
          and(
            eq(dailyStats.workspaceId, workspace.id),
            between(dailyStats.date, daysBefore(today, days - 1), today),
            gt(dailyStats.calls, 0),
            memberId ? inArray(dailyStats.subjectId, [memberId, workspace.id]) : undefined,
          ),
        )
        .orderBy(dailyStats.date, dailyStats.subjectId);

      const dates = Array.from({ length: days }, (_, index) => daysBefore(today, days - 1 - index));
      const team = new Map(dates.map((date) => [date, { date, ...NO_FIGURES }]));
      const items = [];
      for (const { workspaceId, subjectId, ...day } of rows) {
        if (subjectId === workspaceId) team.set(day.date, day);
        else items.push({ memberId: subjectId, ...day });
      }
      return { items, next: null, today, team: [...team.values()] };
    },
  };
  return { handlers };
}
