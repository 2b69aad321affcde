// Runs a script in Linux namespaces of its own: it reaches no other network, and all that it starts ends with it.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { packageFile } from '@/server/paths';
import { findProgram } from './find-program';

const ISOLATION = ['--map-root-user', '--net', '--pid', '--mount-proc', '--kill-child'];

/** Containers often forbid them. */
export const canIsolate = () => spawnSync('unshare', [...ISOLATION, 'true']).status === 0;

/** Gives what the script hands to `serveIsolated`. Its temporary folder is removed afterwards. */
export async function runIsolated<Result>(script: string, input: object = {}): Promise<Result> {
  const folder = mkdtempSync(join(tmpdir(), 'cloud-phone-'));
  const child = spawn('unshare', [...ISOLATION, process.execPath, '--import', 'tsx', script, JSON.stringify(input)], {
    cwd: packageFile(''),
    env: { ...process.env, TMPDIR: folder },
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    serialization: 'advanced',
  });
  let result: Result | undefined;
  child.once('message', (message) => (result = message as Result));
  await once(child, 'close');
  rmSync(folder, { recursive: true, force: true });
  if (result === undefined) throw new Error(`${script} ended with no result`);
  return result;
}

/** The script's side of `runIsolated`. */
export async function serveIsolated<Input>(work: (input: Input) => Promise<object>) {
  // Process 1 of a namespace gets no signal that it has no handler for.
  process.once('SIGINT', () => process.exit(130));
  ip('link set lo up');
  process.send!(await work(JSON.parse(process.argv[2]!)), () => process.exit());
}

/** Runs `ip` here, or in the network namespace of another process. */
export function ip(command: string, pid = process.pid) {
  const args = ['--net', '--target', String(pid), findProgram('ip')!, ...command.split(' ')];
  const { status, stderr } = spawnSync('nsenter', args);
  if (status !== 0) throw new Error(`ip ${command}: ${stderr}`);
}
