// Live calls: everything from the first ring to the hang-up.
import type { Actor } from '../http/handlers';
import type { Platform } from '../platform';
import { createCommands } from './commands';
import { receiveCall } from './inbound';
import { Journal } from './journal';
import { createMediaGrants } from './media-grant';
import { ownPhoneHandlers } from './own-phone-routes';
import { Registry } from './registry';
import { Reservations } from './reservations';
import { callHandlers } from './routes';
import type { CallDependencies, CallServices } from './services';
import { Switchboard } from './switchboard';

export async function startCalls(platform: Platform, dependencies: CallDependencies) {
  const { cluster } = platform;
  const { trunk, callLog } = dependencies;

  const registry = new Registry(platform);
  const journal = new Journal(platform, { callLog, trunk, registry });
  const services: CallServices = {
    ...platform,
    ...dependencies,
    journal,
    registry,
    reservations: new Reservations(cluster),
  };
  const switchboard = new Switchboard(services);
  const grants = createMediaGrants(platform);
  const commands = createCommands(services, switchboard);
  callLog.beforeRead(commands.caughtUp);
  await journal.adoptOrphans();
  trunk.onIncoming((call) => void receiveCall(services, switchboard, call));

  return {
    handlers: { ...callHandlers(services, switchboard, commands, grants), ...ownPhoneHandlers(services, switchboard) },
    liveFor: (memberId: string) => registry.liveFor(memberId),
    grantFor: ({ deviceId }: Pick<Actor, 'deviceId'>) => grants.grant(deviceId),
    usage: () => ({ calls: switchboard.calls.size, drafts: switchboard.drafts.size, unwritten: journal.backlog }),
    /** Refuses new calls, and resolves when the present ones have ended. */
    drain: () => switchboard.drain(),
    /** Hangs up whatever is left, and writes it down. */
    async close(): Promise<void> {
      await switchboard.hangUpAll();
      await journal.close();
    },
  };
}

export type Calls = Awaited<ReturnType<typeof startCalls>>;
