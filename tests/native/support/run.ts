/** One run of the app, from launch to kill. A killed run hears nothing more from the system, so none of its code resumes. */
const never = () => new Promise<never>(() => {});

function newRun() {
  const endings = new Set<() => void>();
  const run = {
    alive: true,
    /** Called with the name of each call to the system, just before it and just after it. */
    onStep: (_name) => {},
    /** Returns the way to cancel. */
    onEnd(ending) {
      endings.add(ending);
      return () => void endings.delete(ending);
    },
    end() {
      run.alive = false;
      endings.forEach((ending) => ending());
      endings.clear();
    },
    sync(name, work) {
      if (run.alive) run.onStep(`before ${name}`);
      if (!run.alive) throw new Error('The app was killed.');
      const result = work();
      run.onStep(`after ${name}`);
      return result;
    },
    async async(name, work) {
      await new Promise((resolve) => setImmediate(resolve));
      if (run.alive) run.onStep(`before ${name}`);
      if (!run.alive) return never();
      const [outcome] = await Promise.allSettled([(async () => work())()]);
      if (run.alive) run.onStep(`after ${name}`);
      if (!run.alive) return never();
      if (outcome.status === 'rejected') throw outcome.reason;
      return outcome.value;
    },
  };
  return run;
}

let current = newRun();

export const currentRun = () => current;

export function startRun() {
  current.end();
  current = newRun();
}

export function endTimersWithTheirRun() {
  for (const name of ['setTimeout', 'setInterval']) {
    const real = globalThis[name];
    globalThis[name] = (...given) => {
      const timer = real(...given);
      current.onEnd(() => clearTimeout(timer));
      return timer;
    };
  }
}
