// Turns a text into the parts that travel, and parts back into a text (3GPP TS 23.038 and 23.040).
import { GSM_ALPHABET, GSM_ESCAPE, GSM_EXTENSION, septetsOf, splitText } from '@/shared/sms';
import { type Address, FieldReader, type ShortMessage, Tag } from './pdu';

export const Coding = { gsm: 0, ascii: 1, latin1: 3, cyrillic: 6, hebrew: 7, unicode: 8 } as const;
const HAS_HEADER = 0x40;

export interface Text {
  from: string;
  to: string;
  body: string;
}

/** One part, not yet decoded: the cut may have fallen inside a character. A text that came whole is 1 of 1. */
export interface Part {
  reference: number;
  total: number;
  position: number;
  coding: number;
  data: Buffer;
}

export const addressOf = (number: string): Address =>
  number.startsWith('+') ? { ton: 1, text: number.slice(1) } : { ton: /^\d+$/.test(number) ? 0 : 5, text: number };

/** GSM-7 travels one septet to an octet; the carrier packs it. */
export function partsOf({ from, to, body }: Text, reference: number, wantsReceipt: boolean): ShortMessage[] {
  const { alphabet, segments } = splitText(body);
  const split = segments.length > 1;
  return segments.map((segment, index) => ({
    from: addressOf(from),
    to: addressOf(to),
    esmClass: split ? HAS_HEADER : 0,
    wantsReceipt,
    coding: Coding[alphabet],
    data: Buffer.concat([
      Buffer.from(split ? [5, 0, 3, reference & 0xff, segments.length, index + 1] : []),
      alphabet === 'gsm'
        ? Buffer.from([...segment].flatMap((character) => septetsOf(character) ?? []))
        : Buffer.from(segment, 'utf16le').swap16(),
    ]),
    options: new Map(),
  }));
}

const numberIn = (bytes: Buffer | undefined) => (bytes?.length ? bytes.readUIntBE(0, Math.min(bytes.length, 2)) : 0);

export function readPart({ esmClass, coding, data, options }: ShortMessage): Part {
  const reader = new FieldReader(data);
  let [reference = 0, total = 0, position = 0] = [Tag.partReference, Tag.partTotal, Tag.partPosition].map((tag) =>
    numberIn(options.get(tag)),
  );
  if (esmClass & HAS_HEADER && data.length > 0) {
    const header = new FieldReader(reader.bytes(reader.octet()));
    while (header.left >= 2) {
      const [element, value] = [header.octet(), header.bytes(header.octet())];
      // Concatenation, with a reference of 8 or 16 bits.
      if ((element === 0 && value.length === 3) || (element === 8 && value.length === 4)) {
        reference = numberIn(value.subarray(0, -2));
        [total = 0, position = 0] = value.subarray(-2);
      }
    }
  }
  // TS 23.040 section 9.2.3.24.1: an impossible count makes the element void, not the text.
  const place = position >= 1 && position <= total && total <= 255 ? { total, position } : { total: 1, position: 1 };
  return { reference, ...place, coding: plainCoding(coding), data: reader.bytes(reader.left) };
}

/** Above SMPP's own values lie the GSM schemes, which add a message class or an indicator to the alphabet. */
function plainCoding(coding: number): number {
  if (coding < 0x10) return coding;
  if (coding >= 0xf0) return coding & 4 ? Coding.latin1 : Coding.gsm;
  if (coding >= 0xc0) return coding >= 0xe0 ? Coding.unicode : Coding.gsm;
  return coding & 8 ? Coding.unicode : coding & 4 ? Coding.latin1 : Coding.gsm;
}

const escaped = new Map([...GSM_EXTENSION].map(([character, code]) => [code, character]));

function decodeGsm(data: Buffer): string {
  let text = '';
  data.forEach((code, at) => {
    if (code === GSM_ESCAPE) return;
    // An octet above 127 comes from a carrier whose default alphabet is Latin-1.
    text += (data[at - 1] === GSM_ESCAPE && escaped.get(code)) || (GSM_ALPHABET[code] ?? String.fromCharCode(code));
  });
  return text;
}

const CHARSETS: Record<number, string> = {
  [Coding.unicode]: 'utf-16be',
  [Coding.cyrillic]: 'iso-8859-5',
  [Coding.hebrew]: 'iso-8859-8',
};

function decode(coding: number, data: Buffer): string {
  if (coding === Coding.gsm) return decodeGsm(data);
  const charset = CHARSETS[coding];
  return charset ? new TextDecoder(charset).decode(data) : data.toString('latin1');
}

/** Joins the parts of one text, then decodes. A part that never came is shown as […]. */
export function joinParts(parts: Omit<Part, 'reference'>[]): string {
  const byPosition = new Map(parts.map((part) => [part.position, part]));
  const runs: { coding: number | undefined; data: Buffer[] }[] = [];
  for (let position = 1; position <= (parts[0]?.total ?? 0); position++) {
    const part = byPosition.get(position);
    const last = runs.at(-1);
    if (last && last.coding === part?.coding) last.data.push(...(part ? [part.data] : []));
    else runs.push({ coding: part?.coding, data: part ? [part.data] : [] });
  }
  return runs
    .map(({ coding, data }) => (coding === undefined ? '[…]' : decode(coding, Buffer.concat(data))))
    .join('')
    .replaceAll('\0', '');
}
