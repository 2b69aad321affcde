// Exports the app for the web into dist/web, adds its service worker, and compresses every file ahead of time.
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { packageFile } from '../server/paths';

const SOURCES = [
  ...['app', 'components', 'constants', 'hooks', 'lib', 'shared', 'public', 'assets/fonts', 'assets/images'],
  ...['index.ts', 'app.config.ts', 'metro.config.cjs', 'package.json', 'pnpm-lock.yaml', 'scripts/build-website.ts'],
].map(packageFile);
const WEBSITE = packageFile('dist/web');
const DRAFT = packageFile('dist/web-draft');
const STAMP = 'build-id.txt';
const COMPRESSIBLE = /\.(js|html|css|ttf|svg|webmanifest)$/;

/** The top level would take over twice as long, for files about 2% smaller. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

const filesIn = (path: string): string[] =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesIn(join(path, name))) : [path];

function fingerprint(): string {
  const hash = createHash('sha256');
  for (const file of SOURCES.filter(existsSync).flatMap(filesIn).sort()) {
    hash.update(relative(packageFile(''), file)).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

async function exportApp(): Promise<void> {
  const expo = [packageFile('node_modules/expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', DRAFT];
  await promisify(execFile)(process.execPath, expo, {
    cwd: packageFile(''),
    // The server's .env holds secrets that the app's build has no business reading.
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      WEBSITE_PATH: '/app',
    },
  });
  await rm(join(DRAFT, 'metadata.json'), { force: true });
}

async function addServiceWorker(id: string): Promise<void> {
  const files = filesIn(DRAFT)
    .map((file) => `/app/${relative(DRAFT, file).split(sep).join('/')}`)
    // Only an installation needs the large icons, and the app draws none of its libraries' pictures.
    .filter((url) => !/-512\.png$|\/node_modules\//.test(url));
  await build({
    absWorkingDir: packageFile(''),
    entryPoints: ['lib/website/service-worker.ts'],
    outfile: join(DRAFT, 'service-worker.js'),
    define: { BUILD: JSON.stringify({ id, files }) },
    bundle: true,
    minify: true,
  });
}

/** Browsers ask for Brotli only over HTTPS and on loopback. */
async function compress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
}

export async function buildWebsite({ ifStale }: { ifStale: boolean }): Promise<void> {
  const id = fingerprint();
  const stamp = join(WEBSITE, STAMP);
  if (ifStale && existsSync(stamp) && readFileSync(stamp, 'utf8') === id) return;
  console.log('Building the website…');
  await exportApp();
  await addServiceWorker(id);
  await Promise.all(
    filesIn(DRAFT)
      .filter((file) => COMPRESSIBLE.test(file))
      .map(compress),
  );
  await writeFile(join(DRAFT, STAMP), id);
  await rm(WEBSITE, { recursive: true, force: true });
  await rename(DRAFT, WEBSITE);
}
