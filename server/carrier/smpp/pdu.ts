// The SMPP 3.4 packets that a transceiver needs (sections 3 to 5 of the specification).

export const Command = {
  genericNack: 0x80000000,
  submit: 0x04,
  deliver: 0x05,
  unbind: 0x06,
  bindTransceiver: 0x09,
  enquireLink: 0x15,
  alertNotification: 0x102,
} as const;

export const Status = {
  ok: 0,
  invalidLength: 0x02,
  invalidCommand: 0x03,
  notBound: 0x04,
  invalidSource: 0x0a,
  invalidDestination: 0x0b,
  invalidPassword: 0x0e,
  invalidSystemId: 0x0f,
  queueFull: 0x14,
  throttled: 0x58,
  tryLater: 0x64,
} as const;

export const Tag = {
  receiptedId: 0x001e,
  partReference: 0x020c,
  partTotal: 0x020e,
  partPosition: 0x020f,
  payload: 0x0424,
  messageState: 0x0427,
} as const;

export const HEADER_BYTES = 16;
/** Room for the largest `message_payload`. */
export const MAX_PDU_BYTES = 70_000;
export const RESPONSE_BIT = 0x80000000;

export interface Pdu {
  command: number;
  status: number;
  sequence: number;
  body: Buffer;
}

export interface Address {
  /** Type of number: 0 unknown, 1 international, 2 national, 5 alphanumeric. */
  ton: number;
  text: string;
}

/** The body of `submit_sm` and `deliver_sm`. */
export interface ShortMessage {
  from: Address;
  to: Address;
  esmClass: number;
  wantsReceipt: boolean;
  coding: number;
  data: Buffer;
  options: Map<number, Buffer>;
}

export class MalformedPduError extends Error {}

export function writePdu({ command, status, sequence, body }: Pdu): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  [HEADER_BYTES + body.length, command, status, sequence].forEach((word, at) => header.writeUInt32BE(word, at * 4));
  return Buffer.concat([header, body]);
}

export const readPdu = (bytes: Buffer): Pdu => ({
  command: bytes.readUInt32BE(4),
  status: bytes.readUInt32BE(8),
  sequence: bytes.readUInt32BE(12),
  body: bytes.subarray(HEADER_BYTES),
});

/** A string is written with its closing zero, and a number as one octet. */
export const writeFields = (...fields: (string | number | Buffer)[]): Buffer =>
  Buffer.concat(
    fields.map((field) =>
      typeof field === 'string'
        ? Buffer.from(`${field}\0`, 'latin1')
        : typeof field === 'number'
          ? Buffer.of(field)
          : field,
    ),
  );

/** Forgives a missing closing zero, as some carriers leave it off an id. */
export const readString = (bytes: Buffer): string => bytes.toString('latin1').split('\0', 1)[0] ?? '';

export class FieldReader {
  constructor(private rest: Buffer) {}

  get left(): number {
    return this.rest.length;
  }

  bytes(count: number): Buffer {
    if (count < 0 || count > this.left) throw new MalformedPduError('A field runs past the end of its packet');
    const taken = this.rest.subarray(0, count);
    this.rest = this.rest.subarray(count);
    return taken;
  }

  octet(): number {
    return this.bytes(1).readUInt8();
  }

  string(): string {
    const text = this.bytes(this.rest.indexOf(0)).toString('latin1');
    this.bytes(1);
    return text;
  }
}

const E164_PLAN = 1;
const word = (value: number) => Buffer.of(value >> 8, value & 0xff);

export function writeShortMessage({ from, to, esmClass, wantsReceipt, coding, data, options }: ShortMessage): Buffer {
  const address = ({ ton, text }: Address) => writeFields(ton, ton === 1 ? E164_PLAN : 0, text);
  const tagged = [...options].flatMap(([tag, value]) => [word(tag), word(value.length), value]);
  const flags = writeFields(esmClass, 0, 0, '', '', Number(wantsReceipt), 0, coding, 0);
  return writeFields('', address(from), address(to), flags, data.length, data, ...tagged);
}

export function readShortMessage(body: Buffer): ShortMessage {
  const reader = new FieldReader(body);
  const address = () => ({ ton: reader.bytes(2).readUInt8(), text: reader.string() });
  reader.string(); // service_type
  const [from, to, esmClass] = [address(), address(), reader.octet()];
  reader.bytes(2); // protocol_id, priority_flag
  reader.string(); // schedule_delivery_time
  reader.string(); // validity_period
  const wantsReceipt = (reader.bytes(2).readUInt8() & 3) !== 0;
  const coding = reader.bytes(2).readUInt8();
  const data = reader.bytes(reader.octet());
  const options = new Map<number, Buffer>();
  while (reader.left >= 4) options.set(reader.bytes(2).readUInt16BE(), reader.bytes(reader.bytes(2).readUInt16BE()));
  return {
    from,
    to,
    esmClass,
    wantsReceipt,
    coding,
    data: data.length ? data : (options.get(Tag.payload) ?? data),
    options,
  };
}
