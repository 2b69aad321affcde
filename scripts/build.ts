// Builds the server and the website into dist/. With --if-stale, the website is built only when its sources changed.
import { mkdir } from 'node:fs/promises';
import { lock } from 'proper-lockfile';
import { packageFile } from '../server/paths';
import { buildWebsite } from './build-website';
import { bundleServer } from './bundle-server';

// npm must build when it installs from a git URL. Under pnpm, the command that was asked for does.
if (process.argv.includes('--not-under-pnpm') && process.env.npm_config_user_agent?.startsWith('pnpm')) process.exit();

await mkdir(packageFile('dist'), { recursive: true });
// Builds that are asked for at once take turns, and the later ones find nothing left to do.
const release = await lock(packageFile('dist'), {
  lockfilePath: packageFile('dist/.building'),
  stale: 20_000,
  retries: { retries: 2400, factor: 1, minTimeout: 250 },
});
try {
  const websiteOnly = process.argv.includes('--website');
  await Promise.all([websiteOnly || bundleServer(), buildWebsite({ ifStale: process.argv.includes('--if-stale') })]);
} finally {
  await release();
}
