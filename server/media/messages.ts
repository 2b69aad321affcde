// What the server and a media process say to each other.
import type { SessionOffer } from './app-leg/session-sdp';
import type { AudioPlan, MediaEvent, RtpPeer } from './contract';

export interface PortRange {
  first: number;
  last: number;
}

/** Given to a process as its one argument. */
export interface ProcessOptions {
  /** Where SIP legs listen. Its family decides between IPv4 and IPv6 towards the trunk. */
  bindAddress: string;
  /** Each process takes two of these. */
  webrtcPorts: PortRange;
  /** The addresses offered to apps, best first. */
  appAddresses: string[];
}

/** Where an outgoing stream stood at a moment. */
export interface StreamPosition {
  ssrc: number;
  sequence: number;
  timestamp: number;
  /** Milliseconds since 1970. */
  at: number;
}

export interface Endpoint {
  address: string;
  port: number;
}

/** The highest packet index (RFC 3711 section 3.3.1) that a key has been used with. */
export interface KeyUse {
  key: string;
  ssrc: number;
  index: number;
}

/** What a replacement process needs, beside the leg's description, to carry a SIP leg on. */
export interface LegCheckpoint {
  stream: StreamPosition;
  source: Endpoint | null;
  sent: KeyUse | null;
  received: KeyUse | null;
}

export type RoomCommand =
  | { type: 'set_peer'; legId: string; peer: RtpPeer }
  | { type: 'apply'; plan: AudioPlan }
  | { type: 'send_digits'; legId: string; digits: string }
  /** An app leg that was delivering audio to a process that died. */
  | { type: 'expect_app'; legId: string }
  | { type: 'close_leg'; legId: string };

export interface Requests {
  /** Answers false when the port is busy. */
  open_rtp_leg: { given: { legId: string; port: number; checkpoint: LegCheckpoint }; answer: boolean };
  answer_offer: { given: { legId: string; sessionId: string; offer: SessionOffer }; answer: string };
  close_room: { given: object; answer: null };
}

export type RoomRequest = { [Type in keyof Requests]: { type: Type } & Requests[Type]['given'] }[keyof Requests];
export type Answer = Requests[keyof Requests]['answer'];

export type ToProcess = { roomId: number } & ({ command: RoomCommand } | { request: RoomRequest; requestId: number });

export type FromProcess =
  | { type: 'ready' }
  | { type: 'cannot_start'; reason: string }
  | { type: 'answer'; requestId: number; answer: Answer }
  | { type: 'failure'; requestId: number; reason: string }
  | { type: 'event'; roomId: number; event: MediaEvent }
  | { type: 'warning'; message: string }
  /** Sent at a steady pace, so it also shows that the process is not stuck. */
  | { type: 'report'; legs: { roomId: number; legId: string; checkpoint: LegCheckpoint }[] };

export const REPORT_MS = 1000;
