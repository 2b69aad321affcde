// What each member sees of a call, and which members it holds, worked out from the state alone.
import type { LiveCall, LivePhase, PersonRef, Place } from '@/shared/live-call';
import { holderOf, seatsOf } from './context';
import type { Flow, Leg, World } from './state';

/** The part of a view that the flow knows. */
export type MemberView = Omit<LiveCall, 'revision' | 'contact' | 'number'>;

const iso = (at: number | null) => (at === null ? null : new Date(at).toISOString());

const handingOver = ({ seats: { near } }: Flow) =>
  near.hunt?.reason === 'transfer' ? near.hunt.from?.memberId : undefined;

/** Members whom no other call may ring. A visit to the phone menu holds nobody, since caller ID proves nothing. */
export function membersHeld(flow: Flow): Set<string> {
  if (flow.stage.name !== 'call' && flow.stage.name !== 'solo') return new Set();
  const rung = flow.legs.filter((leg) => leg.state !== 'leaving').map((leg) => leg.memberId);
  // A member whose turn ends as they are claimed again must not be released behind that claim.
  const sought = seatsOf(flow).flatMap(([, { hunt }]) =>
    hunt?.reason === 'return' ? [hunt.plan?.memberId] : (hunt?.plan?.asked ?? []),
  );
  const redialled = seatsOf(flow)
    .flatMap(([, { hunt }]) => hunt?.plan?.turns ?? [])
    .flatMap(({ memberId, state, redialAt }) => (state === 'ringing' && redialAt !== null ? [memberId] : []));
  return new Set(
    [...rung, ...sought, ...redialled, handingOver(flow)].filter((memberId) => typeof memberId === 'string'),
  );
}

export function membersOnCall(flow: Flow): Set<string> {
  if (flow.stage.name !== 'call') return new Set();
  return new Set(seatsOf(flow).flatMap(([name]) => holderOf(flow, name)?.memberId ?? []));
}

/** Members whom the call would ring if another call let go of them. */
export const membersAwaited = (flow: Flow): string[] => seatsOf(flow).flatMap(([, { hunt }]) => hunt?.plan?.busy ?? []);

function placeOf(leg: Leg | undefined): Place | null {
  if (!leg) return null;
  if (leg.kind === 'phone') return { leg: 'phone' };
  return leg.clientId === null ? null : { leg: 'app', clientId: leg.clientId };
}

function personOf(world: World, memberId: string | null | undefined): PersonRef | null {
  const member = memberId ? world.member(memberId) : undefined;
  return member ? { id: member.id, name: member.name } : null;
}

/** Null when the member has nothing of this call to show. */
export function viewOf(flow: Flow, world: World, memberId: string): MemberView | null {
  const own = flow.legs.filter((leg) => leg.memberId === memberId && leg.state !== 'leaving');
  const holder = own.find((leg) => flow.seats[leg.seat]?.legId === leg.id);
  const app = own.find((leg) => leg !== holder && leg.kind === 'app');
  const phone = own.find((leg) => leg !== holder && leg.kind === 'phone');
  const leg = holder ?? app ?? phone;
  const seat = leg && flow.seats[leg.seat];
  const hunt = seat?.hunt;
  const phase = phaseOf(flow, memberId, holder, app, phone);
  if (!phase) return null;
  const coming = placeOf(app) ?? placeOf(phone);
  return {
    ...basics(flow, world, memberId),
    phase,
    ring:
      phase === 'ringing'
        ? {
            reason: hunt?.reason ?? 'test',
            from: personOf(world, hunt?.from?.memberId),
            expiresAt: new Date(hunt?.until ?? app?.until ?? world.now).toISOString(),
          }
        : null,
    place: holder ? placeOf(holder) : phase === 'connecting' ? coming : null,
    movingTo: holder ? coming : null,
    muted: Boolean(holder && seat?.muted),
    held: Boolean(holder && seat?.holding),
    poorNetwork: Boolean(holder && seat?.poorNetwork),
    recording:
      flow.recording === 'on' ||
      flow.recording === 'announcing' ||
      (flow.stage.name === 'solo' && flow.stage.recordingSince !== null),
    transfer: transferOf(flow, world, phase === 'transferring', holder),
  };
}

function phaseOf(flow: Flow, memberId: string, holder?: Leg, app?: Leg, phone?: Leg): LivePhase | null {
  if (flow.stage.name === 'menu') return null;
  if (app?.state === 'ringing') return 'ringing';
  if (holder) {
    if (flow.seats[holder.seat]?.lostAt != null) return 'reconnecting';
    if (flow.answeredAt !== null || flow.stage.name === 'check') return 'talking';
    return flow.farReached ? 'dialling' : 'connecting';
  }
  if (app || (phone && flow.seats[phone.seat]?.hunt?.reason === 'dial')) return 'connecting';
  const comingBack = flow.seats.near.hunt?.reason === 'return' && flow.seats.near.hunt.plan?.memberId === memberId;
  return handingOver(flow) === memberId || comingBack ? 'transferring' : null;
}

function transferOf(flow: Flow, world: World, handedOver: boolean, holder: Leg | undefined): LiveCall['transfer'] {
  const { near, consult } = flow.seats;
  const colleague = holderOf(flow, 'consult');
  const consulting = consult !== null && holder?.seat === 'near';
  const toId = consulting ? (colleague?.memberId ?? consult.hunt?.plan?.memberId) : near.hunt?.plan?.memberId;
  const to = consulting || (handedOver && near.hunt?.reason === 'transfer') ? personOf(world, toId) : null;
  return to && { to, consult: consulting, answered: colleague !== undefined };
}

function basics(flow: Flow, world: World, memberId: string): MemberView {
  const { id, kind, direction, remote, colleagueId } = flow.setup;
  const called = memberId === colleagueId;
  const consulted = flow.legs.some((leg) => leg.memberId === memberId && leg.seat === 'consult');
  return {
    id,
    kind,
    direction: called ? 'inbound' : direction,
    remote,
    colleague: personOf(world, called || consulted ? flow.serving?.memberId : colleagueId),
    phase: 'ended',
    ring: null,
    place: null,
    movingTo: null,
    muted: false,
    held: false,
    recording: false,
    poorNetwork: false,
    transfer: null,
    notice: flow.parts[memberId]?.notice ?? null,
    answeredAt: iso(flow.answeredAt),
    outcome: null,
  };
}

/** The view that tells a member that their part is over. */
export function lastViewOf(flow: Flow, world: World, memberId: string): MemberView {
  const { how = 'cancelled', talked = false, detail = null } = flow.parts[memberId] ?? {};
  return { ...basics(flow, world, memberId), outcome: { how, talked, detail } };
}
