// Our side of one call's offers and answers (RFC 3264), with SDES keys for SRTP (RFC 4568).
import { randomBytes, randomInt } from 'node:crypto';
import { isIPv6 } from 'node:net';
import type { RtpPeer, SrtpSuite } from '../../media/contract';
import { readAudio, STATIC_FORMATS, SUITES, type Format, type RemoteAudio } from './sdp';

/** An encrypted offer from the carrier is accepted under each of these. */
export type SrtpPolicy = 'required' | 'preferred' | 'when_offered';

interface LocalAudio extends Pick<RemoteAudio, 'protocol' | 'digits' | 'packetMs' | 'sends' | 'receives' | 'declined'> {
  formats: Format[];
  cryptos: { tag: number; suite: SrtpSuite }[];
}

const directionOf = ({ sends, receives }: LocalAudio) =>
  sends ? (receives ? 'sendrecv' : 'sendonly') : receives ? 'recvonly' : 'inactive';

export class Negotiation {
  /** Our RTP port. */
  port = 0;
  private readonly sessionId = randomInt(2 ** 31);
  private readonly keys = new Map<SrtpSuite, string>();
  private version = 0;
  private lastWritten = '';
  private local: LocalAudio;

  constructor(
    private readonly ownAddress: () => string,
    private readonly policy: SrtpPolicy,
  ) {
    const encrypts = policy !== 'when_offered';
    this.local = {
      protocol: encrypts ? 'RTP/SAVP' : 'RTP/AVP',
      formats: STATIC_FORMATS,
      digits: 101,
      packetMs: 20,
      sends: true,
      receives: true,
      cryptos: encrypts ? SUITES.map((suite, index) => ({ tag: index + 1, suite })) : [],
      declined: { before: [], after: [] },
    };
  }

  /** Gives null for SDP that we can't use. Changes nothing. */
  read(sdp: string): RemoteAudio | null {
    return readAudio(sdp, this.policy === 'required');
  }

  /** We never hold a call by signalling, so an offer of ours is always for both directions (RFC 6337 §5.3). */
  offer(): string {
    this.local = { ...this.local, sends: true, receives: true };
    return this.describe();
  }

  /** Settles our answer, which `describe` then gives. */
  takeOffer(remote: RemoteAudio): RtpPeer {
    this.local = {
      ...remote,
      formats: [remote.formats[0]],
      sends: remote.receives,
      receives: remote.sends,
      cryptos: remote.crypto ? [remote.crypto] : [],
    };
    return this.peerOf(remote);
  }

  takeAnswer(sdp: string | null): RtpPeer | null {
    const remote = sdp === null ? null : this.read(sdp);
    const offered = this.local.cryptos.some(({ suite }) => suite === remote?.crypto?.suite);
    if (!remote || (!offered && remote.protocol === 'RTP/SAVP')) return null;
    return this.peerOf(offered ? remote : { ...remote, crypto: null });
  }

  /** Our SDP as it stands. Its version rises only when it changes (RFC 3264 §8). */
  describe(): string {
    const { protocol, formats, digits, packetMs, cryptos, declined } = this.local;
    const address = this.ownAddress();
    const network = `IN IP${isIPv6(address) ? 6 : 4} ${address}`;
    const types = [...formats.map(({ payloadType }) => payloadType), ...(digits === null ? [] : [digits])];
    const text = [
      's=-',
      `c=${network}`,
      't=0 0',
      ...declined.before,
      `m=audio ${this.port} ${protocol} ${types.join(' ')}`,
      ...formats.map(({ payloadType, codec }) => `a=rtpmap:${payloadType} ${codec}/8000`),
      ...(digits === null ? [] : [`a=rtpmap:${digits} telephone-event/8000`, `a=fmtp:${digits} 0-15`]),
      ...cryptos.map(({ tag, suite }) => `a=crypto:${tag} ${suite} inline:${this.keyFor(suite)}`),
      `a=ptime:${packetMs}`,
      `a=${directionOf(this.local)}`,
      ...declined.after,
    ].join('\r\n');
    if (text !== this.lastWritten) this.version++;
    this.lastWritten = text;
    return `v=0\r\no=- ${this.sessionId} ${this.version} ${network}\r\n${text}\r\n`;
  }

  private keyFor(suite: SrtpSuite): string {
    const key = this.keys.get(suite) ?? randomBytes(30).toString('base64');
    this.keys.set(suite, key);
    return key;
  }

  private peerOf({ address, port, formats, digits, packetMs, sends, receives, crypto }: RemoteAudio): RtpPeer {
    const { local } = this;
    const receivable = new Map([...formats, ...local.formats].map((format) => [format.payloadType, format]));
    return {
      address,
      port,
      ...formats[0],
      receivable: [...receivable.values()],
      digits: digits === null ? null : { send: digits, receive: local.digits ?? digits },
      packetMs,
      weSend: receives && local.sends,
      peerSends: sends && local.receives,
      srtp: crypto && { suite: crypto.suite, localKey: this.keyFor(crypto.suite), remoteKey: crypto.key },
    };
  }
}
