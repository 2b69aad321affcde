// The working copy of a flow while it handles one event, and the small moves that every rule is made of.
import type { LiveNotice } from '@/shared/live-call';
import type { CallStep } from '@/shared/model';
import type { Effect } from './events';
import type { Flow, Leg, Part, Seat, SeatName, World } from './state';

export interface Context {
  flow: Flow;
  world: World;
  effects: Effect[];
}

export const SECOND = 1000;

/** A flow is plain data, which this copies several times faster than `structuredClone` does. */
export function copyOf<Value>(value: Value): Value {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(copyOf) as Value;
  const copy = { ...value };
  for (const key in copy) copy[key] = copyOf(copy[key]);
  return copy;
}

/** Whether the moment has come. If not, the flow will be woken for it; so a call never holds more than one timer. */
export function due({ flow, world }: Context, at: number | null): boolean {
  if (at === null) return false;
  if (world.now >= at) return true;
  flow.wakeAt = Math.min(flow.wakeAt ?? at, at);
  return false;
}

export function note(context: Context, step: CallStep): void {
  context.effects.push({ type: 'step', step });
}

export function partOf(flow: Flow, memberId: string): Part {
  return (flow.parts[memberId] ??= { talked: false, talkMs: 0, how: 'cancelled', detail: null, notice: null });
}

export function notify({ flow, world }: Context, memberId: string, type: LiveNotice): void {
  partOf(flow, memberId).notice = { type, at: new Date(world.now).toISOString() };
}

export const emptySeat = (): Seat => ({
  legId: null,
  hunt: null,
  muted: false,
  holding: false,
  choosing: false,
  lostAt: null,
  interruptedAt: null,
  poorNetwork: false,
});

export function seatsOf(flow: Flow): [SeatName, Seat][] {
  const { near, far, consult } = flow.seats;
  const seats: [SeatName, Seat][] = [
    ['near', near],
    ['far', far],
  ];
  return consult ? [...seats, ['consult', consult]] : seats;
}

export const legById = (flow: Flow, legId: string | null) => flow.legs.find((leg) => leg.id === legId);

export const holderOf = (flow: Flow, seat: SeatName) => legById(flow, flow.seats[seat]?.legId ?? null);

export const contendersFor = (flow: Flow, seat: SeatName) =>
  flow.legs.filter((leg) => leg.seat === seat && leg.state !== 'leaving' && leg.id !== flow.seats[seat]?.legId);

export const appMediaId = (memberId: string, clientId: string) => `app ${memberId} ${clientId}`;

/** The leg's name in the media room. Each app that rings has a media leg of its own. */
export const mediaIdOf = (leg: Leg) => (leg.memberId && leg.clientId ? appMediaId(leg.memberId, leg.clientId) : leg.id);

export const isFlowing = (flow: Flow, leg: Leg) => flow.flowing.includes(mediaIdOf(leg));
