// Plays the app's part in one WebRTC session: an offer with no candidates, and G.711 sent only once told to.
import { randomInt, randomUUID } from 'node:crypto';
import { Audio, PeerConnection } from 'node-datachannel';
import { decodeG711, encodeG711 } from '@/server/media/g711';
import { buildRtp, parseRtp, type RtpPacket } from '@/server/media/rtp';
import { Ear, FRAME_SAMPLES, Voice } from './tone';
import { until } from './until';

export class MediaClient extends Ear {
  readonly sessionId = randomUUID();
  readonly offer: string;
  /** The newest packets, as they came. */
  readonly received: RtpPacket[] = [];
  private readonly connection = new PeerConnection('app', { iceServers: [], disableAutoNegotiation: true });
  private readonly track;
  private readonly voice;
  private isCut = false;

  /** What this session hears also goes to `shared`, an ear that outlives it. */
  constructor(shared?: Ear) {
    super('The app');
    const ssrc = randomInt(1, 2 ** 31);
    const audio = new Audio('0', 'SendRecv');
    audio.addAudioCodec(0, 'PCMU/8000/1');
    audio.addSSRC(ssrc, 'app');
    this.track = this.connection.addTrack(audio);
    this.track.onMessage((data) => {
      const packet = this.isCut ? null : parseRtp(Buffer.from(data));
      if (!packet) return;
      if (this.received.push(packet) > 3000) this.received.shift();
      const samples = decodeG711(packet.payload, 'PCMU');
      this.add(samples);
      shared?.add(samples);
    });
    this.voice = new Voice((samples, frame) => {
      if (this.isCut || !this.track.isOpen()) return;
      const header = { payloadType: 0, marker: false, sequence: frame, timestamp: frame * FRAME_SAMPLES, ssrc };
      try {
        this.track.sendMessageBinary(buildRtp({ ...header, payload: encodeG711(samples, 'PCMU') }));
      } catch (error) {
        // The library may close the track on a thread of its own, after the check above.
        if (this.track.isOpen()) throw error;
      }
    });
    this.connection.setLocalDescription('offer');
    this.offer = this.connection.localDescription()!.sdp.replace(/^a=(candidate|end-of-candidates).*\r?\n/gm, '');
  }

  /** Takes the server's answer. Only its loopback candidates are tried, when it has any. */
  accept(answer: string) {
    const elsewhere = /^a=candidate:(?!.* 127\.0\.0\.1 ).*\r?\n/gm;
    const local = answer.replace(elsewhere, '');
    this.connection.setRemoteDescription(local.includes('a=candidate:') ? local : answer, 'answer');
  }

  async connected(timeoutMs?: number) {
    await until(
      () => this.track.isOpen(),
      () => `The media session is ${this.connection.state()}`,
      timeoutMs,
    );
  }

  /** Attaches the microphone: a tone, or silent packets for null. */
  play(hertz: number | null) {
    this.voice.play(hertz);
  }

  say(samples: Int16Array) {
    return this.voice.say(samples);
  }

  /** Detaches the microphone, so that no packets are sent. */
  stop() {
    this.voice.stop();
  }

  /** Loses all audio both ways without telling the server, as a dead network does. */
  cut() {
    this.isCut = true;
  }

  restore() {
    this.isCut = false;
  }

  close() {
    this.voice.stop();
    this.track.close();
    this.connection.close();
  }
}
