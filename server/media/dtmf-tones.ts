// Keypad digits as tones in the audio (ITU-T Q.23 and Q.24), for networks that carry no telephone events.
import { SAMPLE_RATE, SAMPLES_PER_MS } from './g711';
import { DIGIT_MS } from './telephone-event';

const KEYPAD = '123A456B789C*0#D';
const ROWS_HZ = [697, 770, 852, 941];
const COLUMNS_HZ = [1209, 1336, 1477, 1633];

const radians = (hertz: number) => (2 * Math.PI * hertz) / SAMPLE_RATE;

/** Sine waves sounded together, each with the peak `level`. */
export function chord(frequencies: number[], ms: number, level: number): Int16Array {
  const steps = frequencies.map(radians);
  return new Int16Array(ms * SAMPLES_PER_MS).map((_, i) =>
    steps.reduce((sum, step) => sum + level * Math.sin(step * i), 0),
  );
}

export function digitTone(digit: string, ms = DIGIT_MS): Int16Array {
  const key = KEYPAD.indexOf(digit);
  return chord([ROWS_HZ[key >> 2] ?? 0, COLUMNS_HZ[key & 3] ?? 0], ms, 7000);
}

// A window this short passes tones that are 1.5% off, and windows overlap by half so that 40 ms always fills five.
const WINDOW = 100;
const HOP = WINDOW / 2;
const WINDOWS_TO_SUSPECT = 3;
const WINDOWS_TO_START = 5;
/** Longer than one lost packet, shorter than the pause between two presses. */
const WINDOWS_TO_END = 7;
/** The power of a tone near -36 dBm0. */
const WEAKEST = 350 ** 2 / 2;
/** Speech spreads its power over many harmonics; a key puts nearly all of it into two tones. */
const LEAST_SHARE = 0.72;
const MOST_ROW_OVER_COLUMN = 10;
const MOST_COLUMN_OVER_ROW = 4;

const ROW_COEFFICIENTS = ROWS_HZ.map((hertz) => 2 * Math.cos(radians(hertz)));
const COLUMN_COEFFICIENTS = COLUMNS_HZ.map((hertz) => 2 * Math.cos(radians(hertz)));

/** The mean power at one frequency, by Goertzel's algorithm. */
function powerAt(window: Int16Array, coefficient: number): number {
  let last = 0;
  let beforeLast = 0;
  for (let i = 0; i < WINDOW; i++) {
    const next = (window[i] ?? 0) + coefficient * last - beforeLast;
    beforeLast = last;
    last = next;
  }
  return (2 * (last * last + beforeLast * beforeLast - coefficient * last * beforeLast)) / WINDOW ** 2;
}

function strongest(window: Int16Array, coefficients: number[]) {
  const powers = coefficients.map((coefficient) => powerAt(window, coefficient));
  const power = Math.max(...powers);
  return { power, place: powers.indexOf(power) };
}

function keyIn(window: Int16Array): string | null {
  let total = 0;
  for (let i = 0; i < WINDOW; i++) total += (window[i] ?? 0) ** 2 / WINDOW;
  if (total < 2 * WEAKEST) return null;
  const column = strongest(window, COLUMN_COEFFICIENTS);
  if (column.power < Math.max(WEAKEST, total / (2 * MOST_ROW_OVER_COLUMN))) return null;
  const row = strongest(window, ROW_COEFFICIENTS);
  const isKey =
    row.power >= WEAKEST &&
    row.power + column.power >= LEAST_SHARE * total &&
    row.power <= MOST_ROW_OVER_COLUMN * column.power &&
    column.power <= MOST_COLUMN_OVER_ROW * row.power;
  return isKey ? KEYPAD.charAt(4 * row.place + column.place) : null;
}

export class ToneDetector {
  private readonly window = new Int16Array(WINDOW);
  private filled = 0;
  private candidate: string | null = null;
  private streak = 0;
  private pressed: string | null = null;
  private misses = 0;

  /** Whether a key seems to be down, which is known before its digit is. */
  get sounding(): boolean {
    return this.pressed !== null || (this.candidate !== null && this.streak >= WINDOWS_TO_SUSPECT);
  }

  /** Gives the digits that begin in these samples, usually none. */
  listen(samples: Int16Array): string {
    let digits = '';
    for (let i = 0; i < samples.length; i++) {
      this.window[this.filled++] = samples[i] ?? 0;
      if (this.filled < WINDOW) continue;
      digits += this.follow(keyIn(this.window));
      this.window.copyWithin(0, HOP);
      this.filled -= HOP;
    }
    return digits;
  }

  private follow(key: string | null): string {
    this.streak = key === this.candidate ? this.streak + 1 : 1;
    this.candidate = key;
    this.misses = key === this.pressed ? 0 : this.misses + 1;
    if (this.misses >= WINDOWS_TO_END) this.pressed = null;
    if (key === null || key === this.pressed || this.streak < WINDOWS_TO_START) return '';
    this.pressed = key;
    this.misses = 0;
    return key;
  }
}
