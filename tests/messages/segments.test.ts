import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinParts, partsOf, readPart } from '@/server/carrier/smpp/parts';
import { readShortMessage, writeShortMessage } from '@/server/carrier/smpp/pdu';
import { GSM_ALPHABET, GSM_EXTENSION, splitText, textProblem, tidyText } from '@/shared/sms';
import { RUNS } from './rig';

test.each([
  ['a', 160, 1],
  ['a', 161, 2],
  ['a', 306, 2],
  ['a', 307, 3],
  ['ж', 70, 1],
  ['ж', 71, 2],
  ['ж', 134, 2],
  ['ж', 135, 3],
  ['😀', 35, 1],
  ['😀', 36, 2],
  ['€', 80, 1],
  ['€', 81, 2],
])('%s × %i is %i segments', (character, times, segments) => {
  expect(splitText(character.repeat(times)).segments).toHaveLength(segments);
});

test.each([['a'.repeat(152), '€'], ...['😀', '👩‍👩‍👧', '🇬🇧', '👍🏽'].map((emoji) => ['ж'.repeat(66), emoji])])(
  'a symbol at the cut moves whole to the next segment (%#)',
  (lead, symbol) => {
    expect(splitText(`${lead}${symbol}0123456789`).segments).toEqual([lead, `${symbol}0123456789`]);
  },
);

test('both limits apply, and say which was passed', () => {
  expect(GSM_ALPHABET).toHaveLength(128);
  expect(textProblem('a'.repeat(1530))).toBeNull();
  expect(textProblem('a'.repeat(1531))).toMatch(/11 segments/);
  expect(textProblem('ж'.repeat(671))).toMatch(/11 segments/);
  expect(textProblem('a'.repeat(1601))).toMatch(/1,600 characters/);
  expect(textProblem(tidyText(' \r\n'))).toMatch(/Write/);
});

test('pasted accents and line ends stay in GSM-7', () => {
  expect(splitText(tidyText('Cafe\u0301\r\nopen '))).toMatchObject({ alphabet: 'gsm', segments: ['Café\nopen'] });
});

test('any text fits its parts, equals the counter, and comes back from the wire in any order', () => {
  const gsm = fc.constantFrom(...GSM_ALPHABET.replace('\x1b', ''), ...GSM_EXTENSION.keys());
  const bodies = fc.oneof(
    ...[gsm, 'grapheme' as const, 'binary' as const].map((unit) =>
      fc.string({ unit, minLength: 1, maxLength: 400, size: 'max' }),
    ),
  );
  fc.assert(
    fc.property(bodies, (body) => {
      fc.pre(!/\0|^\ufeff/.test(body));
      const parts = partsOf({ from: '+442079460100', to: '+442079460958', body }, 7, true);
      expect(parts.length).toBe(splitText(body).segments.length);
      // A header of six octets takes the room of seven septets.
      expect(parts.every(({ data, coding }) => data.length <= (coding ? 140 : parts.length > 1 ? 159 : 160))).toBe(
        true,
      );
      expect(joinParts(parts.map((part) => readPart(readShortMessage(writeShortMessage(part)))).reverse())).toBe(body);
    }),
    { seed: 1, numRuns: RUNS },
  );
}, 600_000);
