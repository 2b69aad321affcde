// What happens when the server or the system has news of a call.
import { api } from '@/lib/api/api';
import { refresh } from '@/lib/api/query-client';
import { capture } from '@/lib/audio/capture';
import { useMicrophone } from '@/lib/audio/microphone';
import { openWrapUp } from '@/lib/call-log/wrap-up';
import { onEvent, probe, useConnection } from '@/lib/events/socket';
import { flashError } from '@/lib/flash';
import type { LiveCall } from '@/shared/live-call';
import { accept, acknowledge, decline, hangUp, sendDigits, setInterrupted, setMuted } from './call-actions';
import { holdGrant } from './call-link';
import { discardDraft } from './draft';
import { forgetCalls, reconcile, setAudioActive, takeView, trackedCall, trackedCalls } from './live-calls';
import { type AppCall, NO_CALLS, useCalling } from './store';
import { systemCalls } from './system-calls';
import { reportChanges } from './system-reports';
import { isNewRing, type TrackedCall } from './tracked-call';
import { titleOf } from './wording';

/** What the system was asked for before the app had heard of the call, as when a push started it. */
const askedEarly = new Map<string, 'answer' | 'end'>();
/** Calls that a push put on the system's screen, until the server has said whether they still ring. */
const unconfirmed = new Set<string>();

const roleIn = (id: string) => useCalling.getState().calls.find((call) => call.live.id === id)?.role;

/** The cellular call that the system ends or holds ours for is then this very call, on its way to the phone. */
const isMovingToPhone = (id: string) => trackedCall(id)?.live.movingTo?.leg === 'phone';

function carryOut(id: string, asked: 'answer' | 'end'): void {
  if (!trackedCall(id)) return void askedEarly.set(id, asked);
  askedEarly.delete(id);
  const role = roleIn(id);
  if (asked === 'answer') accept(id);
  else if (role === 'ringing') decline(id);
  else if (role === 'here' && !isMovingToPhone(id)) hangUp(id);
}

/** Leads to Rate & note, or says why the call came to nothing. */
function conclude({ live, involved, left }: TrackedCall): void {
  if (live.kind === 'greeting') void refresh('/numbers');
  if (!involved || left || !live.outcome) return;
  const { talked, how } = live.outcome;
  if (talked && live.kind === 'outside') openWrapUp(live.id, titleOf(live), how);
  else if (!['hung_up', 'remote_hung_up'].includes(how) || live.kind === 'colleague')
    useCalling.setState({ ended: live });
}

export function receiveView(live: LiveCall): void {
  const before = trackedCall(live.id)?.live;
  const call = takeView(live);
  if (!call) return;
  // The acknowledgement leaves first: without it the server turns to the member's phone after three seconds.
  if (isNewRing(live, before) && !call.left) acknowledge(live.id);
  if (live.phase === 'ended' && before?.phase !== 'ended') conclude(call);
  reconcile();
  const asked = askedEarly.get(live.id);
  if (asked) carryOut(live.id, asked);
}

/** After a reconnection the server lists what is live, so any other call ended while the app was away. */
function receiveAll(views: LiveCall[]): void {
  const listed = new Set(views.map((live) => live.id));
  for (const { live } of trackedCalls()) {
    if (live.phase === 'ended' || listed.has(live.id)) continue;
    const how = live.phase === 'ringing' ? 'cancelled' : 'connection_lost';
    const talked = live.answeredAt !== null && live.phase !== 'ringing';
    receiveView({ ...live, phase: 'ended', outcome: { how, talked, detail: null } });
  }
  views.forEach(receiveView);
  for (const id of [...askedEarly.keys(), ...unconfirmed]) dropUnlessShown(id);
}

function dropUnlessShown(id: string): void {
  askedEarly.delete(id);
  unconfirmed.delete(id);
  const role = roleIn(id);
  if (role !== 'ringing' && role !== 'here') systemCalls.reportEnded(id, role ? 'answered_elsewhere' : 'remote');
}

async function confirmPush(id: string): Promise<void> {
  unconfirmed.add(id);
  // The socket of an app that was asleep is usually dead.
  probe();
  (await api('GET /calls/live')).items.forEach(receiveView);
  dropUnlessShown(id);
}

/** A call comes to the front when it rings or arrives here, and steps back when it goes on without this app. */
function takeRole({ live, role }: AppCall): void {
  if (role === 'here') discardDraft();
  if (role !== 'elsewhere') useCalling.setState({ ended: null, expanded: true });
  else if (!trackedCall(live.id)?.involved) useCalling.setState({ expanded: false });
}

/** Runs calling for the signed-in member until the returned function is called. */
export function startCalling(): () => void {
  const stops = [
    onEvent('ready', ({ live, media }) => {
      holdGrant(media);
      receiveAll(live);
    }),
    onEvent('call.ringing', ({ live }) => receiveView(live)),
    onEvent('call.live', ({ live }) => receiveView(live)),
    useMicrophone.subscribe((now, before) => now.track !== before.track && reconcile()),
    useCalling.subscribe(({ calls }, before) => {
      if (calls === before.calls) return;
      reportChanges(calls, before.calls);
      for (const call of calls) {
        if (call.role !== before.calls.find(({ live }) => live.id === call.live.id)?.role) takeRole(call);
      }
    }),
    capture.watchDevices(),
    systemCalls.start({
      pushed: (id) => void confirmPush(id).catch((error) => console.warn('A ring awaits the connection.', error)),
      answer: (id) => carryOut(id, 'answer'),
      end: (id) => carryOut(id, 'end'),
      mute: setMuted,
      hold: (id, on) => !(on && isMovingToPhone(id)) && setInterrupted(id, on),
      sendDigits,
      audioActive: setAudioActive,
      routeChanged: (route) => useCalling.setState({ route }),
    }),
  ];
  // The socket may have been ready before anything here was listening.
  if (useConnection.getState().connected)
    api('GET /calls/live').then(({ items }) => items.forEach(receiveView), flashError);
  return () => {
    discardDraft();
    forgetCalls();
    holdGrant(null);
    askedEarly.clear();
    unconfirmed.clear();
    for (const stop of stops) stop();
    useCalling.setState(NO_CALLS);
  };
}
