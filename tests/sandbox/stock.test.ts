import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { expect, test } from 'vitest';
import { sandboxSupply } from '@/server/sandbox/supply';
import { COUNTRIES } from '@/shared/countries';
import { isE164 } from '@/shared/phone';

const supply = sandboxSupply({ refusePurchases: false });
// North America shares its toll-free codes, and the numbering data files them all under US.
const SHARED_TOLLFREE = ['CA', 'DO', 'PR'];

test.each(COUNTRIES)('%s has valid local and toll-free numbers', (country) => {
  for (const type of ['local', 'tollfree'] as const) {
    const stock = supply.list(country, type);
    expect(stock.length).toBeGreaterThanOrEqual(100);
    const kinds = new Set(
      stock.map(({ e164 }) => {
        const parsed = isE164(e164) ? parsePhoneNumberFromString(e164) : undefined;
        return `${parsed?.country} ${parsed?.getType()?.replace('_OR_MOBILE', '')}`;
      }),
    );
    const tollfreeKind = `${SHARED_TOLLFREE.includes(country) ? 'US' : country} TOLL_FREE`;
    expect([...kinds]).toEqual([type === 'local' ? `${country} FIXED_LINE` : tollfreeKind]);
    expect(stock.map(({ e164 }) => supply.find(e164))).toEqual(stock);
    expect(stock.every((number) => number.country === country && number.type === type)).toBe(true);
    expect(new Set(stock.map(({ sms }) => sms))).toEqual(new Set(type === 'local' ? [true] : [true, false]));
  }
});

test('numbers and countries outside the stock are not found', () => {
  for (const e164 of ['+442079460200', '+4420794601', '+4420794601xx', '']) expect(supply.find(e164)).toBeUndefined();
  expect(supply.list('AQ', 'local')).toEqual([]);
});
