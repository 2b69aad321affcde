// Follows the server's views of the member's calls, and keeps links, the microphone and the store in step with them.
import { capture } from '@/lib/audio/capture';
import { closeMicrophone, openMicrophone, useMicrophone } from '@/lib/audio/microphone';
import { clientId, serverNow, setFastPings } from '@/lib/events/socket';
import { every } from '@/lib/timers/every';
import type { LiveCall } from '@/shared/live-call';
import { type CallLink, offerToCall, openCallLink } from './call-link';
import { type AppCall, useCalling } from './store';
import { follow, roleOf, type TrackedCall } from './tracked-call';

/** Allows for a view that is a little late before a ring is given up locally. */
const RING_GRACE_MS = 1500;
/** Ended calls are remembered, so that a late view can't bring one back. */
const REMEMBERED_CALLS = 50;

const tracked = new Map<string, TrackedCall>();
const links = new Map<string, CallLink>();
/** Links of calls that were asked for and have no view yet. */
const placedLinks = new Set<string>();
let microphoneHolds = 0;
let microphoneFor: 'nothing' | 'ring' | 'talk' = 'nothing';
let audioActive = true;
let stopWatchingRings: (() => void) | null = null;

export const trackedCall = (id: string): TrackedCall | undefined => tracked.get(id);
export const trackedCalls = (): TrackedCall[] => [...tracked.values()];

export function changeCall(id: string, change: Partial<TrackedCall>): void {
  const call = tracked.get(id);
  if (!call) return;
  tracked.set(id, { ...call, ...change });
  reconcile();
}

/** Gives the call as it now stands, or null if a newer view is already known. */
export function takeView(live: LiveCall): TrackedCall | null {
  const before = tracked.get(live.id);
  const known = before?.live;
  if (known && (live.revision < known.revision || (live.revision === known.revision && known.phase === 'ended'))) {
    return null;
  }
  const call = follow(before, live, clientId());
  // A call that is placed from here may end, or go to the member's phone, without ever naming this app.
  if (!before && useCalling.getState().placing && live.phase !== 'ringing') call.involved = true;
  tracked.set(live.id, call);
  placedLinks.delete(live.id);
  const over = trackedCalls().filter((other) => other.live.phase === 'ended');
  for (const old of over.slice(0, -REMEMBERED_CALLS)) tracked.delete(old.live.id);
  return call;
}

/** Puts the microphone on a draft's link, which the call of the same id takes over. Gives the way to let go of it. */
export function adoptLink(id: string, link: CallLink): () => void {
  links.set(id, link);
  placedLinks.add(id);
  reconcile();
  return () => {
    placedLinks.delete(id);
    reconcile();
  };
}

/** Keeps the microphone from being closed while a call is on its way. */
export function holdMicrophone(): () => void {
  microphoneHolds += 1;
  return () => {
    microphoneHolds -= 1;
    reconcile();
  };
}

export function setAudioActive(active: boolean): void {
  audioActive = active;
  reconcile();
}

export function forgetCalls(): void {
  tracked.clear();
  placedLinks.clear();
  reconcile();
}

function expireRings(): void {
  for (const { live, role } of useCalling.getState().calls) {
    const overdue = live.ring && serverNow() > Date.parse(live.ring.expiresAt) + RING_GRACE_MS;
    if (role === 'ringing' && overdue) changeCall(live.id, { left: 'expired' });
  }
}

function shownCalls(): Omit<AppCall, 'health'>[] {
  return trackedCalls().flatMap((call) => {
    const { live, wished } = call;
    const role = roleOf(call, clientId());
    return role ? [{ live, role, muted: wished.muted ?? live.muted, held: wished.held ?? live.held }] : [];
  });
}

function reconcileLinks(calls: Omit<AppCall, 'health'>[]): void {
  const { track } = useMicrophone.getState();
  if (track) track.enabled = audioActive && !calls.some((call) => call.role === 'here' && call.muted);

  for (const { live, role } of calls) {
    if (role === 'elsewhere' || links.has(live.id)) continue;
    links.set(
      live.id,
      openCallLink((offer) => offerToCall(live.id, offer), reconcile),
    );
  }
  for (const [id, link] of links) {
    const call = calls.find(({ live }) => live.id === id);
    const role = placedLinks.has(id) ? 'here' : call?.role;
    if (role === 'here' || role === 'ringing') {
      link.setMicrophone(role === 'here' ? track : null);
      link.setAudible(role === 'here' && audioActive);
      if (role === 'here' && call?.live.poorNetwork) link.strengthen();
    } else {
      link.close();
      links.delete(id);
    }
  }
}

function reconcileMicrophone(roles: AppCall['role'][]): void {
  const need = roles.includes('here') ? 'talk' : roles.includes('ringing') ? 'ring' : 'nothing';
  const changed = need !== microphoneFor;
  microphoneFor = need;
  if (need === 'nothing' && microphoneHolds === 0) closeMicrophone();
  // A failure to open shows on the call screen, from the microphone's own store.
  if (need === 'talk' && changed) void openMicrophone();
  if (need === 'ring' && changed) {
    void capture.mayOpenEarly().then((may) => {
      if (may && microphoneFor === 'ring') void openMicrophone();
    });
  }
}

/** Makes everything agree with the tracked calls. It may be called at any time, and does nothing twice. */
export function reconcile(): void {
  const calls = shownCalls();
  const roles = calls.map((call) => call.role);
  reconcileLinks(calls);
  setFastPings(links.size > 0);
  if (roles.includes('ringing')) {
    stopWatchingRings ??= every(500, expireRings);
  } else {
    stopWatchingRings?.();
    stopWatchingRings = null;
  }
  useCalling.setState({ calls: calls.map((call) => ({ ...call, health: links.get(call.live.id)?.health() ?? null })) });
  reconcileMicrophone(roles);
}
