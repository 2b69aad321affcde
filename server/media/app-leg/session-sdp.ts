// The SDP of an app's WebRTC session (RFC 8829). Only a few checked fields are taken from an offer, and the WebRTC
// library is given a description written from those: it aborts the process on some input that it dislikes.
import { BadOffer } from '../contract';
import type { G711 } from '../g711';
import type { Endpoint } from '../messages';

export interface Format {
  codec: G711 | 'opus';
  payloadType: number;
}

/** How one end proves itself to ICE and DTLS. */
export interface Credentials {
  ufrag: string;
  password: string;
  /** The SHA-256 hash of its certificate, in hex with colons. */
  fingerprint: string;
}

export interface SessionOffer extends Credentials {
  mid: string;
  format: Format;
}

const LONGEST_OFFER = 32_768;
const STATIC_FORMATS: Format[] = [
  { codec: 'PCMU', payloadType: 0 },
  { codec: 'PCMA', payloadType: 8 },
];

/** A section's own line comes after the session's, and overrides it. */
const lastMatch = (sdp: string, line: RegExp) => [...sdp.matchAll(line)].at(-1)?.[1];

function required(sdp: string, line: RegExp, what: string): string {
  const value = lastMatch(sdp, line);
  if (value === undefined) throw new BadOffer(`The offer has no usable ${what}`);
  return value;
}

export const readFingerprint = (sdp: string): string =>
  required(sdp, /^a=fingerprint:sha-256 ((?:[\da-f]{2}:){31}[\da-f]{2})$/gim, 'SHA-256 fingerprint').toUpperCase();

/** Takes Opus when it is wanted and offered, else G.711. Throws `BadOffer`. */
export function readOffer(sdp: string, wantsOpus: boolean): SessionOffer {
  if (sdp.length > LONGEST_OFFER) throw new BadOffer(`The offer is longer than ${LONGEST_OFFER} characters`);
  if (sdp.match(/^m=/gm)?.length !== 1) throw new BadOffer('The offer must have one media section');
  if (/^a=(sendonly|recvonly|inactive)$/m.test(sdp)) throw new BadOffer('The offer must both send and receive');
  required(sdp, /^a=setup:(actpass|active)$/gm, 'DTLS role');
  const offered = required(sdp, /^m=audio \d+ UDP\/TLS\/RTP\/SAVPF ([\d ]+)$/gm, 'audio section').split(' ');
  const opus = wantsOpus ? lastMatch(sdp, /^a=rtpmap:(9[6-9]|1[01]\d|12[0-7]) opus\/48000\/2$/gim) : undefined;
  const formats: Format[] = opus ? [{ codec: 'opus', payloadType: Number(opus) }, ...STATIC_FORMATS] : STATIC_FORMATS;
  const format = formats.find(({ payloadType }) => offered.includes(String(payloadType)));
  if (!format) throw new BadOffer('The offer must include PCMU or PCMA');
  return {
    format,
    mid: required(sdp, /^a=mid:([\w-]{1,32})$/gm, 'mid'),
    ufrag: required(sdp, /^a=ice-ufrag:([A-Za-z\d+/]{4,128})$/gm, 'ICE user name'),
    password: required(sdp, /^a=ice-pwd:([A-Za-z\d+/]{22,128})$/gm, 'ICE password'),
    fingerprint: readFingerprint(sdp),
  };
}

export const rtpMap = ({ codec }: Format): string => (codec === 'opus' ? 'opus/48000/2' : `${codec}/8000`);

function describe({ mid, format }: SessionOffer, end: Credentials, role: 'active' | 'passive', more: string[]): string {
  return [
    'v=0',
    'o=- 1 1 IN IP4 0.0.0.0',
    's=-',
    't=0 0',
    `a=group:BUNDLE ${mid}`,
    `m=audio 9 UDP/TLS/RTP/SAVPF ${format.payloadType}`,
    'c=IN IP4 0.0.0.0',
    `a=mid:${mid}`,
    'a=sendrecv',
    'a=rtcp-mux',
    `a=ice-ufrag:${end.ufrag}`,
    `a=ice-pwd:${end.password}`,
    `a=fingerprint:sha-256 ${end.fingerprint}`,
    `a=setup:${role}`,
    `a=rtpmap:${format.payloadType} ${rtpMap(format)}`,
    ...more,
    '',
  ].join('\r\n');
}

/** Calling the app active makes the library wait for its handshake, which connects half a round trip sooner. */
export const offerForLibrary = (offer: SessionOffer): string => describe(offer, offer, 'active', []);

/** The far end is a phone line, so Opus is held to what one carries and spends the rest on redundancy (RFC 7587). */
const OPUS_PARAMETERS = 'useinbandfec=1;usedtx=0;maxplaybackrate=8000;maxaveragebitrate=24000';

export function writeAnswer(offer: SessionOffer, ours: Credentials, ssrc: number, candidates: Endpoint[]): string {
  const { codec, payloadType } = offer.format;
  // RFC 8445 section 5.1.2.1, for host candidates in falling order.
  const priority = (place: number) => 126 * 2 ** 24 + (0xffff - place) * 2 ** 8 + 255;
  return describe(offer, ours, 'passive', [
    ...(codec === 'opus' ? [`a=fmtp:${payloadType} ${OPUS_PARAMETERS}`] : []),
    'a=ptime:20',
    'a=msid:call audio',
    `a=ssrc:${ssrc} cname:call`,
    ...candidates.map(
      ({ address, port }, place) => `a=candidate:${place + 1} 1 udp ${priority(place)} ${address} ${port} typ host`,
    ),
    'a=end-of-candidates',
  ]);
}
