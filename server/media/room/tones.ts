// The synthesised sounds: ringback, the voicemail beep and hold music.
import type { Tone } from '../contract';
import { chord } from '../dtmf-tones';
import { SAMPLE_RATE, SAMPLES_PER_MS } from '../g711';

const FADE_SAMPLES = 5 * SAMPLES_PER_MS;

/** A tone with soft edges, then silence up to `totalMs`. */
function burst(frequencies: number[], ms: number, level: number, totalMs: number): Int16Array {
  const tone = chord(frequencies, ms, level);
  const samples = new Int16Array(totalMs * SAMPLES_PER_MS);
  samples.set(tone.map((sample, i) => sample * Math.min(1, i / FADE_SAMPLES, (tone.length - i) / FADE_SAMPLES)));
  return samples;
}

// Eight bars of broken chords under a slow melody, as MIDI notes. A phone line drops what lies below 300 Hz, so the
// bass stays near middle C.
const BARS = [
  { chord: [60, 64, 67, 71], melody: [76, 79] },
  { chord: [57, 64, 67, 72], melody: [76, 72] },
  { chord: [62, 65, 69, 72], melody: [74, 77] },
  { chord: [59, 62, 67, 69], melody: [74] },
  { chord: [60, 64, 67, 71], melody: [76, 79] },
  { chord: [60, 65, 69, 72], melody: [81, 77] },
  { chord: [62, 65, 69, 72], melody: [76, 74] },
  { chord: [60, 64, 67, 72], melody: [72] },
];
const PICKING = [0, 2, 1, 3, 2, 1];
const STEP_SAMPLES = 380 * SAMPLES_PER_MS;
const BAR_SAMPLES = PICKING.length * STEP_SAMPLES;
const NOTE_SAMPLES = 2.5 * SAMPLE_RATE;

/** A soft bell-like note that dies away, its overtone first. */
function note(midi: number): Float32Array {
  const step = (2 * Math.PI * 440 * 2 ** ((midi - 69) / 12)) / SAMPLE_RATE;
  const samples = new Float32Array(NOTE_SAMPLES);
  for (let i = 0, decay = 1; i < NOTE_SAMPLES; i++, decay *= 0.99975) {
    const attack = Math.min(1, i / (3 * FADE_SAMPLES));
    samples[i] = attack * decay * Math.sin(step * i) * (1 + 0.5 * decay * Math.cos(step * i));
  }
  return samples;
}

function music(): Int16Array {
  const mix = new Int16Array(BARS.length * BAR_SAMPLES);
  const notes = new Map<number, Float32Array>();
  const strike = (midi: number, start: number, level: number) => {
    const samples = notes.get(midi) ?? note(midi);
    notes.set(midi, samples);
    for (let i = 0; i < samples.length; i++) {
      // The last notes ring on into the first bar, so the loop has no seam.
      const at = (start + i) % mix.length;
      mix[at] = (mix[at] ?? 0) + level * (samples[i] ?? 0);
    }
  };
  BARS.forEach((bar, number) => {
    const start = number * BAR_SAMPLES;
    PICKING.forEach((pick, step) => strike(bar.chord[pick] ?? 0, start + step * STEP_SAMPLES, 1500));
    bar.melody.forEach((midi, half) => strike(midi, start + (half * BAR_SAMPLES) / 2, 2600));
  });
  return mix;
}

export const TONES: Record<Tone, () => Int16Array> = {
  // The North American ring, which callers everywhere know: 440 and 480 Hz, two seconds in six.
  ringback: () => burst([440, 480], 2000, 2600, 6000),
  beep: () => burst([1000], 350, 5000, 400),
  music,
};
