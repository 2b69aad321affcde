import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { readWav } from '@/server/media/wav';
import { hasTone, TONES } from '../support/tone';
import { office, talk, sharedServer } from './office';

const shared = sharedServer();
const open = (context, settings = {}) => office(shared.server, settings, context.onTestFinished);

async function download(member, path) {
  const response = await fetch(shared.server.url + path, { headers: { authorization: `Bearer ${member.token}` } });
  return readWav(Buffer.from(await response.arrayBuffer()));
}

describe.concurrent('calls in the app', () => {
  test('an inbound call rings with its contact, carries audio both ways and is logged', async (context) => {
    const { a, app, phone, number, logged, manager } = await open(context);
    const [agentApp, customer] = [await app(a), phone()];
    const contact = await a.post('/contacts', { name: 'Customer One', phones: [customer.number] });
    const caller = await customer.dial(number.e164);
    await agentApp.reaches(({ phase, contact }) => phase === 'ringing' && contact?.name === 'Customer One');
    await caller.ringing();
    expect(caller.isAnswered).toBe(false);
    await agentApp.accept();
    await talk(caller, TONES.caller, agentApp, TONES.agent);
    expect((await manager.get('/members')).items.find(({ id }) => id === a.id).status).toBe('on_call');
    await sleep(1000);
    caller.hangUp();
    expect((await agentApp.reaches('ended')).outcome).toMatchObject({ how: 'remote_hung_up', talked: true });
    const call = await logged({
      state: 'completed',
      direction: 'inbound',
      leg: 'app',
      memberId: a.id,
      contactId: contact.id,
    });
    expect(call.durationSec).toBe(Math.round((Date.parse(call.endedAt) - Date.parse(call.answeredAt)) / 1000));
    expect(call.durationSec).toBeGreaterThanOrEqual(1);
    expect(call.timeline.map(({ type }) => type)).toEqual([
      'started',
      'rung',
      'acknowledged',
      'answered',
      'connected',
      'leg_ended',
      'ended',
    ]);
    expect((await a.get('/me')).status).toBe('available');
  });

  test('an outbound call shows the business number, plays early media and passes digits', async (context) => {
    const { a, app, phone, number } = await open(context);
    const [agentApp, customer] = [await app(a), phone().whenCalled((call) => call.playEarly())];
    const { id } = await agentApp.call(number, `0${customer.number.slice(3)}`);
    const callee = await customer.rings();
    expect(callee.from).toBe(number.e164);
    await agentApp.hears(TONES.caller);
    expect((await a.get(`/calls/${id}`)).state).toBe('ringing');
    callee.answer();
    await talk(callee, TONES.caller, agentApp, TONES.agent);
    for (const key of ['one', 'one', 'two']) await agentApp.act('dtmf', { digits: key === 'one' ? '12' : '#', key });
    await callee.receives('#');
    expect(callee.digits).toBe('12#');
    await agentApp.hangUp();
    await agentApp.act('hangup');
    expect(await callee.ended()).toBe('hung_up');
    expect(await a.get(`/calls/${id}`)).toMatchObject({
      state: 'completed',
      direction: 'outbound',
      remote: customer.number,
    });
  });

  test('mute and hold are heard as such, and audio returns after 20 hold cycles', async (context) => {
    const { agentApp, caller } = await (await open(context)).talking();
    await agentApp.act('mute');
    await Promise.all([caller.hearsNothing(), agentApp.hears(TONES.caller)]);
    await agentApp.act('mute', { on: false });
    await agentApp.act('hold');
    await Promise.all([caller.doesNotHear(TONES.agent), caller.hearsSound(), agentApp.hearsNothing()]);
    for (let cycle = 0; cycle < 40; cycle++) {
      await agentApp.act('hold', { on: cycle % 2 === 0 });
      await sleep(30);
    }
    await talk(caller, TONES.caller, agentApp, TONES.agent);
  });

  test('of two members who accept together, one is connected and the other is told', async (context) => {
    const { a, b, app, phone, number, logged } = await open(context, { both: true });
    const apps = [await app(a), await app(b), await app(a)];
    const caller = await phone().dial(number.e164);
    await Promise.all(apps.map((one) => one.rings()));
    await Promise.allSettled(apps.slice(0, 2).map((one) => one.act('answer', { clientId: one.clientId })));
    const { memberId } = await logged({ state: 'in_progress' });
    const [winner, loser] = memberId === a.id ? apps : [apps[1], apps[0]];
    await talk(caller, TONES.caller, winner, memberId === a.id ? TONES.agent : TONES.colleague);
    expect((await loser.reaches('ended')).outcome.how).toBe('answered_elsewhere');
    await apps[2].reaches(({ phase }) => phase !== 'ringing');
    expect(apps.flatMap(({ socket }) => socket.events).filter(({ type }) => type === 'call.missed')).toEqual([]);
  });

  test('callers wait for a busy member, who is then rung for the oldest', async (context) => {
    const { talking, phone, number } = await open(context);
    const { agentApp } = await talking();
    const [older, newer] = [phone(TONES.other), phone()];
    const waiting = await (await older.dial(number.e164)).ringing();
    await (await newer.dial(number.e164)).ringing();
    await agentApp.act('hangup');
    expect((await agentApp.accept()).remote).toBe(older.number);
    await talk(waiting, TONES.other, agentApp, TONES.agent);
  });

  test('round-robin really rotates', async (context) => {
    const { a, b, app, phone, number } = await open(context, { both: true, ringStrategy: 'round_robin' });
    const apps = [await app(a), await app(b)];
    for (const turn of [0, 1, 0]) {
      const caller = await phone().dial(number.e164);
      await apps[turn].accept();
      await talk(caller, TONES.caller, apps[turn], turn ? TONES.colleague : TONES.agent);
      await apps[turn].hangUp();
    }
  });

  test('a blind transfer connects the colleague', async (context) => {
    const { talking, b, app, logged } = await open(context);
    const [{ agentApp, caller }, colleague] = [await talking(), await app(b)];
    await agentApp.act('transfer', { memberId: b.id });
    await caller.doesNotHear(TONES.agent);
    await colleague.accept();
    await talk(caller, TONES.caller, colleague, TONES.colleague);
    expect((await agentApp.reaches('ended')).outcome.how).toBe('transferred');
    await colleague.hangUp();
    await logged({ state: 'completed', memberId: b.id });
  });

  test('a declined transfer comes back, and one after consulting keeps the caller out', async (context) => {
    const { talking, b, app } = await open(context);
    const [{ agentApp, caller }, colleague] = [await talking(), await app(b)];
    await agentApp.act('transfer', { memberId: b.id });
    await colleague.decline();
    await agentApp.accept();
    await talk(caller, TONES.caller, agentApp, TONES.agent);
    await agentApp.act('transfer', { memberId: b.id, consult: true });
    await colleague.accept();
    await talk(agentApp, TONES.agent, colleague, TONES.colleague);
    await Promise.all([caller.doesNotHear(TONES.agent), caller.doesNotHear(TONES.colleague)]);
    await agentApp.act('complete_transfer');
    await talk(caller, TONES.caller, colleague, TONES.colleague);
  });

  test('a call survives a dead path and a dropped socket, and moves to another device', async (context) => {
    const { talking, a, app, logged } = await open(context);
    const { agentApp, caller, id } = await talking();
    agentApp.loseAudio();
    agentApp.loseSocket();
    await caller.hearsNothing();
    await agentApp.connect();
    await agentApp.reaches('reconnecting');
    await agentApp.recoverAudio();
    await talk(caller, TONES.caller, agentApp, TONES.agent);
    const laptop = await app(a, { tone: TONES.other });
    await laptop.takeOver();
    await talk(caller, TONES.caller, laptop, TONES.other);
    await logged({ id, state: 'in_progress' });
  });

  test('colleagues talk without the trunk', async (context) => {
    const { a, b, app } = await open(context);
    const [one, other] = [await app(a), await app(b)];
    const call = await one.place('POST /calls/colleague', { memberId: b.id });
    await other.accept();
    await talk(one, TONES.agent, other, TONES.colleague);
    await other.hangUp();
    expect(await b.get(`/calls/${call.id}`)).toMatchObject({ state: 'completed', providerCallId: '' });
  });

  test('a recorded call is announced first, and its file holds both sides', async (context) => {
    const { talking, a, logged } = await open(context, { recording: true });
    const { agentApp, caller } = await talking();
    await caller.hearsPrompt('recorded');
    await sleep(600);
    await agentApp.hangUp();
    const audio = await download(a, (await logged({ state: 'completed' })).recordingUrl);
    expect([hasTone(audio, TONES.caller), hasTone(audio, TONES.agent)]).toEqual([true, true]);
  });

  test("a caller hears the number's own greeting and leaves a message", async (context) => {
    const { admin, a, app, phone, number, logged } = await open(context);
    const recorder = await app(admin, { tone: TONES.other });
    await recorder.place('POST /calls/greeting', { numberId: number.id });
    await recorder.reaches(({ recording }) => recording);
    await sleep(1500);
    await recorder.hangUp();
    await a.patch('/me', { status: 'away' });
    const caller = await phone().dial(number.e164);
    await caller.hears(TONES.other);
    await logged({ state: 'missed', ending: 'nobody_available' });
    await caller.hearsNothing();
    await sleep(3000);
    caller.hangUp();
    const call = await logged({ state: 'voicemail' });
    expect(hasTone(await download(a, call.voicemailUrl), TONES.caller)).toBe(true);
  });

  test('a withheld caller rings as such, and the echo test plays the member back', async (context) => {
    const { a, app, phone, number, admin } = await open(context);
    const agentApp = await app(a);
    await agentApp.place('POST /calls/echo');
    await agentApp.hears(TONES.agent);
    await agentApp.hangUp();
    expect((await admin.get('/calls')).items).toEqual([]);
    const caller = await phone().dial(number.e164, { withheld: true });
    expect(await agentApp.accept()).toMatchObject({ remote: null, contact: null });
    await talk(caller, TONES.caller, agentApp, TONES.agent);
  });

  test.for([
    [486, 'busy', 'missed'],
    [404, 'invalid_number', 'failed'],
    [500, 'carrier_failure', 'failed'],
  ])('a %i from the far end reads as %s', async ([status, how, state], context) => {
    const { a, app, phone, number, logged } = await open(context);
    const agentApp = await app(a);
    await agentApp.call(number, phone().whenCalled((call) => call.refuse(status)).number);
    expect((await agentApp.reaches('ended')).outcome.how).toBe(how);
    await logged({ state, ending: how, durationSec: 0 });
  });

  test('bad requests are refused with their cause, and Admins hear of an emergency number', async (context) => {
    const { a, b, admin, number, talking } = await open(context);
    const refusal = async (member, body) =>
      (await member.send('POST', '/calls', { numberId: number.id, ...body })).body.error.code;
    const watching = await admin.connect();
    expect(await refusal(a, { remote: '12' })).toBe('invalid_input');
    expect(await refusal(b, { remote: '+449098790000' })).toBe('destination_blocked');
    expect(await refusal(b, { remote: '+447700900001' })).toBe('forbidden');
    expect(await refusal(a, { remote: '999' })).toBe('emergency_unavailable');
    expect((await watching.next('emergency')).text).toContain('Agent A dialled the emergency number 999');
    const { id } = await talking();
    expect(await refusal(a, { remote: '+447700900001' })).toBe('member_busy');
    expect((await b.send('POST', `/calls/${id}/actions`, { action: 'hangup' })).status).toBe(403);
    const stranger = (await shared.server.team({ agents: 0 })).admin;
    expect((await stranger.send('POST', `/calls/${id}/actions`, { action: 'hangup' })).status).toBe(404);
  });
});
