// Texts against a carrier that is slow, disorderly or gone, and across restarts.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { partsOf } from '@/server/carrier/smpp/parts';
import { Status } from '@/server/carrier/smpp/pdu';
import { startMessages, UPKEEP_MS } from '@/server/messages';
import { PARTS_AWAITED_MS } from '@/server/messages/inbound';
import { packageFile } from '@/server/paths';
import { freePorts, scratchFolder } from '@/tests/support/launch';
import { apiClient, type Json, manualClock, startTestServer, type TestServer } from '@/tests/support/server';
import { accepted, CUSTOMER, scriptedSmsc, shortMessage, textingTeam } from './rig';

const clock = manualClock();
let smsc: Awaited<ReturnType<typeof scriptedSmsc>>;
let server: TestServer;
let team: Awaited<ReturnType<typeof textingTeam>>;
let lastId = 0x5000_0000;

beforeAll(async () => {
  smsc = await scriptedSmsc();
  server = await startTestServer({ env: { SMPP_URL: smsc.url }, clock });
  team = await textingTeam(server);
});
beforeEach(() => void Object.assign(smsc, { submitted: [], answer: () => accepted((++lastId).toString(16)) }));
afterAll(() => server.close().then(smsc.close));

const TWO_PARTS = 'a'.repeat(161);
const inbound = (body: string, reference = 1) =>
  partsOf({ from: CUSTOMER, to: team.number.e164, body }, reference, false);

test('is delivered only when every part is, with decimal receipts for hex ids in any order', async () => {
  const message = await team.text(TWO_PARTS);
  await team.reaches(message, 'sent');
  for (const stat of ['ENROUTE', 'DELIVRD', 'DELIVRD']) await smsc.receipt(`00${lastId}`, stat);
  expect((await team.current(message)).state).toBe('sent');
  await smsc.receipt(String(lastId - 1));
  expect((await team.current(message)).state).toBe('delivered');
});

test('a receipt may come before the answer that names its part', async () => {
  smsc.answer = async () => (await smsc.receipt('early-one'), accepted('EARLY-ONE'));
  await team.reaches(await team.text('Hello'), 'delivered');
});

test('one failed part fails the text, and old receipts leave its retry alone', async () => {
  const message = await team.text(TWO_PARTS);
  await team.reaches(message, 'sent');
  const old = lastId;
  await smsc.receipt(String(old - 1), 'EXPIRED');
  expect(await team.current(message)).toMatchObject({ state: 'failed', error: expect.stringMatching(/in time/) });
  await team.agent.post(`/messages/${message.id}/retry`);
  await team.reaches(message, 'sent');
  await smsc.receipt(String(old), 'EXPIRED');
  expect((await team.current(message)).state).toBe('sent');
});

test('waits out throttling, and reports a refusal', async () => {
  smsc.answer = () => ({ status: smsc.submitted.length === 1 ? Status.throttled : Status.invalidDestination });
  const message = await team.text('Hello');
  await team.reaches(message, 'failed');
  expect((await team.current(message)).error).toMatch(/does not know that number/);
  expect(smsc.submitted).toHaveLength(2);
});

test('a text on the wire when the link drops is not sent again; later ones wait for the link', async () => {
  smsc.answer = () => ((smsc.open = false), smsc.drop(), accepted('lost'));
  await team.reaches(await team.text('In flight'), 'failed');
  const waiting = await team.text('Waiting');
  expect((await team.agent.get('/threads/summary')).link).toBe('down');
  Object.assign(smsc, { open: true, answer: () => accepted('later') });
  await team.reaches(waiting, 'sent');
  expect(smsc.submitted.map(({ data }) => String(data))).toEqual(['In flight', 'Waiting']);
});

test('parts are joined before decoding, out of order and repeated', async () => {
  const bytes = Buffer.from('A😀B', 'utf16le').swap16();
  const part = (position: number, data: Buffer) =>
    shortMessage(CUSTOMER, team.number.e164, Buffer.concat([Buffer.of(6, 8, 4, 1, 44, 2, position), data]), {
      esmClass: 0x40,
      coding: 8,
    });
  for (const message of [part(2, bytes.subarray(4)), part(2, bytes.subarray(4)), part(1, bytes.subarray(0, 4))]) {
    expect(await smsc.deliver(message)).toBe(Status.ok);
  }
  expect((await team.bodies()).at(-1)).toBe('A😀B');
});

test('a text whose other part never comes is shown with a gap', async () => {
  await smsc.deliver(inbound(TWO_PARTS, 9)[1]!);
  await clock.advance(PARTS_AWAITED_MS);
  await expect.poll(async () => (await clock.advance(UPKEEP_MS), team.bodies())).toContain('[…]aaaaaaaa');
});

test('a text is acknowledged only once it is stored', async () => {
  const { db } = server.platform;
  const [message] = inbound('Keep me');
  await db.execute(sql`alter table threads rename to threads_away`);
  const refused = await smsc
    .deliver(message!)
    .finally(() => db.execute(sql`alter table threads_away rename to threads`));
  expect(refused).toBe(Status.tryLater);
  expect(await smsc.deliver(message!)).toBe(Status.ok);
  expect((await team.bodies()).filter((body: string) => body === 'Keep me')).toHaveLength(1);
  expect(await smsc.deliver(shortMessage(CUSTOMER, '+442079469999', Buffer.from('Nobody')))).toBe(
    Status.invalidDestination,
  );
  expect(await smsc.deliver(Buffer.from('broken'))).toBe(Status.invalidLength);
});

test('two servers send each text once, and share its parts and receipts', async () => {
  const cluster = { ...server.platform.cluster, serverId: 'second', isGone: async () => false };
  smsc.open = false;
  smsc.drop();
  await expect.poll(server.messages.linkUp).toBe(false);
  const queued = await Promise.all(
    Array.from({ length: 30 }, (_, index) => team.text(`Text ${index}`, { remote: `+44207946095${index % 9}` })),
  );
  const second = startMessages(
    { ...server.platform, cluster },
    { smppUrl: smsc.url, gate: server.gate, callLog: server.callLog },
  );
  onTestFinished(second.close);
  const answer = smsc.answer;
  smsc.answer = async (message) => (await expect.poll(smsc.links).toBe(2), answer(message));
  smsc.open = true;
  for (const message of queued) await team.reaches(message, 'sent');
  expect(smsc.submitted.map(({ data }) => String(data)).sort()).toEqual(queued.map(({ body }) => body).sort());

  const message = await team.text(TWO_PARTS);
  await team.reaches(message, 'sent');
  await Promise.all([0, 1].map((link) => smsc.receipt(String(lastId - link), 'DELIVRD', link)));
  expect((await team.current(message)).state).toBe('delivered');
  await Promise.all(inbound('b'.repeat(200)).map((part, link) => smsc.deliver(part, link)));
  expect((await team.bodies()).at(-1)).toBe('b'.repeat(200));
});

test('kill -9 loses no part or receipt, and sends nothing twice', { timeout: 180_000 }, async () => {
  const carrier = await scriptedSmsc();
  onTestFinished(carrier.close);
  const env = { DATA_DIR: scratchFolder('texts'), SMPP_URL: carrier.url };
  const setUp = await startTestServer({ env });
  const { agent, number } = await textingTeam(setUp);
  await setUp.close();

  async function serve() {
    const PORT = String(await freePorts());
    const child = spawn(process.execPath, [packageFile('dist/cli.js')], {
      env: { ...env, PORT },
      cwd: env.DATA_DIR,
      stdio: 'ignore',
    });
    const exited = once(child, 'exit');
    const kill = async () => void (child.kill('SIGKILL'), await exited);
    onTestFinished(kill);
    const api = apiClient(`http://127.0.0.1:${PORT}`, agent.token);
    await expect.poll(async () => (await api.get('/threads/summary')).link, { timeout: 60_000 }).toBe('up');
    const states = async () =>
      (await api.get('/messages')).items.map(({ body, state }: Json) => `${body.slice(0, 9)} ${state}`).reverse();
    return {
      kill,
      states,
      text: (body: string) => api.post('/messages', { numberId: number.id, remote: CUSTOMER, body }),
    };
  }

  const first = await serve();
  const parts = partsOf({ from: CUSTOMER, to: number.e164, body: TWO_PARTS }, 1, false);
  carrier.answer = ({ data }) => (String(data) === 'In flight' ? new Promise(() => {}) : accepted(String(data)));
  for (const body of ['Taken', 'In flight', 'Waiting']) await first.text(body);
  await expect.poll(() => carrier.submitted).toHaveLength(2);
  await carrier.deliver(parts[0]!);
  await first.kill();

  const second = await serve();
  await carrier.receipt('Taken');
  await carrier.deliver(parts[1]!);
  await expect
    .poll(second.states)
    .toEqual(['Taken delivered', 'In flight failed', 'Waiting sent', 'aaaaaaaaa received']);
  expect(carrier.submitted).toHaveLength(3);
});
