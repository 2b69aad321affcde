// What live calls need from the features around them.
import type { LiveCall } from '@/shared/live-call';
import type { Call, CallDetail, PhoneNumber } from '@/shared/model';

/** A call as the journal writes it. The log adds the contact, the rating, who returned it and who heard it. */
export type CallFacts = Pick<
  CallDetail,
  | 'id'
  | 'workspaceId'
  | 'numberId'
  | 'memberId'
  | 'colleagueId'
  | 'direction'
  | 'remote'
  | 'state'
  | 'ending'
  | 'startedAt'
  | 'answeredAt'
  | 'endedAt'
  | 'durationSec'
  | 'leg'
  | 'voicemailSec'
  | 'providerCallId'
  | 'timeline'
> & {
  recorded: boolean;
  /** Every member who was rung or who talked. */
  members: { memberId: string; talked: boolean; talkSec: number }[];
};

export interface NewVoicemail {
  callId: string;
  remote: string | null;
}

export interface CallLog {
  /**
   * Stores these calls as they now stand, with their daily figures, and sends `call.state` for each. Safe to repeat, and
   * to call with a later version of the same call. Rejects, having stored nothing, when the database is away.
   */
  store(calls: CallFacts[]): Promise<void>;
  /** Runs after `store` commits, for each call whose state changed. `before` is null for a new call. */
  onStateChange(listener: (call: Call, before: Call['state'] | null, facts: CallFacts) => void): void;
  /** Reading one call waits for this first, so that a call which was just announced is found, and found as announced. */
  beforeRead(caughtUp: (callId: string) => Promise<unknown>): void;
  matchContact(workspaceId: string, remote: string): Promise<LiveCall['contact']>;
  /** The newest missed call on these numbers that has a caller's number and that nobody has returned. */
  lastMissed(workspaceId: string, numberIds: string[]): Promise<string | null>;
  /** Unheard voicemail on these numbers, oldest first, at most 20. */
  newVoicemail(workspaceId: string, numberIds: string[]): Promise<NewVoicemail[]>;
  markHeard(callId: string, memberId: string): Promise<void>;
}

export interface Refusal {
  code: 'destination_blocked' | 'cap_reached';
  message: string;
}

export interface Permit {
  /** Starts the meter. `onCap` runs once, when the leg has one minute left under the length or the daily cap. */
  answered(onCap: () => void): void;
  /** Safe to repeat. */
  release(): void;
}

/** The one gate for everything that costs money. It never waits for the database. */
export interface DiallingGate {
  /** Judges the destination alone: country, premium and satellite ranges. Texts pass this check too. */
  checkDestination(workspaceId: string, e164: string): Refusal | null;
  /** Judges the destination and the caps, and takes a place among the workspace's concurrent legs. */
  admit(workspaceId: string, e164: string): Promise<Permit | Refusal>;
  /** Resolves when the trunk's rate allows one more new leg. */
  pace(): Promise<void>;
}

/** Wakes a member's closed apps for a call. Never throws, and never delays the call. */
export interface Waker {
  ring(workspaceId: string, memberId: string, live: LiveCall): void;
  /** The ring that `ring` announced is over. */
  stop(workspaceId: string, memberId: string, live: LiveCall): void;
}

/** Told as it happens; each is a text or a mail to someone, and none may throw. */
export interface CallAlerts {
  forwarded(number: PhoneNumber, memberId: string, live: LiveCall): void;
}
