// The dialer's rules: which business numbers a member may call from, and which of them looks most local.
import type { PhoneNumber } from '@/shared/model';
import { countryOf } from '@/shared/phone';

export const callerIdsOf = (numbers: PhoneNumber[], memberId: string): PhoneNumber[] =>
  numbers.filter((number) => number.state === 'active' && number.voice && number.assignees.includes(memberId));

function sharedDigits(one: string, other: string): number {
  const differing = [...one].findIndex((digit, index) => digit !== other[index]);
  return differing === -1 ? one.length : differing;
}

/** Prefers the same country, then a local number to a toll-free one, then the nearest area code. */
export function mostLocal(callerIds: PhoneNumber[], remote: string | null, homeCountry: string): PhoneNumber | undefined {
  const country = (remote && countryOf(remote)) ?? homeCountry;
  const closeness = (number: PhoneNumber) =>
    (number.country === country ? 1000 : 0) +
    (number.type === 'local' ? 100 : 0) +
    (number.country === country && remote ? sharedDigits(number.e164, remote) : Number(number.country === homeCountry));
  return [...callerIds].sort((one, other) => closeness(other) - closeness(one))[0];
}
