// An account's sign-ins: listing them, ending them, and letting unused ones lapse.
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { accountEndpoints } from '@/shared/api/accounts';
import type { FullDirectory } from '../directory/directory';
import { notFound } from '../http/api-error';
import type { Handlers } from '../http/handlers';
import type { AccountServices } from './services';
import { devices, links } from './tables';

const IDLE_LIFE_MS = 180 * 86_400_000;
const SWEEP_MS = 5 * 60_000;

export function deviceHandlers({ db, devicesChanged }: AccountServices) {
  async function signOut(accountId: string, deviceId: string) {
    const ended = await db.delete(devices).where(and(eq(devices.id, deviceId), eq(devices.accountId, accountId)));
    await devicesChanged(accountId);
    return ended.rowCount;
  }

  return {
    'POST /auth/logout': async ({ signIn }) => void (await signOut(signIn.accountId, signIn.deviceId)),

    async 'GET /me/devices'({ signIn }) {
      const own = eq(devices.accountId, signIn.accountId);
      const rows = await db.select().from(devices).where(own).orderBy(desc(devices.lastSeenAt));
      const items = rows.map(({ id, name, push, lastSeenAt }) => ({
        id,
        name,
        current: id === signIn.deviceId,
        push: push?.service ?? null,
        lastSeenAt: lastSeenAt.toISOString(),
      }));
      return { items, next: null };
    },

    async 'DELETE /me/devices/:id'({ signIn, params }) {
      if (!(await signOut(signIn.accountId, params.id))) throw notFound('device');
    },
  } satisfies Partial<Handlers<typeof accountEndpoints>>;
}

/** Notes which devices were used, in one write for all of them, and clears away lapsed sign-ins and links. */
export function startSweeping({ db, clock, log, presence, devicesChanged }: AccountServices, directory: FullDirectory) {
  async function sweep() {
    const now = new Date(clock.now());
    const connected = [...directory.offices()]
      .flatMap((office) => [...office.members.keys()].flatMap(presence.openApps))
      .map((app) => app.deviceId);
    const seen = sql`${devices.id} = any(${sql.param([...directory.takeSeenDevices(), ...connected])})`;
    await db.update(devices).set({ lastSeenAt: now }).where(seen);
    await db.delete(links).where(lt(links.expiresAt, now));
    const idle = lt(devices.lastSeenAt, new Date(now.getTime() - IDLE_LIFE_MS));
    const lapsed = await db.delete(devices).where(idle).returning({ accountId: devices.accountId });
    for (const accountId of new Set(lapsed.map((row) => row.accountId))) await devicesChanged(accountId);
  }

  let cancel = clock.after(SWEEP_MS, function again() {
    cancel = clock.after(SWEEP_MS, again);
    sweep().catch((error: unknown) => log.warn({ err: error }, 'Lapsed sign-ins could not be cleared'));
  });
  return () => cancel();
}
