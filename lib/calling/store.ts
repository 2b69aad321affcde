// The member's live calls as this app sees them: the server's views, with what was just asked for laid over them.
import { create } from 'zustand';
import type { MicrophoneProblem } from '@/lib/audio/capture-contract';
import type { LiveCall } from '@/shared/live-call';
import type { LinkHealth } from './media-link';
import type { AudioRoute } from './system-calls-contract';

export interface AppCall {
  live: LiveCall;
  /** Ringing here, carried by this app, or going on elsewhere. */
  role: 'ringing' | 'here' | 'elsewhere';
  muted: boolean;
  held: boolean;
  /** Null while this app has no audio link for the call. */
  health: LinkHealth | null;
}

export interface Calling {
  /** Oldest first. */
  calls: AppCall[];
  /** Who is being called, from the press until the server's first view of the call. */
  placing: { title: string; cancel(): void } | null;
  /** The last call that ended with something to say and nothing to rate. */
  ended: LiveCall | null;
  /** A call that could not be made or taken for want of a microphone. */
  blocked: { problem: MicrophoneProblem; retry(): void; viaOwnPhone: (() => void) | null } | null;
  /** An emergency number that this app can't carry. */
  emergency: string | null;
  /** Whether a phone shows the call itself, rather than the bar that leads back to it. */
  expanded: boolean;
  /** The digits sent on the latest call in which any were. */
  keyed: { callId: string; digits: string } | null;
  route: AudioRoute | null;
}

export const NO_CALLS: Calling = {
  calls: [],
  placing: null,
  ended: null,
  blocked: null,
  emergency: null,
  expanded: true,
  keyed: null,
  route: null,
};

export const useCalling = create<Calling>(() => NO_CALLS);

/** The call that the screen shows: one carried here, else the longest ringing, else one that goes on elsewhere. */
export function foremost({ calls }: Calling): AppCall | undefined {
  return calls.find((call) => call.role === 'here') ?? calls.find((call) => call.role === 'ringing') ?? calls[0];
}

/** False for an audio test or a greeting, which have nobody to hold or hand over. */
const isConversation = ({ kind }: LiveCall): boolean => kind === 'outside' || kind === 'colleague';

/** Whether the call can be held, handed over or moved just now. */
export const isSettled = (live: LiveCall): boolean =>
  live.phase === 'talking' && isConversation(live) && !live.transfer;

/** A phone menu may ask for digits before it answers. */
export const takesDigits = ({ kind, phase, transfer }: LiveCall): boolean =>
  kind === 'outside' && (phase === 'talking' || phase === 'dialling') && !transfer;

export const dismissEmergency = (): void => useCalling.setState({ emergency: null });
export const setExpanded = (expanded: boolean): void => useCalling.setState({ expanded });
export const dismissEnded = (): void => useCalling.setState({ ended: null });
export const dismissBlocked = (): void => useCalling.setState({ blocked: null });
