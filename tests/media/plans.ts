// Short ways to write an audio plan and a SIP peer.
import type { AudioPlan, RtpPeer, Source } from '@/server/media/contract';

export const EVENTS = 101;

export const leg = (legId: string): Source => ({ kind: 'leg', legId });
export const plan = (hears: AudioPlan['hears'], rest: Partial<AudioPlan> = {}): AudioPlan => ({
  hears,
  listenForTones: [],
  record: null,
  ...rest,
});
export const bridge = (one: string, other: string, rest?: Partial<AudioPlan>) =>
  plan({ [one]: leg(other), [other]: leg(one) }, rest);

export const describePeer = (port: number, changes: Partial<RtpPeer> = {}): RtpPeer => ({
  address: '127.0.0.1',
  port,
  codec: 'PCMU',
  payloadType: changes.codec === 'PCMA' ? 8 : 0,
  receivable: [
    { payloadType: 0, codec: 'PCMU' },
    { payloadType: 8, codec: 'PCMA' },
  ],
  digits: { send: EVENTS, receive: EVENTS },
  packetMs: 20,
  weSend: true,
  peerSends: true,
  srtp: null,
  ...changes,
});
