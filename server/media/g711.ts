// G.711 companding (ITU-T G.711) by table: one byte a sample, 8,000 samples a second.

export type G711 = 'PCMU' | 'PCMA';

export const SAMPLE_RATE = 8000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
export const SILENCE: Record<G711, number> = { PCMU: 0xff, PCMA: 0xd5 };

const MU_BIAS = 0x84;

function expandMu(byte: number): number {
  const bits = ~byte;
  const magnitude = ((((bits & 0x0f) << 3) + MU_BIAS) << ((bits >> 4) & 7)) - MU_BIAS;
  return bits & 0x80 ? -magnitude : magnitude;
}

function compressMu(sample: number): number {
  const biased = Math.min(Math.abs(sample) + MU_BIAS, 0x7fff);
  const segment = 24 - Math.clz32(biased);
  return ~((sample < 0 ? 0x80 : 0) | (segment << 4) | ((biased >> (segment + 3)) & 0x0f)) & 0xff;
}

function expandA(byte: number): number {
  const bits = byte ^ 0x55;
  const segment = (bits >> 4) & 7;
  const step = ((bits & 0x0f) << 4) + 8;
  const magnitude = segment === 0 ? step : (step + 0x100) << (segment - 1);
  return bits & 0x80 ? magnitude : -magnitude;
}

function compressA(sample: number): number {
  const magnitude = sample < 0 ? ~sample : sample;
  const segment = Math.max(0, 24 - Math.clz32(magnitude));
  return ((sample < 0 ? 0 : 0x80) | (segment << 4) | ((magnitude >> (Math.max(segment, 1) + 3)) & 0x0f)) ^ 0x55;
}

const tables = (expand: (byte: number) => number, compress: (sample: number) => number) => ({
  linear: Int16Array.from({ length: 256 }, (_, byte) => expand(byte)),
  // Neither law resolves a sample's lowest two bits.
  companded: Uint8Array.from({ length: 1 << 14 }, (_, top) => compress((top << 18) >> 16)),
});

const LAWS = { PCMU: tables(expandMu, compressMu), PCMA: tables(expandA, compressA) };
const CONVERSION_TO = {
  PCMU: Uint8Array.from(LAWS.PCMA.linear, compressMu),
  PCMA: Uint8Array.from(LAWS.PCMU.linear, compressA),
};

/** The linear sample for each byte. */
export const linearTable = (codec: G711): Int16Array => LAWS[codec].linear;

export function encodeG711(samples: Int16Array, codec: G711): Buffer {
  const { companded } = LAWS[codec];
  const bytes = Buffer.allocUnsafe(samples.length);
  for (let i = 0; i < samples.length; i++) bytes[i] = companded[((samples[i] ?? 0) >> 2) & 0x3fff] ?? 0;
  return bytes;
}

export function decodeG711(bytes: Uint8Array, codec: G711): Int16Array {
  const { linear } = LAWS[codec];
  const samples = new Int16Array(bytes.length);
  for (let i = 0; i < bytes.length; i++) samples[i] = linear[bytes[i] ?? 0] ?? 0;
  return samples;
}

/** Copies audio into `target` at `offset`, changing its law if need be. */
export function copyG711(bytes: Uint8Array, from: G711, target: Uint8Array, offset: number, to: G711): void {
  if (from === to) return target.set(bytes, offset);
  const conversion = CONVERSION_TO[to];
  for (let i = 0; i < bytes.length; i++) target[offset + i] = conversion[bytes[i] ?? 0] ?? 0;
}
