// Calls that involve one member and nobody else: verifying a phone, "Ring me", the echo test and recording a greeting.
import type { PhoneCheckResult } from '@/shared/live-call';
import type { LegEnding } from '@/shared/model';
import { type Context, due, isFlowing, SECOND } from './context';
import { FIRST_AUDIO_MS } from './conversation';
import { endCall } from './ending';
import { dropLeg, pause, repeated, say, words } from './legs';
import { CONFIRM_MS } from './own-phone';
import type { CheckStage, Leg, Stage } from './state';

const CODE_TRIES = 3;
const LONGEST_ECHO_MS = 120 * SECOND;
const SHORTEST_GREETING_MS = 1 * SECOND;
const LONGEST_GREETING_MS = 60 * SECOND;

export const TEST_KEY = '1';

const codePrompt = ({ code }: CheckStage) =>
  repeated(3, [pause(0.5), ...words(code === TEST_KEY ? 'test_call' : 'enter_code'), pause(6)]);

export function checkPickedUp(context: Context, check: CheckStage, leg: Leg): void {
  Object.assign(leg, { state: 'confirming', until: context.world.now + CONFIRM_MS });
  say(context, leg, codePrompt(check));
}

export function checkKey(context: Context, check: CheckStage, leg: Leg, digit: string): void {
  const { flow, effects, world } = context;
  if (!flow.phoneCheck || !leg.memberId || !/\d/.test(digit)) return;
  leg.keys += digit;
  if (leg.keys.length < check.code.length) return say(context, leg, [pause(8), ...codePrompt(check)]);
  const right = leg.keys === check.code;
  if (!right && ++check.tries < CODE_TRIES) {
    Object.assign(leg, { keys: '', until: world.now + CONFIRM_MS });
    return say(context, leg, [...words('wrong_code'), ...codePrompt(check)]);
  }
  flow.phoneCheck.result = right ? 'confirmed' : 'wrong_code';
  if (right && check.code !== TEST_KEY)
    effects.push({ type: 'phone_verified', memberId: leg.memberId, e164: flow.phoneCheck.e164 });
  dropLeg(context, leg, 'hung_up', right ? 'confirmed' : 'goodbye');
}

export function phoneCheckFailed({ flow }: Context, how: LegEnding): void {
  const results: Partial<Record<LegEnding, PhoneCheckResult>> = {
    no_key: 'no_key',
    no_answer: 'no_answer',
    busy: 'busy',
    declined: 'busy',
    blocked: 'blocked',
  };
  if (flow.phoneCheck?.result === 'ringing') flow.phoneCheck.result = results[how] ?? 'unreachable';
}

export function settleCheck(context: Context): void {
  const { flow } = context;
  const app = flow.legs.find((leg) => leg.kind === 'app');
  if (app?.state === 'connected' && due(context, app.startedAt + LONGEST_ECHO_MS)) dropLeg(context, app, 'hung_up');
  if (flow.legs.every((leg) => leg.state === 'leaving')) endCall(context, 'hung_up');
}

type SoloStage = Extract<Stage, { name: 'solo' }>;

export function settleSolo(context: Context, solo: SoloStage, leg: Leg): void {
  const { flow, world } = context;
  const greeting = flow.setup.kind === 'greeting';
  if (!solo.prompted) {
    if (!isFlowing(flow, leg))
      return due(context, flow.startedAt + FIRST_AUDIO_MS) ? endCall(context, 'connection_lost') : undefined;
    solo.prompted = true;
    flow.answeredAt = world.now;
    say(context, leg, [pause(0.3), ...words(greeting ? 'record_greeting' : 'echo_test'), { tone: 'beep' }]);
  }
  if (greeting && !leg.sound) solo.recordingSince ??= world.now;
  const limit =
    solo.recordingSince === null ? flow.startedAt + LONGEST_ECHO_MS : solo.recordingSince + LONGEST_GREETING_MS;
  if (due(context, limit)) finishSolo(context, solo, leg);
}

/** A greeting is kept only if the member was still heard at its end. */
export function finishSolo(context: Context, { recordingSince }: SoloStage, leg: Leg): void {
  const { flow, world, effects } = context;
  const whole = isFlowing(flow, leg) && flow.recording !== 'failed';
  const kept = recordingSince !== null && whole && world.now - recordingSince >= SHORTEST_GREETING_MS;
  if (kept) effects.push({ type: 'greeting_recorded' });
  else if (recordingSince !== null) effects.push({ type: 'discard_audio', kind: 'greeting' });
  endCall(context, flow.setup.kind === 'greeting' && !kept ? 'cancelled' : 'hung_up');
}
