// The browser's WebRTC, with each received track played by an audio element on the chosen speaker.
import { useAudioDevices } from '@/lib/audio/device-store';
import { playOnSpeaker } from '@/lib/audio/speaker';
import type { WebRtc } from './webrtc-contract';

export const webRtc: WebRtc = {
  createConnection: (iceServers) => new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' }),

  play(track) {
    const element = document.createElement('audio');
    // Playing from the start, even muted, has the jitter buffer settled by the time the call is accepted.
    element.muted = true;
    element.autoplay = true;
    element.srcObject = new MediaStream([track]);
    document.body.append(element);
    const stopFollowing = useAudioDevices.subscribe(() => void playOnSpeaker(element));
    return {
      setAudible(audible) {
        if (element.muted === !audible) return;
        element.muted = !audible;
        void playOnSpeaker(element);
      },
      close() {
        stopFollowing();
        element.srcObject = null;
        element.remove();
      },
    };
  },
};
