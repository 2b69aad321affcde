// Runs the pure call flow on a pretend clock, standing in for the trunk, the media room and the reservations.
import { advance, isFinished } from '@/server/calls/flow/advance';
import { audioPlanOf } from '@/server/calls/flow/audio-plan';
import { ARRIVING_LEG, begin, setupOf } from '@/server/calls/flow/begin';
import { appMediaId, holderOf, mediaIdOf } from '@/server/calls/flow/context';
import { factsOf } from '@/server/calls/flow/facts';
import { lastViewOf, membersHeld, viewOf } from '@/server/calls/flow/views';

export const CALLER = '+447700900001';
export const phoneOf = (id) => `+4477009001${id.charCodeAt(0)}`;

export const member = (id, fields = {}) => ({
  id,
  name: `Agent ${id}`,
  extension: 36 + id.charCodeAt(0),
  status: 'available',
  mode: 'app_then_phone',
  phone: null,
  confirmByKey: true,
  hasApp: true,
  onCall: false,
  ...fields,
});
export const withPhone = (id, fields = {}) => member(id, { phone: phoneOf(id), ...fields });

export function rig(
  members,
  { setup = {}, opening = { type: 'inbound', open: true }, busy = [], answerClaims = true } = {},
) {
  const START = 1_800_000_000_000;
  let now = START;
  const world = () => ({
    now,
    member: (id) => members.find((one) => one.id === id),
    assignees: () => members.filter((one) => !one.unassigned),
    colleagues: () => members,
    audioFile: (kind) => kind,
  });

  function commit({ flow, effects }) {
    call.flow = flow;
    call.effects.push(...effects);
    call.onCommit?.(effects);
    if (answerClaims) for (const effect of effects) if (effect.type === 'claim') call.grant(effect);
  }

  const legOf = (id, kind) =>
    call.flow.legs.find((leg) => leg.memberId === id && leg.kind === kind && leg.state !== 'leaving');
  const call = {
    flow: null as any,
    effects: [] as any[],
    busy: new Set(busy),
    onCommit: null as any,
    world,
    send: (event) => commit(advance(call.flow, event, world())),
    grant({ huntId, memberIds, firstOnly }) {
      const free = memberIds.filter((id) => !call.busy.has(id));
      const granted = firstOnly ? free.slice(0, 1) : free;
      const tried = firstOnly && granted[0] ? memberIds.slice(0, memberIds.indexOf(granted[0])) : memberIds;
      call.send({ type: 'claimed', huntId, granted, refused: tried.filter((id) => call.busy.has(id)) });
    },
    wait(seconds) {
      const until = now + seconds * 1000;
      while (call.flow.wakeAt !== null && call.flow.wakeAt <= until) {
        if (call.flow.wakeAt <= now) throw new Error('The flow asked to be woken in the past');
        now = call.flow.wakeAt;
        call.send({ type: 'tick' });
      }
      now = until;
    },
    act: (id, action, fields = {}, clientId = 'tab') =>
      call.send({ type: 'action', memberId: id, deviceId: `device ${id}`, clientId, action: { action, ...fields } }),
    acknowledge: (...ids) => ids.forEach((id) => call.act(id, 'acknowledge')),
    audio: (id, on = true, clientId = 'tab') =>
      call.send({ type: on ? 'flowing' : 'stalled', legId: appMediaId(id, clientId) }),
    accept(id, clientId = 'tab') {
      call.act(id, 'answer', {}, clientId);
      call.audio(id, true, clientId);
    },
    pickUp: (id) => call.send({ type: 'leg_answered', legId: legOf(id, 'phone').id }),
    phoneEnds: (id, how) => call.send({ type: 'leg_ended', legId: legOf(id, 'phone').id, how }),
    press: (id, digits) =>
      [...digits].forEach((digit) => call.send({ type: 'digit', legId: legOf(id, 'phone').id, digit })),
    far: (type, fields = {}) => call.send({ type, legId: holderOf(call.flow, 'far')?.id ?? ARRIVING_LEG, ...fields }),
    finishSounds() {
      for (const leg of call.flow.legs)
        if (leg.sound) call.send({ type: 'sound_ended', legId: mediaIdOf(leg), soundId: leg.sound.id });
    },
    /** Such as `['A app', 'B phone']`. */
    ringing: () =>
      call.flow.legs
        .filter((leg) => leg.memberId && (leg.state === 'ringing' || leg.state === 'confirming'))
        .map((leg) => `${leg.memberId} ${leg.kind}`)
        .sort(),
    /** What `far` or a member hears: who is speaking, or the prompts and tones. */
    hears(who, kind?) {
      const own = call.flow.legs.filter((leg) => leg.memberId === who && (!kind || leg.kind === kind));
      const leg =
        who === 'far'
          ? call.flow.legs.find((one) => one.kind === 'outside')
          : (own.find((one) => one.state === 'connected') ?? own.at(-1));
      const source: any = audioPlanOf(call.flow, world()).hears[mediaIdOf(leg)];
      if (source.kind === 'silence') return 'silence';
      if (source.kind === 'sound')
        return [...source.clips, ...(source.loop ?? [])]
          .flatMap((clip) => clip.prompt ?? clip.tone ?? clip.file ?? [])
          .join(' ');
      const speaker = call.flow.legs.find((one) => mediaIdOf(one) === source.legId);
      return speaker.memberId ? `${speaker.memberId} ${speaker.kind}` : 'far';
    },
    recording: () => audioPlanOf(call.flow, world()).record,
    view: (id) => viewOf(call.flow, world(), id) ?? lastViewOf(call.flow, world(), id),
    held: () => [...membersHeld(call.flow)].sort(),
    facts: () => factsOf(call.flow, now),
    did: (type) => call.effects.filter((effect) => effect.type === type),
    finished: () => isFinished(call.flow),
  };
  const inbound = opening.type === 'inbound';
  const base = {
    id: 'call',
    kind: 'outside',
    direction: inbound ? 'inbound' : 'outbound',
    remote: CALLER,
    line: '+442079460100',
  };
  commit(begin(setupOf({ ...base, ...setup } as any), opening as any, world()));
  return call;
}

/** An inbound call that A has taken in the app. */
export function answered(members, options?) {
  const call = rig(members, options);
  call.acknowledge('A');
  call.accept('A');
  return call;
}

/** An outbound call that A has placed in the app. */
export const placed = (members, setup = {}) =>
  rig(members, {
    setup,
    opening: { type: 'from_app', memberId: 'A', clientId: 'tab', flowing: [appMediaId('A', 'tab')] } as any,
  });
