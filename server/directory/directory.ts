// Workspaces, members, numbers and sign-ins in memory. Every server holds all of them and re-reads what changes.
import { and, type Column, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import type { PhoneNumber } from '@/shared/model';
import { devices, members, type PushAddress, workspaces } from '../accounts/tables';
import type { Actor, SignIn } from '../http/handlers';
import { numberRecordOf } from '../numbers/record';
import { numbers } from '../numbers/tables';
import type { Colleague, Directory, Office, Platform } from '../platform';
import { canWake } from '../push/services';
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

interface HeldOffice extends Office {
  members: Map<string, Colleague>;
  numbers: Map<string, PhoneNumber>;
  accountIds: Set<string>;
}

type MemberRow = typeof members.$inferSelect;
type DeviceRow = typeof devices.$inferSelect;
type Subject = { kind: 'workspace' | 'account'; id: string } | { kind: 'everything' };

export async function loadDirectory(
  platform: Pick<Platform, 'settings' | 'db' | 'cluster' | 'log'>,
): Promise<FullDirectory> {
  const { settings, db, cluster, log } = platform;
  const offices = new Map<string, HeldOffice>();
  const activeNumbers = new Map<string, PhoneNumber>();
  const signIns = new Map<string, SignIn>();
  const devicesOf = new Map<string, DeviceRow[]>();
  const pushAddresses = new Map<string, PushAddress | null>();
  const seats = new Map<string, { workspaceId: string; memberId: string }>();
  const listeners: Parameters<Directory['onReload']>[0][] = [];
  const seen = new Set<string>();

  function setDevices(accountId: string, rows: DeviceRow[]) {
    for (const { tokenHash, id } of devicesOf.get(accountId) ?? []) {
      signIns.delete(tokenHash);
      pushAddresses.delete(id);
    }
    for (const { tokenHash, id, push } of rows) {
      signIns.set(tokenHash, { accountId, deviceId: id });
      pushAddresses.set(id, push);
    }
    devicesOf.set(accountId, rows);
  }

  function seat(row: MemberRow, accountId: string, signedIn: DeviceRow[]) {
    const office = offices.get(row.workspaceId);
    setDevices(accountId, signedIn);
    seats.set(accountId, { workspaceId: row.workspaceId, memberId: row.id });
    const shown = signedIn.map(({ id, name, push }) => ({ id, name, wakeable: canWake(settings, push) }));
    office?.members.set(row.id, colleagueOf(row, shown));
    office?.accountIds.add(accountId);
  }

  function forget({ workspace, numbers: held, accountIds }: HeldOffice) {
    for (const number of held.values())
      if (activeNumbers.get(number.e164) === number) activeNumbers.delete(number.e164);
    for (const accountId of accountIds) {
      // Unless the account has since joined another workspace.
      if (seats.get(accountId)?.workspaceId !== workspace.id) continue;
      seats.delete(accountId);
      setDevices(accountId, []);
    }
  }

  /** One workspace, or all of them, in four queries. */
  async function readWorkspaces(id?: string) {
    const within = (column: Column) => (id ? eq(column, id) : undefined);
    const seated = and(within(members.workspaceId), isNotNull(members.accountId));
    const seatedAccounts = db.select({ id: members.accountId }).from(members).where(seated);
    const [workspaceRows, memberRows, deviceRows, numberRows] = await Promise.all([
      db.select().from(workspaces).where(within(workspaces.id)),
      db.select().from(members).where(seated).orderBy(members.extension),
      db.select().from(devices).where(inArray(devices.accountId, seatedAccounts)),
      db
        .select()
        .from(numbers)
        .where(and(within(numbers.workspaceId), ne(numbers.state, 'released')))
        .orderBy(numbers.createdAt),
    ]);
    for (const row of workspaceRows) {
      const old = offices.get(row.id);
      if (old) forget(old);
      const contents = { members: new Map(), numbers: new Map(), accountIds: new Set<string>() };
      offices.set(row.id, { workspace: workspaceRecordOf(row), policy: row.policy, ...contents });
    }
    for (const number of numberRows.map(numberRecordOf)) {
      offices.get(number.workspaceId)?.numbers.set(number.id, number);
      if (number.state === 'active') activeNumbers.set(number.e164, number);
    }
    const byAccount = new Map<string, DeviceRow[]>();
    for (const row of deviceRows) byAccount.set(row.accountId, [...(byAccount.get(row.accountId) ?? []), row]);
    for (const row of memberRows) if (row.accountId) seat(row, row.accountId, byAccount.get(row.accountId) ?? []);
    for (const row of workspaceRows) for (const listener of listeners) listener(row.id);
  }

  async function readAccount(accountId: string) {
    const [[member], signedIn] = await Promise.all([
      db.select().from(members).where(eq(members.accountId, accountId)),
      db.select().from(devices).where(eq(devices.accountId, accountId)),
    ]);
    const before = seats.get(accountId);
    if (before && before.memberId !== member?.id) await readWorkspaces(before.workspaceId);
    if (!member) return setDevices(accountId, signedIn);
    if (!offices.has(member.workspaceId)) return readWorkspaces(member.workspaceId);
    seat(member, accountId, signedIn);
    for (const listener of listeners) listener(member.workspaceId, member.id);
  }

  async function readEverything() {
    await readWorkspaces();
    // These are looked up again when next used.
    for (const accountId of [...devicesOf.keys()]) if (!seats.has(accountId)) setDevices(accountId, []);
  }

  const queue = reloadQueue<Subject>(log, (subject) => {
    if (subject.kind === 'everything') return readEverything();
    return subject.kind === 'workspace' ? readWorkspaces(subject.id) : readAccount(subject.id);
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
    pushAddress: (deviceId) => pushAddresses.get(deviceId) ?? null,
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
