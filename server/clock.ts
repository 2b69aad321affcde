// Time as the server sees it, injected so that tests can run the 20 s and 60 s rules at once.

export interface Clock {
  now(): number;
  /** Gives a function that cancels the timer. */
  after(ms: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  now: Date.now,
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};
