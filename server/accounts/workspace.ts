// Creating and changing a workspace.
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { accountEndpoints } from '@/shared/api/accounts';
import { onlyRow } from '../db/database';
import { workspaceRecordOf } from '../directory/colleague';
import { forbidden } from '../http/api-error';
import type { Handlers } from '../http/handlers';
import type { AccountServices } from './services';
import { lockUnseatedAccount } from './sign-in';
import { accounts, FIRST_EXTENSION, members, workspaces } from './tables';

/** For countries with several zones, the one where most people live. */
const MAIN_ZONES: Record<string, string> = {
  AR: 'America/Argentina/Buenos_Aires',
  AU: 'Australia/Sydney',
  BR: 'America/Sao_Paulo',
  CA: 'America/Toronto',
  CL: 'America/Santiago',
  CY: 'Asia/Nicosia',
  DE: 'Europe/Berlin',
  ES: 'Europe/Madrid',
  MX: 'America/Mexico_City',
  MY: 'Asia/Kuala_Lumpur',
  NZ: 'Pacific/Auckland',
  PT: 'Europe/Lisbon',
  US: 'America/New_York',
};

function timeZoneOf(country: string): string {
  // A getter in Node 20, and a method in later versions.
  const locale = new Intl.Locale('und', { region: country }) as { timeZones?: string[]; getTimeZones?(): string[] };
  return MAIN_ZONES[country] ?? (locale.getTimeZones?.() ?? locale.timeZones)?.[0] ?? 'UTC';
}

export function workspaceHandlers({ db, settings, directory, events }: AccountServices) {
  return {
    async 'POST /workspaces'({ signIn: { accountId }, body }) {
      const created = await db.transaction(async (tx) => {
        const { name, email, founder } = await lockUnseatedAccount(tx, accountId);
        // Else a removed member could start a workspace of their own, on the operator's trunk.
        if (!founder && !settings.OPEN_SIGNUP)
          throw forbidden('This server is joined by invitation. Ask an Admin for one.');
        const ownerId = randomUUID();
        const timeZone = body.timeZone ?? timeZoneOf(body.defaultCountry);
        const workspace = onlyRow(
          await tx
            .insert(workspaces)
            .values({ ...body, timeZone, ownerId })
            .returning(),
        );
        const owner = { id: ownerId, workspaceId: workspace.id, accountId, name, email, extension: FIRST_EXTENSION };
        await tx.insert(members).values({ ...owner, role: 'admin' });
        await tx.update(accounts).set({ founder: false }).where(eq(accounts.id, accountId));
        return workspace;
      });
      await directory.reload(created.id);
      return workspaceRecordOf(created);
    },

    async 'PATCH /workspace'({ actor, body }) {
      const { id } = actor.office.workspace;
      if (Object.keys(body).length === 0) return actor.office.workspace;
      const changed = onlyRow(await db.update(workspaces).set(body).where(eq(workspaces.id, id)).returning());
      await directory.reload(id);
      events.emit(id, { to: 'everyone' }, { type: 'changed', topic: 'workspace' });
      return workspaceRecordOf(changed);
    },
  } satisfies Partial<Handlers<typeof accountEndpoints>>;
}
