// The one open microphone track. It follows the member's choice, and falls back to the default when a headset is pulled.
import { create } from 'zustand';
import { capture } from './capture';
import { MicrophoneError, type MicrophoneProblem } from './capture-contract';
import { deviceInUse, useAudioDevices } from './device-store';

interface Microphone {
  track: MediaStreamTrack | null;
  /** Why the last attempt to open it failed. */
  problem: MicrophoneProblem | null;
}

export const useMicrophone = create<Microphone>(() => ({ track: null, problem: null }));

let wanted = false;
let openedDevice: string | null = null;
let opening: Promise<MicrophoneProblem | null> | null = null;

async function captureFrom(deviceId: string | null): Promise<MediaStreamTrack> {
  try {
    return await capture.open(deviceId);
  } catch (error) {
    const anotherMayWork = error instanceof MicrophoneError && ['missing', 'busy'].includes(error.problem);
    if (deviceId !== null && anotherMayWork) return capture.open(null);
    throw error;
  }
}

async function replaceTrack(): Promise<MicrophoneProblem | null> {
  openedDevice = deviceInUse('microphone');
  try {
    const track = await captureFrom(openedDevice);
    if (!wanted) {
      track.stop();
      return null;
    }
    const previous = useMicrophone.getState().track;
    track.addEventListener('ended', () => {
      if (track === useMicrophone.getState().track) void reopen();
    });
    useMicrophone.setState({ track, problem: null });
    previous?.stop();
    return null;
  } catch (error) {
    const problem = error instanceof MicrophoneError ? error.problem : 'busy';
    useMicrophone.setState({ problem });
    return problem;
  }
}

function reopen(): Promise<MicrophoneProblem | null> {
  opening ??= replaceTrack().finally(() => {
    opening = null;
    if (wanted && openedDevice !== deviceInUse('microphone')) void reopen();
  });
  return opening;
}

/** Gives the reason if it can't be opened. */
export async function openMicrophone(): Promise<MicrophoneProblem | null> {
  wanted = true;
  const { track, problem } = useMicrophone.getState();
  return track && !problem ? null : reopen();
}

export function closeMicrophone(): void {
  wanted = false;
  const { track, problem } = useMicrophone.getState();
  track?.stop();
  if (track || problem) useMicrophone.setState({ track: null, problem: null });
}

useAudioDevices.subscribe((devices, before) => {
  if (!wanted) return;
  const mayHaveComeBack = useMicrophone.getState().problem !== null && devices.present !== before.present;
  if (mayHaveComeBack || deviceInUse('microphone', devices) !== openedDevice) void reopen();
});
