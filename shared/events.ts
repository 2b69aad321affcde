// The WebSocket at /events. The client's first message is its token, bare or as a `Greeting`.
import type { ApiErrorBody } from './api/endpoint';
import type { LiveCall, MediaGrant, ReachCheck } from './live-call';
import type { Call, Member, Message, PhoneNumber } from './model';
import type { PushNotice } from './push';

export interface Greeting {
  token: string;
  /** Names one tab or one installed app, and survives a reload. Defaults to the sign-in's device id. */
  clientId?: string;
}

export type ClientMessage =
  | { type: 'ping' }
  /** Runs an endpoint marked `socket` through the same checks and handler as over HTTP. */
  | { type: 'request'; id: number; route: string; params?: Record<string, string>; body?: unknown };

/** Records with no event of their own; the app reloads what it holds of them. */
export type ChangedTopic =
  'workspace' | 'members' | 'devices' | 'contacts' | 'notes' | 'threads' | 'stats' | 'integrations';

export type ServerEvent =
  /** The answer to the greeting. `live` is every call that the member is part of now. */
  | { type: 'ready'; now: string; live: LiveCall[]; media: MediaGrant }
  | { type: 'pong'; now: string }
  | { type: 'reply'; id: number; status: number; body: unknown | ApiErrorBody }
  /** A call starts to ring for this member. `call` is null for one that is not logged. */
  | { type: 'call.ringing'; call: Call | null; live: LiveCall }
  | { type: 'call.live'; live: LiveCall }
  | { type: 'call.state'; call: Call }
  /** Sent to the members who should be told: once when missed, and again if a message is left. */
  | { type: 'call.missed'; call: Call }
  /** Sent to Admins when a member dials an emergency number. */
  | { type: 'emergency'; text: string }
  | { type: 'reach.check'; check: ReachCheck }
  | { type: 'message.status'; message: Message }
  /** Sent to the members who should be told of a new text. */
  | { type: 'message.notice'; message: Message; notice: PushNotice }
  | { type: 'number.state'; number: PhoneNumber }
  | { type: 'member.status'; member: Member }
  | { type: 'changed'; topic: ChangedTopic };

/** Close code for a token that is unknown, expired or revoked. */
export const SIGNED_OUT_CLOSE_CODE = 4401;
/** Close code for an account that has no workspace yet. */
export const NO_WORKSPACE_CLOSE_CODE = 4403;
