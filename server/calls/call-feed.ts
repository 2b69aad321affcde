// Tells members' apps, the other servers and the dashboard what changed in one call.
import { isDeepStrictEqual } from 'node:util';
import type { LiveCall, ReachCheck } from '@/shared/live-call';
import type { Call, PhoneNumber } from '@/shared/model';
import type { Flow, World } from './flow/state';
import { lastViewOf, type MemberView, membersAwaited, membersOnCall, viewOf } from './flow/views';
import { TEST_KEY } from './flow/checks';
import type { CallServices } from './services';

export interface FeedSubject {
  id: string;
  workspaceId: string;
  number: PhoneNumber | null;
  /** Who asked for a check, if not the member whom it rings. */
  watcherId: string | null;
}

type Shown = Omit<LiveCall, 'revision'>;

/** A push can't be corrected once sent, so it waits this long for the caller's name. */
const NAME_WAIT_MS = 250;

export class CallFeed {
  contact: LiveCall['contact'] = null;
  check: ReachCheck | null = null;
  private named: Promise<unknown> = Promise.resolve();
  private readonly shown = new Map<string, Shown>();
  private onCall = new Set<string>();
  private awaited: string[] | null = null;
  private revision = 0;

  constructor(
    private readonly services: CallServices,
    private readonly subject: FeedSubject,
  ) {}

  sees(memberId: string): boolean {
    return this.shown.has(memberId);
  }

  /** Resolves once the contact is known, or found not to be. Never rejects. */
  async lookUpContact(remote: string): Promise<void> {
    const { callLog, log } = this.services;
    const found = callLog.matchContact(this.subject.workspaceId, remote).then(
      (contact) => void (this.contact = contact),
      (error: unknown) =>
        log.warn({ err: error, callId: this.subject.id }, 'The caller could not be matched to a contact'),
    );
    this.named = Promise.race([found, new Promise((resolve) => setTimeout(resolve, NAME_WAIT_MS).unref())]);
    await found;
  }

  /** The view as the member has it, or would if their app were rung. */
  liveFor(flow: Flow, world: World, memberId: string): LiveCall {
    return {
      ...this.dress(viewOf(flow, world, memberId) ?? lastViewOf(flow, world, memberId)),
      revision: this.revision,
    };
  }

  private dress(view: MemberView): Shown {
    const { number } = this.subject;
    return {
      ...view,
      contact: this.contact,
      number: number && { id: number.id, e164: number.e164, label: number.label },
    };
  }

  update(flow: Flow, world: World, record: () => Call | null, finished: boolean): void {
    const { registry, presence } = this.services;
    const { id, workspaceId } = this.subject;
    const revision = this.revision + 1;
    const views: Record<string, LiveCall> = {};
    const wasRinging = new Set<string>();
    const involved = [...this.shown.keys(), ...flow.legs.flatMap((leg) => leg.memberId ?? [])];
    for (const memberId of new Set(involved)) {
      const before = this.shown.get(memberId);
      const now = viewOf(flow, world, memberId) ?? (before && lastViewOf(flow, world, memberId));
      const view = now && this.dress(now);
      if (!view || isDeepStrictEqual(view, before)) continue;
      if (before?.phase === 'ringing') wasRinging.add(memberId);
      if (view.phase === 'ended') this.shown.delete(memberId);
      else this.shown.set(memberId, view);
      views[memberId] = { ...view, revision };
    }

    const awaited = membersAwaited(flow);
    if (finished || Object.keys(views).length > 0 || !isDeepStrictEqual(awaited, this.awaited)) {
      this.revision = revision;
      this.awaited = awaited;
      registry.publish({ id, workspaceId, startedAt: flow.startedAt, awaited, views, finished });
    }
    for (const [memberId, live] of Object.entries(views)) this.send(memberId, live, wasRinging.has(memberId), record);

    const onCall = membersOnCall(flow);
    for (const memberId of new Set([...onCall, ...this.onCall])) {
      if (onCall.has(memberId) !== this.onCall.has(memberId))
        presence.setOnCall(workspaceId, memberId, id, onCall.has(memberId));
    }
    this.onCall = onCall;
    this.reportCheck(flow);
  }

  private send(memberId: string, live: LiveCall, wasRinging: boolean, record: () => Call | null): void {
    const { events, waker } = this.services;
    const { workspaceId } = this.subject;
    const rings = live.phase === 'ringing';
    const audience = { to: 'members' as const, memberIds: [memberId] };
    events.emit(
      workspaceId,
      audience,
      rings && !wasRinging ? { type: 'call.ringing', call: record(), live } : { type: 'call.live', live },
    );
    if (rings === wasRinging) return;
    void this.named.then(() =>
      waker[rings ? 'ring' : 'stop'](workspaceId, memberId, { ...live, contact: this.contact }),
    );
  }

  private reportCheck(flow: Flow): void {
    const { id, workspaceId, watcherId } = this.subject;
    const [memberId] = Object.keys(flow.parts);
    const purpose =
      flow.stage.name === 'check' ? (flow.stage.code === TEST_KEY ? 'test' : 'verify') : this.check?.purpose;
    if (!purpose || !memberId) return;
    const waiting = flow.legs.some((leg) => leg.kind === 'app');
    const devices =
      purpose === 'test' ? (this.services.directory.office(workspaceId)?.members.get(memberId)?.devices ?? []) : [];
    const check: ReachCheck = {
      id,
      memberId,
      purpose,
      finished: flow.stage.name === 'over',
      phone: flow.phoneCheck,
      devices: devices.map((device) => ({
        id: device.id,
        name: device.name,
        result: flow.devicesRung.includes(device.id) ? 'rang' : waiting ? 'waiting' : 'silent',
      })),
    };
    if (isDeepStrictEqual(check, this.check)) return;
    this.check = check;
    this.services.events.emit(
      workspaceId,
      { to: 'members', memberIds: [memberId, watcherId ?? memberId] },
      { type: 'reach.check', check },
    );
  }
}
