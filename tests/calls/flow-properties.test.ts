import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advance } from '@/server/calls/flow/advance';
import { audioPlanOf } from '@/server/calls/flow/audio-plan';
import { mediaIdOf, seatsOf } from '@/server/calls/flow/context';
import { member, phoneOf, rig } from './flow-rig';

const RUNS = Number(process.env.FUZZ_RUNS ?? 1500);
const IDS = ['A', 'B', 'C'];
const one = fc.constantFrom;
const who = one(...IDS);
const client = one('tab', 'tab', 'tab', 'laptop');

const teams = fc.tuple(
  ...IDS.map((id) =>
    fc.record({
      mode: one('app', 'phone', 'app_then_phone'),
      phone: one(phoneOf(id), phoneOf(id), null),
      confirmByKey: fc.boolean(),
      hasApp: fc.boolean(),
    }),
  ),
);
const openings = one(
  { opening: { type: 'inbound', open: true } },
  { opening: { type: 'inbound', open: true }, setup: { strategy: 'round_robin', record: true } },
  { opening: { type: 'inbound', open: false } },
  { opening: { type: 'from_app', memberId: 'A', clientId: 'tab', flowing: [] } },
  {
    opening: { type: 'from_app', memberId: 'A', clientId: 'tab', flowing: [] },
    setup: { kind: 'colleague', colleagueId: 'B', remote: null },
  },
  {
    opening: { type: 'from_app', memberId: 'A', clientId: 'tab', flowing: [] },
    setup: { kind: 'greeting', remote: null },
  },
  { opening: { type: 'from_phone', memberId: 'A', phone: phoneOf('A') } },
  { opening: { type: 'phone_menu', memberId: 'A' } },
  { opening: { type: 'ring_test', memberId: 'A', phone: phoneOf('A') }, setup: { kind: 'test' } },
);
const actions = fc.oneof(
  one('acknowledge', 'answer', 'decline', 'hangup', 'complete_transfer', 'cancel_transfer').map((action) => ({
    action,
  })),
  fc.record({ action: one('mute', 'hold'), on: fc.boolean() }),
  fc.record({ action: one('transfer'), memberId: who, consult: fc.boolean() }),
  fc.record({ action: one('move'), to: one('app', 'phone') }),
);
const sipEvents = fc.oneof(
  { weight: 5, arbitrary: one({ type: 'leg_answered' }) },
  { weight: 1, arbitrary: one('hung_up', 'busy', 'carrier_failure').map((how) => ({ type: 'leg_ended', how })) },
  {
    weight: 1,
    arbitrary: one(
      { type: 'stalled' },
      { type: 'flowing' },
      { type: 'cap_near' },
      { type: 'leg_progress', earlyMedia: true },
    ),
  },
);
const moves = fc.oneof(
  { weight: 4, arbitrary: fc.record({ do: one('accept'), who, client }) },
  { weight: 5, arbitrary: fc.record({ do: one('act'), who, client, action: actions }) },
  { weight: 2, arbitrary: fc.record({ do: one('audio'), who, client, on: fc.boolean() }) },
  { weight: 3, arbitrary: fc.record({ do: one('sip'), leg: fc.nat(5), event: sipEvents }) },
  {
    weight: 3,
    arbitrary: fc.record({
      do: one('keys'),
      leg: fc.nat(5),
      keys: one('1', '1', '2', '3', '*', '*2', '*4', '*8', '*8102', '123456'),
    }),
  },
  { weight: 3, arbitrary: fc.record({ do: one('wait'), seconds: one(0.5, 3, 5, 20, 31) }) },
  { weight: 6, arbitrary: fc.record({ do: one('answer_errand'), yes: one(true, true, true, false) }) },
  { weight: 1, arbitrary: fc.record({ do: one('sounds', 'freed', 'away', 'remove'), who }) },
);

function play(call, team, errands, move) {
  const sipLegs = call.flow.legs.filter((leg) => leg.kind !== 'app');
  const leg = sipLegs[move.leg % sipLegs.length];
  if (move.do === 'accept') call.accept(move.who, move.client);
  if (move.do === 'act') call.act(move.who, move.action.action, move.action, move.client);
  if (move.do === 'audio') call.audio(move.who, move.on, move.client);
  if (move.do === 'wait') call.wait(move.seconds);
  if (move.do === 'sounds') call.finishSounds();
  if (move.do === 'freed') call.send({ type: 'freed', memberId: move.who });
  if (move.do === 'keys' && leg) for (const digit of move.keys) call.send({ type: 'digit', legId: leg.id, digit });
  if (move.do === 'sip' && leg) {
    const weDialled = call.did('dial').some(({ legId }) => legId === leg.id);
    if (weDialled || move.event.type !== 'leg_answered') call.send({ ...move.event, legId: leg.id });
  }
  if (move.do === 'away' || move.do === 'remove') {
    const index = team.findIndex(({ id }) => id === move.who);
    if (index >= 0) team.splice(index, 1, ...(move.do === 'away' ? [{ ...team[index], status: 'away' }] : []));
    call.send({ type: 'tick' });
  }
  if (move.do === 'answer_errand') {
    const errand = errands.shift();
    call.busy = new Set(move.yes ? [] : IDS);
    if (errand?.type === 'claim') call.grant(errand);
    if (errand?.type === 'check_pin')
      call.send({ type: 'pin_checked', result: { right: move.yes, lastMissed: '+447700900002', messages: [] } });
    if (errand?.type === 'vet_number') call.send({ type: 'number_vetted', remote: move.yes ? '+447700900002' : null });
  }
}

function checkState(call) {
  const { flow } = call;
  const connected = flow.legs.filter((leg) => leg.state === 'connected');
  // At most one winner: a connected leg is its seat's one holder, and no member holds two seats.
  for (const leg of connected) expect(flow.seats[leg.seat]?.legId).toBe(leg.id);
  expect(new Set(connected.map((leg) => leg.memberId)).size).toBe(connected.length);
  expect(new Set(flow.legs.map(mediaIdOf)).size).toBe(flow.legs.length);
  // Nobody is left waiting for nothing.
  if (flow.stage.name === 'call')
    for (const [name, seat] of seatsOf(flow))
      if (name !== 'far' || flow.farReached) expect(seat.legId ?? seat.hunt).not.toBeNull();
  for (const [listener, source] of Object.entries<any>(audioPlanOf(flow, call.world()).hears)) {
    if (source.kind !== 'leg') continue;
    // Only legs that hold a seat hear or are heard.
    for (const id of [listener, source.legId]) {
      const leg = flow.legs.find((other) => mediaIdOf(other) === id);
      expect(flow.seats[leg.seat].legId).toBe(leg.id);
    }
  }
  for (const id of IDS) expect(call.view(id).id).toBe('call');
}

test('any order of events gives at most one winner, one final state, and leaves no leg or timer', () => {
  let answeredRuns = 0;
  const property = fc.property(
    teams,
    openings,
    fc.array(moves, { maxLength: 50, size: 'max' }),
    (traits, start, script) => {
      const team = traits.map((fields, index) => member(IDS[index], fields));
      const call = rig(team, { ...start, answerClaims: false } as any);
      const errands = call.did('claim');
      const finalStates = new Set();
      call.onCommit = (effects) => {
        errands.push(...effects.filter(({ type }) => ['claim', 'check_pin', 'vet_number'].includes(type)));
        if (call.flow.stage.name === 'over') finalStates.add(JSON.stringify(call.facts()));
      };
      for (const move of script) {
        play(call, team, errands, move);
        checkState(call);
      }

      // Every line goes dead, and no further event comes: the flow's own timers must clear up.
      for (const leg of call.flow.legs) call.send({ type: 'stalled', legId: mediaIdOf(leg) });
      call.wait(3600);
      expect(call.finished()).toBe(true);
      expect([call.flow.wakeAt, call.held(), finalStates.size]).toEqual([null, [], 1]);
      expect(call.did('step').filter(({ step }) => step.type === 'ended')).toHaveLength(1);
      expect(call.did('answer').length).toBeLessThanOrEqual(1);
      const arrived = ['inbound', 'phone_menu'].includes(start.opening.type) ? ['leg1'] : [];
      const legIds = (type) => call.did(type).map(({ legId }) => legId);
      expect(legIds('hang_up').sort()).toEqual([...arrived, ...legIds('dial')].sort());
      if (call.facts().answeredAt) answeredRuns++;
    },
  );
  fc.assert(property, { seed: 20270106, numRuns: RUNS });
  expect(answeredRuns).toBeGreaterThan(RUNS / 5);
}, 600_000);

test('advancing a flow leaves the old state as it was', () => {
  const call = rig([member('A')]);
  const before = structuredClone(call.flow);
  advance(call.flow, { type: 'leg_ended', legId: 'leg1', how: 'cancelled' }, call.world());
  expect(call.flow).toEqual(before);
});
