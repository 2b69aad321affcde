// The ways in which a call begins.
import { type Outcome, settle } from './advance';
import { TEST_KEY } from './checks';
import { type Context, emptySeat, note, SECOND } from './context';
import { OWN_PHONE_RINGS_MS } from './controls';
import { addLeg, answerLeg, ringApp, ringPhone } from './legs';
import { newHunt, routeInbound } from './ring-plan';
import type { Flow, Setup, Stage, World } from './state';

/** The leg of the SIP call with which an inbound call or a visit to the phone menu begins. */
export const ARRIVING_LEG = 'leg1';
const TEST_RINGS_APP_MS = 15 * SECOND;

export type Opening =
  | { type: 'inbound'; open: boolean }
  | { type: 'from_app'; memberId: string; clientId: string; flowing: string[] }
  | { type: 'from_phone'; memberId: string; phone: string }
  | { type: 'phone_menu'; memberId: string }
  | { type: 'verify'; memberId: string; phone: string; code: string }
  | { type: 'ring_test'; memberId: string; phone: string | null };

export const setupOf = (fields: Pick<Setup, 'id' | 'kind' | 'direction'> & Partial<Setup>): Setup => ({
  remote: null,
  line: null,
  strategy: 'simultaneous',
  rotation: 0,
  record: false,
  greetingFile: null,
  colleagueId: null,
  waitForAudio: false,
  ...fields,
});

export function begin(setup: Setup, opening: Opening, world: World): Outcome {
  const flow: Flow = {
    setup: { ...setup },
    stage: openingStage(setup, opening),
    startedAt: world.now,
    legs: [],
    seats: { near: emptySeat(), far: emptySeat(), consult: null },
    flowing: [],
    farReached: opening.type === 'inbound',
    recording: 'off',
    recorded: false,
    serial: 0,
    wakeAt: null,
    logged: false,
    answeredAt: null,
    endedAt: null,
    ending: null,
    voicemailMs: null,
    serving: null,
    parts: {},
    phoneCheck: null,
    devicesRung: [],
  };
  const context: Context = { flow, world, effects: [] };
  flow.logged = flow.stage.name === 'call';
  if (flow.logged) note(context, { type: 'started' });
  addFirstLegs(context, opening);
  return settle(context);
}

function openingStage({ kind }: Setup, opening: Opening): Stage {
  switch (opening.type) {
    case 'inbound':
    case 'from_phone':
      return { name: 'call' };
    case 'from_app':
      return kind === 'echo' || kind === 'greeting'
        ? { name: 'solo', prompted: false, recordingSince: null }
        : { name: 'call' };
    case 'phone_menu':
      return { name: 'menu', step: { name: 'pin' }, pinTries: 0, ignored: 0, lastMissed: null, messages: [] };
    case 'verify':
      return { name: 'check', code: opening.code, tries: 0 };
    case 'ring_test':
      return { name: 'check', code: TEST_KEY, tries: 0 };
  }
}

function addFirstLegs(context: Context, opening: Opening): void {
  const { flow, world } = context;
  const { near, far } = flow.seats;
  if (opening.type === 'inbound') {
    far.legId = addLeg(context, { kind: 'outside', seat: 'far', memberId: null }).id;
    if (opening.open) context.effects.push({ type: 'ring_back', legId: far.legId });
    return routeInbound(context, opening.open);
  }
  const { memberId } = opening;
  switch (opening.type) {
    case 'from_app':
      near.legId = addLeg(context, {
        kind: 'app',
        seat: 'near',
        memberId,
        clientId: opening.clientId,
        state: 'connected',
      }).id;
      flow.flowing = [...opening.flowing];
      flow.serving = { memberId, leg: 'app', since: null };
      return;
    case 'from_phone':
      near.hunt = newHunt(context, 'dial', OWN_PHONE_RINGS_MS);
      ringPhone(context, 'near', memberId, opening.phone, 'dial');
      flow.serving = { memberId, leg: 'phone', since: null };
      return;
    case 'phone_menu': {
      const leg = addLeg(context, { kind: 'phone', seat: 'near', memberId });
      near.legId = leg.id;
      return answerLeg(context, leg);
    }
    case 'verify':
    case 'ring_test':
      if (opening.phone) {
        flow.phoneCheck = { e164: opening.phone, result: 'ringing' };
        ringPhone(context, 'near', memberId, opening.phone, 'test').until = world.now + OWN_PHONE_RINGS_MS;
      }
      if (opening.type === 'ring_test')
        ringApp(context, 'near', memberId, 'test').until = world.now + TEST_RINGS_APP_MS;
  }
}
