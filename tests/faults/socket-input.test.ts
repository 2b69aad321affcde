// Seeded, generated messages to /events from a colleague of someone who is on a call. FUZZ_RUNS sets how many.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MediaClient } from '../support/media-client';
import { openSocket } from '../support/server';
import { oneServer } from './business';

const RUNS = Number(process.env.FUZZ_RUNS ?? 1500);
/** Under the socket's limit on messages. */
const PER_SOCKET = 250;
const ACTIONS = ['acknowledge', 'answer', 'decline', 'hangup', 'mute', 'hold', 'dtmf', 'transfer', 'move'];
const ROUTES = ['POST /calls', 'POST /calls/drafts', 'POST /calls/:id/media', 'POST /calls/:id/actions'];

const anything = fc.jsonValue({ maxDepth: 2 });
const mostly = (...values: unknown[]) =>
  fc.oneof({ weight: 12, arbitrary: fc.constantFrom(...values) }, { weight: 1, arbitrary: anything });
const spliced = (text: string) =>
  fc
    .tuple(fc.nat(text.length), fc.nat(40), fc.string({ unit: 'binary' }))
    .map(([at, cut, insert]) => text.slice(0, at) + insert + text.slice(at + cut));

test('no message crashes or stalls the server, or touches the call', { timeout: 120_000 + 10 * RUNS }, async () => {
  const { server, a, b, talking } = await oneServer();
  const { id, agentApp, heard } = await talking(a);
  const media = new MediaClient();
  const { offer } = media;
  media.close();
  const body = fc.record({
    action: mostly(...ACTIONS),
    on: mostly(true, false),
    to: mostly('app', 'phone'),
    digits: mostly('1#'),
    memberId: mostly(a.id, b.id),
    clientId: mostly(agentApp.clientId, 'other'),
    numberId: mostly(a.number.id, b.number.id),
    remote: anything,
    token: mostly((await b.connect()).ready.media.token),
    sessionId: fc.uuid(),
    sdp: fc.oneof(spliced(offer), anything),
  });
  const request = fc.record({
    route: fc.constantFrom(...ROUTES, '__proto__'),
    params: fc.record({ id: mostly(id) }),
    body,
  });
  const garbage = fc.oneof(
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.json(),
    spliced('{"type":"request","id":0,"route":"POST /calls","params":{}}'),
    fc.nat(30_000).map((depth) => '['.repeat(depth) + ']'.repeat(depth)),
  );

  const statuses = new Set<number>();
  for (let seed = 0; seed < RUNS / PER_SOCKET; seed++) {
    const socket = await b.connect();
    const requests = fc.sample(request, { seed, numRuns: PER_SOCKET });
    requests.forEach((input, index) => socket.send({ type: 'request', id: index, ...input }));
    const replies = () => socket.events.filter(({ type }) => type === 'reply');
    await expect.poll(() => replies().length).toBe(PER_SOCKET);
    for (const { status } of replies()) statuses.add(status);
    await socket.close();

    // These may end the socket, so each has its own: every other one as the greeting.
    for (const [index, data] of fc.sample(garbage, { seed, numRuns: 8 }).entries()) {
      const other = await openSocket(server.url, index % 2 ? b.token : undefined);
      other.socket.send(data, { binary: false });
      await other.close();
    }
    if (seed % 20 === 0) await heard();
  }

  expect([...statuses].filter((status) => status >= 500)).toEqual([]);
  expect([...statuses]).toEqual(expect.arrayContaining([200, 403, 404]));
  expect(server.process.output()).not.toContain('"level":50');
  await heard();
  expect(agentApp.live).toMatchObject({ id, phase: 'talking' });
});
