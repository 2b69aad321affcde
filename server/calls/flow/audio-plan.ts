// Who hears what, worked out from the state alone.
import type { AudioPlan, Source } from '../../media/contract';
import { holderOf, isFlowing, mediaIdOf } from './context';
import type { Flow, Leg, SeatName, World } from './state';

const SILENCE: Source = { kind: 'silence' };
const RINGBACK: Source = { kind: 'sound', id: 'ringback', clips: [], loop: [{ tone: 'ringback' }] };
const MUSIC: Source = { kind: 'sound', id: 'music', clips: [], loop: [{ tone: 'music' }] };
const RECONNECTING: Source = {
  kind: 'sound',
  id: 'reconnecting',
  clips: [{ prompt: 'reconnecting' }],
  loop: [{ tone: 'music' }],
};

export function audioPlanOf(flow: Flow, world: World): AudioPlan {
  const hears = Object.fromEntries(flow.legs.map((leg) => [mediaIdOf(leg), sourceFor(flow, leg)]));
  const listenForTones = flow.legs
    .filter((leg) => leg.kind === 'phone' && leg.state !== 'ringing')
    .map((leg) => leg.id);
  return { hears, listenForTones, record: recordingOf(flow, world, hears) };
}

function sourceFor(flow: Flow, leg: Leg): Source {
  if (leg.sound) return { kind: 'sound', ...leg.sound };
  const seat = flow.seats[leg.seat];
  if (seat?.legId !== leg.id) return SILENCE;
  if (flow.setup.kind === 'echo' || flow.stage.name === 'check')
    return seat.muted ? SILENCE : { kind: 'leg', legId: mediaIdOf(leg) };
  if (flow.stage.name !== 'call') return SILENCE;
  const { consult } = flow.seats;
  if (leg.seat === 'far' && consult) return MUSIC;
  if (leg.seat === 'near' && consult) return voiceOf(flow, 'consult');
  if (leg.seat === 'consult') return voiceOf(flow, 'near', false);
  if (seat.holding || seat.choosing) return SILENCE;
  return voiceOf(flow, leg.seat === 'near' ? 'far' : 'near');
}

/** What is heard of a seat. A member's hold is meant for the other party, not for the colleague whom they consult. */
function voiceOf(flow: Flow, name: SeatName, holdApplies = true): Source {
  const seat = flow.seats[name];
  const leg = holderOf(flow, name);
  if (!seat) return SILENCE;
  if (!leg) return !seat.hunt ? SILENCE : name === 'near' ? MUSIC : RINGBACK;
  if (leg.state === 'ringing') {
    // RFC 3960 section 3.2: early media replaces local ringback only once its packets come.
    if (leg.progress === 'early_media' && isFlowing(flow, leg)) return { kind: 'leg', legId: leg.id };
    return leg.progress === 'none' ? SILENCE : RINGBACK;
  }
  if (seat.hunt && seat.lostAt !== null) return RECONNECTING;
  if ((seat.holding && holdApplies) || seat.choosing) return MUSIC;
  return seat.muted ? SILENCE : { kind: 'leg', legId: mediaIdOf(leg) };
}

function recordingOf(flow: Flow, world: World, hears: AudioPlan['hears']): AudioPlan['record'] {
  const { stage, setup } = flow;
  const [near, far] = [holderOf(flow, 'near'), holderOf(flow, 'far')];
  if (stage.name === 'voicemail' || stage.name === 'solo') {
    const speaker = stage.name === 'voicemail' ? far : near;
    if (stage.recordingSince === null || !speaker) return null;
    return {
      file: world.audioFile(stage.name === 'voicemail' ? 'voicemail' : 'greeting', setup.id),
      legIds: [mediaIdOf(speaker)],
    };
  }
  if (flow.recording !== 'on' || !near || !far || flow.seats.consult) return null;
  // Only what the two sides hear of each other is kept: nothing said while muted or on hold.
  const legIds = [near, far]
    .map((leg) => hears[mediaIdOf(leg)])
    .flatMap((source) => (source?.kind === 'leg' ? [source.legId] : []));
  return legIds.length > 0 ? { file: world.audioFile('recording', setup.id), legIds } : null;
}
