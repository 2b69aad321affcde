import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { isDatabaseAway, isUniqueViolation } from '@/server/db/errors';
import { loadKeys } from '@/server/db/keys';
import { migrateSchema } from '@/server/db/migrate';
import { type OpenDatabase, openDatabase } from '@/server/db/open';
import { tidy } from '@/server/db/upkeep';
import { startJobs } from '@/server/jobs/queue';
import { createLog } from '@/server/log';
import { databaseSeed } from '../support/database-seed';
import { POSTGRES, startPostgres } from '../support/postgres';
import { describeWith } from '../support/programs';
import { startTestServer } from '../support/server';

const log = createLog('silent');

function behavesLikePostgres(open: () => Promise<OpenDatabase>) {
  let database: OpenDatabase;
  beforeAll(async () => {
    database = await open();
    await database.pool.query('create table counter (id int primary key, n int); insert into counter values (1, 0)');
  });
  afterAll(() => database.close());

  test('results have one shape, also when large', async () => {
    const large = 'é📞'.repeat(500_000);
    const { rows, rowCount } = await database.db.execute(sql`
      select 1 as int, 2::bigint as big, '{"a":[1]}'::jsonb as json, array['x'] as list, '2027-01-06'::date as day,
        similarity('word', 'word') as alike, ${large}::text as large`);
    expect(rowCount).toBe(1);
    expect(rows).toEqual([{ int: 1, big: '2', json: { a: [1] }, list: ['x'], day: '2027-01-06', alike: 1, large }]);
  });

  test('transactions at once keep apart, and one that fails undoes only itself', async () => {
    const { db } = database;
    const increments = Array.from({ length: 30 }, (_, index) =>
      db.transaction(async (tx) => {
        const { rows } = await tx.execute(sql`select n from counter where id = 1 for update`);
        await tx.execute(sql`update counter set n = ${Number(rows[0]!.n) + 1} where id = 1`);
        if (index % 3 === 0) await tx.execute(sql`select 1 / 0`);
      }),
    );
    const inserts = Array.from({ length: 10 }, (_, index) =>
      db.execute(sql`insert into counter values (${index + 2}, 1)`),
    );
    await Promise.allSettled([...increments, ...inserts]);
    expect((await db.execute(sql`select sum(n)::int from counter`)).rows).toEqual([{ sum: 30 }]);
  });

  test('a refusal is told from an outage, and spoils nothing for the next query', async () => {
    const error = await database.db.execute(sql`insert into counter values (1, 0)`).catch((thrown) => thrown);
    expect([isUniqueViolation(error), isDatabaseAway(error)]).toEqual([true, false]);
    await expect(database.pool.query('begin; select 1 / 0; commit')).rejects.toThrow('division by zero');
    expect((await database.pool.query('select 1 as one')).rows).toEqual([{ one: 1 }]);
  });

  test('keys stay the same, and differ by purpose', async () => {
    const [keyFor, later] = [await loadKeys(database.db), await loadKeys(database.db)];
    expect(keyFor('a')).toEqual(later('a'));
    expect(keyFor('a')).not.toEqual(keyFor('b'));
  });

  test('a failed job is taken up again after a restart, until its last attempt', async () => {
    const attempts: boolean[] = [];
    const define = (jobs) =>
      jobs.define('failing', { retries: 1, firstDelaySec: 1 }, async (_data, { last }) => {
        attempts.push(last);
        throw new Error('Refused');
      });
    const before = await startJobs(database.pool, log);
    await (
      await define(before)
    )({});
    await before.close();
    const after = await startJobs(database.pool, log);
    await define(after);
    await expect.poll(() => attempts).toEqual([false, true]);
    await after.close();
  });

  test('a slow job holds up no other', async () => {
    const jobs = await startJobs(database.pool, log);
    let done = 0;
    const send = await jobs.define<{ slow?: true }>('mixed', { retries: 0, firstDelaySec: 1 }, async ({ slow }) => {
      while (slow && done < 50) await delay(10);
      done++;
    });
    await send({ slow: true });
    for (let count = 0; count < 50; count++) await send({});
    await expect.poll(() => done).toBe(51);
    await jobs.close();
  });

  test('data from a newer release is refused', async () => {
    const client = await database.pool.connect();
    await client.query(`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999)`);
    await expect(migrateSchema(client, 'DATA_DIR')).rejects.toThrow(/^DATA_DIR: .*newer release/);
    client.release();
  });
}

describe('the embedded database', () => {
  const open = async () => openDatabase({ DATA_DIR: '' }, log, { seedFile: await databaseSeed() });
  behavesLikePostgres(open);

  test('runs beside the event loop, and is vacuumed', async ({ onTestFinished }) => {
    const { pool, close } = await open();
    onTestFinished(close);
    const slow = pool.query('select count(*) from generate_series(1, 1000000)').then(() => 'query');
    expect(await Promise.race([slow, delay(5, 'timer')])).toBe('timer');

    await pool.query('create table churn as select generate_series(1, 5000) as n');
    await pool.query('update churn set n = 0');
    const vacuums = async () =>
      (await pool.query(`select vacuum_count from pg_stat_user_tables where relname = 'churn'`)).rows;
    await expect.poll(() => tidy(pool).then(vacuums)).toEqual([{ vacuum_count: '1' }]);
  });
});

describeWith(POSTGRES, 'PostgreSQL', () => {
  let postgres: Awaited<ReturnType<typeof startPostgres>>;
  beforeAll(async () => void (postgres = await startPostgres()));
  afterAll(() => postgres.close());

  describe('as a database', () => {
    behavesLikePostgres(async () => openDatabase({ DATA_DIR: '', DATABASE_URL: await postgres.createDatabase() }, log));
  });

  test('servers that start together migrate once and share one secret and their sign-ins', async ({
    onTestFinished,
  }) => {
    const env = { DATABASE_URL: await postgres.createDatabase() };
    const servers = await Promise.all([0, 1, 2].map(() => startTestServer({ env })));
    for (const server of servers) onTestFinished(server.close);
    expect(new Set(servers.map(({ platform }) => platform.keyFor('test').toString('hex'))).size).toBe(1);
    const { agent } = await servers[0]!.team();
    const elsewhere = await servers[1]!.api.send('GET', '/me', undefined, { authorization: `Bearer ${agent.token}` });
    expect(elsewhere.body.id).toBe(agent.id);
  });

  test('in an outage members stay signed in and connect, writes get a 503, and all recovers', async ({
    onTestFinished,
  }) => {
    const server = await startTestServer({
      env: { DATABASE_URL: await postgres.createDatabase(), LOG_LEVEL: 'silent' },
    });
    onTestFinished(server.close);
    const { agent } = await server.team();
    const write = () => agent.send('PATCH', '/me', { status: 'away' });
    const underWay = Array.from({ length: 30 }, write);
    await postgres.stop();
    for (const { status } of await Promise.all(underWay)) expect([200, 503]).toContain(status);

    expect(await write()).toMatchObject({ status: 503, body: { error: { code: 'database_away' } } });
    expect(await agent.get('/session')).toMatchObject({ member: { id: agent.id } });
    expect(await (await agent.connect()).request('POST /calls/token')).toMatchObject({ status: 200 });
    await postgres.start();
    await expect.poll(write).toMatchObject({ status: 200, body: { status: 'away' } });
  });
});
