// The browser's microphones and its list of audio devices.
import { type Capture, MicrophoneError, type MicrophoneProblem } from './capture-contract';
import { useAudioDevices } from './device-store';

const PROBLEMS: Record<string, MicrophoneProblem> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
};

/** Chromium lists the system's choices a second time under these ids. */
const ALIASES = ['default', 'communications'];

async function listDevices(): Promise<void> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  // Devices have no names until the microphone has been allowed.
  const named = devices.filter((device) => device.label && !ALIASES.includes(device.deviceId));
  const ofKind = (kind: MediaDeviceKind) =>
    named.filter((device) => device.kind === kind).map((device) => ({ id: device.deviceId, name: device.label }));
  useAudioDevices.setState({ present: { microphone: ofKind('audioinput'), speaker: ofKind('audiooutput') } });
}

const refreshDevices = () => void listDevices().catch((error) => console.warn('Could not list audio devices.', error));

export const capture: Capture = {
  async open(deviceId) {
    if (!window.isSecureContext) throw new MicrophoneError('insecure');
    const audio = deviceId === null ? true : { deviceId: { exact: deviceId } };
    const stream = await navigator.mediaDevices.getUserMedia({ audio }).catch((error: Error) => {
      throw new MicrophoneError(PROBLEMS[error.name] ?? 'busy');
    });
    const [track] = stream.getAudioTracks();
    if (!track) throw new MicrophoneError('missing');
    refreshDevices();
    return track;
  },

  // Older browsers refuse to say, and then the microphone is opened on Accept.
  mayOpenEarly: () =>
    navigator.permissions.query({ name: 'microphone' }).then(
      (permission) => permission.state === 'granted',
      () => false,
    ),

  watchDevices() {
    if (!window.isSecureContext) return () => undefined;
    refreshDevices();
    navigator.mediaDevices.addEventListener('devicechange', refreshDevices);
    return () => navigator.mediaDevices.removeEventListener('devicechange', refreshDevices);
  },

  openSettings: null,
};
