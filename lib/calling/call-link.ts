// Opens a media link against the real server, with the media grant and the choice of codec that all links share.
import { ApiError } from '@/lib/api/api-error';
import { clientId, probe, request, serverNow } from '@/lib/events/socket';
import { after, type Cancel } from '@/lib/timers/after';
import { every } from '@/lib/timers/every';
import type { MediaGrant } from '@/shared/live-call';
import { type LinkHealth, type MediaLink, NEW_LINK, openMediaLink } from './media-link';
import { createMediaSession } from './media-session';
import { newKey } from './key';

const TICK_MS = 100;
const GRANT_MARGIN_MS = 20_000;
/** After a weak network was met, the next calls start on Opus rather than find out again. */
const WEAK_NETWORK_MEMORY_MS = 10 * 60_000;

let grant: MediaGrant | null = null;
let cancelRenewal: Cancel | null = null;
let weakNetworkUntil = 0;

const remainingMs = (held: MediaGrant) => Date.parse(held.expiresAt) - serverNow();

/** Keeps the grant fresh from now on, so that no ring has to wait for one. */
export function holdGrant(next: MediaGrant | null): void {
  grant = next;
  cancelRenewal?.();
  if (!next) return;
  cancelRenewal = after(Math.max(GRANT_MARGIN_MS, remainingMs(next) / 2), () => {
    renewGrant().catch((error) => console.warn('The media grant will be renewed when it is needed.', error));
  });
}

async function renewGrant(): Promise<MediaGrant> {
  const next = await request('POST /calls/token');
  holdGrant(next);
  return next;
}

export interface Offer {
  token: string;
  clientId: string;
  sessionId: string;
  sdp: string;
  codec: 'g711' | 'opus';
}

export async function offerToCall(id: string, offer: Offer): Promise<string> {
  return (await request('POST /calls/:id/media', { params: { id }, body: offer })).sdp;
}

export interface CallLink extends MediaLink {
  health(): LinkHealth;
}

export function openCallLink(send: (offer: Offer) => Promise<string>, onChange: () => void): CallLink {
  let health = NEW_LINK;
  const link = openMediaLink({
    codec: Date.now() < weakNetworkUntil ? 'opus' : 'g711',
    createSession: createMediaSession,
    iceServers: () => grant?.iceServers ?? [],
    async exchange(sdp, codec) {
      const { token } = grant && remainingMs(grant) > GRANT_MARGIN_MS ? grant : await renewGrant();
      return send({ token, clientId: clientId(), sessionId: newKey(), sdp, codec });
    },
    everyTick: (tick) => every(TICK_MS, tick),
    now: () => performance.now(),
    onHealth(next) {
      health = next;
      onChange();
    },
    // What stopped the audio may have killed the socket too, and the new offer has to get through.
    onRetry: probe,
    onWeakNetwork: () => (weakNetworkUntil = Date.now() + WEAK_NETWORK_MEMORY_MS),
    onError(error) {
      // An offer that got no answer is the outage itself, and one for a call that just ended is harmless.
      if (!(error instanceof ApiError)) console.warn('A media session failed, and will be replaced.', error);
      else if (error.code === 'media_token_refused') holdGrant(null);
    },
  });
  return { ...link, health: () => health };
}
