// WAV files in the one format that every browser and phone plays and seeks: 16-bit PCM, here mono at 8 kHz.
import { stat } from 'node:fs/promises';
import { SAMPLE_RATE } from './g711';

export const WAV_HEADER_BYTES = 44;
export const WAV_BYTES_PER_SECOND = 2 * SAMPLE_RATE;

/** PCM, one channel, the sample rate, the byte rate, two bytes a frame, 16 bits a sample. */
const FORMAT = Buffer.alloc(16);
FORMAT.writeUInt16LE(1, 0);
FORMAT.writeUInt16LE(1, 2);
FORMAT.writeUInt32LE(SAMPLE_RATE, 4);
FORMAT.writeUInt32LE(WAV_BYTES_PER_SECOND, 8);
FORMAT.writeUInt16LE(2, 12);
FORMAT.writeUInt16LE(16, 14);

export function wavHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(FORMAT.length, 16);
  header.set(FORMAT, 20);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

export const sampleBytes = (samples: Int16Array): Buffer =>
  Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);

export const buildWav = (samples: Int16Array): Buffer =>
  Buffer.concat([wavHeader(samples.byteLength), sampleBytes(samples)]);

/** Throws for any other format. */
export function readWav(file: Buffer): Int16Array {
  let usable = false;
  const isWav = file.toString('latin1', 0, 4) === 'RIFF' && file.toString('latin1', 8, 12) === 'WAVE';
  for (let at = 12; isWav && at + 8 <= file.length;) {
    const name = file.toString('latin1', at, at + 4);
    const size = file.readUInt32LE(at + 4);
    const body = file.subarray(at + 8, at + 8 + size);
    if (name === 'fmt ') usable = FORMAT.equals(body.subarray(0, FORMAT.length));
    if (name === 'data' && usable) {
      const samples = new Int16Array(body.length >> 1);
      body.copy(sampleBytes(samples));
      return samples;
    }
    at += 8 + size + (size & 1);
  }
  throw new Error('Not a WAV file of 16-bit mono PCM at 8 kHz');
}

/** The length of a recording in seconds, with its fraction. Rejects when the file is missing. */
export async function wavSeconds(file: string): Promise<number> {
  return Math.max(0, (await stat(file)).size - WAV_HEADER_BYTES) / WAV_BYTES_PER_SECOND;
}
