import { setImmediate } from 'node:timers/promises';

/** A clock that moves only when asked, running what falls due one thing at a time. */
export function virtualTime(now = Date.now()) {
  const timers = new Set();
  return {
    now: () => now,
    elapsed: () => now,
    random: () => 0.5,
    after(ms, callback) {
      const timer = { due: now + ms, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async pass(ms) {
      const end = now + ms;
      for (;;) {
        await setImmediate();
        const [next] = [...timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
        if (!next) break;
        timers.delete(next);
        now = next.due;
        await next.callback();
      }
      now = end;
    },
  };
}
