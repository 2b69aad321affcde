// The phone's microphone. The system picks the device along with the audio route.
import { Linking } from 'react-native';
import { mediaDevices } from 'react-native-webrtc';
import { type Capture, MicrophoneError } from './capture-contract';

export const capture: Capture = {
  async open() {
    const stream = await mediaDevices.getUserMedia({ audio: true }).catch((error: { name?: string }) => {
      throw new MicrophoneError(error.name === 'SecurityError' ? 'denied' : 'busy');
    });
    const [track] = stream.getAudioTracks();
    if (!track) throw new MicrophoneError('missing');
    // The library's own `stop` only disables a track, and would leave one behind for each call.
    const stop = track.stop.bind(track);
    track.stop = () => {
      stop();
      stream.release();
    };
    return track as unknown as MediaStreamTrack;
  },
  // The audio session belongs to the ringtone until the system hands it over.
  mayOpenEarly: async () => false,
  watchDevices: () => () => undefined,
  openSettings: () => Linking.openSettings(),
};
