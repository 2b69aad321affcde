// Opus with forward error correction (RFC 6716, RFC 7587), turned to and from the G.711 that rooms carry.
import {
  Application,
  createDecoder,
  createEncoder,
  isOpusError,
  Signal,
  type OpusDecoderHandle,
  type OpusEncoderHandle,
} from 'libopus-wasm';
import { decodeG711, encodeG711, SAMPLE_RATE, SAMPLES_PER_MS, type G711 } from '../g711';
import { FRAME_MS, type Frame } from '../room/frame';
import { timestampDistance } from '../rtp';

/** Opus timestamps count 48,000 a second whatever the audio's own rate. */
export const OPUS_TICKS_PER_SAMPLE = 48_000 / SAMPLE_RATE;

const FRAME_SAMPLES = FRAME_MS * SAMPLES_PER_MS;
/** Past this, concealment is only a drone, and the gap is passed on as it is. */
const MOST_CONCEALED = 3;

export class OpusTranscoder {
  private last: { stream: symbol; index: number; ticks: number; timestamp: number; samples: number } | null = null;

  private constructor(
    private readonly encoder: OpusEncoderHandle,
    private readonly decoder: OpusDecoderHandle,
  ) {}

  static async create(): Promise<OpusTranscoder> {
    const narrowband = { sampleRate: SAMPLE_RATE, channels: 1 } as const;
    // The encoder adds redundancy only when it is told to expect loss.
    const protection = { fec: true, packetLossPercent: 15, bitrate: 24_000 };
    const voice = { application: Application.Voip, signal: Signal.Voice, complexity: 3, frameSize: FRAME_SAMPLES };
    return new OpusTranscoder(
      await createEncoder({ ...narrowband, ...protection, ...voice }),
      await createDecoder(narrowband),
    );
  }

  encode(payload: Buffer, codec: G711): Uint8Array {
    return this.encoder.encode(decodeG711(payload, codec));
  }

  /** `packet` holds Opus and a 48 kHz timestamp. Gives its frame, after any that were lost just before it. */
  decode(packet: Omit<Frame, 'codec'>): Frame[] {
    const last = this.last?.stream === packet.stream ? this.last : null;
    // The decoder has moved on from a late packet, and has made up for it.
    if (last && packet.index <= last.index) return [];
    const step = last ? Math.round(timestampDistance(last.ticks, packet.timestamp) / OPUS_TICKS_PER_SAMPLE) : 0;
    const timestamp = ((last?.timestamp ?? 0) + step) >>> 0;
    const frames: Frame[] = [];
    const add = (samples: Int16Array, before: number) =>
      frames.push({
        ...packet,
        payload: encodeG711(samples, 'PCMU'),
        codec: 'PCMU',
        index: packet.index - before,
        timestamp: (timestamp - before * samples.length) >>> 0,
      });
    try {
      const lost = last ? packet.index - last.index - 1 : 0;
      if (last && lost > 0 && lost <= MOST_CONCEALED && step === (lost + 1) * last.samples) {
        for (let before = lost; before > 1; before--) add(this.decoder.decodePacketLoss(last.samples), before);
        add(this.decoder.decode(packet.payload, { decodeFec: true, frameSize: last.samples }), 1);
      }
      const samples = this.decoder.decode(packet.payload);
      add(samples, 0);
      const { stream, index, timestamp: ticks } = packet;
      this.last = { stream, index, ticks, timestamp, samples: samples.length };
      return frames;
    } catch (error) {
      // A damaged packet is as good as lost.
      if (isOpusError(error)) return [];
      throw error;
    }
  }

  close(): void {
    this.encoder.free();
    this.decoder.free();
  }
}
