// Plays one recording at a time. This is the only module that knows of expo-av.
import { Audio, type AVPlaybackStatus } from 'expo-av';

export interface Playback {
  playing: boolean;
  positionMs: number;
  durationMs: number | null;
}

export interface Player {
  play(): Promise<unknown>;
  pause(): Promise<unknown>;
  seek(positionMs: number): Promise<unknown>;
  setRate(rate: number): Promise<unknown>;
  close(): Promise<unknown>;
}

let sounding: Audio.Sound | null = null;

export async function openPlayer(
  uri: string,
  onChange: (playback: Playback) => void,
  onError: () => void,
): Promise<Player> {
  const report = (status: AVPlaybackStatus) => {
    if (!status.isLoaded) return status.error ? onError() : undefined;
    if (status.didJustFinish) sound.setStatusAsync({ shouldPlay: false, positionMillis: 0 }).catch(onError);
    onChange({
      playing: status.isPlaying && !status.didJustFinish,
      positionMs: status.didJustFinish ? 0 : status.positionMillis,
      durationMs: status.durationMillis || null,
    });
  };
  const { sound } = await Audio.Sound.createAsync({ uri }, { progressUpdateIntervalMillis: 200 }, report, false);
  return {
    async play() {
      if (sounding !== sound) await sounding?.pauseAsync();
      sounding = sound;
      await Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
      return sound.playAsync();
    },
    pause: () => sound.pauseAsync(),
    seek: (positionMs) => sound.setPositionAsync(positionMs),
    setRate: (rate) => sound.setRateAsync(rate, true),
    close() {
      if (sounding === sound) sounding = null;
      return sound.unloadAsync();
    },
  };
}
