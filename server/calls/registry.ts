// Every server's copy of which calls are live, which server owns each, and what each member sees of them.
import type { LiveCall } from '@/shared/live-call';
import type { CallEnding } from '@/shared/model';
import type { Platform } from '../platform';

/** An ended call is remembered this long, so that a repeated hang-up is not an error. */
const REMEMBER_MS = 120_000;

interface Summary {
  id: string;
  workspaceId: string;
  startedAt: number;
  /** Members whom the call waits for. */
  awaited: string[];
}

export interface CallUpdate extends Summary {
  /** Only those that changed. */
  views: Record<string, LiveCall>;
  finished: boolean;
}

export interface RegisteredCall extends Summary {
  serverId: string;
  views: Map<string, LiveCall>;
}

function endedView(view: LiveCall, how: CallEnding): LiveCall {
  const outcome = { how, talked: view.answeredAt !== null && view.place !== null, detail: null };
  return { ...view, revision: view.revision + 1, phase: 'ended', ring: null, place: null, movingTo: null, outcome };
}

export class Registry {
  private readonly calls = new Map<string, RegisteredCall>();
  private readonly byMember = new Map<string, Set<RegisteredCall>>();
  private readonly ended = new Map<string, { workspaceId: string; at: number }>();

  private readonly cluster: Platform['cluster'];

  constructor(private readonly platform: Pick<Platform, 'cluster' | 'clock' | 'events'>) {
    const { cluster } = platform;
    this.cluster = cluster;
    cluster.subscribe<CallUpdate>('call.update', (update, serverId) => this.take(update, serverId));
    cluster.subscribe<CallUpdate[]>('call.all', (calls, serverId) => this.catchUp(calls, serverId));
    cluster.onServerJoined(() => {
      const own = this.ownedBy(cluster.serverId);
      cluster.publish(
        'call.all',
        own.map(({ serverId, views, ...call }) => ({ ...call, views: Object.fromEntries(views), finished: false })),
      );
    });
    // A server may be cut off from Redis and still carry audio, so its calls stand until `retire` says otherwise.
    cluster.onServerGone((serverId) => {
      for (const call of this.ownedBy(serverId)) {
        call.awaited = [];
        if (call.views.size === 0) this.remove(call);
      }
    });
  }

  publish(update: CallUpdate): void {
    this.cluster.publish('call.update', update);
  }

  /** The servers that own a live call. */
  owners(): Set<string> {
    return new Set([...this.calls.values()].map(({ serverId }) => serverId));
  }

  /** Tells everyone that a server's calls ended with it. */
  retire(serverId: string): void {
    for (const call of this.ownedBy(serverId)) {
      for (const [memberId, view] of call.views) this.show(call, memberId, endedView(view, 'server_stopped'));
      const { id, workspaceId, startedAt } = call;
      this.publish({ id, workspaceId, startedAt, awaited: [], views: {}, finished: true });
    }
  }

  /** Replaces the copy of a server's calls after an outage, and tells the apps what they missed. */
  private catchUp(updates: CallUpdate[], serverId: string): void {
    if (serverId === this.cluster.serverId) return;
    const current = new Map(updates.map((update) => [update.id, update]));
    for (const call of this.ownedBy(serverId)) {
      const update = current.get(call.id);
      for (const [memberId, view] of call.views) {
        if (update?.views[memberId]) continue;
        this.show(call, memberId, endedView(view, 'remote_hung_up'));
        this.forgetView(call, memberId);
      }
      if (!update) this.remove(call);
    }
    for (const update of updates) {
      const known = this.calls.get(update.id)?.views;
      for (const [memberId, view] of Object.entries(update.views)) {
        if (known?.get(memberId)?.revision !== view.revision) this.show(update, memberId, view);
      }
      this.take(update, serverId);
    }
  }

  private show({ workspaceId }: Summary, memberId: string, live: LiveCall): void {
    this.platform.events.emit(workspaceId, { to: 'members', memberIds: [memberId] }, { type: 'call.live', live });
  }

  find(callId: string): RegisteredCall | undefined {
    return this.calls.get(callId);
  }

  endedIn(workspaceId: string, callId: string): boolean {
    return this.ended.get(callId)?.workspaceId === workspaceId;
  }

  liveFor(memberId: string): LiveCall[] {
    return [...(this.byMember.get(memberId) ?? [])].flatMap((call) => call.views.get(memberId) ?? []);
  }

  /** Oldest first. */
  waitingFor(memberId: string): RegisteredCall[] {
    return [...this.calls.values()]
      .filter(({ awaited }) => awaited.includes(memberId))
      .sort((one, other) => one.startedAt - other.startedAt);
  }

  private ownedBy(serverId: string): RegisteredCall[] {
    return [...this.calls.values()].filter((call) => call.serverId === serverId);
  }

  private take({ views, finished, ...summary }: CallUpdate, serverId: string): void {
    const call = Object.assign(this.calls.get(summary.id) ?? { views: new Map<string, LiveCall>() }, summary, {
      serverId,
    });
    this.calls.set(call.id, call);
    for (const [memberId, view] of Object.entries(views)) {
      if (view.phase === 'ended') {
        this.forgetView(call, memberId);
      } else {
        call.views.set(memberId, view);
        this.byMember.set(memberId, (this.byMember.get(memberId) ?? new Set()).add(call));
      }
    }
    if (finished) this.remove(call);
  }

  private forgetView(call: RegisteredCall, memberId: string): void {
    call.views.delete(memberId);
    const calls = this.byMember.get(memberId);
    calls?.delete(call);
    if (calls?.size === 0) this.byMember.delete(memberId);
  }

  private remove(call: RegisteredCall): void {
    for (const memberId of call.views.keys()) this.forgetView(call, memberId);
    this.calls.delete(call.id);
    const now = this.platform.clock.now();
    this.ended.set(call.id, { workspaceId: call.workspaceId, at: now });
    for (const [callId, { at }] of this.ended) {
      if (at > now - REMEMBER_MS) break;
      this.ended.delete(callId);
    }
  }
}
