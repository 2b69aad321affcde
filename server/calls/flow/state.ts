// The state of one call. A call has seats; legs compete for a seat, and the winner holds it.
import type { LiveCall, LiveKind, PhoneCheckResult } from '@/shared/live-call';
import type {
  CallDirection,
  CallEnding,
  ChosenStatus,
  ForwardMode,
  LegEnding,
  LegKind,
  RingReason,
  RingStrategy,
} from '@/shared/model';
import type { Clip } from '../../media/contract';
import type { NewVoicemail } from '../contract';

/** `near` is the member who serves or places the call, `far` the other party, `consult` a colleague being asked. */
export type SeatName = 'near' | 'far' | 'consult';

export interface Leg {
  id: string;
  kind: 'outside' | LegKind;
  seat: SeatName;
  memberId: string | null;
  /**
   * `confirming`: a phone was picked up and waits for its key. `accepting`: an app accepted and has no audio yet.
   * `leaving`: it hears its last words and is then hung up.
   */
  state: 'ringing' | 'confirming' | 'accepting' | 'connected' | 'leaving';
  /** The app that accepted. Until one does, an app leg stands for all of the member's apps. */
  clientId: string | null;
  startedAt: number;
  /** When the present state times out. */
  until: number | null;
  /** What the far end has said of our INVITE. */
  progress: 'none' | 'ringing' | 'early_media';
  /** Played in place of whatever the leg would hear. */
  sound: { id: string; clips: Clip[] } | null;
  /** Digits keyed so far, and when they are taken as they stand. */
  keys: string;
  keysUntil: number | null;
  silentSince: number | null;
  /** A SIP peer that has put us on hold need not send audio. */
  paused: boolean;
  cutAt: number | null;
}

/** One member's go at being rung. */
export interface Turn {
  memberId: string;
  startedAt: number;
  acknowledged: boolean;
  phone: 'not_yet' | 'dialled' | 'failed';
  /** The member has only just left another call, so their line may not have cleared yet. */
  justFreed: boolean;
  /** When a phone that was still busy for that reason is dialled again. */
  redialAt: number | null;
  /** `passed` may be rung again when the rotation comes round; `out` may not. */
  state: 'ringing' | 'passed' | 'out';
}

export interface RingPlan {
  /** Null rings the number's assignees. */
  memberId: string | null;
  /** Overrides the member's forward mode. */
  mode: ForwardMode | null;
  turns: Turn[];
  /** Members whom another call holds, as far as we know. */
  busy: string[];
  /** Members named in a claim that has not been answered yet. */
  asked: string[];
  /** Members who were refused to this call and have not been rung since. */
  waitedFor: string[];
}

/** The search for a leg to take a seat. Without a plan, its legs were started directly. */
export interface Hunt {
  id: number;
  reason: RingReason;
  /** The member who hands the call on, and how they took part. */
  from: { memberId: string; leg: LegKind } | null;
  until: number;
  plan: RingPlan | null;
  lastEnding: LegEnding;
}

export interface Seat {
  legId: string | null;
  hunt: Hunt | null;
  muted: boolean;
  holding: boolean;
  /** The member is choosing a colleague on their phone's keypad. */
  choosing: boolean;
  /** When the holder's app last sent audio, if it has stopped. */
  lostAt: number | null;
  /** When the holder's phone gave its audio to another call, until the hold ends. */
  interruptedAt: number | null;
  poorNetwork: boolean;
}

export type MenuStep =
  { name: 'pin' } | { name: 'waiting' } | { name: 'options' } | { name: 'number' } | { name: 'message' };

export interface MenuStage {
  name: 'menu';
  step: MenuStep;
  pinTries: number;
  /** Prompts in a row that got no key. */
  ignored: number;
  lastMissed: string | null;
  messages: NewVoicemail[];
}

export interface CheckStage {
  name: 'check';
  /** The digits that prove the phone: a verification code, or 1 for a test. */
  code: string;
  tries: number;
}

export type Stage =
  | { name: 'call' }
  | { name: 'voicemail'; recordingSince: number | null }
  | MenuStage
  | CheckStage
  | { name: 'solo'; prompted: boolean; recordingSince: number | null }
  | { name: 'over' };

export interface Setup {
  id: string;
  kind: LiveKind;
  direction: CallDirection;
  remote: string | null;
  /** The business number: the one dialled, or the caller ID. */
  line: string | null;
  strategy: RingStrategy;
  /** Counts the number's calls, so that round-robin starts with a different member each time. */
  rotation: number;
  record: boolean;
  greetingFile: string | null;
  colleagueId: string | null;
  /** Don't trouble the other party until the member's app is heard. */
  waitForAudio: boolean;
}

export interface Flow {
  setup: Setup;
  stage: Stage;
  startedAt: number;
  legs: Leg[];
  seats: { near: Seat; far: Seat; consult: (Seat & { handOver: boolean }) | null };
  /** Media legs that are sending audio. */
  flowing: string[];
  farReached: boolean;
  recording: 'off' | 'announcing' | 'on' | 'failed';
  /** Some of the conversation is on disk. */
  recorded: boolean;
  /** Numbers the call's legs, hunts and sounds. */
  serial: number;
  /** When the flow next needs a `tick`. */
  wakeAt: number | null;
  /** False for what is not a Call: checks, audio tests, and the phone menu until it dials. */
  logged: boolean;
  answeredAt: number | null;
  endedAt: number | null;
  ending: CallEnding | null;
  voicemailMs: number | null;
  /** Who is credited with the call now, and since when. */
  serving: { memberId: string; leg: LegKind; since: number | null } | null;
  parts: Record<string, Part>;
  phoneCheck: { e164: string; result: PhoneCheckResult | 'ringing' } | null;
  devicesRung: string[];
}

/** What one member has had to do with the call. */
export interface Part {
  talked: boolean;
  talkMs: number;
  how: CallEnding | LegEnding;
  detail: string | null;
  notice: LiveCall['notice'];
}

/** A member as routing sees them. */
export interface Reach {
  id: string;
  name: string;
  extension: number;
  status: ChosenStatus;
  mode: ForwardMode;
  phone: string | null;
  confirmByKey: boolean;
  /** An app of theirs is open, or a push can wake one. */
  hasApp: boolean;
  onCall: boolean;
}

/** Everything outside the call that the flow may read. */
export interface World {
  now: number;
  member(memberId: string): Reach | undefined;
  assignees(): Reach[];
  colleagues(): Reach[];
  audioFile(kind: 'recording' | 'voicemail' | 'greeting', callId: string): string;
}
