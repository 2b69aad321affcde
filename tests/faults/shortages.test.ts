// A server that is short of something: its database, its disk, its carrier or room for calls.
import { spawnSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { talk } from '../calls/office';
import { scratchFolder } from '../support/launch';
import { POSTGRES } from '../support/postgres';
import { describeWith } from '../support/programs';
import { newPostgres } from '../support/server-process';
import { TONES } from '../support/tone';
import { oneServer } from './business';

const timeout = 120_000;

describeWith(POSTGRES, 'while PostgreSQL is down', () => {
  test('calls go on, arrive and are placed, and all are logged afterwards', { timeout }, async () => {
    const postgres = await newPostgres();
    const { admin, a, b, phone, talking, logged } = await oneServer({ DATABASE_URL: postgres.url });
    const before = await talking(a);
    await postgres.stop();
    expect((await admin.send('POST', '/contacts', { name: 'Customer' })).body.error.code).toBe('database_away');

    const during = await talking(b);
    await during.agentApp.hangUp();
    const customer = phone();
    const placed = await during.agentApp.call(b.number, customer.number);
    await talk((await customer.rings()).answer(), TONES.caller, during.agentApp, TONES.agent);
    await during.agentApp.hangUp();
    await before.heard();

    await postgres.start();
    for (const { id } of [during, placed]) await logged(id, { state: 'completed' });
    await before.heard();
    await before.agentApp.hangUp();
    await logged(before.id, { state: 'completed' });
    expect((await admin.get('/calls')).items).toHaveLength(3);
  });
});

const onSmallDisk = (folder: string) => [
  'unshare',
  '-rm',
  'sh',
  '-c',
  'mount -t tmpfs -o size=96m disk "$0" && exec "$@"',
  folder,
];

test('a full disk is named, stops the recording and not the call, and loses nothing', { timeout }, async ({ skip }) => {
  const DATA_DIR = scratchFolder('small-disk');
  const [unshare, ...args] = onSmallDisk(DATA_DIR);
  skip(spawnSync(unshare!, [...args, 'true']).status !== 0, 'This user may not make a mount namespace');
  const { server, admin, a, talking, logged } = await oneServer(
    { DATA_DIR },
    { recording: true },
    onSmallDisk(DATA_DIR),
  );
  const { id, agentApp, heard } = await talking(a);
  const filler = `/proc/${server.process.pid}/root${DATA_DIR}/filler`;
  expect(() => writeFileSync(filler, Buffer.alloc(96 << 20))).toThrow('ENOSPC');

  const save = () => admin.send('POST', '/contacts', { name: 'Customer' });
  const saved: string[] = [];
  let answer = await save();
  for (; answer.status === 201; answer = await save()) saved.push(answer.body.id);
  expect(answer).toMatchObject({ status: 503, body: { error: { code: 'disk_full' } } });
  await agentApp.reaches(({ notice }) => JSON.stringify(notice).includes('recording_failed'));
  await heard();
  await agentApp.hangUp();

  rmSync(filler);
  await logged(id, { state: 'completed' });
  expect((await save()).status).toBe(201);
  for (const contactId of saved) expect((await admin.get(`/contacts/${contactId}`)).name).toBe('Customer');
});

test('a call on a dead trunk fails, and the carrier is named as the cause', { timeout }, async () => {
  const { carrier, a, app, phone, logged } = await oneServer();
  const [agentApp, { number }] = [await app(a), phone()];
  await carrier.close();
  const { id } = await agentApp.call(a.number, number);
  expect((await agentApp.reaches('ended', 45_000)).outcome).toMatchObject({ how: 'carrier_failure' });
  await logged(id, { state: 'failed', ending: 'carrier_failure' });
});

test('at capacity new calls are refused, a live one is unharmed, and its end makes room', { timeout }, async () => {
  const { a, b, phone, talking, logged } = await oneServer({ MAX_CALLS: '1' });
  const { id, agentApp, heard } = await talking(a);
  const excess = await Promise.all(Array.from({ length: 20 }, () => phone().dial(b.number.e164)));
  await Promise.all(excess.map((call) => call.ended()));
  expect(new Set(excess.map(({ status }) => status))).toEqual(new Set([503]));
  const refusal = await b.send('POST', '/calls', { numberId: b.number.id, remote: phone().number });
  expect(refusal).toMatchObject({ status: 503, body: { error: { code: 'at_capacity' } } });
  await heard();
  await agentApp.hangUp();
  await logged(id, { state: 'completed' });
  await talking(b);
});
