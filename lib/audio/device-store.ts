// The microphones and speakers at hand, and the member's choice of each. A choice outlives its device being unplugged.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type DeviceKind = 'microphone' | 'speaker';

export interface AudioDevice {
  id: string;
  name: string;
}

interface AudioDevices {
  present: Record<DeviceKind, AudioDevice[]>;
  /** Null follows the system's default. */
  chosen: Record<DeviceKind, AudioDevice | null>;
  /** The browser won't play sound until the page has been clicked. */
  soundBlocked: boolean;
}

export const useAudioDevices = create<AudioDevices>()(
  persist(
    (): AudioDevices => ({
      present: { microphone: [], speaker: [] },
      chosen: { microphone: null, speaker: null },
      soundBlocked: false,
    }),
    { name: 'audio-devices', storage: createJSONStorage(() => AsyncStorage), partialize: ({ chosen }) => ({ chosen }) },
  ),
);

export function chooseDevice(kind: DeviceKind, device: AudioDevice | null): void {
  useAudioDevices.setState(({ chosen }) => ({ chosen: { ...chosen, [kind]: device } }));
}

/** The chosen device while it is plugged in, else null for the system's default. */
export function deviceInUse(kind: DeviceKind, { present, chosen } = useAudioDevices.getState()): string | null {
  return present[kind].find((device) => device.id === chosen[kind]?.id)?.id ?? null;
}
