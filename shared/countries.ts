// The countries in which a workspace can hold numbers, and which it may dial by default.

export const COUNTRIES = (
  'US CA MX BR AR CL CO PE PA CR DO SV PR GB IE FR DE ES PT IT NL BE LU CH AT DK SE NO FI IS PL CZ SK HU RO BG GR HR SI ' +
  'EE LV LT CY MT TR IL ZA KE NG AU NZ JP KR SG HK MY TH PH'
).split(' ');

export const flagOf = (country: string): string =>
  String.fromCodePoint(...[...country].map((letter) => 0x1f1a5 + letter.charCodeAt(0)));
