import { copyFileSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { create, extract } from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { readWav } from '@/server/media/wav';
import { packageFile } from '@/server/paths';
import { office, talk } from '../calls/office';
import { scratchFolder } from '../support/launch';
import { POSTGRES, startPostgres } from '../support/postgres';
import { describeWith } from '../support/programs';
import { startTestServer } from '../support/server';
import { hasTone, TONES } from '../support/tone';
import { cloudPhone } from './command';

/** Made by the first release. It is never made again: every later release must read it whole. */
const FIRST_RELEASE = packageFile('tests/operations/release-0.1.0.tar.gz');
const NOTE = 'Asked for a "quote"\n\\ then €5 off 🎉';

async function serve(env) {
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  return server;
}

async function expectWhole(server, email) {
  const admin = await server.login(email);
  expect((await admin.get('/members')).items).toHaveLength(4);
  expect((await admin.get('/numbers')).items).toMatchObject([{ state: 'active', recording: true }]);
  expect((await admin.get('/contacts?search=zoe')).items).toMatchObject([
    { name: 'Zoë Example', tags: ['a,b', '{c}'] },
  ]);
  expect((await admin.get('/messages')).items).toMatchObject([{ body: 'Thanks for calling' }]);
  await expect
    .poll(async () => (await admin.get('/calls')).items.map(({ state }) => state))
    .toEqual(['completed', 'completed']);
  const call = (await admin.get('/calls')).items[1];
  expect(call).toMatchObject({ rating: 4, contactName: 'Zoë Example' });
  expect((await admin.get(`/notes?callId=${call.id}`)).items).toMatchObject([{ text: NOTE }]);
  const audio = await fetch(server.url + call.recordingUrl, { headers: { authorization: `Bearer ${admin.token}` } });
  expect(hasTone(readWav(Buffer.from(await audio.arrayBuffer())), TONES.caller)).toBe(true);
}

/** Backs up a working office in the middle of its second call, which goes on unharmed. */
async function backUpWhileServing(env, file) {
  const { a, admin, number, talking } = await office(await serve(env), { recording: true });
  const first = await talking();
  await sleep(600);
  await first.agentApp.hangUp();
  first.agentApp.close();
  await a.patch(`/calls/${first.id}`, { rating: 4 });
  await a.post('/notes', { callId: first.id, text: NOTE });
  await a.post('/contacts', { name: 'Zoë Example', phones: [first.caller.from], tags: ['a,b', '{c}'] });
  await a.post('/messages', { numberId: number.id, remote: first.caller.from, body: 'Thanks for calling' });
  const { caller, agentApp } = await talking();
  expect(await cloudPhone(['backup', file], env)).toMatchObject({ code: 0 });
  await talk(caller, TONES.caller, agentApp, TONES.agent);
  return admin.email;
}

test('a backup taken while serving restores whole, and never over data in use', { timeout: 180_000 }, async () => {
  const folder = scratchFolder('backup');
  const [file, env] = [join(folder, 'backup.tar.gz'), { DATA_DIR: join(folder, 'new') }];
  const email = await backUpWhileServing({ DATA_DIR: join(folder, 'old') }, file);
  // How each release's own backup is made.
  if (process.env.KEEP_BACKUP) copyFileSync(file, process.env.KEEP_BACKUP);
  expect(await cloudPhone(['restore', file], env)).toMatchObject({ code: 0 });
  expect(await cloudPhone(['restore', file], env)).toMatchObject({
    code: 1,
    output: expect.stringContaining('in use'),
  });
  await expectWhole(await serve(env), email);
});

test('a backup that is damaged or from a newer release is refused, and nothing is made', async () => {
  const folder = scratchFolder('backup');
  const [file, parts, env] = [join(folder, 'backup.tar.gz'), join(folder, 'parts'), { DATA_DIR: join(folder, 'new') }];
  const refusal = async () => (await cloudPhone(['restore', file], env)).output;
  writeFileSync(file, readFileSync(FIRST_RELEASE).subarray(0, 3000));
  expect(await refusal()).toContain('not a whole Cloud Phone backup');

  mkdirSync(parts);
  await extract({ file: FIRST_RELEASE, cwd: parts });
  const dump = join(parts, 'database.txt');
  writeFileSync(dump, readFileSync(dump, 'utf8').replace('"schema":', '"schema":9'));
  await create({ file, cwd: parts, gzip: true }, ['database.txt', 'recordings']);
  expect(await refusal()).toContain('newer release');
  expect(existsSync(join(env.DATA_DIR, 'database'))).toBe(false);
  expect((await cloudPhone(['backup', file], env)).output).toContain('holds no database');
});

async function expectFirstRelease(env) {
  expect(await cloudPhone(['restore', FIRST_RELEASE], env)).toMatchObject({ code: 0 });
  const server = await serve(env);
  const { rows } = await server.platform.db.execute<any>(`select email from members where role = 'admin'`);
  await expectWhole(server, rows[0].email);
  return rows[0].email;
}

test("the first release's backup restores and reads whole", { timeout: 120_000 }, async () => {
  await expectFirstRelease({ DATA_DIR: scratchFolder('backup') });
});

describeWith(POSTGRES, 'backups on PostgreSQL', () => {
  test(
    'one of the embedded database restores into PostgreSQL, which can be backed up in turn',
    { timeout: 180_000 },
    async () => {
      const postgres = await startPostgres();
      onTestFinished(postgres.close);
      const fresh = async () => ({ DATA_DIR: scratchFolder('backup'), DATABASE_URL: await postgres.createDatabase() });
      const [first, second] = [await fresh(), await fresh()];
      const email = await expectFirstRelease(first);
      const file = join(first.DATA_DIR, 'backup.tar.gz');
      expect(await cloudPhone(['backup', file], first)).toMatchObject({ code: 0 });
      expect(await cloudPhone(['restore', file], second)).toMatchObject({ code: 0 });
      await expectWhole(await serve(second), email);
    },
  );
});
