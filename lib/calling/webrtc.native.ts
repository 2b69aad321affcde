// react-native-webrtc, which plays received tracks by itself.
import { RTCPeerConnection as NativeConnection } from 'react-native-webrtc';
import type { WebRtc } from './webrtc-contract';

export const webRtc: WebRtc = {
  // The library follows the browser's API in all that we use, under types of its own.
  createConnection: (iceServers) =>
    new NativeConnection({ iceServers, bundlePolicy: 'max-bundle' }) as unknown as RTCPeerConnection,

  play(track) {
    const setAudible = (audible: boolean) => {
      track.enabled = audible;
    };
    setAudible(false);
    return { setAudible, close: () => setAudible(false) };
  },
};
