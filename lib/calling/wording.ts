// What the call screens say about a live call.
import type { MicrophoneProblem } from '@/lib/audio/capture-contract';
import type { LiveCall, LiveNotice } from '@/shared/live-call';
import type { CallEnding, LegEnding } from '@/shared/model';
import { showNumber } from '@/shared/phone';
import type { AppCall } from './store';

export function titleOf(live: LiveCall): string {
  switch (live.kind) {
    case 'outside':
      return live.contact?.name ?? showNumber(live.remote);
    case 'colleague':
      return live.colleague?.name ?? 'Colleague';
    case 'echo':
      return 'Audio test';
    case 'greeting':
      return 'Voicemail greeting';
    case 'test':
      return 'Test ring';
  }
}

export const hasName = (live: LiveCall): boolean =>
  (live.kind === 'colleague' ? live.colleague : live.contact) !== null;

export function subtitleOf(live: LiveCall): string | null {
  switch (live.kind) {
    case 'outside':
      return live.contact && [live.contact.company, showNumber(live.remote)].filter(Boolean).join(' · ');
    case 'colleague':
      return 'Colleague';
    case 'echo':
      return 'Say something, and you should hear it back.';
    case 'greeting':
      return 'Speak after the beep, then hang up to save.';
    case 'test':
      return 'Calls can reach you on this device.';
  }
}

/** The business number that was dialled, or that the other party sees. */
export function lineOf({ number }: LiveCall): string | null {
  return number && [number.label, showNumber(number.e164)].filter(Boolean).join(' · ');
}

export function whyRinging({ ring }: LiveCall): string {
  const from = ring?.from?.name ?? 'A colleague';
  switch (ring?.reason) {
    case 'transfer':
      return `${from} is transferring a call`;
    case 'consult':
      return `${from} wants a word before transferring`;
    case 'return':
      return 'Nobody took your transfer';
    case 'rescue':
      return 'This call lost its connection';
    case 'move':
      return 'Continue your call here';
    case 'incoming':
    case 'colleague':
    case 'dial':
    case 'test':
    case undefined:
      return 'Incoming call';
  }
}

export interface CallStatus {
  /** Null when the timer says it all. */
  text: string | null;
  tone: 'success' | 'warning' | 'muted';
}

export function statusOf({ live, role, held, health }: AppCall): CallStatus {
  const onPhone = live.place?.leg === 'phone' || live.movingTo?.leg === 'phone';
  if (live.phase === 'reconnecting' || (role === 'here' && health?.audio === 'lost')) {
    return {
      text: live.movingTo?.leg === 'phone' ? 'Reconnecting, and ringing your phone' : 'Reconnecting',
      tone: 'warning',
    };
  }
  switch (live.phase) {
    case 'ringing':
    case 'connecting':
      return { text: onPhone && role !== 'here' ? 'Ringing your phone' : 'Connecting', tone: 'muted' };
    case 'dialling':
      return { text: 'Calling', tone: 'muted' };
    case 'transferring':
      return { text: `Transferring to ${live.transfer?.to.name ?? 'a colleague'}`, tone: 'muted' };
    case 'talking':
      if (live.movingTo)
        return { text: live.movingTo.leg === 'phone' ? 'Ringing your phone' : 'Moving', tone: 'muted' };
      return held || live.transfer ? { text: 'On hold', tone: 'warning' } : { text: null, tone: 'success' };
    case 'ended':
      return { text: 'Call ended', tone: 'muted' };
  }
}

export const whereIs = ({ place, movingTo }: LiveCall): string =>
  (place ?? movingTo)?.leg === 'phone' ? 'On your own phone' : 'In another tab or device';

export const NOTICES: Record<LiveNotice, string> = {
  transfer_failed: 'Your colleague did not take the call. It is still yours.',
  move_failed: 'The call could not be moved, so it stays where it was.',
  cap_warning: 'This call is close to its time limit and will end soon.',
  recording_failed: 'Recording has stopped. The call itself is not affected.',
};

export interface EndingWords {
  title: string;
  advice: string | null;
  /** Whether trying the same number again could help. */
  retry: boolean;
}

const ending = (title: string, advice: string | null = null, retry = false): EndingWords => ({ title, advice, retry });

export const ENDINGS: Record<CallEnding | LegEnding, EndingWords> = {
  hung_up: ending('Call ended'),
  remote_hung_up: ending('They hung up'),
  cancelled: ending('Call cancelled'),
  no_answer: ending('No answer', 'It rang, but nobody picked up.', true),
  busy: ending('Line busy', 'They are on another call. Try again in a moment.', true),
  declined: ending('Call declined', 'They can’t talk right now.', true),
  after_hours: ending('Outside business hours'),
  nobody_available: ending('Nobody is available', 'They are away or offline.'),
  invalid_number: ending('Number not in service', 'Check the digits and the country.'),
  carrier_failure: ending('The carrier could not connect the call', 'The fault is not at your end. Try again.', true),
  blocked: ending('This call is not allowed', 'An Admin can change where your team may call.'),
  cap_reached: ending('Calling limit reached', 'An Admin can raise the limit.'),
  connection_lost: ending('Connection lost', 'The call could not be recovered. Check your network.', true),
  server_stopped: ending('The phone system restarted', 'The call was cut off. You can call again now.', true),
  answered_elsewhere: ending('Answered by someone else', 'They got there just before you.'),
  unreachable: ending('Could not be reached', 'The phone may be switched off or out of coverage.', true),
  no_key: ending('Not taken on your phone', 'It was picked up, but nobody pressed 1.'),
  no_audio: ending('Audio could not connect', 'Your network may be blocking calls. “Test my audio” can tell.'),
  transferred: ending('Call transferred'),
  moved: ending('Call moved'),
};

export const MICROPHONE_PROBLEMS: Record<MicrophoneProblem, { title: string; advice: string }> = {
  denied: {
    title: 'The microphone is blocked',
    advice: 'Calls in the app need it. Allow the microphone in the settings for this app or site, then try again.',
  },
  insecure: {
    title: 'This address can’t use the microphone',
    advice:
      'Browsers offer the microphone only to https:// sites and to localhost. Ask your Admin for a secure address.',
  },
  missing: { title: 'No microphone found', advice: 'Plug in a headset or a microphone, then try again.' },
  busy: { title: 'The microphone won’t start', advice: 'Another program may be using it. Close that, then try again.' },
};
