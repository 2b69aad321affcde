// Runs reloads one at a time, so that an older reading never replaces a newer one. Equal requests that wait share a run.
import type { Logger } from 'pino';

const RETRY_MS = 1000;

export function reloadQueue<Subject>(log: Logger, read: (subject: Subject) => Promise<void>) {
  const waiting = new Map<string, Promise<void>>();
  const failed = new Map<string, Subject>();
  let last: Promise<unknown> = Promise.resolve();

  /** Resolves once a reading that began after this call is in place. One that fails rejects, and is tried again. */
  function now(subject: Subject): Promise<void> {
    const key = JSON.stringify(subject);
    const shared = waiting.get(key);
    if (shared) return shared;
    const run = last.then(() => {
      waiting.delete(key);
      failed.delete(key);
      return read(subject);
    });
    waiting.set(key, run);
    last = run.catch((error: unknown) => {
      log.warn({ err: error }, 'The directory could not be reloaded, and will be tried again');
      failed.set(key, subject);
    });
    return run;
  }

  const retries = setInterval(() => failed.forEach(now), RETRY_MS).unref();

  return {
    now,
    soon: (subject: Subject) => void now(subject),
    async close() {
      clearInterval(retries);
      await last;
    },
  };
}
