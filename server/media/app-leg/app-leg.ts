// A leg towards an app. The app recovers by opening new sessions beside the old, so the leg outlives them all.
import type { G711 } from '../g711';
import { FRAME_MS } from '../room/frame';
import { Leg, type LegContext } from '../room/leg';
import { newStreamPosition } from '../room/outbound-stream';
import type { Numbering } from '../rtp';
import { OpusTranscoder } from './opus';
import { Session, type SessionOwner } from './session';
import type { SessionOffer } from './session-sdp';
import type { WebrtcPorts } from './webrtc-ports';

/** The one in use, and the four that an app may try at once. */
const MOST_SESSIONS = 5;
/** Another session takes over once the one in use has missed about three packets. */
const HANDOVER_MS = 70;

export class AppLeg extends Leg {
  readonly packetMs = FRAME_MS;
  readonly carriesEvents = false;
  /** Oldest first. */
  private readonly sessions = new Map<string, Session>();
  private speaking: Session | null = null;
  private closed = false;

  private readonly owner: SessionOwner = {
    connected: () => this.setReachable(true),
    delivers: (session, at) => {
      if (this.speaking && this.speaking !== session && at - this.speaking.heardAt < HANDOVER_MS) return false;
      this.speaking = session;
      this.inbound = session.inbound;
      this.alive(at);
      return true;
    },
    warn: this.context.warn,
    heard: (frame) => this.heard(frame),
    ended: (session) => {
      for (const [id, each] of this.sessions) if (each === session) this.sessions.delete(id);
      if (this.speaking === session) this.speaking = null;
      this.canSend = [...this.sessions.values()].some((each) => each.connected);
    },
  };

  constructor(
    context: LegContext,
    private readonly ports: WebrtcPorts,
  ) {
    super(context, newStreamPosition());
  }

  /** The same offer again gets the same answer. */
  async answer(sessionId: string, offer: SessionOffer): Promise<string> {
    const opus = offer.format.codec === 'opus' ? await OpusTranscoder.create() : null;
    const known = this.sessions.get(sessionId);
    if (this.closed || known?.offer.ufrag === offer.ufrag) {
      opus?.close();
      if (known) return known.answer;
      throw new Error('The leg is closed');
    }
    known?.close();
    const session = new Session(offer, this.outbound.ssrc, opus, this.ports, this.owner);
    if (this.sessions.size >= MOST_SESSIONS) [...this.sessions.values()].find((old) => old !== this.speaking)?.close();
    this.sessions.set(sessionId, session);
    return session.answer;
  }

  send(numbering: Numbering, payload: Buffer, kind: G711 | 'event'): void {
    if (kind === 'event') return;
    for (const session of this.sessions.values()) if (session.connected) session.send(numbering, payload, kind);
  }

  close(): void {
    this.closed = true;
    for (const session of this.sessions.values()) session.close();
  }
}
