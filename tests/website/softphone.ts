// An agent at the website, with an office around them, for the tests of calling in a browser.
import { afterAll, afterEach, beforeAll, expect, onTestFinished } from 'vitest';
import { office } from '../calls/office';
import { openBrowser, pageHears } from '../support/browser';
import { PASSWORD, startTestServer } from '../support/server';
import { TONES } from '../support/tone';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const numberField = (page) => page.getByRole('textbox', { name: 'Phone number', exact: true });
export const sees = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

/** Each end hears the other, and the page really plays what it receives. */
export async function talks(page, outside, hertz = TONES.caller) {
  await Promise.all([outside.hears(TONES.agent), pageHears(page, hertz)]);
  const audible = `[...document.querySelectorAll('audio')].filter((audio) => !audio.muted && !audio.paused).length`;
  await expect.poll(() => page.evaluate(audible)).toBe(1);
}

/** Allows notifications. The subscription is kept from the browser, which would ask its maker's push service. */
export async function allowNotifications(page) {
  await page.context().addInitScript(`PushManager.prototype.subscribe = () => new Promise(() => {})`);
  await page.context().grantPermissions(['notifications']);
  await page.reload();
}

export const notifications = (page) =>
  page.evaluate(`navigator.serviceWorker.ready.then((worker) => worker.getNotifications()).then((all) =>
    all.map(({ title, body, actions }) => ({ title, body, actions: actions.map(({ title }) => title) })))`);

export function useSoftphone({ server: serverOptions = {}, browser: browserOptions = {} } = {}) {
  let server;
  beforeAll(async () => void (server = await startTestServer(serverOptions)));
  afterAll(() => server?.close());
  let browser;
  beforeAll(async () => void (browser = await openBrowser(browserOptions)), 300_000);
  afterEach(() => expect(browser.errors.splice(0)).toEqual([]));
  afterAll(() => browser?.close());

  async function signIn(member, options = {}) {
    const page = await browser.signIn(server, { email: member.email, password: PASSWORD }, options);
    onTestFinished(() => page.context().close());
    await expect.poll(async () => (await member.get('/me')).appReachable).toBe(true);
    return page;
  }

  /** Agent A is signed in. `settings` are the number's. */
  return async function atDesk({ settings = {}, ...options } = {} as any) {
    const place = await office(server, settings);
    const page = await signIn(place.a, options);
    async function answered() {
      const caller = await place.phone().dial(place.number.e164);
      await button(page, 'Accept').click();
      await talks(page, caller);
      return caller;
    }
    return { ...place, server, page, signIn, answered };
  };
}
