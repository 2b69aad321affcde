// What the rest of the server knows of SIP: calls on one trunk. Nothing here knows of workspaces.
import type { RtpPeer } from '../../media/contract';

export type SipEnding =
  /** BYE from the far side. */
  | 'hung_up'
  /** CANCEL from the far side, before we answered. */
  | 'cancelled'
  | 'busy'
  | 'declined'
  | 'no_answer'
  | 'invalid_number'
  | 'carrier_failure';

/** Never delivered synchronously from a method call, and never after `ended` or our own `end()`. */
export type SipEvent =
  /** 180 or 183. With `earlyMedia` the far side has sent SDP, and a `peer` event came first. */
  | { type: 'progress'; earlyMedia: boolean }
  /** Our INVITE was answered. A `peer` event came first. */
  | { type: 'answered' }
  /** The negotiated media, at first and after every change. */
  | { type: 'peer'; peer: RtpPeer }
  /** A digit by SIP INFO. */
  | { type: 'digit'; digit: string }
  /** What `hangUpOrphan` would need changed. */
  | { type: 'saved'; dialog: SavedDialog }
  | { type: 'ended'; how: SipEnding; status: number | null };

/** Plain JSON that only the trunk reads. */
export type SavedDialog = Record<string, unknown>;

export interface SipCall {
  /** The SIP Call-ID. */
  readonly id: string;
  /** Ends the call in whatever way its state needs: CANCEL, BYE or a final refusal. Safe to repeat. */
  end(): void;
}

export interface IncomingSipCall extends SipCall {
  /** The number dialled: E.164 where it can be read as that. */
  readonly to: string;
  /** E.164, a short code, or null when withheld. */
  readonly from: string | null;
  /** Call this at once, before the handler returns. */
  listen(listener: (event: SipEvent) => void): void;
  /** Sends 180. */
  ring(): void;
  /** Sends 183 with SDP. */
  playEarly(rtpPort: number): void;
  /** Sends 200. A `peer` event follows, at once or when the ACK brings the answer. */
  answer(rtpPort: number): void;
  refuse(status: number): void;
}

export interface Dialling {
  /** E.164, or an emergency short code. */
  to: string;
  /** Null withholds the number. */
  from: string | null;
  /** The business number that a forwarded call came through, for a Diversion header. */
  divertedBy?: string;
  rtpPort: number;
}

export interface TrunkHealth {
  state: 'unknown' | 'up' | 'down';
  /** Why it is down, in words for an operator. */
  detail: string | null;
}

export interface Trunk {
  readonly localPort: number;
  /** The address given out in SIP and SDP. */
  readonly localAddress: string;
  /** Sets or changes the carrier. An IP address takes effect at once. */
  setPeer(peer: { host: string; port?: number }): void;
  /** Until a handler is set, calls are refused with 503. */
  onIncoming(handler: (call: IncomingSipCall) => void): void;
  dial(dialling: Dialling, listener: (event: SipEvent) => void): SipCall;
  /** Ends a call that a process which is now dead was carrying. */
  hangUpOrphan(dialog: SavedDialog): void;
  /** While false, OPTIONS is answered with 503, so that a load balancer sends new calls elsewhere. */
  setAccepting(accepting: boolean): void;
  health(): TrunkHealth;
  usage(): { calls: number; transactions: number };
  close(): Promise<void>;
}
