// Who has an app open and who is on a call. Each server publishes its own share and holds a copy of the others'.
import type { Member } from '@/shared/model';
import type { Audience, Colleague, Events, OpenApp, Platform, Presence } from '../platform';
import type { FullDirectory } from './directory';

/** In a larger workspace a member's changes go only to them and to Managers and Admins, or the cost would be quadratic. */
const TELL_EVERYONE_UP_TO = 200;

interface Share {
  workspaceId: string;
  memberId: string;
  apps: (OpenApp & { since: number })[];
  callIds: string[];
}

export interface FullPresence extends Presence {
  /** Gives the function to call when the app's socket closes. */
  connect(member: Colleague, app: OpenApp): () => void;
}

export function trackPresence(
  { cluster, clock }: Pick<Platform, 'cluster' | 'clock'>,
  directory: FullDirectory,
  emitHere: Events['emit'],
): FullPresence {
  /** By member, then by server. */
  const shares = new Map<string, Map<string, Share>>();
  const announced = new Map<string, string>();
  const appListeners: Parameters<Presence['onAppsChanged']>[0][] = [];
  const sharesOf = (memberId: string) => [...(shares.get(memberId)?.values() ?? [])];

  const openApps = (memberId: string): OpenApp[] =>
    sharesOf(memberId)
      .flatMap((share) => share.apps)
      .sort((a, b) => b.since - a.since)
      .filter((app, index, all) => all.findIndex(({ clientId }) => clientId === app.clientId) === index)
      .map(({ clientId, deviceId }) => ({ clientId, deviceId }));

  const isOnCall = (memberId: string) => sharesOf(memberId).some((share) => share.callIds.length > 0);

  const describe = ({ devices, ...member }: Colleague): Member => ({
    ...member,
    status: isOnCall(member.id) ? 'on_call' : member.chosenStatus,
    appReachable: openApps(member.id).length > 0 || devices.some((device) => device.wakeable),
  });

  /** Every server sees each change, so each tells only its own sockets. */
  function announce(workspaceId: string, memberId: string) {
    const team = directory.office(workspaceId)?.members;
    const colleague = team?.get(memberId);
    if (!team || !colleague) return;
    const member = describe(colleague);
    const text = JSON.stringify(member);
    if (announced.get(memberId) === text) return;
    announced.set(memberId, text);
    const audience: Audience =
      team.size <= TELL_EVERYONE_UP_TO ? { to: 'everyone' } : { to: 'number', numberId: null, memberIds: [memberId] };
    emitHere(workspaceId, audience, { type: 'member.status', member });
  }

  function apply(share: Share, serverId: string) {
    const { workspaceId, memberId } = share;
    const byServer = shares.get(memberId) ?? new Map<string, Share>();
    const appsChanged = JSON.stringify(byServer.get(serverId)?.apps ?? []) !== JSON.stringify(share.apps);
    if (share.apps.length + share.callIds.length > 0) byServer.set(serverId, share);
    else byServer.delete(serverId);
    if (byServer.size > 0) shares.set(memberId, byServer);
    else shares.delete(memberId);
    announce(workspaceId, memberId);
    if (appsChanged) for (const listener of appListeners) listener(workspaceId, memberId);
  }

  function change(workspaceId: string, memberId: string, edit: (own: Share) => Partial<Share>) {
    const own = shares.get(memberId)?.get(cluster.serverId) ?? { workspaceId, memberId, apps: [], callIds: [] };
    cluster.publish('presence', { ...own, ...edit(own) });
  }

  const heldBy = (serverId: string) => [...shares.values()].flatMap((byServer) => byServer.get(serverId) ?? []);
  function replaceAll(current: Share[], serverId: string) {
    const kept = new Set(current.map((share) => share.memberId));
    for (const old of heldBy(serverId)) if (!kept.has(old.memberId)) apply({ ...old, apps: [], callIds: [] }, serverId);
    for (const share of current) apply(share, serverId);
  }

  cluster.subscribe<Share>('presence', apply);
  cluster.subscribe<Share[]>('presence.all', replaceAll);
  cluster.onServerJoined(() => cluster.publish('presence.all', heldBy(cluster.serverId)));
  cluster.onServerGone((serverId) => replaceAll([], serverId));
  directory.onReload((workspaceId, memberId) => {
    const changed = memberId ? [memberId] : (directory.office(workspaceId)?.members.keys() ?? []);
    for (const id of changed) announce(workspaceId, id);
  });
  for (const office of directory.offices()) {
    for (const member of office.members.values()) announced.set(member.id, JSON.stringify(describe(member)));
  }

  return {
    openApps,
    isOnCall,
    describe,
    onAppsChanged: (listener) => void appListeners.push(listener),
    setOnCall: (workspaceId, memberId, callId, onCall) =>
      change(workspaceId, memberId, ({ callIds }) => ({
        callIds: [...callIds.filter((id) => id !== callId), ...(onCall ? [callId] : [])],
      })),
    connect({ workspaceId, id }, app) {
      const entry = { ...app, since: clock.now() };
      change(workspaceId, id, ({ apps }) => ({ apps: [entry, ...apps] }));
      const isEntry = (other: typeof entry) => other.since === entry.since && other.clientId === entry.clientId;
      return () => change(workspaceId, id, ({ apps }) => ({ apps: apps.toSpliced(apps.findIndex(isEntry), 1) }));
    },
  };
}
