// One media process as the server sees it. When it dies or sticks, another takes its place and its rooms.
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Logger } from 'pino';
import { packageFile } from '../../paths';
import type { MediaEvent } from '../contract';
import {
  REPORT_MS,
  type Answer,
  type FromProcess,
  type LegCheckpoint,
  type ProcessOptions,
  type Requests,
  type RoomCommand,
  type RoomRequest,
  type ToProcess,
} from '../messages';

export interface HostedRoom {
  receive(event: MediaEvent): void;
  checkpoint(legId: string, checkpoint: LegCheckpoint): void;
  /** Describes itself to a new process. */
  restore(): void;
}

/** The process died before it answered. */
export class ProcessLost extends Error {}

/** A process that could not start is tried again after this long; one that had been working, at once. */
const RETRY_MS = 1000;
const MISSED_REPORTS = { working: 10, starting: 60 };
/** Packets make only short-lived garbage, so a small nursery keeps memory low and each pause short. */
const NODE_FLAGS = ['--max-semi-space-size=4'];

export class MediaChild {
  readonly rooms = new Map<number, HostedRoom>();
  /** What its rooms cost, in G.711 calls. */
  load = 0;
  ready = false;
  private process: ChildProcess | null = null;
  private readonly waiting = new Map<number, { resolve(answer: Answer): void; reject(error: Error): void }>();
  private lastRequestId = 0;
  /** Counted, not timed, so that a pause of the server's own is not blamed on the process. */
  private missedReports = 0;
  private readonly watch = setInterval(() => this.checkPulse(), REPORT_MS).unref();
  private retry: NodeJS.Timeout | undefined;
  private closed = false;

  /** `onStart` hears how each attempt to start went: null, or why it failed. */
  constructor(
    private readonly options: ProcessOptions,
    private readonly log: Logger,
    private readonly onStart: (failure: string | null) => void,
  ) {
    this.spawn();
  }

  get processId(): number | undefined {
    return this.process?.pid;
  }

  command(roomId: number, command: RoomCommand): void {
    this.send({ roomId, command });
  }

  request<Request extends RoomRequest>(roomId: number, request: Request): Promise<Requests[Request['type']]['answer']> {
    return new Promise((resolve, reject) => {
      if (!this.process) return reject(new ProcessLost('The media process is not running'));
      const requestId = ++this.lastRequestId;
      this.waiting.set(requestId, { resolve, reject });
      this.send({ roomId, request, requestId });
    });
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    const child = this.process;
    if (child) {
      const exited = once(child, 'exit');
      if (child.connected) child.disconnect();
      await exited;
    }
    clearInterval(this.watch);
  }

  private send(message: ToProcess): void {
    // A message that a dying process misses is made up for by `restore`.
    this.process?.send(message, (error) => error && this.log.debug({ err: error }, 'media process missed a message'));
  }

  private spawn(): void {
    const child = fork(packageFile('dist/media-process.js'), [JSON.stringify(this.options)], {
      execArgv: NODE_FLAGS,
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    });
    this.process = child;
    this.missedReports = 0;
    child.on('message', (message: FromProcess) => child === this.process && this.receive(message));
    child.on('error', (error) => this.lost(child, error.message));
    child.on('exit', (code, signal) => this.lost(child, `it ended with ${signal ?? `code ${code}`}`));
    for (const room of this.rooms.values()) room.restore();
  }

  private lost(child: ChildProcess, reason: string): void {
    if (child !== this.process) return;
    const wasReady = this.ready;
    this.process = null;
    this.ready = false;
    child.kill('SIGKILL');
    for (const { reject } of this.waiting.values()) reject(new ProcessLost(`The media process was lost: ${reason}`));
    this.waiting.clear();
    if (this.closed) return;
    if (wasReady) {
      this.log.error({ processId: child.pid, rooms: this.rooms.size, reason }, 'replacing a media process');
      return this.spawn();
    }
    this.retry = setTimeout(() => this.spawn(), RETRY_MS);
    this.onStart(reason);
  }

  private checkPulse(): void {
    if (++this.missedReports > MISSED_REPORTS[this.ready ? 'working' : 'starting']) this.process?.kill('SIGKILL');
  }

  private receive(message: FromProcess): void {
    this.missedReports = 0;
    switch (message.type) {
      case 'ready':
        this.ready = true;
        return this.onStart(null);
      case 'cannot_start':
        return this.process ? this.lost(this.process, message.reason) : undefined;
      case 'answer':
        return this.settle(message.requestId)?.resolve(message.answer);
      case 'failure':
        return this.settle(message.requestId)?.reject(new Error(message.reason));
      case 'event':
        return this.rooms.get(message.roomId)?.receive(message.event);
      case 'warning':
        return this.log.warn({ processId: this.processId }, message.message);
      case 'report':
        for (const { roomId, legId, checkpoint } of message.legs) this.rooms.get(roomId)?.checkpoint(legId, checkpoint);
    }
  }

  private settle(requestId: number) {
    const request = this.waiting.get(requestId);
    this.waiting.delete(requestId);
    return request;
  }
}
