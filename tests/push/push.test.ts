import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { poster, PrivateAddressError } from '@/server/http/outgoing';
import { checkPush } from '@/server/push/check';
import { readSettings } from '@/server/settings';
import { CUSTOMER, missedCall, textingTeam } from '@/tests/messages/rig';
import { outsidePhone } from '@/tests/support/outside-phone';
import { describeWith } from '@/tests/support/programs';
import { type Json, startTestServer } from '@/tests/support/server';
import { BUNDLE, startPushServices } from './stand-ins';

const [VOIP, ALERT] = ['a'.repeat(64), 'b'.repeat(64)];
const IPHONE = { service: 'apns', voipToken: VOIP, alertToken: ALERT };
const ANDROID = { service: 'fcm', token: 'android' };

async function setUp({ configured = true } = {}) {
  const services = await startPushServices();
  const server = await startTestServer(
    configured ? { env: services.env, pushReach: { allowPrivate: true, ca: services.ca } } : {},
  );
  onTestFinished(server.close);
  const team = await textingTeam(server);
  const { agent, workspace, number } = team;
  const browser = services.subscribe('browser', (await agent.get('/push')).vapidPublicKey);
  async function device(address: object, email = agent.email) {
    const signedIn = await server.login(email);
    await signedIn.put('/push/address', address);
    return signedIn;
  }
  function ring(): Json {
    const expiresAt = new Date(Date.now() + 20_000).toISOString();
    const live: Json = {
      id: randomUUID(),
      kind: 'outside',
      remote: CUSTOMER,
      number,
      ring: { reason: 'incoming', expiresAt },
    };
    server.push.waker.ring(workspace.id, agent.id, live);
    return live;
  }
  const counts = (expected: object) => expect.poll(server.push.counts).toMatchObject(expected);
  return { ...team, team, services, server, browser, device, ring, counts };
}

describeWith({ openssl: 'openssl' }, 'push', () => {
  test('an outside call wakes each kind of device, and its end sends no VoIP push', async () => {
    const { services, server, browser, device, agent, admin, number, counts } = await setUp();
    await admin.patch(`/numbers/${number.id}`, { label: 'Sales' });
    await agent.post('/contacts', { name: 'Customer A', phones: [CUSTOMER] });
    for (const address of [IPHONE, ANDROID, browser]) await device(address);
    const caller = await outsidePhone(server, CUSTOMER).dial(number.e164);
    await counts({ sent: 3 });

    const [voip, android, web] = [VOIP, 'android', 'browser'].map((handle) => services.to(handle)[0]!);
    const callId = (await agent.get('/calls')).items[0].id;
    expect(voip!.headers).toMatchObject({
      'apns-push-type': 'voip',
      'apns-topic': `${BUNDLE}.voip`,
      'apns-priority': '10',
      'apns-expiration': '0',
    });
    expect(voip!.payload.incomingCall).toMatchObject({
      eventId: expect.stringMatching(/^[\da-f-]{36}$/),
      serverCallId: callId,
      hasVideo: false,
    });
    expect(voip!.payload.incomingCall.caller).toEqual({ id: CUSTOMER, displayName: 'Customer A · Sales' });
    expect(android!.payload).toEqual({
      messageType: 'incomingCall',
      incomingCall: JSON.stringify(voip!.payload.incomingCall),
    });
    expect(android!.android.priority).toBe('HIGH');
    expect(web!.payload).toMatchObject({ type: 'ring', callId, title: 'Customer A', body: 'Incoming call · Sales' });
    for (const ttl of [parseInt(android!.android.ttl), Number(web!.headers.ttl)])
      expect(ttl).toSatisfy((sec: number) => sec > 0 && sec <= 60);

    await caller.hangUp();
    await counts({ sent: 7, failed: 0 });
    expect(services.to(VOIP)).toHaveLength(1);
    expect(services.to(ALERT)[0]!.payload).toMatchObject({
      aps: { alert: { title: 'Missed call' } },
      body: { path: `/app/calls/${callId}` },
    });
    expect(services.to('android').map(({ payload }) => payload.body)).toContain(
      JSON.stringify({ type: 'ring_over', callId }),
    );
    expect(services.to('browser')[1]!.payload).toMatchObject({ type: 'missed_call', tag: web!.payload.tag });
  });

  test('notices obey the toggles, and fit every service however long the text', async () => {
    const { services, server, browser, device, agent, number, team, counts } = await setUp();
    for (const address of [IPHONE, ANDROID, browser]) await device(address);
    await agent.patch('/me', { notifications: { missedCalls: false } });
    const call = missedCall(team);
    await server.callLog.store([call]);
    await server.callLog.store([{ ...call, state: 'voicemail', voicemailSec: 4 }]);
    await counts({ sent: 3 });
    await server.sandbox!.smsc.send({ from: CUSTOMER, to: number.e164, body: '😀'.repeat(1500) });
    await counts({ sent: 6, failed: 0 });
    expect(services.to('android').map(({ payload }) => JSON.parse(payload.body))).toEqual([
      { type: 'voicemail', path: `/app/calls/${call.id}` },
      { type: 'message', path: `/app/messages/${number.id}/%2B442079460958` },
    ]);

    await agent.patch('/me', { notifications: { missedCalls: true, voicemail: false, messages: false } });
    await server.sandbox!.smsc.send({ from: CUSTOMER, to: number.e164, body: 'Quiet' });
    await expect.poll(team.bodies).toContain('Quiet');
    await server.callLog.store([{ ...missedCall(team), state: 'voicemail', voicemailSec: 4 }]);
    await counts({ sent: 9 });
    expect(services.to('browser').map(({ payload }) => payload.type)).toEqual(['voicemail', 'message', 'missed_call']);
  });

  test('no push goes to a device that signed out, was taken over, or whose member was removed', async () => {
    const { services, browser, device, ring, counts, agent, admin, manager } = await setUp();
    await (await device(IPHONE)).post('/auth/logout');
    const former = await device(ANDROID);
    await device(ANDROID, manager.email);
    expect((await former.get('/push')).device).toBe('unregistered');
    await device(browser);
    ring();
    await counts({ sent: 1 });
    await admin.delete(`/members/${agent.id}`);
    ring();
    await admin.get('/me');
    expect([VOIP, 'android', 'browser'].map((handle) => services.to(handle).length)).toEqual([0, 0, 1]);
  });

  test('rejected tokens are dropped, and an iPhone keeps its other one', async () => {
    const { services, server, browser, device, ring, counts, agent, team } = await setUp();
    for (const address of [IPHONE, ANDROID, browser]) await device(address);
    expect((await agent.get('/me')).appReachable).toBe(true);
    for (const handle of [VOIP, 'android', 'browser']) services.gone.add(handle);
    ring();
    await expect.poll(async () => (await agent.get('/me')).appReachable).toBe(false);
    await server.callLog.store([missedCall(team)]);
    await counts({ sent: 1, rejected: 3 });
    expect(services.to(ALERT)).toHaveLength(1);
  });

  test('a ring outlasts an outage, a stale key and a dropped connection; our own fault drops no token', async () => {
    const { services, device, ring, counts } = await setUp();
    const phone = await device(IPHONE);
    const troubles = [
      () => services.scripted.push([503, { reason: 'ServiceUnavailable' }]),
      () => services.scripted.push([403, { reason: 'ExpiredProviderToken' }]),
      services.dropConnections,
      () => phone.put('/push/address', ANDROID),
      () => services.accessTokens.clear(),
    ];
    for (const [index, trouble] of troubles.entries()) {
      await trouble();
      ring();
      await counts({ sent: index + 1, failed: 0 });
    }
    services.scripted.push([400, { error: { status: 'INVALID_ARGUMENT', message: 'Message is too big' } }]);
    ring();
    await counts({ failed: 1 });
    expect((await phone.get('/push')).device).toBe('ready');
  });

  test('push without keys is reported as such, and wakes nobody', async () => {
    const { device, ring, counts, agent } = await setUp({ configured: false });
    const status = await (await device(IPHONE)).get('/push');
    expect(status).toMatchObject({ device: 'unconfigured', configured: { apns: false, fcm: false, web: true } });
    ring();
    await counts({ sent: 0, unconfigured: 1 });
    expect((await agent.get('/me')).appReachable).toBe(false);
  });

  test('a Web Push endpoint on loopback is refused, and so are bad keys and strangers', async () => {
    const { services, server, browser, agent } = await setUp({ configured: false });
    const refusal = async (address: object) =>
      Object.keys((await agent.send('PUT', '/push/address', address)).body.error.fields);
    expect(await refusal(browser)).toEqual(['endpoint']);
    expect(await refusal({ ...browser, keys: { ...browser.keys, p256dh: 'AAAA' } })).toEqual(['keys']);
    expect(await refusal({ ...IPHONE, voipToken: '../x' })).toEqual(['voipToken']);
    expect((await server.api.send('PUT', '/push/address', ANDROID)).status).toBe(401);
    const byName = browser.endpoint.replace('127.0.0.1', 'localhost');
    await expect(poster({ allowPrivate: false, ca: services.ca })(byName, '', {})).rejects.toThrow(PrivateAddressError);
    expect(services.connections()).toBe(0);
  });

  test('the check tells working keys from missing and wrong ones', async () => {
    const { env, ca } = await startPushServices();
    const check = (changes: object) => checkPush(readSettings({ ...env, ...changes }), ca);
    expect(await check({})).toMatchObject([{ state: 'working' }, { state: 'working' }]);
    expect(await check({ APNS_TEAM_ID: 'OTHER', FCM_SERVICE_ACCOUNT_FILE: '' })).toMatchObject([
      { state: 'broken', problem: expect.stringContaining('InvalidProviderToken') },
      { state: 'unconfigured' },
    ]);
    expect(await check({ APNS_KEY_ID: '', FCM_SERVICE_ACCOUNT_FILE: env.APNS_KEY_FILE })).toMatchObject([
      { problem: expect.stringContaining('set all four') },
      { problem: expect.stringContaining('FCM_SERVICE_ACCOUNT_FILE') },
    ]);
  });
});
