// Opens a media link against the real server, with the media grant and the choice of codec that all links share.
import { isRefusal } from '@/lib/api/errors';
import type { MediaGrant } from '@/shared/live-call';
import { clientId, newId, probeSocket, request, serverNow } from './server-line';
import { type LinkHealth, type MediaLink, openMediaLink } from './media-link';
import { createMediaSession } from './media-session';
import { everyTick } from './ticker';

const GRANT_MARGIN_MS = 20_000;
/** After a weak network was met, the next calls start on Opus rather than find out again. */
const WEAK_NETWORK_MEMORY_MS = 10 * 60_000;

let grant: MediaGrant | null = null;
let renewal: ReturnType<typeof setTimeout> | undefined;
let weakNetworkUntil = 0;

const remainingMs = (held: MediaGrant) => Date.parse(held.expiresAt) - serverNow();

/** Keeps the grant fresh from now on, so that no ring has to wait for one. */
export function holdGrant(next: MediaGrant | null): void {
  grant = next;
  clearTimeout(renewal);
  if (!next) return;
  renewal = setTimeout(
    () => renewGrant().catch((error) => console.warn('The media grant will be renewed when it is needed.', error)),
    Math.max(GRANT_MARGIN_MS, remainingMs(next) / 2),
  );
}

async function renewGrant(): Promise<MediaGrant> {
  const next = await request('POST /calls/token', {});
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
  let health: LinkHealth = { audio: 'connecting', poorNetwork: false, silentMicrophone: false };
  const link = openMediaLink({
    codec: Date.now() < weakNetworkUntil ? 'opus' : 'g711',
    createSession: createMediaSession,
    iceServers: () => grant?.iceServers ?? [],
    async exchange(sdp, codec) {
      const { token } = grant && remainingMs(grant) > GRANT_MARGIN_MS ? grant : await renewGrant();
      return send({ token, clientId: clientId(), sessionId: newId(), sdp, codec });
    },
    everyTick,
    now: () => performance.now(),
    onHealth(next) {
      health = next;
      onChange();
    },
    // What stopped the audio may have killed the socket too, and the new offer has to get through.
    onRetry: probeSocket,
    onWeakNetwork: () => (weakNetworkUntil = Date.now() + WEAK_NETWORK_MEMORY_MS),
    onError(error) {
      if (!isRefusal(error)) console.warn('A media session failed, and will be replaced.', error);
    },
  });
  return { ...link, health: () => health };
}
