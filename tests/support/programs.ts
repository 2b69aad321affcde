// Suites that need system programs.
import { describe, test } from 'vitest';
import { findProgram } from './find-program';

export { findProgram };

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
