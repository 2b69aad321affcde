// What every part of the trunk works with.
import type { Logger } from 'pino';
import type { Carrier } from './carrier';
import type { ClientTransactions } from './client-transactions';
import type { Credentials } from './digest';
import type { NumberFormat } from './identity';
import type { SipRequest } from './message';
import type { SrtpPolicy } from './negotiation';
import type { ServerTransaction } from './server-transactions';
import type { Timers } from './timers';
import type { Wire } from './wire';

/** A call, as the requests inside its dialog find it. */
export interface LiveCall {
  receive(transaction: ServerTransaction): void;
  receiveAck(ack: SipRequest): void;
  /** Ends it because the trunk is closing. */
  drop(): void;
}

export const callKey = (callId: string, ownTag: string) => `${callId} ${ownTag}`;

export interface Stack {
  wire: Wire;
  timers: Timers;
  log: Logger;
  clients: ClientTransactions;
  carrier: Carrier;
  calls: Map<string, LiveCall>;
  credentials: Credentials | undefined;
  srtp: SrtpPolicy;
  numberFormat: NumberFormat;
}
