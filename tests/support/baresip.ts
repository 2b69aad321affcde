// baresip as a phone at the far end of the trunk: it answers by itself, plays a tone and records what it hears.
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { SAMPLE_RATE } from '@/server/media/g711';
import { buildWav, WAV_HEADER_BYTES } from '@/server/media/wav';
import { freePorts, launch, scratchFolder } from './launch';
import { tone } from './tone';

export const BARESIP = { baresip: 'baresip-core' };

/** A call ends with its sound. */
const TONE_MS = 90_000;
const MODULES = ['g711', 'aufile', 'aubridge', 'sndfile', 'srtp'];
const APPS = ['account', 'menu', 'ctrl_tcp'];

interface Phone {
  /** It answers calls to this number only. */
  number: string;
  toneHz: number;
  codec?: 'PCMU' | 'PCMA';
  packetMs?: number;
  /** Allows no unencrypted audio. */
  srtp?: boolean;
}

export async function startBaresip({ number, toneHz, codec = 'PCMU', packetMs = 20, srtp }: Phone) {
  const folder = scratchFolder('baresip');
  // It takes the next port too, for TLS.
  const port = await freePorts();
  const controlPort = port + 2;
  const config = [
    `sip_listen 127.0.0.1:${port}`,
    'net_interface 127.0.0.1',
    `dns_server 127.0.0.1:${port + 3}`,
    'rtp_ports 9000-9999',
    `audio_source aufile,${join(folder, 'tone.wav')}`,
    'audio_player aubridge,speaker',
    'audio_alert aubridge,bell',
    `snd_path ${folder}`,
    `ctrl_tcp_listen 127.0.0.1:${controlPort}`,
    'module_path /usr/lib/baresip/modules',
    ...MODULES.map((name) => `module ${name}.so`),
    ...APPS.map((name) => `module_app ${name}.so`),
  ];
  const account = `regint=0;answermode=auto;audio_codecs=${codec};ptime=${packetMs}${srtp ? ';mediaenc=srtp-mand' : ''}`;
  writeFileSync(join(folder, 'tone.wav'), buildWav(tone(toneHz, TONE_MS)));
  writeFileSync(join(folder, 'config'), `${config.join('\n')}\n`);
  writeFileSync(join(folder, 'accounts'), `<sip:${number}@127.0.0.1>;${account}\n`);
  const baresip = launch('baresip', ['-4', '-f', folder], folder);

  const control = await expect
    .poll(() => baresip.output())
    .toContain('baresip is ready')
    .then(() => connect(controlPort, '127.0.0.1'));
  await once(control, 'connect');
  onTestFinished(() => void control.destroy());
  let told = '';
  control.on('data', (data) => (told += data));

  /** Commands travel as netstrings. */
  function command(name: string, params = '') {
    const json = JSON.stringify({ command: name, params });
    control.write(`${json.length}:${json},`);
  }

  return {
    port,
    command,
    dial: (to: string, atPort: number) => command('dial', `sip:${to}@127.0.0.1:${atPort}`),
    hangUp: () => command('hangup'),
    /** Its events of one type, such as CALL_INCOMING, CALL_ESTABLISHED or CALL_CLOSED. */
    events: (type: string): { peeruri: string; param?: string }[] =>
      (told.match(/\{"event":true.*?\},/g) ?? [])
        .map((text) => JSON.parse(text.slice(0, -1)))
        .filter((event) => event.type === type),
    /** The last part of what it has heard in its latest call. */
    heard(ms = 400): Int16Array {
      const file = readdirSync(folder)
        .filter((name) => name.endsWith('-dec.wav'))
        .sort()
        .at(-1);
      const bytes = file ? readFileSync(join(folder, file)).subarray(WAV_HEADER_BYTES) : Buffer.alloc(0);
      const samples = new Int16Array(Uint8Array.from(bytes).buffer, 0, bytes.length >> 1);
      return samples.slice((-ms * SAMPLE_RATE) / 1000);
    },
  };
}
