// Integrations: sends call and SMS events to each workspace's webhooks and connectors, by a durable job.
import { randomUUID } from 'node:crypto';
import { and, arrayContains, eq } from 'drizzle-orm';
import type { CallLog } from '../calls/contract';
import type { MessageFeed } from '../messages';
import type { Platform } from '../platform';
import { type ConnectorEntry, readConnectors } from './connectors';
import { integrationContext } from './context';
import { deliverer, type Delivery } from './delivery';
import { callEvent, messageEvent, type OutsideEvent } from './events';
import { integrationHandlers } from './routes';
import { integrations } from './tables';

const RETRIES = 3;

interface Extras {
  callLog: CallLog;
  messages: MessageFeed;
  /** Offered beside those in CONNECTORS_FILE. */
  connectors: ConnectorEntry[];
}

export async function startIntegrations(platform: Platform, { callLog, messages, connectors }: Extras) {
  const { settings, clock, db, jobs, log } = platform;
  const context = integrationContext(platform, [...connectors, ...readConnectors(settings.CONNECTORS_FILE)]);
  const retrying = { retries: RETRIES, firstDelaySec: settings.WEBHOOK_RETRY_SECONDS };
  const enqueue = await jobs.define<Delivery>('integration-event', retrying, deliverer(context));

  async function fanOut(event: OutsideEvent): Promise<void> {
    const wanting = and(eq(integrations.connected, true), arrayContains(integrations.events, [event.type]));
    const targets = await db
      .select({ id: integrations.id })
      .from(integrations)
      .where(and(eq(integrations.workspaceId, event.data.workspaceId), wanting));
    for (const { id } of targets) await enqueue({ integrationId: id, id: randomUUID(), event });
  }

  const underWay = new Set<Promise<void>>();
  function publish(happening: Omit<OutsideEvent, 'timestamp'> | null): void {
    if (!happening) return;
    const work = fanOut({ ...happening, timestamp: new Date(clock.now()).toISOString() })
      .catch((error: unknown) =>
        log.error({ err: error, type: happening.type }, 'An event did not reach the integrations'),
      )
      .finally(() => underWay.delete(work));
    underWay.add(work);
  }

  callLog.onStateChange((call) => publish(callEvent(call)));
  messages.onMessage((message) => publish(messageEvent(message)));

  return { handlers: integrationHandlers(context), close: async () => void (await Promise.all(underWay)) };
}
