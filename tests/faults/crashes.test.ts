// What becomes of live calls when a process dies or is told to stop.
import { expect, test } from 'vitest';
import { audioFile } from '@/server/calls/audio-files';
import { wavSeconds } from '@/server/media/wav';
import { scratchFolder } from '../support/launch';
import { TONES } from '../support/tone';
import { oneServer } from './business';

const timeout = 120_000;

test('after kill -9, calls at every stage are hung up and closed, and their audio plays', { timeout }, async () => {
  const RECORDINGS_DIR = scratchFolder('recordings');
  const { server, admin, manager, a, b, phone, app, talking, logged, tonesIn } = await oneServer(
    { RECORDINGS_DIR },
    { recording: true },
  );
  const newest = async () => (await admin.get('/calls')).items[0];
  await b.patch('/me', { status: 'offline' });
  const leaving = await phone().dial(b.number.e164);
  await leaving.answered();
  await expect.poll(newest).toBeDefined();
  const messageId = (await newest()).id;
  const { id, caller } = await talking(a);
  await expect
    .poll(() => wavSeconds(audioFile(RECORDINGS_DIR, 'voicemail', messageId)).catch(() => 0), { timeout: 30_000 })
    .toBeGreaterThan(2);

  await expect.poll(() => wavSeconds(audioFile(RECORDINGS_DIR, 'recording', id)).catch(() => 0)).toBeGreaterThan(2);

  await b.patch('/me', { status: 'available' });
  const ringingApp = await app(b);
  const ringing = await phone().dial(b.number.e164);
  const ringingId = (await ringingApp.rings()).id;
  await admin.patch(`/numbers/${a.number.id}`, { assignees: [a.id, manager.id, admin.id] });
  const customer = phone();
  const placed = await (await app(manager)).call(a.number, customer.number);
  const dialled = await customer.rings();
  // The journal writes in order, so it has the calls above once it has a later one.
  await logged((await admin.post('/calls', { numberId: a.number.id, remote: phone().number })).id, {
    direction: 'outbound',
  });

  await server.kill('the parent');
  const killedAt = Date.now();
  await server.start();
  await Promise.all([caller, leaving, ringing, dialled].map((call) => call.ended()));

  const closed = await logged(id, { state: 'completed', ending: 'server_stopped' });
  const endedAt = Date.parse(closed.timeline.at(-1).at);
  expect(endedAt).toBeLessThanOrEqual(killedAt);
  expect(endedAt).toBeGreaterThan(killedAt - 8000);
  expect(Math.abs(closed.durationSec - (endedAt - Date.parse(closed.answeredAt)) / 1000)).toBeLessThanOrEqual(1);
  expect(await tonesIn(id, 'recording')).toEqual([TONES.caller, TONES.agent]);
  await logged(messageId, { state: 'voicemail' });
  expect(await tonesIn(messageId, 'voicemail')).toEqual([TONES.caller]);
  await logged(ringingId, { state: 'missed', ending: 'server_stopped' });
  await logged(placed.id, { state: 'failed', ending: 'server_stopped' });
  await talking(a);
});

test('SIGTERM refuses new calls, lets a live one finish, and then exits', { timeout }, async () => {
  const { server, a, b, phone, talking, logged } = await oneServer();
  const { id, caller, heard } = await talking(a);
  // To the whole group, as a terminal or a service manager sends it.
  process.kill(-server.process.pid, 'SIGTERM');
  await server.says('Stopping');
  const late = await phone().dial(b.number.e164);
  await late.ended();
  expect(late.status).toBe(503);
  const refusal = await b.send('POST', '/calls', { numberId: b.number.id, remote: phone().number });
  expect(refusal.body.error.code).toBe('server_stopping');
  await heard();
  caller.hangUp();
  expect(await server.process.exited).toBe(0);
  await server.start();
  await logged(id, { state: 'completed', ending: 'remote_hung_up' });
});

test('a call that outlasts DRAIN_SECONDS is hung up at both ends and logged', { timeout }, async () => {
  const { server, a, talking, logged } = await oneServer({ DRAIN_SECONDS: '1' });
  const { id, caller, agentApp } = await talking(a);
  server.process.signal('SIGTERM');
  await caller.ended();
  expect((await agentApp.reaches('ended')).outcome).toMatchObject({ how: 'server_stopped' });
  expect(await server.process.exited).toBe(0);
  await server.start();
  await logged(id, { state: 'completed', ending: 'server_stopped' });
});
