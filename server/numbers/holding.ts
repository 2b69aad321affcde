// A number's life: provisioning, active, releasing, released. Each step is stored first, so a restart can finish it.
import { and, eq, inArray, like, ne, type SQL } from 'drizzle-orm';
import type { AvailableNumber, NumberState, PhoneNumber } from '@/shared/model';
import { ApiError } from '../http/api-error';
import type { Platform } from '../platform';
import { numberRecordOf } from './record';
import type { NumberSupply } from './supply';
import { numbers } from './tables';

const SANDBOX_MARK = 'sandbox:';
const RETRY_MS = 2000;

export type NumberRow = typeof numbers.$inferSelect;

export function createHolding({ db, directory, events, settings, log }: Platform, supply: NumberSupply | null) {
  const closing = new AbortController();

  /** `alsoTell` are members who could see the number before this change. */
  async function announce(row: NumberRow, alsoTell: string[] = []): Promise<PhoneNumber> {
    const number = numberRecordOf(row);
    await directory.reload(number.workspaceId);
    const memberIds = [...number.assignees, ...alsoTell];
    events.emit(number.workspaceId, { to: 'number', numberId: number.id, memberIds }, { type: 'number.state', number });
    return number;
  }

  async function change(which: SQL | undefined, values: Partial<NumberRow>): Promise<PhoneNumber[]> {
    const rows = await db.update(numbers).set(values).where(which).returning();
    return Promise.all(rows.map((row) => announce(row)));
  }

  const inState = (id: string, state: NumberState) => and(eq(numbers.id, id), eq(numbers.state, state));

  /** Stores the carrier's answer, however long the database is away. */
  async function settle(which: SQL | undefined, values: Partial<NumberRow>): Promise<void> {
    if (closing.signal.aborted) return;
    try {
      await change(which, values);
    } catch (error) {
      log.error({ err: error }, "The carrier's answer to a purchase could not be stored, and will be tried again");
      setTimeout(() => void settle(which, values), RETRY_MS).unref();
    }
  }

  async function provision(from: NumberSupply, { id, e164 }: NumberRow): Promise<void> {
    const outcome = await from.provision(e164).then(
      (providerId): Partial<NumberRow> => ({ state: 'active', providerId }),
      (error: Error): Partial<NumberRow> => ({ state: 'released', error: error.message }),
    );
    await settle(inState(id, 'provisioning'), outcome);
  }

  async function finishRelease({ id, e164 }: { id: string; e164: string }): Promise<void> {
    await supply?.release(e164);
    await change(inState(id, 'releasing'), { state: 'released' });
  }

  return {
    announce,
    change,

    async buy(from: NumberSupply, offer: AvailableNumber, buyer: { id: string; workspaceId: string }) {
      const { e164, country, type, voice, sms, monthlyCost } = offer;
      const [row] = await db
        .insert(numbers)
        .values({
          ...{ e164, country, type, voice, sms, monthlyCost },
          workspaceId: buyer.workspaceId,
          assignees: [buyer.id],
          providerId: settings.sandbox ? SANDBOX_MARK : '',
          state: 'provisioning',
        })
        .onConflictDoNothing()
        .returning();
      if (!row) throw new ApiError(409, 'number_taken', 'That number has just been taken. Choose another.');
      try {
        return await announce(row);
      } finally {
        void provision(from, row);
      }
    },

    /** Safe to repeat, and a repeat finishes a release that the carrier refused before. */
    async release(number: NumberRow): Promise<void> {
      if (number.state === 'released') return;
      await change(and(eq(numbers.id, number.id), ne(numbers.state, 'released')), { state: 'releasing' });
      await finishRelease(number);
    },

    async resume(): Promise<void> {
      if (!settings.sandbox) {
        await change(and(like(numbers.providerId, `${SANDBOX_MARK}%`), ne(numbers.state, 'released')), {
          state: 'released',
          error: 'This was a sandbox number, so it was released when a real carrier was connected.',
        });
      }
      const cutShort = await db
        .select()
        .from(numbers)
        .where(inArray(numbers.state, ['provisioning', 'releasing']));
      for (const row of cutShort) {
        if (row.state === 'releasing') await finishRelease(row);
        else if (supply) void provision(supply, row);
      }
    },

    close: () => closing.abort(),
  };
}
