// What the parts of the integrations feature share.
import { eq } from 'drizzle-orm';
import type { Integration } from '@/shared/model';
import type { Platform } from '../platform';
import type { ConnectorEntry } from './connectors';
import { oauthClient, type Tokens } from './oauth';
import { sealer } from './sealing';
import { integrations } from './tables';

export type IntegrationRow = typeof integrations.$inferSelect;
export type IntegrationContext = ReturnType<typeof integrationContext>;

export function integrationContext(platform: Platform, entries: ConnectorEntry[]) {
  const { db, events, settings, clock, keyFor } = platform;
  const redirectUri = `${settings.PUBLIC_URL}/integrations/oauth/callback`;
  const secrets = sealer<string>(keyFor('webhook-secrets'));
  const connectors = new Map(
    entries.map((entry) => [entry.id, { entry, oauth: oauthClient(entry, redirectUri, () => clock.now()) }]),
  );
  const changed = (workspaceId: string) =>
    events.emit(workspaceId, { to: 'admins' }, { type: 'changed', topic: 'integrations' });

  return {
    ...platform,
    entries,
    secrets,
    tokens: sealer<Tokens>(keyFor('connector-tokens')),
    changed,
    /** Undefined for a webhook, and once the operator has taken the entry out of the file. */
    connectorOf: (row: IntegrationRow) => connectors.get(row.connectorId ?? ''),
    read: async (id: string) => (await db.select().from(integrations).where(eq(integrations.id, id))).at(0),
    async update(row: IntegrationRow, values: Partial<IntegrationRow>): Promise<IntegrationRow> {
      await db.update(integrations).set(values).where(eq(integrations.id, row.id));
      changed(row.workspaceId);
      return { ...row, ...values };
    },
    recordOf: ({ connectorId, sealed, createdAt, ...row }: IntegrationRow): Integration => ({
      ...row,
      secret: row.kind === 'webhook' ? secrets.open(sealed) : null,
    }),
  };
}
