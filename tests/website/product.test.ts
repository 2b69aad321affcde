// The website as a whole: its URLs, its weight, life without a network, and access on every screen.
import { readFileSync } from 'node:fs';
import axe from 'axe-core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ROUTES } from '@/lib/navigation/routes';
import { packageFile } from '@/server/paths';
import { CHROMIUM, openBrowser, screenshot } from '../support/browser';
import { outsidePhone } from '../support/outside-phone';
import { describeWith } from '../support/programs';
import { PASSWORD, startTestServer } from '../support/server';
import { buyNumber } from '../support/test-app';

const REMOTE = '+442079460777';
const isAt = (page, path) => expect.poll(() => new URL(page.url()).pathname).toBe(path);

describeWith(CHROMIUM, 'the website', () => {
  let server, browser, admin, number, contact, call;
  const signIn = (options) => browser.signIn(server, { email: admin.email, password: PASSWORD }, options);

  beforeAll(async () => {
    [server, browser] = await Promise.all([startTestServer(), openBrowser()]);
    ({ admin } = await server.team());
    number = await buyNumber(admin);
    contact = await admin.post('/contacts', { name: 'Customer Q', phones: [REMOTE] });
    await admin.post('/messages', { numberId: number.id, remote: REMOTE, body: 'Your order is ready.' });
    const dialled = await outsidePhone(server, REMOTE).dial(number.e164);
    call = await vi.waitUntil(async () => (await admin.get('/calls')).items[0], 15_000);
    await dialled.hangUp();
  }, 300_000);
  afterAll(() => Promise.all([browser?.close(), server?.close()]));

  test('the first load is within 800 KB, of which script within 450 KB', async () => {
    const page = await signIn({ path: '/app/calls' });
    await page.getByText('Customer Q').first().waitFor();
    const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    const files = [...new Set(['/app/index.html', ...urls.map((url) => new URL(url).pathname)])];
    const weigh = (pattern) =>
      files
        .filter((path) => path.startsWith('/app/') && pattern.test(path))
        .map((path) => packageFile(path.replace('/app/', 'dist/web/') + (path.endsWith('.png') ? '' : '.br')))
        .reduce((bytes, file) => bytes + readFileSync(file).length, 0);
    console.log(`First load: ${weigh(/./)} bytes, of which script ${weigh(/\.js$/)}`);
    expect(weigh(/\.js$/)).toBeGreaterThan(100_000);
    expect(weigh(/\.js$/)).toBeLessThanOrEqual(450_000);
    expect(weigh(/./)).toBeLessThanOrEqual(800_000);
    await page.close();
  });

  test('Back retraces every move, and a reload keeps the screen', async () => {
    const page = await signIn();
    await page.getByRole('link', { name: 'Team' }).click();
    await isAt(page, '/app/team');
    await page.getByRole('link', { name: 'Contacts' }).click();
    await isAt(page, '/app/contacts');
    await page.getByRole('button', { name: /^Customer Q/ }).click();
    await isAt(page, `/app/contacts/${contact.id}`);
    for (const path of ['contacts', 'team', 'calls']) {
      await page.goBack();
      await isAt(page, `/app/${path}`);
    }
    await page.goForward();
    await isAt(page, '/app/team');
    await page.reload();
    await page.getByRole('heading', { name: 'Team', exact: true }).waitFor();
    await page.close();
  });

  test('it opens offline with its lists, and catches up when the network is back', async () => {
    const page = await signIn({ path: '/app/contacts', width: 360 });
    await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
    await expect.poll(() => page.evaluate('localStorage.cache')).toContain('GET /contacts"');
    await page.context().setOffline(true);
    await page.reload();
    await page.getByText('You’re offline. Calling').waitFor();
    await page.getByText('Customer Q').waitFor();
    await admin.post('/contacts', { name: 'Customer R', phones: ['+442079460778'] });
    await page.context().setOffline(false);
    await page.getByText('Customer R').waitFor();
    await page.close();
  });

  test('a socket that dies in silence is replaced, and what it missed is loaded', async () => {
    const page = await signIn();
    let sockets = 0;
    let dead = 0;
    await page.routeWebSocket(/events/, (socket) => {
      const id = ++sockets;
      socket.connectToServer().onMessage((message) => id !== dead && socket.send(message));
    });
    await page.goto(`${server.url}/app/contacts`);
    await admin.post('/contacts', { name: 'Customer S', phones: ['+442079460779'] });
    await page.getByText('Customer S').waitFor();
    dead = sockets;
    await admin.post('/contacts', { name: 'Customer T', phones: ['+442079460780'] });
    await page.getByText('Customer T').waitFor();
    await expect.poll(() => sockets).toBeGreaterThan(dead);
    await page.close();
  });

  test.for([
    [360, 'dark'],
    [1440, 'light'],
  ])('axe finds nothing serious on any screen, %i wide and %s', { timeout: 180_000 }, async ([width, colorScheme]) => {
    const ids = { calls: call.id, contacts: contact.id, numbers: number.id, dashboard: admin.id };
    const member = await signIn({ width, colorScheme });
    const guest = await browser.open(server.url, { width, colorScheme });
    const found = [];
    for (const [name, { path, audience }] of Object.entries(ROUTES)) {
      if (audience === 'newcomer') continue;
      const page = ['guest', 'anyone'].includes(audience) ? guest : member;
      const url = path
        .replace(':id', ids[path.split('/')[0]])
        .replace(':numberId/:remote', `${number.id}/${encodeURIComponent(REMOTE)}`);
      await page.goto(`${server.url}/app/${url}`);
      await page.getByRole('button').first().waitFor();
      await expect.poll(() => page.getByRole('progressbar', { name: 'Loading' }).count()).toBe(0);
      await screenshot(page, `screens/${name}-${width}`);
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate('axe.run()');
      for (const { id, impact, nodes } of violations) {
        if (['serious', 'critical'].includes(impact)) found.push(`${name}: ${id} ${nodes[0].html.slice(0, 140)}`);
      }
      if (await page.getByText('This screen couldn’t be shown').count()) found.push(`${name}: crashed`);
    }
    expect(found).toEqual([]);
    expect(browser.errors).toEqual([]);
    await Promise.all([member.close(), guest.close()]);
  });
});
