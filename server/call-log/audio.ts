// Serves audio files with Range support, and signs the short-lived links from which players stream them.
import { relative } from 'node:path';
import type { Response } from 'express';
import { errors, jwtVerify, SignJWT } from 'jose';
import { audioFile, type AudioKind } from '../calls/audio-files';
import { ApiError, notFound } from '../http/api-error';
import type { Actor } from '../http/handlers';
import type { Platform } from '../platform';

const LINK_SEC = 15 * 60;

type LinkClaims = { kind: AudioKind; id: string; workspaceId: string; memberId: string; deviceId: string };

export function createAudio({ settings, clock, directory, keyFor }: Platform) {
  const root = settings.RECORDINGS_DIR;
  const key = keyFor('audio-links');
  const lapsed = () => new ApiError(403, 'link_expired', 'That link has expired. Open the recording again.');

  function send(response: Response, kind: AudioKind, id: string): Promise<void> {
    const headers = { 'Content-Type': 'audio/wav', 'Cache-Control': 'private, no-store' };
    return new Promise((resolve, reject) => {
      const file = relative(root, audioFile(root, kind, id));
      response.sendFile(file, { root, headers }, (error?: Error & { status?: number; code?: string }) => {
        // Players drop a download whenever they seek.
        if (!error || error.code === 'ECONNABORTED' || response.headersSent) return resolve();
        if (error.status === 416 || error.status === 412) return resolve(void response.status(error.status).end());
        reject(error.status === 404 ? notFound(kind) : error);
      });
    });
  }

  /** The caller has checked that the actor may hear it. */
  async function link({ member, deviceId }: Actor, kind: AudioKind, id: string): Promise<string> {
    const claims: LinkClaims = { kind, id, workspaceId: member.workspaceId, memberId: member.id, deviceId };
    const pass = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .setExpirationTime(Math.floor(clock.now() / 1000) + LINK_SEC)
      .sign(key);
    return `/audio?pass=${pass}`;
  }

  /** A link dies early when its holder signs out or is removed. */
  async function follow(response: Response, pass: string): Promise<void> {
    const options = { algorithms: ['HS256'], currentDate: new Date(clock.now()) };
    const { payload } = await jwtVerify<LinkClaims>(pass, key, options).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? lapsed() : error;
    });
    const holder = directory.office(payload.workspaceId)?.members.get(payload.memberId);
    if (!holder?.devices.some(({ id }) => id === payload.deviceId)) throw lapsed();
    await send(response, payload.kind, payload.id);
  }

  return { send, link, follow };
}
