// Stand-ins for APNs, FCM and a Web Push service. Each refuses what its vendor's documentation says is refused.
import { createDecipheriv, createECDH, createPublicKey, generateKeyPairSync, hkdfSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createSecureServer, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';
import { makeCertificate } from '@/tests/support/certificate';
import { scratchFolder } from '@/tests/support/launch';
import type { Json } from '@/tests/support/server';

export const BUNDLE = 'com.example.phone';
type Reply = [status: number, body?: object];
const fails = (work: Promise<unknown>) => work.then(() => false).catch(() => true);

export async function startPushServices() {
  const { cert, key } = makeCertificate();
  const apple = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const google = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const browsers = new Map<string, { pair: ReturnType<typeof createECDH>; auth: Buffer; vapidKey: string }>();
  const accessTokens = new Set<string>();
  const sessions = new Set<Http2Session>();
  /** By device token, or by the last part of an endpoint. */
  const received: { to: string; headers: IncomingHttpHeaders; payload: Json; android?: Json }[] = [];
  const gone = new Set<string>();
  const scripted: Reply[] = [];

  async function apns(to: string, version: string, headers: IncomingHttpHeaders, body: Buffer): Promise<Reply> {
    const voip = headers['apns-push-type'] === 'voip';
    const rules = { algorithms: ['ES256'], issuer: 'TEAM123456', maxTokenAge: '1h' };
    const token = await jwtVerify(String(headers.authorization).replace('bearer ', ''), apple.publicKey, rules).catch(
      () => null,
    );
    if (version !== '2.0') return [505];
    if (token?.protectedHeader.kid !== 'KEY1234567') return [403, { reason: 'InvalidProviderToken' }];
    if (!voip && headers['apns-push-type'] !== 'alert') return [400, { reason: 'InvalidPushType' }];
    if (headers['apns-topic'] !== (voip ? `${BUNDLE}.voip` : BUNDLE)) return [400, { reason: 'TopicDisallowed' }];
    if (!/^\d+$/.test(String(headers['apns-expiration']))) return [400, { reason: 'BadExpirationDate' }];
    if (String(headers['apns-collapse-id']).length > 64) return [400, { reason: 'BadCollapseId' }];
    if (body.length > (voip ? 5120 : 4096)) return [413, { reason: 'PayloadTooLarge' }];
    if (/^0+$/.test(to)) return [400, { reason: 'BadDeviceToken' }];
    if (gone.has(to)) return [410, { reason: 'Unregistered', timestamp: Date.now() }];
    received.push({ to, headers, payload: JSON.parse(String(body)) });
    return [200];
  }

  async function googleToken(form: URLSearchParams): Promise<Reply> {
    const rules = {
      algorithms: ['RS256'],
      issuer: 'push@example.com',
      audience: `${origin}/token`,
      requiredClaims: ['iat', 'exp'],
    };
    const claims = (await jwtVerify(form.get('assertion')!, google.publicKey, rules).catch(() => null))?.payload;
    const good =
      claims?.scope === 'https://www.googleapis.com/auth/firebase.messaging' && claims.exp! - claims.iat! <= 3600;
    if (!good || form.get('grant_type') !== 'urn:ietf:params:oauth:grant-type:jwt-bearer')
      return [400, { error: 'invalid_grant' }];
    const access_token = randomBytes(8).toString('hex');
    accessTokens.add(`Bearer ${access_token}`);
    return [200, { access_token, token_type: 'Bearer', expires_in: 3599 }];
  }

  function fcm(headers: IncomingHttpHeaders, { token, data, android }: Json): Reply {
    const error = (code: number, errorCode: string): Reply => [code, { error: { code, details: [{ errorCode }] } }];
    const badEntry = ([name, value]: [string, unknown]) =>
      typeof value !== 'string' || /^(from$|message_type$|google|gcm)/.test(name);
    if (!accessTokens.has(headers.authorization!)) return error(401, 'UNAUTHENTICATED');
    if (Object.entries(data).some(badEntry) || !/^\d+s$/.test(android.ttl)) return error(400, 'INVALID_ARGUMENT');
    if (Buffer.byteLength(JSON.stringify(data)) > 4096) return error(400, 'INVALID_ARGUMENT');
    if (gone.has(token)) return error(404, 'UNREGISTERED');
    received.push({ to: token, headers, payload: data, android });
    return [200, { name: 'projects/example/messages/1' }];
  }

  async function web(to: string, headers: IncomingHttpHeaders, body: Buffer): Promise<Reply> {
    const { pair, auth, vapidKey } = browsers.get(to)!;
    const [, jwt = '', offered] = /^vapid t=([^,]+), ?k=(.+)$/.exec(String(headers.authorization)) ?? [];
    const point = Buffer.from(vapidKey, 'base64url');
    const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString('base64url'));
    const signer = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
    if (
      offered !== vapidKey ||
      (await fails(jwtVerify(jwt, signer, { audience: origin, requiredClaims: ['sub', 'exp'] })))
    )
      return [403];
    if (!/^\d+$/.test(String(headers.ttl)) || !/^[\w-]{1,32}$/.test(String(headers.topic))) return [400];
    if (headers['content-encoding'] !== 'aes128gcm' || body.length > 4096) return [413];
    if (gone.has(to)) return [410];

    // RFC 8291 section 3.4.
    const [salt, sender] = [body.subarray(0, 16), body.subarray(21, 86)];
    const info = Buffer.concat([Buffer.from('WebPush: info\0'), pair.getPublicKey(), sender]);
    const material = Buffer.from(hkdfSync('sha256', pair.computeSecret(sender), auth, info, 32));
    const derive = (name: string, size: number) =>
      Buffer.from(hkdfSync('sha256', material, salt, `Content-Encoding: ${name}\0`, size));
    const decipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12)).setAuthTag(
      body.subarray(-16),
    );
    const plain = Buffer.concat([decipher.update(body.subarray(86, -16)), decipher.final()]);
    received.push({ to, headers, payload: JSON.parse(String(plain.subarray(0, plain.lastIndexOf(2)))) });
    return [201];
  }

  let connections = 0;
  const server = createSecureServer({ cert, key, allowHTTP1: true }, async (request, response) => {
    const { url, headers, httpVersion } = request;
    const [body, last] = [await buffer(request), url.split('/').at(-1)!];
    async function route(): Promise<Reply> {
      if (url.startsWith('/3/device/')) return apns(last, httpVersion, headers, body);
      if (url === '/token') return googleToken(new URLSearchParams(String(body)));
      if (url === '/v1/projects/example/messages:send') return fcm(headers, JSON.parse(String(body)).message);
      return web(last, headers, body);
    }
    const [status, answer] = scripted.shift() ?? (await route());
    response.writeHead(status).end(answer ? JSON.stringify(answer) : '');
  });
  server.on('session', (session) => sessions.add(session)).on('connection', () => connections++);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => sessions.forEach((session) => session.destroy());
  onTestFinished(() => void (server.close(), dropConnections()));
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const origin = `https://${host}`;

  const folder = scratchFolder('push');
  const file = (name: string, content: string) => (writeFileSync(join(folder, name), content), join(folder, name));
  const pem = ({ privateKey }: typeof apple) => String(privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const account = {
    project_id: 'example',
    client_email: 'push@example.com',
    private_key: pem(google),
    token_uri: `${origin}/token`,
  };

  return {
    ...{ ca: cert, origin, gone, scripted, accessTokens, dropConnections },
    connections: () => connections,
    to: (handle: string) => received.filter(({ to }) => to === handle),
    env: {
      ...{ APNS_HOST: host, APNS_KEY_FILE: file('key.p8', pem(apple)), APNS_KEY_ID: 'KEY1234567' },
      ...{ APNS_TEAM_ID: 'TEAM123456', APNS_BUNDLE_ID: BUNDLE },
      ...{ FCM_HOST: host, FCM_SERVICE_ACCOUNT_FILE: file('account.json', JSON.stringify(account)) },
    },
    subscribe(name: string, vapidKey: string) {
      const [pair, auth] = [createECDH('prime256v1'), randomBytes(16)];
      const keys = { p256dh: pair.generateKeys('base64url'), auth: auth.toString('base64url') };
      browsers.set(name, { pair, auth, vapidKey });
      return { service: 'web', endpoint: `${origin}/web/${name}`, keys };
    },
  };
}
