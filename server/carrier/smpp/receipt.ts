// Reads delivery receipts (SMPP 3.4 section 5.2.28 and appendix B).
import { type Address, readString, type ShortMessage, Tag } from './pdu';

export interface Receipt {
  /** The ways in which the carrier may have written this id when it accepted the part, likeliest first. */
  carrierIds: string[];
  recipient: Address;
  /** Null when delivered. */
  failure: string | null;
}

export const RECEIPT_CLASS = 0x04;
const MESSAGE_TYPE_BITS = 0x3c;
const MAX_ID_LENGTH = 64;

/** Receipts, intermediate notifications and acknowledgements, as opposed to a person's text. */
export const isReport = ({ esmClass }: ShortMessage): boolean => (esmClass & MESSAGE_TYPE_BITS) !== 0;

/** Carriers pad ids with zeros and change their case between the answer and the receipt. */
export const plainId = (id: string): string =>
  id
    .slice(0, MAX_ID_LENGTH)
    .trim()
    .toLowerCase()
    .replace(/^0+(?=.)/, '');

/** Many also write one in hexadecimal and the other in decimal. */
const otherBases = (id: string): string[] => [
  ...(/^\d+$/.test(id) ? [BigInt(id).toString(16)] : []),
  ...(/^[\da-f]+$/.test(id) ? [BigInt(`0x${id}`).toString()] : []),
];

const STATE_NAMES = ['', 'ENROUTE', 'DELIVRD', 'EXPIRED', 'DELETED', 'UNDELIV', 'ACCEPTD', 'UNKNOWN', 'REJECTD'];

const OUTCOMES: [RegExp, string | null][] = [
  [/^DELIV/, null],
  [/^EXPIR/, 'Their phone could not be reached in time.'],
  [/^(UNDEL|FAIL|DELET)/, 'The carrier could not deliver it.'],
  [/^REJEC/, 'The carrier rejected it.'],
];

/** Null for a report that settles nothing, such as "en route". */
export function readReceipt({ from, data, options }: ShortMessage): Receipt | null {
  // The message's own words follow "text:", and must not be read as fields.
  const [fields = ''] = readString(data).split(/\btext:/i, 1);
  const field = (name: string) => new RegExp(`\\b${name}: ?(\\S+)`, 'i').exec(fields)?.[1];
  const state = field('stat')?.toUpperCase() ?? STATE_NAMES[options.get(Tag.messageState)?.[0] ?? 0] ?? '';
  const outcome = OUTCOMES.find(([pattern]) => pattern.test(state));
  const tagged = options.get(Tag.receiptedId);
  const ids = [tagged && readString(tagged), field('id')].flatMap((id) => (id ? [plainId(id)] : []));
  if (!outcome || ids.length === 0) return null;
  return { carrierIds: [...new Set([...ids, ...ids.flatMap(otherBases)])], recipient: from, failure: outcome[1] };
}
