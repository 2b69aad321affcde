// The two ways out of a call: its end, and voicemail.
import type { CallEnding } from '@/shared/model';
import type { Clip } from '../../media/contract';
import type { Prompt } from '../../media/prompts';
import { type Context, due, emptySeat, holderOf, note, partOf, SECOND } from './context';
import { answerLeg, dropLeg, legEndingFor, pause, say, words } from './legs';
import type { Leg, Stage } from './state';

const SHORTEST_MESSAGE_MS = 1.5 * SECOND;
const LONGEST_MESSAGE_MS = 180 * SECOND;

/** Closes the talk time of whoever serves the call. */
export function stopServing({ flow, world }: Context): void {
  if (flow.serving?.since == null) return;
  partOf(flow, flow.serving.memberId).talkMs += world.now - flow.serving.since;
  flow.serving.since = null;
}

/** `ending` is as the near side sees it. `lastWords` are for every phone that is still on the line. */
export function endCall(context: Context, ending: CallEnding, lastWords?: Prompt): void {
  const { flow, world } = context;
  if (flow.stage.name === 'over') return;
  if (flow.stage.name === 'voicemail') closeMessage(context, flow.stage.recordingSince);
  stopServing(context);
  const [near, far] = [holderOf(flow, 'near'), holderOf(flow, 'far')];
  const handingOver = flow.seats.near.hunt?.from?.memberId;
  for (const leg of flow.legs.filter(({ state }) => state !== 'leaving')) {
    dropLeg(context, leg, legEndingFor(leg, ending), leg.state === 'confirming' ? 'taken' : lastWords);
  }
  for (const memberId of [near?.memberId, handingOver]) if (memberId) partOf(flow, memberId).how = ending;
  if (far?.memberId) partOf(flow, far.memberId).how = mirrored(ending);
  flow.seats = { near: emptySeat(), far: emptySeat(), consult: null };
  flow.stage = { name: 'over' };
  if (flow.phoneCheck?.result === 'ringing') flow.phoneCheck.result = 'no_answer';
  flow.endedAt = world.now;
  flow.ending ??= ending;
  note(context, { type: 'ended', how: flow.ending });
}

function mirrored(ending: CallEnding): CallEnding {
  if (ending === 'hung_up') return 'remote_hung_up';
  return ending === 'remote_hung_up' ? 'hung_up' : ending;
}

export function sendToVoicemail(context: Context, why: CallEnding): void {
  const { flow } = context;
  const caller = holderOf(flow, 'far');
  if (!caller) return endCall(context, why);
  stopServing(context);
  flow.stage = { name: 'voicemail', recordingSince: null };
  flow.ending = flow.answeredAt === null ? why : 'connection_lost';
  note(context, { type: 'voicemail' });
  answerLeg(context, caller);
  const { greetingFile } = flow.setup;
  const greeting: Clip[] = greetingFile
    ? [{ file: greetingFile }]
    : words(why === 'after_hours' ? 'closed' : 'voicemail');
  say(context, caller, [pause(0.3), ...greeting, pause(0.3), { tone: 'beep' }]);
}

export function settleVoicemail(context: Context, stage: Extract<Stage, { name: 'voicemail' }>, caller: Leg): void {
  if (stage.recordingSince === null && !caller.sound) stage.recordingSince = context.world.now;
  if (stage.recordingSince !== null && due(context, stage.recordingSince + LONGEST_MESSAGE_MS)) {
    endCall(context, 'hung_up', 'goodbye');
  }
}

function closeMessage({ flow, world, effects }: Context, recordingSince: number | null): void {
  if (recordingSince === null) return;
  const length = world.now - recordingSince;
  if (length >= SHORTEST_MESSAGE_MS) flow.voicemailMs = length;
  else effects.push({ type: 'discard_audio', kind: 'voicemail' });
}
