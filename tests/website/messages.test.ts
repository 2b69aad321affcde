// Messages and Integrations, in Chromium.
import type { Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { threadPath } from '@/shared/push';
import { CUSTOMER, missedCall, textingTeam } from '@/tests/messages/rig';
import { CHROMIUM, openBrowser, screenshot, type TestBrowser } from '@/tests/support/browser';
import { describeWith } from '@/tests/support/programs';
import { type Json, PASSWORD, startTestServer, type TestServer } from '@/tests/support/server';
import { buyNumber } from '@/tests/support/test-app';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).filter({ visible: true });
const words = (page: Page, text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true });
const sees = (page: Page, text: string | RegExp) => words(page, text).first().waitFor();
const composer = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true }).filter({ visible: true });

async function send(page: Page, body: string) {
  await composer(page).fill(body);
  await button(page, 'Send').click();
}

describeWith(CHROMIUM, 'messages and integrations on the website', () => {
  let server: TestServer;
  let browser: TestBrowser;
  beforeAll(async () => {
    server = await startTestServer();
    browser = await openBrowser();
  }, 600_000);
  afterEach(async () => {
    for (const context of browser.browser.contexts()) await context.close();
    expect(browser.errors.splice(0)).toEqual([]);
  });
  afterAll(() => Promise.all([browser?.close(), server?.close()]));

  const smsc = () => server.sandbox!.smsc;
  const sentFrom = ({ e164 }: Json) =>
    smsc()
      .texts()
      .filter(({ from }) => from === e164);
  const visit = ({ email }: Json, path: string, width = 1280) =>
    browser.signIn(server, { email, password: PASSWORD }, { path, width });

  test('acceptance check 8: 161 plain characters count as 2 segments, and the text is delivered', async () => {
    const { agent, number } = await textingTeam(server);
    const page = await visit(agent, '/app/messages');
    await sees(page, 'No conversations');
    await button(page, 'New message').click();
    await page.getByLabel('To', { exact: true }).fill('020 7946 0958');
    await composer(page).fill('a'.repeat(160));
    await sees(page, /· 1 segment$/);
    await composer(page).press('a');
    await sees(page, /· 2 segments$/);
    await screenshot(page, 'new-message-1280');
    await composer(page).press('Enter');
    await sees(page, 'Delivered');
    expect(sentFrom(number)).toMatchObject([{ to: CUSTOMER, body: 'a'.repeat(161), segments: 2 }]);
  });

  test('acceptance check 9: a text written offline shows as queued, and is sent once the connection is back', async () => {
    const { agent, number } = await textingTeam(server);
    const page = await visit(agent, threadPath(number.id, CUSTOMER), 390);
    await sees(page, 'No texts yet');
    await page.context().setOffline(true);
    await send(page, 'Written in a tunnel');
    await sees(page, 'Queued');
    await screenshot(page, 'thread-offline-390');
    expect(sentFrom(number)).toEqual([]);
    await page.context().setOffline(false);
    await sees(page, 'Delivered');
    expect(sentFrom(number)).toMatchObject([{ body: 'Written in a tunnel' }]);
  });

  test('the queue survives a restart, sends once when answers are lost, and is cleared at sign-out', async () => {
    const { agent, number } = await textingTeam(server);
    const page = await visit(agent, threadPath(number.id, CUSTOMER));
    const stored = () =>
      page.evaluate<string[]>(`Object.keys(localStorage).filter((name) => name.startsWith('outbox:'))`);
    let reachesServer = false;
    await page.context().route(`${server.url}/messages`, async (route) => {
      if (reachesServer) await route.fetch();
      await route.abort();
    });
    await send(page, 'First');
    await send(page, 'Second');
    await page.reload();
    await sees(page, 'Second');
    reachesServer = true;
    await sees(page, 'Delivered');
    await page.context().unrouteAll({ behavior: 'wait' });
    await expect.poll(stored).toEqual([]);
    await expect.poll(() => sentFrom(number).map(({ body }) => body)).toEqual(['First', 'Second']);

    await page.context().route(`${server.url}/messages`, (route) => route.abort());
    await send(page, 'Never sent');
    await expect.poll(stored).toHaveLength(1);
    await agent.send(
      'DELETE',
      `/me/devices/${(await agent.get('/me/devices')).items.find(({ current }: Json) => !current).id}`,
    );
    await button(page, 'Sign in').waitFor();
    await expect.poll(stored).toEqual([]);
  });

  test.each([390, 1280])(
    'a new text is announced, read, answered and retried, %i wide',
    async (width) => {
      const { agent, number, text, reaches } = await textingTeam(server);
      const incoming = (body: string, from = CUSTOMER) => smsc().send({ from, to: number.e164, body });
      await agent.post('/contacts', { name: 'Customer B', phones: ['+442079460111'] });
      await incoming('Could you call me back about the invoice this afternoon?', '+442079460111');
      for (let index = 0; index < 54; index++) await text(`Order ${index} is ready to collect.`);
      await reaches(await text('Your last order has left the warehouse and should be with you tomorrow.'), 'delivered');
      const page = await visit(agent, '/app/contacts', width);
      await sees(page, 'Customer B');
      await expect.poll(() => server.platform.presence.openApps(agent.id)).not.toEqual([]);
      await incoming('Thanks! Can it come after 2? 🙂');
      await sees(page, /^\+44 20 7946 0958: Thanks/);
      await page.goto(`${server.url}/app/messages`);
      await sees(page, 'Customer B');
      await screenshot(page, `messages-${width}`);
      await words(page, '+44 20 7946 0958').click();
      await expect.poll(async () => (await agent.get('/threads/summary')).unread).toBe(1);

      smsc().failTextsTo(CUSTOMER, true);
      await send(page, 'Yes, between 2 and 5.');
      await sees(page, 'The carrier could not deliver it.');
      smsc().failTextsTo(CUSTOMER, false);
      await composer(page).fill('A draft that is long enough to need a second line on a small phone.');
      await expect
        .poll(async () => (await button(page, 'Retry').boundingBox())!.y + 44 < (await composer(page).boundingBox())!.y)
        .toBe(true);
      await screenshot(page, `thread-${width}`);
      await button(page, 'Retry').click();
      await expect
        .poll(() => sentFrom(number).at(-1))
        .toMatchObject({ body: 'Yes, between 2 and 5.', state: 'delivered' });

      await page.mouse.move(width - 150, 300);
      await expect
        .poll(async () => (await page.mouse.wheel(0, -1500), words(page, 'Order 0 is ready to collect.').count()))
        .toBe(1);
      await incoming('STOP');
      await sees(page, /They texted STOP/);
      expect(await composer(page).count()).toBe(0);
      await button(page, 'Save contact').click();
      await page.waitForURL(/contacts\/new\?phone=/);
    },
    120_000,
  );

  test('Message on a contact starts a conversation, and afterwards opens it', async () => {
    const { admin } = await server.team({ agents: 0 });
    await buyNumber(admin);
    const contact = await admin.post('/contacts', { name: 'Customer A', phones: [CUSTOMER] });
    const page = await visit(admin, `/app/contacts/${contact.id}`, 390);
    await button(page, 'Message').click();
    await composer(page).fill('Your order leaves today.');
    await composer(page).press('Enter');
    await sees(page, 'Delivered');

    const history = page.waitForResponse(/\/threads\?remote=/);
    await page.goto(`${server.url}/app/contacts/${contact.id}`);
    await history;
    await sees(page, 'Text sent');
    await button(page, 'Message').click();
    await sees(page, 'Delivered');
  });

  test('a number without SMS has no composer', async () => {
    const { admin } = await server.team({ agents: 0 });
    const number = await buyNumber(admin, {}, { type: 'tollfree', sms: false });
    const page = await visit(admin, threadPath(number.id, CUSTOMER));
    await sees(page, 'This business number can’t send texts.');
    expect(await composer(page).count()).toBe(0);
  });

  test.each([390, 1280])('an Admin links a connector and adds a webhook, %i wide', async (width) => {
    const team = await textingTeam(server);
    const page = await visit(team.admin, '/app/integrations', width);
    const [vendor] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Connect').click()]);
    await button(vendor, 'Allow').click();
    await sees(vendor, 'Connected');
    await vendor.close();
    await sees(page, 'Connected');
    const before = server.sandbox!.connector.events().length;
    await server.callLog.store([missedCall(team)]);
    await expect.poll(server.sandbox!.connector.events).toHaveLength(before + 1);

    await button(page, 'Add webhook').click();
    await page.getByLabel('URL', { exact: true }).fill(server.url);
    await button(page, 'Add').click();
    await sees(page, /private address/);
    // No event follows in this workspace, so nothing is ever posted here.
    await page.getByLabel('URL', { exact: true }).fill('hooks.example.com/phone');
    await button(page, 'Add').click();
    expect(await page.getByLabel('Signing secret').inputValue()).toMatch(/^whsec_/);
    await screenshot(page, `webhook-${width}`);
    await button(page, 'Close').click();
    await sees(page, 'https://hooks.example.com/phone');
    await screenshot(page, `integrations-${width}`);

    await button(page, 'Disconnect').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
    await sees(page, 'Disconnected');
  });
});
