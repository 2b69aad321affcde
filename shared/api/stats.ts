// Endpoints for daily figures.
import { z } from 'zod';
import type { DailyStat } from '../model';
import type { EndpointTable } from './endpoint';
import { dailyStatRecord, id, pageOf, record } from './records';

export type TeamDay = Omit<DailyStat, 'memberId'>;

export const statEndpoints = {
  'GET /stats': {
    summary: "Get daily figures for each member and for the team, in the workspace's time zone",
    access: 'manager',
    query: z.object({
      /** How many days, ending with today. */
      days: z.coerce.number().int().min(1).max(366).default(7),
      memberId: id.optional(),
    }),
    reply: pageOf(dailyStatRecord).extend({
      today: z.string(),
      /** One entry for every day, oldest first. A call counts once here, however many members had a part in it. */
      team: z.array(record<TeamDay>('TeamDay')),
    }),
  },
} as const satisfies EndpointTable;
