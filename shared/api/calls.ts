// Endpoints that start and control live calls.
import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { callRecord, id, liveCallRecord, mediaGrantRecord } from './records';

const clientId = z.string().min(1).max(64);
const on = z.boolean().default(true);

const mediaOffer = z.object({
  /** From `POST /calls/token`. */
  token: z.string().max(2000),
  clientId,
  /** Names one peer connection. Repeating an offer under the same name gives the same answer. */
  sessionId: z.string().min(1).max(64),
  sdp: z.string().max(20_000),
  codec: z.enum(['g711', 'opus']).default('g711'),
});

const placing = z.object({
  /** From `POST /calls/drafts`: the call keeps that id and its open media session, and a repeat is harmless. */
  draftId: id.optional(),
  clientId: clientId.optional(),
});

const callAction = z.discriminatedUnion('action', [
  z.object({ action: z.literal('acknowledge'), clientId: clientId.optional() }),
  z.object({ action: z.literal('answer'), clientId: clientId.optional() }),
  z.object({ action: z.literal('decline') }),
  z.object({ action: z.literal('hangup') }),
  z.object({ action: z.literal('mute'), on }),
  /** `interrupted`: the phone has given its audio to another call, so the app will send none for a while. */
  z.object({ action: z.literal('hold'), on, interrupted: z.boolean().optional() }),
  z.object({
    action: z.literal('dtmf'),
    digits: z.string().regex(/^[0-9A-D*#]{1,32}$/, 'Send 1 to 32 of 0-9, *, # and A-D.'),
    /** Makes a repeat harmless. */
    key: z.string().max(64).optional(),
  }),
  z.object({ action: z.literal('transfer'), memberId: id, consult: z.boolean().default(false) }),
  z.object({ action: z.literal('complete_transfer') }),
  z.object({ action: z.literal('cancel_transfer') }),
  z.object({ action: z.literal('move'), to: z.enum(['app', 'phone']), clientId: clientId.optional() }),
]);
export type CallAction = z.output<typeof callAction>;

export const callEndpoints = {
  'POST /calls/token': {
    summary: 'Get a short-lived media token and the ICE servers',
    access: 'member',
    reply: mediaGrantRecord,
    socket: true,
  },
  'POST /calls/drafts': {
    summary: 'Open a media session while the member is still dialling. It lapses after two minutes',
    access: 'member',
    body: mediaOffer,
    reply: z.object({ id, sdp: z.string() }),
    socket: true,
  },
  'POST /calls/:id/media': {
    summary: 'Open or replace the media session of a call or a draft',
    access: 'member',
    body: mediaOffer,
    reply: z.object({ sdp: z.string() }),
    socket: true,
  },
  'POST /calls': {
    summary: "Call a number, from the app or by ringing the member's own phone first",
    access: 'member',
    body: placing.extend({
      numberId: z.string().max(64).default(''),
      remote: z.string().max(100),
      leg: z.enum(['app', 'phone']).default('app'),
    }),
    reply: callRecord,
    socket: true,
  },
  'POST /calls/colleague': {
    summary: 'Call a colleague without the trunk',
    access: 'member',
    body: placing.extend({ memberId: id }),
    reply: callRecord,
    socket: true,
  },
  'POST /calls/echo': {
    summary: 'Start an audio test that plays back what it hears',
    access: 'member',
    body: placing,
    reply: z.object({ id }),
    socket: true,
  },
  'POST /calls/greeting': {
    summary: "Start a call that records a number's voicemail greeting; hanging up saves it",
    access: 'admin',
    body: placing.extend({ numberId: id }),
    reply: z.object({ id }),
    socket: true,
  },
  'POST /calls/emergency': {
    summary: 'Tell the Admins of an emergency number that the app did not send to the trunk',
    access: 'member',
    body: z.object({ digits: z.string().regex(/^\d{2,6}$/), outcome: z.enum(['own_dialler', 'refused']) }),
  },
  'POST /calls/:id/actions': {
    summary: 'Act on a live call. Every action can be repeated safely',
    access: 'member',
    body: callAction,
    socket: true,
  },
  'GET /calls/live': {
    summary: 'List the calls that the member is part of now',
    access: 'member',
    reply: z.object({ items: z.array(liveCallRecord), next: z.null() }),
  },
} as const satisfies EndpointTable;
