// A call in progress as one member sees it. The server holds the truth and sends the whole view on each change.
import type { CallDirection, CallEnding, LegEnding, RingReason } from './model';

/** Only `outside` and `colleague` calls are logged as Calls. */
export type LiveKind = 'outside' | 'colleague' | 'echo' | 'greeting' | 'test';

export type LivePhase =
  /** Offered to this member: every app of theirs shows it and opens a media session with no microphone. */
  | 'ringing'
  /** Accepted or placed, and waiting for the member's audio, or for the key press on their own phone. */
  | 'connecting'
  /** The member is connected and the other party has not answered yet. */
  | 'dialling'
  | 'talking'
  /** The member's app stopped sending audio and the other party is being kept. */
  | 'reconnecting'
  /** The member handed the call over and left it. It rings them again if nobody takes it. */
  | 'transferring'
  /** This member's part is over. Sent once; the call may go on, and may ring them again. */
  | 'ended';

export type Place = { leg: 'app'; clientId: string } | { leg: 'phone' };

export interface PersonRef {
  id: string;
  name: string;
}

/** Something that just happened and deserves one line on the call screen. */
export type LiveNotice = 'transfer_failed' | 'move_failed' | 'cap_warning' | 'recording_failed';

export interface LiveCall {
  id: string;
  /** Rises with each change to the call, so that a late view never replaces a newer one. */
  revision: number;
  kind: LiveKind;
  direction: CallDirection;
  remote: string | null;
  contact: (PersonRef & { company: string | null }) | null;
  colleague: PersonRef | null;
  number: { id: string; e164: string; label: string } | null;
  phase: LivePhase;
  /** Set while `ringing`. An app stops ringing by itself at `expiresAt` if no newer view comes. */
  ring: { reason: RingReason; from: PersonRef | null; expiresAt: string } | null;
  /** Where the member takes part. */
  place: Place | null;
  /** Where the call is on its way to, in a move or a rescue. An app named here or in `place` sends its microphone. */
  movingTo: Place | null;
  muted: boolean;
  held: boolean;
  recording: boolean;
  poorNetwork: boolean;
  transfer: { to: PersonRef; consult: boolean; answered: boolean } | null;
  notice: { type: LiveNotice; at: string } | null;
  answeredAt: string | null;
  /** Set when `ended`. `talked` says whether Rate & note applies; `detail` explains a refusal. */
  outcome: { how: CallEnding | LegEnding; talked: boolean; detail: string | null } | null;
}

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

/** What an app needs to open media sessions. */
export interface MediaGrant {
  token: string;
  iceServers: IceServer[];
  expiresAt: string;
}

export type PhoneCheckResult = 'confirmed' | 'wrong_code' | 'no_key' | 'no_answer' | 'busy' | 'unreachable' | 'blocked';

/** The progress of a verification call or of "Ring me". */
export interface ReachCheck {
  id: string;
  memberId: string;
  purpose: 'verify' | 'test';
  finished: boolean;
  phone: { e164: string; result: PhoneCheckResult | 'ringing' } | null;
  devices: { id: string; name: string; result: 'waiting' | 'rang' | 'silent' }[];
}
