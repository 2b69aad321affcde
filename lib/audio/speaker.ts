// Plays a call's audio element on the chosen speaker.
import { deviceInUse, useAudioDevices } from './device-store';

export async function playOnSpeaker(element: HTMLAudioElement): Promise<void> {
  const sinkId = deviceInUse('speaker') ?? '';
  // Browsers that can't choose a speaker have no `sinkId`, and list no speakers either.
  const moved = (element.sinkId ?? '') === sinkId ? null : element.setSinkId(sinkId);
  try {
    await Promise.all([moved, element.play()]);
  } catch (error) {
    const name = error instanceof DOMException ? error.name : '';
    if (name === 'NotAllowedError') {
      if (!useAudioDevices.getState().soundBlocked) useAudioDevices.setState({ soundBlocked: true });
    } else if (name !== 'AbortError') {
      // An abort only means that the session closed first.
      console.warn('The speaker could not be used.', error);
    }
  }
}
