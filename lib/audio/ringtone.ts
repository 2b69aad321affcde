// The website's ringtone, synthesised. It is a looped buffer, so it needs no timer in a hidden tab.
import { useAudioDevices } from './device-store';

const RING_SECONDS = 3;
/** When each note of the ring starts, and its pitch. */
const NOTES: [at: number, hertz: number][] = [
  [0, 659],
  [0.16, 831],
  [0.32, 988],
  [0.8, 659],
  [0.96, 831],
  [1.12, 1319],
];
const NOTE_SECONDS = 0.7;

let context: AudioContext | null = null;

function ringBuffer(audio: AudioContext): AudioBuffer {
  const rate = audio.sampleRate;
  const buffer = audio.createBuffer(1, RING_SECONDS * rate, rate);
  const samples = buffer.getChannelData(0);
  for (const [at, hertz] of NOTES) {
    for (let index = 0; index < NOTE_SECONDS * rate; index++) {
      const time = index / rate;
      const loudness = 0.22 * Math.min(1, time / 0.005) * Math.exp(-8 * time);
      const position = Math.round(at * rate) + index;
      samples[position] = (samples[position] ?? 0) + loudness * Math.sin(2 * Math.PI * hertz * time);
    }
  }
  return buffer;
}

/** A browser that forbids sound leaves `resume` pending, so that is noticed by the wait. */
const BLOCKED_AFTER_MS = 300;

async function ringUntil(signal: AbortSignal): Promise<void> {
  const audio = (context ??= new AudioContext());
  const suspicion = setTimeout(() => {
    if (!signal.aborted) useAudioDevices.setState({ soundBlocked: true });
  }, BLOCKED_AFTER_MS);
  await audio.resume();
  clearTimeout(suspicion);
  useAudioDevices.setState({ soundBlocked: false });

  const sound = async () => {
    if (signal.aborted) return;
    const source = new AudioBufferSourceNode(audio, { buffer: ringBuffer(audio), loop: true });
    source.connect(audio.destination);
    source.start();
    await new Promise((stopped) => signal.addEventListener('abort', stopped));
    source.stop();
  };
  // Of the tabs that are allowed to make sound, the one that holds the lock rings. An insecure origin has no locks.
  await (window.isSecureContext ? navigator.locks.request('ringtone', sound) : sound());
}

/** Rings until the returned function is called. */
export function startRingtone(): () => void {
  const stop = new AbortController();
  ringUntil(stop.signal).catch((error) => console.warn('The ringtone could not be played.', error));
  return () => stop.abort();
}

/** Call from a click or a key press, which is what lets a page make sound. */
export function enableSound(): void {
  void context?.resume();
  useAudioDevices.setState({ soundBlocked: false });
}
