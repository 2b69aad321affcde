// Reads a carrier's SDP down to the one audio stream that we can use.
import { isIP } from 'node:net';
import { parse } from 'sdp-transform';
import type { RtpPeer, SrtpSuite } from '../../media/contract';
import { readValue } from './fields';
import type { SipMessage } from './message';

const MAX_SDP_BYTES = 16_384;
/** Only these lines reach the parser, whose patterns for some others take more than linear time. */
const USEFUL_LINE = /^(m=|c=|a=(rtpmap:|crypto:|ptime:|maxptime:|sendrecv|sendonly|recvonly|inactive))/;

export const SUITES: SrtpSuite[] = ['AES_CM_128_HMAC_SHA1_80', 'AES_CM_128_HMAC_SHA1_32'];

export type Format = RtpPeer['receivable'][number];

export const STATIC_FORMATS: Format[] = [
  { payloadType: 0, codec: 'PCMU' },
  { payloadType: 8, codec: 'PCMA' },
];

export interface RemoteAudio {
  address: string;
  port: number;
  protocol: string;
  /** In its order of preference. */
  formats: [Format, ...Format[]];
  digits: number | null;
  packetMs: number;
  sends: boolean;
  receives: boolean;
  crypto: { tag: number; suite: SrtpSuite; key: string } | null;
  /** The m= lines that decline the other streams, which keep their places (RFC 3264 §6). */
  declined: { before: string[]; after: string[] };
}

/** The message's SDP, also from inside a multipart body. */
export function sdpOf({ headers, body }: SipMessage): string | null {
  const { value, params } = readValue(headers.first('content-type') ?? 'application/sdp');
  const type = value.toLowerCase();
  if (type === 'application/sdp') return body.trim() ? body : null;
  if (!type.startsWith('multipart/')) return null;
  const part = body
    .split(`--${params.get('boundary')}`)
    .find((text) => /^content-type: ?application\/sdp/im.test(text));
  return part?.slice(part.indexOf('\r\n\r\n') + 4) ?? null;
}

type Stream = ReturnType<typeof parse>['media'][number];

function readCrypto(stream: Stream): RemoteAudio['crypto'] {
  for (const { id, suite: named, config, sessionConfig } of stream.crypto ?? []) {
    const suite = SUITES.find((known) => known === named);
    // A lifetime is harmless. A key index, or any session parameter but a window hint, changes the packets.
    const key = /^inline:([A-Za-z\d+/]{40})(\|(2\^)?\d+)?$/.exec(config)?.[1];
    if (suite && key && /^(WSH=\d+)?$/.test(sessionConfig ?? '')) return { tag: Number(id), suite, key };
  }
  return null;
}

function readFormats(stream: Stream) {
  const names = new Map<number, string>(STATIC_FORMATS.map(({ payloadType, codec }) => [payloadType, codec]));
  for (const { payload, codec, rate = 8000 } of stream.rtp) {
    names.set(payload, rate === 8000 ? String(codec).toUpperCase() : '');
  }
  const listed = (String(stream.payloads ?? '').match(/\d+/g) ?? []).map(Number);
  const types = [...new Set(listed)].filter((type) => type < 128);
  const formats = types.flatMap((payloadType): Format[] => {
    const codec = names.get(payloadType);
    return codec === 'PCMU' || codec === 'PCMA' ? [{ payloadType, codec }] : [];
  });
  return { formats, digits: types.find((type) => names.get(type) === 'TELEPHONE-EVENT') ?? null };
}

function packetMsOf({ ptime, maxptime }: Stream): number {
  const wanted = Math.min(Number(ptime) || 20, Number(maxptime) || Infinity);
  return Math.min(60, Math.max(10, Math.floor(wanted / 10) * 10));
}

/** Gives null when no stream is G.711 that we can reach and, where it is encrypted, decrypt. */
export function readAudio(sdp: string, mustEncrypt: boolean): RemoteAudio | null {
  if (sdp.length > MAX_SDP_BYTES) return null;
  const lines = sdp.split(/[\r\n]+/).filter((line) => USEFUL_LINE.test(line));
  const session = parse(lines.map((line) => line.slice(0, 512).trimEnd()).join('\n'));
  const decline = ({ type = 'audio', protocol = 'RTP/AVP', payloads = '0' }: Stream) =>
    `m=${type} 0 ${protocol} ${payloads}`;

  for (const [index, stream] of session.media.entries()) {
    const { type, port, protocol } = stream;
    const address = String((stream.connection ?? session.connection)?.ip);
    const usable = type === 'audio' && /^RTP\/S?AVP$/.test(protocol) && Number.isInteger(port);
    if (!usable || port < 1 || port > 65_535 || !isIP(address)) continue;
    const { formats, digits } = readFormats(stream);
    const [first, ...others] = formats;
    const crypto = readCrypto(stream);
    if (!first || (!crypto && (mustEncrypt || protocol === 'RTP/SAVP'))) continue;
    const direction = stream.direction ?? session.direction ?? 'sendrecv';
    // An address of zeros is the old way to hold (RFC 2543).
    const held = address === '0.0.0.0' || address === '::';
    return {
      address,
      port,
      protocol,
      formats: [first, ...others],
      digits,
      crypto,
      packetMs: packetMsOf(stream),
      sends: direction.startsWith('send') && !held,
      receives: direction.includes('recv') && !held,
      declined: {
        before: session.media.slice(0, index).map(decline),
        after: session.media.slice(index + 1).map(decline),
      },
    };
  }
  return null;
}
