import { describe, expect, test } from 'vitest';
import { answered, member, rig, withPhone } from './flow-rig';

const roundRobin = { setup: { strategy: 'round_robin' } };

describe('who rings', () => {
  test('outside business hours the call goes to voicemail', () => {
    const call = rig([member('A')], { opening: { type: 'inbound', open: false } });
    expect(call.ringing()).toEqual([]);
    expect(call.hears('far')).toBe('closed beep');
    expect(call.facts()).toMatchObject({ state: 'missed', ending: 'after_hours' });
  });

  test('simultaneous rings every available assignee', () => {
    const call = rig([member('A'), member('B', { status: 'away' }), member('C'), member('D', { unassigned: true })]);
    expect(call.ringing()).toEqual(['A app', 'C app']);
    expect(call.did('answer')).toEqual([]);
  });

  test('with nobody available the caller goes straight to voicemail', () => {
    const call = rig([member('A', { status: 'offline' })]);
    expect(call.facts()).toMatchObject({ state: 'missed', ending: 'nobody_available' });
  });

  test('round-robin gives each member 20 s, and comes round again', () => {
    const call = rig([member('A'), member('B')], roundRobin);
    call.acknowledge('A');
    call.wait(19.9);
    expect(call.ringing()).toEqual(['A app']);
    call.wait(0.1);
    expect(call.ringing()).toEqual(['B app']);
    expect(call.held()).toEqual(['B']);
    call.acknowledge('B');
    call.wait(20);
    expect(call.ringing()).toEqual(['A app']);
  });

  test('round-robin starts each call with the next available member', () => {
    const team = [member('A'), member('B', { status: 'away' }), member('C'), member('D')];
    const first = [0, 1, 2, 3].map((rotation) => rig(team, { setup: { strategy: 'round_robin', rotation } }).ringing());
    expect(first.flat()).toEqual(['A app', 'C app', 'D app', 'A app']);
  });

  test('a lone member in round-robin rings without a break', () => {
    const call = rig([member('A')], roundRobin);
    call.acknowledge('A');
    call.wait(59);
    expect(call.ringing()).toEqual(['A app']);
    expect(call.did('step').filter(({ step }) => step.type === 'rung')).toHaveLength(1);
  });

  test('round-robin adds the next member when an app stays silent for 3 s, and the first may still win', () => {
    const call = rig([member('A'), member('B')], roundRobin);
    call.wait(3);
    expect(call.ringing()).toEqual(['A app', 'B app']);
    call.accept('A');
    expect(call.hears('far')).toBe('A app');
  });

  test('a decline moves on at once, and the last one leads to voicemail', () => {
    const call = rig([withPhone('A'), member('B')], roundRobin);
    call.act('A', 'decline');
    expect(call.ringing()).toEqual(['B app']);
    call.act('B', 'decline');
    expect(call.hears('far')).toBe('voicemail beep');
    expect(call.did('dial')).toEqual([]);
  });

  test('a caller waits for a member who is on another call', () => {
    const call = rig([member('A')], { busy: ['A'] });
    call.wait(30);
    expect(call.facts().state).toBe('ringing');
    expect(call.ringing()).toEqual([]);
    call.busy.clear();
    call.send({ type: 'freed', memberId: 'A' });
    expect(call.ringing()).toEqual(['A app']);
  });

  test('a member who is freed while the claim is on its way is still rung', () => {
    const call = rig([member('A')], { answerClaims: false });
    const [{ huntId }] = call.did('claim');
    call.send({ type: 'freed', memberId: 'A' });
    call.send({ type: 'claimed', huntId, granted: [], refused: ['A'] });
    expect(call.did('claim')).toHaveLength(2);
  });

  test('a member who goes away stops ringing, and one who comes back starts', () => {
    const team = [member('A'), member('B', { status: 'away' })];
    const call = rig(team);
    [team[0].status, team[1].status] = ['away', 'available'];
    call.send({ type: 'tick' });
    expect(call.ringing()).toEqual(['B app']);
  });
});

describe.each([
  ['simultaneous', 'app', ['A app', 'B app'], ['A app', 'B app'], ['A app', 'B app']],
  ['simultaneous', 'phone', ['A phone', 'B phone'], ['A phone', 'B phone'], ['A phone', 'B phone']],
  ['simultaneous', 'app_then_phone', ['A app', 'B app'], ['A phone', 'B phone'], ['A phone', 'B phone']],
  ['round_robin', 'app', ['A app'], ['B app'], ['A app']],
  ['round_robin', 'phone', ['A phone'], ['B phone'], ['A phone']],
  ['round_robin', 'app_then_phone', ['A app'], ['A phone', 'B app'], ['A app', 'B phone']],
])('%s with %s', (strategy, mode, ...expected) => {
  test('rings the right places at 0, 20 and 40 s, and is missed at 60 s', () => {
    const call = rig([withPhone('A', { mode }), withPhone('B', { mode })], { setup: { strategy } });
    for (const places of expected) {
      expect(call.ringing()).toEqual(places);
      call.acknowledge('A', 'B');
      call.wait(19.9);
      expect(call.ringing()).toEqual(places);
      expect(call.facts().state).toBe('ringing');
      call.wait(0.1);
    }
    expect(call.ringing()).toEqual([]);
    expect(call.facts()).toMatchObject({ state: 'missed', ending: 'no_answer', durationSec: 0 });
    expect(call.hears('far')).toBe('voicemail beep');
  });
});

describe('forwarding', () => {
  test('a registered device that stays silent is passed over after 3 s', () => {
    const call = rig([withPhone('A')]);
    call.wait(2.9);
    expect(call.ringing()).toEqual(['A app']);
    call.wait(0.1);
    expect(call.ringing()).toEqual(['A app', 'A phone']);
  });

  test('a member with no device is dialled at once', () => {
    expect(rig([withPhone('A', { hasApp: false })]).ringing()).toContain('A phone');
  });

  test('a member with no verified phone keeps ringing in the app, whatever the mode', () => {
    const call = rig([member('A'), member('B', { mode: 'phone' })]);
    call.wait(59);
    expect(call.ringing()).toEqual(['A app', 'B app']);
  });

  test.each(['busy', 'carrier_failure', 'no_answer'])('when the phone ends with %s, the app rings again', (how) => {
    const call = rig([withPhone('A')]);
    call.acknowledge('A');
    call.wait(21);
    call.phoneEnds('A', how);
    expect(call.ringing()).toEqual(['A app']);
    expect(call.did('dial')).toHaveLength(1);
  });

  test('when the only phone is busy, the caller is not kept waiting', () => {
    const call = rig([withPhone('A', { mode: 'phone' })]);
    call.phoneEnds('A', 'busy');
    expect(call.hears('far')).toBe('voicemail beep');
  });

  test("the phone's voicemail never wins, and the others ring on", () => {
    const call = rig([withPhone('A', { mode: 'phone' }), member('B')]);
    call.pickUp('A');
    expect(call.hears('A').match(/take_call/g)).toHaveLength(3);
    expect(call.hears('A')).toContain('call_for_line 0 1 0 0');
    expect(call.did('answer')).toEqual([]);
    call.finishSounds();
    expect(call.ringing()).toEqual(['B app']);
  });

  test('of two members who press 1 together, one is connected and the other is told', () => {
    const call = rig([withPhone('A', { mode: 'phone' }), withPhone('B', { mode: 'phone' })]);
    call.pickUp('A');
    call.pickUp('B');
    const loser = call.flow.legs.find((leg) => leg.memberId === 'B');
    call.press('A', '1');
    call.send({ type: 'digit', legId: loser.id, digit: '1' });
    expect([call.hears('far'), call.hears('A'), call.hears('B')]).toEqual(['A phone', 'far', 'taken']);
    expect(call.held()).toEqual(['A']);
  });

  test('3 reads the number out, 2 declines, and confirmation can be turned off', () => {
    const call = rig([withPhone('A', { mode: 'phone' }), withPhone('B', { mode: 'phone', confirmByKey: false })]);
    call.pickUp('A');
    call.press('A', '3');
    expect(call.hears('A')).toContain('caller_is plus 4 4 7 7 0 0 9 0 0 0 0 1');
    call.press('A', '2');
    expect(call.ringing()).toEqual(['B phone']);
    call.pickUp('B');
    expect(call.hears('far')).toBe('B phone');
  });

  test('a phone picked up at 59 s may finish its prompt, and the duration runs from the key', () => {
    const call = rig([withPhone('A', { mode: 'phone' })]);
    call.wait(59);
    call.pickUp('A');
    call.wait(5);
    call.press('A', '1');
    call.wait(10);
    call.far('leg_ended', { how: 'hung_up' });
    expect(call.facts()).toMatchObject({ state: 'completed', leg: 'phone', memberId: 'A', durationSec: 10 });
  });
});

describe('answering', () => {
  test('the caller is answered only once the accepted app carries audio', () => {
    const call = rig([member('A'), member('B')]);
    call.act('A', 'answer');
    expect(call.did('answer')).toEqual([]);
    expect(call.view('A').phase).toBe('connecting');
    call.audio('A');
    expect(call.did('answer')).toHaveLength(1);
    expect(call.view('B').outcome).toMatchObject({ how: 'answered_elsewhere', talked: false });
  });

  test('audio without an Accept wins nothing', () => {
    const call = rig([member('A')]);
    call.audio('A');
    expect(call.facts().state).toBe('ringing');
  });

  test('an Accept with no audio in 3 s loses, and the phone is tried at once', () => {
    const call = rig([withPhone('A'), member('B')]);
    call.acknowledge('A', 'B');
    call.wait(1);
    call.act('A', 'answer');
    call.wait(3);
    expect(call.ringing()).toEqual(['A app', 'A phone', 'B app']);
  });

  test('the second to accept is told, and repeating an Accept is harmless', () => {
    const call = answered([member('A'), member('B')]);
    call.act('A', 'answer');
    expect(call.did('refuse')).toEqual([]);
    call.act('B', 'answer');
    call.act('A', 'answer', {}, 'other tab');
    expect(call.did('refuse').map(({ code }) => code)).toEqual(['call_taken', 'call_taken']);
  });

  test.each([
    ['the app rings', (_call) => {}],
    ['the phone rings', (call) => call.wait(5)],
    ['the prompt plays', (call) => (call.wait(5), call.pickUp('A'))],
    ['an Accept waits for audio', (call) => call.act('A', 'answer')],
    ['the greeting plays', (call) => call.wait(61)],
  ])('a caller who gives up while %s leaves a missed call and nothing else', (_stage, reach) => {
    const call = rig([withPhone('A')]);
    reach(call);
    call.far('leg_ended', { how: 'cancelled' });
    expect(call.held()).toEqual([]);
    call.finishSounds();
    expect(call.finished()).toBe(true);
    expect(call.facts()).toMatchObject({ state: 'missed', durationSec: 0, answeredAt: null });
  });
});

describe('voicemail', () => {
  const leave = (seconds, setup = {}) => {
    const call = rig([], { setup });
    call.finishSounds();
    call.wait(seconds);
    call.far('leg_ended', { how: 'hung_up' });
    return call;
  };

  test('a missed call becomes voicemail when a message is left', () => {
    expect(leave(12).facts()).toMatchObject({ state: 'voicemail', voicemailSec: 12, durationSec: 0 });
  });

  test('hanging up at the beep leaves no message', () => {
    const call = leave(0.5);
    expect(call.facts().state).toBe('missed');
    expect(call.did('discard_audio')).toHaveLength(1);
  });

  test('a message stops at three minutes', () => {
    expect(leave(500).facts().voicemailSec).toBe(180);
  });

  test("the number's own greeting replaces the default", () => {
    expect(rig([], { setup: { greetingFile: 'own.wav' } }).hears('far')).toBe('own.wav beep');
  });
});
