// SRTP with AES in counter mode and HMAC-SHA1 (RFC 3711), keyed through SDP (RFC 4568).
import { createCipheriv, createHmac, createSecretKey, timingSafeEqual, type Cipher, type KeyObject } from 'node:crypto';
import type { SrtpSuite } from '../contract';
import type { KeyUse } from '../messages';
import { SequenceWindow } from '../room/sequence-window';
import { payloadOffset, RTP_HEADER_BYTES } from '../rtp';

const TAG_BYTES: Record<SrtpSuite, number> = { AES_CM_128_HMAC_SHA1_80: 10, AES_CM_128_HMAC_SHA1_32: 4 };
export const LONGEST_TAG_BYTES = 10;
const KEY_BYTES = 16;
const SALT_BYTES = 14;
const BLOCK_BYTES = 16;
const MOST_SOURCES = 16;

/** Counter mode built on one lasting block cipher, since making a cipher costs more than a packet does. */
export class CounterMode {
  private readonly cipher: Cipher;
  private readonly iv = Buffer.alloc(BLOCK_BYTES);

  constructor(
    key: Buffer,
    private readonly salt: Buffer,
  ) {
    this.cipher = createCipheriv('aes-128-ecb', key, null);
  }

  /** Section 4.1.1. */
  keystream(ssrc: number, index: number, length: number): Buffer {
    const { iv } = this;
    iv.fill(0).writeUInt32BE(ssrc, 4);
    iv.writeUIntBE(index, 8, 6);
    xor(iv, 0, this.salt, SALT_BYTES);
    const counters = Buffer.allocUnsafe(Math.ceil(length / BLOCK_BYTES) * BLOCK_BYTES).fill(iv);
    for (let at = 0; at < counters.length; at += BLOCK_BYTES) counters.writeUInt16BE(at / BLOCK_BYTES, at + SALT_BYTES);
    return this.cipher.update(counters);
  }
}

function xor(target: Buffer, start: number, mask: Buffer, length: number): void {
  for (let i = 0; i < length; i++) target[start + i] = (target[start + i] ?? 0) ^ (mask[i] ?? 0);
}

/** Section 4.3. A key's label falls on the byte where the SSRC's last would be. */
export function deriveKeys(masterKeyAndSalt: Buffer) {
  if (masterKeyAndSalt.length !== KEY_BYTES + SALT_BYTES) throw new Error('An SRTP key must be 30 bytes long');
  const master = new CounterMode(masterKeyAndSalt.subarray(0, KEY_BYTES), masterKeyAndSalt.subarray(KEY_BYTES));
  const derive = (label: number, length: number) => master.keystream(label, 0, length).subarray(0, length);
  return { encryption: derive(0, KEY_BYTES), authentication: derive(1, 20), salt: derive(2, SALT_BYTES) };
}

/** One direction under one key. */
export class SrtpContext {
  private readonly cipher: CounterMode;
  private readonly authentication: KeyObject;
  private readonly tagBytes: number;
  private readonly rollovers = Buffer.alloc(4);
  private readonly sources = new Map<number, SequenceWindow>();
  private latestSsrc = 0;

  /** `earlier` is where the stream stood under an earlier context, with this key or another. */
  constructor(
    readonly suite: SrtpSuite,
    readonly key: string,
    private readonly earlier: KeyUse | null = null,
  ) {
    const keys = deriveKeys(Buffer.from(key, 'base64'));
    this.cipher = new CounterMode(keys.encryption, keys.salt);
    this.authentication = createSecretKey(keys.authentication);
    this.tagBytes = TAG_BYTES[suite];
    if (earlier?.key === key) this.remember(earlier.ssrc, earlier.index);
  }

  get use(): KeyUse | null {
    const window = this.sources.get(this.latestSsrc);
    return window ? { key: this.key, ssrc: this.latestSsrc, index: window.highest } : this.earlier;
  }

  /**
   * Encrypts the first `length` bytes of `data` in place, adds the tag and gives the new length. Gives null for an index
   * that was used before, as its keystream must never cover a second payload.
   */
  protect(data: Buffer, length: number): number | null {
    const ssrc = data.readUInt32BE(8);
    const index = this.freshIndex(ssrc, data.readUInt16BE(2));
    if (index === null) return null;
    this.remember(ssrc, index);
    this.crypt(data, RTP_HEADER_BYTES, length, ssrc, index);
    return length + this.tag(data.subarray(0, length), index).copy(data, length);
  }

  /** Decrypts in place. Gives null for a packet that is forged, damaged or replayed. */
  unprotect(data: Buffer): Buffer | null {
    const packet = data.subarray(0, Math.max(0, data.length - this.tagBytes));
    const start = payloadOffset(packet);
    if (start === null) return null;
    const ssrc = packet.readUInt32BE(8);
    const sequence = packet.readUInt16BE(2);
    const isSigned = (index: number) => timingSafeEqual(this.tag(packet, index), data.subarray(packet.length));
    let index = this.freshIndex(ssrc, sequence);
    if (index === null) return null;
    if (!isSigned(index)) {
      // Given a new key, some senders count rollovers from zero and some count on.
      if (this.earlier?.ssrc !== ssrc || this.sources.has(ssrc)) return null;
      index = new SequenceWindow(this.earlier.index).indexOf(sequence);
      if (index < 0 || !isSigned(index)) return null;
    }
    this.remember(ssrc, index);
    this.crypt(packet, start, packet.length, ssrc, index);
    return packet;
  }

  private freshIndex(ssrc: number, sequence: number): number | null {
    const window = this.sources.get(ssrc);
    if (!window) return sequence;
    const estimate = window.indexOf(sequence);
    // Before any rollover, a far jump can only be forwards.
    const index = estimate < 0 ? sequence : estimate;
    return window.isFresh(index) ? index : null;
  }

  private remember(ssrc: number, index: number): void {
    let window = this.sources.get(ssrc);
    if (!window) {
      const [oldest] = this.sources.keys();
      if (oldest !== undefined && this.sources.size >= MOST_SOURCES) this.sources.delete(oldest);
      window = new SequenceWindow(index);
      this.sources.set(ssrc, window);
    }
    window.mark(index);
    this.latestSsrc = ssrc;
  }

  private crypt(data: Buffer, start: number, end: number, ssrc: number, index: number): void {
    xor(data, start, this.cipher.keystream(ssrc, index, end - start), end - start);
  }

  private tag(packet: Buffer, index: number): Buffer {
    this.rollovers.writeUInt32BE(Math.floor(index / 0x10000));
    const digest = createHmac('sha1', this.authentication).update(packet).update(this.rollovers).digest();
    return digest.subarray(0, this.tagBytes);
  }
}
