// What the parts of the messages feature share.
import type { DiallingGate } from '../calls/contract';
import type { Platform } from '../platform';
import type { MessageRow } from './record';

export interface MessageContext extends Platform {
  gate: Pick<DiallingGate, 'checkDestination'>;
  /** Tells the apps and the other features that this message is new or has a new state. Call after the commit. */
  announce(row: MessageRow): void;
  /** The time for a new message. It never repeats on one server, so a burst keeps its order. */
  stamp(): Date;
}
