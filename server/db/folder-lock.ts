// Keeps a second process out of the embedded database, which two would corrupt without a word.
// The lock is a listening socket: it holds while its process is paused, and is free the moment that process dies.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { dirname, join } from 'node:path';
import { SettingError } from '../settings';
import { withShortPath } from './short-path';

export class FolderInUseError extends SettingError {}

async function isHeld(path: string): Promise<boolean> {
  const probe = connect(path);
  try {
    await once(probe, 'connect');
    return true;
  } catch (error) {
    return !['ECONNREFUSED', 'ENOENT'].includes((error as NodeJS.ErrnoException).code ?? '');
  } finally {
    probe.destroy();
  }
}

/** Gives the function that unlocks. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const locks = `${folder}.lock`;
  await mkdir(locks, { recursive: true, mode: 0o700 });
  const own = randomBytes(6).toString('hex');
  const holder = createServer((probe) => probe.destroy()).unref();
  const unlock = async () => {
    holder.close();
    await rm(join(locks, own), { force: true });
  };
  await withShortPath(locks, async (shortcut) => {
    // Each announces itself before it looks, so of two that start together at least one sees the other.
    await once(holder.listen(join(shortcut, own)), 'listening');
    for (const other of (await readdir(locks)).filter((name) => name !== own)) {
      if (await isHeld(join(shortcut, other))) {
        throw new FolderInUseError(`DATA_DIR: ${dirname(folder)} is in use by another Cloud Phone process`);
      }
      await rm(join(locks, other), { force: true });
    }
  }).catch(async (error: unknown) => {
    await unlock();
    throw error;
  });
  return unlock;
}
