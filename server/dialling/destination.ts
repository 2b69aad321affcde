// Judges where a call or a text may go.
import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';
import metadata from 'libphonenumber-js/max/metadata';
import { countryName } from '@/shared/countries';

/** Ranges that share the call's charge with whoever holds the number, which is what toll fraud lives on. */
const COSTLY: Record<string, string> = {
  PREMIUM_RATE: 'Premium-rate numbers',
  SHARED_COST: 'Shared-cost numbers',
  PERSONAL_NUMBER: 'Personal follow-me numbers',
  PAGER: 'Pagers',
};

const SHORTEST = '+'.length + 7;

/** Networks ignore digits past the end of a number, so a costly one is still costly with some added. */
function rangeOf(e164: string): string | undefined {
  for (let length = e164.length; length >= SHORTEST; length--) {
    const type = parsePhoneNumberFromString(e164.slice(0, length))?.getType();
    if (type) return type;
  }
  return undefined;
}

/** Toll-free numbers serve all who share a code. One in no known range, as drama numbers are, is the main country's. */
function countriesOf(number: PhoneNumber, range: string | undefined): string[] {
  const code = number.countryCallingCode;
  const sharing = metadata.country_calling_codes[code] ?? [];
  if (range === 'TOLL_FREE') return sharing;
  if (number.country) return [number.country];
  const shortened = range ? parsePhoneNumberFromString(number.number.slice(0, -1)) : undefined;
  return shortened ? countriesOf(shortened, range) : sharing.slice(0, 1);
}

/** Gives the reason why this number may not be reached, or null if it may. */
export function whyBlocked(e164: string, allowedCountries: string[]): string | null {
  const number = parsePhoneNumberFromString(e164);
  const range = rangeOf(e164);
  const countries = number ? countriesOf(number, range) : [];
  const [country] = countries;
  if (!country) return 'Satellite and other numbers that belong to no country cannot be reached.';
  if (range && COSTLY[range]) return `${COSTLY[range]} cannot be reached.`;
  if (countries.some((code) => allowedCountries.includes(code))) return null;
  return `${countryName(country)} is not among the countries that this workspace may reach. An Admin can change that.`;
}
