// Reads the operator's list of numbers, as carriers and spreadsheets export it.
import { parse } from 'csv-parse/sync';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { COUNTRIES, countryName } from '@/shared/countries';
import type { AvailableNumber } from '@/shared/model';
import { isE164, plainDigits } from '@/shared/phone';

const COLUMNS = ['number', 'monthly_cost', 'voice', 'sms'] as const;
type Column = (typeof COLUMNS)[number];

const HEADINGS: Record<Column, string[]> = {
  number: ['number', 'phonenumber', 'phone', 'e164', 'did', 'ddi'],
  monthly_cost: ['monthlycost', 'cost', 'monthlyprice', 'price'],
  voice: ['voice'],
  sms: ['sms'],
};
const YES = ['yes', 'y', 'true', '1', 'x'];
const NO = ['no', 'n', 'false', '0', ''];
const DELIMITERS = [',', ';', '\t', '|'];
const PROBLEMS_SHOWN = 20;

/** Its message lists the faults of the file by row, for the operator. */
export class StockFileError extends Error {}

function refuse(problem: string): never {
  throw new StockFileError(problem);
}

function readLine(cell: string): Pick<AvailableNumber, 'e164' | 'country' | 'type'> {
  const text = plainDigits(cell).replace(/^['=]|"/g, '');
  if (/\de[+-]?\d/i.test(text)) {
    refuse(`a spreadsheet has rounded the number to "${cell}". Format the column as text and enter the number again`);
  }
  const digits = text.replace(/^(\+?\d{8,})[.,]0+$/, '$1').replace(/[\s()./,-]/g, '');
  const international = digits.replace(/^(\+|00)?/, '+');
  const number = isE164(international) ? parsePhoneNumberFromString(international) : undefined;
  if (!number?.isPossible()) refuse(`"${cell}" is not a full number with its country code, such as +442079460100`);
  // Without a plus, a national number could pass for another country's, so it has to be a real one.
  if (!/^(\+|00)/.test(digits) && !number.isValid()) refuse(`"${cell}" needs a + and its country code`);
  const country = number.country ?? number.getPossibleCountries()[0] ?? '';
  if (!COUNTRIES.includes(country)) {
    refuse(`"${cell}" is a number of ${countryName(country) || 'no country'}, which is not a supported country`);
  }
  return { e164: number.number, country, type: number.getType() === 'TOLL_FREE' ? 'tollfree' : 'local' };
}

function readCost(cell: string): string {
  const text = plainDigits(cell).replace(/^([$€£¥]|[a-z]{3})|([$€£¥]|[a-z]{3})$|[\s']/gi, '');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    refuse(`the cost "${cell}" could mean thousands or decimals. Write it with two decimals, such as 1200.00`);
  }
  const [, grouped, fraction = ''] =
    /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/.exec(text) ??
    /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/.exec(text) ??
    [];
  if (grouped === undefined || text === '') refuse(`the cost "${cell}" is not an amount such as 4.00`);
  const whole = grouped.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return `${whole}.${fraction.replace(/0+$/, '').padEnd(2, '0')}`;
}

function readSwitch(column: Column, cell: string): boolean {
  const word = cell.toLowerCase();
  if (!YES.includes(word) && !NO.includes(word)) refuse(`${column} is "${cell}", and should be yes or no`);
  return YES.includes(word);
}

function rowsOf(text: string, delimiter: string): string[][] {
  const options = { delimiter, relax_column_count: true, relax_quotes: true, record_delimiter: ['\r\n', '\n', '\r'] };
  try {
    return parse(text, options).map((cells) => cells.map((cell) => cell.trim().replace(/^"(.*)"$/, '$1')));
  } catch (error) {
    return refuse((error as Error).message);
  }
}

function placesIn(cells: string[]): number[] {
  const headings = cells.map((cell) => cell.toLowerCase().replace(/\(.*\)|[^a-z\d]/g, ''));
  return COLUMNS.map((column) => HEADINGS[column].map((name) => headings.indexOf(name)).find((at) => at >= 0) ?? -1);
}

const isHeader = (cells: string[]) => !placesIn(cells).includes(-1);

/** Gives every number, or throws a `StockFileError`: a file with one bad row is not taken in part. */
export function readStock(text: string): AvailableNumber[] {
  const lines = text.split(/[\r\n]+/, 100);
  const delimiter = DELIMITERS.find((mark) => lines.some((line) => isHeader(line.split(mark))));
  if (!delimiter) refuse(`no row has the four headings ${COLUMNS.join(',')}`);
  const rows = rowsOf(text, delimiter);
  const headerAt = rows.findIndex(isHeader);
  const header = rows[headerAt] ?? refuse(`the headings should be in separate cells: ${COLUMNS.join(',')}`);
  const places = placesIn(header);

  const stock = new Map<string, AvailableNumber>();
  const problems: string[] = [];
  rows.forEach((cells, index) => {
    if (index <= headerAt || cells.every((cell) => cell === '') || cells[0]?.startsWith('# ') || isHeader(cells))
      return;
    try {
      if (cells.slice(header.length).some(Boolean)) {
        refuse('it has more cells than there are headings. Put quotes around a cost with a decimal comma');
      }
      if (cells.length <= Math.max(...places)) refuse('it has fewer cells than there are headings');
      const [line = '', cost = '', voice = '', sms = ''] = places.map((place) => cells[place]);
      const number = {
        ...readLine(line),
        monthlyCost: readCost(cost),
        voice: readSwitch('voice', voice),
        sms: readSwitch('sms', sms),
      };
      if (!number.voice && !number.sms) refuse('the number has neither voice nor sms');
      const earlier = stock.get(number.e164) ?? number;
      if (JSON.stringify(earlier) !== JSON.stringify(number))
        refuse(`${number.e164} is listed above with other values`);
      stock.set(number.e164, number);
    } catch (error) {
      if (!(error instanceof StockFileError)) throw error;
      problems.push(`row ${index + 1}: ${error.message}`);
    }
  });
  if (problems.length === 0) return [...stock.values()];
  const more = problems.length - PROBLEMS_SHOWN;
  return refuse([...problems.slice(0, PROBLEMS_SHOWN), ...(more > 0 ? [`and ${more} more rows`] : [])].join('\n'));
}
