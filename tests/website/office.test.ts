// Numbers, contacts and the dashboard on the website.
import { expect, it, onTestFinished } from 'vitest';
import { showNumber } from '@/shared/phone';
import { CHROMIUM } from '../support/browser';
import { CALLER, takenCall } from '../support/history';
import { describeWith } from '../support/programs';
import { openApp } from '../support/test-app';
import { TONES } from '../support/tone';
import { button, sees, useOffice } from './office-pages';

describeWith(CHROMIUM, 'the office on the website', () => {
  const openOffice = useOffice();

  it('acceptance check 2: a new workspace has no numbers, and a UK local number is bought and listed as active', async () => {
    const { server, visit } = await openOffice();
    const { admin } = await server.team({ agents: 0, country: 'US' });
    const page = await visit(admin, 'numbers', 390);
    await sees(page, 'No numbers yet');
    await button(page, 'Buy').click();
    await button(page, 'Country: United States').click();
    await page.getByRole('textbox', { name: 'Search' }).fill('uk');
    await page.getByRole('button', { name: /^United Kingdom/ }).click();
    await page
      .getByRole('button', { name: /^Buy \+44/ })
      .first()
      .click();
    await button(page, 'Buy number').click();
    await sees(page, 'Number settings');
    await button(page, 'Back').click();
    const [number] = (await admin.get('/numbers')).items;
    expect(number).toMatchObject({ country: 'GB', type: 'local' });
    await page
      .getByRole('button')
      .filter({ hasText: showNumber(number.e164) })
      .filter({ hasText: 'Active' })
      .waitFor();
  });

  it('tells the buyer when the carrier refuses', async () => {
    const { server, admin, visit } = await openOffice();
    server.sandbox.setSwitch('refusePurchases', true);
    onTestFinished(() => server.sandbox.setSwitch('refusePurchases', false));
    const page = await visit(admin, 'numbers/buy');
    await page
      .getByRole('button', { name: /^Buy \+44/ })
      .first()
      .click();
    await button(page, 'Buy number').click();
    await button(page, 'Buy another').waitFor();
    await sees(page, (await admin.get('/numbers?state=all')).items.at(-1).error);
  });

  it("saves each of a number's settings, and releases it after asking", async () => {
    const { admin, a, number, visit } = await openOffice();
    await a.patch('/me', { forwardMode: 'app' });
    const page = await visit(admin, `numbers/${number.id}`);
    const saved = (settings) => expect.poll(() => admin.get(`/numbers/${number.id}`)).toMatchObject(settings);
    await sees(page, 'Nobody can be reached, so');
    await button(page, 'Clear the override of Agent A').click();
    await expect.poll(async () => (await a.get('/me')).forwardMode).toBeNull();

    await page.getByRole('textbox', { name: 'Label' }).fill('Sales');
    await page.getByRole('radio', { name: 'Round-robin' }).click();
    await page.getByRole('radio', { name: 'Phone only' }).click();
    await page.getByRole('switch', { name: /Record calls/ }).click();
    await saved({ label: 'Sales', ringStrategy: 'round_robin', forwardMode: 'phone', recording: true });

    await button(page, 'Assign a member').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Admin/ })
      .click();
    await button(page, 'Remove Agent A').click();
    await expect.poll(async () => (await admin.get(`/numbers/${number.id}`)).assignees).toContain(admin.id);
    await expect.poll(async () => (await a.get('/numbers')).items).toEqual([]);

    await page.getByRole('switch', { name: 'Always open' }).click();
    await page.getByRole('checkbox', { name: 'Monday' }).click();
    await page.getByLabel('Friday closes').fill('13:30');
    await button(page, 'Save hours').click();
    await sees(page, 'Tue–Thu 09:00–17:00, Fri 09:00–13:30');

    await button(page, 'Release number').click();
    await button(page, 'Cancel').click();
    await saved({ state: 'active' });
    await button(page, 'Release number').click();
    await button(page, 'Release').click();
    await saved({ state: 'released' });
  });

  it('lets an Admin change the dialling limits', async () => {
    const { admin, visit } = await openOffice();
    const page = await visit(admin, 'dialling');
    const cap = page.getByRole('textbox', { name: 'Minutes a day' });
    await cap.fill('90000');
    await button(page, 'Save').click();
    await sees(page, 'allows at most 50000');
    await cap.fill('1,200');
    await button(page, 'Save').click();
    await page.getByRole('button', { name: /^58 countries allowed/ }).click();
    await page.getByRole('textbox', { name: 'Search countries' }).fill('india');
    await page.getByRole('switch', { name: /^India/ }).click();
    await expect
      .poll(async () => (await admin.get('/dialling-policy')).policy)
      .toMatchObject({ dailyMinutes: 1200, countries: expect.arrayContaining(['GB', 'IN']) });
  });

  it('acceptance check 10: the dashboard shows an agent as on call within 5 s', async () => {
    const { manager, a, number, phone, visit } = await openOffice();
    const app = await openApp(a);
    onTestFinished(() => app.close());
    const page = await visit(manager, 'dashboard');
    const row = page.getByRole('button').filter({ hasText: 'Agent A' });
    await row.getByText('Available').waitFor();
    const caller = await phone().dial(number.e164);
    await app.accept();
    await row.getByText('On call').waitFor({ timeout: 5000 });
    await Promise.all([caller.hears(TONES.agent), app.hears(TONES.caller)]);
    await app.hangUp();
    await page.getByRole('group', { name: 'Calls: 1' }).waitFor();
    await row.click();
    await sees(page, showNumber(caller.from));
  });

  it('acceptance check 11: an Agent is offered neither Buy nor Release', async () => {
    const { a, number, visit } = await openOffice();
    const page = await visit(a, 'numbers');
    await page
      .getByRole('button')
      .filter({ hasText: showNumber(number.e164) })
      .click();
    await sees(page, 'Standard greeting');
    expect(await page.getByRole('button', { name: /buy|release/i }).count()).toBe(0);
    expect(await page.getByRole('switch').count()).toBe(0);
  });

  it('saves a caller as a contact, with their history, and takes notes and changes', async () => {
    const { server, a, number, visit } = await openOffice();
    await server.callLog.store([takenCall(number, a)]);
    const page = await visit(a, `contacts/new?phone=${encodeURIComponent(CALLER)}`, 390);
    await button(page, 'Save').click();
    await sees(page, 'Enter a name.');
    await page.getByRole('textbox', { name: 'Name' }).fill('Customer A');
    await button(page, 'Save').click();
    await sees(page, 'Inbound call');
    await page.getByRole('textbox', { name: 'Note' }).fill('Prefers mornings');
    await button(page, 'Add note').click();
    await sees(page, 'Note by Agent A');
    await button(page, 'Edit').click();
    await page.getByRole('radio', { name: 'Customer' }).click();
    await page.getByRole('textbox', { name: 'Tags' }).fill('VIP, Wholesale');
    await button(page, 'Save').click();
    await expect
      .poll(async () => (await a.get('/contacts')).items)
      .toMatchObject([{ name: 'Customer A', phones: [CALLER], stage: 'customer', tags: ['VIP', 'Wholesale'] }]);
  });

  it("acceptance check 12: a deleted contact's calls stay in the log under the raw number", async () => {
    const { server, a, number, visit } = await openOffice();
    await a.post('/contacts', { name: 'Customer A', phones: [CALLER] });
    await server.callLog.store([takenCall(number, a)]);
    const page = await visit(a, 'calls');
    await sees(page, 'Customer A');
    await page.getByText('Contacts', { exact: true }).first().click();
    await page.getByRole('textbox', { name: 'Search contacts' }).fill('07700 900');
    await page.getByRole('button', { name: /^Customer A Lead/ }).click();
    await button(page, 'Delete contact').click();
    await button(page, 'Delete').click();
    await sees(page, 'Contact deleted');
    await page.getByText('Calls', { exact: true }).first().click();
    await sees(page, showNumber(CALLER));
    expect(await page.getByText('Customer A').filter({ visible: true }).count()).toBe(0);
  });
});
