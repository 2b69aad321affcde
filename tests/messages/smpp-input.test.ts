// Generated and broken SMPP input, and the link's own time-outs.
import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import fc from 'fast-check';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { openSmppLink } from '@/server/carrier/smpp/link';
import { joinParts, partsOf, readPart } from '@/server/carrier/smpp/parts';
import {
  Command,
  MalformedPduError,
  readShortMessage,
  Tag,
  writePdu,
  writeShortMessage,
} from '@/server/carrier/smpp/pdu';
import { readReceipt } from '@/server/carrier/smpp/receipt';
import { remoteOf } from '@/server/messages/inbound';
import { CUSTOMER, RUNS, shortMessage } from './rig';

const receipt = (text: string, options = new Map()) =>
  shortMessage(CUSTOMER, '', Buffer.from(text), { esmClass: 4, options });
const samples = [
  ...['Hello @ £', 'ж'.repeat(80), '€'.repeat(90)].flatMap((body) =>
    partsOf({ from: CUSTOMER, to: CUSTOMER, body }, 1, false),
  ),
  receipt('id:0012ab sub:001 dlvrd:001 stat:DELIVRD err:000 text:Hello'),
  receipt(
    '',
    new Map([
      [Tag.receiptedId, Buffer.from('99\0')],
      [Tag.messageState, Buffer.of(5)],
    ]),
  ),
  shortMessage(CUSTOMER, CUSTOMER, Buffer.of(), {
    options: new Map([
      [Tag.payload, Buffer.from('long')],
      [Tag.partTotal, Buffer.of(2)],
      [Tag.partPosition, Buffer.of(1)],
    ]),
  }),
].map(writeShortMessage);

const damaged = fc
  .tuple(
    fc.constantFrom(...samples),
    fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 6 }),
    fc.option(fc.nat(200), { freq: 2 }),
  )
  .map(([sample, edits, cut]) => {
    const bytes = Buffer.from(sample);
    for (const [at, value] of edits) bytes[at % bytes.length] = value;
    return bytes.subarray(0, cut ?? undefined);
  });
const bodies = fc.oneof(
  { arbitrary: damaged, weight: 4 },
  fc.uint8Array({ maxLength: 80, size: 'max' }).map((bytes) => Buffer.from(bytes)),
);

test('any packet body is refused as malformed, or gives text that the database can hold', () => {
  fc.assert(
    fc.property(bodies, (body) => {
      try {
        const message = readShortMessage(body);
        const texts = [
          remoteOf(message.from, 'GB'),
          ...(readReceipt(message)?.carrierIds ?? []),
          joinParts([readPart(message)]),
        ];
        return !/[\0\p{Surrogate}]/u.test(texts.join(' '));
      } catch (error) {
        if (error instanceof MalformedPduError) return true;
        throw error;
      }
    }),
    { seed: 2, numRuns: RUNS },
  );
}, 600_000);

test.each([
  ['id:00FF stat:DELIVRD text:stat:UNDELIV', { carrierIds: ['ff', '255'], failure: null }],
  ['Id:255 Stat:undeliv', { carrierIds: ['255', 'ff', '597'], failure: 'The carrier could not deliver it.' }],
  ['id:1 stat:ENROUTE', null],
  ['id:1 text:stat:DELIVRD', null],
])('reads the receipt %s', (text, expected) => {
  expect(readReceipt(receipt(text))).toEqual(expected && expect.objectContaining(expected));
});

test.each([
  [1, '442079460958', CUSTOMER],
  [0, '00442079460958', CUSTOMER],
  [2, '02079460958', CUSTOMER],
  [0, '442079460958', CUSTOMER],
  [3, '60300', '60300'],
  [5, 'Bank', 'Bank'],
])('reads a sender of type %i, %s', (ton, text, remote) => {
  expect(remoteOf({ ton, text }, 'GB')).toBe(remote);
});

/** A peer that accepts the bind and then does as the test says. */
async function linkTo(behave: (socket: Socket) => void, enquireMs = 60_000) {
  const binds: Buffer[] = [];
  const server = createServer((socket) => {
    socket
      .on('error', () => {})
      .once('data', (bind) => {
        socket.write(writePdu({ command: 0x80000009, status: 0, sequence: bind.readUInt32BE(12), body: Buffer.of(0) }));
        binds.push(bind);
        behave(socket);
      });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const link = openSmppLink({
    url: `smpp://name:p%40ss@127.0.0.1:${(server.address() as AddressInfo).port}`,
    log: pino({ level: 'silent' }),
    onPart: async () => true,
    onReceipt: async () => {},
    onChange() {},
    timing: { answerMs: 1000, enquireMs, firstRetryMs: 5 },
  });
  onTestFinished(() => link.close().then(() => void server.close()));
  return binds;
}

test('every delivery is answered once, however the stream is cut', async () => {
  const sent = fc.sample(bodies, { seed: 3, numRuns: RUNS });
  const answered: number[] = [];
  const binds = await linkTo(async (socket) => {
    let unread = Buffer.of();
    socket.on('data', (chunk) => {
      for (
        unread = Buffer.concat([unread, chunk]);
        unread.length >= 16 && unread.length >= unread.readUInt32BE();
        unread = unread.subarray(unread.readUInt32BE())
      ) {
        answered.push(unread.readUInt32BE(12));
      }
    });
    const stream = Buffer.concat(
      sent.map((body, sequence) => writePdu({ command: Command.deliver, status: 0, sequence, body })),
    );
    for (let at = 0, size = 1; at < stream.length; at += size, size = ((size * 31) % 997) + 1) {
      await new Promise((done) => socket.write(stream.subarray(at, at + size), () => setImmediate(done)));
    }
  });
  await expect.poll(() => answered.length, { timeout: 120_000 }).toBe(RUNS);
  expect(new Set(answered).size).toBe(RUNS);
  expect(binds.map((bind) => bind.subarray(16).toString('latin1'))).toEqual(['name\0p@ss\0\0\x34\0\0\0']);
}, 600_000);

test.each([
  ['goes silent', () => {}],
  ['sends an impossible length', (socket: Socket) => socket.write(Buffer.of(0, 0, 0, 1))],
  ['answers in HTTP', (socket: Socket) => socket.write('HTTP/1.1 400 Bad Request\r\n\r\n')],
  [
    'unbinds',
    (socket: Socket) => socket.write(writePdu({ command: Command.unbind, status: 0, sequence: 1, body: Buffer.of() })),
  ],
])('binds again when the SMSC %s', async (_, behave) => {
  const binds = await linkTo(behave, 50);
  await expect.poll(() => binds.length).toBeGreaterThan(1);
});
