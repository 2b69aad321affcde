// The main stage of a call: reaching the other party, connecting the two sides, and crediting who talks.
import type { CallEnding } from '@/shared/model';
import type { SipEnding } from '../../carrier/sip/contract';
import { type Context, due, holderOf, isFlowing, note, partOf, seatsOf, SECOND } from './context';
import { endCall, stopServing } from './ending';
import { addLeg, answerLeg, say, words } from './legs';
import { huntMember } from './ring-plan';
import { promoteColleague, settleHunt, watchHolder } from './seats';
import type { Leg } from './state';

/** How long an app that places a call has to bring audio. */
export const FIRST_AUDIO_MS = 10 * SECOND;
const FAR_RINGS_MS = 120 * SECOND;

export function settleConversation(context: Context): void {
  const { flow } = context;
  for (const [name] of seatsOf(flow)) {
    // Each rule may replace the seat or end the call, so the seat is looked up afresh.
    const holder = holderOf(flow, name);
    const seat = flow.seats[name];
    if (seat && holder) watchHolder(context, name, seat, holder);
    const hunted = flow.seats[name];
    if (hunted?.hunt) settleHunt(context, name, hunted, hunted.hunt);
  }
  const near = holderOf(flow, 'near');
  if (flow.stage.name !== 'call' || !near?.memberId || near.kind === 'outside') return;
  if (flow.seats.consult?.handOver && holderOf(flow, 'consult')) {
    return promoteColleague(context, { memberId: near.memberId, leg: near.kind });
  }
  if (!flow.farReached) return reachFar(context, near);
  const far = holderOf(flow, 'far');
  if (far && flow.setup.direction === 'inbound') answerLeg(context, far);
  if (far?.state === 'connected') connect(context, near, far);
  else if (flow.serving) flow.serving.leg = near.kind;
}

function reachFar(context: Context, near: Leg): void {
  const { flow, world, effects } = context;
  const { colleagueId, remote, waitForAudio } = flow.setup;
  if (waitForAudio && near.kind === 'app' && !isFlowing(flow, near)) {
    if (due(context, near.startedAt + FIRST_AUDIO_MS)) endCall(context, 'connection_lost');
    return;
  }
  flow.farReached = true;
  if (colleagueId) {
    flow.seats.far.hunt = huntMember(context, colleagueId, 'colleague', null);
  } else if (remote) {
    const leg = addLeg(context, { kind: 'outside', seat: 'far', memberId: null, until: world.now + FAR_RINGS_MS });
    flow.seats.far.legId = leg.id;
    effects.push({ type: 'dial', legId: leg.id, to: remote, forwardedTo: null });
  }
}

function connect(context: Context, near: Leg, far: Leg): void {
  const { flow, world } = context;
  if (!near.memberId || near.kind === 'outside') return;
  if (flow.answeredAt === null) {
    flow.answeredAt = world.now;
    note(context, { type: 'connected' });
    if (flow.setup.record) {
      flow.recording = 'announcing';
      for (const leg of [near, far]) say(context, leg, words('recorded'));
    }
  }
  if (flow.recording === 'announcing' && !far.sound) {
    flow.recording = 'on';
    flow.recorded = true;
    note(context, { type: 'recording' });
  }
  if (flow.serving?.memberId !== near.memberId) stopServing(context);
  flow.serving = { memberId: near.memberId, leg: near.kind, since: flow.serving?.since ?? world.now };
  for (const { memberId } of [near, far]) if (memberId) partOf(flow, memberId).talked = true;
}

export function outsidePartyLeft(context: Context, how: SipEnding): void {
  const talked = context.flow.answeredAt !== null;
  const ending: CallEnding = how !== 'hung_up' ? how : talked ? 'remote_hung_up' : 'cancelled';
  endCall(context, ending);
}
