// Writes live calls to the database behind their backs, in order, and closes those that a dead server left open.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { eq, inArray, max, ne, sql } from 'drizzle-orm';
import type { SavedDialog, Trunk } from '../carrier/sip/contract';
import type { Platform } from '../platform';
import type { CallFacts, CallLog } from './contract';
import { closeOrphan } from './orphans';
import type { Registry } from './registry';
import { liveCalls } from './tables';

/** After a crash, a call's duration is short by at most this. */
const HEARTBEAT_MS = 2000;
/** A server that is cut off from Redis but still writes its heartbeat is alive. */
const SILENT_MS = 3 * HEARTBEAT_MS;
const BATCH = 200;
const RETRY_MS = 1000;
/** A batch costs much the same whatever its size, so with several calls waiting it pays to let more gather. */
const GATHER_MS = 50;

export interface Entry {
  id: string;
  facts: CallFacts | null;
  dialogs: SavedDialog[];
  finished: boolean;
}

interface Pending {
  /** Read when its turn comes, so that a burst of changes costs one write. */
  read(): Entry;
  /** The call log needs it too, and not only the journal. */
  forLog: boolean;
  waiters: (() => void)[];
}

export class Journal {
  private readonly pending = new Map<string, Pending>();
  private readonly open = new Set<string>();
  private writing: Promise<void> | null = null;
  private retry: NodeJS.Timeout | null = null;
  private beating: Promise<void> | null = null;
  private readonly heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS);

  constructor(
    private readonly platform: Platform,
    private readonly parts: { callLog: CallLog; trunk: Trunk; registry: Registry },
  ) {}

  get backlog(): number {
    return this.pending.size;
  }

  /** Resolves once stored, which in a database outage is when it ends. */
  write(id: string, read: () => Entry, forLog: boolean): Promise<void> {
    return new Promise((stored) => {
      this.enqueue(id, { read, forLog, waiters: [stored] });
      this.startWriting();
    });
  }

  private enqueue(id: string, change: Pending, isNewest = true): void {
    const other = this.pending.get(id);
    if (!other) return void this.pending.set(id, change);
    if (isNewest) other.read = change.read;
    other.forLog ||= change.forLog;
    other.waiters.push(...change.waiters);
  }

  private startWriting(): void {
    if (this.writing || this.retry || this.pending.size === 0) return;
    const isWorthWaiting = this.pending.size > 1 && this.pending.size < BATCH;
    this.writing = (isWorthWaiting ? sleep(GATHER_MS) : nextTurn())
      .then(() => this.writeBatch())
      .finally(() => {
        this.writing = null;
        this.startWriting();
      });
  }

  private async writeBatch(): Promise<void> {
    const batch: { change: Pending; entry: Entry }[] = [];
    for (const [id, change] of this.pending) {
      this.pending.delete(id);
      if (batch.push({ change, entry: change.read() }) === BATCH) break;
    }
    const unwritten = new Set(batch);
    await this.guarded(async () => {
      await this.keep(batch.map(({ entry }) => entry));
      const stored = await this.storeInLog(batch);
      const finished = stored.filter(({ entry }) => entry.finished).map(({ entry }) => entry.id);
      if (finished.length > 0) await this.platform.db.delete(liveCalls).where(inArray(liveCalls.id, finished));
      for (const id of finished) this.open.delete(id);
      for (const item of stored) {
        unwritten.delete(item);
        for (const resolve of item.change.waiters) resolve();
      }
    });
    if (unwritten.size === 0) return;
    for (const { change, entry } of unwritten) this.enqueue(entry.id, change, false);
    this.retry = setTimeout(() => {
      this.retry = null;
      this.startWriting();
    }, RETRY_MS);
  }

  /** The journal's row comes first, so that a crash before the log is written still finds the call's last state. */
  private async keep(entries: Entry[]): Promise<void> {
    const { db, cluster, clock } = this.platform;
    const heartbeatAt = new Date(clock.now());
    await db
      .insert(liveCalls)
      .values(
        entries.map(({ id, facts, dialogs }) => ({ id, facts, dialogs, heartbeatAt, serverId: cluster.serverId })),
      )
      .onConflictDoUpdate({
        target: liveCalls.id,
        set: { facts: sql`excluded.facts`, dialogs: sql`excluded.dialogs`, heartbeatAt, serverId: cluster.serverId },
      });
    for (const { id } of entries) this.open.add(id);
  }

  /** Gives those that were stored. One call that the log refuses must not hold up the others. */
  private async storeInLog<Item extends { change: Pending; entry: Entry }>(items: Item[]): Promise<Item[]> {
    const facts = items.flatMap(({ change, entry }) => (change.forLog && entry.facts ? [entry.facts] : []));
    if (facts.length === 0 || (await this.guarded(() => this.parts.callLog.store(facts)))) return items;
    if (items.length === 1) return [];
    const half = Math.ceil(items.length / 2);
    const first = await this.storeInLog(items.slice(0, half));
    return [...first, ...(await this.storeInLog(items.slice(half)))];
  }

  private beat(): void {
    const { db, cluster, clock } = this.platform;
    this.beating ??= this.guarded(async () => {
      if (this.open.size > 0) {
        await db
          .update(liveCalls)
          .set({ heartbeatAt: new Date(clock.now()) })
          .where(eq(liveCalls.serverId, cluster.serverId));
      }
      if (this.platform.settings.REDIS_URL) await this.adoptOrphans();
    }).then(() => void (this.beating = null));
  }

  async adoptOrphans(): Promise<void> {
    const { db, cluster, clock, settings, log } = this.platform;
    const owners = await db
      .select({ serverId: liveCalls.serverId, beatAt: max(liveCalls.heartbeatAt) })
      .from(liveCalls)
      .where(ne(liveCalls.serverId, cluster.serverId))
      .groupBy(liveCalls.serverId);
    const beats = new Map(owners.map(({ serverId, beatAt }) => [serverId, Number(beatAt)]));
    // Members also see calls that their server died too soon to write down.
    for (const serverId of new Set([...beats.keys(), ...this.parts.registry.owners()])) {
      const stillWrites = settings.REDIS_URL && clock.now() - (beats.get(serverId) ?? 0) < SILENT_MS;
      if (serverId === cluster.serverId || stillWrites || !(await cluster.isGone(serverId))) continue;
      this.parts.registry.retire(serverId);
      const rows = await db
        .update(liveCalls)
        .set({ serverId: cluster.serverId })
        .where(eq(liveCalls.serverId, serverId))
        .returning();
      for (const { id, facts, dialogs, heartbeatAt } of rows) {
        log.warn({ callId: id }, 'Closing a call whose server stopped');
        for (const dialog of dialogs) this.parts.trunk.hangUpOrphan(dialog);
        const closed = facts && (await closeOrphan(facts, heartbeatAt, settings.RECORDINGS_DIR));
        void this.write(id, () => ({ id, facts: closed, dialogs: [], finished: true }), true);
      }
    }
  }

  private async guarded(work: () => Promise<void>): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (error) {
      this.platform.log.error({ err: error }, 'The call journal could not be written, and will be tried again');
      return false;
    }
  }

  /** Writes what it can. What the database refuses now is closed from the journal's last rows at the next start. */
  async close(): Promise<void> {
    clearInterval(this.heartbeat);
    await this.beating;
    if (this.retry) clearTimeout(this.retry);
    this.retry = null;
    this.startWriting();
    while (this.writing) await this.writing;
    if (this.retry) clearTimeout(this.retry);
  }
}
