// One SMPP connection, for either end: framing, requests that time out, and the answers that every peer owes.
import type { Socket } from 'node:net';
import {
  Command,
  HEADER_BYTES,
  MalformedPduError,
  MAX_PDU_BYTES,
  type Pdu,
  readPdu,
  RESPONSE_BIT,
  Status,
  writePdu,
} from './pdu';

export interface Answer {
  status: number;
  body?: Buffer;
}

export interface SessionOptions {
  answerWithinMs: number;
  /** Gives null for a command that this end doesn't take. A rejection tells the peer to try later. */
  onRequest(pdu: Pdu): Promise<Answer> | null;
  onError(error: unknown): void;
}

export interface Session {
  /** Rejects with `SessionLostError` if no answer comes. The peer may have acted on the request all the same. */
  request(command: number, body?: Buffer): Promise<Pdu>;
  /** Resolves, with the cause, once the connection is gone and every request from the peer has been dealt with. */
  readonly ended: Promise<Error>;
}

export class SessionLostError extends Error {}

const EMPTY = Buffer.alloc(0);
/** Requests from the peer beyond this many at once are told to slow down. */
const MAX_UNANSWERED = 1000;

export function openSession(socket: Socket, { answerWithinMs, onRequest, onError }: SessionOptions): Session {
  const waiting = new Map<number, (answer: Pdu | null) => void>();
  const answering = new Set<Promise<void>>();
  let cause = new Error('The connection was closed');
  let sequence = 0;
  let unread: Buffer = EMPTY;

  const write = (pdu: Pdu) => void (socket.writable && socket.write(writePdu(pdu)));

  async function answer(pdu: Pdu) {
    const reply = ({ status, body = EMPTY }: Answer, command = pdu.command + RESPONSE_BIT) =>
      write({ command, status, sequence: pdu.sequence, body });
    if (pdu.command === Command.alertNotification) return;
    if (pdu.command === Command.enquireLink) return reply({ status: Status.ok });
    if (pdu.command === Command.unbind) {
      reply({ status: Status.ok });
      return socket.destroySoon();
    }
    if (answering.size >= MAX_UNANSWERED) return reply({ status: Status.throttled });
    try {
      const given = await onRequest(pdu);
      if (given) reply(given);
      else reply({ status: Status.invalidCommand }, Command.genericNack);
    } catch (error) {
      onError(error);
      reply({ status: error instanceof MalformedPduError ? Status.invalidLength : Status.tryLater });
    }
  }

  function receive(pdu: Pdu) {
    if (pdu.command >= RESPONSE_BIT) return waiting.get(pdu.sequence)?.(pdu);
    const work = answer(pdu).finally(() => answering.delete(work));
    answering.add(work);
  }

  socket.setNoDelay().on('data', (chunk: Buffer) => {
    unread = Buffer.concat([unread, chunk]);
    while (unread.length >= 4) {
      const length = unread.readUInt32BE();
      // The start of the next packet can't be found again.
      if (length < HEADER_BYTES || length > MAX_PDU_BYTES)
        return void socket.destroy(new Error('The peer is not speaking SMPP'));
      if (unread.length < length) return;
      receive(readPdu(unread.subarray(0, length)));
      unread = unread.subarray(length);
    }
  });
  socket.on('error', (error) => (cause = error));

  return {
    ended: new Promise((resolve) => socket.once('close', resolve)).then(async () => {
      for (const settle of waiting.values()) settle(null);
      await Promise.all(answering);
      return cause;
    }),
    request: (command, body = EMPTY) =>
      new Promise((resolve, reject) => {
        if (!socket.writable) return reject(new SessionLostError(cause.message));
        const own = (sequence = (sequence % 0x7fffffff) + 1);
        const timer = setTimeout(() => socket.destroy(new Error('The peer stopped answering')), answerWithinMs);
        waiting.set(own, (pdu) => {
          clearTimeout(timer);
          waiting.delete(own);
          if (pdu) resolve(pdu);
          else reject(new SessionLostError(cause.message));
        });
        write({ command, status: Status.ok, sequence: own, body });
      }),
  };
}
