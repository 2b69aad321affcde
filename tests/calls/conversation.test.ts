import { describe, expect, test } from 'vitest';
import { answered, member, phoneOf, placed, rig, withPhone } from './flow-rig';

const colleague = (id, fields = {}) => member(id, { unassigned: true, ...fields });

function onPhone(team) {
  const call = rig([withPhone('A', { mode: 'phone' }), ...team]);
  call.pickUp('A');
  call.press('A', '1');
  return call;
}

describe('placing a call', () => {
  test('a bare 180 gives local ringback, and early media replaces it once its packets come', () => {
    const call = placed([member('A')]);
    call.far('leg_progress', { earlyMedia: false });
    expect(call.hears('A')).toBe('ringback');
    call.far('leg_progress', { earlyMedia: true });
    expect(call.hears('A')).toBe('ringback');
    call.far('flowing');
    expect(call.hears('A')).toBe('far');
    expect(call.facts().state).toBe('ringing');
  });

  test.each([
    ['busy', 'missed'],
    ['no_answer', 'missed'],
    ['invalid_number', 'failed'],
    ['carrier_failure', 'failed'],
  ])('%s makes it %s, and the member is told which', (how, state) => {
    const call = placed([member('A')]);
    call.far('leg_ended', { how });
    expect(call.facts()).toMatchObject({ state, ending: how });
    expect(call.view('A').outcome.how).toBe(how);
  });

  test("nobody is dialled until the member's app is heard", () => {
    const opening = { type: 'from_app', memberId: 'A', clientId: 'tab', flowing: [] };
    const call = rig([member('A')], { setup: { waitForAudio: true }, opening } as any);
    call.wait(10);
    expect(call.did('dial')).toEqual([]);
    expect(call.facts()).toMatchObject({ state: 'failed', ending: 'connection_lost' });
  });

  test('calling by phone rings the member first', () => {
    const call = rig([withPhone('A')], { opening: { type: 'from_phone', memberId: 'A', phone: phoneOf('A') } } as any);
    call.pickUp('A');
    expect(call.did('dial')).toHaveLength(1);
    call.press('A', '1');
    call.far('leg_answered');
    expect([call.hears('A'), call.hears('far'), call.facts().leg]).toEqual(['far', 'A phone', 'phone']);
  });

  test('a colleague is reached without the trunk, and either side can hold or hang up', () => {
    const call = placed([member('A'), colleague('B')], { kind: 'colleague', remote: null, colleagueId: 'B' });
    expect(call.hears('A')).toBe('ringback');
    expect(call.view('B')).toMatchObject({ phase: 'ringing', direction: 'inbound', colleague: { id: 'A' } });
    call.accept('B');
    expect([call.hears('A'), call.hears('B')]).toEqual(['B app', 'A app']);
    call.act('B', 'hold', { on: true });
    expect(call.hears('A')).toBe('music');
    call.act('B', 'hangup');
    expect([call.view('A').outcome.how, call.view('B').outcome.how]).toEqual(['remote_hung_up', 'hung_up']);
    expect(call.did('dial')).toEqual([]);
  });

  test('a cap warns a minute before it cuts', () => {
    const call = placed([member('A')]);
    call.far('leg_answered');
    call.far('cap_near');
    expect(call.hears('A')).toBe('cap_warning');
    call.wait(59);
    expect(call.facts().state).toBe('in_progress');
    call.wait(1);
    expect(call.facts()).toMatchObject({ state: 'completed', ending: 'cap_reached' });
  });

  test('a trunk leg whose audio dies is hung up, unless it put us on hold', () => {
    const call = answered([member('A')]);
    call.far('leg_paused', { paused: true });
    call.far('stalled');
    call.wait(600);
    expect(call.facts().state).toBe('in_progress');
    call.far('leg_paused', { paused: false });
    call.wait(60);
    expect(call.facts()).toMatchObject({ state: 'completed', ending: 'connection_lost' });
  });
});

describe('recording', () => {
  test('starts after its announcement, and leaves out hold and mute', () => {
    const call = answered([member('A')], { setup: { record: true } });
    expect([call.hears('far'), call.recording()]).toEqual(['recorded', null]);
    call.finishSounds();
    expect(call.recording().legIds).toHaveLength(2);
    call.act('A', 'mute', { on: true });
    expect(call.recording().legIds).toEqual(['leg1']);
    call.act('A', 'hold', { on: true });
    expect(call.recording()).toBeNull();
  });
});

describe('transfer', () => {
  test('a blind transfer splits the talk time', () => {
    const call = answered([member('A'), colleague('B')]);
    call.wait(10);
    call.act('A', 'transfer', { memberId: 'B', consult: false });
    call.act('A', 'transfer', { memberId: 'B', consult: false });
    expect([call.hears('far'), call.view('A').phase, call.view('B').ring.from.id]).toEqual([
      'music',
      'transferring',
      'A',
    ]);
    call.accept('B');
    expect(call.view('A').outcome).toMatchObject({ how: 'transferred', talked: true });
    expect(call.held()).toEqual(['B']);
    call.wait(20);
    call.act('B', 'hangup');
    expect(call.facts()).toMatchObject({ memberId: 'B', durationSec: 30, members: [{ talkSec: 10 }, { talkSec: 20 }] });
    expect(call.did('refuse')).toEqual([]);
  });

  test('an unanswered transfer comes back, and then goes to the team', () => {
    const team = [member('A'), colleague('B'), member('C')];
    const call = answered(team);
    call.act('A', 'transfer', { memberId: 'B', consult: false });
    call.wait(20);
    expect(call.view('A')).toMatchObject({ ring: { reason: 'return' }, notice: { type: 'transfer_failed' } });
    call.wait(20);
    expect(call.ringing()).toEqual(['C app']);
  });

  test('consulting keeps the caller out, and hanging up completes it', () => {
    const call = answered([member('A'), colleague('B')]);
    call.act('A', 'transfer', { memberId: 'B', consult: true });
    expect([call.hears('far'), call.hears('A')]).toEqual(['music', 'ringback']);
    call.accept('B');
    expect([call.hears('far'), call.hears('A'), call.hears('B')]).toEqual(['music', 'B app', 'A app']);
    call.act('A', 'hangup');
    expect([call.hears('far'), call.hears('B')]).toEqual(['B app', 'far']);
  });

  test('a colleague who declines or hangs up leaves the call with the member', () => {
    for (const leave of [(call) => call.act('B', 'decline'), (call) => (call.accept('B'), call.act('B', 'hangup'))]) {
      const call = answered([member('A'), colleague('B')]);
      call.act('A', 'transfer', { memberId: 'B', consult: true });
      leave(call);
      expect([call.hears('far'), call.held()]).toEqual(['A app', ['A']]);
    }
  });

  test('a colleague who is busy or away is refused, and the call stays', () => {
    const call = answered([member('A'), colleague('B', { onCall: true }), colleague('C', { status: 'away' })]);
    for (const memberId of ['B', 'C', 'A']) call.act('A', 'transfer', { memberId, consult: false });
    expect(call.did('refuse').map(({ code }) => code)).toEqual([
      'member_busy',
      'member_unavailable',
      'no_such_colleague',
    ]);
    expect(call.hears('far')).toBe('A app');
  });
});

describe('rescue', () => {
  function lost(call) {
    call.audio('A', false);
    call.wait(4);
    return call;
  }

  test('the phone is dialled 5 s after the last packet, and 1 continues the same call', () => {
    const call = answered([withPhone('A', { confirmByKey: false })]);
    call.act('A', 'mute', { on: true });
    call.audio('A', false);
    expect(call.view('A').phase).toBe('reconnecting');
    call.wait(3.9);
    expect(call.ringing()).toEqual([]);
    call.wait(0.1);
    expect([call.ringing(), call.hears('far')]).toEqual([['A phone'], 'reconnecting music']);
    call.pickUp('A');
    expect(call.hears('far')).toBe('reconnecting music');
    call.press('A', '1');
    expect([call.hears('far'), call.facts().leg]).toEqual(['A phone', 'phone']);
  });

  test('an app that returns first wins, and a phone that was picked up is told', () => {
    const call = lost(answered([withPhone('A')]));
    call.pickUp('A');
    call.audio('A');
    expect([call.hears('far'), call.hears('A', 'phone')]).toEqual(['A app', 'taken']);
  });

  test('an app that returns after the key does not take the call back', () => {
    const call = lost(answered([withPhone('A')]));
    call.pickUp('A');
    call.press('A', '1');
    call.audio('A');
    expect(call.hears('far')).toBe('A phone');
  });

  test('if neither returns, an inbound caller goes to the other assignees and then to voicemail', () => {
    const call = lost(answered([withPhone('A'), member('B')]));
    call.phoneEnds('A', 'carrier_failure');
    call.wait(24.9);
    expect(call.ringing()).toEqual([]);
    call.wait(0.1);
    expect(call.ringing()).toEqual(['B app']);
    call.wait(60);
    expect(call.hears('far')).toBe('voicemail beep');
    expect(call.did('answer')).toHaveLength(1);
  });

  test('an outbound call is rescued too, and otherwise ends with an apology', () => {
    const call = placed([withPhone('A')]);
    call.far('leg_answered');
    expect(lost(call).ringing()).toEqual(['A phone']);
    call.wait(25);
    expect(call.hears('far')).toBe('lost');
    expect(call.facts()).toMatchObject({ state: 'completed', ending: 'connection_lost' });
  });

  test("another of the member's devices can take over", () => {
    const call = lost(answered([member('A')]));
    call.act('A', 'move', { to: 'app' }, 'laptop');
    call.audio('A', true, 'laptop');
    expect(call.view('A')).toMatchObject({ phase: 'talking', place: { clientId: 'laptop' } });
  });

  test('a member who is removed mid-call hands the caller to the team', () => {
    const team = [member('A'), member('B')];
    const call = answered(team);
    team.shift();
    call.send({ type: 'tick' });
    expect(call.ringing()).toEqual(['B app']);
  });
});

describe('the own phone during a call', () => {
  test('moving there and back leaves no gap', () => {
    const call = answered([withPhone('A')]);
    const heard = new Set();
    call.onCommit = () => heard.add(call.hears('far'));
    call.act('A', 'move', { to: 'phone' });
    call.pickUp('A');
    call.press('A', '1*2');
    expect(call.view('A')).toMatchObject({ phase: 'ringing', ring: { reason: 'move' }, place: { leg: 'phone' } });
    call.accept('A');
    expect([...heard]).toEqual(['A app', 'A phone']);
    expect(call.hears('far')).toBe('A app');
  });

  test('a move that fails leaves the call where it was', () => {
    const call = answered([withPhone('A')]);
    call.act('A', 'move', { to: 'phone' });
    call.phoneEnds('A', 'busy');
    expect([call.hears('far'), call.view('A').notice.type]).toEqual(['A app', 'move_failed']);
  });

  test('*4 holds and resumes, and other digits pass through', () => {
    const call = onPhone([]);
    call.press('A', '*4');
    expect(call.hears('far')).toBe('music');
    call.press('A', '*45#***7*');
    call.wait(2);
    expect(call.hears('far')).toBe('A phone');
    expect(call.did('send_digits').map(({ digits }) => digits)).toEqual(['5', '#', '*', '*7', '*']);
  });

  test('*8 reads out the colleagues and transfers by short number', () => {
    const call = onPhone([colleague('B', { name: 'Zoë B' }), colleague('C', { status: 'away' })]);
    call.press('A', '*8');
    expect([call.hears('A'), call.hears('far')]).toEqual(['choose_colleague for z o e press 1 0 2', 'music']);
    call.press('A', '103');
    expect(call.hears('A')).toContain('not_possible');
    call.press('A', '102');
    call.accept('B');
    expect([call.hears('far'), call.hears('A')]).toEqual(['B app', 'transferring']);
  });

  test('a keypad transfer that nobody takes returns to the member', () => {
    const call = onPhone([colleague('B')]);
    call.press('A', '*8102');
    call.wait(20);
    expect([call.hears('far'), call.hears('A')]).toEqual(['A phone', 'not_possible']);
  });
});

describe('the phone menu', () => {
  const visit = () =>
    rig([withPhone('A')], { setup: { remote: null }, opening: { type: 'phone_menu', memberId: 'A' } } as any);

  test('nothing but the PIN is heard until it is right', () => {
    const call = visit();
    call.press('A', '2#');
    call.press('A', '4');
    call.wait(6);
    expect([call.did('vet_number'), call.did('set_status'), call.did('check_pin'), call.held()]).toEqual([
      [],
      [],
      [],
      [],
    ]);
    expect(call.flow.logged).toBe(false);
  });

  test('a caller who keys nothing is hung up', () => {
    const call = visit();
    for (let prompt = 0; prompt < 4; prompt++) call.finishSounds();
    expect(call.finished()).toBe(true);
  });

  test('voicemail is played in order, and can be returned', () => {
    const call = visit();
    call.press('A', '123456');
    const messages = [null, '+447700900002'].map((remote, index) => ({ callId: `message ${index}`, remote }));
    call.send({ type: 'pin_checked', result: { right: true, lastMissed: null, messages } });
    call.press('A', '1');
    expect(call.hears('A')).toContain('no_missed_call');
    call.press('A', '331');
    expect(call.did('mark_heard').map(({ callId }) => callId)).toEqual(['message 0', 'message 1']);
    expect(call.did('vet_number')).toMatchObject([{ digits: '+447700900002' }]);
  });
});
