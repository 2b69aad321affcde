// What the rest of the server knows of audio. A room holds one call's legs; nothing here knows of workspaces.
import type { Prompt } from './prompts';

export type SrtpSuite = 'AES_CM_128_HMAC_SHA1_80' | 'AES_CM_128_HMAC_SHA1_32';

/** The result of SDP negotiation on a SIP leg. */
export interface RtpPeer {
  address: string;
  port: number;
  codec: 'PCMU' | 'PCMA';
  payloadType: number;
  /** Every G.711 payload type that the peer may send. */
  receivable: { payloadType: number; codec: 'PCMU' | 'PCMA' }[];
  /** RFC 4733 payload types, which may differ by direction. Null means that digits are in-band tones. */
  digits: { send: number; receive: number } | null;
  packetMs: number;
  /** False while the peer has put us on hold. */
  weSend: boolean;
  peerSends: boolean;
  /** Keys are base64 of master key and salt (RFC 4568). */
  srtp: { suite: SrtpSuite; localKey: string; remoteKey: string } | null;
}

export type Tone = 'ringback' | 'music' | 'beep';
export type Clip = { prompt: Prompt } | { tone: Tone } | { file: string } | { pauseMs: number };

/** What a leg hears. A leg may hear itself, which is an echo. */
export type Source =
  | { kind: 'silence' }
  | { kind: 'leg'; legId: string }
  /** Plays `clips` once and reports `sound_ended`, then repeats `loop` or falls silent. A new `id` starts afresh. */
  | { kind: 'sound'; id: string; clips: Clip[]; loop?: Clip[] };

export interface AudioPlan {
  /** A leg that is not named hears silence. */
  hears: Record<string, Source>;
  /** Legs whose in-band tones are reported as digits. RFC 4733 digits always are. */
  listenForTones: string[];
  /** Mixes what these legs say into a WAV file. Naming a file again later appends to it. */
  record: { file: string; legIds: string[] } | null;
}

export type MediaEvent =
  /** The leg's first audio packet, or its first after a stall. */
  | { type: 'flowing'; legId: string }
  /** No audio packet has come for `STALL_MS`, on a leg that had been flowing or whose SIP peer should be sending. */
  | { type: 'stalled'; legId: string }
  | { type: 'quality'; legId: string; poor: boolean }
  | { type: 'digit'; legId: string; digit: string }
  | { type: 'sound_ended'; legId: string; soundId: string }
  | { type: 'recording_failed'; file: string; message: string };

export const STALL_MS = 1000;

export interface AppOffer {
  sessionId: string;
  sdp: string;
  codec: 'g711' | 'opus';
}

export interface Room {
  /** Binds a port for a SIP leg and gives its number. */
  openRtpLeg(legId: string): Promise<number>;
  /** Sets or changes the far side of a SIP leg. Packets flow to it from then on, whatever it hears. */
  setPeer(legId: string, peer: RtpPeer): void;
  /**
   * Answers a WebRTC offer, creating the app leg if need be. A leg keeps its newest few sessions, sends on each that is
   * connected, and takes audio from one at a time. Rejects with `BadOffer` for SDP that it can't use.
   */
  answerOffer(legId: string, offer: AppOffer): Promise<string>;
  /** Replaces the plan. It may name legs that do not exist yet. */
  apply(plan: AudioPlan): void;
  /** Queues digits on a SIP leg, as RFC 4733 or as tones. */
  sendDigits(legId: string, digits: string): void;
  closeLeg(legId: string): void;
  /** Resolves once recordings are complete on disk. */
  close(): Promise<void>;
}

export interface MediaEngine {
  /** Gives null at capacity. */
  openRoom(onEvent: (event: MediaEvent) => void): Room | null;
  usage(): { rooms: number; ports: number; processIds: number[] };
  close(): Promise<void>;
}

export class BadOffer extends Error {}
