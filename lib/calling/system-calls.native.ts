// A phone's side of calls: what the app reports goes to the system's call screen, and what is pressed there comes back.
import * as System from 'expo-callkit-telecom';
import { useMicrophone } from '@/lib/audio/microphone';
import { useNotices } from '@/lib/notifications/notice-store';
import { after } from '@/lib/timers/after';
import type { AudioRoute, SystemCall, SystemCalls, SystemEnding, SystemRequests } from './system-calls-contract';
import { callIdOf, endings, inTurn, isEcho, settle, wanted, type WantedCall, wantedOn } from './system-screen.native';

/** iOS must show every push, so ringing ahead of one that is on its way would ring twice. */
const PUSH_WAIT_MS = 1500;
/** The server matches the contact just after it starts ringing, and the system's screen can't be changed later. */
const NAME_WAIT_MS = 700;

const REASONS: Record<SystemEnding, System.CallEndedReason> = {
  // The system's own way to hang up would come back as a request to hang up.
  local: 'remoteEnded',
  remote: 'remoteEnded',
  unanswered: 'unanswered',
  answered_elsewhere: 'answeredElsewhere',
  failed: 'failed',
};

let listener: SystemRequests | null = null;
/** The session that the system has put on hold, as for a cellular call. */
let interrupted: { sessionId: string; wasHeld: boolean } | null = null;
const heldCalls = new Set<string>();

function update(callId?: string, change?: Partial<WantedCall>): void {
  const call = wanted.get(callId ?? '');
  if (call) Object.assign(call, change);
  const requests = listener;
  if (requests) inTurn(() => settle(requests));
}

function want(call: SystemCall, stage: WantedCall['stage'], waiting = false): void {
  wanted.set(call.id, {
    ...call,
    stage,
    waiting,
    muted: false,
    agreedMuted: false,
    asked: 'nothing',
    sessionId: null,
  });
  update();
}

function routeOf({ outputs: [output] }: System.AudioRoute): AudioRoute {
  if (!output || output.portType === 'builtInReceiver') return 'earpiece';
  if (output.portType === 'builtInSpeaker') return 'speaker';
  return /^(bluetooth|carAudio)/.test(output.portType) ? 'bluetooth' : 'headset';
}

async function takeNewSession(session: System.CallSession, requests: SystemRequests): Promise<void> {
  const callId = session.incomingCallEvent?.serverCallId;
  if (!callId) return;
  const first = await System.getActiveCallSession();
  // iOS shows every push, even one for a call that it is showing already.
  if (first && first.id !== session.id) return System.reportCallEnded(session.id, 'answeredElsewhere');
  if (!wanted.has(callId)) requests.pushed(callId);
}

async function takeAnswer({ id, requestId }: System.CallAnsweredEvent, requests: SystemRequests): Promise<void> {
  const session = await System.getActiveCallSession();
  const callId = session?.id === id && callIdOf(session);
  if (!callId) return;
  if ((wanted.get(callId)?.stage ?? 'ringing') === 'ringing') requests.answer(callId);
  // At once, since iOS hands over the audio session only after this, and the server connects only a leg with audio.
  await System.fulfillIncomingCallConnected(requestId);
}

function takeHold({ id, isOnHold }: System.SetHeldActionEvent, requests: SystemRequests): void {
  const call = wantedOn(id);
  if (!call || isOnHold === (interrupted?.sessionId === id)) return;
  const staysHeld = !isOnHold && interrupted?.wasHeld && heldCalls.has(call.id);
  interrupted = isOnHold ? { sessionId: id, wasHeld: heldCalls.has(call.id) } : null;
  // Android takes the audio away with no event of its own.
  requests.audioActive(!isOnHold);
  if (!staysHeld) requests.hold(call.id, isOnHold);
}

function listen(requests: SystemRequests) {
  const showRoute = (route: System.AudioRoute) => requests.routeChanged(routeOf(route));
  const audio = System.getAudioSession();
  requests.audioActive(audio.isActive);
  showRoute(audio.currentRoute);
  return [
    System.addCallSessionAddedListener(({ session }) => {
      inTurn(() => takeNewSession(session, requests));
      update();
    }),
    System.addCallSessionUpdatedListener(() => update()),
    System.addCallSessionRemovedListener(({ id }) => {
      // With no word of an ending, the system has dropped the call, and its audio with it.
      const call = wantedOn(id);
      if (call && call.stage !== 'ringing') requests.end(call.id);
      update();
    }),
    System.addCallAnsweredListener((event) => inTurn(() => takeAnswer(event, requests))),
    System.addCallEndedListener(({ session }) => {
      const callId = callIdOf(session);
      if (callId) requests.end(callId);
    }),
    System.addSetMutedActionListener(({ id, isMuted }) => {
      const call = wantedOn(id);
      if (isEcho(isMuted) || !call) return;
      call.agreedMuted = isMuted;
      if (call.muted !== isMuted) requests.mute(call.id, isMuted);
    }),
    System.addSetHeldActionListener((event) => takeHold(event, requests)),
    System.addDTMFListener(({ id, digits }) => {
      const call = wantedOn(id);
      if (call) requests.sendDigits(call.id, digits);
    }),
    // Either event may have been kept from before the app listened, so the present state is what counts.
    ...[System.addAudioSessionActivatedListener, System.addAudioSessionDeactivatedListener].map((add) =>
      add(() => requests.audioActive(System.getAudioSession().isActive)),
    ),
    System.addAudioRouteChangedListener(({ currentRoute }) => showRoute(currentRoute)),
  ];
}

export const systemCalls: SystemCalls = {
  start(requests) {
    listener = requests;
    inTurn(async () => {
      const session = await System.getActiveCallSession();
      if (session) await takeNewSession(session, requests);
    });
    const subscriptions = listen(requests);
    const stopWatching = useMicrophone.subscribe(({ problem }) => problem && update());
    update();
    return () => {
      listener = null;
      stopWatching();
      for (const subscription of subscriptions) subscription.remove();
    };
  },
  reportIncoming(call) {
    const { wakeable } = useNotices.getState();
    if (wanted.has(call.id)) return update(call.id, call);
    want(call, 'ringing', true);
    after(wakeable ? PUSH_WAIT_MS : NAME_WAIT_MS, () => update(call.id, { waiting: false }));
  },
  reportOutgoing: (call) => want(call, 'joining'),
  reportAccepted: (callId) => update(callId, { stage: 'joining' }),
  reportConnected: (callId) => update(callId, { stage: 'connected' }),
  // The app's own hold is kept from the system, which would take the audio that a consultation needs.
  reportControls(callId, { muted, held }) {
    const resumed = !held && heldCalls.delete(callId);
    if (held) heldCalls.add(callId);
    const sessionId = interrupted?.sessionId;
    if (resumed && sessionId && sessionId === wanted.get(callId)?.sessionId)
      inTurn(() => System.setHeld(sessionId, false));
    update(callId, { muted });
  },
  reportEnded(callId, how) {
    wanted.delete(callId);
    heldCalls.delete(callId);
    endings.set(callId, REASONS[how]);
    update();
  },
  setSpeaker: System.setAudioSessionPortOverride,
  enableSound: () => undefined,
};
