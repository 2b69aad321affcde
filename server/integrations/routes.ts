// The routes by which an Admin adds webhooks and links connectors.
import { randomBytes } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { integrationEndpoints } from '@/shared/api/integrations';
import { INTEGRATION_EVENTS } from '@/shared/model';
import { APP_SCHEME } from '@/shared/push';
import { onlyRow } from '../db/database';
import { ApiError, invalidField, notFound } from '../http/api-error';
import type { Actor, Handlers } from '../http/handlers';
import { isPlainlyPrivate } from '../http/private-hosts';
import type { IntegrationContext, IntegrationRow } from './context';
import { oauthCause } from './oauth';
import { sealer } from './sealing';
import { integrations } from './tables';

const MAX_WEBHOOKS = 20;
const ATTEMPT_LIFE_MS = 15 * 60_000;

/** Travels sealed as the OAuth `state`, so any server can finish what another began. */
interface Attempt {
  integrationId: string;
  deviceId: string;
  verifier: string;
  returnTo: 'website' | 'app';
  until: number;
}

export function integrationHandlers(context: IntegrationContext): Handlers<typeof integrationEndpoints> {
  const { db, settings, clock, log, recordOf, update } = context;
  const attempts = sealer<Attempt>(context.keyFor('connector-attempts'));
  const expired = () => new ApiError(400, 'attempt_expired', 'That authorisation has expired. Press Connect again.');

  function readTarget(typed: string): URL {
    const url = URL.parse(typed.includes('://') ? typed : `https://${typed}`);
    if (!url || !['http:', 'https:'].includes(url.protocol))
      throw invalidField('targetUrl', 'Enter a URL that starts with https://.');
    if (!settings.WEBHOOK_ALLOW_PRIVATE && isPlainlyPrivate(url)) {
      throw invalidField(
        'targetUrl',
        'That is a private address. The operator can allow those with WEBHOOK_ALLOW_PRIVATE.',
      );
    }
    return url;
  }

  const ofWorkspace = ({ member }: Actor) => eq(integrations.workspaceId, member.workspaceId);
  const list = (actor: Actor) =>
    db.select().from(integrations).where(ofWorkspace(actor)).orderBy(integrations.createdAt, integrations.name);

  async function find(actor: Actor, id: string): Promise<IntegrationRow> {
    const row = await context.read(id);
    if (row?.workspaceId !== actor.member.workspaceId) throw notFound('integration');
    return row;
  }

  function connectorOf(row: IntegrationRow) {
    const connector = context.connectorOf(row);
    if (!connector) throw notFound('connector');
    return connector;
  }

  return {
    async 'GET /integrations'({ actor }) {
      const known = await list(actor);
      // A connector gets its row, and so its id, when the workspace first sees it.
      const unseen = context.entries
        .filter(({ id }) => !known.some(({ connectorId }) => connectorId === id))
        .map(({ id, name, events = [...INTEGRATION_EVENTS] }) => ({ connectorId: id, name, events }))
        .map((entry) => ({
          ...entry,
          workspaceId: actor.member.workspaceId,
          kind: 'crm_connector' as const,
          connected: false,
        }));
      if (unseen.length > 0) await db.insert(integrations).values(unseen).onConflictDoNothing();
      const rows = unseen.length > 0 ? await list(actor) : known;
      return { items: rows.filter((row) => row.connected || context.connectorOf(row)).map(recordOf), next: null };
    },

    async 'POST /integrations'({ actor, body }) {
      const { workspaceId } = actor.member;
      const url = readTarget(body.targetUrl);
      if ((await db.$count(integrations, and(ofWorkspace(actor), eq(integrations.kind, 'webhook')))) >= MAX_WEBHOOKS) {
        throw new ApiError(409, 'too_many_webhooks', `A workspace has at most ${MAX_WEBHOOKS} webhooks.`);
      }
      const sealed = context.secrets.seal(`whsec_${randomBytes(32).toString('base64')}`);
      const chosen = {
        name: body.name || url.host,
        targetUrl: url.href,
        events: [...new Set(body.events ?? INTEGRATION_EVENTS)],
      };
      const row = onlyRow(
        await db
          .insert(integrations)
          .values({ workspaceId, kind: 'webhook', connected: true, sealed, ...chosen })
          .returning(),
      );
      context.changed(workspaceId);
      return recordOf(row);
    },

    async 'PATCH /integrations/:id'({ actor, params, body }) {
      const row = await find(actor, params.id);
      if (row.kind !== 'webhook') throw notFound('webhook');
      const { href, host } = readTarget(body.targetUrl ?? row.targetUrl ?? '');
      const chosen = {
        name: (body.name ?? row.name) || host,
        targetUrl: href,
        events: [...new Set(body.events ?? row.events)],
      };
      return recordOf(await update(row, { ...chosen, lastError: href === row.targetUrl ? row.lastError : null }));
    },

    async 'DELETE /integrations/:id'({ actor, params }) {
      const row = await find(actor, params.id);
      if (row.kind === 'webhook') {
        await db.delete(integrations).where(eq(integrations.id, row.id));
        return context.changed(row.workspaceId);
      }
      await update(row, { connected: false, sealed: null, lastError: null });
      const held = context.tokens.open(row.sealed);
      if (!held) return;
      await context
        .connectorOf(row)
        ?.oauth.revoke(held)
        .catch((error: unknown) => log.warn(`${row.name} did not revoke its token: ${oauthCause(error)}`));
    },

    async 'POST /integrations/:id/connect'({ actor, params, body: { returnTo } }) {
      const { oauth } = connectorOf(await find(actor, params.id));
      const verifier = randomBytes(32).toString('base64url');
      const until = clock.now() + ATTEMPT_LIFE_MS;
      const state = attempts.seal({ integrationId: params.id, deviceId: actor.deviceId, verifier, returnTo, until });
      return { url: await oauth.authorizationUrl(state, verifier) };
    },

    // Nothing is stored here. Someone tricked into authorising another's attempt can't finish it, and so links nothing.
    'GET /integrations/oauth/callback'({ query, request, response }) {
      const base = attempts.open(query.state)?.returnTo === 'app' ? `${APP_SCHEME}:/` : settings.PUBLIC_URL;
      const answer = Buffer.from(new URL(request.originalUrl, settings.PUBLIC_URL).search).toString('base64url');
      response.redirect(303, `${base}/app/integrations?answer=${answer}`);
    },

    async 'POST /integrations/oauth/finish'({ actor, body }) {
      const answer = new URLSearchParams(Buffer.from(body.answer, 'base64url').toString());
      const attempt = attempts.open(answer.get('state'));
      if (attempt?.deviceId !== actor.deviceId || attempt.until < clock.now()) throw expired();
      const row = await find(actor, attempt.integrationId);
      const { entry, oauth } = connectorOf(row);
      const tokens = await oauth.exchange(answer, attempt.verifier).catch((error: unknown) => {
        const cause = oauthCause(error);
        const message =
          cause === 'access_denied'
            ? `Access to ${entry.name} was not allowed.`
            : `${entry.name} refused the link (${cause}).`;
        throw new ApiError(400, 'not_authorised', message);
      });
      const events = entry.events ?? [...INTEGRATION_EVENTS];
      return recordOf(
        await update(row, {
          name: entry.name,
          events,
          connected: true,
          sealed: context.tokens.seal(tokens),
          lastError: null,
        }),
      );
    },
  };
}
