// A real PostgreSQL on loopback. With TEST_DATABASE=postgres, every test server gets a database in one.
import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findProgram } from './find-program';

/** For `describeWith`. */
export const POSTGRES = { initdb: 'postgresql' };

export async function freePort(): Promise<number> {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Gives the URL of a new, empty database on the server at `serverUrl`. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(`/${name}`, serverUrl).href;
}

export async function startPostgres() {
  const folder = await mkdtemp(join(tmpdir(), 'postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (user) await chown(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { LC_ALL: 'C.UTF-8' } };
  await promisify(execFile)(
    findProgram('initdb')!,
    ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '-N'],
    options,
  );
  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  let halt = async () => {};

  async function start() {
    const flags = ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', '', '-N', '300'];
    const child = spawn(findProgram('postgres')!, flags, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
    const exited = once(child, 'exit');
    halt = async () => void (child.kill('SIGQUIT'), await exited);
    let output = '';
    await new Promise((ready, fail) => {
      child.stderr.on(
        'data',
        (text) => (output = output.slice(-2000) + text).includes('ready to accept') && ready(null),
      );
      void exited.then(() => fail(new Error(`PostgreSQL did not start:\n${output}`)));
    });
  }

  await start();
  return {
    url,
    createDatabase: () => createDatabase(url),
    /** Stops it without warning, as a crash would. `start` brings it back with its data. */
    stop: () => halt(),
    start,
    async close() {
      await halt();
      await rm(folder, { recursive: true });
    },
  };
}
