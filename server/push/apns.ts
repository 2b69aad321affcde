// Apple's push service: VoIP pushes for calls and alerts for the rest, over one HTTP/2 connection.
import { createHash, createPrivateKey } from 'node:crypto';
import { once } from 'node:events';
import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import type { NativeNoticeData } from '@/shared/push';
import { readSettingFile } from '../setting-files';
import { SettingError, type Settings } from '../settings';
import { failure, type Push, renewed, type Send } from './contract';

/** Apple wants a provider token renewed no sooner than 20 minutes and no later than 60. */
const TOKEN_LIFE_MS = 45 * 60_000;
/** Short, because a connection that died in silence must leave time to ring over a new one. */
const ANSWER_WITHIN_MS = 3000;
const DEAD_TOKEN = ['BadDeviceToken', 'DeviceTokenNotForTopic', 'Unregistered', 'ExpiredToken'];

function readKey(pem: string) {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('it is not a .p8 key from Apple');
  return key;
}

export function openApns(settings: Settings, now: () => number, ca?: string) {
  const { APNS_KEY_FILE: file, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_BUNDLE_ID: bundleId } = settings;
  if (!file && !keyId && !teamId) return null;
  if (!file || !keyId || !teamId || !bundleId) {
    throw new SettingError('APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID: set all four or none');
  }
  const key = readSettingFile('APNS_KEY_FILE', file, readKey);
  const tokens = renewed(now, TOKEN_LIFE_MS, () =>
    new SignJWT({ iss: teamId, iat: Math.floor(now() / 1000) })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .sign(key),
  );
  let session: ClientHttp2Session | undefined;

  async function exchange(headers: OutgoingHttpHeaders, body: object) {
    // A session's error reaches each of its requests too, and is handled there.
    if (!session || session.closed || session.destroyed)
      session = connect(`https://${settings.APNS_HOST}`, { ca }).on('error', () => {});
    const used = session;
    const timer = setTimeout(() => used.destroy(new Error('APNs did not answer')), ANSWER_WITHIN_MS);
    try {
      const request = used.request({ ':method': 'POST', ...headers }).end(JSON.stringify(body));
      const closed = once(request, 'close').then(() => Promise.reject(new Error('APNs closed the connection')));
      const [answer] = await Promise.race([once(request, 'response'), closed]);
      return { status: Number(answer[':status']), reason: /"reason":\s*"(\w+)"/.exec(await text(request))?.[1] ?? '' };
    } finally {
      clearTimeout(timer);
    }
  }

  function shape(push: Push, ttlSec: number): [OutgoingHttpHeaders, object] {
    switch (push.kind) {
      case 'ring':
        // An expiry of 0 means now or never.
        return [
          { 'apns-push-type': 'voip', 'apns-topic': `${bundleId}.voip`, 'apns-expiration': 0 },
          { aps: {}, incomingCall: push.native },
        ];
      case 'notice': {
        const { type, title, body, path, tag } = push.notice;
        const headers = {
          'apns-push-type': 'alert',
          'apns-topic': bundleId,
          'apns-expiration': Math.floor(now() / 1000) + ttlSec,
          // It becomes the notification's id, so this replaces one that the open app posted under the tag.
          'apns-collapse-id': /^[\w+-]{1,64}$/.test(tag) ? tag : createHash('sha256').update(tag).digest('base64url'),
        };
        // expo-notifications hands the app what lies under `body`.
        const data: NativeNoticeData = { type, path };
        return [headers, { aps: { alert: { title, body }, sound: 'default', 'thread-id': tag }, body: data }];
      }
      case 'ring_over':
        throw new Error('iOS ends an app that gets a VoIP push and reports no call, so none may cancel a ring');
    }
  }

  const send: Send<string> = async (deviceToken, push, ttlSec) => {
    const [headers, body] = shape(push, ttlSec);
    const token = tokens.get();
    const common = { ':path': `/3/device/${deviceToken}`, authorization: `bearer ${await token}`, 'apns-priority': 10 };
    const { status, reason } = await exchange({ ...common, ...headers }, body);
    if (status === 200) return { outcome: 'sent' };
    if (DEAD_TOKEN.includes(reason)) return { outcome: 'rejected', reason };
    const stale = reason === 'ExpiredProviderToken';
    if (stale) tokens.drop(token);
    return failure(status, reason, stale);
  };

  return {
    send,
    /** Writes to a token that no phone has. Apple names the token as the fault only if the key is good. */
    async check(): Promise<void> {
      const notice = { type: 'message', title: 'Check', body: '', path: '', tag: 'check' } as const;
      const result = await send('0'.repeat(64), { kind: 'notice', notice }, 0);
      if (result.outcome === 'failed') throw new Error(`APNs answered ${result.reason}`);
    },
    close: () => session?.destroy(),
  };
}
