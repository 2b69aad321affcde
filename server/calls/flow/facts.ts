// The Call that a flow amounts to so far.
import type { CallState } from '@/shared/model';
import type { CallFacts } from '../contract';
import type { Flow } from './state';

export type FlowFacts = Omit<CallFacts, 'workspaceId' | 'numberId' | 'providerCallId' | 'timeline'>;

export const secondsOf = (ms: number) => Math.max(0, Math.round(ms / 1000));

function stateOf({ stage, answeredAt, ending, voicemailMs, setup }: Flow): CallState {
  if (stage.name !== 'over')
    return answeredAt !== null ? 'in_progress' : stage.name === 'voicemail' ? 'missed' : 'ringing';
  if (voicemailMs !== null) return 'voicemail';
  if (answeredAt !== null) return 'completed';
  const ourSideFailed =
    ending === 'blocked' || ending === 'cap_reached' || ending === 'connection_lost' || ending === 'server_stopped';
  const failed =
    ending === 'carrier_failure' || ending === 'invalid_number' || (ourSideFailed && setup.direction === 'outbound');
  return failed ? 'failed' : 'missed';
}

/** The talk time of a call that is still going runs up to `now`. */
export function factsOf(flow: Flow, now: number): FlowFacts {
  const { setup, serving, answeredAt, endedAt, voicemailMs } = flow;
  const durationSec = answeredAt === null || endedAt === null ? 0 : secondsOf(endedAt - answeredAt);
  let creditedMs = 0;
  const members = Object.entries(flow.parts).map(([memberId, { talked, talkMs }]) => {
    const running = serving?.memberId === memberId && serving.since !== null ? now - serving.since : 0;
    // Rounding the running total keeps the shares adding up to the whole.
    const before = secondsOf(creditedMs);
    creditedMs += talkMs + running;
    return { memberId, talked, talkSec: secondsOf(creditedMs) - before };
  });
  return {
    id: setup.id,
    memberId: serving?.memberId ?? null,
    colleagueId: setup.colleagueId,
    direction: setup.direction,
    remote: setup.remote,
    state: stateOf(flow),
    ending: flow.ending,
    startedAt: new Date(flow.startedAt).toISOString(),
    answeredAt: answeredAt === null ? null : new Date(answeredAt).toISOString(),
    endedAt: endedAt === null ? null : new Date(endedAt).toISOString(),
    durationSec,
    leg: serving?.leg ?? 'app',
    voicemailSec: voicemailMs === null ? null : secondsOf(voicemailMs),
    recorded: flow.recorded,
    members,
  };
}
