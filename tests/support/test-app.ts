// Stands in for the app over /events: it acknowledges rings, opens media while ringing, and speaks once it has the call.
import { randomUUID } from 'node:crypto';
import type { LiveCall, LivePhase } from '@/shared/live-call';
import { type ApiClient, type Json, type TestSocket } from './clients';
import { MediaClient } from './media-client';
import { Ear, TONES } from './tone';
import { until } from './until';

export interface TestAppOptions {
  tone?: number | null;
  clientId?: string;
  /** False plays an app that is connected and does not react to a ring. */
  acknowledges?: boolean;
}

export class TestApp extends Ear {
  readonly clientId: string;
  /** Every view of a call that the server has sent, oldest first. */
  readonly views: LiveCall[] = [];
  /** The call that actions apply to: the one placed or rung last. */
  live: LiveCall | null = null;
  socket!: TestSocket & { ready: Json };
  private readonly sessions = new Map<string, MediaClient>();
  private readonly dead: MediaClient[] = [];
  private readonly failures: unknown[] = [];
  private hertz: number | null;

  constructor(
    readonly member: ApiClient,
    private readonly options: TestAppOptions = {},
  ) {
    super('The app');
    this.clientId = options.clientId ?? randomUUID();
    this.hertz = options.tone === undefined ? TONES.agent : options.tone;
  }

  /** Opens the socket, at first or after `loseSocket`. */
  async connect() {
    this.socket = await this.member.connect(this.clientId);
    const take = (event: Json) => [event.live ?? []].flat().forEach((view: LiveCall) => this.follow(view));
    this.socket.events.forEach(take);
    this.socket.socket.on('message', (data) => take(JSON.parse(String(data))));
    return this;
  }

  /** Waits until the current call's newest view has this phase, or passes this check. */
  async reaches(wanted: LivePhase | ((live: LiveCall) => unknown), timeoutMs?: number) {
    const passes = typeof wanted === 'string' ? (live: LiveCall) => live.phase === wanted : wanted;
    const story = () =>
      `[${this.views.map(({ phase }) => phase)}] ${JSON.stringify(this.live?.outcome)} ${this.failures}`;
    return until(
      () => this.live && passes(this.live) && this.live,
      () => `The app should reach ${wanted}, and went through ${story()}`,
      timeoutMs,
    ) as Promise<LiveCall>;
  }

  rings(timeoutMs?: number) {
    return this.reaches('ringing', timeoutMs);
  }

  /** Waits for a ring, accepts it, and waits to be talking. */
  async accept() {
    const { id } = await this.rings();
    await (this.sessions.get(id) ?? (await this.openMedia(id))).connected();
    await this.act('answer', { clientId: this.clientId });
    return this.reaches('talking');
  }

  async decline() {
    await this.rings();
    await this.act('decline');
  }

  /** Calls an outside number, and gives the Call. */
  call(number: { id: string }, remote: string) {
    return this.place('POST /calls', { numberId: number.id, remote });
  }

  /** Starts any kind of call through a draft, as in `place('POST /calls/colleague', { memberId })`. */
  async place(route: string, body: object = {}) {
    const session = new MediaClient(this);
    try {
      const draft = await this.request('POST /calls/drafts', {}, this.offerOf(session));
      this.sessions.set(draft.id, session);
      session.accept(draft.sdp);
      await session.connected();
      const call = await this.request(route, {}, { ...body, draftId: draft.id, clientId: this.clientId });
      await this.reaches(({ id }) => id === call.id);
      return call;
    } catch (error) {
      session.close();
      throw error;
    }
  }

  /** Any action on the current call, as in `act('hold', { on: true })`. Throws when it is refused. */
  act(action: string, details: object = {}) {
    return this.request('POST /calls/:id/actions', { id: this.live!.id }, { action, ...details });
  }

  async hangUp() {
    await this.act('hangup');
    return this.reaches('ended');
  }

  /** Moves the member's call from another device, or their own phone, to this app. */
  async takeOver() {
    await (await this.openMedia(this.live!.id)).connected();
    await this.act('move', { to: 'app', clientId: this.clientId });
  }

  /** Changes the microphone's tone; null is silence. */
  play(hertz: number | null) {
    this.hertz = hertz;
    if (this.live) this.useMicrophone(this.live);
  }

  /** The audio path dies silently, and stays dead until `recoverAudio`. */
  loseAudio() {
    for (const session of this.sessions.values()) session.cut();
  }

  /** Replaces the media session, as the app does. */
  async recoverAudio() {
    await (await this.openMedia(this.live!.id)).connected();
  }

  /** Drops the socket with no goodbye. `connect` brings it back. */
  loseSocket() {
    this.socket.socket.terminate();
  }

  close() {
    this.loseSocket();
    for (const session of [...this.sessions.values(), ...this.dead.splice(0)]) session.close();
    this.sessions.clear();
  }

  private follow(view: LiveCall) {
    const last = this.views.findLast(({ id }) => id === view.id);
    if (last && last.revision > view.revision) return;
    this.views.push(view);
    if (view.phase !== 'ended' || !this.live || this.live.id === view.id) this.live = view;
    if (view.phase === 'ended') {
      this.sessions.get(view.id)?.close();
      this.sessions.delete(view.id);
    } else if (view.phase === 'ringing' && last?.phase !== 'ringing' && this.options.acknowledges !== false) {
      // The ring may be over before either arrives, so a refusal only explains a later failure.
      const note = (error: unknown) => this.failures.push(error);
      this.act('acknowledge', { clientId: this.clientId }).catch(note);
      this.openMedia(view.id).catch(note);
    }
    this.useMicrophone(view);
  }

  private useMicrophone({ id, place, movingTo, phase }: LiveCall) {
    const isHere = [place, movingTo].some((at) => at?.leg === 'app' && at.clientId === this.clientId);
    if (isHere && phase !== 'ringing') this.sessions.get(id)?.play(this.hertz);
    else this.sessions.get(id)?.stop();
  }

  private async openMedia(id: string) {
    const [replaced, session] = [this.sessions.get(id), new MediaClient(this)];
    replaced?.cut();
    if (replaced) this.dead.push(replaced);
    this.sessions.set(id, session);
    const { sdp } = await this.request('POST /calls/:id/media', { id }, this.offerOf(session));
    if (this.sessions.get(id) === session) session.accept(sdp);
    this.useMicrophone(this.views.findLast((view) => view.id === id)!);
    return session;
  }

  private offerOf({ sessionId, offer }: MediaClient) {
    return { token: this.socket.ready.media.token, clientId: this.clientId, sessionId, sdp: offer };
  }

  private async request(route: string, params: object, body: object) {
    const reply = await this.socket.request(route, { params, body });
    if (reply.status >= 300) throw new Error(`${route}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
}

export const openApp = (member: ApiClient, options?: TestAppOptions) => new TestApp(member, options).connect();

/** Buys a number, waits until it is active, and applies `settings` such as `assignees`. */
export async function buyNumber(admin: ApiClient, settings: object = {}, { country = 'GB', type = 'local', sms = true } = {}) {
  const { items } = await admin.get(`/numbers/available?country=${country}&type=${type}`);
  const { e164 } = items.find((offer: Json) => offer.sms === sms);
  const { id } = await admin.post('/numbers', { e164 });
  const number = await until(
    async () => (await admin.get('/numbers')).items.find((held: Json) => held.id === id && held.state === 'active'),
    () => `${e164} did not become active`,
  );
  return Object.keys(settings).length > 0 ? admin.patch(`/numbers/${id}`, settings) : number;
}
