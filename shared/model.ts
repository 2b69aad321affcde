// The records that the API exchanges. Timestamps are ISO 8601; phone numbers are E.164.

export const ROLES = ['admin', 'manager', 'agent'] as const;
export type Role = (typeof ROLES)[number];

/** What a member can choose. `on_call` is derived from their calls. */
export const CHOSEN_STATUSES = ['available', 'away', 'offline'] as const;
export type ChosenStatus = (typeof CHOSEN_STATUSES)[number];
export type MemberStatus = ChosenStatus | 'on_call';

export const NUMBER_TYPES = ['local', 'tollfree'] as const;
export type NumberType = (typeof NUMBER_TYPES)[number];
export const RING_STRATEGIES = ['simultaneous', 'round_robin'] as const;
export type RingStrategy = (typeof RING_STRATEGIES)[number];
export const FORWARD_MODES = ['app', 'phone', 'app_then_phone'] as const;
export type ForwardMode = (typeof FORWARD_MODES)[number];
export type NumberState = 'provisioning' | 'active' | 'releasing' | 'released';

export const STAGES = ['lead', 'qualified', 'customer', 'lost'] as const;
export type Stage = (typeof STAGES)[number];

export type CallDirection = 'inbound' | 'outbound';
export type CallState = 'ringing' | 'in_progress' | 'completed' | 'missed' | 'failed' | 'voicemail';
export type LegKind = 'app' | 'phone';
export type MessageState = 'queued' | 'sent' | 'delivered' | 'failed' | 'received';

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export interface Workspace {
  id: string;
  name: string;
  defaultCountry: string;
  /** IANA zone that defines the workspace's day. */
  timeZone: string;
  ownerId: string;
  createdAt: string;
}

export interface DiallingPolicy {
  countries: string[];
  concurrentCalls: number;
  callMinutes: number;
  dailyMinutes: number;
}

export interface NotificationChoices {
  missedCalls: boolean;
  voicemail: boolean;
  messages: boolean;
  /** A text to the member's own phone that names the caller of a forwarded or missed call. */
  callerText: boolean;
}

export interface Member {
  id: string;
  workspaceId: string;
  email: string;
  name: string;
  role: Role;
  /** `on_call` during a call, else the chosen status. Losing the connection never changes it. */
  status: MemberStatus;
  chosenStatus: ChosenStatus;
  /** Whether an open app, or one that a push can wake, can ring for this member. */
  appReachable: boolean;
  /** Set only once verified. */
  forwardPhone: string | null;
  /** Overrides the mode of every number for this member. */
  forwardMode: ForwardMode | null;
  /** Whether a forwarded call must be taken by pressing 1. */
  confirmByKey: boolean;
  /** The short number for transfers from a phone's keypad. */
  extension: number;
  pin: 'none' | 'set' | 'locked';
  notifications: NotificationChoices;
  invitedAt: string;
  /** False while the invitation is open, and after removal. */
  active: boolean;
}

export interface Device {
  id: string;
  name: string;
  current: boolean;
  push: 'apns' | 'fcm' | 'web' | null;
  lastSeenAt: string;
}

export interface BusinessHours {
  tz: string;
  /** `dow` 0 is Sunday. A `close` at or before `open` falls on the next day. */
  days: { dow: number; open: string; close: string }[];
}

export interface AvailableNumber {
  e164: string;
  country: string;
  type: NumberType;
  monthlyCost: string;
  voice: boolean;
  sms: boolean;
}

export interface PhoneNumber extends AvailableNumber {
  id: string;
  workspaceId: string;
  label: string;
  assignees: string[];
  ringStrategy: RingStrategy;
  forwardMode: ForwardMode;
  /** Null means always open. */
  hours: BusinessHours | null;
  recording: boolean;
  /** The self-recorded voicemail greeting, or null for the default one. */
  greetingUrl: string | null;
  greetingId: string | null;
  providerId: string;
  state: NumberState;
  /** Why the purchase failed. */
  error: string | null;
}

export interface Contact {
  id: string;
  workspaceId: string;
  name: string;
  phones: string[];
  email: string | null;
  company: string | null;
  tags: string[];
  ownerId: string | null;
  stage: Stage;
  createdAt: string;
  updatedAt: string;
}

export type CallEnding =
  | 'hung_up'
  | 'remote_hung_up'
  | 'cancelled'
  | 'no_answer'
  | 'busy'
  | 'declined'
  | 'after_hours'
  | 'nobody_available'
  | 'invalid_number'
  | 'carrier_failure'
  | 'blocked'
  | 'cap_reached'
  | 'connection_lost'
  | 'server_stopped';

/** How ringing a member, or their part in a call, ended. */
export type LegEnding =
  | 'answered_elsewhere'
  | 'declined'
  | 'no_answer'
  | 'busy'
  | 'unreachable'
  | 'no_key'
  | 'no_audio'
  | 'blocked'
  | 'cancelled'
  | 'hung_up'
  | 'transferred'
  | 'moved'
  | 'connection_lost';

export type RingReason =
  'incoming' | 'colleague' | 'transfer' | 'consult' | 'return' | 'rescue' | 'move' | 'dial' | 'test';

export type CallStep =
  | { type: 'started' | 'connected' | 'voicemail' | 'recording' | 'recording_failed' | 'cap_warning' }
  | { type: 'skipped'; memberId: string; why: 'away' | 'offline' | 'busy' }
  | { type: 'rung'; memberId: string; leg: LegKind; reason: RingReason }
  | { type: 'acknowledged' | 'picked_up' | 'held' | 'resumed' | 'lost' | 'restored'; memberId: string }
  | { type: 'answered'; memberId: string; leg: LegKind }
  | { type: 'leg_ended'; memberId: string; leg: LegKind; how: LegEnding }
  | { type: 'transfer'; memberId: string; toMemberId: string; consult: boolean }
  | { type: 'ended'; how: CallEnding };

export interface Call {
  id: string;
  workspaceId: string;
  /** Null for a call between colleagues. */
  numberId: string | null;
  /** Who placed the call, or last took it. */
  memberId: string | null;
  /** Who was called, in a call between colleagues. */
  colleagueId: string | null;
  contactId: string | null;
  contactName: string | null;
  direction: CallDirection;
  /** Null when withheld, or between colleagues. An inbound one may be a short code. */
  remote: string | null;
  state: CallState;
  ending: CallEnding | null;
  startedAt: string;
  answeredAt: string | null;
  endedAt: string | null;
  durationSec: number;
  leg: LegKind;
  /** Paths on this server. They need the bearer token; `POST /calls/:id/playback` gives a link for players. */
  recordingUrl: string | null;
  voicemailUrl: string | null;
  voicemailSec: number | null;
  voicemailHeardBy: string | null;
  /** The member who called back after this missed call. */
  returnedBy: string | null;
  rating: number | null;
  ratedAt: string | null;
  disposition: string | null;
  providerCallId: string;
}

export interface CallDetail extends Call {
  timeline: (CallStep & { at: string })[];
  /** Whether the member who asks may set or change the rating now. */
  rateable: boolean;
}

export interface Note {
  id: string;
  contactId: string | null;
  callId: string | null;
  authorId: string;
  text: string;
  createdAt: string;
}

export interface Message {
  id: string;
  workspaceId: string;
  numberId: string;
  contactId: string | null;
  remote: string;
  direction: 'in' | 'out';
  body: string;
  segments: number;
  state: MessageState;
  error: string | null;
  memberId: string | null;
  /** The name that the sender's app gave this message, by which it finds it in its own queue. */
  key: string | null;
  createdAt: string;
}

/** The texts between one business number and one outside number. */
export interface Thread {
  numberId: string;
  remote: string;
  contactId: string | null;
  contactName: string | null;
  unread: number;
  /** They texted STOP to one of the workspace's numbers, and not START since. */
  optedOut: boolean;
  last: Message;
}

export interface DailyStat {
  memberId: string;
  date: string;
  calls: number;
  answered: number;
  missed: number;
  talkSec: number;
  ratingSum: number;
  ratingCount: number;
}

export const INTEGRATION_EVENTS = [
  'call.completed',
  'call.missed',
  'call.voicemail',
  'call.failed',
  'message.received',
  'message.sent',
  'message.delivered',
  'message.failed',
] as const;
export type IntegrationEvent = (typeof INTEGRATION_EVENTS)[number];

export interface Integration {
  id: string;
  workspaceId: string;
  kind: 'crm_connector' | 'webhook';
  name: string;
  targetUrl: string | null;
  connected: boolean;
  events: IntegrationEvent[];
  /** What a webhook's receiver checks signatures with. Null for a connector. */
  secret: string | null;
  lastError: string | null;
}
