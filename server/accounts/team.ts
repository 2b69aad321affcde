// The members of a workspace: inviting, changing and removing them.
import { and, arrayContains, eq, isNotNull, isNull, max, ne, or, sql } from 'drizzle-orm';
import type { Checked } from '@/shared/api';
import type { accountEndpoints } from '@/shared/api/accounts';
import type { Member } from '@/shared/model';
import { type Database, onlyRow } from '../db/database';
import { colleagueOf } from '../directory/colleague';
import { ApiError, forbidden, notFound } from '../http/api-error';
import type { Actor, Handlers } from '../http/handlers';
import { numberRecordOf } from '../numbers/record';
import { numbers } from '../numbers/tables';
import type { AccountServices } from './services';
import { devices, FIRST_EXTENSION, links as linkRows, members, workspaces } from './tables';

type MemberRow = typeof members.$inferSelect;

const present = (workspaceId: string) => and(eq(members.workspaceId, workspaceId), isNull(members.removedAt));
const activeAdmins = (workspaceId: string) =>
  and(present(workspaceId), eq(members.role, 'admin'), isNotNull(members.accountId));

/** Changes to a team take turns, so that two Admins can't remove each other. */
async function lockTeam(tx: Database, { member }: Actor): Promise<void> {
  await tx
    .select({ id: workspaces.id })
    .from(workspaces)
    .where(eq(workspaces.id, member.workspaceId))
    .for('no key update');
  if ((await tx.$count(members, and(activeAdmins(member.workspaceId), eq(members.id, member.id)))) === 0) {
    throw forbidden('Only an Admin can do that.');
  }
}

async function lockMember(tx: Database, workspaceId: string, id: string): Promise<MemberRow> {
  const [row] = await tx
    .select()
    .from(members)
    .where(and(present(workspaceId), eq(members.id, id)))
    .for('no key update');
  if (!row) throw notFound('member');
  return row;
}

/** Refuses if no other Admin would be left. Ownership of the workspace passes to the longest-standing one. */
async function stepDown(tx: Database, { id, workspaceId, role }: MemberRow): Promise<void> {
  if (role !== 'admin') return;
  const others = and(activeAdmins(workspaceId), ne(members.id, id));
  const [heir] = await tx.select({ id: members.id }).from(members).where(others).orderBy(members.extension).limit(1);
  if (!heir) throw new ApiError(409, 'last_admin', 'A workspace needs an Admin. Make someone else an Admin first.');
  await tx
    .update(workspaces)
    .set({ ownerId: heir.id })
    .where(and(eq(workspaces.id, workspaceId), eq(workspaces.ownerId, id)));
}

export function teamHandlers({ db, log, clock, directory, presence, events, mail, links, limits }: AccountServices) {
  const describe = (row: MemberRow): Member =>
    presence.describe(directory.office(row.workspaceId)?.members.get(row.id) ?? colleagueOf(row, []));

  async function change(tx: Database, { member }: Actor, id: string, changes: Checked<'PATCH /members/:id', 'body'>) {
    const row = await lockMember(tx, member.workspaceId, id);
    if (changes.role && changes.role !== 'admin') await stepDown(tx, row);
    const notifications = { ...row.notifications, ...changes.notifications };
    return onlyRow(
      await tx
        .update(members)
        .set({ ...changes, notifications })
        .where(eq(members.id, id))
        .returning(),
    );
  }

  async function invite(tx: Database, actor: Actor, { email, role }: Checked<'POST /members', 'body'>) {
    const { workspaceId } = actor.member;
    await lockTeam(tx, actor);
    const taken = or(present(workspaceId), isNotNull(members.accountId));
    const namesakes = await tx
      .select()
      .from(members)
      .where(and(eq(members.email, email), taken));
    const refusal = (message: string) => new ApiError(409, 'already_member', message, { email: message });
    if (namesakes.some((row) => row.accountId)) throw refusal('That e-mail already belongs to a member.');
    const invitedAt = new Date(clock.now());
    const [earlier] = namesakes;
    if (earlier) {
      if (await links.isOpenFor(tx, earlier.id))
        throw refusal('That e-mail is already invited. Remove it to invite again.');
      return onlyRow(await tx.update(members).set({ role, invitedAt }).where(eq(members.id, earlier.id)).returning());
    }
    const { last } = onlyRow(
      await tx
        .select({ last: max(members.extension) })
        .from(members)
        .where(eq(members.workspaceId, workspaceId)),
    );
    const extension = (last ?? FIRST_EXTENSION) + 1;
    return onlyRow(
      await tx.insert(members).values({ workspaceId, email, name: email, role, extension, invitedAt }).returning(),
    );
  }

  async function mailInvitation({ member, office }: Actor, to: string, link: string): Promise<boolean> {
    if (!mail.configured) return false;
    try {
      await mail.send({
        to,
        subject: `Join ${office.workspace.name} on Cloud Phone`,
        text: `${member.name} has invited you to ${office.workspace.name}. Open this link within 7 days to join:\n\n${link}\n`,
      });
      return true;
    } catch (error) {
      log.warn({ err: error }, 'An invitation could not be mailed, so the Admin was given its link');
      return false;
    }
  }

  /** Gives the numbers that the member was taken off. */
  async function remove(tx: Database, actor: Actor, id: string) {
    await lockTeam(tx, actor);
    const row = await lockMember(tx, actor.member.workspaceId, id);
    await stepDown(tx, row);
    const gone = { removedAt: new Date(clock.now()), accountId: null, forwardPhone: null, pinHash: null };
    await tx.update(members).set(gone).where(eq(members.id, id));
    await tx.delete(linkRows).where(eq(linkRows.subjectId, id));
    if (row.accountId) await tx.delete(devices).where(eq(devices.accountId, row.accountId));
    return tx
      .update(numbers)
      .set({ assignees: sql`array_remove(${numbers.assignees}, ${id})` })
      .where(and(eq(numbers.workspaceId, row.workspaceId), arrayContains(numbers.assignees, [id])))
      .returning();
  }

  return {
    'GET /me': ({ actor }) => presence.describe(actor.member),

    async 'PATCH /me'({ actor, body }) {
      const row = await db.transaction((tx) => change(tx, actor, actor.member.id, body));
      await directory.reloadAccount(actor.accountId);
      return describe(row);
    },

    async 'GET /members'({ actor: { office } }) {
      const others = await db
        .select()
        .from(members)
        .where(and(eq(members.workspaceId, office.workspace.id), isNull(members.accountId)))
        .orderBy(members.extension);
      const invited = others.filter((row) => !row.removedAt && !office.members.has(row.id));
      return {
        items: [...[...office.members.values()].map(presence.describe), ...invited.map(describe)],
        removed: others.filter((row) => row.removedAt).map(({ id, name }) => ({ id, name })),
        next: null,
      };
    },

    async 'POST /members'({ actor, body }) {
      await limits.spend(['invitationsPerWorkspace', actor.member.workspaceId]);
      const { row, link } = await db.transaction(async (tx) => {
        const invited = await invite(tx, actor, body);
        return { row: invited, link: await links.issue(tx, 'invitation', invited.id) };
      });
      events.emit(row.workspaceId, { to: 'managers' }, { type: 'changed', topic: 'members' });
      return { ...describe(row), invitationLink: (await mailInvitation(actor, row.email, link)) ? null : link };
    },

    async 'PATCH /members/:id'({ actor, params, body }) {
      const row = await db.transaction(async (tx) => {
        await lockTeam(tx, actor);
        return change(tx, actor, params.id, body);
      });
      // A new role may have moved the workspace's ownership.
      if (body.role) await directory.reload(row.workspaceId);
      else if (row.accountId) await directory.reloadAccount(row.accountId);
      events.emit(
        row.workspaceId,
        { to: 'number', numberId: null, memberIds: [row.id] },
        { type: 'changed', topic: 'members' },
      );
      return describe(row);
    },

    async 'DELETE /members/:id'({ actor, params }) {
      const { workspaceId } = actor.member;
      const left = await db.transaction((tx) => remove(tx, actor, params.id));
      await directory.reload(workspaceId);
      events.emit(workspaceId, { to: 'everyone' }, { type: 'changed', topic: 'members' });
      for (const number of left.map(numberRecordOf)) {
        events.emit(workspaceId, { to: 'number', numberId: number.id }, { type: 'number.state', number });
      }
    },
  } satisfies Partial<Handlers<typeof accountEndpoints>>;
}
