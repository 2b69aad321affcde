// Mixes what some legs say into a WAV file as the call goes. The file is whole after every write.
import { constants, mkdir, open, type FileHandle } from 'node:fs/promises';
import { dirname } from 'node:path';
import { linearTable, SAMPLES_PER_MS } from '../g711';
import { timestampDistance } from '../rtp';
import { sampleBytes, WAV_HEADER_BYTES, wavHeader } from '../wav';
import type { Frame } from './frame';

const WRITE_MS = 500;
/** Audio waits this long for late packets, and may come this early. */
const SLACK_SAMPLES = 300 * SAMPLES_PER_MS;
const RING_SAMPLES = 1 << 14;
/** A minute of writes that the disk has not finished. */
const MOST_WAITING = 60_000 / WRITE_MS;

export class Recorder {
  private readonly ring = new Int16Array(RING_SAMPLES);
  private readonly startedAt = performance.now();
  /** Samples handed to the disk. */
  private flushed = 0;
  private flushedAt = this.startedAt;
  /** For each leg, one timestamp of its stream and the place in the recording that it falls on. */
  private readonly anchors = new Map<string, { stream: symbol; timestamp: number; place: number }>();
  private disk: Promise<void>;
  private waiting = 0;
  private handle: FileHandle | null = null;
  private dataBytes = 0;
  private failed = false;

  /** Opens the file once `after` settles, since an earlier recorder may still be closing it. */
  constructor(
    readonly file: string,
    after: Promise<void>,
    private readonly onFailure: (message: string) => void,
  ) {
    this.disk = after;
    this.queue(async () => {
      await mkdir(dirname(file), { recursive: true });
      this.handle = await open(file, constants.O_WRONLY | constants.O_CREAT, 0o640);
      this.dataBytes = Math.max(0, (await this.handle.stat()).size - WAV_HEADER_BYTES) & ~1;
      await this.writeAt(0, wavHeader(this.dataBytes));
    });
  }

  add(legId: string, frame: Frame): void {
    const { ring } = this;
    const { payload } = frame;
    const now = this.placeAt(frame.at);
    let anchor = this.anchors.get(legId);
    let place = anchor ? anchor.place + timestampDistance(anchor.timestamp, frame.timestamp) : 0;
    if (anchor?.stream !== frame.stream || Math.abs(place - now) > SLACK_SAMPLES) {
      place = now;
      anchor = { stream: frame.stream, timestamp: frame.timestamp, place };
      this.anchors.set(legId, anchor);
    }
    const linear = linearTable(frame.codec);
    const end = Math.min(payload.length, this.flushed + RING_SAMPLES - place);
    for (let i = Math.max(0, this.flushed - place); i < end; i++) {
      const at = (place + i) & (RING_SAMPLES - 1);
      ring[at] = Math.max(-0x8000, Math.min(0x7fff, (ring[at] ?? 0) + (linear[payload[i] ?? 0] ?? 0)));
    }
  }

  tick(now: number): void {
    if (now - this.flushedAt < WRITE_MS) return;
    this.flushedAt = now;
    this.flush(this.placeAt(now) - SLACK_SAMPLES);
  }

  /** Never rejects: a failure goes to `onFailure`. */
  close(): Promise<void> {
    this.flush(this.placeAt(performance.now()));
    this.queue(async () => this.handle?.datasync());
    return this.disk.then(() => this.handle?.close()).catch((error: unknown) => this.fail(error));
  }

  private placeAt(time: number): number {
    return Math.round((time - this.startedAt) * SAMPLES_PER_MS);
  }

  private flush(end: number): void {
    const samples = new Int16Array(Math.max(0, end - this.flushed));
    for (let i = 0; i < samples.length; i++) {
      const at = this.flushed++ & (RING_SAMPLES - 1);
      samples[i] = this.ring[at] ?? 0;
      this.ring[at] = 0;
    }
    if (this.waiting >= MOST_WAITING) this.fail(new Error('The disk is too slow'));
    this.queue(async () => {
      await this.writeAt(WAV_HEADER_BYTES + this.dataBytes, sampleBytes(samples));
      this.dataBytes += samples.byteLength;
      await this.writeAt(0, wavHeader(this.dataBytes));
    });
  }

  /** A disk that fills up takes part of a write, and names the fault on the next. */
  private async writeAt(position: number, bytes: Buffer): Promise<void> {
    for (let done = 0; this.handle && done < bytes.length;) {
      done += (await this.handle.write(bytes, done, bytes.length - done, position + done)).bytesWritten;
    }
  }

  private queue(step: () => Promise<void>): void {
    if (this.failed) return;
    this.waiting++;
    this.disk = this.disk
      .then(() => (this.failed ? undefined : step()))
      .catch((error: unknown) => this.fail(error))
      .finally(() => this.waiting--);
  }

  private fail(error: unknown): void {
    if (!this.failed) this.onFailure(error instanceof Error ? error.message : String(error));
    this.failed = true;
  }
}
