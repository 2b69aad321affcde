// What is typed into the dialer. It outlasts a visit to another screen, and a call that was refused.
import { create } from 'zustand';
import { onSignOut, useSession } from '@/lib/session/store';
import { formatAsTyped, readNumber } from '@/shared/phone';
import { prepareCall } from './draft';
import { emergencyIn, placeCall } from './place-call';

interface Dialer {
  typed: string;
  /** Null follows the workspace's country. */
  country: string | null;
  /** Null picks the number that looks most local. */
  numberId: string | null;
  problem: string | null;
  lastDialled: string;
  /** Rises whenever the field should take the keyboard. */
  focusRequests: number;
}

const BLANK: Dialer = { typed: '', country: null, numberId: null, problem: null, lastDialled: '', focusRequests: 0 };

export const useDialer = create<Dialer>(() => BLANK);

onSignOut(() => useDialer.setState(BLANK));

const countryInUse = () =>
  useDialer.getState().country ?? useSession.getState().session?.workspace?.defaultCountry ?? '';

/** Digits are grouped only while they are added at the end, so that the caret never jumps. */
export function typeNumber(text: string): void {
  const { typed } = useDialer.getState();
  const appended = text.length === typed.length + 1 && text.startsWith(typed) && /\d$/.test(text);
  // Regrouping would lose the brackets that mark the zero in "+44 (0)20" as not to be dialled.
  const grouped = appended && !/^\+.*\(/.test(text) ? formatAsTyped(text, countryInUse()) : text;
  useDialer.setState({ typed: grouped, problem: null });
  if (text !== '') prepareCall();
}

export function pressDialKey(key: string, focus = false): void {
  typeNumber(useDialer.getState().typed + key);
  if (focus) useDialer.setState(({ focusRequests }) => ({ focusRequests: focusRequests + 1 }));
}

export const eraseDialKey = (): void =>
  typeNumber(
    useDialer
      .getState()
      .typed.replace(/[^\s()-]?[\s()-]*$/u, '')
      .trimEnd(),
  );

/** With nothing typed, it brings the last number back, as a phone does. */
export async function dial(leg: 'app' | 'phone' = 'app'): Promise<void> {
  const { typed, numberId, lastDialled } = useDialer.getState();
  if (typed === '' && lastDialled !== '') return typeNumber(lastDialled);
  const country = countryInUse();
  const read = readNumber(typed, country);
  if ('problem' in read && !emergencyIn(typed, country)) return useDialer.setState({ problem: read.problem });
  const onPlaced = () => useDialer.setState({ typed: '', lastDialled: typed });
  await placeCall({ remote: typed, country, numberId, leg, onPlaced });
}
