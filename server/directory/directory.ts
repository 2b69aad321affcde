// Workspaces, members, numbers and sign-ins in memory. Every server holds all of them and re-reads what changes.
import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import type { PhoneNumber } from '@/shared/model';
import { devices, members, workspaces } from '../accounts/tables';
import type { Actor, SignIn } from '../http/handlers';
import { numberRecordOf } from '../numbers/record';
import { numbers } from '../numbers/tables';
import type { Colleague, Directory, Office, Platform } from '../platform';
import { colleagueOf, workspaceRecordOf } from './colleague';
import { reloadQueue } from './reload-queue';

export interface FullDirectory extends Directory {
  offices(): Iterable<Office>;
  /** Asks the database only about a token that isn't known here, which another server may just have issued. */
  findSignIn(tokenHash: string): Promise<SignIn | undefined>;
  findActor(signIn: SignIn): Promise<Actor | undefined>;
  memberOf(accountId: string): Colleague | undefined;
  /** Gives the devices that were used since the last call. */
  takeSeenDevices(): string[];
  close(): Promise<void>;
}

type MemberRow = typeof members.$inferSelect;
type DeviceRow = typeof devices.$inferSelect;
type Subject = { kind: 'workspace' | 'account'; id: string } | { kind: 'everything' };

export async function loadDirectory(platform: Pick<Platform, 'db' | 'cluster' | 'log'>): Promise<FullDirectory> {
  const { db, cluster, log } = platform;
  const offices = new Map<string, Office & { members: Map<string, Colleague> }>();
  const activeNumbers = new Map<string, PhoneNumber>();
  const signIns = new Map<string, SignIn>();
  const tokensOf = new Map<string, string[]>();
  const seats = new Map<string, { workspaceId: string; memberId: string }>();
  const listeners: Parameters<Directory['onReload']>[0][] = [];
  const seen = new Set<string>();

  function setDevices(accountId: string, rows: DeviceRow[]) {
    for (const tokenHash of tokensOf.get(accountId) ?? []) signIns.delete(tokenHash);
    for (const { tokenHash, id } of rows) signIns.set(tokenHash, { accountId, deviceId: id });
    tokensOf.set(
      accountId,
      rows.map((row) => row.tokenHash),
    );
  }

  function seat(row: MemberRow, accountId: string, signedIn: DeviceRow[]) {
    setDevices(accountId, signedIn);
    seats.set(accountId, { workspaceId: row.workspaceId, memberId: row.id });
    offices.get(row.workspaceId)?.members.set(row.id, colleagueOf(row, signedIn));
  }

  async function readWorkspace(id: string) {
    const seated = and(eq(members.workspaceId, id), isNotNull(members.accountId));
    const [[row], memberRows, deviceRows, numberRows] = await Promise.all([
      db.select().from(workspaces).where(eq(workspaces.id, id)),
      db.select().from(members).where(seated).orderBy(members.extension),
      db
        .select()
        .from(devices)
        .where(inArray(devices.accountId, db.select({ id: members.accountId }).from(members).where(seated))),
      db
        .select()
        .from(numbers)
        .where(and(eq(numbers.workspaceId, id), ne(numbers.state, 'released')))
        .orderBy(numbers.createdAt),
    ]);
    if (!row) return;
    for (const old of offices.get(id)?.numbers.values() ?? []) {
      if (activeNumbers.get(old.e164) === old) activeNumbers.delete(old.e164);
    }
    const held = numberRows.map(numberRecordOf);
    for (const number of held) if (number.state === 'active') activeNumbers.set(number.e164, number);
    offices.set(id, {
      workspace: workspaceRecordOf(row),
      policy: row.policy,
      members: new Map(),
      numbers: new Map(held.map((number) => [number.id, number])),
    });
    const byAccount = new Map<string, DeviceRow[]>();
    for (const device of deviceRows) byAccount.set(device.accountId, [...(byAccount.get(device.accountId) ?? []), device]);
    for (const member of memberRows) {
      if (member.accountId) seat(member, member.accountId, byAccount.get(member.accountId) ?? []);
    }
    for (const [accountId, { workspaceId, memberId }] of seats) {
      // Removal ends a member's sign-ins with their seat.
      if (workspaceId === id && !offices.get(id)?.members.has(memberId)) unseat(accountId);
    }
    for (const listener of listeners) listener(id);
  }

  function unseat(accountId: string) {
    seats.delete(accountId);
    setDevices(accountId, []);
  }

  async function readAccount(accountId: string) {
    const [[member], signedIn] = await Promise.all([
      db.select().from(members).where(eq(members.accountId, accountId)),
      db.select().from(devices).where(eq(devices.accountId, accountId)),
    ]);
    const before = seats.get(accountId);
    if (before && before.memberId !== member?.id) await readWorkspace(before.workspaceId);
    if (!member) return setDevices(accountId, signedIn);
    if (!offices.has(member.workspaceId)) return readWorkspace(member.workspaceId);
    seat(member, accountId, signedIn);
    for (const listener of listeners) listener(member.workspaceId, member.id);
  }

  async function readEverything() {
    for (const { id } of await db.select({ id: workspaces.id }).from(workspaces)) await readWorkspace(id);
    for (const accountId of [...tokensOf.keys()]) if (!seats.has(accountId)) setDevices(accountId, []);
  }

  const queue = reloadQueue<Subject>(log, (subject) => {
    if (subject.kind === 'everything') return readEverything();
    return subject.kind === 'workspace' ? readWorkspace(subject.id) : readAccount(subject.id);
  });

  function reloadEverywhere(subject: Subject) {
    cluster.publish('directory', subject);
    return queue.now(subject);
  }

  function memberOf(accountId: string): Colleague | undefined {
    const held = seats.get(accountId);
    return held && offices.get(held.workspaceId)?.members.get(held.memberId);
  }

  cluster.subscribe<Subject>('directory', (subject, from) => from !== cluster.serverId && queue.soon(subject));
  // What that server announced while it could not be heard is lost.
  cluster.onServerJoined(() => queue.soon({ kind: 'everything' }));
  await queue.now({ kind: 'everything' });

  return {
    office: (id) => offices.get(id),
    offices: () => offices.values(),
    activeNumber: (e164) => activeNumbers.get(e164),
    reload: (id) => reloadEverywhere({ kind: 'workspace', id }),
    reloadAccount: (id) => reloadEverywhere({ kind: 'account', id }),
    onReload: (listener) => void listeners.push(listener),
    async findSignIn(tokenHash) {
      if (!signIns.has(tokenHash)) {
        const [device] = await db.select().from(devices).where(eq(devices.tokenHash, tokenHash));
        if (device) await queue.now({ kind: 'account', id: device.accountId });
      }
      const signIn = signIns.get(tokenHash);
      if (signIn) seen.add(signIn.deviceId);
      return signIn;
    },
    async findActor(signIn) {
      if (!seats.has(signIn.accountId)) await queue.now({ kind: 'account', id: signIn.accountId });
      const member = memberOf(signIn.accountId);
      const office = member && offices.get(member.workspaceId);
      return office && { ...signIn, member, office };
    },
    memberOf,
    takeSeenDevices() {
      const ids = [...seen];
      seen.clear();
      return ids;
    },
    close: queue.close,
  };
}
