// The endpoints of the call log.
import { eq } from 'drizzle-orm';
import type { callLogEndpoints } from '@/shared/api/call-log';
import type { Call, CallDetail } from '@/shared/model';
import { notFound } from '../http/api-error';
import type { Actor, Handlers } from '../http/handlers';
import type { Platform } from '../platform';
import { changeCalls } from '../stats/tally';
import { createAudio } from './audio';
import { listCalls } from './listing';
import { lateRefusal, reviewRefusal } from './rating';
import { visibleCall } from './reading';
import { calls } from './tables';

export function callLogHandlers(
  platform: Platform,
  announce: (call: Call) => void,
  caughtUp: (callId: string) => Promise<unknown>,
): Handlers<typeof callLogEndpoints> {
  const { db, clock, events } = platform;
  const audio = createAudio(platform);

  async function detailOf(actor: Actor, id: string): Promise<CallDetail> {
    const found = await visibleCall(db, actor, id);
    const rateable = !reviewRefusal(found, actor.member) && !lateRefusal(found.call, clock.now());
    return { ...found.call, timeline: found.timeline, rateable };
  }

  return {
    'GET /calls': ({ actor, query }) => listCalls(db, actor, query, clock.now()),

    'GET /calls/:id': async ({ actor, params }) => {
      await caughtUp(params.id);
      return detailOf(actor, params.id);
    },

    'PATCH /calls/:id': async ({ actor, params: { id }, body: { rating, disposition, voicemailHeard } }) => {
      const { member } = actor;
      const { workspaceId } = member;
      await changeCalls(db, [{ id, workspaceId }], async (tx) => {
        const found = await visibleCall(tx, actor, id);
        const { call } = found;
        const rates = rating !== undefined && rating !== call.rating;
        const refusal =
          (rates || disposition !== undefined ? reviewRefusal(found, member) : null) ??
          (rates ? lateRefusal(call, clock.now()) : null);
        if (refusal) throw refusal;
        await tx
          .update(calls)
          .set({
            rating,
            ratedAt: rates && !call.ratedAt ? new Date(clock.now()) : undefined,
            disposition: disposition === '' ? null : disposition,
            voicemailHeardBy: call.voicemailHeardBy ?? (voicemailHeard && call.voicemailUrl ? member.id : null),
          })
          .where(eq(calls.id, id));
      });
      const detail = await detailOf(actor, id);
      const { timeline, rateable, ...call } = detail;
      announce(call);
      if (rating !== undefined) events.emit(workspaceId, { to: 'managers' }, { type: 'changed', topic: 'stats' });
      return detail;
    },

    'POST /calls/:id/playback': async ({ actor, params }) => {
      const { call } = await visibleCall(db, actor, params.id);
      return {
        recording: call.recordingUrl && (await audio.link(actor, 'recording', call.id)),
        voicemail: call.voicemailUrl && (await audio.link(actor, 'voicemail', call.id)),
      };
    },

    'GET /calls/:id/recording': async ({ actor, params, response }) => {
      const { call } = await visibleCall(db, actor, params.id);
      if (!call.recordingUrl) throw notFound('recording');
      await audio.send(response, 'recording', call.id);
    },

    'GET /calls/:id/voicemail': async ({ actor, params, response }) => {
      const { call } = await visibleCall(db, actor, params.id);
      if (!call.voicemailUrl) throw notFound('voicemail');
      await audio.send(response, 'voicemail', call.id);
    },

    'GET /audio': ({ query, response }) => audio.follow(response, query.pass),
  };
}
