// Every server's copy of which calls are live, which server owns each, and what each member sees of them.
import type { LiveCall } from '@/shared/live-call';
import type { Clock } from '../clock';
import type { Cluster } from '../cluster/contract';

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

export class Registry {
  private readonly calls = new Map<string, RegisteredCall>();
  private readonly byMember = new Map<string, Set<RegisteredCall>>();
  private readonly ended = new Map<string, { workspaceId: string; at: number }>();

  /** `onOrphaned` gets the views of each call whose server is gone, so that its apps can be told. */
  constructor(
    private readonly cluster: Cluster,
    private readonly clock: Clock,
    onOrphaned: (call: RegisteredCall) => void,
  ) {
    cluster.subscribe<CallUpdate>('call.update', (update, serverId) => this.take(update, serverId));
    cluster.onServerJoined(() => {
      for (const { serverId, views, ...summary } of this.ownedBy(cluster.serverId)) {
        this.publish({ ...summary, views: Object.fromEntries(views), finished: false });
      }
    });
    cluster.onServerGone((serverId) => {
      for (const call of this.ownedBy(serverId)) {
        onOrphaned(call);
        this.remove(call);
      }
    });
  }

  publish(update: CallUpdate): void {
    this.cluster.publish('call.update', update);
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
    const now = this.clock.now();
    this.ended.set(call.id, { workspaceId: call.workspaceId, at: now });
    for (const [callId, { at }] of this.ended) {
      if (at > now - REMEMBER_MS) break;
      this.ended.delete(callId);
    }
  }
}
