// Finds the numbers on offer that fit an area code or a pattern of digits.
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { AvailableNumber } from '@/shared/model';

/** Numbers that begin with the pattern, as they do with an area code, come before those that only contain it. */
export function fitting(offered: AvailableNumber[], pattern: string): AvailableNumber[] {
  const digits = pattern.replace(/[^\d*x]/gi, '').replace(/[*x]/gi, '\\d');
  if (!digits) return offered;
  const shape = new RegExp(digits);
  const opening = new RegExp(`^${digits}`);
  const international = pattern.includes('+');
  const first: AvailableNumber[] = [];
  const later: AvailableNumber[] = [];
  for (const number of offered) {
    const parsed = parsePhoneNumberFromString(number.e164);
    const national = parsed && !international ? [parsed.nationalNumber, parsed.formatNational()] : [];
    const spellings = [number.e164, ...national].map((spelling) => spelling.replace(/\D/g, ''));
    if (spellings.slice(international ? 0 : 1).some((spelling) => opening.test(spelling))) first.push(number);
    else if (!international && spellings.some((spelling) => shape.test(spelling))) later.push(number);
  }
  return [...first, ...later];
}
