// One live call as this app follows it, and the rules that say what part the app plays in it.
import type { LiveCall, Place } from '@/shared/live-call';
import type { AppCall } from './store';

export interface TrackedCall {
  live: LiveCall;
  /** Accept or Move here was pressed, and the server has not said yet how that went. */
  claimed: boolean;
  /** Declined, hung up or rung out here. The call is hidden without waiting for the server to agree. */
  left: 'declined' | 'hung_up' | 'expired' | null;
  /** Asked for and not yet confirmed. */
  wished: { muted?: boolean; held?: boolean };
  /** This is the app from which the member last took part, so it is the one to say how the call ended. */
  involved: boolean;
}

const isApp = (place: Place | null, clientId: string) => place?.leg === 'app' && place.clientId === clientId;

export const namesApp = (live: LiveCall, clientId: string): boolean =>
  isApp(live.place, clientId) || isApp(live.movingTo, clientId);

/** Null for a call that is not shown. */
export function roleOf({ live, claimed, left }: TrackedCall, clientId: string): AppCall['role'] | null {
  if (left || live.phase === 'ended') return null;
  if (claimed) return 'here';
  if (live.phase === 'ringing') return 'ringing';
  return live.phase !== 'transferring' && namesApp(live, clientId) ? 'here' : 'elsewhere';
}

export const isNewRing = (live: LiveCall, before: LiveCall | undefined): boolean =>
  live.phase === 'ringing' &&
  (before?.phase !== 'ringing' ||
    before.ring?.reason !== live.ring?.reason ||
    before.ring?.expiresAt !== live.ring?.expiresAt);

const standing = ({ phase, place, movingTo, notice }: LiveCall) => JSON.stringify([phase, place, movingTo, notice]);

function stillLeft({ left, live: before }: TrackedCall, live: LiveCall): TrackedCall['left'] {
  if (left === 'hung_up') return isNewRing(live, before) && before.phase !== 'ringing' ? null : left;
  return live.phase === 'ended' || (live.phase === 'ringing' && !isNewRing(live, before)) ? left : null;
}

/** Takes in a newer view from the server. */
export function follow(tracked: TrackedCall | undefined, live: LiveCall, clientId: string): TrackedCall {
  const named = namesApp(live, clientId);
  if (!tracked || tracked.live.phase === 'ended') {
    return { live, claimed: false, left: null, wished: {}, involved: named };
  }
  const { muted, held } = tracked.wished;
  return {
    live,
    claimed: tracked.claimed && standing(live) === standing(tracked.live),
    left: stillLeft(tracked, live),
    wished: { muted: muted === live.muted ? undefined : muted, held: held === live.held ? undefined : held },
    involved: named || (tracked.involved && live.place?.leg !== 'app'),
  };
}
