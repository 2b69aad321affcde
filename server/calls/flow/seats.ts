// Taking, keeping and leaving a seat: the end of a hunt, transfers, moves and the rescue of a lost app.
import type { CallEnding, LegEnding } from '@/shared/model';
import { STALL_MS } from '../../media/contract';
import {
  type Context,
  contendersFor,
  due,
  emptySeat,
  holderOf,
  isFlowing,
  note,
  notify,
  partOf,
  SECOND,
} from './context';
import { endCall, sendToVoicemail, stopServing } from './ending';
import { dropLeg, ringPhone, say, warnOfCap, words } from './legs';
import { followPlan, huntMember, newHunt, ringTeam } from './ring-plan';
import type { Hunt, Leg, Seat, SeatName } from './state';

/** How long after an app's last packet the member's phone is dialled. */
export const RESCUE_AFTER_MS = 5 * SECOND;
/** How long after an app's last packet the other party is kept waiting for it. */
export const LOST_FOR_MS = 30 * SECOND;
/** How long an app may be silent while its phone is on another call. */
const INTERRUPTED_FOR_MS = 600 * SECOND;

const UNPLACED: Partial<Record<LegEnding, CallEnding>> = { blocked: 'blocked', unreachable: 'carrier_failure' };

/** The leg wins its seat. Every rival, and any earlier holder, stops. */
export function takeSeat(context: Context, leg: Leg): void {
  const { flow } = context;
  const seat = flow.seats[leg.seat];
  if (!seat || !leg.memberId || leg.kind === 'outside') return;
  const earlier = holderOf(flow, leg.seat);
  const from = seat.hunt?.from;
  if (earlier) dropLeg(context, earlier, seat.lostAt === null ? 'moved' : 'connection_lost');
  // "Ring me" reports on the phone too, so there the two are no rivals.
  for (const rival of flow.stage.name === 'check' ? [] : contendersFor(flow, leg.seat)) {
    if (rival !== leg) dropLeg(context, rival, 'answered_elsewhere', 'taken');
  }
  if (from) partOf(flow, from.memberId).how = 'transferred';
  // A phone shows neither mute nor hold, so the member would not know why nobody hears them.
  const kept = earlier && leg.kind === 'app' ? { muted: seat.muted, holding: seat.holding } : {};
  Object.assign(seat, emptySeat(), kept, { legId: leg.id });
  Object.assign(leg, { state: 'connected', until: null, sound: null, keys: '' });
  note(context, { type: 'answered', memberId: leg.memberId, leg: leg.kind });
  if (leg.cutAt !== null) warnOfCap(context);
}

function callOffHunt(context: Context, name: SeatName, seat: Seat): void {
  for (const leg of contendersFor(context.flow, name)) dropLeg(context, leg, 'cancelled', 'taken');
  seat.hunt = null;
}

export function settleHunt(context: Context, name: SeatName, seat: Seat, hunt: Hunt): void {
  const { flow } = context;
  if (due(context, hunt.until)) {
    // A phone that was picked up may finish its prompt, and an app that accepted may still bring audio.
    for (const leg of contendersFor(flow, name)) if (leg.state === 'ringing') dropLeg(context, leg, 'no_answer');
    if (contendersFor(flow, name).length === 0) giveUp(context, name, seat, hunt, 'no_answer');
  } else if (hunt.plan) {
    const hopeless = followPlan(context, name, hunt, hunt.plan);
    if (hopeless) giveUp(context, name, seat, hunt, hopeless);
  } else if (hunt.reason !== 'rescue' && contendersFor(flow, name).length === 0) {
    giveUp(context, name, seat, hunt, 'cancelled');
  }
}

function giveUp(context: Context, name: SeatName, seat: Seat, hunt: Hunt, why: CallEnding): void {
  callOffHunt(context, name, seat);
  const holder = holderOf(context.flow, name);
  switch (hunt.reason) {
    case 'incoming':
      return sendToVoicemail(context, why);
    case 'colleague':
    case 'test':
      return endCall(context, why);
    case 'dial':
      // The other party was never dialled, so it must not read as their not answering.
      return endCall(context, UNPLACED[hunt.lastEnding] ?? 'cancelled');
    case 'transfer':
      return bringBack(context, hunt, true);
    case 'consult':
      return endConsultation(context, true);
    case 'move':
      return holder ? tellOfFailure(context, holder, 'move_failed') : endCall(context, 'hung_up');
    case 'return':
      return carryOnWithout(context, name, hunt.plan?.memberId ?? null);
    case 'rescue':
      if (holder) dropLeg(context, holder, 'connection_lost');
      return carryOnWithout(context, name, holder?.memberId ?? null);
  }
}

function tellOfFailure(context: Context, leg: Leg, notice: 'move_failed' | 'transfer_failed'): void {
  if (leg.memberId) notify(context, leg.memberId, notice);
  if (leg.kind === 'phone') say(context, leg, words('not_possible'));
}

/** The seat's member can't go on. An inbound caller is offered to the rest of the team. */
export function carryOnWithout(context: Context, name: SeatName, memberId: string | null): void {
  const { flow } = context;
  if (name === 'consult') return endConsultation(context, true);
  if (name === 'near' && flow.seats.consult && memberId) return promoteColleague(context, { memberId, leg: 'app' });
  if (name === 'far' || flow.setup.direction === 'outbound') return endCall(context, 'connection_lost', 'lost');
  callOffHunt(context, name, flow.seats.near);
  stopServing(context);
  flow.seats.near = emptySeat();
  ringTeam(context, memberId);
}

/** Keeps the other party while the holder's app is silent, and dials the member's phone if it stays so. */
export function watchHolder(context: Context, name: SeatName, seat: Seat, holder: Leg): void {
  const { flow, world } = context;
  const { memberId } = holder;
  if (!memberId) return;
  const member = world.member(memberId);
  if (!member) {
    dropLeg(context, holder, 'cancelled');
    return carryOnWithout(context, name, memberId);
  }
  if (holder.kind !== 'app' || flow.answeredAt === null) return;
  const excused = seat.interruptedAt !== null && !due(context, seat.interruptedAt + INTERRUPTED_FOR_MS);
  if (excused || isFlowing(flow, holder)) {
    if (seat.lostAt === null) return;
    seat.lostAt = null;
    note(context, { type: 'restored', memberId });
    if (seat.hunt?.reason === 'rescue') callOffHunt(context, name, seat);
    return;
  }
  if (seat.lostAt === null) {
    seat.lostAt = world.now - STALL_MS;
    note(context, { type: 'lost', memberId });
  }
  if (seat.hunt || !due(context, seat.lostAt + RESCUE_AFTER_MS)) return;
  seat.hunt = newHunt(context, 'rescue', seat.lostAt + LOST_FOR_MS - world.now);
  if (member.phone && seat.hunt.until > world.now) ringPhone(context, name, memberId, member.phone, 'rescue');
}

/** The near member leaves at once, and stays reserved in case the call comes back. */
export function transferBlind(
  context: Context,
  holder: Leg,
  from: NonNullable<Hunt['from']>,
  toMemberId: string,
): void {
  note(context, { type: 'transfer', memberId: from.memberId, toMemberId, consult: false });
  callOffHunt(context, 'near', context.flow.seats.near);
  dropLeg(context, holder, 'transferred');
  context.flow.seats.near = { ...emptySeat(), hunt: huntMember(context, toMemberId, 'transfer', from) };
}

export function bringBack(context: Context, transfer: Hunt, failed: boolean): void {
  const { near } = context.flow.seats;
  callOffHunt(context, 'near', near);
  if (!transfer.from) return;
  const { memberId, leg } = transfer.from;
  if (failed) notify(context, memberId, 'transfer_failed');
  near.hunt = huntMember(context, memberId, 'return', null, leg === 'phone' ? 'phone' : null);
}

/** The near member stays on the line while a colleague rings. With `handOver`, the colleague's answer completes it. */
export function consult(
  context: Context,
  from: NonNullable<Hunt['from']>,
  toMemberId: string,
  handOver: boolean,
): void {
  note(context, { type: 'transfer', memberId: from.memberId, toMemberId, consult: !handOver });
  const hunt = huntMember(context, toMemberId, 'consult', from);
  context.flow.seats.consult = { ...emptySeat(), hunt, handOver };
}

export function endConsultation(context: Context, failed: boolean): void {
  const { flow } = context;
  if (!flow.seats.consult) return;
  callOffHunt(context, 'consult', flow.seats.consult);
  const [colleague, near] = [holderOf(flow, 'consult'), holderOf(flow, 'near')];
  if (colleague) dropLeg(context, colleague, 'cancelled', 'goodbye');
  flow.seats.consult = null;
  if (failed && near) tellOfFailure(context, near, 'transfer_failed');
}

/** The consulted colleague takes the near seat. If they are still ringing, it goes on as a blind transfer. */
export function promoteColleague(context: Context, from: NonNullable<Hunt['from']>): void {
  const { flow } = context;
  if (!flow.seats.consult) return;
  const { handOver, ...seat } = flow.seats.consult;
  const holder = holderOf(flow, 'near');
  callOffHunt(context, 'near', flow.seats.near);
  if (holder) dropLeg(context, holder, 'transferred', 'transferring');
  for (const leg of flow.legs) if (leg.seat === 'consult') leg.seat = 'near';
  if (seat.hunt?.reason === 'consult') Object.assign(seat.hunt, { reason: 'transfer', from });
  flow.seats.near = seat;
  flow.seats.consult = null;
}

/** The member who holds this seat put the phone down. */
export function leaveSeat(context: Context, holder: Leg): void {
  const { flow } = context;
  const { memberId, kind } = holder;
  if (holder.seat === 'far' || !memberId || kind === 'outside') return endCall(context, 'remote_hung_up');
  if (holder.seat === 'consult') {
    dropLeg(context, holder, 'hung_up');
    return endConsultation(context, true);
  }
  if (flow.stage.name === 'check') return dropLeg(context, holder, 'hung_up');
  // A mobile may have to end its call before it can accept the same one in the app.
  const movingToApp = kind === 'phone' && contendersFor(flow, 'near').length > 0;
  if (movingToApp && !flow.seats.consult) return dropLeg(context, holder, 'moved');
  if (!flow.seats.consult) return endCall(context, flow.logged && flow.answeredAt === null ? 'cancelled' : 'hung_up');
  dropLeg(context, holder, 'transferred');
  promoteColleague(context, { memberId, leg: kind });
}
