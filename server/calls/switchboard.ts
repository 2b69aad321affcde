// The calls and drafts that this server owns.
import { randomUUID } from 'node:crypto';
import { ApiError } from '../http/api-error';
import { CallRoom } from './call-room';
import { type CallSubject, RunningCall } from './running-call';
import type { CallServices } from './services';

const DRAFT_MS = 120_000;
const DRAFTS_PER_MEMBER = 4;
/** A head start for an older caller who waits on another server. */
const COURTESY_MS = 150;

/** A media room opened while a member is still dialling. Its id becomes the call's. */
export interface Draft {
  id: string;
  workspaceId: string;
  memberId: string;
  clientId: string;
  room: CallRoom;
  cancelTimer(): void;
}

export class Switchboard {
  readonly calls = new Map<string, RunningCall>();
  readonly drafts = new Map<string, Draft>();
  accepting = true;

  constructor(private readonly services: CallServices) {
    const { reservations, directory, cluster, registry } = services;
    reservations.onFreed((memberId) => this.offerAround(memberId));
    directory.onReload((workspaceId, memberId) => {
      for (const call of this.calls.values()) {
        const { subject } = call;
        if (subject.workspaceId !== workspaceId) continue;
        const assignees = directory.office(workspaceId)?.numbers.get(subject.number?.id ?? '')?.assignees;
        if (!memberId || call.involves(memberId) || assignees?.includes(memberId)) call.dispatch({ type: 'tick' });
      }
    });
    cluster.onServerGone(() => {
      const awaited = [...this.calls.keys()].flatMap((id) => registry.find(id)?.awaited ?? []);
      for (const memberId of new Set(awaited)) this.offerAround(memberId);
    });
  }

  /** Whoever frees up is rung for the oldest caller first. */
  private offerAround(memberId: string): void {
    let olderElsewhere = false;
    for (const { id } of this.services.registry.waitingFor(memberId)) {
      const call = this.calls.get(id);
      const offer = () => call?.dispatch({ type: 'freed', memberId });
      olderElsewhere ||= !call;
      if (olderElsewhere) setTimeout(offer, COURTESY_MS).unref();
      else offer();
    }
  }

  /** Throws when no more calls can be taken. A call is worth more than a draft, and takes its place. */
  openRoom(): CallRoom {
    const { media } = this.services;
    if (!this.accepting) throw new ApiError(503, 'server_stopping', 'The server is restarting. Try again in a moment.');
    const room = CallRoom.open(media);
    if (room) return room;
    const [oldest] = this.drafts.values();
    if (!oldest)
      throw new ApiError(503, 'at_capacity', 'The server is carrying as many calls as it can. Try again in a moment.');
    void this.closeDraft(oldest);
    return this.openRoom();
  }

  add(
    subject: Omit<CallSubject, 'caller' | 'emergency' | 'watcherId'> & Partial<CallSubject>,
    room: CallRoom,
  ): RunningCall {
    const call = new RunningCall(this.services, { caller: null, emergency: false, watcherId: null, ...subject }, room);
    this.calls.set(subject.id, call);
    void call.finished.then(() => this.calls.delete(subject.id));
    return call;
  }

  openDraft(workspaceId: string, memberId: string, clientId: string): Draft {
    const own = [...this.drafts.values()].filter((draft) => draft.memberId === memberId);
    const replaced =
      own.find((draft) => draft.clientId === clientId) ?? (own.length >= DRAFTS_PER_MEMBER ? own[0] : undefined);
    if (replaced) void this.closeDraft(replaced);
    const room = this.openRoom();
    const cancelTimer = this.services.clock.after(DRAFT_MS, () => void this.closeDraft(draft));
    const draft: Draft = { id: randomUUID(), workspaceId, memberId, clientId, room, cancelTimer };
    this.drafts.set(draft.id, draft);
    this.announce(draft, false);
    return draft;
  }

  /** Hands the draft's room over to a call. Gives false if it has lapsed or was taken. */
  takeDraft(draft: Draft): boolean {
    draft.cancelTimer();
    return this.drafts.delete(draft.id);
  }

  async closeDraft(draft: Draft): Promise<void> {
    if (!this.takeDraft(draft)) return;
    this.announce(draft, true);
    await draft.room.media.close();
  }

  private announce({ id, workspaceId }: Draft, finished: boolean): void {
    this.services.registry.publish({
      id,
      workspaceId,
      startedAt: this.services.clock.now(),
      awaited: [],
      views: {},
      finished,
    });
  }

  /** Takes no new calls, and resolves when the present ones have ended. */
  async drain(): Promise<void> {
    this.accepting = false;
    this.services.trunk.setAccepting(false);
    await Promise.all([...this.drafts.values()].map((draft) => this.closeDraft(draft)));
    while (this.calls.size > 0) await Promise.all([...this.calls.values()].map((call) => call.finished));
  }

  async hangUpAll(): Promise<void> {
    const drained = this.drain();
    for (const call of this.calls.values()) call.dispatch({ type: 'server_stopping' });
    await drained;
  }
}
