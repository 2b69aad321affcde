// Endpoints for past calls: the log, ratings and recordings.
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { callDetailRecord, callRecord, id, pageOf, paging } from './records';

export const callLogEndpoints = {
  'GET /calls': {
    summary: 'List calls, newest first',
    access: 'member',
    query: paging.extend({
      /** `unrated` is the member's own-phone calls of the last day that still await Rate & note. */
      filter: z.enum(['all', 'missed', 'inbound', 'outbound', 'unrated']).default('all'),
      /** Only the calls that count in this member's figures, and their calls with colleagues. */
      memberId: id.optional(),
    }),
    reply: pageOf(callRecord),
  },
  'GET /calls/:id': { summary: 'Get a call with its timeline', access: 'member', reply: callDetailRecord },
  'PATCH /calls/:id': {
    summary: 'Rate or tag a call, or mark its voicemail as heard',
    access: 'member',
    body: z
      .object({
        rating: z.int('A rating is a whole number from 1 to 5.').min(1).max(5),
        disposition: z.string().trim().max(50).nullable(),
        voicemailHeard: z.literal(true),
      })
      .partial(),
    reply: callDetailRecord,
  },
  'POST /calls/:id/playback': {
    summary: "Get short-lived links from which a player can stream a call's audio",
    access: 'member',
    reply: z.object({ recording: z.string().nullable(), voicemail: z.string().nullable() }),
  },
  'GET /calls/:id/recording': { summary: "Download a call's recording as WAV", access: 'member' },
  'GET /calls/:id/voicemail': { summary: "Download a call's voicemail as WAV", access: 'member' },
  'GET /audio': {
    summary: 'Stream audio from a playback link, which lasts 15 minutes',
    access: 'public',
    query: z.object({ pass: z.string().max(1000) }),
  },
} as const satisfies EndpointTable;
