// react-native-webrtc, which plays received tracks by itself.
import { RTCPeerConnection as NativeConnection } from 'react-native-webrtc';
import type { WebRtc } from './webrtc-contract';

// The library logs every call made to it, in release builds too, and we read its statistics ten times a second.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- its logger is not exported, and has no types
(require('react-native-webrtc/src/Logger').default as { enable(names: string): void }).enable('rn-webrtc:*:ERROR');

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
