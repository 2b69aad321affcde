// The call log: what live calls write to it and ask of it, and who is told.
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Call } from '@/shared/model';
import type { CallFacts, CallLog } from '../calls/contract';
import { matchContact } from '../contacts/match';
import type { Platform } from '../platform';
import { whoMissed } from './missed';
import { readCalls } from './reading';
import { callLogHandlers } from './routes';
import { storeCalls } from './store';
import { calls } from './tables';

const VOICEMAIL_AT_ONCE = 20;

export function startCallLog(platform: Platform) {
  const { db, events, directory, log } = platform;
  const listeners: Parameters<CallLog['onStateChange']>[0][] = [];
  let caughtUp: Parameters<CallLog['beforeRead']>[0] | undefined;

  function announce(call: Call, facts?: CallFacts): void {
    const talkers = facts?.members.filter(({ talked }) => talked).map(({ memberId }) => memberId) ?? [];
    const memberIds = [call.memberId, call.colleagueId, ...talkers].filter((id) => id !== null);
    events.emit(call.workspaceId, { to: 'number', numberId: call.numberId, memberIds }, { type: 'call.state', call });
  }

  function stateChanged(call: Call, before: Call['state'] | null, facts: CallFacts): void {
    const memberIds = whoMissed(directory, facts);
    if (memberIds.length > 0)
      events.emit(call.workspaceId, { to: 'members', memberIds }, { type: 'call.missed', call });
    for (const listener of listeners) {
      try {
        listener(call, before, facts);
      } catch (error) {
        log.error({ err: error, callId: call.id }, 'A listener of the call log failed');
      }
    }
  }

  const onNumbers = (workspaceId: string, numberIds: string[]) =>
    and(eq(calls.workspaceId, workspaceId), inArray(calls.numberId, numberIds));

  const callLog: CallLog = {
    async store(batch) {
      const latest = new Map(batch.map((facts) => [facts.id, facts]));
      if (latest.size === 0) return;
      const stored = await storeCalls(db, [...latest.values()]);
      const counted = new Set<string>();
      for (const call of stored.calls.reverse()) {
        const facts = latest.get(call.id);
        const before = stored.statesBefore.get(call.id) ?? null;
        announce(call, facts);
        if (!facts || before === call.state) continue;
        stateChanged(call, before, facts);
        if (call.state !== 'ringing' && call.state !== 'in_progress') counted.add(call.workspaceId);
      }
      for (const id of counted) events.emit(id, { to: 'managers' }, { type: 'changed', topic: 'stats' });
    },

    onStateChange: (listener) => void listeners.push(listener),

    beforeRead: (wait) => void (caughtUp = wait),

    matchContact: (workspaceId, remote) => matchContact(db, workspaceId, remote),

    async lastMissed(workspaceId, numberIds) {
      const open = and(eq(calls.kind, 'missed'), isNull(calls.returnedBy), sql`${calls.remote} like '+%'`);
      const [call] = await readCalls(db, and(onNumbers(workspaceId, numberIds), open), 1);
      return call?.remote ?? null;
    },

    newVoicemail: (workspaceId, numberIds) =>
      db
        .select({ callId: calls.id, remote: calls.remote })
        .from(calls)
        .where(and(onNumbers(workspaceId, numberIds), eq(calls.state, 'voicemail'), isNull(calls.voicemailHeardBy)))
        .orderBy(calls.startedAt)
        .limit(VOICEMAIL_AT_ONCE),

    async markHeard(callId, memberId) {
      await db
        .update(calls)
        .set({ voicemailHeardBy: memberId })
        .where(and(eq(calls.id, callId), isNull(calls.voicemailHeardBy)));
      for (const call of await readCalls(db, eq(calls.id, callId))) announce(call);
    },
  };

  return { callLog, handlers: callLogHandlers(platform, announce, async (callId) => caughtUp?.(callId)) };
}
