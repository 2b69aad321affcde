import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readWav, wavSeconds } from '@/server/media/wav';
import { hasTone, TONES } from '../support/tone';
import { bridge, plan } from './plans';
import { openCall, ownEngine, receivesMore, tempFolder } from './rig';

const { caller: CALLER, agent: AGENT, other: OTHER } = TONES;
const recorded = (file: string) => readWav(readFileSync(file));
const reaches = (file: string, seconds: number) =>
  expect.poll(() => (existsSync(file) ? wavSeconds(file) : 0)).toBeGreaterThan(seconds);

test('named legs are mixed, a later stretch is appended, and the file plays back as a clip', async () => {
  const call = openCall(await ownEngine());
  const file = join(tempFolder(), 'new', 'call.wav');
  const [caller, app] = await Promise.all([call.phone('caller', CALLER, { codec: 'PCMA' }), call.app('app', AGENT)]);
  await call.phone('unnamed', TONES.colleague);
  const recording = bridge('caller', 'app', { record: { file, legIds: ['caller', 'app'] } });
  call.room.apply(recording);
  await reaches(file, 1);

  call.room.apply(bridge('caller', 'app'));
  call.room.apply(recording);
  app.play(OTHER);
  await caller.hears(OTHER);
  await receivesMore(caller, 20);
  await call.room.close();

  const samples = recorded(file);
  const first = samples.subarray(0, 8000);
  expect([CALLER, AGENT, OTHER].map((hertz) => hasTone(first, hertz))).toEqual([true, true, false]);
  expect([OTHER, TONES.colleague].map((hertz) => hasTone(samples, hertz))).toEqual([true, false]);
  expect(await wavSeconds(file)).toBe(samples.length / 8000);

  const replay = openCall(await ownEngine());
  replay.room.apply(plan({ listener: { kind: 'sound', id: 'message', clips: [{ file }] } }));
  await (await replay.phone('listener', null)).hears(AGENT);
});

test('a recording plays after its process is killed, and goes on in the next', async () => {
  const engine = await ownEngine();
  const call = openCall(engine);
  const file = join(tempFolder(), 'call.wav');
  const caller = await call.phone('caller', CALLER);
  call.room.apply(plan({}, { record: { file, legIds: ['caller'] } }));
  await reaches(file, 1);
  process.kill(engine.usage().processIds[0], 'SIGKILL');
  expect(hasTone(recorded(file), CALLER)).toBe(true);

  caller.voice.play(OTHER);
  await expect.poll(() => hasTone(recorded(file), OTHER)).toBe(true);
  expect(hasTone(recorded(file), CALLER)).toBe(true);
});

test('a full disk or a bad folder is reported once, and the call goes on', async () => {
  const call = openCall(await ownEngine());
  const [caller, agent] = await Promise.all([call.phone('caller', CALLER), call.phone('agent', AGENT)]);
  const notAFolder = join(tempFolder(), 'file');
  writeFileSync(notAFolder, '');
  const files = [join(notAFolder, 'call.wav'), ...['/dev/full'].filter(existsSync)];
  for (const file of files) {
    call.room.apply(bridge('caller', 'agent', { record: { file, legIds: ['caller'] } }));
    const message = expect.stringContaining(file === '/dev/full' ? 'no space left' : notAFolder);
    await call.reports({ type: 'recording_failed', file, message });
    await Promise.all([caller.hears(AGENT), agent.hears(CALLER)]);
  }
  await call.room.close();
  expect(call.events.filter((event) => event.type === 'recording_failed')).toHaveLength(files.length);
});
