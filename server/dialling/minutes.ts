// Counts each workspace's dialled minutes for its day. The ledger decides; the database only outlasts a restart.
import { gte, sql } from 'drizzle-orm';
import { dateIn } from '@/shared/hours';
import type { Platform } from '../platform';
import { dialledMinutes } from './tables';

const KEPT_MS = 48 * 3_600_000;

type Usage = typeof dialledMinutes.$inferSelect;

const keyOf = ({ workspaceId, date }: Omit<Usage, 'minutes'>) => `minutes:${workspaceId}:${date}`;

export async function openMinutes({ db, cluster: { ledger }, clock, directory, log }: Platform) {
  const unsaved = new Map<string, Usage>();
  let saving: Promise<void> | null = null;

  const recent = gte(dialledMinutes.date, dateIn('UTC', clock.now() - KEPT_MS));
  for (const usage of await db.select().from(dialledMinutes).where(recent)) {
    // With several servers, only the first to find the ledger empty fills it.
    if ((await ledger.add(`${keyOf(usage)}:restored`, 1, KEPT_MS)) > 1) continue;
    const known = await ledger.add(keyOf(usage), 0, KEPT_MS);
    if (known < usage.minutes) await ledger.add(keyOf(usage), usage.minutes - known, KEPT_MS);
  }

  async function save(): Promise<void> {
    while (unsaved.size > 0) {
      const batch = [...unsaved.values()];
      unsaved.clear();
      await db
        .insert(dialledMinutes)
        .values(batch)
        .onConflictDoUpdate({
          target: [dialledMinutes.date, dialledMinutes.workspaceId],
          set: { minutes: sql`greatest(${dialledMinutes.minutes}, excluded.minutes)` },
        })
        .catch((error: unknown) => log.error({ err: error }, 'Dialled minutes were not saved; the next one retries'));
    }
    saving = null;
  }

  return {
    /** Gives the day's new total. Adding none reads it. */
    async add(workspaceId: string, count: number): Promise<number> {
      const day = {
        workspaceId,
        date: dateIn(directory.office(workspaceId)?.workspace.timeZone ?? 'UTC', clock.now()),
      };
      const minutes = await ledger.add(keyOf(day), count, KEPT_MS);
      if (count > 0) {
        unsaved.set(keyOf(day), { ...day, minutes });
        saving ??= save();
      }
      return minutes;
    },
    close: async () => void (await saving),
  };
}
