import type { Locator } from 'playwright-core';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { CHROMIUM, openBrowser, pageHears, screenshot, type TestBrowser } from '../support/browser';
import { describeWith } from '../support/programs';
import { startTestServer, type TestServer } from '../support/server';
import { buyNumber, openApp } from '../support/test-app';
import { TONES } from '../support/tone';

const OUTSIDE = '+442079460999';

describeWith(CHROMIUM, 'the sandbox page', () => {
  let server: TestServer;
  let browser: TestBrowser;
  beforeAll(async () => {
    [server, browser] = await Promise.all([
      startTestServer(),
      openBrowser({ microphone: TONES.caller, website: false }),
    ]);
  });
  afterAll(async () => {
    await browser.close();
    await server.close();
    expect(browser.errors).toEqual([]);
  });

  const click = (within: Locator, name: string) => within.getByRole('button', { name, exact: true }).click();

  async function scene(options = {}, using = browser) {
    const { admin } = await server.team({ agents: 0 });
    const [number, app] = [await buyNumber(admin), await openApp(admin)];
    const page = await using.open(`${server.url}/sandbox`, options);
    onTestFinished(async () => (app.close(), await page.context().close()));
    const phone = page.getByRole('article', { name: '+44 20 7946 0999' });
    await page.locator('#numbers option').first().waitFor({ state: 'attached' });
    await phone.getByLabel('Business number').fill(number.e164);
    return { admin, number, app, page, phone };
  }

  test('a phone calls the business with its number withheld, and both ends hear', async () => {
    const { app, page, phone } = await scene();
    await phone.getByLabel('Withhold my number').check();
    await click(phone, 'Call');
    expect(await app.accept()).toMatchObject({ remote: null });
    await Promise.all([pageHears(page, TONES.agent), app.hears(TONES.caller)]);
    await app.act('dtmf', { digits: '42' });
    await phone.getByText('Keys: 42').waitFor();
    await server.sandbox!.smsc.send({ from: OUTSIDE, to: '+442079460100', body: 'Is <b>Sunday</b> open?' });
    await phone.getByText('Is <b>Sunday</b> open?').waitFor();
    await screenshot(page, 'sandbox-wide', { fullPage: true });
    await click(phone, 'Hang up');
    await app.reaches('ended');
  });

  test('a phone rings with the caller ID, and both ends hear', async () => {
    const { number, app, page, phone } = await scene({ width: 390, colorScheme: 'dark' });
    await app.call(number, OUTSIDE);
    await phone.getByText('Incoming call').waitFor();
    expect((await phone.locator('.remote').innerText()).replaceAll(' ', '')).toBe(number.e164);
    await screenshot(page, 'sandbox-phone', { fullPage: true });
    await click(phone, 'Answer');
    await Promise.all([pageHears(page, TONES.agent), app.hears(TONES.caller)]);
    await app.hangUp();
    await phone.getByText('The other side hung up').waitFor();
  });

  test('a phone hears without a microphone', async () => {
    const mute = await openBrowser({ microphone: false, website: false });
    onTestFinished(() => mute.close());
    const { app, page, phone } = await scene({}, mute);
    await click(phone, 'Call');
    await app.accept();
    await phone.getByText('No microphone').waitFor();
    await pageHears(page, TONES.agent);
  });

  test('a phone acts as busy, as switched off and as its own voicemail', async () => {
    const { number, app, phone } = await scene();
    for (const [label, how] of [
      ['Busy', 'busy'],
      ['Switched off', 'no_answer'],
    ]) {
      await phone.getByLabel('When called').selectOption({ label });
      await app.call(number, OUTSIDE);
      expect((await app.reaches('ended')).outcome).toMatchObject({ how });
    }
    await phone.getByLabel('When called').selectOption({ label: 'Own voicemail' });
    await app.call(number, OUTSIDE);
    await app.hearsPrompt('voicemail');
  });

  test('an added phone survives a reload, and its keypad verifies it as an own phone', async () => {
    const { admin, page } = await scene();
    await page.getByLabel('Another phone’s number').fill('07400 123456');
    await click(page.locator('#add'), 'Add phone');
    await page.reload();
    await page.locator('#numbers option').first().waitFor({ state: 'attached' });
    const own = page.getByRole('article', { name: '+44 7400 123456' });
    const { code } = await admin.post('/me/phone', { forwardPhone: '+447400123456' });
    await click(own, 'Answer');
    await own.getByText('Connected').waitFor();
    for (const digit of code) await click(own, digit);
    await expect.poll(async () => (await admin.get('/me')).forwardPhone).toBe('+447400123456');
  });

  test('it sends texts, shows letters with their links, and sets the switches', async () => {
    const { admin, number, page, phone } = await scene();
    await phone.getByLabel('Text message').fill('Hello');
    await click(phone, 'Send');
    await expect.poll(() => server.sandbox!.smsc.texts().at(-1)).toMatchObject({ to: number.e164, body: 'Hello' });
    await server.api.post('/auth/forgot', { email: admin.email });
    const link = page.getByRole('article').filter({ hasText: admin.email }).getByRole('link');
    expect(await link.getAttribute('href')).toMatch(/\/app\/reset\?token=[\w-]+$/);
    await page.getByLabel('Refuse purchases').check();
    await expect.poll(() => server.sandbox!.supply.provision(number.e164).catch(String)).toContain('refuse');
    server.sandbox!.setSwitch('refusePurchases', false);
    await expect.poll(() => page.getByLabel('Refuse purchases').isChecked()).toBe(false);
  });
});
