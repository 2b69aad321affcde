// One peer connection to the server. It is never renegotiated or restarted: a new one replaces it.
import type { IceServer } from '@/shared/live-call';
import { webRtc } from './webrtc';
import type { Playout } from './webrtc-contract';

/** Running totals since the session began. */
export interface SessionReading {
  received: number;
  lost: number;
  /** The microphone's summed energy, where the platform reports it. */
  spokenEnergy: number | null;
  cellular: boolean;
}

export interface MediaSession {
  /** Makes an offer, and applies the answer that `exchange` gets for it. */
  connect(exchange: (sdp: string) => Promise<string>): Promise<void>;
  send(microphone: MediaStreamTrack | null): Promise<void>;
  setAudible(audible: boolean): void;
  read(): Promise<SessionReading>;
  close(): void;
}

interface StatsEntry {
  type: string;
  id: string;
  packetsReceived?: number;
  packetsLost?: number;
  totalAudioEnergy?: number;
  networkType?: string;
  nominated?: boolean;
  localCandidateId?: string;
}

function summarise(report: RTCStatsReport): SessionReading {
  const entries: StatsEntry[] = [];
  report.forEach((entry: StatsEntry) => entries.push(entry));
  const inbound = entries.find((entry) => entry.type === 'inbound-rtp');
  const path = entries.find((entry) => entry.type === 'candidate-pair' && entry.nominated);
  return {
    received: inbound?.packetsReceived ?? 0,
    lost: inbound?.packetsLost ?? 0,
    spokenEnergy: entries.find((entry) => entry.type === 'media-source')?.totalAudioEnergy ?? null,
    cellular: entries.find((entry) => entry.id === path?.localCandidateId)?.networkType === 'cellular',
  };
}

export function createMediaSession(iceServers: IceServer[]): MediaSession {
  const connection = webRtc.createConnection(iceServers);
  // With no track on it nothing is sent, and attaching one later needs no negotiation.
  const transceiver = connection.addTransceiver('audio', { direction: 'sendrecv' });
  let playout: Playout | null = null;
  let audible = false;
  let closed = false;

  return {
    async connect(exchange) {
      const offer = await connection.createOffer();
      // The offer leaves with no candidates: the server learns our address from the checks that we send it.
      const [sdp] = await Promise.all([exchange(offer.sdp ?? ''), connection.setLocalDescription(offer)]);
      if (closed) return;
      await connection.setRemoteDescription({ type: 'answer', sdp });
      if (closed) return;
      playout = webRtc.play(transceiver.receiver.track);
      playout.setAudible(audible);
    },
    send: (microphone) => transceiver.sender.replaceTrack(microphone),
    setAudible(next) {
      audible = next;
      playout?.setAudible(next);
    },
    read: async () => summarise(await connection.getStats()),
    close() {
      closed = true;
      playout?.close();
      connection.close();
    },
  };
}
