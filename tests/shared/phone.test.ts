import fc from 'fast-check';
import { type CountryCode, getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { describe, expect, test } from 'vitest';
import { ALL_COUNTRIES, callingCode, COUNTRIES, searchCountries } from '@/shared/countries';
import { emergencyNumber, formatAsTyped, isE164, mostLocalNumber, readNumber, showNumber } from '@/shared/phone';

const LONDON = '+442079460999';

describe('reading a number', () => {
  test.each([
    '020 7946 0999',
    '(020) 7946-0999',
    '020.7946.0999',
    '020/7946 0999',
    '20 7946 0999',
    '+44 (0)20 7946 0999',
    '(+44) 020 7946 0999',
    '0044 20 7946 0999',
    '011 44 20 7946 0999',
    '442079460999',
    'tel:+44-20-7946-0999;ext=12',
    'tel:%2B44%2020%207946%200999',
    'tel:7946-0999;phone-context=+44-20',
    'Tel: 020 7946 0999.',
    "'+442079460999",
    '020 7946 0999 ext. 12',
    '020 7946 0999 x12',
    '020 7946 0999 (office)',
    '\u202a+44\u00a020\u20117946\u20110999\u202c',
    '＋４４ ２０ ７９４６ ０９９９',
    '٠٢٠ ٧٩٤٦ ٠٩٩٩',
    '०२० ७९४६ ०९९९',
    '๐๒๐๗๙๔๖๐๙๙๙',
    ' 020 7946 0999\n',
  ])('takes %j in the UK', (typed) => expect(readNumber(typed, 'GB')).toEqual({ e164: LONDON }));

  test.each([
    ['(202) 555-0142', 'US', '+12025550142'],
    ['1 202 555 0142', 'US', '+12025550142'],
    ['0044 20 7946 0999', 'US', LONDON],
    ['44 20 7946 0999', 'US', LONDON],
    ['0011 44 20 7946 0999', 'AU', LONDON],
    ['06 1234 5678', 'IT', '+390612345678'],
    ['07700 900123', 'GB', '+447700900123'],
    ['1-800-EXAMPLE', 'US', '+18003926753'],
    ['+12345678', 'GB', '+12345678'],
    ['+123456789012345', 'GB', '+123456789012345'],
  ])('reads %s in %s', (typed, country, e164) => expect(readNumber(typed, country)).toEqual({ e164 }));

  test.each([
    ['', 'GB'],
    ['+1234567', 'GB'],
    ['+1234567890123456', 'GB'],
    ['+020 7946 0999', 'GB'],
    ['7946 0999', 'GB'],
    ['555 0142', 'US'],
    ['310 0142', 'CA'],
    ['020 7946 O999', 'GB'],
    ['O20 7946 0999', 'US'],
    ['4.42079E+11', 'GB'],
    ['020 7946 0999 / 020 7946 0998', 'GB'],
    ['*#06#', 'GB'],
    ['020 7946 0999', ''],
    ['sip:02079460999@example.com', 'GB'],
  ])('refuses %j in %s rather than guess', (typed, country) => {
    expect(readNumber(typed, country)).toHaveProperty('problem');
  });

  test.each(COUNTRIES)('takes a number of %s as written there, as shown, and as formatted while typed', (country) => {
    const number = getExampleNumber(country as CountryCode, examples)!;
    const national = number.formatNational();
    for (const typed of [national, showNumber(number.number), formatAsTyped(national, country)]) {
      expect(readNumber(typed, country)).toEqual({ e164: number.number });
    }
  });

  test('gives E.164 or a problem for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789012345+ ()-.x;,#%:tel٣'), maxLength: 30 });
    const holds = fc.property(text, fc.constantFrom(...COUNTRIES), (typed, country) => {
      const read = readNumber(typed, country);
      return 'problem' in read || isE164(read.e164);
    });
    fc.assert(holds, { seed: 1, numRuns: 2000 });
  });
});

test('formatting as you type groups digits, and never adds or drops one', () => {
  expect(['02079460999', '+4420794', '999', '*21#'].map((keys) => formatAsTyped(keys, 'GB'))).toEqual([
    '020 7946 0999',
    '+44 20 794',
    '999',
    '*21#',
  ]);
  const holds = fc.property(fc.stringMatching(/^\+?\d{0,16}$/), fc.constantFrom(...COUNTRIES), (keys, country) => {
    expect(formatAsTyped(keys, country).replace(/[^\d+]/g, '')).toBe(keys);
  });
  fc.assert(holds, { seed: 1, numRuns: 2000 });
});

test('emergency numbers are those of the country, however they are typed', () => {
  for (const country of COUNTRIES) expect(emergencyNumber('112', country)).toBe('112');
  const known = [
    ['9 9 9', 'GB'],
    ['+44 999', 'GB'],
    ['tel:911', 'US'],
    ['000', 'AU'],
    ['１１９', 'JP'],
    ['15', 'FR'],
  ];
  expect(known.map(([typed, country]) => emergencyNumber(typed!, country!))).toEqual([
    '999',
    '999',
    '911',
    '000',
    '119',
    '15',
  ]);
  for (const typed of ['15', '9990', '020 7946 0999', '*112#', '']) expect(emergencyNumber(typed, 'GB')).toBeNull();
});

test('the caller ID is the one that looks most local', () => {
  const lines = [
    { e164: '+33199001234', country: 'FR', type: 'local' },
    { e164: '+448081570123', country: 'GB', type: 'tollfree' },
    { e164: '+441614960123', country: 'GB', type: 'local' },
    { e164: '+442079460100', country: 'GB', type: 'local' },
    { e164: '+14165550100', country: 'CA', type: 'local' },
    { e164: '+12025550100', country: 'US', type: 'local' },
  ];
  const chosen = (remote: string) => lines.indexOf(mostLocalNumber(lines, remote)!);
  expect([LONDON, '+447700900123', '+14155550142', '+16045550142', '+34910000000'].map(chosen)).toEqual([
    3, 2, 5, 4, 0,
  ]);
  expect(mostLocalNumber([], LONDON)).toBeUndefined();
});

test('there are 58 countries, and every country has a name and a code to be found by', () => {
  expect(new Set(COUNTRIES.filter(callingCode)).size).toBe(58);
  expect(ALL_COUNTRIES).toEqual(getCountries());
  expect(['uk', '+44', 'turkiye', 'zeal'].map((search) => searchCountries(COUNTRIES, search))).toEqual([
    ['GB'],
    ['GB'],
    ['TR'],
    ['NZ'],
  ]);
});
