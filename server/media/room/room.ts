// One call's legs inside a media process, wired together as its plan says.
import { AppLeg } from '../app-leg/app-leg';
import type { SessionOffer } from '../app-leg/session-sdp';
import type { WebrtcPorts } from '../app-leg/webrtc-ports';
import type { AudioPlan, MediaEvent } from '../contract';
import type { LegCheckpoint, RoomCommand } from '../messages';
import { SipLeg } from '../sip-leg/sip-leg';
import { bindUdp } from '../udp';
import type { Leg, LegContext } from './leg';
import type { SoundLibrary } from './playback';
import { Recorder } from './recorder';

/** What all the rooms of a process share. */
export interface Surroundings {
  bindAddress: string;
  webrtc: WebrtcPorts;
  sounds: SoundLibrary;
  warn(message: string): void;
}

export class AudioRoom {
  private readonly legs = new Map<string, Leg>();
  private plan: AudioPlan = { hears: {}, listenForTones: [], record: null };
  private recorder: Recorder | null = null;
  /** Settles when every recording that has stopped is on disk. */
  private recorded = Promise.resolve();

  constructor(
    private readonly around: Surroundings,
    private readonly report: (event: MediaEvent) => void,
  ) {}

  /** Gives false when the port is busy. */
  async openSipLeg(legId: string, port: number, checkpoint: LegCheckpoint): Promise<boolean> {
    const socket = await bindUdp(this.around.bindAddress, port);
    if (socket) this.add(legId, new SipLeg(this.contextFor(legId), socket, checkpoint));
    return socket !== null;
  }

  answerOffer(legId: string, sessionId: string, offer: SessionOffer): Promise<string> {
    return this.appLeg(legId).answer(sessionId, offer);
  }

  obey(command: RoomCommand): void {
    if (command.type === 'apply') {
      this.plan = command.plan;
      return this.wire();
    }
    const leg = this.legs.get(command.legId);
    switch (command.type) {
      case 'set_peer':
        return leg instanceof SipLeg ? leg.setPeer(command.peer) : undefined;
      case 'send_digits':
        return leg?.outbound.queueDigits(command.digits);
      case 'expect_app':
        return this.appLeg(command.legId).expectAudio(true);
      case 'close_leg':
        leg?.close();
        this.legs.delete(command.legId);
        return this.wire();
    }
  }

  tick(now: number): void {
    for (const leg of this.legs.values()) leg.tick(now);
    this.recorder?.tick(now);
  }

  checkpoints(): { legId: string; checkpoint: LegCheckpoint }[] {
    return [...this.legs].flatMap(([legId, leg]) =>
      leg instanceof SipLeg ? { legId, checkpoint: leg.checkpoint } : [],
    );
  }

  close(): Promise<void> {
    for (const leg of this.legs.values()) leg.close();
    this.legs.clear();
    this.record(undefined);
    return this.recorded;
  }

  private contextFor(id: string): LegContext {
    return { id, sounds: this.around.sounds, warn: this.around.warn, report: this.report };
  }

  private appLeg(legId: string): AppLeg {
    const known = this.legs.get(legId);
    return known instanceof AppLeg ? known : this.add(legId, new AppLeg(this.contextFor(legId), this.around.webrtc));
  }

  private add<Added extends Leg>(legId: string, leg: Added): Added {
    this.legs.get(legId)?.close();
    this.legs.set(legId, leg);
    this.wire();
    return leg;
  }

  private wire(): void {
    const { hears, listenForTones, record } = this.plan;
    this.record(record?.file);
    for (const leg of this.legs.values()) leg.listeners = [];
    for (const [legId, leg] of this.legs) {
      const source = hears[legId] ?? { kind: 'silence' };
      const speaker = source.kind === 'leg' ? (this.legs.get(source.legId) ?? null) : null;
      speaker?.listeners.push(leg);
      leg.hear(source, speaker);
      leg.listenForTones(listenForTones.includes(legId));
      leg.recorder = record?.legIds.includes(legId) ? this.recorder : null;
    }
  }

  private record(file: string | undefined): void {
    if (file === this.recorder?.file) return;
    if (this.recorder) this.recorded = this.recorder.close();
    this.recorder = file
      ? new Recorder(file, this.recorded, (message) => this.report({ type: 'recording_failed', file, message }))
      : null;
  }
}
