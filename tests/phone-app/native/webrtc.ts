// Stands in for react-native-webrtc's native module. Each connection is a real one, made by node-datachannel.
import { world } from '../rig/remote';
import { callScreen } from './call-screen';

export const microphone = { allowed: true, tracks: new Map<string, boolean>() };
const connections = new Map<number, { trackId: string | null; audible: boolean }>();
const rtpParameters = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };
let lastTrack = 0;

/** No sound moves either way until the system has handed over the audio session. */
function applyAudio() {
  for (const [id, { trackId, audible }] of connections) {
    const sent = !trackId || !callScreen.audioActive ? 'off' : microphone.tracks.get(trackId) ? 'open' : 'silent';
    void world.setAudio(id, sent, audible && callScreen.audioActive);
  }
}
callScreen.onAudioChange = applyAudio;

const described = (sdpInfo: object) => ({ sdpInfo, transceiversInfo: [], newTransceivers: [] });

export const webRtcModule = {
  addListener() {},
  removeListeners() {},
  requestPermission: async () => microphone.allowed,
  getUserMedia(_constraints: object, succeed: (streamId: string, tracks: object[]) => void) {
    const id = `microphone-${++lastTrack}`;
    microphone.tracks.set(id, true);
    succeed(id, [{ id, kind: 'audio', enabled: true, readyState: 'live', remote: false }]);
  },
  mediaStreamRemoveTrack() {},
  mediaStreamRelease() {},
  mediaStreamTrackRelease: (id: string) => microphone.tracks.delete(id),
  mediaStreamTrackSetEnabled(connectionId: number, trackId: string, enabled: boolean) {
    if (connectionId === -1) microphone.tracks.set(trackId, enabled);
    else Object.assign(connections.get(connectionId) ?? {}, { audible: enabled });
    applyAudio();
  },
  peerConnectionInit: (_configuration: object, id: number) => connections.set(id, { trackId: null, audible: true }),
  peerConnectionAddTransceiver(peerConnectionId: number) {
    const track = { id: 'remote', kind: 'audio', enabled: true, readyState: 'live', remote: true, peerConnectionId };
    const end = { id: 'audio', peerConnectionId, rtpParameters };
    const transceiver = { peerConnectionId, direction: 'sendrecv', sender: end, receiver: { ...end, track } };
    return { transceiverOrder: 0, transceiver };
  },
  peerConnectionCreateOffer: async (id: number) => described({ type: 'offer', sdp: await world.offer(id) }),
  peerConnectionSetLocalDescription: async (_id: number, offer: object) => described(offer),
  async peerConnectionSetRemoteDescription(id: number, answer: { sdp: string }) {
    await world.takeAnswer(id, answer.sdp);
    applyAudio();
    return described(answer);
  },
  async senderReplaceTrack(id: number, _senderId: string, trackId: string | null) {
    Object.assign(connections.get(id) ?? {}, { trackId });
    applyAudio();
  },
  peerConnectionGetStats: async (id: number) =>
    JSON.stringify([['in', { id: 'in', type: 'inbound-rtp', packetsReceived: await world.packetsReceived(id) }]]),
  peerConnectionClose(id: number) {
    connections.delete(id);
    void world.closeSession(id);
  },
};
