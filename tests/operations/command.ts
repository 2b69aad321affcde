// Runs `cloud-phone` to its end.
import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { packageFile } from '@/server/paths';

export const cloudPhone = (args: string[], env: Record<string, string>) =>
  new Promise<{ code: unknown; output: string }>((done) =>
    execFile(process.execPath, [packageFile('dist/cli.js'), ...args], { env, cwd: tmpdir() }, (error, out, errors) =>
      done({ code: error?.code ?? 0, output: out + errors }),
    ),
  );
