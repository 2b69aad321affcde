// Web Push (RFC 8030, 8291 and 8292), with a VAPID key derived from the generated secret.
import { createECDH, createHash, ECDH } from 'node:crypto';
import { generateRequestDetails } from 'web-push';
import type { PushAddress } from '../accounts/tables';
import { poster, PrivateAddressError, type Reach } from '../http/outgoing';
import { failure, type Send } from './contract';

type Subscription = Extract<PushAddress, { service: 'web' }>;

/** Whether a message can be encrypted to these keys. */
export function areUsableKeys({ p256dh, auth }: Subscription['keys']): boolean {
  const point = Buffer.from(p256dh, 'base64url');
  try {
    return ECDH.convertKey(point, 'prime256v1').length === point.length && Buffer.from(auth, 'base64url').length === 16;
  } catch {
    return false;
  }
}

export function openWebPush(secret: Buffer, publicUrl: string, reach: Reach) {
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(secret);
  const { protocol, origin, hostname } = new URL(publicUrl);
  const vapidDetails = {
    subject: protocol === 'https:' ? origin : `mailto:postmaster@${hostname}`,
    publicKey: pair.getPublicKey('base64url'),
    privateKey: secret.toString('base64url'),
  };
  const post = poster(reach);

  const send: Send<Subscription> = async (subscription, push, ttlSec) => {
    if (push.kind === 'ring_over') throw new Error('Safari withdraws Web Push after pushes that show nothing');
    const payload = push.kind === 'ring' ? push.web : push.notice;
    const { endpoint, body, headers } = generateRequestDetails(subscription, JSON.stringify(payload), {
      vapidDetails,
      TTL: ttlSec,
      urgency: 'high',
      // A later message on the same topic replaces one that is still waiting.
      topic: createHash('sha256').update(payload.tag).digest('base64url').slice(0, 32),
    });
    try {
      const { status, text } = await post(endpoint, body, headers);
      if (status >= 200 && status < 300) return { outcome: 'sent' };
      return status === 404 || status === 410 ? { outcome: 'rejected', reason: String(status) } : failure(status, text);
    } catch (error) {
      if (error instanceof PrivateAddressError) return { outcome: 'rejected', reason: error.message };
      throw error;
    }
  };

  return { send, publicKey: vapidDetails.publicKey };
}
