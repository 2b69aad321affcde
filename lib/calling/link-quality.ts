// Judges a session's readings: whether packets are being lost, and whether the microphone picks anything up.
import type { SessionReading } from './media-session';

const LOSS_WINDOW_PACKETS = 150;
const LOSSY = 0.025;
const POOR = 0.08;

/** Less than a quiet room gives in a few seconds. */
const FAINTEST_ENERGY = 1e-6;
const NEVER_HEARD_MS = 6000;
/** Someone who was heard may just be listening, so only a long run of exact silence counts against them. */
const WENT_DEAD_MS = 20_000;

export interface Quality {
  /** Enough loss for error correction to pay. */
  lossy: boolean;
  poor: boolean;
  silentMicrophone: boolean;
  heardMicrophone: boolean;
}

/** Gives a judge for one session. `speaking` is whether an unmuted microphone is attached. */
export function createQualityJudge(): (reading: SessionReading, speaking: boolean, now: number) => Quality {
  let windowStart = { received: 0, lost: 0 };
  let loss = 0;
  let heard = false;
  let quiet: { since: number; energy: number } | null = null;

  function isSilent(energy: number | null, now: number): boolean {
    if (energy === null) {
      quiet = null;
      return false;
    }
    quiet ??= { since: now, energy };
    if (Math.abs(energy - quiet.energy) > (heard ? 0 : FAINTEST_ENERGY)) {
      heard = true;
      quiet = { since: now, energy };
    }
    return now - quiet.since >= (heard ? WENT_DEAD_MS : NEVER_HEARD_MS);
  }

  return (reading, speaking, now) => {
    const lost = Math.max(0, reading.lost - windowStart.lost);
    const expected = reading.received - windowStart.received + lost;
    if (expected >= LOSS_WINDOW_PACKETS) {
      loss = lost / expected;
      windowStart = reading;
    }
    return {
      lossy: loss >= LOSSY,
      poor: loss >= POOR,
      silentMicrophone: isSilent(speaking ? reading.spokenEnergy : null, now),
      heardMicrophone: heard,
    };
  };
}
