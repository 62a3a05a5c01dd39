/** Seeded chance and a clock that jumps from one event to the next, so that a seed always gives the same run. */
export function createChance(seed) {
  let state = seed;
  const next = () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
  const below = (limit) => Math.floor(next() * limit);
  return { next, below, odds: (share) => next() < share, pick: (options) => options[below(options.length)] };
}

const promisesSettled = () => new Promise((resolve) => setImmediate(resolve));

export function createTime() {
  const events = [];
  const time = {
    now: Date.UTC(2027, 0, 1),
    after(ms, call) {
      const event = { at: time.now + ms, call };
      events.splice(events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
      return () => void (event.call = null);
    },
    async pass(ms) {
      const end = time.now + ms;
      await promisesSettled();
      while (events[0]?.at <= end) {
        const { at, call } = events.shift();
        if (!call) continue;
        time.now = at;
        call();
        await promisesSettled();
      }
      time.now = end;
    },
  };
  return time;
}
