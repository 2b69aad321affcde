// Calling where the browser or the network is not at its best.
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { ringPush } from '@/server/push/payloads';
import { office, talk } from '../calls/office';
import { CHROMIUM, openBrowser } from '../support/browser';
import { COTURN, startCoturn } from '../support/coturn';
import { describeWith } from '../support/programs';
import { PASSWORD, startTestServer } from '../support/server';
import { TONES } from '../support/tone';
import { allowNotifications, button, numberField, sees, talks, useSoftphone } from './softphone';

async function signedIn(env, flags, urlOf = (url) => url) {
  const [server, browser] = await Promise.all([startTestServer({ env }), openBrowser({ moreFlags: flags })]);
  onTestFinished(async () => void (await browser.close(), await server.close()));
  const place = await office(server);
  const page = await browser.signIn(
    { url: urlOf(server.url) },
    { email: place.a.email, password: PASSWORD },
    { path: '/app/dialer' },
  );
  return { ...place, page };
}

describeWith({ ...CHROMIUM, ...COTURN }, 'a browser that may not use UDP', () => {
  test("takes a call through the operator's coturn", { timeout: 300_000 }, async () => {
    const flags = ['--force-webrtc-ip-handling-policy', '--webrtc-ip-handling-policy=disable_non_proxied_udp'];
    const { page, phone, number } = await signedIn(await startCoturn(), flags);
    const caller = await phone().dial(number.e164);
    await button(page, 'Accept').click();
    await talks(page, caller);
    const ways = await page.evaluate(`testConnections.findLast((one) => one.connectionState === 'connected').getStats()
      .then((stats) => [...stats.values()].filter(({ type }) => type === 'local-candidate').map((one) => one.relayProtocol ?? one.protocol))`);
    expect(new Set(ways as string[])).toEqual(new Set(['tcp']));
  });
});

describeWith(CHROMIUM, 'an insecure origin', () => {
  test('explains why there is no microphone', { timeout: 300_000 }, async () => {
    const flags = ['--host-resolver-rules=MAP phone.test 127.0.0.1'];
    const { page, phone } = await signedIn({}, flags, (url) => url.replace('127.0.0.1', 'phone.test'));
    const customer = phone();
    await numberField(page).fill(customer.number);
    await button(page, 'Call').click();
    await sees(page, /https/i);
    expect(customer.calls).toEqual([]);
  });
});

describeWith(CHROMIUM, 'an agent at the website', () => {
  const atDesk = useSoftphone();

  test('with no tab open, a push shows the ring with Accept and Decline', async () => {
    const { page, server, a, phone, number } = await atDesk();
    await allowNotifications(page);
    await page.evaluate('navigator.serviceWorker.ready.then(() => null)');
    const devtools = await page.context().newCDPSession(page);
    const registered = new Promise<any>((found) =>
      devtools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => first && found(first)),
    );
    await devtools.send('ServiceWorker.enable');
    const { registrationId } = await registered;
    await page.goto(`${server.url}/health`);
    await phone().dial(number.e164);
    await expect.poll(() => server.calls.liveFor(a.id)).toHaveLength(1);
    const [live] = server.calls.liveFor(a.id);
    const data = JSON.stringify(ringPush(live, live.ring.expiresAt, new Date()).web);
    await devtools.send('ServiceWorker.deliverPushMessage', { origin: server.url, registrationId, data });
    const shown = `navigator.serviceWorker.getRegistration('/app/').then((worker) => worker.getNotifications())
      .then((all) => all.map(({ actions }) => actions.map(({ title }) => title)))`;
    await expect.poll(() => page.evaluate(shown)).toEqual([['Accept', 'Decline']]);
  });

  test("acceptance check 4: with the mode set to phone and data off, the agent's own phone rings", async () => {
    const { page, server, a, ownPhone, phone, number } = await atDesk({ width: 390 });
    const own = await ownPhone(a);
    await page.goto(`${server.url}/app/own-phone`);
    await page.getByText('Phone only', { exact: true }).click();
    await expect.poll(async () => (await a.get('/me')).forwardMode).toBe('phone');
    await page.context().setOffline(true);
    await page.close();
    await expect.poll(async () => (await a.get('/me')).appReachable, { timeout: 30_000 }).toBe(false);
    const caller = await phone().dial(number.e164);
    const leg = (await own.rings()).answer();
    await leg.press('1');
    await talk(caller, TONES.caller, leg, TONES.other);
  });

  test('blocked notifications get a warning', async () => {
    const { page } = await atDesk({ permissions: [] });
    await sees(page, 'Notifications are blocked, so incoming calls may be missed.');
  });

  test('a ring whose end is never heard of expires by itself', async () => {
    const { page, phone, number } = await atDesk();
    await page.clock.install();
    const caller = await phone().dial(number.e164);
    await button(page, 'Accept').waitFor();
    await page.evaluate(`WebSocket.prototype.send = () => {}; Object.defineProperty(MessageEvent.prototype, 'data', {
      get: ((read) => function () { return this.target instanceof WebSocket ? '{}' : read.call(this) })(Object.getOwnPropertyDescriptor(MessageEvent.prototype, 'data').get) })`);
    caller.hangUp();
    await sleep(500);
    expect(await button(page, 'Accept').isVisible()).toBe(true);
    await page.clock.setSystemTime(Date.now() + 70_000);
    await button(page, 'Accept').waitFor({ state: 'hidden' });
  });

  test('the call goes on when the microphone is unplugged', async () => {
    const { page, answered } = await atDesk();
    const caller = await answered();
    await page.evaluate(`{
      const { track } = testConnections.findLast((one) => one.connectionState === 'connected').getSenders()[0];
      track.stop();
      window.unplug = () => track.dispatchEvent(new Event('ended'));
    }`);
    await caller.doesNotHear(TONES.agent);
    await page.evaluate('unplug()');
    await talks(page, caller);
  });

  test('"Ring me" reports, a PIN is set, and a call on the own phone is offered for rating and plays back', async () => {
    const { page, server, a, ownPhone, phone, number, logged } = await atDesk({
      settings: { forwardMode: 'phone', recording: true },
    });
    const own = await ownPhone(a);
    await page.goto(`${server.url}/app/own-phone`);
    await page.getByRole('button', { name: /Ring me/ }).click();
    await (await own.rings()).answer().press('1');
    await button(page, 'Decline').click();
    await sees(page, 'The phone is ready for calls.');
    await page.getByRole('button', { name: /^PIN/ }).click();
    await page.getByLabel('New PIN').fill('481516');
    await button(page, 'Save PIN').click();
    await expect.poll(async () => (await a.get('/me')).pin).toBe('set');

    const caller = await phone().dial(number.e164);
    await (await own.rings()).answer().press('1');
    await caller.hears(TONES.other);
    await sleep(3000);
    caller.hangUp();
    const { id } = await logged({ state: 'completed', leg: 'phone' });
    await page.goto(`${server.url}/app/calls`);
    await sees(page, 'on your own phone');
    await page.goto(`${server.url}/app/calls/${id}`);
    await button(page, 'Play recording').click();
    await expect.poll(() => page.getByRole('slider').getAttribute('aria-valuenow')).toMatch(/^[12]$/);
  });
});
