// Builds the website for browser tests, when it is stale.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { packageFile } from '@/server/paths';

export const buildWebsite = () =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/build.ts', '--website', '--if-stale'], {
    cwd: packageFile(''),
    env: { ...process.env, NODE_ENV: 'production' },
  });
