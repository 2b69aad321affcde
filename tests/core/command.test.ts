import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { packageFile } from '@/server/paths';
import { VERSION } from '@/server/version';
import { freePort } from '../support/postgres';
import { describeWith, findProgram } from '../support/programs';
import { apiClient, PASSWORD, uniqueEmail } from '../support/server';

// A first start creates the database, which is slow on a loaded machine.
vi.setConfig({ testTimeout: 200_000 });

const top = mkdtempSync(join(tmpdir(), 'command-'));
// Longer than the path of a socket may be.
const home = join(top, 'a folder with a long name '.repeat(5).trim());
mkdirSync(home);
const started: { stop(signal: NodeJS.Signals): Promise<unknown> }[] = [];
afterEach(() => Promise.all(started.splice(0).map((run) => run.stop('SIGKILL'))));
afterAll(() => rmSync(top, { recursive: true, maxRetries: 5 }));

function command(args: string[] = [], env = {}, cwd = home) {
  const child = spawn(process.execPath, [packageFile('dist/cli.js'), ...args], { cwd, env: { PORT: '0', ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const run = {
    child,
    ended,
    stop: (signal: NodeJS.Signals) => (child.kill(signal), ended),
    async ready() {
      await expect.poll(() => output, { timeout: 150_000 }).toContain('/app/');
      return /Open (\S+)\/app\//.exec(output)![1]!;
    },
  };
  started.push(run);
  return run;
}

async function newAdmin(url: string) {
  const { token } = await apiClient(url).post('/auth/register', {
    name: 'Admin',
    email: uniqueEmail(),
    password: PASSWORD,
  });
  const admin = apiClient(url, token);
  await admin.post('/workspaces', { name: '0', defaultCountry: 'GB' });
  return admin;
}

test('--version, --help and an unknown command', async () => {
  const [version, help, unknown] = await Promise.all(
    [['--version'], ['--help'], ['serf']].map((args) => command(args).ended),
  );
  expect(version).toEqual({ code: 0, output: `${VERSION}\n` });
  expect(help).toEqual({ code: 0, output: expect.stringContaining('Usage: cloud-phone') });
  expect(unknown).toEqual({ code: 2, output: expect.stringContaining('serf') });
});

test('a bad setting, in the environment or in .env, stops the start with one line that names it', async () => {
  writeFileSync(join(top, '.env'), '\ufeffSMTP_URL="mail.example.com"\r\n');
  const runs = {
    SMTP_URL: command([], {}, top),
    PORT: command([], { PORT: 'eighty' }),
    DATA_DIR: command([], { DATA_DIR: join(top, '.env', 'data') }),
    DATABASE_URL: command([], { DATABASE_URL: `postgres://user:secret@127.0.0.1:${await freePort()}/phone` }),
  };
  for (const [name, run] of Object.entries(runs)) {
    expect(await run.ended).toEqual({
      code: 1,
      output: expect.stringMatching(new RegExp(`^${name}: (?!.*secret).+\n$`)),
    });
  }
});

test('a second server gets neither the port nor the data, even while the first is paused', async () => {
  const first = command();
  const url = await first.ready();
  const PORT = new URL(url).port;
  expect(await command([], { PORT }).ended).toEqual({
    code: 1,
    output: `PORT: ${PORT} is already in use on 127.0.0.1\n`,
  });
  first.child.kill('SIGSTOP');
  expect(await command().ended).toEqual({ code: 1, output: expect.stringMatching(/^DATA_DIR: .* is in use/) });
  first.child.kill('SIGCONT');
  expect(await apiClient(url).get('/health')).toEqual({ ok: true });
  expect((await first.stop('SIGTERM')).code).toBe(0);
});

test('after kill -9 in mid-write it starts again with everything that it acknowledged', async () => {
  const first = command();
  const admin = await newAdmin(await first.ready());
  let acknowledged = 0;
  const writing = (async () => {
    for (;;) acknowledged = Number((await admin.patch('/workspace', { name: String(acknowledged + 1) })).name);
  })().catch((error) => error);
  await expect.poll(() => acknowledged).toBeGreaterThan(20);
  await first.stop('SIGKILL');
  await writing;
  const { workspace } = await apiClient(await command().ready(), admin.token).get('/session');
  expect([acknowledged, acknowledged + 1]).toContain(Number(workspace.name));
});

describeWith({ strace: 'strace' }, 'durability', () => {
  test("each commit syncs the database's log to disk", async () => {
    const server = command();
    const admin = await newAdmin(await server.ready());
    const trace = join(top, 'trace');
    const tracer = spawn(findProgram('strace')!, [
      '-f',
      '-y',
      '-e',
      'trace=fsync',
      '-o',
      trace,
      '-p',
      String(server.child.pid),
    ]);
    await once(tracer.stderr, 'data');
    for (let count = 0; count < 20; count++) await admin.patch('/workspace', { name: String(count) });
    tracer.kill('SIGINT');
    await once(tracer, 'close');
    expect(readFileSync(trace, 'utf8').match(/fsync\(\d+<.*pg_wal/g)?.length).toBeGreaterThanOrEqual(20);
  });
});
