// Durable jobs on pg-boss. Its own workers take one batch per poll, so a slow job would hold up the rest; these don't.
import type { Pool, PoolClient } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Jobs } from '../platform';

const AT_ONCE = 20;
const POLL_MS = 1000;
/** A job that has run for this long is taken to have died with its server, and is tried again. */
const ABANDONED_AFTER_SEC = 60;
const CREATION_LOCK = 7_268_002;

const over = (connection: Pool | PoolClient): PgBoss.Db => ({
  executeSql: (text, values) => connection.query(text, values),
});

/** Under a lock, since two servers that create queues at once deadlock inside pg-boss. */
async function createQueue(pool: Pool, name: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`begin; select pg_advisory_xact_lock(${CREATION_LOCK})`);
    await new PgBoss({ db: over(client) }).createQueue(name);
    await client.query('commit');
    client.release();
  } catch (error) {
    client.release(true);
    throw error;
  }
}

export async function startJobs(pool: Pool, log: Logger): Promise<Jobs & { close(): Promise<void> }> {
  const boss = new PgBoss({
    db: over(pool),
    schedule: false,
    maintenanceIntervalSeconds: 30,
    // A job's data may hold a message's text, so finished ones are not kept for long.
    archiveCompletedAfterSeconds: 3600,
    deleteAfterHours: 1,
  });
  const report = (error: unknown) => log.warn({ err: error }, 'The job queue could not use the database');
  await boss.on('error', report).start();
  const polls: NodeJS.Timeout[] = [];
  const running = new Set<Promise<unknown>>();
  let closed = false;

  function track(work: Promise<unknown>) {
    const tracked = work.catch(report).finally(() => running.delete(tracked));
    running.add(tracked);
  }

  const define: Jobs['define'] = async (name, { retries, firstDelaySec }, handler) => {
    type Data = Parameters<typeof handler>[0];
    await createQueue(pool, name);
    let active = 0;
    let fetching = false;
    let wanted = false;

    async function run(job: PgBoss.JobWithMetadata<Data>) {
      active++;
      try {
        await handler(job.data, { last: job.retryCount >= job.retryLimit });
        await boss.complete(name, job.id);
      } catch (error) {
        log.warn({ err: error, job: name, attempt: job.retryCount + 1 }, 'A job failed');
        await boss.fail(name, job.id);
      } finally {
        active--;
        pull();
      }
    }

    async function fetchWhileWanted() {
      fetching = true;
      try {
        while (wanted && !closed && active < AT_ONCE) {
          wanted = false;
          const jobs = await boss.fetch<Data>(name, { batchSize: AT_ONCE - active, includeMetadata: true });
          for (const job of jobs) track(run(job));
        }
      } finally {
        fetching = false;
      }
    }

    function pull() {
      wanted = true;
      if (!fetching) track(fetchWhileWanted());
    }

    polls.push(setInterval(pull, POLL_MS).unref());
    return async (data) => {
      await boss.send(name, data, {
        retryLimit: retries,
        retryDelay: firstDelaySec,
        retryBackoff: true,
        expireInSeconds: ABANDONED_AFTER_SEC,
      });
      pull();
    };
  };

  return {
    define,
    async close() {
      closed = true;
      polls.forEach(clearInterval);
      while (running.size > 0) await Promise.all(running);
      await boss.stop({ graceful: false });
    },
  };
}
