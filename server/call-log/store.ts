// Writes batches of calls to the log, with a fixed number of statements however large the batch.
import { and, eq, getTableColumns, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { alias, type PgTable } from 'drizzle-orm/pg-core';
import type { Call, CallState } from '@/shared/model';
import type { CallFacts } from '../calls/contract';
import { contactIdFor } from '../contacts/match';
import type { Database } from '../db/database';
import { changeCalls } from '../stats/tally';
import { wasMissed } from './missed';
import { readCalls } from './reading';
import { type CallKind, callMembers, calls } from './tables';

function kindOf({ state, direction, colleagueId }: CallFacts, memberId?: string): CallKind {
  const incoming = colleagueId ? memberId === colleagueId : direction === 'inbound';
  if (!incoming) return 'placed';
  return wasMissed(state) ? 'missed' : 'received';
}

function partsOf(call: CallFacts) {
  const named = [call.memberId, call.colleagueId].filter((id) => id !== null);
  const parts = new Map(named.map((memberId) => [memberId, { memberId, talked: false, talkSec: 0 }]));
  for (const part of call.members) parts.set(part.memberId, part);
  return [...parts.values()].map((part) => ({
    ...part,
    callId: call.id,
    startedAt: call.startedAt,
    kind: kindOf(call, part.memberId),
    party: part.talked || named.includes(part.memberId),
  }));
}

/** Inserts or updates all the rows from one JSON parameter, which costs far less than a parameter for each value. */
function upsert(table: PgTable, key: string, rows: object[], extra: { column: string; value: SQL }[] = []): SQL {
  const given = Object.entries(getTableColumns(table)).filter(([field]) => field in (rows[0] ?? {}));
  const list = (write: (field: string, name: string, type: string) => string) =>
    sql.raw(given.map(([field, column]) => write(field, column.name, column.getSQLType())).join(', '));
  const each = (write: (column: SQL, value: SQL) => SQL) =>
    sql.join(extra.map(({ column, value }) => write(sql.raw(column), value)));
  return sql`
    insert into ${table} (${list((_, name) => name)} ${each((column) => sql`, ${column}`)})
    select given.* ${each((_, value) => sql`, ${value}`)}
    from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as given(${list((field, _, type) => `"${field}" ${type}`)})
    on conflict (${sql.raw(key)}) do update set ${list((_, name) => `${name} = excluded.${name}`)}
      ${each((column) => sql`, ${column} = coalesce(${table}.${column}, excluded.${column})`)}`;
}

/** A call back counts once the other phone has rung out or been answered, and not if it was given up at once. */
const isCallBack = ({ direction, remote, answeredAt, state, ending }: CallFacts) =>
  direction === 'outbound' &&
  remote !== null &&
  (answeredAt !== null || (state === 'missed' && ending !== 'cancelled'));

async function markReturned(tx: Database, callBackIds: string[]): Promise<string[]> {
  if (callBackIds.length === 0) return [];
  const callBack = alias(calls, 'call_back');
  const returned = await tx
    .update(calls)
    .set({ returnedBy: sql`${callBack.memberId}` })
    .from(callBack)
    .where(
      and(
        inArray(callBack.id, callBackIds),
        eq(calls.remote, callBack.remote),
        eq(calls.workspaceId, callBack.workspaceId),
        eq(calls.kind, 'missed'),
        isNull(calls.returnedBy),
        sql`${calls.startedAt} < ${callBack.startedAt}`,
      ),
    )
    .returning({ id: calls.id });
  return returned.map(({ id }) => id);
}

export interface Stored {
  /** The batch's calls, and the missed calls that they returned. */
  calls: Call[];
  statesBefore: Map<string, CallState>;
}

export function storeCalls(db: Database, batch: CallFacts[]): Promise<Stored> {
  const ids = batch.map(({ id }) => id);
  const rows = batch.map((call) => ({ ...call, members: undefined, kind: kindOf(call) }));
  const parts = batch.flatMap(partsOf);
  const contact = { column: 'contact_id', value: contactIdFor(sql`given."workspaceId"`, sql`given.remote`) };
  return changeCalls(db, batch, async (tx) => {
    const before = await tx.select({ id: calls.id, state: calls.state }).from(calls).where(inArray(calls.id, ids));
    await tx.execute(upsert(calls, 'id', rows, [contact]));
    if (parts.length > 0) await tx.execute(upsert(callMembers, 'call_id, member_id', parts));
    const returned = await markReturned(
      tx,
      batch.filter(isCallBack).map(({ id }) => id),
    );
    return {
      calls: await readCalls(tx, inArray(calls.id, [...ids, ...returned])),
      statesBefore: new Map(before.map(({ id, state }) => [id, state])),
    };
  });
}
