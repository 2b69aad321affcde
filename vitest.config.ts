import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['tests/**/*.test.ts'],
    exclude: ['tests/phone-app/**'],
    globalSetup: 'tests/support/global-setup.ts',
    maxWorkers: Math.max(2, availableParallelism() - 1),
    // Calls run in real time, so a machine that stalls can fail one. The report marks each test that was tried again.
    retry: process.env.CI === 'true' ? 2 : 0,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000, interval: 25 } },
  },
});
