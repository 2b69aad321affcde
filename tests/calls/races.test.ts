import { describe, expect, test } from 'vitest';
import { membersHeld } from '@/server/calls/flow/views';
import { answered, member, phoneOf, rig, withPhone } from './flow-rig';

const onPhone = (options = {}) => {
  const call = rig([withPhone('A', { mode: 'phone' })], options);
  call.pickUp('A');
  call.press('A', '1');
  return call;
};
const phoneLeg = (call, id) => call.flow.legs.find((leg) => leg.memberId === id && leg.kind === 'phone').id;

test('a member whose turn ends as round-robin comes back to them stays reserved', () => {
  const call = rig([member('A'), member('B')], { setup: { strategy: 'round_robin' } });
  const heldThroughout = [];
  call.onCommit = () => heldThroughout.push(membersHeld(call.flow).has('A'));
  call.wait(20);
  expect(call.did('claim').at(-1).memberIds).toEqual(['A']);
  expect(heldThroughout).not.toContain(false);
});

test('a decline on a second device does not undo an Accept', () => {
  const call = rig([member('A')]);
  call.act('A', 'answer', {}, 'laptop');
  call.act('A', 'decline', {}, 'mobile');
  call.audio('A', true, 'laptop');
  expect(call.hears('far')).toBe('A app');
});

test('a caller who sent no audio while it rang still gets to leave a message', () => {
  const call = rig([member('A')]);
  call.far('stalled');
  call.wait(61);
  expect(call.hears('far')).toBe('voicemail beep');
});

test('a waiting caller is not sent away by a phone whose last call is still clearing', () => {
  const call = rig([withPhone('A', { mode: 'phone' })], { busy: ['A'] });
  call.busy.clear();
  call.send({ type: 'freed', memberId: 'A' });
  call.phoneEnds('A', 'busy');
  expect([call.facts().state, call.ringing(), call.held()]).toEqual(['ringing', [], ['A']]);
  call.wait(3);
  expect(call.ringing()).toEqual(['A phone']);
  call.phoneEnds('A', 'busy');
  expect(call.hears('far')).toBe('voicemail beep');
});

test('an Accept in the app, for a call that rings only the phone, says where it is', () => {
  const call = rig([withPhone('A', { mode: 'phone' })]);
  call.act('A', 'answer');
  expect([call.did('refuse')[0].code, call.ringing()]).toEqual(['ringing_on_phone', ['A phone']]);
});

describe('a cap', () => {
  test('that is reached while the phone waits for its key still warns and cuts', () => {
    const call = rig([withPhone('A', { mode: 'phone' })]);
    call.pickUp('A');
    call.send({ type: 'cap_near', legId: phoneLeg(call, 'A') });
    expect(call.hears('A')).toContain('take_call');
    call.press('A', '1');
    expect(call.hears('A')).toBe('cap_warning');
    call.wait(60);
    expect(call.facts()).toMatchObject({ state: 'completed', ending: 'cap_reached' });
  });

  test("on a consulted colleague's phone ends the consultation, and not the call", () => {
    const call = answered([member('A'), withPhone('B', { mode: 'phone', unassigned: true })]);
    call.act('A', 'transfer', { memberId: 'B', consult: true });
    call.pickUp('B');
    call.press('B', '1');
    call.send({ type: 'cap_near', legId: phoneLeg(call, 'B') });
    call.wait(60);
    expect(call.hears('far')).toBe('A app');
  });
});

describe('a move', () => {
  test('to the app outlasts putting the phone down first', () => {
    const call = onPhone();
    call.press('A', '*2');
    call.phoneEnds('A', 'hung_up');
    expect([call.hears('far'), call.held()]).toEqual(['music', ['A']]);
    call.accept('A');
    expect([call.hears('far'), call.facts().leg]).toEqual(['A app', 'app']);
  });

  test.each([
    ['is not accepted', (call) => (call.phoneEnds('A', 'hung_up'), call.wait(30))],
    ['is declined', (call) => (call.phoneEnds('A', 'hung_up'), call.act('A', 'decline'))],
    ['is hung up in the app', (call) => call.act('A', 'hangup')],
  ])('from the phone that %s ends the call', (_, leave) => {
    const call = onPhone();
    call.press('A', '*2');
    leave(call);
    expect([call.finished(), call.facts().ending]).toEqual([true, 'hung_up']);
  });

  test('whose app drops out tells the caller to wait, and still completes', () => {
    const call = answered([withPhone('A')]);
    call.act('A', 'move', { to: 'phone' });
    call.audio('A', false);
    expect(call.hears('far')).toBe('reconnecting music');
    call.pickUp('A');
    call.press('A', '1');
    expect(call.hears('far')).toBe('A phone');
  });
});

test.each([
  ['rings out', (call) => call.wait(30), { state: 'missed', ending: 'cancelled' }],
  ['is unreachable', (call) => call.phoneEnds('A', 'carrier_failure'), { state: 'failed' }],
])('"Call using my phone" does not blame the other party when the own phone %s', (_, fail, expected) => {
  const call = rig([withPhone('A')], { opening: { type: 'from_phone', memberId: 'A', phone: phoneOf('A') } } as any);
  fail(call);
  expect(call.facts()).toMatchObject(expected);
  expect(call.did('dial')).toHaveLength(1);
});

describe('"Ring me"', () => {
  const ringMe = () =>
    rig([withPhone('A')], { opening: { type: 'ring_test', memberId: 'A', phone: phoneOf('A') } } as any);

  test('goes on testing the phone after the app has accepted and hung up', () => {
    const call = ringMe();
    call.accept('A');
    call.act('A', 'hangup');
    call.pickUp('A');
    call.press('A', '1');
    expect(call.flow.phoneCheck.result).toBe('confirmed');
  });

  test('never finishes with the phone still shown as ringing', () => {
    const call = ringMe();
    call.act('A', 'decline');
    call.act('A', 'decline');
    expect([call.finished(), call.flow.phoneCheck.result]).toEqual([true, 'no_answer']);
  });
});
