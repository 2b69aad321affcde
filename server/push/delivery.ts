// Gets one push to a member's devices, each by its own service.
import { setTimeout as sleep } from 'node:timers/promises';
import type { PushAddress } from '../accounts/tables';
import type { Reach } from '../http/outgoing';
import type { Colleague, Platform } from '../platform';
import { dropHandle } from './addresses';
import { openApns } from './apns';
import type { Push, PushResult } from './contract';
import { openFcm } from './fcm';
import { openWebPush } from './web-push';

/** The waits before a second and a third try. A ring has no time for more. */
const RETRY_MS = { ring: [100], ring_over: [], notice: [1000, 10_000] };

interface Route {
  /** The field of the stored address that this push uses. */
  field: string;
  handle: string;
  /** Undefined when the service has no keys here. */
  send: ((ttlSec: number) => Promise<PushResult>) | undefined;
}

export function startDelivery(platform: Platform, reach: Reach) {
  const { settings, clock, directory, presence, log } = platform;
  const apns = openApns(settings, () => clock.now(), reach.ca);
  const fcm = openFcm(settings, () => clock.now(), reach.ca);
  const web = openWebPush(platform.keyFor('vapid'), settings.PUBLIC_URL, reach);
  const counts = { sent: 0, rejected: 0, failed: 0, unconfigured: 0 };
  const closing = new AbortController();

  /** Null when this kind of device gets no such push. */
  function routeOf(address: PushAddress, push: Push, isOpen: boolean): Route | null {
    if (push.kind === 'ring_over' && address.service !== 'fcm') return null;
    switch (address.service) {
      case 'apns': {
        const field = push.kind === 'ring' ? 'voipToken' : 'alertToken';
        const handle = address[field];
        return handle ? { field, handle, send: apns?.send.bind(null, handle, push) } : null;
      }
      case 'fcm':
        return { field: 'token', handle: address.token, send: fcm?.send.bind(null, address.token, push) };
      case 'web':
        // An open tab shows notices itself. It gets rings all the same, since the browser may have frozen it.
        if (isOpen && push.kind === 'notice') return null;
        return { field: 'endpoint', handle: address.endpoint, send: web.send.bind(null, address, push) };
    }
  }

  async function deliver(deviceId: string, { field, handle, send }: Route, push: Push, until: number): Promise<void> {
    if (!send) return void counts.unconfigured++;
    const attempt = () =>
      send(Math.max(0, Math.floor((until - clock.now()) / 1000))).catch((error: Error): PushResult => ({
        outcome: 'failed',
        reason: error.message,
        retry: true,
      }));
    let result = await attempt();
    for (const ms of RETRY_MS[push.kind]) {
      if (result.outcome !== 'failed' || !result.retry) break;
      const waited = await sleep(ms, true, { signal: closing.signal }).catch(() => false);
      if (!waited || clock.now() >= until || !directory.pushAddress(deviceId)) break;
      result = await attempt();
    }
    counts[result.outcome]++;
    if (result.outcome !== 'sent') log.warn({ deviceId, ...result }, 'A push was not delivered');
    if (result.outcome === 'rejected') await dropHandle(platform, deviceId, field, handle);
  }

  return {
    vapidPublicKey: web.publicKey,
    counts: () => ({ ...counts }),
    /** Returns at once. The push is worthless after `until`. */
    push(member: Colleague, push: Push, until: number): void {
      const open = new Set(presence.openApps(member.id).map(({ deviceId }) => deviceId));
      for (const { id } of member.devices) {
        const address = directory.pushAddress(id);
        const route = address && routeOf(address, push, open.has(id));
        if (!route) continue;
        deliver(id, route, push, until).catch((error: unknown) =>
          log.warn({ err: error }, 'A dead push address was kept'),
        );
      }
    },
    close() {
      closing.abort();
      apns?.close();
    },
  };
}
