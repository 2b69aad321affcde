// Calls that survive a reload, a dropped socket, a dead audio path and a hidden tab.
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { CHROMIUM } from '../support/browser';
import { describeWith } from '../support/programs';
import { TONES } from '../support/tone';
import { allowNotifications, button, notifications, sees, talks, useSoftphone } from './softphone';

/** Sends each of the page's media sessions through a relay of its own on loopback, so that paths can be cut. */
async function cuttablePaths(page) {
  const paths = [];
  let blocked = false;
  await page.exposeFunction('relayTo', async (serverPort) => {
    const path = { socket: createSocket('udp4'), dead: blocked };
    let browser;
    path.socket.on('message', (packet, from) => {
      if (from.port !== serverPort) browser = from;
      if (path.dead) return;
      if (from.port === serverPort) path.socket.send(packet, browser.port, browser.address);
      else path.socket.send(packet, serverPort, '127.0.0.1');
    });
    await once(path.socket.bind(0, '127.0.0.1'), 'listening');
    paths.push(path);
    return path.socket.address().port;
  });
  await page.addInitScript(`{
    const apply = RTCPeerConnection.prototype.setRemoteDescription;
    RTCPeerConnection.prototype.setRemoteDescription = async function ({ type, sdp }) {
      const port = await relayTo(Number(/ (\\d+) typ host/.exec(sdp)[1]));
      const relayed = sdp.replace(/(a=candidate:.*\\r\\n)+/, 'a=candidate:1 1 UDP 1 127.0.0.1 ' + port + ' typ host\\r\\n');
      return apply.call(this, { type, sdp: relayed });
    };
  }`);
  await page.reload();
  onTestFinished(() => paths.forEach(({ socket }) => socket.close()));
  return {
    /** Kills every path, and each new one until `mend`. */
    cut() {
      blocked = true;
      for (const path of paths) path.dead = true;
    },
    mend: () => (blocked = false),
  };
}

/** As a browser treats a tab that has long been out of sight: its timers run once a minute. */
const HIDE = `{
  Object.defineProperties(document, { hidden: { value: true }, visibilityState: { value: 'hidden' } });
  for (const name of ['setTimeout', 'setInterval']) {
    const real = window[name];
    window[name] = (run, ms, ...rest) => real(run, Math.max(ms ?? 0, 60000), ...rest);
  }
  document.dispatchEvent(new Event('visibilitychange'));
}`;

/** What the service worker does when a button of the newest notification is pressed. */
async function pressNotification(page, action) {
  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(`registration.getNotifications().then(([notification]) => {
    const event = new NotificationEvent('notificationclick', { notification, action: '${action}' });
    event.waitUntil = (work) => work.catch(() => 'A press that no person made may not focus a window.');
    dispatchEvent(event);
  })`);
}

describeWith(CHROMIUM, 'a call on the website', () => {
  const atDesk = useSoftphone();

  it('goes on after a reload, still muted', async () => {
    const { page, answered, a } = await atDesk();
    const caller = await answered();
    await button(page, 'Mute').click();
    await expect.poll(async () => (await a.get('/calls/live')).items[0].muted).toBe(true);
    await page.reload();
    await button(page, 'Unmute').click();
    await talks(page, caller.play(TONES.other), TONES.other);
    expect((await a.get('/calls')).items).toMatchObject([{ state: 'in_progress' }]);
  });

  it('goes on through a socket that dies without a word', async () => {
    const { page, answered } = await atDesk();
    const sockets = [];
    await page.routeWebSocket(/\/events$/, (socket) => {
      const line = { dead: false };
      const server = socket.connectToServer();
      socket.onMessage((message) => line.dead || server.send(message));
      server.onMessage((message) => line.dead || socket.send(message));
      sockets.push(line);
    });
    await page.reload();
    const caller = await answered();
    sockets.forEach((line) => (line.dead = true));
    await button(page, 'Hold').click();
    await caller.doesNotHear(TONES.agent);
    await button(page, 'Resume').click();
    await talks(page, caller);
  });

  it('shows Reconnecting when the path dies, and comes back on a new session', async () => {
    const { page, answered, logged } = await atDesk();
    const paths = await cuttablePaths(page);
    const caller = await answered();
    paths.cut();
    caller.play(TONES.other);
    await sees(page, 'Reconnecting');
    await caller.doesNotHear(TONES.agent);
    paths.mend();
    await talks(page, caller, TONES.other);
    expect(await page.getByText('Reconnecting').count()).toBe(0);
    await logged({ state: 'in_progress' });
  });

  it('rings, is accepted from the notification and recovers, all in a hidden tab', async () => {
    const { page, phone, number } = await atDesk();
    await allowNotifications(page);
    const paths = await cuttablePaths(page);
    await sees(page, 'No calls yet');
    await page.evaluate(HIDE);
    const caller = await phone().dial(number.e164);
    await expect.poll(() => notifications(page)).toMatchObject([{ actions: ['Accept', 'Decline'] }]);
    await pressNotification(page, 'accept');
    await talks(page, caller);
    expect(await notifications(page)).toEqual([]);

    paths.cut();
    paths.mend();
    await talks(page, caller.play(TONES.other), TONES.other);
  });

  it('rings aloud in one tab only', async () => {
    const { page, phone, number } = await atDesk();
    const second = await page.context().newPage();
    await second.goto(page.url());
    await phone().dial(number.e164);
    await button(second, 'Decline').waitFor();
    const ringtones = () =>
      page.evaluate(`navigator.locks.query().then(({ held, pending }) =>
        [held, pending].map((locks) => locks.filter(({ name }) => name === 'ringtone').length))`);
    await expect.poll(ringtones).toEqual([1, 1]);
    await button(second, 'Decline').click();
    await expect.poll(ringtones).toEqual([0, 0]);
  });

  it('asks to enable sound when the browser keeps the first ring silent', async () => {
    const { page, phone, number } = await atDesk();
    await page.addInitScript(`{
      const resume = AudioContext.prototype.resume;
      const clicked = new Promise((allow) => addEventListener('pointerup', allow, true));
      AudioContext.prototype.resume = function () { return clicked.then(() => resume.call(this)); };
    }`);
    await allowNotifications(page);
    await phone().dial(number.e164);
    await button(page, 'Enable sound').waitFor();
    await expect.poll(() => notifications(page)).toHaveLength(1);
    await button(page, 'Enable sound').click();
    await button(page, 'Enable sound').waitFor({ state: 'detached' });
    expect(await button(page, 'Accept').count()).toBe(1);
  });
});
