// Posts one event to one webhook or connector.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import { Webhook } from 'standardwebhooks';
import { poster } from '../http/outgoing';
import { fillTemplate } from './connectors';
import type { IntegrationContext, IntegrationRow } from './context';
import type { OutsideEvent } from './events';
import { oauthCause, type Tokens } from './oauth';
import { integrations } from './tables';

export interface Delivery {
  integrationId: string;
  /** The same on every try, so that a receiver can drop a repeat. */
  id: string;
  event: OutsideEvent;
}

const EXPIRY_MARGIN_MS = 30_000;
const LOCK_POLL_MS = 100;
const NO_LONGER_AUTHORISED = 'It no longer accepts this link. Connect it again.';

export function deliverer(context: IntegrationContext) {
  const { settings, clock, cluster, db, secrets, tokens } = context;
  const postToWebhook = poster({ allowPrivate: settings.WEBHOOK_ALLOW_PRIVATE });
  const postToConnector = poster({ allowPrivate: true });

  function toWebhook(row: IntegrationRow, { id, event }: Delivery) {
    const body = JSON.stringify(event);
    const now = new Date(clock.now());
    return postToWebhook(row.targetUrl ?? '', body, {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': Math.floor(now.getTime() / 1000),
      'webhook-signature': new Webhook(secrets.open(row.sealed) ?? '').sign(id, now, body),
    });
  }

  async function refresh(row: IntegrationRow, stale: Tokens): Promise<Tokens> {
    const sealed = (await context.read(row.id))?.sealed ?? null;
    const held = tokens.open(sealed);
    if (held && held.access !== stale.access) return held;
    const connector = context.connectorOf(row);
    if (!sealed || !held?.refresh || !connector) throw new Error(NO_LONGER_AUTHORISED);
    const unchanged = and(eq(integrations.id, row.id), eq(integrations.sealed, sealed));
    const fresh = await connector.oauth.refresh(held.refresh).catch(async (error: unknown) => {
      if (oauthCause(error) !== 'invalid_grant')
        throw new Error(`Its token could not be renewed (${oauthCause(error)}).`);
      await db
        .update(integrations)
        .set({ connected: false, sealed: null, lastError: NO_LONGER_AUTHORISED })
        .where(unchanged);
      context.changed(row.workspaceId);
      throw new Error(NO_LONGER_AUTHORISED);
    });
    await db
      .update(integrations)
      .set({ sealed: tokens.seal(fresh) })
      .where(unchanged);
    return fresh;
  }

  /** Many vendors let a refresh token be used only once, so servers and jobs take turns. */
  async function renew(row: IntegrationRow, stale: Tokens): Promise<Tokens> {
    const [key, holder] = [`connector:${row.id}`, randomUUID()];
    while (!(await cluster.ledger.take(key, holder, 1))) await sleep(LOCK_POLL_MS);
    return refresh(row, stale).finally(() => cluster.ledger.release(key, holder));
  }

  async function toConnector(row: IntegrationRow, { id, event }: Delivery) {
    const entry = context.connectorOf(row)?.entry;
    const held = tokens.open(row.sealed);
    if (!entry || !held) throw new Error('This server no longer offers it.');
    const body = JSON.stringify(fillTemplate(entry.body, { id, ...event }));
    const post = ({ access }: Tokens) =>
      postToConnector(entry.eventUrl, body, {
        authorization: `Bearer ${access}`,
        'content-type': entry.contentType ?? 'application/json',
      });
    const expired = held.refresh && (held.expiresAt ?? Infinity) < clock.now() + EXPIRY_MARGIN_MS;
    const answer = expired ? null : await post(held);
    return answer && answer.status !== 401 ? answer : post(await renew(row, held));
  }

  return async (delivery: Delivery, { last }: { last: boolean }): Promise<void> => {
    const row = await context.read(delivery.integrationId);
    if (!row?.connected) return;
    try {
      const { status } = await (row.kind === 'webhook' ? toWebhook : toConnector)(row, delivery);
      if (status < 200 || status >= 300) throw new Error(`It answered with HTTP status ${status}.`);
    } catch (error) {
      if (last) await context.update(row, { lastError: (error as Error).message });
      throw error;
    }
    if (row.lastError) await context.update(row, { lastError: null });
  };
}
