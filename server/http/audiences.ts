// This server's signed-in sockets, and the delivery of each event to those who may see it.
import { type ServerEvent, SIGNED_OUT_CLOSE_CODE } from '@/shared/events';
import { isInAudience, oversees } from '../access/visibility';
import type { Cluster } from '../cluster/contract';
import type { Audience, Directory, Events } from '../platform';

export interface Listener {
  deviceId: string;
  /** What can wait may be held for a moment and written together with what follows it. */
  send(text: string, canWait: boolean): void;
  close(code: number, reason: string): void;
}

export interface Audiences extends Events {
  emitHere: Events['emit'];
  /** Gives the function that takes the listener out again. */
  join(workspaceId: string, memberId: string, listener: Listener): () => void;
}

export function trackAudiences(cluster: Cluster, directory: Directory): Audiences {
  /** By workspace, then by member. */
  const listeners = new Map<string, Map<string, Set<Listener>>>();

  function emitHere(workspaceId: string, audience: Audience, event: ServerEvent) {
    const office = directory.office(workspaceId);
    const connected = listeners.get(workspaceId);
    if (!office || !connected) return;
    const text = JSON.stringify(event);
    for (const memberId of audience.to === 'members' ? new Set(audience.memberIds) : connected.keys()) {
      const member = office.members.get(memberId);
      if (!member || !isInAudience(member, audience, office)) continue;
      // Each call tells the whole team twice, and only a dashboard or the member themselves shows that live.
      const canWait = event.type === 'member.status' && event.member.id !== memberId && !oversees(member);
      for (const listener of connected.get(memberId) ?? []) listener.send(text, canWait);
    }
  }

  cluster.subscribe<Parameters<Events['emit']>>('event', (message) => emitHere(...message));
  directory.onReload((workspaceId, changedId) => {
    const connected = listeners.get(workspaceId);
    for (const memberId of changedId ? [changedId] : (connected?.keys() ?? [])) {
      const devices = directory.office(workspaceId)?.members.get(memberId)?.devices;
      for (const listener of connected?.get(memberId) ?? []) {
        if (!devices?.some(({ id }) => id === listener.deviceId)) listener.close(SIGNED_OUT_CLOSE_CODE, 'Signed out');
      }
    }
  });

  return {
    emitHere,
    emit: (...message) => cluster.publish('event', message),
    join(workspaceId, memberId, listener) {
      const connected = listeners.get(workspaceId) ?? new Map<string, Set<Listener>>();
      const own = connected.get(memberId) ?? new Set();
      listeners.set(workspaceId, connected.set(memberId, own.add(listener)));
      return () => {
        if (own.delete(listener) && own.size === 0) connected.delete(memberId);
      };
    },
  };
}
