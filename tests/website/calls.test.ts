// Placing, answering and logging calls on the website, with a tone heard at each end.
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { readNumber, showNumber } from '@/shared/phone';
import { skippingClock } from '../support/skipping-clock';
import { CHROMIUM, pageHearsSound } from '../support/browser';
import { describeWith } from '../support/programs';
import { buyNumber } from '../support/test-app';
import { allowNotifications, button, notifications, numberField, sees, talks, useSoftphone } from './softphone';

const local = (e164) => e164.replace('+44', '0');

describeWith(CHROMIUM, 'calls on the website', () => {
  const clock = skippingClock();
  const atDesk = useSoftphone({ server: { clock } });

  it('acceptance check 3: an outside call rings, connects, and is logged with its duration', async () => {
    const { page, phone, number, logged } = await atDesk({ width: 390 });
    const caller = await phone().dial(number.e164);
    await sees(page, showNumber(number.e164));
    expect(await page.title()).toContain(`${showNumber(caller.from)} is calling`);

    // Audio is connected while it rings, and still nothing of the microphone leaves.
    await expect.poll(() => page.evaluate(`testConnections.some((c) => c.connectionState === 'connected')`)).toBe(true);
    expect(await page.evaluate(`testConnections.some((c) => c.getSenders()[0]?.track)`)).toBe(false);
    expect(caller.isAnswered).toBe(false);

    await button(page, 'Accept').click();
    await caller.answered();
    const from = Date.now();
    await talks(page, caller);
    await sleep(1000);
    caller.hangUp();
    const seconds = (Date.now() - from) / 1000;
    const call = await logged({ direction: 'inbound', state: 'completed', remote: caller.from });
    expect(Math.abs(call.durationSec - seconds)).toBeLessThan(2);

    await sees(page, 'They hung up');
    await button(page, 'Skip').click();
    await sees(page, `Inbound · 0:${String(call.durationSec).padStart(2, '0')}`);
    expect(await page.title()).not.toContain('calling');
    expect(await page.evaluate(`testConnections.every((c) => c.signalingState === 'closed')`)).toBe(true);
  });

  it('acceptance check 5: the outside phone shows the business number chosen as caller ID', async () => {
    const { page, phone, admin, a } = await atDesk({ path: '/app/dialer' });
    const chosen = await buyNumber(admin, { assignees: [a.id] }, { country: 'FR' });
    const client = phone();
    await numberField(page).fill(local(client.number));
    await page.getByRole('combobox', { name: /^Caller ID: \+44/ }).click();
    await page.getByRole('dialog').getByText(showNumber(chosen.e164)).click();
    await page.getByRole('button', { name: 'Call' }).click();

    const call = await client.rings();
    expect(call.from).toBe(chosen.e164);
    await pageHearsSound(page);
    await talks(page, call.answer());
    await button(page, 'Hang up').click();
    await call.ended();
  });

  it('acceptance check 7: four stars show in Call detail, and the note in the contact’s timeline', async () => {
    const { page, phone, number, a, logged, server } = await atDesk();
    const client = phone();
    const contact = await a.post('/contacts', { name: 'Client A', phones: [client.number] });
    const first = await client.dial(number.e164);
    await sees(page, 'Client A');
    await button(page, 'Accept').click();
    await talks(page, first);
    await page.getByRole('textbox', { name: 'Note' }).fill('Wants a quote by Friday.');
    await button(page, 'Hang up').click();
    await page.getByRole('radio', { name: '4 stars' }).click();
    const { id } = await logged({ state: 'completed' });

    // Neither another call nor a reload loses what was written.
    const second = await phone().dial(number.e164);
    await button(page, 'Accept').waitFor();
    second.hangUp();
    await page.reload();
    await button(page, 'Finish').click();
    await button(page, 'Save').click();
    await expect.poll(async () => (await a.get(`/calls/${id}`)).rating).toBe(4);

    await page.goto(`${server.url}/app/calls/${id}`);
    await expect.poll(() => page.getByRole('img', { name: '4 stars' }).count()).toBe(2);
    await sees(page, 'Agent A took the call in the app');
    await page.goto(`${server.url}/app/contacts/${contact.id}`);
    await sees(page, 'Wants a quote by Friday.');
  });

  it('words each failure differently, and never blocks the next call', async () => {
    const { page, phone } = await atDesk({ path: '/app/dialer', width: 390 });
    await numberField(page).fill('0123');
    await button(page, 'Call').click();
    await page
      .getByRole('alert')
      .filter({ hasText: readNumber('0123', 'GB').problem })
      .waitFor();
    for (const [status, words] of [
      [486, 'Line busy'],
      [404, 'Number not in service'],
      [500, 'The carrier could not connect the call'],
    ] as const) {
      await numberField(page).fill(phone().whenCalled((call) => call.refuse(status)).number);
      await button(page, 'Call').click();
      await sees(page, words);
    }
    await numberField(page).fill('999');
    await button(page, 'Call').click();
    await sees(page, 'Dial 999 from a mobile or desk phone now');
  });

  it('makes and takes calls by keyboard alone', async () => {
    const { page, phone, number } = await atDesk();
    const client = phone().whenCalled((call) => call.answer());
    await sees(page, 'No calls yet');
    await page.keyboard.press('Alt+n');
    await numberField(page).waitFor();
    await page.keyboard.type(`${local(client.number)}\n`);
    const call = await client.rings();
    await talks(page, call);
    await page.keyboard.type('42#');
    await call.receives('42#');
    await page.keyboard.press('Alt+x');
    await call.ended();

    const caller = await client.dial(number.e164);
    await button(page, 'Accept').waitFor();
    await page.keyboard.press('Alt+a');
    await talks(page, caller);
  });

  it('tests the audio with an echo, and says what it found', async () => {
    const { page } = await atDesk({ path: '/app/audio' });
    await button(page, 'Test my audio').click();
    await sees(page, 'Audio reaches the server and comes back.');
    await sees(page, 'It picks up sound.');
  });

  // Last, since it moves the server's clock.
  it('acceptance check 6: a call that rings for 60 s is shown as missed, with a notification', async () => {
    const { page, phone, number, logged } = await atDesk();
    await allowNotifications(page);
    await sees(page, 'No calls yet');
    const client = phone();
    const caller = await client.dial(number.e164);
    await button(page, 'Accept').waitFor();
    clock.skip(60);
    await logged({ state: 'missed' });
    await sees(page, `Missed call from ${showNumber(client.number)}`);
    await expect.poll(() => notifications(page)).toMatchObject([{ title: 'Missed call' }]);
    expect(await button(page, 'Accept').count()).toBe(0);

    // The message can be played and sought, and the call returned.
    await caller.hearsPrompt('voicemail');
    await sleep(11_000);
    caller.hangUp();
    await logged({ state: 'voicemail' });
    await button(page, 'View').click();
    await button(page, 'Play voicemail').click();
    await sees(page, 'Heard by Agent A');
    const position = async () => Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
    await expect.poll(position).toBeGreaterThan(0);
    await button(page, 'Pause voicemail').click();
    await page.getByRole('slider').press('ArrowLeft');
    await expect.poll(position).toBe(0);

    await button(page, 'Call back').click();
    await talks(page, (await client.rings()).answer());
  });
});
