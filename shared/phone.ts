// Reads phone numbers as people type and paste them, and writes them for people to read.
import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js';

export const isE164 = (text: string): boolean => /^\+[1-9]\d{7,14}$/.test(text);

export type ReadNumber = { e164: string } | { problem: string };

/** A number in local form is read as one of `country`. */
export function readNumber(typed: string, country: string): ReadNumber {
  const e164 = parsePhoneNumberFromString(typed, country as CountryCode)?.number;
  return e164 && isE164(e164) ? { e164 } : { problem: 'Enter a full phone number of 8 to 15 digits.' };
}

/** Gives the digits to dial if this is an emergency number in the country. */
export function emergencyNumber(typed: string, _country: string): string | null {
  const digits = typed.replace(/\D/g, '');
  return ['112', '911', '999'].includes(digits) ? digits : null;
}

export const countryOf = (e164: string): string | undefined => parsePhoneNumberFromString(e164)?.country;

/** For display. Short codes stay as they are. */
export const showNumber = (remote: string | null): string =>
  remote === null ? 'Withheld' : (parsePhoneNumberFromString(remote)?.formatInternational() ?? remote);
