// Firebase Cloud Messaging, by its HTTP v1 API. Every message is data-only, so that the app's own code receives it.
import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { type NativeNoticeData, NOTICE_CHANNEL } from '@/shared/push';
import { poster } from '../http/outgoing';
import { readJsonSetting } from '../setting-files';
import type { Settings } from '../settings';
import { failure, type Push, renewed, type Send } from './contract';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** Google's access tokens last an hour. */
const TOKEN_LIFE_MS = 50 * 60_000;
/** INVALID_ARGUMENT alone may be our own mistake, so it counts only where it names the token. */
const DEAD_TOKEN = /"(UNREGISTERED|SENDER_ID_MISMATCH|message\.token)"|not a valid FCM registration token/;

const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url({ protocol: /^https$/ }),
});

/** Every value must be a string. The names are those that the call screen's module and expo-notifications read. */
function dataOf(push: Push): Record<string, string> {
  switch (push.kind) {
    case 'ring':
      return { messageType: 'incomingCall', incomingCall: JSON.stringify(push.native) };
    case 'ring_over':
      return { body: JSON.stringify(push.data) };
    case 'notice': {
      const { type, title, body, path, tag } = push.notice;
      const data: NativeNoticeData = { type, path };
      return { title, message: body, body: JSON.stringify(data), tag, channelId: NOTICE_CHANNEL };
    }
  }
}

export function openFcm(settings: Settings, now: () => number, ca?: string) {
  if (!settings.FCM_SERVICE_ACCOUNT_FILE) return null;
  const account = readJsonSetting('FCM_SERVICE_ACCOUNT_FILE', settings.FCM_SERVICE_ACCOUNT_FILE, serviceAccount);
  const post = poster({ allowPrivate: true, ca });
  const url = `https://${settings.FCM_HOST}/v1/projects/${account.project_id}/messages:send`;

  const tokens = renewed(now, TOKEN_LIFE_MS, async () => {
    const iat = Math.floor(now() / 1000);
    const assertion = await new SignJWT({
      iss: account.client_email,
      scope: SCOPE,
      aud: account.token_uri,
      iat,
      exp: iat + 3600,
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .sign(account.private_key);
    const form = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const { status, text } = await post(account.token_uri, String(form), {
      'content-type': 'application/x-www-form-urlencoded',
    });
    if (status !== 200) throw new Error(`Google refused the service account: ${status} ${text.slice(0, 200)}`);
    return z.object({ access_token: z.string() }).parse(JSON.parse(text)).access_token;
  });

  const send: Send<string> = async (deviceToken, push, ttlSec) => {
    // Android demotes an app whose high-priority messages show nothing. A ringing phone is awake anyway.
    const android = { priority: push.kind === 'ring_over' ? 'NORMAL' : 'HIGH', ttl: `${ttlSec}s` };
    const body = JSON.stringify({ message: { token: deviceToken, data: dataOf(push), android } });
    const token = tokens.get();
    const { status, text } = await post(url, body, {
      authorization: `Bearer ${await token}`,
      'content-type': 'application/json',
    });
    if (status === 200) return { outcome: 'sent' };
    const dead = DEAD_TOKEN.exec(text);
    if (dead) return { outcome: 'rejected', reason: dead[0] };
    if (status === 401) tokens.drop(token);
    return failure(status, text, status === 401);
  };

  return { send, check: async () => void (await tokens.get()) };
}
