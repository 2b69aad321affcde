// Reads phone numbers as people type and paste them, and writes them for people to read.
import { AsYouType, isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';
import { callingCode, countryName } from './countries';
import { isEmergencyNumber } from './emergency-numbers';

export const isE164 = (text: string): boolean => /^\+[1-9]\d{7,14}$/.test(text);

export type ReadNumber = { e164: string } | { problem: string };

const LONGEST_TEXT = 200;
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]/g;
/** Arabic, Persian, the scripts of India, Thai, Lao, Tibetan, Myanmar and Khmer. Each has its ten digits in a row. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];
const EXTENSION = /(\d\)?)[\s,(]*(?:(?:extension|extn?|x)[.:]?\s*|[#,;]\s*)\d{1,6}[#)]?$/i;
const KEYPAD = '22233344455566677778889999';

const planOf = (country: string) => (isSupportedCountry(country) ? country : undefined);

function asciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code < first + 10);
  return zero === undefined ? character : String(code - zero);
}

/** The same text with ASCII digits and dashes, and without the marks that copying leaves behind. */
export const plainDigits = (typed: string): string =>
  typed
    .slice(0, LONGEST_TEXT)
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/[\u0660-\u17e9]/g, asciiDigit)
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .trim();

/** The number inside a `tel:` link (RFC 3966), which may keep its leading part in `phone-context`. */
function fromLink(text: string): string {
  const target = /^(?:tel|callto|sms):\/*(.*)$/i.exec(text)?.[1];
  if (target === undefined) return text;
  const decoded = target.replace(/%([0-7][\da-f])/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  const [number = ''] = decoded.split(/[;?]/);
  return number.includes('+') ? number : (/;phone-context=(\+[\d.-]+)/i.exec(decoded)?.[1] ?? '') + number;
}

/** Drops what surrounds a number: a label before it, and an extension or a remark in brackets after it. */
const withoutDressing = (typed: string) =>
  fromLink(plainDigits(typed))
    .replace(/^[^\d+*#]*[^\d+*#a-z]/i, '')
    .replace(/\s\([^\d)]*\)$/, '')
    .replace(EXTENSION, '$1')
    .replace(/[\s.,;'"”’>\]]+$/, '');

/** The North American plan lists a length of seven too, but those numbers can't be dialled without an area code. */
const isWhole = (number: PhoneNumber | undefined): number is PhoneNumber =>
  !!number?.isPossible() && (number.countryCallingCode !== '1' || number.nationalNumber.length === 10);

function readInternational(digits: string): ReadNumber {
  // Parsing drops a national prefix that was written after the country code, as in +44 (0)20.
  const e164 = parsePhoneNumberFromString(`+${digits}`)?.number ?? `+${digits}`;
  if (isE164(e164)) return { e164 };
  if (digits.startsWith('0')) return { problem: 'After the + comes the country code, which never starts with 0.' };
  return { problem: 'Enter a full phone number of 8 to 15 digits.' };
}

function readLocal(digits: string, country: string): ReadNumber {
  const local = parsePhoneNumberFromString(digits, planOf(country));
  if (local?.isValid() && isWhole(local) && isE164(local.number)) return { e164: local.number };
  // People carry their own country's way of dialling out abroad with them, or leave out the plus.
  const abroad = parsePhoneNumberFromString(`+${digits.replace(/^(00|011)/, '')}`);
  const [best] = (digits.startsWith('00') ? [abroad, local] : [local]).filter(isWhole);
  const e164 = best?.number ?? (digits.length > 10 && isWhole(abroad) ? abroad.number : '');
  if (isE164(e164)) return { e164 };
  const where = planOf(country) ? ` in ${countryName(country)}` : '';
  return { problem: `That is not a full number${where}. Include the area code, or start with + and the country code.` };
}

/** Letters count as keys only when they spell a word in a number that is valid, as in 1-800-FLOWERS. */
function readSpelt(text: string, country: string): ReadNumber {
  if (/^[\d.,]+e\+?\d+$/i.test(text))
    return { problem: 'A spreadsheet has rounded that number. Enter all its digits.' };
  if (/^[\d\s+().-]+[a-z]{3}[a-z\d-]*$/i.test(text)) {
    const keyed = text.toUpperCase().replace(/[A-Z]/g, (letter) => KEYPAD.charAt(letter.charCodeAt(0) - 65));
    const number = parsePhoneNumberFromString(keyed, planOf(country));
    const withoutWord = parsePhoneNumberFromString(text.replace(/[a-z].*/i, ''), planOf(country));
    if (number?.isValid() && !isWhole(withoutWord) && isE164(number.number)) return { e164: number.number };
  }
  return { problem: 'Enter one phone number, using digits and a leading + only.' };
}

/** A number in local form is read as one of `country`. */
export function readNumber(typed: string, country: string): ReadNumber {
  const text = withoutDressing(typed);
  if (!text) return { problem: 'Enter a phone number.' };
  if (!/^\+?[\d\s()[\]./·-]+$/.test(text)) return readSpelt(text, country);
  const digits = text.replace(/\D/g, '');
  return text.startsWith('+') ? readInternational(digits) : readLocal(digits, country);
}

/** Gives the digits to dial if this is an emergency number in the country. */
export function emergencyNumber(typed: string, country: string): string | null {
  const text = withoutDressing(typed).replace(/[\s().-]/g, '');
  const code = callingCode(country);
  // A country picker puts the calling code in front of whatever is typed.
  const digits = code && text.startsWith(code) ? text.slice(code.length) : text;
  return isEmergencyNumber(digits, country) ? digits : null;
}

/** Groups the digits typed so far. Anything but digits and a leading plus is left as it was typed. */
export function formatAsTyped(typed: string, country: string): string {
  const text = plainDigits(typed);
  if (!/^\+?[\d\s().-]*$/.test(text)) return text;
  const keys = text.replace(/[^\d+]/g, '');
  return keys.length <= 3 ? keys : new AsYouType(planOf(country)).input(keys);
}

export const countryOf = (e164: string): string | undefined => parsePhoneNumberFromString(e164)?.country;

/** For display. Short codes stay as they are. */
export const showNumber = (remote: string | null): string =>
  remote === null ? 'Withheld' : (parsePhoneNumberFromString(remote)?.formatInternational() ?? remote);

/**
 * The caller ID that looks most local to the person called: one of their country, then a local one before a toll-free
 * one, then the one that shares most leading digits. The first of equals wins, and the first of all if none is near.
 */
export function mostLocalNumber<Line extends { e164: string; country: string; type: string }>(
  lines: readonly Line[],
  remote: string,
): Line | undefined {
  const country = countryOf(remote);
  const nearness = (line: Line) => {
    if (!remote.startsWith(callingCode(line.country))) return 0;
    const differsAt = [...line.e164].findIndex((digit, index) => digit !== remote[index]);
    const shared = differsAt === -1 ? line.e164.length : differsAt;
    return (line.country === country ? 100 : 0) + (line.type === 'local' ? 20 : 0) + shared;
  };
  return lines.reduce<Line | undefined>(
    (best, line) => (best && nearness(best) >= nearness(line) ? best : line),
    undefined,
  );
}
