// Keeps the system's call screen (CallKit, Android Telecom) showing what the app wants shown.
// The system holds one call at a time under an id of its own, and a push may have put one there before the app knew.
import * as System from 'expo-callkit-telecom';
import { useMicrophone } from '@/lib/audio/microphone';
import { flashError } from '@/lib/flash';
import { after } from '@/lib/timers/after';
import { keepRunning } from './background';
import { newKey } from './key';
import type { SystemCall, SystemRequests } from './system-calls-contract';

export interface WantedCall extends SystemCall {
  stage: 'ringing' | 'joining' | 'connected';
  muted: boolean;
  /** The last mute that both sides knew of. The session's own flag changes before the app hears of a press. */
  agreedMuted: boolean;
  /** The ring is kept from the system for a moment. */
  waiting: boolean;
  /** How far the system has been asked to go. It is not asked twice, whether or not it agreed. */
  asked: 'nothing' | 'ring' | 'carry';
  sessionId: string | null;
}

const ECHO_WAIT_MS = 1000;

export const wanted = new Map<string, WantedCall>();
/** Calls to take off the screen, if they are on it. */
export const endings = new Map<string, System.CallEndedReason>();

let work: Promise<void> = Promise.resolve();
let echo: { muted: boolean; heard(): void } | null = null;

/** Steps run one at a time, so each sees the system as the one before left it. */
export function inTurn(step: () => Promise<unknown>): void {
  work = work.then(step).then(
    () => undefined,
    (error) => console.warn('The system refused a change to its call screen.', error),
  );
}

export const wantedOn = (sessionId: string): WantedCall | undefined =>
  [...wanted.values()].find((call) => call.sessionId === sessionId);

export const callIdOf = (session: System.CallSession): string | undefined =>
  session.incomingCallEvent?.serverCallId ?? wantedOn(session.id)?.id;

/** The system announces the app's own mute just as it does the member's. Says whether this one was the app's. */
export function isEcho(muted: boolean): boolean {
  if (echo?.muted !== muted) return false;
  echo.heard();
  return true;
}

async function showMuted(sessionId: string, muted: boolean): Promise<void> {
  const heard = new Promise<void>((resolve) => {
    echo = { muted, heard: resolve };
    after(ECHO_WAIT_MS, resolve);
  });
  await Promise.all([System.setMuted(sessionId, muted), heard]).finally(() => (echo = null));
}

/** With no `phoneNumber`, since iOS would show that in place of the name. */
const partyOf = ({ id, remote, title, detail }: SystemCall): System.CallParticipant => ({
  id: remote ?? id,
  displayName: [title, detail].filter(Boolean).join(' · '),
});

async function open(call: WantedCall, requests: SystemRequests): Promise<void> {
  if (call.stage === 'ringing') {
    if (call.waiting || call.asked !== 'nothing') return;
    call.asked = 'ring';
    // Do Not Disturb refuses this, and the call can still be accepted in the app.
    return System.reportIncomingCall({
      eventId: newKey(),
      serverCallId: call.id,
      hasVideo: false,
      caller: partyOf(call),
    });
  }
  if (call.asked === 'carry') return;
  call.asked = 'carry';
  try {
    // Only a call that the system knows of gets the audio session, so one that never rang there goes in as outgoing.
    call.sessionId = await System.startOutgoingCall(partyOf(call), { hasVideo: false });
  } catch (error) {
    flashError('The phone is busy with another call.');
    requests.end(call.id);
    throw error;
  }
}

async function advance(call: WantedCall, session: System.CallSession): Promise<void> {
  call.sessionId = session.id;
  if (call.stage === 'ringing') {
    call.asked = 'ring';
    // Answered on the system's screen with no microphone: it must not look as if the member were on the call.
    if (session.status !== 'ringing' && useMicrophone.getState().problem)
      await System.reportCallEnded(session.id, 'failed');
    return;
  }
  const answeredInApp = call.asked !== 'carry' && session.status === 'ringing';
  call.asked = 'carry';
  if (answeredInApp) await System.answerCall(session.id);
  if (call.stage === 'connected' && session.origin !== 'incoming' && session.status === 'connecting') {
    await System.reportOutgoingCallConnected(session.id);
  }
  if (call.agreedMuted === call.muted) return;
  call.agreedMuted = call.muted;
  await showMuted(session.id, call.muted);
}

/** Takes one step towards what is wanted. The system's news of that step brings on the next. */
export async function settle(requests: SystemRequests): Promise<void> {
  const session = await System.getActiveCallSession();
  keepRunning(session !== null || wanted.size > 0);
  const calls = [...wanted.values()];
  const carried = calls.find((call) => call.stage !== 'ringing');
  if (!session) {
    endings.clear();
    const front = carried ?? calls[0];
    return front && open(front, requests);
  }
  const callId = callIdOf(session);
  const inTheWay = carried && carried.id !== callId;
  const ending = callId === undefined || inTheWay ? 'remoteEnded' : endings.get(callId);
  if (ending) {
    endings.clear();
    await System.reportCallEnded(session.id, ending);
    return settle(requests);
  }
  const call = wanted.get(callId ?? '');
  if (call) await advance(call, session);
}
