// kill -9 at seeded moments while clients write and calls arrive. KILL_RUNS sets how many kills on each database.
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { POSTGRES } from '../support/postgres';
import { describeWith } from '../support/programs';
import { newPostgres } from '../support/server-process';
import { oneServer } from './business';

const RUNS = Number(process.env.KILL_RUNS ?? 2);
const WRITERS = 6;
const timeout = 60_000 + RUNS * 30_000;

async function everyItem(client, path: string) {
  const items: any[] = [];
  for (let cursor = ''; ;) {
    const page = await client.get(`${path}?limit=100${cursor && `&cursor=${encodeURIComponent(cursor)}`}`);
    items.push(...page.items);
    if (!(cursor = page.next)) return items;
  }
}

async function killRepeatedly(env: object) {
  const { server, admin, a, phone } = await oneServer(env);
  const acknowledged: string[] = [];
  const refusals: unknown[] = [];
  const calls = phone();

  /** Ends when the connection does. */
  async function write() {
    for (;;) {
      const answer = await admin.send('POST', '/contacts', { name: 'Customer' }).catch(() => null);
      if (!answer) return;
      if (answer.status === 201) acknowledged.push(answer.body.id);
      else refusals.push(answer.body);
    }
  }

  for (const [run, afterMs] of fc.sample(fc.noBias(fc.nat(400)), { seed: 7, numRuns: RUNS }).entries()) {
    const before = acknowledged.length;
    const writers = Array.from({ length: WRITERS }, write);
    await (await calls.dial(a.number.e164)).ringing();
    await expect.poll(() => acknowledged.length).toBeGreaterThan(before + WRITERS);
    await sleep(afterMs);
    await server.kill(run % 2 ? 'the parent' : 'every process');
    await Promise.all(writers);
    await server.start();
  }

  const kept = new Set((await everyItem(admin, '/contacts')).map(({ id }) => id));
  expect(acknowledged.filter((id) => !kept.has(id))).toEqual([]);
  expect(refusals).toEqual([]);
  const endings = async () => new Set((await everyItem(admin, '/calls')).map(({ ending }) => ending));
  await expect.poll(endings).toEqual(new Set(['server_stopped']));
  if (process.env.KILL_RUNS) console.info(`${RUNS} kills lost none of ${acknowledged.length} acknowledged writes`);
}

test('on the embedded database no acknowledged write is lost, and no call stays open', { timeout }, () =>
  killRepeatedly({}),
);

describeWith(POSTGRES, 'on PostgreSQL', () => {
  test('no acknowledged write is lost, and no call stays open', { timeout }, async () =>
    killRepeatedly({ DATABASE_URL: (await newPostgres()).url }),
  );
});
