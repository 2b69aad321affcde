// Pages of the log. Each is merged from short runs of an index, so its cost does not grow with the log.
import { and, type SQL, sql } from 'drizzle-orm';
import type { Checked } from '@/shared/api';
import type { Call, Page } from '@/shared/model';
import { oversees } from '../access/visibility';
import type { Database } from '../db/database';
import { olderThan, pageBy } from '../db/paging';
import type { Actor } from '../http/handlers';
import { numbers } from '../numbers/tables';
import { RATING_WINDOW_MS } from './rating';
import { readCalls, visibleCalls } from './reading';
import { type CallKind, callMembers, calls } from './tables';

type Query = Checked<'GET /calls', 'query'>;

const KINDS: Record<Query['filter'], CallKind[]> = {
  all: ['missed', 'received', 'placed'],
  missed: ['missed'],
  inbound: ['missed', 'received'],
  outbound: ['placed'],
  unrated: ['received', 'placed'],
};

export async function listCalls(db: Database, actor: Actor, query: Query, now: number): Promise<Page<Call>> {
  const { member } = actor;
  const kinds = KINDS[query.filter];
  const wanted = query.limit + 1;

  const onCalls = (condition: SQL) =>
    kinds.map(
      (kind) => sql`(select calls.id, calls.started_at from ${calls}
        where ${and(condition, sql`calls.kind = ${kind}`, olderThan(query.cursor, calls.startedAt, calls.id))}
        order by calls.started_at desc, calls.id desc limit ${wanted})`,
    );

  function ofMember(memberId: string, party: boolean, ofKinds: CallKind[], condition: SQL | undefined) {
    const older = olderThan(query.cursor, callMembers.startedAt, callMembers.callId);
    return ofKinds.map(
      (kind) => sql`(select call_members.call_id as id, call_members.started_at from ${callMembers}
        where ${and(sql`member_id = ${memberId} and party = ${party} and kind = ${kind}`, older, condition)}
        order by call_members.started_at desc, call_members.call_id desc limit ${wanted})`,
    );
  }

  const whoseCall = (test: SQL) => sql`(select ${test} from ${calls} where calls.id = call_members.call_id)`;

  function runs(): SQL[] {
    if (query.filter === 'unrated') {
      const recent = sql`talked and started_at > ${new Date(now - RATING_WINDOW_MS)}`;
      const unrated = sql`calls.leg = 'phone' and calls.state = 'completed' and calls.rating is null
        and calls.number_id is not null`;
      return ofMember(member.id, true, kinds, and(recent, whoseCall(unrated)));
    }
    if (query.memberId) {
      const visible = whoseCall(visibleCalls(actor));
      const missed = kinds.filter((kind) => kind === 'missed');
      return [...ofMember(query.memberId, true, kinds, visible), ...ofMember(query.memberId, false, missed, visible)];
    }
    const own = ofMember(member.id, true, kinds, undefined);
    if (oversees(member)) {
      const others = sql`calls.workspace_id = ${member.workspaceId} and calls.colleague_id is distinct from ${member.id}`;
      return [...own, ...onCalls(others)];
    }
    const onOwnNumbers = sql`(select run.* from ${numbers},
      lateral (${sql.join(onCalls(sql`calls.number_id = numbers.id`), sql` union all `)}) run
      where numbers.workspace_id = ${member.workspaceId} and ${member.id} = any(numbers.assignees))`;
    return [...own, onOwnNumbers];
  }

  const newest = sql`${calls.id} = any(array(
    select id from (${sql.join(runs(), sql` union `)}) merged order by started_at desc, id desc limit ${wanted}))`;
  return pageBy(await readCalls(db, newest), query.limit, (call) => call.startedAt);
}
