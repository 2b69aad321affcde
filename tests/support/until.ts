// Waits for a condition without a test runner, so that benchmarks can use the same rig as the tests.
import { setTimeout as sleep } from 'node:timers/promises';

export const PATIENCE_MS = 15_000;

/** Gives the first truthy result of `probe`, or throws `complaint()`. */
export async function until<Result>(
  probe: () => Result | Promise<Result>,
  complaint: () => string,
  timeoutMs = PATIENCE_MS,
): Promise<NonNullable<Exclude<Result, false>>> {
  const failure = new Error();
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const result = await probe();
    if (result) return result as NonNullable<Exclude<Result, false>>;
    if (performance.now() > deadline) throw Object.assign(failure, { message: complaint() });
    await sleep(25);
  }
}
