// Follows verification calls and "Ring me", and words their results.
import { create } from 'zustand';
import type { Tone } from '@/constants/theme';
import { onEvent } from '@/lib/events/socket';
import { onSignOut } from '@/lib/session/store';
import type { PhoneCheckResult, ReachCheck } from '@/shared/live-call';

/** By id. An event can outrun the answer that names its check, so all are kept from the first. */
export const useReachChecks = create<Record<string, ReachCheck>>(() => ({}));

onEvent('reach.check', ({ check }) => useReachChecks.setState({ [check.id]: check }));
onSignOut(() => useReachChecks.setState({}, true));

export interface Verdict {
  label: string;
  tone: Tone;
  advice: string;
}

const failed = (label: string, advice: string): Verdict => ({ label, tone: 'danger', advice });

export const PHONE_VERDICTS: Record<PhoneCheckResult | 'ringing', Verdict> = {
  ringing: { label: 'Ringing', tone: 'primary', advice: 'Answer the phone, and follow the voice.' },
  confirmed: { label: 'Reached', tone: 'success', advice: 'The phone is ready for calls.' },
  wrong_code: failed('Wrong code', 'The code that was keyed in was not the one shown.'),
  no_key: failed('No key pressed', 'It was picked up but no key was pressed. Voicemail may have answered.'),
  no_answer: failed('No answer', 'It rang, but nobody picked up.'),
  busy: failed('Busy', 'The phone was busy, or the call was rejected.'),
  unreachable: failed('Unreachable', 'Check the number, and that the phone is on and has a signal.'),
  blocked: failed('Not allowed', 'The dialling limits do not allow this call. An Admin can change them.'),
};

export const DEVICE_VERDICTS: Record<ReachCheck['devices'][number]['result'], Verdict> = {
  waiting: { label: 'Waiting', tone: 'primary', advice: 'It has not answered yet.' },
  rang: { label: 'Rang', tone: 'success', advice: 'Calls can reach it.' },
  silent: failed('Silent', 'The app is closed or offline there, and no notification woke it.'),
};
