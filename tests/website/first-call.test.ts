// The other browser tests allow loopback and autoplay by flag. A real user has neither.
import { expect, it } from 'vitest';
import { CHROMIUM } from '../support/browser';
import { canIsolate, runIsolated } from '../support/namespace';
import { describeWith } from '../support/programs';
import { buildWebsite } from '../support/website';

describeWith({ ...CHROMIUM, ip: 'iproute2', unshare: 'util-linux' }, 'the first call', () => {
  it('carries audio both ways in a browser with no special flags, on the default settings', async ({ skip }) => {
    skip(!canIsolate(), 'This system does not allow user and network namespaces');
    await buildWebsite();
    expect(await runIsolated('tests/website/first-call-scene.ts')).toEqual({ phases: ['talking'], errors: [] });
  }, 400_000);
});
