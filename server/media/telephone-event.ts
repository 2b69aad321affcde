// Keypad digits as RTP telephone events (RFC 4733).
import { SAMPLES_PER_MS } from './g711';
import { timestampDistance, type RtpPacket } from './rtp';

/** In the order of their event codes. */
export const DIGITS = '0123456789*#ABCD';
export const DIGIT_MS = 120;

const END = 0x80;
const VOLUME_DBM0 = 10;
const END_COPIES = 3;
const LONGEST_SEGMENT = 0xffff;

/** One digit's payloads, to be sent a packet time apart with one timestamp, and the marker bit on the first. */
export function digitPayloads(digit: string, packetMs = 20): Buffer[] {
  const packets = Math.max(2, Math.ceil(DIGIT_MS / packetMs));
  return Array.from({ length: packets - 1 + END_COPIES }, (_, sent) => {
    const payload = Buffer.from([DIGITS.indexOf(digit), VOLUME_DBM0 | (sent >= packets - 1 ? END : 0), 0, 0]);
    payload.writeUInt16BE(Math.min(sent + 1, packets) * packetMs * SAMPLES_PER_MS, 2);
    return payload;
  });
}

/** Counts each digit once, on whichever of its packets comes first. */
export class DigitReceiver {
  private last: { ssrc: number; timestamp: number; code: number; ended: boolean; duration: number } | null = null;

  /** Gives the digit when this packet starts one. */
  receive({ ssrc, timestamp, marker, payload }: RtpPacket): string | null {
    if (payload.length < 4) return null;
    const code = payload.readUInt8(0);
    const event = { ssrc, timestamp, code, ended: payload.readUInt8(1) >= END, duration: payload.readUInt16BE(2) };
    const { last } = this;
    if (last?.ssrc === ssrc) {
      const later = timestampDistance(last.timestamp, timestamp);
      if (later < 0 && later > -LONGEST_SEGMENT) return null;
      // A long press goes on in a segment that starts where the last one ended (section 2.5.1.3), and some gateways
      // move the timestamp on within a press.
      const goesOn = !marker && !last.ended && later > 0 && (later <= last.duration || later === LONGEST_SEGMENT);
      if (code === last.code && (later === 0 || goesOn)) {
        this.last = { ...event, ended: event.ended || last.ended };
        return null;
      }
    }
    this.last = event;
    return DIGITS[code] ?? null;
  }
}
