// The way in: passwords, invitations, links and signing out.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { CHROMIUM, openBrowser } from '../support/browser';
import { describeWith } from '../support/programs';
import { PASSWORD, startTestServer } from '../support/server';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByLabel(name, { exact: true });
const isAt = (page, path) => expect.poll(() => new URL(page.url()).pathname).toBe(path);

describeWith(CHROMIUM, 'the way in', () => {
  let server, browser, team;
  beforeAll(async () => {
    [server, browser] = await Promise.all([startTestServer(), openBrowser()]);
    team = await server.team({ agents: 2 });
  }, 300_000);
  afterAll(() => Promise.all([browser?.close(), server?.close()]));

  async function mailedLink(email, screen) {
    const find = () =>
      server.letters
        .findLast((letter) => letter.to === email && letter.text.includes(`/app/${screen}?`))
        ?.text.match(/\/app\/\S+/)[0];
    await expect.poll(find).toBeTruthy();
    return server.url + find();
  }

  async function signIn(page, email, password) {
    await field(page, 'E-mail').fill(email);
    await field(page, 'Password').fill(password);
    await button(page, 'Sign in').click();
  }

  test('acceptance check 1: a forgotten password is reset by e-mail, and the new one signs in', async () => {
    const { email } = team.agents[1];
    const page = await browser.open(server.url, { width: 360 });
    await button(page, 'Forgot password').click();
    await page.getByRole('heading', { name: 'Forgot password' }).waitFor();
    await field(page, 'E-mail').fill(email);
    await button(page, 'Send reset link').click();
    await isAt(page, '/app/sign-in');

    await page.goto(await mailedLink(email, 'reset'));
    await field(page, 'Password').fill('another long password');
    await button(page, 'Save password').click();
    await button(page, 'Sign in').waitFor();
    await signIn(page, email, PASSWORD);
    await page
      .getByRole('alert')
      .filter({ hasText: /wrong|match|incorrect|right/i })
      .waitFor();
    await signIn(page, email, 'another long password');
    await isAt(page, '/app/calls');
    expect(browser.errors).toEqual([]);
  });

  test('a new user creates a workspace and is led to Buy number', async () => {
    const page = await browser.open(`${server.url}/app/register`);
    await field(page, 'Name').fill('Admin B');
    await field(page, 'E-mail').fill('admin-b@example.com');
    await field(page, 'Password').fill('short');
    await button(page, 'Create account').click();
    await page.getByText('Use at least 8 characters.').waitFor();
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await field(page, 'Company name').fill('Company B');
    await button(page, 'Create workspace').click();
    await isAt(page, '/app/numbers/buy');
  });

  test('an Admin invites an Agent, who joins by the link and is offered no Admin screens', async () => {
    const admin = await browser.signIn(server, { ...team.admin, password: PASSWORD }, { path: '/app/team' });
    await button(admin, 'Invite').click();
    await field(admin, 'E-mail').fill('invited@example.com');
    await button(admin, 'Send invitation').click();

    const page = await browser.open(await mailedLink('invited@example.com', 'register'));
    await field(page, 'Name').fill('Agent Z');
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await isAt(page, '/app/calls');
    await admin.getByText('Agent Z').waitFor();
    expect(await page.getByRole('link', { name: /Integrations|Dashboard/ }).count()).toBe(0);
    await page.goto(`${server.url}/app/dashboard`);
    await page.getByText('Not open to your role').waitFor();
  });

  test('a link outlasts signing in, and signing out leaves nothing of the workspace behind', async () => {
    const contact = await team.admin.post('/contacts', { name: 'Customer Q', phones: ['+442079460777'] });
    const page = await browser.open(`${server.url}/app/contacts/${contact.id}`);
    await isAt(page, '/app/sign-in');
    await signIn(page, team.agent.email, PASSWORD);
    await isAt(page, `/app/contacts/${contact.id}`);
    const stored = () => page.evaluate('JSON.stringify(localStorage)');
    await expect.poll(stored).toContain('Customer Q');

    await page.getByRole('link', { name: 'Profile' }).click();
    await button(page, 'Sign out').click();
    await isAt(page, '/app/sign-in');
    await expect.poll(stored).not.toMatch(/Customer Q|example\.com|"token"/);
    await signIn(page, team.agent.email, PASSWORD);
    await isAt(page, '/app/calls');
    expect(browser.errors).toEqual([]);
  });

  test('a device that is signed out from another returns to Sign in', async () => {
    const page = await browser.signIn(server, { ...team.manager, password: PASSWORD });
    const { items } = await team.manager.get('/me/devices');
    await team.manager.delete(`/me/devices/${items.find((device) => !device.current).id}`);
    await page.getByText('This device was signed out').waitFor();
    await isAt(page, '/app/sign-in');
  });
});
