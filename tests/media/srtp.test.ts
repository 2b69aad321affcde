import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { buildRtp } from '@/server/media/rtp';
import { CounterMode, deriveKeys, SrtpContext } from '@/server/media/sip-leg/srtp';
import { bindUdp } from '@/server/media/udp';
import { buildWav } from '@/server/media/wav';
import { describeWith, findProgram } from '../support/programs';
import { hasTone, tone, TONES } from '../support/tone';
import { until } from '../support/until';
import { bridge, describePeer } from './plans';
import { openCall, ownEngine, tempFolder } from './rig';

const SUITES = ['AES_CM_128_HMAC_SHA1_80', 'AES_CM_128_HMAC_SHA1_32'] as const;
const hex = (text: string) => Buffer.from(text, 'hex');
const newKey = () => randomBytes(30).toString('base64');
const plain = (sequence: number) =>
  buildRtp({ payloadType: 0, marker: false, sequence, timestamp: 1, ssrc: 9, payload: Buffer.alloc(160, 0x55) });

function protect(context: SrtpContext, sequence: number) {
  const data = Buffer.concat([plain(sequence), Buffer.alloc(10)]);
  const length = context.protect(data, 172);
  return length === null ? null : data.subarray(0, length);
}

test('the keystream is that of RFC 3711 appendix B.2', () => {
  const cipher = new CounterMode(hex('2B7E151628AED2A6ABF7158809CF4F3C'), hex('F0F1F2F3F4F5F6F7F8F9FAFBFCFD'));
  expect(cipher.keystream(0, 0, 48)).toEqual(
    hex('E03EAD0935C95E80E166B16DD92B4EB4D23513162B02D0F72A43A2FE4A5F97AB41E95B3BB0A2E8DD477901E4FCA894C0'),
  );
});

test('keys are derived as in RFC 3711 appendix B.3', () => {
  expect(deriveKeys(hex('E1F97A0D3E018BE0D64FA32C06DE41390EC675AD498AFEEBB6960B3AABE6'))).toEqual({
    encryption: hex('C61E7A93744F39EE10734AFE3FF7A087'),
    salt: hex('30CBBC08863D8C85D49DB34A9AE1'),
    authentication: hex('CEBE321F6FF7716B6FD4AB49AF256A156D38BAA4'),
  });
});

test.each(SUITES)('%s crosses a rollover out of order, and refuses replayed, old and changed packets', (suite) => {
  const key = newKey();
  const [sender, receiver] = [new SrtpContext(suite, key), new SrtpContext(suite, key)];
  const packets = Array.from({ length: 300 }, (_, i) => protect(sender, 65_530 + i)!);
  const open = (i: number) => receiver.unprotect(Buffer.from(packets[i]));
  expect(packets[0].subarray(12, 172)).not.toEqual(plain(0).subarray(12));
  for (const i of [0, 7, 5, 6]) expect(open(i)).toEqual(plain(65_530 + i));
  expect(open(5)).toBeNull();
  for (const byte of [1, 5, 40, packets[8].length - 1]) {
    const changed = Buffer.from(packets[8]);
    changed[byte] ^= 1;
    expect(receiver.unprotect(changed)).toBeNull();
  }
  expect(open(299)).not.toBeNull();
  expect(open(8)).toBeNull();
  expect(protect(sender, 65_530 + 299)).toBeNull();
});

test('after a change of key, a sender may count rollovers on or from zero', () => {
  const key = newKey();
  const earlier = { key: newKey(), ssrc: 9, index: 3 * 65_536 + 10 };
  for (const sender of [new SrtpContext(SUITES[0], key), new SrtpContext(SUITES[0], key, { ...earlier, key })]) {
    expect(new SrtpContext(SUITES[0], key, earlier).unprotect(protect(sender, 11)!)).toEqual(plain(11));
  }
});

describeWith({ baresip: 'baresip-core' }, 'SRTP with baresip', () => {
  /** Starts baresip, calls it with an offer of one suite, and gives its answer. */
  async function callBaresip(folder: string, rtpPort: number, suite: string, key: string) {
    writeFileSync(join(folder, 'voice.wav'), buildWav(tone(TONES.caller, 60_000)));
    writeFileSync(join(folder, 'accounts'), '<sip:far@127.0.0.1>;regint=0;answermode=auto;mediaenc=srtp-mand\n');
    const settings = [
      'sip_listen 127.0.0.1:0',
      'net_interface 127.0.0.1',
      'dns_server 127.0.0.1:9',
      `audio_source aufile,${folder}/voice.wav`,
      'audio_player aubridge,none',
      'module_path /usr/lib/baresip/modules',
      ...['g711', 'aufile', 'aubridge', 'sndfile', 'srtp'].map((name) => `module ${name}.so`),
      ...['account', 'menu', 'debug_cmd'].map((name) => `module_app ${name}.so`),
      `snd_path ${folder}`,
    ];
    writeFileSync(join(folder, 'config'), `${settings.join('\n')}\n`);
    const baresip = spawn(findProgram('baresip')!, ['-4', '-f', folder, '-e', '/sipstat']);
    onTestFinished(() => void baresip.kill('SIGKILL'));
    let said = '';
    baresip.stdout.on('data', (text) => (said += text));
    const [, sipPort] = await until(
      () => /127\.0\.0\.1:(\d+) \(UDP\)/.exec(said),
      () => said,
    );

    const socket = (await bindUdp('127.0.0.1', 0))!;
    onTestFinished(() => void socket.close());
    const replies: string[] = [];
    socket.on('message', (data) => replies.push(String(data)));
    const here = `127.0.0.1:${socket.address().port}`;
    const send = (method: string, to: string, body: string) => {
      const lines = [
        `${method} sip:far@127.0.0.1:${sipPort} SIP/2.0`,
        `Via: SIP/2.0/UDP ${here};branch=z9hG4bK${method}`,
        `From: <sip:near@${here}>;tag=1\r\nTo: ${to}\r\nContact: <sip:near@${here}>`,
        `Call-ID: srtp\r\nCSeq: 1 ${method}\r\nMax-Forwards: 70`,
        `Content-Type: application/sdp\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
      ];
      socket.send(lines.join('\r\n'), Number(sipPort), '127.0.0.1');
    };
    const session = 'v=0\r\no=- 1 1 IN IP4 127.0.0.1\r\ns=-\r\nc=IN IP4 127.0.0.1\r\nt=0 0\r\n';
    send(
      'INVITE',
      '<sip:far@127.0.0.1>',
      `${session}m=audio ${rtpPort} RTP/SAVP 0\r\na=crypto:1 ${suite} inline:${key}\r\n`,
    );
    const answer = await until(
      () => replies.find((reply) => reply.startsWith('SIP/2.0 200')),
      () => replies.join('') + said,
    );
    send('ACK', /^To: (.*)$/m.exec(answer)![1], '');
    return { port: Number(/m=audio (\d+)/.exec(answer)![1]), remoteKey: /inline:([\w+/]{40})/.exec(answer)![1] };
  }

  test.each(SUITES)('%s carries a tone each way', async (suite) => {
    const call = openCall(await ownEngine());
    const [folder, localKey] = [tempFolder(), newKey()];
    call.room.apply(bridge('far', 'agent'));
    const { port, remoteKey } = await callBaresip(folder, await call.room.openRtpLeg('far'), suite, localKey);
    call.room.setPeer('far', describePeer(port, { srtp: { suite, localKey, remoteKey } }));
    await (await call.phone('agent', TONES.agent)).hears(TONES.caller);

    const heardByBaresip = () => {
      const dump = readdirSync(folder).find((name) => name.endsWith('-dec.wav'));
      const bytes = new Uint8Array(dump ? readFileSync(join(folder, dump)).subarray(44) : []);
      return new Int16Array(bytes.buffer, 0, bytes.length >> 1);
    };
    await expect.poll(() => hasTone(heardByBaresip(), TONES.agent)).toBe(true);
  });
});
