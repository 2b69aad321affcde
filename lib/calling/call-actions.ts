// What a member can do to a live call. Each shows at once, and is repeated until the server has it.
import { ApiError, isPassing } from '@/lib/api/api-error';
import type { MicrophoneProblem } from '@/lib/audio/capture-contract';
import { openMicrophone, useMicrophone } from '@/lib/audio/microphone';
import { openWrapUp } from '@/lib/call-log/wrap-up';
import { clientId, request } from '@/lib/events/socket';
import { flashError } from '@/lib/flash';
import { after } from '@/lib/timers/after';
import type { Sent } from '@/shared/api';
import { newKey } from './key';
import { changeCall, holdMicrophone, trackedCall } from './live-calls';
import { useCalling } from './store';
import { titleOf } from './wording';

type Action = Sent<'POST /calls/:id/actions', 'body'>;

const REPEAT_MS = 500;
/** How often an action is repeated when the server is reached but fails. */
const MAX_FAULTS = 3;
const isLive = (id: string) => (trackedCall(id)?.live.phase ?? 'ended') !== 'ended';

/** Gives whether the server took the action. A refusal is shown, unless the call is simply over. */
async function deliver(id: string, body: Action, stillWanted = () => isLive(id)): Promise<boolean> {
  let faults = 0;
  do {
    try {
      await request('POST /calls/:id/actions', { params: { id }, body });
      return true;
    } catch (error) {
      if (!isPassing(error) || (error instanceof ApiError && error.status !== 0 && ++faults > MAX_FAULTS)) {
        const over = !isLive(id) || (error instanceof ApiError && error.status === 404);
        if (!over && body.action !== 'acknowledge') flashError(error);
        return false;
      }
    }
    await new Promise<void>((resume) => after(REPEAT_MS, resume));
  } while (stillWanted());
  return false;
}

export function acknowledge(id: string): void {
  void deliver(id, { action: 'acknowledge', clientId: clientId() }, () => trackedCall(id)?.live.phase === 'ringing');
}

/** Runs `proceed` with the microphone open: in this very tick if it already is. */
export async function withMicrophone(
  proceed: () => Promise<void>,
  onProblem: (problem: MicrophoneProblem) => void,
): Promise<void> {
  const release = holdMicrophone();
  try {
    const problem = useMicrophone.getState().track ? null : await openMicrophone();
    if (problem) onProblem(problem);
    else await proceed();
  } finally {
    release();
  }
}

function claim(id: string, body: Action, stillOffered: () => boolean): void {
  void withMicrophone(
    async () => {
      if (!stillOffered() || trackedCall(id)?.claimed) return;
      const delivered = deliver(id, body, () => trackedCall(id)?.claimed ?? false);
      changeCall(id, { claimed: true, involved: true });
      useCalling.setState({ expanded: true, blocked: null });
      if (!(await delivered)) changeCall(id, { claimed: false });
    },
    (problem) =>
      useCalling.setState({ blocked: { problem, retry: () => claim(id, body, stillOffered), viaOwnPhone: null } }),
  );
}

export function accept(id: string): void {
  const ringing = () => trackedCall(id)?.live.phase === 'ringing' && !trackedCall(id)?.left;
  claim(id, { action: 'answer', clientId: clientId() }, ringing);
}

export function moveHere(id: string): void {
  claim(id, { action: 'move', to: 'app', clientId: clientId() }, () => isLive(id));
}

export const moveToPhone = (id: string): void => void deliver(id, { action: 'move', to: 'phone' });

async function leave(id: string, left: 'declined' | 'hung_up'): Promise<void> {
  const action = left === 'declined' ? 'decline' : 'hangup';
  const delivered = deliver(id, { action }, () => isLive(id) && trackedCall(id)?.left === left);
  changeCall(id, { left, claimed: false });
  // A call that the server would not end is shown again, so that it can't go on unseen.
  if (!(await delivered) && left === 'hung_up' && trackedCall(id)?.left === left) {
    after(REPEAT_MS, () => isLive(id) && changeCall(id, { left: null }));
  }
}

export const decline = (id: string): void => void leave(id, 'declined');

export function hangUp(id: string): void {
  const live = trackedCall(id)?.live;
  if (live?.kind === 'outside' && live.answeredAt && live.phase !== 'connecting') openWrapUp(id, titleOf(live));
  void leave(id, 'hung_up');
}

async function wish(id: string, control: 'muted' | 'held', on: boolean, interrupted = false): Promise<void> {
  const setWish = (value: boolean | undefined) =>
    changeCall(id, { wished: { ...trackedCall(id)?.wished, [control]: value } });
  const stillWished = () => isLive(id) && trackedCall(id)?.wished[control] === on;
  setWish(on);
  const body: Action = control === 'muted' ? { action: 'mute', on } : { action: 'hold', on, interrupted };
  const taken = await deliver(id, body, stillWished);
  // Mute is the app's own doing and stands whatever the server says: nobody is heard against their will.
  const refusedHold = !taken && control === 'held';
  if (stillWished() && (refusedHold || trackedCall(id)?.live[control] === on)) setWish(undefined);
}

export const setMuted = (id: string, on: boolean): void => void wish(id, 'muted', on);
export const setHeld = (id: string, on: boolean): void => void wish(id, 'held', on);
/** The phone has given its audio to another call, or given it back. */
export const setInterrupted = (id: string, on: boolean): void => void wish(id, 'held', on, on);

let digitsSent: Promise<unknown> = Promise.resolve();

/** Digits wait for the ones before them, so that a repeat can't change their order. */
export function sendDigits(id: string, digits: string): void {
  useCalling.setState(({ keyed }) => ({
    keyed: { callId: id, digits: (keyed?.callId === id ? keyed.digits : '') + digits },
  }));
  digitsSent = digitsSent.then(() => isLive(id) && deliver(id, { action: 'dtmf', digits, key: newKey() }));
}

export const transfer = (id: string, memberId: string, consult: boolean): void =>
  void deliver(id, { action: 'transfer', memberId, consult });
export const completeTransfer = (id: string): void => void deliver(id, { action: 'complete_transfer' });
export const cancelTransfer = (id: string): void => void deliver(id, { action: 'cancel_transfer' });
