// A Unix socket's path is limited to about 100 bytes, so its folder is reached through a short link.
import { randomBytes } from 'node:crypto';
import { rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function withShortPath<Result>(folder: string, work: (shortcut: string) => Promise<Result>) {
  const shortcut = join(tmpdir(), `cloud-phone-${randomBytes(6).toString('hex')}`);
  await symlink(folder, shortcut);
  try {
    return await work(shortcut);
  } finally {
    await rm(shortcut);
  }
}
