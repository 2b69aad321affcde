import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { openStock } from '@/server/carrier/stock';
import { readStock } from '@/server/carrier/stock-file';

const HEADER = 'number,monthly_cost,voice,sms\n';
const STOCK = [
  { e164: '+442079460100', country: 'GB', type: 'local', monthlyCost: '4.00', voice: true, sms: true },
  { e164: '+18005550100', country: 'US', type: 'tollfree', monthlyCost: '1200.50', voice: true, sms: false },
];

test.each([
  ['plainly', `${HEADER}+442079460100,4.00,yes,yes\n+18005550100,1200.50,yes,no\n`],
  [
    'with semicolons and decimal commas',
    'Number;Monthly cost;Voice;SMS\r\n+442079460100;4,00;Yes;Yes\r\n+18005550100;1.200,50;YES;NO',
  ],
  [
    'under a title, with empty rows',
    `Our numbers,,,\n\n${HEADER},,,\n+442079460100,4,y,y\n\n+18005550100,"1,200.5",y,n\n,,,\n`,
  ],
  ['spaced and with no plus', `${HEADER}44 20 7946 0100,£4.00,TRUE,TRUE\n1 (800) 555-0100,$1200.50,1,0`],
  [
    'with tabs and other columns',
    'sms\tvoice\tnote\tnumber\tcost\nyes\tyes\ta, b\t00442079460100\t4\n\tyes\t\t+18005550100\t1200.5',
  ],
])('reads a file written %s', (_, text) => {
  expect(readStock(text)).toEqual(STOCK);
});

test.each([
  ['4.42079E+11,4.00,yes,yes', 'spreadsheet'],
  ['020 7946 0101,4.00,yes,yes', 'country code'],
  ['2025550100,4.00,yes,yes', 'country code'],
  ['+861012345678,4.00,yes,yes', 'not a supported country'],
  ['+442079460101,1.200,yes,yes', 'thousands or decimals'],
  ['+442079460101,4,00,yes,yes', 'more cells'],
  ['+442079460101,4.00', 'fewer cells'],
  ['+442079460101,,yes,yes', 'not an amount'],
  ['+442079460101,4.00,maybe,yes', 'yes or no'],
  ['+442079460100,5.00,yes,yes', 'listed above'],
])('names the row and the cause of %s', (row, cause) => {
  expect(() => readStock(`${HEADER}+442079460100,4.00,yes,yes\n\n${row}\n`)).toThrow(new RegExp(`^row 4: .*${cause}`));
});

test('a changed file is picked up, and a bad one changes nothing', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'stock-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'stock.csv');
  const replace = (text: string) => writeFile(`${file}.new`, text).then(() => rename(`${file}.new`, file));
  const logged: string[] = [];
  const log = pino({}, { write: (line) => logged.push(line) });
  await expect(openStock(file, log)).rejects.toThrow(/^NUMBER_STOCK/);

  await replace(`\ufeff${HEADER}+442079460100,4.00,yes,yes`);
  const stock = await openStock(file, log);
  onTestFinished(stock.close);
  await replace(`${HEADER}+18005550100,1200.50,yes,no\n4.4E+11,4,yes,yes`);
  await expect.poll(() => logged.join(), { timeout: 20_000 }).toContain('row 3');
  expect([stock.list('GB', 'local'), stock.list('US', 'tollfree')]).toEqual([[STOCK[0]], []]);

  await replace(`${HEADER}+18005550100,1200.50,yes,no`);
  await expect.poll(() => stock.find('+18005550100'), { timeout: 20_000 }).toEqual(STOCK[1]);
  await expect(stock.provision('+442079460100')).rejects.toThrow('no longer on offer');
});
