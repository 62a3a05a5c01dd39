/** What the state machines are given in place of timers, so that tests can run them on a clock of their own. */
export interface Clock {
  now(): number;
  /** Returns the function that cancels. */
  after(ms: number, task: () => void): () => void;
  random(): number;
}

export const clock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
  random: () => Math.random(),
};
