import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { freshNumber, outsidePhone, startTestCarrier } from '../support/outside-phone';
import { startTestServer, type TestServer } from '../support/server';
import { buyNumber, openApp } from '../support/test-app';
import { TONES } from '../support/tone';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function business(tone = TONES.agent, on = server) {
  const { admin } = await on.team({ agents: 0 });
  const [number, app] = [await buyNumber(admin), await openApp(admin, { tone })];
  onTestFinished(() => app.close());
  return { admin, number, app };
}

function switchOn(name: 'failCalls' | 'refusePurchases') {
  server.sandbox!.setSwitch(name, true);
  onTestFinished(() => server.sandbox!.setSwitch(name, false));
}

test('an outside phone calls a business number', async () => {
  const { number, app } = await business();
  expect(number.providerId).toBe(`sandbox:${number.e164}`);
  const phone = outsidePhone(server);
  const call = await phone.dial(number.e164);
  expect(await app.accept()).toMatchObject({ remote: phone.number });
  await Promise.all([call.hears(TONES.agent), app.hears(TONES.caller)]);
  await app.act('dtmf', { digits: '4#' });
  await call.receives('4#');

  app.loseAudio();
  await call.doesNotHear(TONES.agent);
  await app.recoverAudio();
  app.loseSocket();
  await app.connect();
  await Promise.all([call.hears(TONES.agent), app.hears(TONES.caller)]);
  await app.hangUp();
  expect(await call.ended()).toBe('hung_up');
});

test('an outside phone rings with the business number as caller ID', async () => {
  const { number, app } = await business();
  const phone = outsidePhone(server);
  await app.call(number, phone.number);
  const call = await phone.rings();
  expect(call.from).toBe(number.e164);
  call.answer();
  await Promise.all([call.hears(TONES.agent), app.hears(TONES.caller)]);
  call.hangUp();
  await app.reaches('ended');
});

test.each([false, true])('an outside phone keys in a code (in-band: %s)', async (inBand) => {
  const { admin } = await server.team({ agents: 0 });
  const phone = outsidePhone(server, freshNumber(), { tone: null });
  const { code } = await admin.post('/me/phone', { forwardPhone: phone.number });
  const call = (await phone.rings()).answer();
  await Promise.all([call.hearsPrompt('enter_code'), call.hearsSpeech()]);
  await call.press(code, { inBand });
  await call.hearsPrompt('confirmed');
  call.hangUp();
});

test('a number with no phone answers with an echo', async () => {
  const { number, app } = await business();
  await app.call(number, freshNumber());
  await app.hearsPrompt('echo_test');
  await app.hears(TONES.agent);
  app.play(TONES.other);
  await app.hears(TONES.other);
  await app.hangUp();
  await expect.poll(() => server.media.usage().rooms).toBe(0);
});

test('a call to another business number comes back in', async () => {
  const [caller, callee] = [await business(), await business(TONES.colleague)];
  await caller.app.call(caller.number, callee.number.e164);
  expect(await callee.app.accept()).toMatchObject({ direction: 'inbound', remote: caller.number.e164 });
  await Promise.all([caller.app.hears(TONES.colleague), callee.app.hears(TONES.agent)]);
  await callee.app.hangUp();
  await caller.app.reaches('ended');
  await expect.poll(() => server.media.usage().rooms).toBe(0);
});

test('a switch fails calls', async () => {
  const { admin, number, app } = await business();
  switchOn('failCalls');
  const { id } = await app.call(number, freshNumber());
  await expect.poll(async () => (await admin.get(`/calls/${id}`)).state).toBe('failed');
});

test('a switch refuses purchases', async () => {
  const { admin } = await server.team({ agents: 0 });
  const socket = await admin.connect();
  switchOn('refusePurchases');
  await admin.post('/numbers', { e164: '+12125550142' });
  const { number } = await socket.next('number.state', (event) => event.number.state !== 'provisioning');
  expect(number.error).toContain('refuse purchases');
});

test('with a real trunk there is no sandbox, and outside phones serve as the carrier', async () => {
  const carrier = await startTestCarrier();
  const real = await startTestServer({
    env: carrier.env,
    supply: { ...server.sandbox!.supply, provision: async (e164) => e164 },
  });
  onTestFinished(() => real.close().then(carrier.close));
  expect((await real.api.send('GET', '/sandbox')).status).toBe(404);
  const { number, app } = await business(TONES.agent, real);
  const call = await outsidePhone(carrier).dial(number.e164);
  await app.accept();
  await Promise.all([call.hears(TONES.agent), app.hears(TONES.caller)]);
  call.hangUp();
});
