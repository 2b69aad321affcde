// Starting and ending legs, and speaking to them.
import type { CallEnding, LegEnding, RingReason } from '@/shared/model';
import type { Clip } from '../../media/contract';
import { type Prompt, SPOKEN_CHARACTERS, type SpokenCharacter } from '../../media/prompts';
import { type Context, holderOf, mediaIdOf, note, notify, partOf, seatsOf, SECOND } from './context';
import type { Leg, SeatName } from './state';

const FAREWELL_MS = 15 * SECOND;

export function addLeg({ flow, world }: Context, fields: Pick<Leg, 'kind' | 'seat' | 'memberId'> & Partial<Leg>): Leg {
  const leg: Leg = {
    id: `leg${++flow.serial}`,
    state: 'ringing',
    clientId: null,
    startedAt: world.now,
    until: null,
    progress: 'none',
    sound: null,
    keys: '',
    keysUntil: null,
    silentSince: null,
    paused: false,
    cutAt: null,
    ...fields,
  };
  flow.legs.push(leg);
  if (leg.memberId) partOf(flow, leg.memberId).detail = null;
  return leg;
}

export function ringApp(context: Context, seat: SeatName, memberId: string, reason: RingReason): Leg {
  note(context, { type: 'rung', memberId, leg: 'app', reason });
  return addLeg(context, { kind: 'app', seat, memberId });
}

export function ringPhone(context: Context, seat: SeatName, memberId: string, to: string, reason: RingReason): Leg {
  const leg = addLeg(context, { kind: 'phone', seat, memberId });
  note(context, { type: 'rung', memberId, leg: 'phone', reason });
  context.effects.push({ type: 'dial', legId: leg.id, to, forwardedTo: reason === 'incoming' ? memberId : null });
  return leg;
}

/** Takes the leg out of the call. With `lastWords`, a phone that is off the hook hears them before it is hung up. */
export function dropLeg(context: Context, leg: Leg, how: LegEnding, lastWords?: Prompt): void {
  const { flow, world } = context;
  const seat = flow.seats[leg.seat];
  if (leg.state !== 'leaving') {
    if (seat?.legId === leg.id) seat.legId = null;
    else if (seat?.hunt) seat.hunt.lastEnding = how;
    if (leg.memberId && leg.kind !== 'outside') {
      partOf(flow, leg.memberId).how = how;
      note(context, { type: 'leg_ended', memberId: leg.memberId, leg: leg.kind, how });
    }
  }
  const offTheHook = leg.kind !== 'app' && (leg.state === 'connected' || leg.state === 'confirming');
  if (lastWords && offTheHook) {
    Object.assign(leg, { state: 'leaving', until: world.now + FAREWELL_MS, keysUntil: null, cutAt: null });
    say(context, leg, words(lastWords));
    return;
  }
  flow.legs = flow.legs.filter((other) => other !== leg);
  flow.flowing = flow.flowing.filter((mediaId) => mediaId !== mediaIdOf(leg));
  if (leg.kind !== 'app') context.effects.push({ type: 'hang_up', legId: leg.id });
}

export function answerLeg(context: Context, leg: Leg): void {
  if (leg.state !== 'ringing') return;
  leg.state = 'connected';
  // A caller owes no audio while it rings.
  if (leg.silentSince !== null) leg.silentSince = context.world.now;
  context.effects.push({ type: 'answer', legId: leg.id });
}

export function say({ flow }: Context, leg: Leg, clips: Clip[]): void {
  leg.sound = { id: `sound${++flow.serial}`, clips };
}

export function warnOfCap(context: Context): void {
  note(context, { type: 'cap_warning' });
  for (const [name] of seatsOf(context.flow)) {
    const holder = holderOf(context.flow, name);
    if (!holder?.memberId) continue;
    notify(context, holder.memberId, 'cap_warning');
    say(context, holder, words('cap_warning'));
  }
}

export const words = (...prompts: Prompt[]): Clip[] => prompts.map((prompt) => ({ prompt }));

export const pause = (seconds: number): Clip => ({ pauseMs: seconds * SECOND });

export const repeated = (times: number, clips: Clip[]): Clip[] => Array.from({ length: times }, () => clips).flat();

const isSpoken = (character: string): character is SpokenCharacter => SPOKEN_CHARACTERS.includes(character);

/** Says each letter and digit by its name, leaving out accents and whatever has no prompt. */
export const spelled = (text: string): Clip[] => words(...[...text.normalize('NFD').toLowerCase()].filter(isSpoken));

export function spokenNumber(remote: string | null): Clip[] {
  if (remote === null) return words('withheld');
  return [...(remote.startsWith('+') ? words('plus') : []), ...spelled(remote)];
}

/** How a member's leg ends when the whole call does. */
export function legEndingFor(leg: Leg, ending: CallEnding): LegEnding {
  if (leg.state !== 'connected') return 'cancelled';
  return ending === 'connection_lost' ? 'connection_lost' : 'hung_up';
}
