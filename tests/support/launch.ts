// Runs a system program for the length of one test.
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { findProgram } from './programs';

/** A folder that is removed when the test ends. */
export function scratchFolder(prefix: string) {
  const folder = mkdtempSync(join(tmpdir(), `${prefix}-`));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function isFree(port: number) {
  const holders = [createSocket('udp4').bind(port, '127.0.0.1'), createServer().listen(port, '127.0.0.1')];
  const bound = await Promise.allSettled(holders.map((holder) => once(holder, 'listening')));
  await Promise.all(holders.map((holder) => new Promise((resolve) => holder.close(resolve))));
  return bound.every(({ status }) => status === 'fulfilled');
}

/** The first of four ports that are free for UDP and TCP, below those that the system and the media process hand out. */
export async function freePorts(): Promise<number> {
  const first = 10_000 + 4 * randomInt(2400);
  const free = await Promise.all([0, 1, 2, 3].map((offset) => isFree(first + offset)));
  return free.every(Boolean) ? first : freePorts();
}

export function launch(program: string, args: (string | number)[], cwd: string, env = process.env) {
  // Its own process group, so that the workers which it forks end with it.
  const child = spawn(findProgram(program) ?? program, args.map(String), {
    cwd,
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const stop = async () => {
    if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid!, 'SIGKILL');
    await exited;
  };
  onTestFinished(async ({ task }) => {
    await stop();
    if (task.result?.state === 'fail') console.error(`${program} said:\n${output.slice(-4000)}`);
  });
  return { pid: child.pid!, output: () => output, exited, stop, signal: (name: NodeJS.Signals) => child.kill(name) };
}
