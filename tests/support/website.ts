// Builds the website for browser tests when it is stale. Test files run side by side, so they take turns at a lock.
import { execFile } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { promisify } from 'node:util';
import { lock } from 'proper-lockfile';
import { packageFile } from '@/server/paths';

export async function buildWebsite() {
  mkdirSync(packageFile('test-results'), { recursive: true });
  const release = await lock(packageFile('test-results/website'), {
    realpath: false,
    stale: 60_000,
    retries: { retries: 1200, factor: 1, minTimeout: 250 },
  });
  try {
    await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/build.ts', '--if-stale'], {
      cwd: packageFile(''),
      env: { ...process.env, NODE_ENV: 'production' },
    });
  } finally {
    await release();
  }
}
