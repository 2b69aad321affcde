// Stands in for the Swift and Kotlin of expo-callkit-telecom, following their source where the two differ.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { nativeEvents } from './events';

const ios = Platform.OS === 'ios';
const { addListener, emit } = nativeEvents([
  'onCallAnswered',
  'onAudioSessionActivated',
  ...(ios ? ['onCallEnded'] : []),
]);
const answers = new Map<string, string>();
const find = (id: string) => callScreen.sessions.find((session) => session.id === id);
const route = (portType: string) => ({ inputs: [], outputs: [{ portType }] });

function add(origin: string, status: string, party: object, incomingCallEvent?: object) {
  if (callScreen.sessions.length > 0 && !(ios && incomingCallEvent)) throw new Error('A call session already exists');
  const session = { id: randomUUID(), origin, status, remoteParticipants: [party], incomingCallEvent, isMuted: false };
  callScreen.sessions.push(session);
  emit('onCallSessionAdded', { session: { ...session } });
  return session.id;
}

function change(id: string, changes: object) {
  if (find(id)) emit('onCallSessionUpdated', { session: { ...Object.assign(find(id), changes) } });
}

function setAudio(active: boolean) {
  callScreen.audioActive = active;
  callScreen.onAudioChange();
  emit(active ? 'onAudioSessionActivated' : 'onAudioSessionDeactivated', { calls: [] });
}

function remove(id: string, reason: string) {
  if (!find(id)) return;
  callScreen.sessions = callScreen.sessions.filter((session) => session.id !== id);
  callScreen.endings.push(reason);
  emit('onCallSessionRemoved', { id });
  if (callScreen.sessions.length === 0 && callScreen.audioActive) setAudio(false);
}

export const callModule = {
  addListener,
  registerVoIPPush() {},
  getVoIPPushToken: () => (ios ? { token: 'a1'.repeat(32), type: 'APNS_VOIP' } : { token: 'fcm-token', type: 'FCM' }),
  getActiveCallSession: async () => (callScreen.sessions[0] ? { ...callScreen.sessions[0] } : null),
  getAudioSessionState: () => ({ isActive: callScreen.audioActive, currentRoute: route(callScreen.output) }),
  setAudioSessionPortOverride(on: boolean) {
    callScreen.output = on ? 'builtInSpeaker' : 'builtInReceiver';
    emit('onAudioRouteChanged', { currentRoute: route(callScreen.output) });
  },
  reportIncomingCall: async (event: any) => void add('incoming', 'ringing', event.caller, event),
  async startOutgoingCall(recipient: object) {
    const id = add('outgoingApp', 'requesting', recipient);
    setTimeout(() => find(id) && (change(id, { status: 'connecting' }), setAudio(true)), 20);
    return id;
  },
  reportOutgoingCallConnected: async (id: string) => change(id, { status: 'connected' }),
  async answerCall(id: string) {
    const requestId = randomUUID();
    answers.set(requestId, id);
    change(id, { status: 'connecting' });
    if (!ios) setAudio(true);
    emit('onCallAnswered', { id, requestId });
  },
  async fulfillIncomingCallAnswered(requestId: string) {
    change(answers.get(requestId)!, { status: 'connected' });
    if (ios) setAudio(true);
  },
  reportCallEnded: async (id: string, reason: string) => remove(id, reason),
  async setMuted(id: string, isMuted: boolean) {
    if (ios && find(id).isMuted === isMuted) return;
    callScreen.muteChanges += 1;
    change(id, { isMuted });
    emit('onSetMutedAction', { id, isMuted });
  },
  async setHeld(id: string, isOnHold: boolean) {
    change(id, { isOnHold });
    emit('onSetHeldAction', { id, isOnHold });
    if (ios) setAudio(!isOnHold);
  },
};

/** What the member sees and presses on the system's screen. */
export const callScreen = {
  sessions: [] as any[],
  endings: [] as string[],
  muteChanges: 0,
  audioActive: false,
  output: 'builtInReceiver',
  onAudioChange() {},
  get call() {
    return callScreen.sessions[0];
  },
  /** Android drops a push while it shows a call. iOS shows every one. */
  push: (ring: any) => void ((ios || !callScreen.call) && add('incoming', 'ringing', ring.caller, ring)),
  answer: () => callModule.answerCall(callScreen.call.id),
  mute: (on: boolean) => callModule.setMuted(callScreen.call.id, on),
  hold: (on: boolean) => callModule.setHeld(callScreen.call.id, on),
  press: (digits: string) => emit('onDTMF', { id: callScreen.call.id, digits }),
  end() {
    const { id } = callScreen.call;
    emit('onCallEnded', { id, session: { ...callScreen.call, status: 'ended' } });
    remove(id, 'pressed');
  },
};
