// The routing rules: who rings for a call, where, and for how long.
import type { CallEnding, ForwardMode, LegEnding, RingReason } from '@/shared/model';
import { type Context, contendersFor, due, note, SECOND } from './context';
import { sendToVoicemail } from './ending';
import { dropLeg, ringApp, ringPhone } from './legs';
import type { Hunt, Leg, Reach, RingPlan, SeatName, Turn } from './state';

/** A caller waits this long in all before voicemail. */
export const TOTAL_RING_MS = 60 * SECOND;
/** Each member's time in round-robin, and the app's time before a call is forwarded. */
export const TURN_MS = 20 * SECOND;
/** An app that has not acknowledged a ring by now is taken to be out of reach, though it may still win. */
export const ACKNOWLEDGE_MS = 3 * SECOND;
/** How long a phone network is given to clear the member's last call. */
const CLEARING_MS = 3 * SECOND;
/** The most members that one call rings at a time. */
const MOST_RUNG = 100;

/** An inbound call rings the number's team, unless the number is closed or no assignee is available. */
export function routeInbound(context: Context, open: boolean): void {
  if (open) ringTeam(context, null);
  else sendToVoicemail(context, 'after_hours');
}

export function ringTeam(context: Context, exceptMemberId: string | null): void {
  const { flow, world } = context;
  const assignees = world.assignees().filter(({ id }) => id !== exceptMemberId);
  for (const { id, status } of assignees) {
    if (status !== 'available') note(context, { type: 'skipped', memberId: id, why: status });
  }
  if (!assignees.some(({ status }) => status === 'available')) return sendToVoicemail(context, 'nobody_available');
  const plan = newPlan(null, null);
  if (exceptMemberId) plan.turns.push({ ...newTurn(exceptMemberId, world.now), state: 'out' });
  flow.seats.near.hunt = newHunt(context, 'incoming', TOTAL_RING_MS, { plan });
}

/** A hunt for one member, who rings as their forward mode says. */
export function huntMember(
  context: Context,
  memberId: string,
  reason: RingReason,
  from: Hunt['from'],
  mode: ForwardMode | null = null,
): Hunt {
  const member = context.world.member(memberId);
  const plan = newPlan(memberId, mode);
  const ringsTwice = member !== undefined && modeOf(member, plan) === 'app_then_phone';
  return newHunt(context, reason, ringsTwice ? 2 * TURN_MS : TURN_MS, { plan, from });
}

export function newHunt(
  { flow, world }: Context,
  reason: RingReason,
  lastsMs: number,
  fields: Partial<Hunt> = {},
): Hunt {
  return {
    id: ++flow.serial,
    reason,
    from: null,
    until: world.now + lastsMs,
    plan: null,
    lastEnding: 'no_answer',
    ...fields,
  };
}

const newPlan = (memberId: string | null, mode: ForwardMode | null): RingPlan => ({
  memberId,
  mode,
  turns: [],
  busy: [],
  asked: [],
  waitedFor: [],
});

const newTurn = (memberId: string, now: number): Turn => ({
  memberId,
  startedAt: now,
  acknowledged: false,
  phone: 'not_yet',
  justFreed: false,
  redialAt: null,
  state: 'ringing',
});

/** A member with no verified phone rings in the app, whatever the mode. */
const modeOf = (member: Reach, plan: RingPlan): ForwardMode => (member.phone ? (plan.mode ?? member.mode) : 'app');

export const turnOf = (hunt: Hunt | null | undefined, memberId: string | null) =>
  hunt?.plan?.turns.find((turn) => turn.memberId === memberId && turn.state === 'ringing');

/** Brings the ringing legs into line with the rules. Gives why the hunt is hopeless, or null while it goes on. */
export function followPlan(context: Context, seat: SeatName, hunt: Hunt, plan: RingPlan): CallEnding | null {
  const rotating = plan.memberId === null && context.flow.setup.strategy === 'round_robin';
  const eligible = eligibleMembers(context, plan, rotating);
  const byId = new Map(eligible.map((member) => [member.id, member]));
  const legs = contendersFor(context.flow, seat);
  const newest = plan.turns.at(-1);
  let wantsAnother = !rotating || newest?.state !== 'ringing';

  for (const turn of plan.turns.filter(({ state }) => state === 'ringing')) {
    const own = legs.filter((leg) => leg.memberId === turn.memberId);
    const member = byId.get(turn.memberId);
    if (member) {
      const spent = ringMember(context, {
        seat,
        hunt,
        plan,
        turn,
        member,
        own,
        superseded: rotating && turn !== newest,
      });
      wantsAnother ||= turn === newest && spent;
    } else {
      for (const leg of own) dropLeg(context, leg, 'cancelled', 'taken');
      turn.state = 'passed';
    }
  }

  const latest = new Map(plan.turns.map((turn) => [turn.memberId, turn]));
  const hopeful = eligible.filter(({ id }) => latest.get(id)?.state !== 'out');
  if (hopeful.length === 0) return hunt.lastEnding === 'declined' ? 'declined' : 'no_answer';
  if (plan.asked.length > 0) return null;
  if (plan.memberId !== null && plan.busy.length > 0) return 'busy';

  const busy = new Set(plan.busy);
  const lastRung = ({ id }: Reach) => latest.get(id)?.startedAt ?? 0;
  const next = hopeful
    .filter(({ id }) => latest.get(id)?.state !== 'ringing' && !busy.has(id))
    .filter((member) => !rotating || lastRung(member) === 0 || due(context, lastRung(member) + TURN_MS))
    .sort((one, other) => lastRung(one) - lastRung(other))
    .slice(0, MOST_RUNG - plan.turns.filter(({ state }) => state === 'ringing').length)
    .map(({ id }) => id);
  if (wantsAnother && next.length > 0) {
    // They count as busy until the answer says otherwise, so that a `freed` which overtakes it is not lost.
    plan.busy.push(...next);
    plan.asked = next;
    context.effects.push({ type: 'claim', huntId: hunt.id, memberIds: next, firstOnly: rotating });
  }
  return null;
}

function eligibleMembers({ flow, world }: Context, plan: RingPlan, rotating: boolean): Reach[] {
  if (plan.memberId !== null) return [world.member(plan.memberId)].filter((member) => member !== undefined);
  const available = world.assignees().filter(({ status }) => status === 'available');
  const first = rotating ? flow.setup.rotation % Math.max(available.length, 1) : 0;
  return [...available.slice(first), ...available.slice(0, first)];
}

interface Ringing {
  seat: SeatName;
  hunt: Hunt;
  plan: RingPlan;
  turn: Turn;
  member: Reach;
  own: Leg[];
  /** Round-robin has moved on to someone else. */
  superseded: boolean;
}

/** Rings one member's app and phone as their mode says. Gives whether round-robin should add the next member. */
function ringMember(context: Context, { seat, hunt, plan, turn, member, own, superseded }: Ringing): boolean {
  const mode = modeOf(member, plan);
  let app = own.find((leg) => leg.kind === 'app');
  let phone = own.find((leg) => leg.kind === 'phone');
  const timeIsUp = due(context, turn.startedAt + TURN_MS);
  const appIsSilent = !turn.acknowledged && (!member.hasApp || due(context, turn.startedAt + ACKNOWLEDGE_MS));
  const accepting = app?.state === 'accepting';

  const forwards = mode === 'phone' || (mode === 'app_then_phone' && !accepting && (timeIsUp || appIsSilent));
  if (due(context, turn.redialAt)) turn.redialAt = null;
  if (forwards && member.phone && turn.phone === 'not_yet' && turn.redialAt === null) {
    turn.phone = 'dialled';
    phone = ringPhone(context, seat, member.id, member.phone, hunt.reason);
  }
  if (phone?.state === 'ringing' && superseded && due(context, phone.startedAt + TURN_MS)) {
    dropLeg(context, phone, 'no_answer');
    phone = undefined;
  }

  // After its 20 s the app makes way for the phone or the next member; with neither, it rings on.
  const appRings = mode !== 'phone' && !(timeIsUp && (phone !== undefined || superseded));
  if (appRings && !app) app = ringApp(context, seat, member.id, hunt.reason);
  if (!appRings && app && !accepting) {
    dropLeg(context, app, turn.acknowledged ? 'no_answer' : 'unreachable');
    app = undefined;
  }

  if (!app && !phone && turn.redialAt === null)
    turn.state = mode === 'phone' && turn.phone === 'failed' ? 'out' : 'passed';
  return timeIsUp || (!phone && (appIsSilent || !app));
}

export function takeClaim(context: Context, plan: RingPlan, granted: string[], refused: string[]): void {
  const notBusy = new Set(plan.asked);
  for (const memberId of refused) notBusy.delete(memberId);
  plan.busy = plan.busy.filter((memberId) => !notBusy.has(memberId));
  plan.asked = [];
  for (const memberId of refused) note(context, { type: 'skipped', memberId, why: 'busy' });
  for (const memberId of granted)
    plan.turns.push({ ...newTurn(memberId, context.world.now), justFreed: plan.waitedFor.includes(memberId) });
  plan.waitedFor = [...new Set([...plan.waitedFor, ...refused])].filter((memberId) => !granted.includes(memberId));
}

/** A caller who waited for this member is not sent away because the member's last call is still clearing. */
export function phoneFailed({ world }: Context, turn: Turn, how: LegEnding): void {
  const clearing = how === 'busy' && turn.justFreed;
  turn.justFreed = false;
  turn.phone = clearing ? 'not_yet' : 'failed';
  turn.redialAt = clearing ? world.now + CLEARING_MS : null;
}
