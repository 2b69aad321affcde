// Keeps audio flowing between this app and the server for one call, by replacing sessions.
// The server always sends, so silence means a dead path: new sessions race each other, and the first with packets wins.
import type { IceServer } from '@/shared/live-call';
import { createQualityJudge } from './link-quality';
import type { MediaSession, SessionReading } from './media-session';

export type Codec = 'g711' | 'opus';

const SILENCE_MS = 600;
/** Connecting takes 4.5 round trips, so the first session gets longer before it has company. */
const FIRST_SESSION_MS = 1200;
const RETRY_MS = 500;
/** Enough to outlast the two seconds that a browser takes to notice a new address. */
const QUICK_RETRIES = 6;
const SLOWEST_RETRY_MS = 2000;
const MAX_CONTENDERS = 4;
const UPGRADE_MS = 5000;

export interface LinkHealth {
  audio: 'connecting' | 'flowing' | 'lost';
  poorNetwork: boolean;
  silentMicrophone: boolean;
  heardMicrophone: boolean;
}

export const NEW_LINK: LinkHealth = {
  audio: 'connecting',
  poorNetwork: false,
  silentMicrophone: false,
  heardMicrophone: false,
};

export interface LinkOptions {
  codec: Codec;
  createSession(iceServers: IceServer[]): MediaSession;
  iceServers(): IceServer[];
  /** Sends an offer to the server and gives its answer. */
  exchange(sdp: string, codec: Codec): Promise<string>;
  /** Calls back about ten times a second until stopped. */
  everyTick(tick: () => void): () => void;
  now(): number;
  onHealth(health: LinkHealth): void;
  /** Audio has stopped and another session is about to be tried. */
  onRetry(): void;
  /** The link is cellular or lossy, and is changing to Opus. */
  onWeakNetwork(): void;
  onError(error: unknown): void;
}

export interface MediaLink {
  /** Null until the member takes part: nothing is sent and nothing is played. */
  setMicrophone(microphone: MediaStreamTrack | null): void;
  setAudible(audible: boolean): void;
  /** Changes to Opus with error correction, with no gap. */
  strengthen(): void;
  close(): void;
}

interface Attempt {
  session: MediaSession;
  judge: ReturnType<typeof createQualityJudge>;
  startedAt: number;
  received: number;
  /** Replaces a session that still works, so it stays inaudible until it has won. */
  upgrade: boolean;
}

export function openMediaLink(options: LinkOptions): MediaLink {
  let { codec } = options;
  let current: Attempt | null = null;
  let contenders: Attempt[] = [];
  let microphone: MediaStreamTrack | null = null;
  let audible = false;
  let retries = 0;
  let retryAt = options.now() + FIRST_SESSION_MS;
  let health = NEW_LINK;
  let reading = false;
  let closed = false;

  const attempts = () => (current ? [current, ...contenders] : contenders);

  function report(change: Partial<LinkHealth>) {
    const next = { ...health, ...change };
    if (JSON.stringify(next) === JSON.stringify(health)) return;
    health = next;
    options.onHealth(health);
  }

  function drop(unwanted: (attempt: Attempt) => boolean) {
    for (const attempt of contenders.filter(unwanted)) attempt.session.close();
    contenders = contenders.filter((attempt) => !unwanted(attempt));
  }

  function contend(upgrade: boolean) {
    const [oldest] = contenders;
    if (contenders.length >= MAX_CONTENDERS) drop((attempt) => attempt === oldest);
    const session = options.createSession(options.iceServers());
    const attempt = { session, judge: createQualityJudge(), startedAt: options.now(), received: 0, upgrade };
    contenders = [...contenders, attempt];
    session.setAudible(audible && !upgrade);
    if (microphone) session.send(microphone).catch(options.onError);
    session
      .connect((sdp) => options.exchange(sdp, codec))
      .catch((error: unknown) => {
        if (!contenders.includes(attempt)) return;
        drop((other) => other === attempt);
        options.onError(error);
      });
  }

  function strengthen() {
    if (codec === 'opus' || closed) return;
    codec = 'opus';
    options.onWeakNetwork();
    contend(true);
  }

  function keep(winner: Attempt, latest: SessionReading, now: number) {
    if (winner === current) {
      drop((attempt) => !attempt.upgrade || now - attempt.startedAt > UPGRADE_MS);
    } else {
      current?.session.close();
      current = winner;
      contenders = contenders.filter((attempt) => attempt !== winner);
      drop(() => true);
      winner.session.setAudible(audible);
    }
    winner.received = latest.received;
    retries = 0;
    retryAt = now + SILENCE_MS;
    const { lossy, poor, ...speech } = winner.judge(latest, microphone?.enabled ?? false, now);
    report({ audio: 'flowing', poorNetwork: poor, ...speech });
    if (lossy || latest.cellular) strengthen();
  }

  function retry(now: number) {
    const backoff = Math.min(SLOWEST_RETRY_MS, RETRY_MS * 1.5 ** Math.max(0, retries - QUICK_RETRIES));
    retries += 1;
    // Jitter keeps a whole office that lost its line from coming back in step.
    retryAt = now + backoff * (0.8 + Math.random() * 0.2);
    if (current) report({ audio: 'lost' });
    options.onRetry();
    contend(false);
  }

  async function readOf(attempt: Attempt) {
    try {
      return { attempt, latest: await attempt.session.read() };
    } catch (error) {
      if (attempts().includes(attempt)) options.onError(error);
      return null;
    }
  }

  /** Decides only on fresh readings, so a page that was merely busy is not taken for a dead path. */
  async function check() {
    const now = options.now();
    const readings = await Promise.all(attempts().map(readOf));
    if (closed) return;
    const winner = readings.findLast(
      (read) => read && attempts().includes(read.attempt) && read.latest.received > read.attempt.received,
    );
    if (winner) keep(winner.attempt, winner.latest, options.now());
    else if (now >= retryAt) retry(options.now());
  }

  const stopTicking = options.everyTick(() => {
    if (reading) return;
    reading = true;
    check()
      .catch(options.onError)
      .finally(() => (reading = false));
  });
  contend(false);

  return {
    setMicrophone(next) {
      if (next === microphone) return;
      microphone = next;
      for (const { session } of attempts()) session.send(next).catch(options.onError);
    },
    setAudible(next) {
      audible = next;
      for (const attempt of attempts()) attempt.session.setAudible(next && (attempt === current || !attempt.upgrade));
    },
    strengthen,
    close() {
      closed = true;
      stopTicking();
      drop(() => true);
      current?.session.close();
      current = null;
    },
  };
}
