import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { OpusTranscoder } from '@/server/media/app-leg/opus';
import { chord, digitTone, ToneDetector } from '@/server/media/dtmf-tones';
import { copyG711, decodeG711, encodeG711 } from '@/server/media/g711';
import { promptSentences, SPOKEN_CHARACTERS } from '@/server/media/prompts';
import { TONES } from '@/server/media/room/tones';
import { buildRtp, parseRtp } from '@/server/media/rtp';
import { DigitReceiver, DIGITS } from '@/server/media/telephone-event';
import { packageFile } from '@/server/paths';
import { describeWith } from '../support/programs';
import { hasTone, tone } from '../support/tone';

const EVERY_BYTE = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));
const PROMPTS = packageFile('assets/prompts');
const prompt = (file: string) => decodeG711(readFileSync(`${PROMPTS}/${file}`), 'PCMU');
const join = (...parts: Int16Array[]) => Int16Array.from(parts.flatMap((part) => [...part]));
const pause = (ms: number) => new Int16Array(ms * 8);
const detect = (samples: Int16Array) => new ToneDetector().listen(decodeG711(encodeG711(samples, 'PCMA'), 'PCMA'));

describeWith({ sox: 'sox' }, 'G.711 beside sox', () => {
  test.each([
    ['PCMU', 'ul'],
    ['PCMA', 'al'],
  ] as const)('%s decodes every byte alike, and encodes it back', (codec, type) => {
    const theirs = execFileSync('sox', ['-t', type, '-r8000', '-c1', '-', '-t', 's16', '-'], { input: EVERY_BYTE });
    const ours = decodeG711(EVERY_BYTE, codec);
    expect(Buffer.from(ours.buffer)).toEqual(theirs);
    expect(decodeG711(encodeG711(ours, codec), codec)).toEqual(ours);
  });
});

test('changing the law moves a sample by no more than a step', () => {
  for (const [from, to] of [['PCMU', 'PCMA'] as const, ['PCMA', 'PCMU'] as const]) {
    const converted = Buffer.alloc(256);
    copyG711(EVERY_BYTE, from, converted, 0, to);
    const after = decodeG711(converted, to);
    decodeG711(EVERY_BYTE, from).forEach((sample, i) => {
      expect(Math.abs(after[i] - sample)).toBeLessThanOrEqual(16 + Math.abs(sample) / 16);
    });
  }
});

test('RTP is read past contributors, an extension and padding, and RTCP is left out', () => {
  const header = 'b1 88 0102 00000003 00000004 0000000a bede0001 10ff0000';
  expect(parseRtp(Buffer.from(`${header} d5d5 000003`.replaceAll(' ', ''), 'hex'))).toEqual({
    payloadType: 8,
    marker: true,
    sequence: 0x0102,
    timestamp: 3,
    ssrc: 4,
    payload: Buffer.from([0xd5, 0xd5]),
  });
  const report = { payloadType: 72, marker: true, sequence: 6, timestamp: 0, ssrc: 0, payload: Buffer.alloc(16) };
  expect(parseRtp(buildRtp(report))).toBeNull();
});

test('every prompt is rendered, trimmed and unclipped', () => {
  const names = [...Object.keys(promptSentences), ...SPOKEN_CHARACTERS].map((name) => `${name}.ulaw`);
  expect(readdirSync(PROMPTS).sort(), 'run scripts/render-prompts.ts').toEqual(names.sort());
  for (const name of names) {
    const loudness = prompt(name).map(Math.abs);
    expect(
      loudness.findIndex((sample) => sample > 500),
      name,
    ).toBeLessThan(250 * 8);
    expect(
      loudness.every((sample) => sample < 30_000),
      name,
    ).toBe(true);
  }
});

describe('keypad tones', () => {
  const keys = (each: (digit: string) => Int16Array) => join(...[...DIGITS].map(each));

  test('every key is heard once at 40 ms, wherever it falls, and a repeated key twice', () => {
    for (let offset = 0; offset < 50; offset += 7) {
      expect(
        detect(
          join(
            new Int16Array(offset),
            keys((key) => join(digitTone(key, 40), pause(50))),
          ),
        ),
      ).toBe(DIGITS);
    }
    expect(detect(join(digitTone('1', 60), pause(50), digitTone('1', 2000)))).toBe('11');
  });

  test('a blip is no digit, and a lost packet does not double one', () => {
    expect(detect(keys((key) => join(digitTone(key, 20), pause(50))))).toBe('');
    expect(detect(join(digitTone('8', 80), pause(20), digitTone('8', 80)))).toBe('8');
  });

  test('tones may be 1.5% off, uneven, weak or noisy, but not 3.5% off', () => {
    const pair = (row: number, column: number, rowLevel = 4000, columnLevel = 4000) => {
      const second = chord([column], 80, columnLevel);
      return chord([row], 80, rowLevel).map((sample, i) => sample + second[i]);
    };
    for (const [row, column, key] of [[697, 1209, '1'] as const, [941, 1477, '#'] as const]) {
      for (const off of [0.985, 1.015]) expect(detect(pair(row * off, column * off))).toBe(key);
      for (const off of [0.965, 1.035]) expect(detect(pair(row * off, column * off))).toBe('');
      expect(detect(pair(row, column, 4000, 1600))).toBe(key);
      expect(detect(pair(row, column, 2500, 4000))).toBe(key);
      expect(detect(pair(row, column, 500, 500))).toBe(key);
      expect(detect(pair(row, column).map((sample, i) => sample + (((i * i * 7919) % 2401) - 1200)))).toBe(key);
    }
  });

  test('speech at many pitches, music and ringback give none', () => {
    const sounds = [...readdirSync(PROMPTS).map(prompt), ...Object.values(TONES).map((make) => make())];
    for (const speed of [0.6, 0.75, 0.9, 1, 1.1, 1.25, 1.4]) {
      const repitch = (sound: Int16Array) =>
        new Int16Array(sound.length / speed - 2).map((_, i) => {
          const [whole, part] = [Math.floor(i * speed), (i * speed) % 1];
          return sound[whole] * (1 - part) + sound[whole + 1] * part;
        });
      expect(sounds.map((sound) => detect(repitch(sound))).join(''), `at speed ${speed}`).toBe('');
    }
  });
});

test('a telephone event counts once when late, repeated or split into segments', () => {
  const receiver = new DigitReceiver();
  const receive = (timestamp: number, code: number, duration: number, end = false) => {
    const payload = Buffer.from([code, end ? 0x8a : 0x0a, duration >> 8, duration & 0xff]);
    return receiver.receive({ payloadType: 101, ssrc: 1, sequence: 0, marker: false, timestamp, payload }) ?? '-';
  };
  const first = [
    receive(1000, 5, 800, true),
    receive(1000, 5, 160),
    receive(3000, 5, 160),
    receive(1000, 5, 800, true),
  ];
  expect(first.join('')).toBe('5-5-');
  expect([receive(9000, 11, 0xffff), receive(9000 + 0xffff, 11, 160), receive(99_000, 16, 160)].join('')).toBe('#--');
});

test('Opus rebuilds lost packets, with no gap in the frames', async () => {
  const [sender, receiver] = [await OpusTranscoder.create(), await OpusTranscoder.create()];
  const said = encodeG711(tone(600, 2000), 'PCMU');
  const stream = Symbol();
  const frames = Array.from({ length: 100 }, (_, index) => {
    const payload = Buffer.from(sender.encode(said.subarray(index * 160, (index + 1) * 160), 'PCMU'));
    const timestamp = (2 ** 32 - 9600 + index * 960) >>> 0;
    return index % 5 === 3 ? [] : receiver.decode({ payload, stream, index, timestamp, marker: false, at: 0 });
  }).flat();
  expect(frames.map(({ index, timestamp }) => [index, timestamp])).toEqual(
    Array.from({ length: 100 }, (_, index) => [index, index * 160]),
  );
  const rebuilt = frames.filter(({ index }) => index % 5 === 3).map(({ payload }) => decodeG711(payload, 'PCMU'));
  const loudness = rebuilt.map((samples) => Math.max(...samples));
  expect(Math.min(...loudness)).toBeGreaterThan(3000);
  expect(hasTone(decodeG711(Buffer.concat(frames.map(({ payload }) => payload)), 'PCMU'), 600)).toBe(true);
  sender.close();
  receiver.close();
});
