// What a member can do to a call from an app or the API. Doing a thing twice changes nothing.
import type { CallAction } from '@/shared/api/calls';
import { type Context, contendersFor, holderOf, note, SECOND } from './context';
import { endCall } from './ending';
import type { MemberAction } from './events';
import { addLeg, dropLeg, ringApp, ringPhone } from './legs';
import { newHunt, turnOf } from './ring-plan';
import { bringBack, consult, endConsultation, leaveSeat, promoteColleague, transferBlind } from './seats';
import type { Leg, Seat } from './state';

/** An Accept that brings no audio in this time loses, while the others ring on. */
export const ACCEPT_MS = 3 * SECOND;
/** A move starts a new media session, and may have to ask for the microphone. */
const MOVE_TO_APP_MS = 10 * SECOND;
export const OWN_PHONE_RINGS_MS = 30 * SECOND;

function refuse({ effects }: Context, code: string, message: string): void {
  effects.push({ type: 'refuse', code, message });
}

export function act(context: Context, { memberId, deviceId, clientId, action }: MemberAction): void {
  const { flow, world } = context;
  const own = flow.legs.filter((leg) => leg.memberId === memberId && leg.state !== 'leaving');
  const app = own.find((leg) => leg.kind === 'app' && leg.state !== 'connected');
  const holder = own.find((leg) => flow.seats[leg.seat]?.legId === leg.id);
  const { hunt } = flow.seats.near;
  const transfer = hunt?.reason === 'transfer' && hunt.from?.memberId === memberId ? hunt : null;

  switch (action.action) {
    case 'acknowledge':
      return app && acknowledge(context, app, deviceId);
    case 'answer':
      if (app?.state === 'ringing')
        return void Object.assign(app, { state: 'accepting', clientId, until: world.now + ACCEPT_MS });
      if (own.some((leg) => leg.clientId === clientId)) return;
      if (!app && !holder && own.length > 0)
        return refuse(context, 'ringing_on_phone', 'This call is ringing on your own phone. Take it there.');
      return refuse(
        context,
        'call_taken',
        flow.stage.name === 'call' ? 'This call was answered elsewhere.' : 'This call is no longer ringing.',
      );
    case 'decline':
      // Silencing a second device must not undo the Accept that is on its way in another.
      if (app?.state === 'accepting' && app.clientId !== clientId && !holder) return;
      return decline(
        context,
        own.filter((leg) => leg !== holder),
      );
    case 'hangup':
      // Hang up in an app means it, even in the middle of a move from the phone.
      if (holder?.kind === 'phone' && app) dropLeg(context, app, 'cancelled');
      return holder ? leaveSeat(context, holder) : decline(context, own);
    case 'cancel_transfer':
      if (transfer) return bringBack(context, transfer, false);
      return holder?.seat === 'near' ? endConsultation(context, false) : undefined;
    case 'complete_transfer':
      if (holder?.seat !== 'near' || holder.kind === 'outside') return;
      return promoteColleague(context, { memberId, leg: holder.kind });
    case 'transfer':
      if (transfer?.plan?.memberId === action.memberId) return;
      break;
    case 'mute':
    case 'hold':
    case 'dtmf':
    case 'move':
      break;
  }
  const seat = holder && flow.seats[holder.seat];
  if (!holder || !seat) return refuse(context, 'not_in_call', 'You are not connected to this call.');
  control(context, { holder, seat, memberId }, action, clientId);
}

function acknowledge(context: Context, app: Leg, deviceId: string): void {
  const { flow } = context;
  if (flow.stage.name === 'check' && !flow.devicesRung.includes(deviceId)) flow.devicesRung.push(deviceId);
  const turn = turnOf(flow.seats[app.seat]?.hunt, app.memberId);
  if (!turn || turn.acknowledged) return;
  turn.acknowledged = true;
  note(context, { type: 'acknowledged', memberId: turn.memberId });
}

/** A decline in one place speaks for all of the member's devices and their phone. */
export function decline(context: Context, legs: Leg[]): void {
  const { flow } = context;
  for (const leg of legs) {
    if (flow.stage.name === 'check' && leg.kind === 'phone' && legs.length > 1) continue;
    const hunt = flow.seats[leg.seat]?.hunt;
    if (hunt?.reason === 'dial') return endCall(context, 'cancelled');
    const turn = turnOf(hunt, leg.memberId);
    if (turn) turn.state = 'out';
    dropLeg(context, leg, 'declined', 'goodbye');
  }
}

export interface Seated {
  holder: Leg;
  seat: Seat;
  memberId: string;
}

type Control = Extract<CallAction, { action: 'mute' | 'hold' | 'dtmf' | 'transfer' | 'move' }>;

function control(context: Context, seated: Seated, action: Control, clientId: string): void {
  switch (action.action) {
    case 'mute':
      seated.seat.muted = action.on;
      return;
    case 'hold':
      if (context.flow.answeredAt === null)
        return refuse(context, 'not_connected', 'The call has not been answered yet.');
      seated.seat.interruptedAt = action.on && action.interrupted ? context.world.now : null;
      return setHold(context, seated, action.on);
    case 'dtmf':
      return sendDigits(context, seated.holder, action.digits);
    case 'transfer':
      return transferTo(context, seated, action.memberId, action.consult ? 'consult' : 'blind');
    case 'move':
      return action.to === 'phone' ? moveToPhone(context, seated) : moveToApp(context, seated, clientId);
  }
}

export function setHold(context: Context, { seat, memberId }: Seated, on: boolean): void {
  if (seat.holding === on) return;
  seat.holding = on;
  note(context, { type: on ? 'held' : 'resumed', memberId });
}

export function sendDigits({ flow, effects }: Context, from: Leg, digits: string): void {
  const far = holderOf(flow, 'far');
  const talksToFar = from.seat === 'near' && !flow.seats.consult;
  if (talksToFar && far?.kind === 'outside') effects.push({ type: 'send_digits', legId: far.id, digits });
}

export function transferTo(
  context: Context,
  { holder, memberId }: Seated,
  toMemberId: string,
  how: 'blind' | 'consult' | 'on_answer',
): void {
  const { flow, world } = context;
  if (
    flow.setup.kind !== 'outside' ||
    holder.seat !== 'near' ||
    holder.kind === 'outside' ||
    flow.answeredAt === null
  ) {
    return refuse(context, 'not_transferable', 'Only an answered call with an outside party can be transferred.');
  }
  if (flow.seats.consult) {
    const asked = holderOf(flow, 'consult')?.memberId ?? flow.seats.consult.hunt?.plan?.memberId;
    return asked === toMemberId
      ? undefined
      : refuse(context, 'transfer_under_way', 'Finish or cancel the present transfer first.');
  }
  const target = world.member(toMemberId);
  if (!target || toMemberId === memberId)
    return refuse(context, 'no_such_colleague', 'Choose another member of the workspace.');
  if (target.onCall) return refuse(context, 'member_busy', `${target.name} is on another call.`);
  if (target.status !== 'available')
    return refuse(context, 'member_unavailable', `${target.name} is ${target.status}.`);
  const from = { memberId, leg: holder.kind };
  if (how === 'blind') transferBlind(context, holder, from, toMemberId);
  else consult(context, from, toMemberId, how === 'on_answer');
}

const canMove = ({ flow }: Context) => flow.stage.name === 'call';

function moveToPhone(context: Context, { holder, seat, memberId }: Seated): void {
  const phone = context.world.member(memberId)?.phone;
  if (holder.kind === 'phone' || contendersFor(context.flow, holder.seat).some((leg) => leg.kind === 'phone')) return;
  if (!canMove(context)) return refuse(context, 'not_movable', 'This call cannot be moved.');
  if (!phone) return refuse(context, 'no_own_phone', 'Verify your own phone in Profile first.');
  seat.hunt ??= newHunt(context, 'move', OWN_PHONE_RINGS_MS);
  ringPhone(context, holder.seat, memberId, phone, 'move');
}

/** With no `clientId`, every app of the member's rings. The holder keeps the call until the new leg has audio. */
export function moveToApp(context: Context, { holder, seat, memberId }: Seated, clientId: string | null): void {
  if (!canMove(context)) return refuse(context, 'not_movable', 'This call cannot be moved.');
  if (clientId !== null && holder.clientId === clientId) return;
  const rival = contendersFor(context.flow, holder.seat).find((leg) => leg.kind === 'app');
  if (rival && (clientId === null || rival.clientId === clientId)) return;
  if (rival) dropLeg(context, rival, 'cancelled');
  seat.hunt ??= newHunt(context, 'move', OWN_PHONE_RINGS_MS);
  if (clientId === null) return void ringApp(context, holder.seat, memberId, 'move');
  addLeg(context, {
    kind: 'app',
    seat: holder.seat,
    memberId,
    clientId,
    state: 'accepting',
    until: context.world.now + MOVE_TO_APP_MS,
  });
}
