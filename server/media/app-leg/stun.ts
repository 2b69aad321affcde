// Just enough STUN (RFC 8489) to check an ICE connectivity check, change it and sign it again.
import { createHmac, timingSafeEqual } from 'node:crypto';
import { crc32 } from 'node:zlib';

const HEADER_BYTES = 20;
const BINDING_REQUEST = 0x0001;
const MAGIC_COOKIE = 0x2112a442;
const USERNAME = 0x0006;
const MESSAGE_INTEGRITY = 0x0008;
const FINGERPRINT = 0x8028;
const ICE_CONTROLLING = 0x802a;
const HASH_BYTES = 20;

/** The three numbers are offsets of attribute values in the message. */
export interface IceCheck {
  /** Our half of the user name. */
  ufrag: string;
  tieBreaker: number;
  integrity: number;
  fingerprint: number;
}

/** Gives null for anything but a signed check from a controlling agent whose tie-breaker is zero. */
export function readZeroTieBreaker(data: Buffer): IceCheck | null {
  if (data.length < HEADER_BYTES || data.readUInt16BE(0) !== BINDING_REQUEST) return null;
  if (data.readUInt32BE(4) !== MAGIC_COOKIE || data.readUInt16BE(2) !== data.length - HEADER_BYTES) return null;
  const check = { ufrag: '', tieBreaker: 0, integrity: 0, fingerprint: 0 };
  for (let at = HEADER_BYTES; at + 4 <= data.length;) {
    const type = data.readUInt16BE(at);
    const length = data.readUInt16BE(at + 2);
    const value = at + 4;
    if (value + length > data.length) return null;
    at = value + 4 * Math.ceil(length / 4);
    if (type === FINGERPRINT && length === 4) check.fingerprint = value;
    // What follows the signature is not covered by it.
    if (check.integrity) continue;
    if (type === USERNAME) check.ufrag = data.toString('latin1', value, value + length).split(':')[0] ?? '';
    if (type === ICE_CONTROLLING && length === 8 && data.readBigUInt64BE(value) === 0n) check.tieBreaker = value;
    if (type === MESSAGE_INTEGRITY && length === HASH_BYTES) check.integrity = value;
  }
  return check.tieBreaker && check.integrity && check.fingerprint > check.integrity ? check : null;
}

/** Section 14.5: the signed bytes give the message's length as if it ended with the signature. */
function signature(data: Buffer, { integrity }: IceCheck, password: string): Buffer {
  const signed = Buffer.from(data.subarray(0, integrity - 4));
  signed.writeUInt16BE(integrity + HASH_BYTES - HEADER_BYTES, 2);
  return createHmac('sha1', password).update(signed).digest();
}

/** Changes the check in place. Gives false, and leaves it alone, unless `password` signed it. */
export function mendTieBreaker(data: Buffer, check: IceCheck, password: string): boolean {
  const { tieBreaker, integrity, fingerprint } = check;
  if (!timingSafeEqual(signature(data, check, password), data.subarray(integrity, integrity + HASH_BYTES)))
    return false;
  data.writeBigUInt64BE(1n, tieBreaker);
  data.set(signature(data, check, password), integrity);
  data.writeUInt32BE((crc32(data.subarray(0, fingerprint - 4)) ^ 0x5354554e) >>> 0, fingerprint);
  return true;
}
