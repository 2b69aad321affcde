// The link to the carrier's SMSC: one transceiver bind that is kept alive and made again when it drops.
import { randomInt } from 'node:crypto';
import { connect, isIP, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { connect as connectSecurely } from 'node:tls';
import { unescape } from 'node:querystring';
import type { Logger } from 'pino';
import { type Part, partsOf, readPart, type Text } from './parts';
import { type Address, Command, readShortMessage, readString, Status, writeFields, writeShortMessage } from './pdu';
import { isReport, plainId, readReceipt, type Receipt } from './receipt';
import { type Answer, openSession, type Session, SessionLostError } from './session';

export interface LinkOptions {
  url: string;
  log: Logger;
  /** The carrier is told that a part arrived only once this resolves. False refuses its destination for good. */
  onPart(from: Address, to: Address, part: Part): Promise<boolean>;
  onReceipt(receipt: Receipt): Promise<void>;
  onChange(up: boolean): void;
  timing?: Partial<typeof TIMING>;
}

export type Submitted =
  | { outcome: 'accepted'; carrierIds: string[] }
  | { outcome: 'refused'; reason: string }
  /** The link was down, and nothing was taken. */
  | { outcome: 'unsent' }
  /** The link dropped on the way, so the carrier may or may not have it. */
  | { outcome: 'unknown' };

export interface SmppLink {
  readonly up: boolean;
  submit(text: Text, options: { receipts: boolean }): Promise<Submitted>;
  close(): Promise<void>;
}

const TIMING = { answerMs: 15_000, enquireMs: 20_000, firstRetryMs: 500, lastRetryMs: 15_000, throttleMs: 500 };
const THROTTLED_TRIES = 7;
const VERSION = 0x34;

const REASONS: Record<number, string> = {
  [Status.invalidSource]: 'The carrier does not allow texts from this number.',
  [Status.invalidDestination]: 'The carrier does not know that number.',
  [Status.queueFull]: 'The carrier is too busy.',
  [Status.throttled]: 'The carrier is too busy.',
  [Status.invalidPassword]: 'The carrier refused the password.',
  [Status.invalidSystemId]: 'The carrier does not know the system id.',
};
const reasonFor = (status: number) => REASONS[status] ?? `The carrier refused, with status 0x${status.toString(16)}.`;

function dial({ protocol, hostname, port }: URL): Socket {
  const host = hostname.replace(/^\[|\]$/g, '');
  if (protocol === 'smpp:') return connect(Number(port || 2775), host);
  return connectSecurely({ host, port: Number(port || 3550), servername: isIP(host) ? undefined : host });
}

function bind(session: Session, { username, password, searchParams }: URL): Promise<void> {
  const fields = writeFields(
    unescape(username),
    unescape(password),
    searchParams.get('system_type') ?? '',
    VERSION,
    0,
    0,
    '',
  );
  return session.request(Command.bindTransceiver, fields).then(({ status }) => {
    if (status !== Status.ok) throw new Error(reasonFor(status));
  });
}

export function openSmppLink({ url, log, onPart, onReceipt, onChange, ...options }: LinkOptions): SmppLink {
  const timing = { ...TIMING, ...options.timing };
  const target = new URL(url);
  const closing = new AbortController();
  const pause = (ms: number) => sleep(ms, true, { signal: closing.signal }).catch(() => false);
  let socket: Socket | undefined;
  let bound: Session | undefined;
  let reference = randomInt(256);

  async function take(body: Buffer): Promise<Answer> {
    const message = readShortMessage(body);
    const receipt = isReport(message) && readReceipt(message);
    if (receipt) await onReceipt(receipt);
    const taken = isReport(message) || (await onPart(message.from, message.to, readPart(message)));
    return { status: taken ? Status.ok : Status.invalidDestination, body: writeFields('') };
  }

  /** Resolves when this connection has ended, with whether it was ever bound. */
  async function connectOnce(): Promise<boolean> {
    const own = (socket = dial(target));
    const session = openSession(own, {
      answerWithinMs: timing.answerMs,
      onRequest: ({ command, body }) => (command === Command.deliver ? take(body) : null),
      onError: (error) => log.warn({ err: error }, 'A delivery from the SMSC was not taken'),
    });
    const drop = (error: Error) => void own.destroy(error);
    const wasBound = await bind(session, target).then(() => true, drop);
    const enquiries = setInterval(() => session.request(Command.enquireLink).catch(drop), timing.enquireMs);
    if (wasBound) {
      bound = session;
      own.once('close', () => (bound = undefined));
      log.info('The SMS link is up');
      onChange(true);
    }
    const cause = await session.ended;
    clearInterval(enquiries);
    bound = undefined;
    if (closing.signal.aborted) return false;
    log.warn(`SMPP_URL: no link to ${target.host} (${cause.message}). Trying again`);
    if (wasBound) onChange(false);
    return wasBound === true;
  }

  async function stayConnected() {
    let delay = timing.firstRetryMs;
    do delay = (await connectOnce()) ? timing.firstRetryMs : Math.min(delay * 2, timing.lastRetryMs);
    while (await pause(delay));
  }
  const running = stayConnected();

  async function submit(text: Text, { receipts }: { receipts: boolean }): Promise<Submitted> {
    const carrierIds: string[] = [];
    for (const part of partsOf(text, ++reference, receipts)) {
      for (let tries = 1; ; tries++) {
        if (!bound) return { outcome: carrierIds.length > 0 ? 'unknown' : 'unsent' };
        const { status, body } = await bound.request(Command.submit, writeShortMessage(part));
        if (status === Status.ok) {
          carrierIds.push(plainId(readString(body)));
          break;
        }
        const busy = status === Status.throttled || status === Status.queueFull;
        const again = busy && tries < THROTTLED_TRIES && (await pause(timing.throttleMs * 2 ** (tries - 1)));
        if (!again) return { outcome: 'refused', reason: reasonFor(status) };
      }
    }
    return { outcome: 'accepted', carrierIds };
  }

  return {
    get up() {
      return bound !== undefined;
    },
    submit: (text, how) =>
      submit(text, how).catch((error: unknown) => {
        if (error instanceof SessionLostError) return { outcome: 'unknown' };
        throw error;
      }),
    async close() {
      closing.abort();
      const leaving = bound?.request(Command.unbind);
      bound = undefined;
      await Promise.allSettled([Promise.race([leaving, sleep(1000, null, { ref: false })])]);
      socket?.destroy();
      await running;
    },
  };
}
