// Runs one call's flow: feeds it events, and carries out what it asks of the trunk, the media room and the database.
import type { Logger } from 'pino';
import type { Call } from '@/shared/model';
import { isE164 } from '@/shared/phone';
import { callOf } from '../call-log/record';
import type { IncomingSipCall } from '../carrier/sip/contract';
import { ApiError } from '../http/api-error';
import { CallFeed, type FeedSubject } from './call-feed';
import type { CallRoom } from './call-room';
import type { CallFacts } from './contract';
import { type Errand, runErrand } from './errands';
import { advance, isFinished, type Outcome } from './flow/advance';
import { audioPlanOf } from './flow/audio-plan';
import { ARRIVING_LEG, begin, type Opening } from './flow/begin';
import type { Effect, FlowEvent, MemberAction } from './flow/events';
import { factsOf } from './flow/facts';
import type { Flow, Setup, World } from './flow/state';
import { membersHeld } from './flow/views';
import type { CallServices } from './services';
import { SipLegs } from './sip-legs';
import { worldOf } from './world';

const LONGEST_TIMELINE = 500;
const REMEMBERED_KEYS = 100;

export interface CallSubject extends FeedSubject {
  caller: string | null;
  emergency: boolean;
}

export class RunningCall {
  readonly feed: CallFeed;
  /** Resolves when the call is over and its last state is queued for the database. */
  readonly finished: Promise<void>;
  /** Resolves when everything so far is in the database. */
  stored: Promise<void> = Promise.resolve();
  private readonly log: Logger;
  private readonly sip: SipLegs;
  private readonly queue: FlowEvent[] = [];
  private readonly timeline: CallFacts['timeline'] = [];
  private readonly reserved = new Set<string>();
  private readonly digitKeys: string[] = [];
  /** Work on audio files, which waits until they are complete. */
  private readonly afterAudio: Errand[] = [];
  private flow: Flow | null = null;
  private busy = false;
  private over = false;
  private loggedAs = '';
  private refusal: ApiError | null = null;
  private cancelTimer = () => {};
  private finish = () => {};

  constructor(
    private readonly services: CallServices,
    readonly subject: CallSubject,
    readonly room: CallRoom,
  ) {
    this.log = services.log.child({ callId: subject.id });
    this.feed = new CallFeed(services, subject);
    this.finished = new Promise((resolve) => (this.finish = resolve));
    room.listener = (event) => this.dispatch(event);
    this.sip = new SipLegs(services, {
      workspaceId: subject.workspaceId,
      room: room.media,
      dispatch: (event) => this.dispatch(event),
      dialogsChanged: () => void (this.flow && !this.over && this.writeJournal(false)),
      failed: (error) => this.log.error({ err: error }, 'A leg could not be dialled'),
    });
  }

  receive(call: IncomingSipCall): Promise<void> {
    return this.sip.receive(ARRIVING_LEG, call);
  }

  /** Events that came before this are handled straight after it. */
  start(setup: Setup, opening: Opening): void {
    if ('memberId' in opening && opening.type.startsWith('from_')) this.reserved.add(opening.memberId);
    this.run((world) => begin(setup, opening, world));
  }

  async nameRemote(remote: string | null): Promise<void> {
    if (!remote) return;
    await this.feed.lookUpContact(remote);
    if (this.flow && this.feed.contact) this.dispatch({ type: 'tick' });
  }

  dispatch(event: FlowEvent): void {
    if (this.over) return;
    this.queue.push(event);
    if (this.flow && !this.busy) this.run(null);
  }

  /** Throws what the member should be told if the action can't be done. */
  act(event: MemberAction): void {
    const { action } = event;
    if (action.action === 'dtmf' && action.key) {
      if (this.digitKeys.includes(action.key)) return;
      if (this.digitKeys.push(action.key) > REMEMBERED_KEYS) this.digitKeys.shift();
    }
    this.refusal = null;
    this.dispatch(event);
    if (this.refusal) throw this.refusal;
  }

  involves(memberId: string): boolean {
    return this.flow?.parts[memberId] !== undefined;
  }

  record(): Call | null {
    const facts = this.facts();
    const { contact } = this.feed;
    return facts && { ...callOf(facts), contactId: contact?.id ?? null, contactName: contact?.name ?? null };
  }

  private facts(): CallFacts | null {
    if (!this.flow?.logged) return null;
    const { workspaceId, number } = this.subject;
    return {
      ...factsOf(this.flow, this.services.clock.now()),
      workspaceId,
      numberId: number?.id ?? null,
      providerCallId: this.sip.providerCallId,
      timeline: [...this.timeline],
    };
  }

  private world(): World {
    const { workspaceId, number, caller } = this.subject;
    return worldOf(this.services, { workspaceId, numberId: number?.id ?? null, caller });
  }

  private run(first: ((world: World) => Outcome) | null): void {
    this.busy = true;
    try {
      const world = this.world();
      if (first) this.commit(first(world), world);
      for (let event = this.queue.shift(); event && this.flow && !this.over; event = this.queue.shift()) {
        this.commit(advance(this.flow, event, world), world);
      }
    } catch (error) {
      this.log.error({ err: error }, 'The call failed and is being hung up');
      this.abort();
    } finally {
      this.busy = false;
    }
  }

  private commit({ flow, effects }: Outcome, world: World): void {
    const { clock } = this.services;
    this.flow = flow;
    this.room.apply(audioPlanOf(flow, world));
    for (const effect of effects) this.perform(effect, flow, world);
    const finished = isFinished(flow);
    this.feed.update(flow, world, () => this.record(), finished);
    this.room.dropIdleApps(flow, (memberId) => this.feed.sees(memberId));
    this.releaseAllBut(membersHeld(flow));
    this.cancelTimer();
    if (flow.wakeAt !== null)
      this.cancelTimer = clock.after(flow.wakeAt - clock.now(), () => this.dispatch({ type: 'tick' }));
    if (finished) return void this.wrapUp();
    // A call that ends with a message is logged once its file is complete.
    const loggedAs = [
      flow.stage.name,
      flow.answeredAt,
      flow.serving?.memberId,
      flow.serving?.leg,
      flow.recorded,
    ].join();
    if (loggedAs !== this.loggedAs && flow.voicemailMs === null) this.stored = this.writeJournal(true);
    this.loggedAs = loggedAs;
  }

  private perform(effect: Effect, flow: Flow, world: World): void {
    switch (effect.type) {
      case 'dial':
        return this.dial(effect, flow, world);
      case 'ring_back':
        return this.sip.ringBack(effect.legId);
      case 'answer':
        return this.sip.answer(effect.legId);
      case 'hang_up':
        return this.sip.hangUp(effect.legId);
      case 'send_digits':
        return this.room.media.sendDigits(effect.legId, effect.digits);
      case 'claim':
        return void this.services.reservations
          .claim(effect.memberIds, this.subject.id, effect.firstOnly)
          .then((answer) => {
            this.reserve(answer.granted);
            this.dispatch({ type: 'claimed', huntId: effect.huntId, ...answer });
          });
      case 'step':
        this.log[effect.step.type === 'started' || effect.step.type === 'ended' ? 'info' : 'debug'](
          effect.step,
          `Call ${effect.step.type}`,
        );
        if (this.timeline.length < LONGEST_TIMELINE || effect.step.type === 'ended') {
          this.timeline.push({ ...effect.step, at: new Date(world.now).toISOString() });
        }
        return;
      case 'refuse':
        this.refusal = new ApiError(409, effect.code, effect.message);
        return;
      case 'greeting_recorded':
      case 'discard_audio':
        return void this.afterAudio.push(effect);
      default:
        return void this.runErrand(effect);
    }
  }

  private dial({ legId, to, forwardedTo }: Extract<Effect, { type: 'dial' }>, flow: Flow, world: World): void {
    const { line, remote } = flow.setup;
    const { number, emergency } = this.subject;
    const showsCaller =
      forwardedTo && line && remote && isE164(remote) && this.services.settings.FORWARD_CALLER_ID === 'caller';
    const outside = flow.seats.far.legId === legId;
    const dialling = showsCaller ? { to, from: remote, divertedBy: line } : { to, from: line };
    void this.sip.dial(legId, dialling, { outside, emergency });
    if (forwardedTo && number)
      this.services.alerts.forwarded(number, forwardedTo, this.feed.liveFor(flow, world, forwardedTo));
  }

  private async runErrand(errand: Errand): Promise<void> {
    try {
      const event = await runErrand(this.services, this.subject, errand);
      if (event?.type === 'number_vetted' && event.remote && errand.type === 'vet_number') {
        this.reserve([errand.memberId]);
        void this.nameRemote(event.remote);
      }
      if (event) this.dispatch(event);
    } catch (error) {
      this.log.error({ err: error, errand: errand.type }, 'Work for a call failed');
    }
  }

  private reserve(memberIds: string[]): void {
    for (const memberId of memberIds) this.reserved.add(memberId);
    if (this.over) this.releaseAllBut(new Set());
  }

  private releaseAllBut(held: Set<string>): void {
    for (const memberId of this.reserved) {
      if (held.has(memberId)) continue;
      this.reserved.delete(memberId);
      void this.services.reservations.release(memberId, this.subject.id);
    }
  }

  private writeJournal(forLog: boolean, finished = false): Promise<void> {
    const { id } = this.subject;
    return this.services.journal.write(
      id,
      () => ({ id, facts: this.facts(), dialogs: this.sip.dialogs, finished }),
      forLog,
    );
  }

  /** Ends a call whose flow can't be run any further, leaving nothing behind. */
  abort(): void {
    if (this.over) return;
    this.cancelTimer();
    if (this.flow) {
      const { endedAt, ending } = this.flow;
      const world = this.world();
      this.flow = {
        ...this.flow,
        stage: { name: 'over' },
        legs: [],
        endedAt: endedAt ?? world.now,
        ending: ending ?? 'server_stopped',
      };
      this.flow.seats.near.hunt = null;
      this.feed.update(this.flow, world, () => null, true);
    }
    this.wrapUp();
  }

  private wrapUp(): void {
    this.over = true;
    this.sip.hangUpAll();
    this.releaseAllBut(new Set());
    this.stored = this.room.media.close().then(async () => {
      for (const errand of this.afterAudio) await this.runErrand(errand);
      const stored = this.flow && this.writeJournal(true, true);
      this.finish();
      await stored;
    });
  }
}
