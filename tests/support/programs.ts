// Finds the system programs that some suites need.
import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { describe, test } from 'vitest';

const POSTGRES = '/usr/lib/postgresql';
const folders = [
  ...(process.env.PATH ?? '').split(delimiter),
  '/usr/sbin',
  ...(existsSync(POSTGRES) ? readdirSync(POSTGRES).map((version) => join(POSTGRES, version, 'bin')) : []),
];

export const findProgram = (name: string) => folders.map((folder) => join(folder, name)).find(existsSync);

/** A suite that needs programs, given as `{ program: 'Debian package' }`. It is skipped without them, and fails in CI. */
export function describeWith(needs: Record<string, string>, title: string, suite: () => void) {
  const missing = Object.entries(needs).filter(([program]) => !findProgram(program));
  if (missing.length === 0) return void describe(title, suite);
  const advice = `"${title}" needs: apt-get install ${missing.map(([, debian]) => debian).join(' ')}`;
  if (process.env.CI === 'true') {
    return test(title, () => {
      throw new Error(advice);
    });
  }
  console.warn(`Skipped. ${advice}`);
  test.skip(title, () => {});
}
