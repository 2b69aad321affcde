// Keeps the daily figures equal to the call log: one query defines them, for a change and for a full recount alike.
import { eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Workspace } from '@/shared/model';
import { callMembers, calls } from '../call-log/tables';
import type { Database } from '../db/database';
import { dailyStats, statZones } from './tables';

/** Holds off other writers of these workspaces' figures until the transaction ends. The order prevents deadlock. */
async function lock(tx: Database, workspaceIds: string[]): Promise<void> {
  const ordered = [...new Set(workspaceIds)].sort();
  // In a large workspace the planner overrates the contact look-up, and would compile the insert afresh for each batch.
  await tx.execute(sql`
    select pg_advisory_xact_lock(hashtextextended('figures:' || id, 0)), set_config('jit', 'off', true)
    from unnest(${sql.param(ordered)}::text[]) id`);
}

/**
 * Adds or takes away what the chosen calls count for. A call counts once it has an outcome, and one between colleagues
 * never does. A member counts the calls that they placed or took, and those that were missed after ringing for them.
 */
async function tally(tx: Database, chosen: SQL, sign: 1 | -1): Promise<void> {
  const by = sql.raw(String(sign));
  await tx.execute(sql`
    with counted as (
      select calls.id, calls.workspace_id, (calls.started_at at time zone zones.time_zone)::date as date,
        calls.answered_at is not null as answered, calls.kind = 'missed' as missed, calls.duration_sec, calls.rating
      from ${calls} join ${statZones} zones using (workspace_id)
      where ${chosen} and calls.number_id is not null and calls.state not in ('ringing', 'in_progress')
    ), shares as (
      select workspace_id, date, workspace_id as subject_id, answered, missed, duration_sec as talk_sec, rating
      from counted
      union all
      select workspace_id, date, part.member_id, answered and part.talked, missed, part.talk_sec,
        case when part.party then rating end
      from counted join ${callMembers} part on part.call_id = counted.id
      where part.party or missed
    )
    insert into ${dailyStats} as total
      (workspace_id, date, subject_id, calls, answered, missed, talk_sec, rating_sum, rating_count)
    select workspace_id, date, subject_id, ${by} * count(*), ${by} * count(*) filter (where answered),
      ${by} * count(*) filter (where missed), ${by} * sum(talk_sec), ${by} * coalesce(sum(rating), 0),
      ${by} * count(rating)
    from shares group by workspace_id, date, subject_id
    on conflict (workspace_id, date, subject_id) do update set
      calls = total.calls + excluded.calls,
      answered = total.answered + excluded.answered,
      missed = total.missed + excluded.missed,
      talk_sec = total.talk_sec + excluded.talk_sec,
      rating_sum = total.rating_sum + excluded.rating_sum,
      rating_count = total.rating_count + excluded.rating_count`);
}

/** Runs a change to these calls in a transaction that moves the figures with it. */
export function changeCalls<Result>(
  db: Database,
  changing: { id: string; workspaceId: string }[],
  change: (tx: Database) => Promise<Result>,
): Promise<Result> {
  const chosen = inArray(
    calls.id,
    changing.map(({ id }) => id),
  );
  return db.transaction(async (tx) => {
    await lock(
      tx,
      changing.map(({ workspaceId }) => workspaceId),
    );
    await tally(tx, chosen, -1);
    const result = await change(tx);
    await tally(tx, chosen, 1);
    return result;
  });
}

async function countedIn(db: Database, workspaceId: string): Promise<string | undefined> {
  const [zone] = await db.select().from(statZones).where(eq(statZones.workspaceId, workspaceId));
  return zone?.timeZone;
}

/** Counts the whole log afresh if the workspace's day has moved since the figures were made. */
export async function countInZone(db: Database, { id: workspaceId, timeZone }: Workspace): Promise<void> {
  if ((await countedIn(db, workspaceId)) === timeZone) return;
  await db.transaction(async (tx) => {
    await lock(tx, [workspaceId]);
    if ((await countedIn(tx, workspaceId)) === timeZone) return;
    await tx
      .insert(statZones)
      .values({ workspaceId, timeZone })
      .onConflictDoUpdate({ target: statZones.workspaceId, set: { timeZone } });
    await tx.delete(dailyStats).where(eq(dailyStats.workspaceId, workspaceId));
    await tally(tx, eq(calls.workspaceId, workspaceId), 1);
  });
}
