import { describe, expect, test } from 'vitest';
import { outsidePhone } from '../support/outside-phone';
import { TONES } from '../support/tone';
import { eventually, office, talk, sharedServer } from './office';

describe.concurrent("the operator's and the Admin's limits", () => {
  const shared = sharedServer({ FORWARD_CALLER_ID: 'caller', EMERGENCY_COUNTRIES: 'gb' });
  const open = (context, settings = {}) => office(shared.server, settings, context.onTestFinished);

  test(
    'in real time, the phone rings after 20 s and the call is missed after 60 s',
    { timeout: 120_000 },
    async (context) => {
      const { a, app, ownPhone, phone, number, logged } = await open(context);
      const [own, agentApp] = [await ownPhone(a), await app(a)];
      const caller = await phone().dial(number.e164);
      expect((await own.rings(40_000)).from).toBe(caller.from);
      await caller.answered(70_000);
      await caller.hearsPrompt('voicemail');
      await agentApp.socket.next('call.missed');
      const { timeline } = await logged({ state: 'missed', ending: 'no_answer' });
      const after = (step) => Date.parse(timeline.find(step).at) - Date.parse(timeline[0].at);
      expect(after(({ leg }) => leg === 'phone')).toBeGreaterThanOrEqual(20_000);
      expect(after(({ type }) => type === 'voicemail')).toBeGreaterThanOrEqual(60_000);
    },
  );

  test('a full cap stops dialling and forwarding, but never an emergency call', async (context) => {
    const { a, b, admin, manager, app, ownPhone, phone, number, logged } = await open(context, {
      both: true,
      forwardMode: 'phone',
    });
    const own = await ownPhone(b);
    await admin.patch('/dialling-policy', { concurrentCalls: 1 });
    const [agentApp, customer] = [await app(a), phone()];
    await agentApp.call(number, customer.number);
    await talk((await customer.rings()).answer(), TONES.caller, agentApp, TONES.agent);
    expect((await b.send('POST', '/calls', { numberId: number.id, remote: phone().number })).body.error.code).toBe(
      'cap_reached',
    );

    const caller = await phone().dial(number.e164);
    await caller.ringing();
    await eventually(() => expect(shared.server.calls.liveFor(b.id)).toEqual([]));
    caller.hangUp();
    const { timeline } = await logged({ direction: 'inbound', state: 'missed' });
    expect(timeline).toContainEqual(expect.objectContaining({ memberId: b.id, leg: 'phone', how: 'blocked' }));
    expect(own.calls).toHaveLength(1);

    const [control, managerApp] = [outsidePhone(shared.server, '999'), await app(manager, { tone: TONES.other })];
    context.onTestFinished(control.close);
    await managerApp.call(number, '999');
    await talk((await control.rings()).answer(), TONES.caller, managerApp, TONES.other);
    expect(shared.server.letters.findLast(({ to }) => to === admin.email).text).toContain('sent to the carrier');
  });

  test('an emergency call is rescued to the own phone whatever the policy', async (context) => {
    const { a, admin, app, ownPhone, number } = await open(context);
    const [own, agentApp, control] = [await ownPhone(a), await app(a), outsidePhone(shared.server, '112')];
    context.onTestFinished(control.close);
    await admin.patch('/dialling-policy', { countries: ['FR'] });
    const byPhone = await a.send('POST', '/calls', { numberId: number.id, remote: '112', leg: 'phone' });
    expect(byPhone.body.error.code).toBe('emergency_unavailable');
    await agentApp.call(number, '112');
    const operator = (await control.rings()).answer();
    await talk(operator, TONES.caller, agentApp, TONES.agent);
    agentApp.loseAudio();
    const leg = (await own.rings()).answer();
    await leg.press('1');
    await talk(operator, TONES.caller, leg, TONES.other);
  });
});
