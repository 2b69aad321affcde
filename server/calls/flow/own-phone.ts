// A member on their own phone: the prompt that asks for a key, and the keypad during the call.
import type { RingReason } from '@/shared/model';
import type { Clip } from '../../media/contract';
import { type Context, note, SECOND } from './context';
import { decline, moveToApp, type Seated, sendDigits, setHold, transferTo } from './controls';
import { pause, repeated, say, spelled, spokenNumber, words } from './legs';
import { endConsultation, takeSeat } from './seats';
import type { Leg, Reach } from './state';

const PROMPT_TIMES = 3;
/** A backstop: the prompt normally runs out first. */
export const CONFIRM_MS = 45 * SECOND;
/** How long a star waits for the rest of its code before it is passed on. */
const CODE_MS = 2 * SECOND;
const CHOICES_READ_OUT = 8;

export function phonePickedUp(context: Context, leg: Leg): void {
  const { flow, world } = context;
  const hunt = flow.seats[leg.seat]?.hunt;
  if (!leg.memberId || !hunt) return;
  // A phone with no data often has no signal either, and its voicemail must never get a live customer.
  if (hunt.reason !== 'rescue' && world.member(leg.memberId)?.confirmByKey === false) return takeSeat(context, leg);
  Object.assign(leg, { state: 'confirming', until: world.now + CONFIRM_MS });
  note(context, { type: 'picked_up', memberId: leg.memberId });
  say(context, leg, confirmation(context, hunt.reason));
}

function confirmation({ flow }: Context, reason: RingReason): Clip[] {
  const line = [...words('call_for_line'), ...spelled(flow.setup.line?.slice(-4) ?? '')];
  const prompts: Record<RingReason, Clip[]> = {
    incoming: [...line, pause(0.2), ...words('take_call')],
    transfer: [...line, pause(0.2), ...words('take_call')],
    colleague: words('call_from_colleague', 'take_call'),
    consult: words('call_from_colleague', 'take_call'),
    return: words('continue_call'),
    rescue: words('continue_call'),
    move: words('continue_call'),
    dial: words('place_call'),
    test: words('test_call'),
  };
  return repeated(PROMPT_TIMES, [pause(0.3), ...prompts[reason], pause(2.5)]);
}

export function confirmingKey(context: Context, leg: Leg, digit: string): void {
  const { flow, world } = context;
  const hunt = flow.seats[leg.seat]?.hunt;
  if (!hunt) return;
  if (digit === '1') return takeSeat(context, leg);
  if (digit === '2') {
    const rung = flow.legs.filter(
      (other) => other.memberId === leg.memberId && other.state !== 'connected' && other.state !== 'leaving',
    );
    return decline(context, rung);
  }
  if (digit !== '3') return;
  const caller =
    flow.setup.kind === 'colleague'
      ? spelled(world.member(flow.serving?.memberId ?? '')?.name ?? '')
      : spokenNumber(flow.setup.remote);
  say(context, leg, [...words('caller_is'), ...caller, pause(0.5), ...confirmation(context, hunt.reason)]);
}

/** Star and a digit is a command; two stars send one. Everything else goes to the other party. */
export function talkingKey(context: Context, seated: Seated, digit: string): void {
  const { holder, seat } = seated;
  if (seat.choosing) return choosingKey(context, seated, digit);
  if (holder.keys !== '*') {
    if (digit !== '*') return sendDigits(context, holder, digit);
    return void Object.assign(holder, { keys: '*', keysUntil: context.world.now + CODE_MS });
  }
  Object.assign(holder, { keys: '', keysUntil: null });
  if (digit === '*' || context.flow.answeredAt === null)
    return sendDigits(context, holder, digit === '*' ? '*' : `*${digit}`);
  if (digit === '4') {
    setHold(context, seated, !seat.holding);
    holder.sound = null;
    if (seat.holding) say(context, holder, words('on_hold'));
  } else if (digit === '8') {
    offerColleagues(context, seated, []);
  } else if (digit === '2') {
    moveToApp(context, seated, null);
    say(context, holder, words('moving_to_app'));
  } else {
    sendDigits(context, holder, `*${digit}`);
  }
}

export function keysRanOut(context: Context, seated: Seated): void {
  const { keys } = seated.holder;
  Object.assign(seated.holder, { keys: '', keysUntil: null });
  if (seated.seat.choosing) choose(context, seated, keys);
  else sendDigits(context, seated.holder, keys);
}

function freeColleagues({ world }: Context, memberId: string): Reach[] {
  const assignees = new Set(world.assignees().map(({ id }) => id));
  return world
    .colleagues()
    .filter(
      ({ id, status, onCall, hasApp, phone }) =>
        id !== memberId && status === 'available' && !onCall && (hasApp || phone),
    )
    .sort(
      (one, other) =>
        Number(assignees.has(other.id)) - Number(assignees.has(one.id)) || one.extension - other.extension,
    );
}

function offerColleagues(context: Context, { holder, seat, memberId }: Seated, first: Clip[]): void {
  const { flow } = context;
  if (holder.seat === 'near' && flow.seats.consult) return endConsultation(context, false);
  const colleagues = freeColleagues(context, memberId);
  seat.choosing = flow.setup.kind === 'outside' && holder.seat === 'near' && colleagues.length > 0;
  if (!seat.choosing) return say(context, holder, words('no_colleagues'));
  // The prompts are recorded in advance, so a name is spelled.
  const choices = colleagues
    .slice(0, CHOICES_READ_OUT)
    .flatMap(({ name, extension }) => [
      ...words('for'),
      ...spelled(name.split(' ')[0] ?? '').slice(0, 8),
      ...words('press'),
      ...spelled(String(extension)),
      pause(0.4),
    ]);
  say(context, holder, [...first, ...words('choose_colleague'), ...choices, pause(6)]);
}

function choosingKey(context: Context, seated: Seated, digit: string): void {
  const { holder, seat, memberId } = seated;
  const keys = holder.keys + digit;
  Object.assign(holder, { keys: '', keysUntil: null, sound: null });
  if (digit === '*') return void (seat.choosing = false);
  const mayGoOn = freeColleagues(context, memberId).some(
    ({ extension }) => `${extension}`.length > keys.length && `${extension}`.startsWith(keys),
  );
  if (digit === '#' || (keys.length >= 3 && !mayGoOn)) return choose(context, seated, keys.replace('#', ''));
  Object.assign(holder, { keys, keysUntil: context.world.now + 2 * CODE_MS });
}

function choose(context: Context, seated: Seated, keys: string): void {
  const target = freeColleagues(context, seated.memberId).find(({ extension }) => String(extension) === keys);
  if (!target) return offerColleagues(context, seated, words('not_possible'));
  seated.seat.choosing = false;
  // The member stays on until the colleague answers, which spares a second call to the phone if nobody does.
  transferTo(context, seated, target.id, 'on_answer');
}
