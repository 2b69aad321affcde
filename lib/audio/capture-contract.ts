// What calling needs of the platform's microphone. `capture.ts` is the browser's and `capture.native.ts` the phone's.

export type MicrophoneProblem = 'denied' | 'insecure' | 'missing' | 'busy';

export class MicrophoneError extends Error {
  constructor(readonly problem: MicrophoneProblem) {
    super(`The microphone is unavailable: ${problem}.`);
  }
}

export interface Capture {
  /** Asks for permission if need be. Rejects with a `MicrophoneError`. */
  open(deviceId: string | null): Promise<MediaStreamTrack>;
  /** Whether to open it, unattached, while a call rings: no question would be asked and nothing else disturbed. */
  mayOpenEarly(): Promise<boolean>;
  /** Keeps the device store's lists current until stopped. */
  watchDevices(): () => void;
  /** Opens the system's settings for this app, where an app can. */
  openSettings: (() => Promise<void>) | null;
}
