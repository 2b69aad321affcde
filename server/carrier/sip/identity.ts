// Who is calling whom: numbers as carriers write them, in and out.
import { isValidPhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js';
import { isE164 } from '@/shared/phone';
import type { Dialling } from './contract';
import { readAddress, readUri, unescapeBytes } from './fields';
import type { Fields, SipRequest } from './message';

export type NumberFormat = 'plus' | 'digits';

/** The user part of a sip: URI or the number of a tel: URI, without its parameters. */
function userOf(uri: string): string {
  const user = /^tel:/i.test(uri) ? uri.slice(4) : (readUri(uri)?.user ?? '');
  return unescapeBytes(user.split(/[;:]/)[0] ?? '');
}

/** Gives E.164 where it can, else the bare digits. National forms are read in the country of `neighbour`. */
function numberOf(user: string, neighbour?: string): string | null {
  const written = user.replace(/[-.() ]/g, '');
  if (!/^\+?\d{2,20}$/.test(written)) return null;
  const international = `+${written.replace(/^(\+|00)/, '')}`;
  if (neighbour && /^\d{7}/.test(written) && !isValidPhoneNumber(international)) {
    const local = parsePhoneNumberFromString(written, parsePhoneNumberFromString(neighbour)?.country);
    if (local?.isValid()) return local.number;
  }
  return isE164(international) ? international : written.replace('+', '');
}

/** A carrier that we register with may address the INVITE to our account, and name the number elsewhere. */
export function dialledNumber({ uri, to, headers }: SipRequest, account: string | undefined): string {
  const addressed = userOf(uri);
  const named = [...headers.list('p-called-party-id'), to].map((address) => userOf(readAddress(address).uri));
  const users = addressed === account ? [...named, addressed] : [addressed, ...named];
  const numbers = users.flatMap((user) => numberOf(user) ?? []);
  return numbers.find(isE164) ?? numbers[0] ?? addressed;
}

export function callerNumber({ from, headers }: SipRequest, dialled: string): string | null {
  const shown = readAddress(from).uri;
  const parties = headers.list('remote-party-id').map(readAddress);
  const withheld =
    headers.lines('privacy').some((line) => /\b(id|user|header)\b/i.test(line)) ||
    parties.some(({ params }) => /^(full|uri)/i.test(params.get('privacy') ?? '')) ||
    /anonymous|restricted|withheld|private/i.test(userOf(shown)) ||
    readUri(shown)?.host === 'anonymous.invalid';
  if (withheld) return null;
  const asserted = [...headers.list('p-asserted-identity').map(readAddress), ...parties].map(({ uri }) => uri);
  for (const uri of [shown, ...asserted]) {
    const number = numberOf(userOf(uri), dialled);
    // Some carriers write a row of zeros for "no number".
    if (number && /[1-9]/.test(number)) return number;
  }
  return null;
}

/** The addressing of a new call, or null if a number in it is not one. */
export function addressCall(
  { to, from, divertedBy }: Dialling,
  carrier: { domain: string; place: string },
  format: NumberFormat,
): { uri: string; from: string; to: string; fields: Fields } | null {
  if (![to, from ?? to, divertedBy ?? to].every((number) => /^\+?\d{2,20}$/.test(number))) return null;
  const uriOf = (number: string, host: string) =>
    format === 'plus' && number.startsWith('+')
      ? `sip:${number}@${host};user=phone`
      : `sip:${number.replace('+', '')}@${host}`;
  const named = (number: string) => `<${uriOf(number, carrier.domain)}>`;
  const asserted = from ?? divertedBy;
  return {
    uri: uriOf(to, carrier.place),
    to: named(to),
    from: from ? named(from) : '"Anonymous" <sip:anonymous@anonymous.invalid>',
    fields: {
      'P-Asserted-Identity': asserted && named(asserted),
      Privacy: from ? undefined : 'id',
      Diversion: divertedBy && `${named(divertedBy)};reason=unconditional;counter=1`,
    },
  };
}
