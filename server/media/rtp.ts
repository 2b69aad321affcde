// The RTP packet (RFC 3550 section 5.1).

/** A packet's place in its stream. */
export interface Numbering {
  marker: boolean;
  sequence: number;
  timestamp: number;
  ssrc: number;
}

export interface RtpPacket extends Numbering {
  payloadType: number;
  payload: Buffer;
}

export const RTP_HEADER_BYTES = 12;

/** Where the payload starts, or null for anything but RTP, which includes RTCP on the same port (RFC 5761). */
export function payloadOffset(data: Buffer): number | null {
  const first = data[0] ?? 0;
  const second = data[1] ?? 0;
  if (first >> 6 !== 2 || (second >= 192 && second <= 223)) return null;
  let offset = RTP_HEADER_BYTES + 4 * (first & 0x0f);
  if (first & 0x10) {
    if (offset + 4 > data.length) return null;
    offset += 4 + 4 * data.readUInt16BE(offset + 2);
  }
  return offset <= data.length ? offset : null;
}

export function parseRtp(data: Buffer): RtpPacket | null {
  const start = payloadOffset(data);
  if (start === null) return null;
  const end = data.length - ((data[0] ?? 0) & 0x20 ? (data[data.length - 1] ?? 0) : 0);
  if (end < start) return null;
  const second = data[1] ?? 0;
  return {
    payloadType: second & 0x7f,
    marker: second > 0x7f,
    sequence: data.readUInt16BE(2),
    timestamp: data.readUInt32BE(4),
    ssrc: data.readUInt32BE(8),
    payload: data.subarray(start, end),
  };
}

/** Sequence numbers and timestamps past their range wrap. */
export function writeRtpHeader(target: Buffer, header: Numbering, payloadType: number): void {
  target[0] = 0x80;
  target[1] = payloadType | (header.marker ? 0x80 : 0);
  target.writeUInt16BE(header.sequence & 0xffff, 2);
  target.writeUInt32BE(header.timestamp >>> 0, 4);
  target.writeUInt32BE(header.ssrc >>> 0, 8);
}

export function buildRtp(packet: Numbering & { payloadType: number; payload: Uint8Array }): Buffer {
  const data = Buffer.allocUnsafe(RTP_HEADER_BYTES + packet.payload.length);
  writeRtpHeader(data, packet, packet.payloadType);
  data.set(packet.payload, RTP_HEADER_BYTES);
  return data;
}

/** How far sequence number `to` lies after `from`, across a wrap; negative when it lies before. */
export const sequenceDistance = (from: number, to: number): number => ((to - from) << 16) >> 16;

/** The same for timestamps. */
export const timestampDistance = (from: number, to: number): number => (to - from) | 0;
