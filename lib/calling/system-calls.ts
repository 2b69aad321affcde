// A browser's side of calls: the ringtone, the tab's title, and a notification with Accept and Decline.
import { useAudioDevices } from '@/lib/audio/device-store';
import { enableSound, startRingtone } from '@/lib/audio/ringtone';
import { setTitleAlert } from '@/lib/navigation/title';
import { closeRing, type RingAnswer, showRing } from '@/lib/notifications/browser-notices';
import { onWorkerMessage, withWorker } from '@/lib/notifications/worker-link';
import { takeFromShelf } from '@/lib/notifications/worker-shelf';
import type { SystemCall, SystemCalls } from './system-calls-contract';

const GESTURES = ['pointerup', 'keydown'];
const ringing = new Map<string, SystemCall>();
let stopRinging: (() => void) | null = null;

/** Someone who is looking at the page and can hear it needs no notification. */
function notifyIfUnnoticed(): void {
  if (document.hasFocus() && !document.hidden && !useAudioDevices.getState().soundBlocked) return;
  for (const call of ringing.values()) withWorker((worker) => ringing.has(call.id) && showRing(worker, call));
}

function ring(): void {
  stopRinging?.();
  const [first] = ringing.values();
  stopRinging = first ? startRingtone() : null;
  setTitleAlert(first ? `☎ ${first.title} is calling` : null);
}

function silence(callId: string): void {
  if (ringing.delete(callId)) ring();
  withWorker((worker) => closeRing(worker, callId));
}

const nothing = () => undefined;

export const systemCalls: SystemCalls = {
  start(requests) {
    const carryOut = ({ callId, choice }: RingAnswer) => requests[choice === 'accept' ? 'answer' : 'end'](callId);
    // Accept on a notification opens this page when there was none.
    if (window.isSecureContext) {
      takeFromShelf('answer')
        .then((answer) => answer && carryOut(answer))
        .catch((error) => console.warn('Could not read what the notification asked for.', error));
    }
    const unblock = () => useAudioDevices.getState().soundBlocked && enableSound();
    for (const gesture of GESTURES) addEventListener(gesture, unblock, true);
    addEventListener('blur', notifyIfUnnoticed);
    const stops = [
      onWorkerMessage((message) => message.type === 'ring-answer' && carryOut(message)),
      useAudioDevices.subscribe((now, before) => now.soundBlocked && !before.soundBlocked && notifyIfUnnoticed()),
    ];
    return () => {
      for (const gesture of GESTURES) removeEventListener(gesture, unblock, true);
      removeEventListener('blur', notifyIfUnnoticed);
      for (const stop of stops) stop();
    };
  },
  reportIncoming(call) {
    ringing.set(call.id, call);
    ring();
    notifyIfUnnoticed();
  },
  reportAccepted: silence,
  reportEnded: silence,
  reportOutgoing: nothing,
  reportConnected: nothing,
  reportControls: nothing,
  setSpeaker: nothing,
  enableSound,
};
