// A member who dials the business number from their own phone: the PIN, then calling out, voicemail and status.
import type { Clip } from '../../media/contract';
import { type Context, due, note, SECOND } from './context';
import { endCall } from './ending';
import type { PinResult } from './events';
import { pause, say, spokenNumber, words } from './legs';
import type { Leg, MenuStage, MenuStep } from './state';

const PIN_LENGTH = 6;
const PIN_TRIES_PER_CALL = 3;
const IGNORED_PROMPTS = 3;
const KEY_GAP_MS = 6 * SECOND;
const LONGEST_NUMBER = 20;
const LONGEST_VISIT_MS = 30 * 60 * SECOND;

export interface Visit {
  menu: MenuStage;
  leg: Leg;
  memberId: string;
}

function ask(context: Context, { menu, leg }: Visit, step: MenuStep, first: Clip[] = []): void {
  const prompts = {
    pin: words('enter_pin'),
    options: words('menu'),
    number: words('enter_number'),
    message: words('after_message'),
    waiting: [],
  };
  menu.step = step;
  Object.assign(leg, { keys: '', keysUntil: null });
  say(context, leg, [pause(0.3), ...first, ...prompts[step.name], pause(6)]);
}

export function settleMenu(context: Context, visit: Visit): void {
  const { menu, leg, memberId } = visit;
  if (!context.world.member(memberId) || due(context, context.flow.startedAt + LONGEST_VISIT_MS))
    return endCall(context, 'hung_up', 'goodbye');
  if (leg.keys) {
    if (due(context, leg.keysUntil)) submit(context, visit);
  } else if (!leg.sound) {
    if (++menu.ignored > IGNORED_PROMPTS) endCall(context, 'hung_up', 'goodbye');
    else ask(context, visit, menu.step);
  }
}

export function menuKey(context: Context, visit: Visit, digit: string): void {
  const { menu, leg } = visit;
  menu.ignored = 0;
  switch (menu.step.name) {
    case 'pin':
    case 'number':
      if (digit === '#') return leg.keys ? submit(context, visit) : undefined;
      if (digit === '*') return ask(context, visit, menu.step.name === 'pin' ? menu.step : { name: 'options' });
      Object.assign(leg, { keys: leg.keys + digit, keysUntil: context.world.now + KEY_GAP_MS, sound: null });
      if (leg.keys.length >= (menu.step.name === 'pin' ? PIN_LENGTH : LONGEST_NUMBER)) submit(context, visit);
      return;
    case 'options':
      return chooseOption(context, visit, digit);
    case 'message':
      return afterMessage(context, visit, digit);
    case 'waiting':
      return;
  }
}

function submit(context: Context, visit: Visit): void {
  const { menu, leg, memberId } = visit;
  if (menu.step.name !== 'pin') return vet(context, visit, leg.keys);
  // A PIN that was broken off is not a guess.
  if (leg.keys.length < PIN_LENGTH) return ask(context, visit, menu.step, words('wrong_code'));
  context.effects.push({ type: 'check_pin', memberId, pin: leg.keys });
  menu.pinTries++;
  ask(context, visit, { name: 'waiting' });
}

function vet(context: Context, visit: Visit, digits: string): void {
  context.effects.push({ type: 'vet_number', memberId: visit.memberId, digits });
  ask(context, visit, { name: 'waiting' });
}

export function pinChecked(context: Context, visit: Visit, result: PinResult): void {
  const { menu } = visit;
  if (result.right) {
    Object.assign(menu, { lastMissed: result.lastMissed, messages: result.messages });
    ask(context, visit, { name: 'options' });
  } else if (result.locked || menu.pinTries >= PIN_TRIES_PER_CALL) {
    endCall(context, 'blocked', result.locked ? 'pin_locked' : 'goodbye');
  } else {
    ask(context, visit, { name: 'pin' }, words('wrong_code'));
  }
}

function chooseOption(context: Context, visit: Visit, digit: string): void {
  const { menu, memberId } = visit;
  if (digit === '1')
    return menu.lastMissed
      ? vet(context, visit, menu.lastMissed)
      : ask(context, visit, menu.step, words('no_missed_call'));
  if (digit === '2') return ask(context, visit, { name: 'number' });
  if (digit === '3') return playMessage(context, visit);
  if (digit !== '4' && digit !== '5') return ask(context, visit, menu.step);
  context.effects.push({ type: 'set_status', memberId, status: digit === '4' ? 'away' : 'available' });
  ask(context, visit, menu.step, words(digit === '4' ? 'now_away' : 'now_available'));
}

function playMessage(context: Context, visit: Visit): void {
  const [message] = visit.menu.messages;
  if (!message) return ask(context, visit, { name: 'options' }, words('no_voicemail'));
  context.effects.push({ type: 'mark_heard', memberId: visit.memberId, callId: message.callId });
  const caller = message.remote ? [...words('message_from'), ...spokenNumber(message.remote)] : words('withheld');
  const file = context.world.audioFile('voicemail', message.callId);
  ask(context, visit, { name: 'message' }, [...caller, { tone: 'beep' }, { file }, { tone: 'beep' }]);
}

function afterMessage(context: Context, visit: Visit, digit: string): void {
  const { menu } = visit;
  const remote = menu.messages[0]?.remote;
  if (digit === '1') return remote ? vet(context, visit, remote) : ask(context, visit, menu.step, words('withheld'));
  if (digit === '2') return playMessage(context, visit);
  if (digit !== '3' && digit !== '*') return;
  menu.messages.shift();
  if (digit === '3') playMessage(context, visit);
  else ask(context, visit, { name: 'options' });
}

/** The visit becomes an ordinary outbound Call, with the member already in the near seat. */
export function numberVetted(context: Context, visit: Visit, remote: string | null): void {
  const { flow, world } = context;
  if (!remote) return ask(context, visit, { name: 'options' }, words('not_allowed'));
  visit.leg.sound = null;
  Object.assign(flow, { stage: { name: 'call' }, logged: true, startedAt: world.now });
  flow.setup.remote = remote;
  flow.serving = { memberId: visit.memberId, leg: 'phone', since: null };
  note(context, { type: 'started' });
}
