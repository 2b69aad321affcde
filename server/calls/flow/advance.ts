// The call flow's one entry for events: state and event in, state and effects out.
import type { LegEnding } from '@/shared/model';
import type { SipEnding } from '../../carrier/sip/contract';
import { STALL_MS } from '../../media/contract';
import { checkKey, checkPickedUp, finishSolo, phoneCheckFailed, settleCheck, settleSolo } from './checks';
import {
  type Context,
  copyOf,
  due,
  holderOf,
  isFlowing,
  legById,
  mediaIdOf,
  note,
  notify,
  partOf,
  seatsOf,
  SECOND,
} from './context';
import { act, type Seated } from './controls';
import { outsidePartyLeft, settleConversation } from './conversation';
import { endCall, settleVoicemail } from './ending';
import type { Effect, FlowEvent } from './events';
import { dropLeg, warnOfCap } from './legs';
import { confirmingKey, keysRanOut, phonePickedUp, talkingKey } from './own-phone';
import { menuKey, numberVetted, pinChecked, settleMenu, type Visit } from './phone-menu';
import { phoneFailed, takeClaim, turnOf } from './ring-plan';
import { carryOnWithout, endConsultation, leaveSeat, takeSeat } from './seats';
import type { Flow, Leg, World } from './state';

/** A SIP leg that should be sending audio and has sent none for this long is dead. */
export const DEAD_MEDIA_MS = 60 * SECOND;
const CAP_WARNING_MS = 60 * SECOND;

export interface Outcome {
  flow: Flow;
  effects: Effect[];
}

export function advance(flow: Flow, event: FlowEvent, world: World): Outcome {
  const context: Context = { flow: copyOf(flow), world, effects: [] };
  handle(context, event);
  return settle(context);
}

/** Applies the rules that follow from the state and the time, until none has anything left to do. */
export function settle(context: Context): Outcome {
  const { flow, effects } = context;
  let before: number;
  do {
    before = effects.length + flow.serial;
    flow.wakeAt = null;
    for (const leg of flow.legs) if (flow.legs.includes(leg)) settleLeg(context, leg);
    settleStage(context);
  } while (effects.length + flow.serial !== before);
  return { flow, effects };
}

export const isFinished = (flow: Flow): boolean => flow.stage.name === 'over' && flow.legs.length === 0;

function settleStage(context: Context): void {
  const { flow } = context;
  const { stage } = flow;
  const [near, far, visit] = [holderOf(flow, 'near'), holderOf(flow, 'far'), visitOf(flow)];
  switch (stage.name) {
    case 'call':
      return settleConversation(context);
    case 'voicemail':
      return far && settleVoicemail(context, stage, far);
    case 'menu':
      return visit && settleMenu(context, visit);
    case 'check':
      return settleCheck(context);
    case 'solo':
      return near && settleSolo(context, stage, near);
    case 'over':
      return;
  }
}

function settleLeg(context: Context, leg: Leg): void {
  const { flow } = context;
  if (leg.state === 'accepting' && isFlowing(flow, leg)) return takeSeat(context, leg);
  if (leg.state === 'leaving')
    return !leg.sound || due(context, leg.until) ? dropLeg(context, leg, 'hung_up') : undefined;
  if (leg.state === 'confirming' && !leg.sound) return loseContender(context, leg, 'no_key');
  if (due(context, leg.until)) {
    if (leg.kind === 'outside') return endCall(context, 'no_answer');
    return loseContender(
      context,
      leg,
      leg.state === 'accepting' ? 'no_audio' : leg.state === 'confirming' ? 'no_key' : 'no_answer',
    );
  }
  if (leg.state !== 'connected') return;
  if (due(context, leg.cutAt))
    return leg.seat === 'consult' ? endConsultation(context, true) : endCall(context, 'cap_reached', 'goodbye');
  if (leg.silentSince !== null && !leg.paused && due(context, leg.silentSince + DEAD_MEDIA_MS))
    return loseHolder(context, leg);
  const seated = seatedAt(flow, leg);
  if (!seated || leg.kind !== 'phone' || flow.stage.name !== 'call') return;
  if (due(context, leg.keysUntil)) keysRanOut(context, seated);
  else if (!leg.sound && !leg.keys) seated.seat.choosing = false;
}

function seatedAt(flow: Flow, holder: Leg): Seated | undefined {
  const seat = flow.seats[holder.seat];
  return seat?.legId === holder.id && holder.memberId ? { holder, seat, memberId: holder.memberId } : undefined;
}

function visitOf(flow: Flow): Visit | undefined {
  const leg = holderOf(flow, 'near');
  return flow.stage.name === 'menu' && leg?.memberId ? { menu: flow.stage, leg, memberId: leg.memberId } : undefined;
}

function loseContender(context: Context, leg: Leg, how: LegEnding): void {
  const turn = turnOf(context.flow.seats[leg.seat]?.hunt, leg.memberId);
  if (turn && leg.kind === 'phone') phoneFailed(context, turn, how);
  // The app rings again, but is no longer trusted to be in reach.
  if (turn && how === 'no_audio') turn.acknowledged = false;
  if (leg.kind === 'phone') phoneCheckFailed(context, how);
  dropLeg(context, leg, how);
}

/** A connected SIP leg failed, rather than hung up. */
function loseHolder(context: Context, leg: Leg): void {
  if (leg.kind === 'outside' || context.flow.stage.name !== 'call' || context.flow.answeredAt === null) {
    return endCall(context, 'connection_lost');
  }
  dropLeg(context, leg, 'connection_lost');
  carryOnWithout(context, leg.seat, leg.memberId);
}

const PHONE_ENDINGS: Record<SipEnding, LegEnding> = {
  hung_up: 'no_key',
  cancelled: 'cancelled',
  busy: 'busy',
  declined: 'declined',
  no_answer: 'no_answer',
  invalid_number: 'unreachable',
  carrier_failure: 'unreachable',
};

function legEnded(context: Context, leg: Leg, how: SipEnding): void {
  if (leg.state === 'leaving') return dropLeg(context, leg, 'hung_up');
  if (leg.kind === 'outside') return outsidePartyLeft(context, how);
  if (leg.state !== 'connected') return loseContender(context, leg, PHONE_ENDINGS[how]);
  return how === 'carrier_failure' ? loseHolder(context, leg) : leaveSeat(context, leg);
}

function digitPressed(context: Context, leg: Leg, digit: string): void {
  const { flow } = context;
  const [visit, seated] = [visitOf(flow), seatedAt(flow, leg)];
  if (leg.kind !== 'phone') return;
  if (leg.state === 'confirming') {
    return flow.stage.name === 'check' ? checkKey(context, flow.stage, leg, digit) : confirmingKey(context, leg, digit);
  }
  if (visit) return menuKey(context, visit, digit);
  if (seated) talkingKey(context, seated, digit);
}

function handle(context: Context, event: FlowEvent): void {
  const { flow, world } = context;
  const visit = visitOf(flow);
  const near = holderOf(flow, 'near');
  switch (event.type) {
    case 'tick':
      return;
    case 'action':
      if (event.action.action === 'hangup' && flow.stage.name === 'solo' && near)
        return finishSolo(context, flow.stage, near);
      return act(context, event);
    case 'claimed':
      for (const [, { hunt }] of seatsOf(flow)) {
        if (hunt?.id === event.huntId && hunt.plan) takeClaim(context, hunt.plan, event.granted, event.refused);
      }
      return;
    case 'freed':
      for (const [, { hunt }] of seatsOf(flow)) {
        if (hunt?.plan) hunt.plan.busy = hunt.plan.busy.filter((memberId) => memberId !== event.memberId);
      }
      return;
    case 'flowing':
    case 'stalled': {
      flow.flowing = flow.flowing.filter((mediaId) => mediaId !== event.legId);
      if (event.type === 'flowing') flow.flowing.push(event.legId);
      const sipLeg = legById(flow, event.legId);
      if (sipLeg) sipLeg.silentSince = event.type === 'stalled' ? world.now - STALL_MS : null;
      return;
    }
    case 'recording_failed':
      flow.recording = 'failed';
      note(context, { type: 'recording_failed' });
      if (near?.memberId) notify(context, near.memberId, 'recording_failed');
      // Better to turn the caller away than to let them speak a message that is not kept.
      if (flow.stage.name === 'voicemail') endCall(context, 'hung_up', 'not_possible');
      return;
    case 'pin_checked':
      return visit && pinChecked(context, visit, event.result);
    case 'number_vetted':
      return visit && numberVetted(context, visit, event.remote);
    case 'server_stopping':
      endCall(context, 'server_stopped');
      for (const leg of flow.legs) dropLeg(context, leg, 'hung_up');
      return;
    default: {
      const leg = flow.legs.find((candidate) => mediaIdOf(candidate) === event.legId);
      if (leg) handleOnLeg(context, leg, event);
    }
  }
}

function handleOnLeg(
  context: Context,
  leg: Leg,
  event: Exclude<Extract<FlowEvent, { legId: string }>, { type: 'flowing' | 'stalled' }>,
): void {
  const { flow, world } = context;
  const near = holderOf(flow, 'near');
  switch (event.type) {
    case 'leg_progress':
      if (leg.progress !== 'early_media') leg.progress = event.earlyMedia ? 'early_media' : 'ringing';
      return;
    case 'leg_answered':
      if (leg.state !== 'ringing') return;
      if (leg.silentSince !== null) leg.silentSince = world.now;
      if (leg.kind === 'outside') return void Object.assign(leg, { state: 'connected', until: null });
      return flow.stage.name === 'check' ? checkPickedUp(context, flow.stage, leg) : phonePickedUp(context, leg);
    case 'leg_paused':
      if (leg.paused && leg.silentSince !== null) leg.silentSince = world.now;
      leg.paused = event.paused;
      return;
    case 'leg_ended':
      return legEnded(context, leg, event.how);
    case 'leg_refused': {
      const memberId = leg.memberId ?? near?.memberId;
      if (memberId) partOf(flow, memberId).detail = event.refusal.message;
      if (leg.kind !== 'outside') return loseContender(context, leg, 'blocked');
      return endCall(context, event.refusal.code === 'cap_reached' ? 'cap_reached' : 'blocked', 'not_allowed');
    }
    case 'cap_near':
      // The gate says this once, and may say it to a phone that still waits for its key.
      if (leg.state === 'leaving' || leg.cutAt !== null) return;
      leg.cutAt = world.now + CAP_WARNING_MS;
      return leg.state === 'connected' ? warnOfCap(context) : undefined;
    case 'quality': {
      const seated = seatedAt(flow, leg);
      if (seated && leg.kind === 'app') seated.seat.poorNetwork = event.poor;
      return;
    }
    case 'digit':
      return digitPressed(context, leg, event.digit);
    case 'sound_ended':
      if (leg.sound?.id === event.soundId) leg.sound = null;
  }
}
