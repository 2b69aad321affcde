// Each control of a live call on the website, proved by what each end hears.
import { expect, it } from 'vitest';
import { CHROMIUM, pageHears, pageHearsNothing } from '../support/browser';
import { describeWith } from '../support/programs';
import { TONES } from '../support/tone';
import { button, numberField, sees, talks, useSoftphone } from './softphone';

describeWith(CHROMIUM, 'the controls of a call', () => {
  const atDesk = useSoftphone();

  it('mutes, holds and sends digits, and follows the agent around a phone', async () => {
    const { page, answered } = await atDesk({ width: 390 });
    const caller = await answered();

    await button(page, 'Mute').click();
    await Promise.all([caller.hearsNothing(), pageHears(page, TONES.caller)]);
    await button(page, 'Unmute').click();
    await talks(page, caller);

    await button(page, 'Hold').click();
    await Promise.all([caller.doesNotHear(TONES.agent), pageHearsNothing(page)]);
    await caller.hearsSound();
    await button(page, 'Resume').click();
    await talks(page, caller);

    await button(page, 'Keypad').click();
    for (const key of '19*#') await button(page, key).click();
    await caller.receives('19*#');

    await button(page, 'Minimise').click();
    await sees(page, 'In progress');
    await button(page, 'Return to call').click();
    await button(page, 'Hang up').click();
    await caller.ended();
  });

  it('gets back a transfer that is declined, and hands over after consulting', async () => {
    const { page, answered, app, b } = await atDesk();
    const colleague = await app(b);
    const caller = await answered();
    const choose = () => page.getByRole('dialog').getByText('Agent B').click();

    await button(page, 'Transfer').click();
    await choose();
    await colleague.decline();
    await sees(page, 'Nobody took your transfer');
    await button(page, 'Accept').click();
    await talks(page, caller);

    await button(page, 'Transfer').click();
    await page.getByRole('radio', { name: 'Talk first' }).click();
    await choose();
    await colleague.accept();
    await Promise.all([talks(page, colleague, TONES.colleague), caller.doesNotHear(TONES.agent)]);
    await button(page, 'Hand over').click();
    await Promise.all([caller.hears(TONES.colleague), colleague.hears(TONES.caller)]);
    await sees(page, 'Call transferred');
  });

  it('stops ringing in the other tab, and moves the call there', async () => {
    const { page, phone, number, a, signIn } = await atDesk();
    const other = await signIn(a);
    const caller = await phone().dial(number.e164);
    await button(other, 'Accept').waitFor();
    await button(page, 'Accept').click();
    await talks(page, caller);
    await sees(other, 'In another tab or device');
    expect(await button(other, 'Accept').count()).toBe(0);

    await button(other, 'Move here').click();
    await sees(page, 'In another tab or device');
    await talks(other, caller);
    caller.hangUp();
    await sees(other, 'They hung up');
    expect(
      await page
        .getByText(/Missed|They hung up/)
        .filter({ hasText: /call|hung/ })
        .count(),
    ).toBe(0);
  });

  it('verifies an own phone, moves a call to it and back, and calls out through it', async () => {
    const { page, phone, answered, server } = await atDesk({ path: '/app/own-phone' });
    const own = phone(TONES.other);
    await page.getByLabel('Own phone number').fill(own.number);
    await button(page, 'Verify by a call').click();
    const check = (await own.rings()).answer();
    await check.press(await page.getByText(/^\d{6}$/).innerText());
    await sees(page, 'Verified');
    check.hangUp();

    const caller = await answered();
    await button(page, 'Move to my phone').click();
    const moved = (await own.rings()).answer();
    await moved.press('1');
    await Promise.all([caller.hears(TONES.other), moved.hears(TONES.caller)]);
    await button(page, 'Move here').click();
    await talks(page, caller);
    caller.hangUp();

    const client = phone();
    await page.goto(`${server.url}/app/dialer?number=${encodeURIComponent(`tel:${client.number}`)}`);
    await expect.poll(() => numberField(page).inputValue()).toBe(client.number);
    await button(page, 'Call using my phone').click();
    const mine = (await own.rings()).answer();
    await mine.press('1');
    const theirs = (await client.rings()).answer();
    await Promise.all([theirs.hears(TONES.other), mine.hears(TONES.caller)]);
  });

  it('calls a colleague from the dialer', async () => {
    const { page, app, b } = await atDesk({ path: '/app/dialer' });
    const colleague = await app(b);
    await page.getByRole('button', { name: /Agent B/ }).click();
    await colleague.accept();
    await talks(page, colleague, TONES.colleague);
  });
});

describeWith(CHROMIUM, 'a browser that refuses the microphone', () => {
  const atDesk = useSoftphone({ browser: { microphone: false } });

  it('blocks the call, says why, and offers the own phone', async () => {
    const { page, phone, ownPhone, a } = await atDesk({ path: '/app/dialer' });
    const own = await ownPhone(a);
    const client = phone();
    await button(page, 'Call using my phone').waitFor();
    await numberField(page).fill(client.number);
    await button(page, 'Call').click();
    await sees(page, 'The microphone is blocked');
    expect(client.calls).toEqual([]);
    await button(page.getByRole('dialog'), 'Call using my phone').click();
    const mine = (await own.rings()).answer();
    await mine.press('1');
    const theirs = (await client.rings()).answer();
    await Promise.all([theirs.hears(TONES.other), mine.hears(TONES.caller)]);
  });
});
