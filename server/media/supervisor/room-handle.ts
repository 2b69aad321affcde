// The server's side of a room. It keeps enough about each leg for a replacement process to carry the call on.
import type { Logger } from 'pino';
import { readOffer } from '../app-leg/session-sdp';
import type { AppOffer, AudioPlan, MediaEvent, Room, RtpPeer } from '../contract';
import type { LegCheckpoint, RoomCommand } from '../messages';
import { FRAME_MS } from '../room/frame';
import { LONGEST_GAP, newStreamPosition } from '../room/outbound-stream';
import { ProcessLost, type HostedRoom, type MediaChild } from './media-child';
import type { PortPool } from './port-pool';

/** A leg on Opus costs as much as three more G.711 calls. */
export const OPUS_SURCHARGE = 3;
const MOST_LOST_PROCESSES = 2;

interface LegRecord {
  flowing: boolean;
  poor: boolean;
  opus: boolean;
  /** Set once a SIP leg's port is bound. */
  bound: { port: number; checkpoint: LegCheckpoint } | null;
  peer: RtpPeer | null;
}

export interface RoomSetting {
  id: number;
  child: MediaChild;
  ports: PortPool;
  log: Logger;
  affordsOpus(): boolean;
  onEvent(event: MediaEvent): void;
}

/**
 * Moves a checkpoint past whatever the dead process may have sent since, so that no sequence number, and so no SRTP
 * keystream, is used twice. The far side sees a loss.
 */
function pastUnreported({ stream, sent, ...rest }: LegCheckpoint, packetMs: number): LegCheckpoint {
  const skipped = Math.ceil(Math.max(0, Date.now() - stream.at) / packetMs) + 2 * LONGEST_GAP;
  return {
    ...rest,
    stream: { ...stream, sequence: stream.sequence + skipped },
    sent: sent && { ...sent, index: sent.index + skipped },
  };
}

export class RoomHandle implements Room, HostedRoom {
  private readonly legs = new Map<string, LegRecord>();
  private plan: AudioPlan | null = null;
  /** For each leg, the sound whose clips it has heard out. */
  private readonly soundsEnded = new Map<string, string>();
  private closing: Promise<void> | null = null;

  constructor(private readonly setting: RoomSetting) {
    setting.child.rooms.set(setting.id, this);
    setting.child.load++;
  }

  async openRtpLeg(legId: string): Promise<number> {
    const { ports, child, id } = this.setting;
    const leg = this.leg(legId);
    if (leg.bound) return leg.bound.port;
    let lostProcesses = 0;
    for (let tries = ports.size - ports.taken; tries > 0; tries--) {
      const port = await ports.take();
      if (port === null) break;
      const checkpoint = { stream: newStreamPosition(), source: null, sent: null, received: null };
      try {
        this.mustBeOpen(legId, leg);
        if (!(await child.request(id, { type: 'open_rtp_leg', legId, port, checkpoint }))) continue;
        this.mustBeOpen(legId, leg);
        leg.bound = { port, checkpoint };
        if (leg.peer) this.setPeer(legId, leg.peer);
        return port;
      } catch (error) {
        if (!(error instanceof ProcessLost) || ++lostProcesses > MOST_LOST_PROCESSES) throw error;
      } finally {
        if (leg.bound?.port !== port) ports.release(port);
      }
    }
    throw new Error('Every port of RTP_PORTS is in use');
  }

  setPeer(legId: string, peer: RtpPeer): void {
    const leg = this.legs.get(legId);
    if (leg) leg.peer = peer;
    if (leg?.bound) this.command({ type: 'set_peer', legId, peer });
    if (leg && !peer.peerSends) leg.flowing = false;
  }

  async answerOffer(legId: string, { sessionId, sdp, codec }: AppOffer): Promise<string> {
    const { child, id, affordsOpus } = this.setting;
    const offer = readOffer(sdp, codec === 'opus' && (this.legs.get(legId)?.opus || affordsOpus()));
    const leg = this.leg(legId);
    if (offer.format.codec === 'opus' && !leg.opus) {
      leg.opus = true;
      child.load += OPUS_SURCHARGE;
    }
    return child.request(id, { type: 'answer_offer', legId, sessionId, offer });
  }

  apply(plan: AudioPlan): void {
    this.plan = plan;
    for (const [legId, soundId] of this.soundsEnded) if (!this.plays(legId, soundId)) this.soundsEnded.delete(legId);
    this.command({ type: 'apply', plan });
  }

  sendDigits(legId: string, digits: string): void {
    this.command({ type: 'send_digits', legId, digits });
  }

  closeLeg(legId: string): void {
    this.command({ type: 'close_leg', legId });
    this.forget(legId);
  }

  close(): Promise<void> {
    this.closing ??= this.shut();
    return this.closing;
  }

  receive(event: MediaEvent): void {
    if (this.isNews(event)) this.setting.onEvent(event);
  }

  checkpoint(legId: string, checkpoint: LegCheckpoint): void {
    const bound = this.legs.get(legId)?.bound;
    if (bound) bound.checkpoint = checkpoint;
  }

  restore(): void {
    const { child, id, log } = this.setting;
    for (const [legId, leg] of this.legs) {
      if (leg.poor) this.receive({ type: 'quality', legId, poor: false });
      if (!leg.bound) {
        if (leg.flowing) this.command({ type: 'expect_app', legId });
        continue;
      }
      leg.bound.checkpoint = pastUnreported(leg.bound.checkpoint, Math.min(leg.peer?.packetMs ?? FRAME_MS, FRAME_MS));
      child.request(id, { type: 'open_rtp_leg', legId, ...leg.bound }).then(
        (bound) => {
          if (bound) return;
          log.warn({ legId, port: leg.bound?.port }, 'could not restore a leg: another program took its port');
          this.receive({ type: 'stalled', legId });
        },
        (error: unknown) => log.warn({ err: error, legId }, 'could not restore a leg'),
      );
      if (leg.peer) this.command({ type: 'set_peer', legId, peer: leg.peer });
    }
    if (!this.plan) return;
    const hears = Object.entries(this.plan.hears).map(
      ([legId, source]) => [legId, this.soundsEnded.has(legId) ? { ...source, clips: [] } : source] as const,
    );
    this.command({ type: 'apply', plan: { ...this.plan, hears: Object.fromEntries(hears) } });
  }

  /** Drops what a replacement process says again, and what crossed a change on its way here. */
  private isNews(event: MediaEvent): boolean {
    if (event.type === 'recording_failed') return true;
    const leg = this.legs.get(event.legId);
    if (!leg) return false;
    switch (event.type) {
      case 'flowing':
        if (leg.flowing) return false;
        leg.flowing = true;
        return true;
      case 'stalled':
        leg.flowing = false;
        return true;
      case 'quality':
        leg.poor = event.poor;
        return true;
      case 'sound_ended':
        if (this.soundsEnded.has(event.legId) || !this.plays(event.legId, event.soundId)) return false;
        this.soundsEnded.set(event.legId, event.soundId);
        return true;
      case 'digit':
        return true;
    }
  }

  private plays(legId: string, soundId: string): boolean {
    const source = this.plan?.hears[legId];
    return source?.kind === 'sound' && source.id === soundId;
  }

  private leg(legId: string): LegRecord {
    if (this.closing) throw new Error('The room is closed');
    const leg = this.legs.get(legId) ?? { flowing: false, poor: false, opus: false, bound: null, peer: null };
    this.legs.set(legId, leg);
    return leg;
  }

  private mustBeOpen(legId: string, leg: LegRecord): void {
    if (this.legs.get(legId) !== leg) throw new Error('The leg is closed');
  }

  private command(command: RoomCommand): void {
    if (!this.closing) this.setting.child.command(this.setting.id, command);
  }

  private forget(legId: string): void {
    const leg = this.legs.get(legId);
    this.legs.delete(legId);
    this.soundsEnded.delete(legId);
    if (leg?.bound) this.setting.ports.release(leg.bound.port);
    if (leg?.opus) this.setting.child.load -= OPUS_SURCHARGE;
  }

  private async shut(): Promise<void> {
    const { child, id } = this.setting;
    for (const legId of this.legs.keys()) this.forget(legId);
    this.plan = null;
    child.load--;
    try {
      await child.request(id, { type: 'close_room' });
    } catch (error) {
      // A dead process holds nothing open, and its recordings are whole up to its last write.
      if (!(error instanceof ProcessLost)) throw error;
    } finally {
      child.rooms.delete(id);
    }
  }
}
