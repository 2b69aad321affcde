// Short-lived credentials for media sessions and for the operator's TURN server.
import { createHmac } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { IceServer, MediaGrant } from '@/shared/live-call';
import { ApiError } from '../http/api-error';
import type { Platform } from '../platform';

const TOKEN_SECONDS = 15 * 60;

/** coturn's `use-auth-secret` scheme. */
export function turnCredentials(secret: string, user: string, untilSec: number) {
  const username = `${untilSec}:${user}`;
  return { username, credential: createHmac('sha1', secret).update(username).digest('base64') };
}

export function createMediaGrants({ settings, keyFor }: Platform) {
  const key = keyFor('media token');

  /** A relay is renewed with the same credential, so it must outlast a call. */
  function iceServers(deviceId: string, expiresAt: number): IceServer[] {
    const { TURN_URL, TURN_SECRET = '', DIAL_MAX_CALL_MINUTES } = settings;
    if (!TURN_URL) return [];
    return [{ urls: TURN_URL, ...turnCredentials(TURN_SECRET, deviceId, expiresAt + DIAL_MAX_CALL_MINUTES * 60) }];
  }

  return {
    async grant(deviceId: string): Promise<MediaGrant> {
      const expiresAt = Math.floor(Date.now() / 1000) + TOKEN_SECONDS;
      const token = await new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(deviceId)
        .setExpirationTime(expiresAt)
        .sign(key);
      return {
        token,
        iceServers: iceServers(deviceId, expiresAt),
        expiresAt: new Date(expiresAt * 1000).toISOString(),
      };
    },

    async check(token: string, deviceId: string): Promise<void> {
      try {
        await jwtVerify(token, key, { algorithms: ['HS256'], subject: deviceId });
      } catch (error) {
        if (!(error instanceof errors.JOSEError)) throw error;
        throw new ApiError(403, 'media_token_refused', 'The media token is not valid or has expired. Get a new one.');
      }
    },
  };
}

export type MediaGrants = ReturnType<typeof createMediaGrants>;
