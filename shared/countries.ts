// The countries in which a workspace can hold numbers, and which it may dial by default.
import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import { COUNTRY_NAMES } from './country-names';
import { fold } from './folding';

export const COUNTRIES = (
  'US CA MX BR AR CL CO PE PA CR DO SV PR GB IE FR DE ES PT IT NL BE LU CH AT DK SE NO FI IS PL CZ SK HU RO BG GR HR SI ' +
  'EE LV LT CY MT TR IL ZA KE NG AU NZ JP KR SG HK MY TH PH'
).split(' ');

export const flagOf = (country: string): string =>
  String.fromCodePoint(...[...country].map((letter) => 0x1f1a5 + letter.charCodeAt(0)));

/** Every country and territory that has phone numbers. */
export const ALL_COUNTRIES = [...COUNTRY_NAMES.keys()];

export const countryName = (country: string): string => COUNTRY_NAMES.get(country) ?? country;

/** With its plus sign, as in `+44`. */
export const callingCode = (country: string): string =>
  isSupportedCountry(country) ? `+${getCountryCallingCode(country)}` : '';

const ALSO_CALLED: Record<string, string> = {
  GB: 'uk great britain england scotland wales northern ireland',
  US: 'usa america',
  NL: 'holland',
  TR: 'turkey',
  CZ: 'czech republic',
  AE: 'uae',
};

/** Those that fit a name, a code or a calling code, in order of name. */
export function searchCountries(countries: readonly string[], search = ''): string[] {
  const wanted = fold(search);
  const named = countries.map((code) => ({ code, name: fold(countryName(code)) }));
  return named
    .filter(
      ({ code, name }) =>
        ` ${name} ${code} ${ALSO_CALLED[code] ?? ''}`.toLowerCase().includes(` ${wanted}`) ||
        callingCode(code).startsWith(wanted.replace(/^\+?/, '+')),
    )
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map(({ code }) => code);
}
