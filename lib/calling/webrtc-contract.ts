// What calling needs of WebRTC. `webrtc.ts` supplies it in a browser and `webrtc.native.ts` on a phone.
import type { IceServer } from '@/shared/live-call';

/** The way from one received track to the loudspeaker. */
export interface Playout {
  setAudible(audible: boolean): void;
  close(): void;
}

export interface WebRtc {
  createConnection(iceServers: IceServer[]): RTCPeerConnection;
  /** Starts inaudible. */
  play(track: MediaStreamTrack): Playout;
}
