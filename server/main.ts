// Starts every part of the server and wires them together.
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { Endpoints } from '@/shared/api';
import { startAccounts } from './accounts';
import { offerDumps } from './backup/socket';
import { startCallLog } from './call-log';
import { startCalls } from './calls';
import { openTrunk, trunkOptions } from './carrier/sip/trunk';
import { openStock } from './carrier/stock';
import { type Clock, systemClock } from './clock';
import { singleServer } from './cluster/single';
import { startContacts } from './contacts';
import type { EmbeddedStore } from './db/embedded';
import { loadKeys } from './db/keys';
import { openDatabase } from './db/open';
import { startDialling } from './dialling';
import { loadDirectory } from './directory/directory';
import { trackPresence } from './directory/presence';
import { trackAudiences } from './http/audiences';
import { dispatcher } from './http/dispatch';
import { serveEvents } from './http/event-socket';
import type { Handlers } from './http/handlers';
import { listen } from './http/listen';
import type { Reach } from './http/outgoing';
import { apiRouter } from './http/router';
import { webApp } from './http/web-app';
import { website } from './http/website';
import { startIntegrations } from './integrations';
import { startJobs } from './jobs/queue';
import { createLog } from './log';
import { smtpMail } from './mail/smtp';
import { mediaOptions, startMedia } from './media/engine';
import { startNumbers } from './numbers';
import type { NumberSupply } from './numbers/supply';
import { startMessages } from './messages';
import { packageFile } from './paths';
import type { Mail, Platform } from './platform';
import { startPush } from './push';
import { startSandbox } from './sandbox';
import { localUrl, type Settings } from './settings';
import { startStats } from './stats';
import { Teardown } from './teardown';

/** What tests replace. */
export interface Overrides {
  clock?: Clock;
  log?: Logger;
  mail?: Mail;
  store?: EmbeddedStore;
  hashCost?: number;
  supply?: NumberSupply;
  pushReach?: Reach;
  websiteFolder?: string;
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

async function assemble(given: Settings, overrides: Overrides, log: Logger, teardown: Teardown) {
  const clock = overrides.clock ?? systemClock;
  const http = teardown.add(await listen(given));
  const url = localUrl(given.HOST, http.port);
  const publicUrl = given.PUBLIC_URL === localUrl(given.HOST, given.PORT) ? url : given.PUBLIC_URL;
  const settings = { ...given, PORT: http.port, PUBLIC_URL: publicUrl };

  // The two slowest parts start side by side. Both are waited for, so that one's failure still closes the other.
  const slowest = [
    openDatabase(settings, log, overrides.store).then((opened) => teardown.add(opened)),
    startMedia(mediaOptions(settings, log)).then((started) => teardown.add(started)),
  ] as const;
  await Promise.allSettled(slowest);
  const [{ db, pool }, media] = await Promise.all(slowest);
  if (!settings.DATABASE_URL) teardown.add(await offerDumps(settings.DATA_DIR, pool, log));
  const keyFor = await loadKeys(db);
  const name = keyFor('cluster name').toString('hex', 0, 6);
  const cluster = teardown.add(
    settings.REDIS_URL
      ? await (await import('./cluster/redis')).joinCluster({ url: settings.REDIS_URL, name, clock, log })
      : singleServer(clock),
  );
  const directory = teardown.add(await loadDirectory({ settings, db, cluster, log }));
  const audiences = trackAudiences(cluster, directory);
  const presence = trackPresence({ cluster, clock }, directory, audiences.emitHere);
  const jobs = teardown.add(await startJobs(pool, log));
  const pages: RequestHandler[] = [website(overrides.websiteFolder ?? packageFile('dist/web'))];

  const trunk = teardown.add(await openTrunk({ ...trunkOptions(settings), log, clock }));
  const sandbox = settings.sandbox
    ? teardown.add(await startSandbox({ log, db, directory }, { trunk, media, server: http.server }))
    : null;
  if (sandbox) pages.push(sandbox.page.router);

  const mail = overrides.mail ?? (sandbox && !settings.SMTP_URL ? sandbox.mailbox : smtpMail(settings));
  const events = { emit: audiences.emit };
  const platform: Platform = { settings, log, clock, db, cluster, directory, presence, events, jobs, mail, keyFor };

  // Features. `teardown.add` closes them in the reverse of this order.
  const accounts = teardown.add(await startAccounts(platform, { directory, hashCost: overrides.hashCost }));
  const stockFile = settings.sandbox ? undefined : settings.NUMBER_STOCK;
  const stock = stockFile ? teardown.add(await openStock(stockFile, log)) : null;
  const numbers = teardown.add(await startNumbers(platform, { supply: overrides.supply ?? sandbox?.supply ?? stock }));
  const dialling = teardown.add(await startDialling(platform));
  const history = startCallLog(platform);
  const { callLog } = history;
  const smppUrl = settings.SMPP_URL ?? sandbox?.smsc.url;
  const messages = teardown.add(startMessages(platform, { smppUrl, gate: dialling.gate, callLog }));
  const push = teardown.add(startPush(platform, { callLog, messages, reach: overrides.pushReach }));
  const connectors = sandbox ? [sandbox.connector.entry] : [];
  const integrations = teardown.add(await startIntegrations(platform, { callLog, messages, connectors }));

  const calls = teardown.add(
    await startCalls(platform, {
      trunk,
      media,
      callLog,
      gate: dialling.gate,
      waker: push.waker,
      alerts: messages.alerts,
      setGreeting: numbers.setGreeting,
    }),
  );

  if (settings.METRICS_PORT)
    teardown.add(
      await (
        await import('./operations/metrics')
      ).serveMetrics(settings.METRICS_PORT, { calls, callLog, trunk, media }),
    );

  const handlers: Handlers<Endpoints> = {
    ...accounts.handlers,
    ...numbers.handlers,
    ...dialling.handlers,
    ...history.handlers,
    ...messages.handlers,
    ...push.handlers,
    ...integrations.handlers,
    ...calls.handlers,
    ...startContacts(platform).handlers,
    ...startStats(platform).handlers,
  };

  const dispatch = dispatcher(directory, handlers, log);
  http.serve(webApp(platform, [apiRouter(dispatch), ...pages]));
  // Added again so that requests and jobs stop before the features that they use.
  teardown.add(jobs);
  teardown.add(http);
  if (sandbox) teardown.add(sandbox.page);
  teardown.add(serveEvents(http.server, { log, clock, directory, presence, audiences, dispatch, calls }));
  // Calls end while the sockets are still open, so that the apps are told.
  teardown.add(calls);

  return {
    url,
    platform,
    firstAccountLink: accounts.firstAccountLink,
    calls,
    numbers,
    trunk,
    media,
    sandbox,
    messages,
    push,
    callLog,
    gate: dialling.gate,
  };
}

export async function startServer(settings: Settings, overrides: Overrides = {}) {
  const log = overrides.log ?? createLog(settings.LOG_LEVEL);
  const teardown = new Teardown(log);
  try {
    return { ...(await assemble(settings, overrides, log, teardown)), close: () => teardown.run() };
  } catch (error) {
    await teardown.run();
    throw error;
  }
}
