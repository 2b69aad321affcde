// Bundles the server's entry points into dist/. Tests use the same bundles for the child process and the thread.
import { build } from 'esbuild';
import { packageFile } from '../server/paths';

const NODE_ENTRIES = {
  cli: 'server/cli.ts',
  'media-process': 'server/media/process.ts',
  'database-thread': 'server/db/embedded-thread.ts',
};

export async function bundleServer(): Promise<void> {
  await build({
    absWorkingDir: packageFile(''),
    entryPoints: NODE_ENTRIES,
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // What only some commands and settings need is loaded only then.
    splitting: true,
    packages: 'external',
    sourcemap: true,
  });
  await build({
    absWorkingDir: packageFile(''),
    entryPoints: ['server/sandbox/page/main.ts', 'server/sandbox/page/index.html', 'server/sandbox/page/style.css'],
    outdir: 'dist/sandbox',
    bundle: true,
    format: 'esm',
    loader: { '.html': 'copy', '.ttf': 'file' },
  });
}
