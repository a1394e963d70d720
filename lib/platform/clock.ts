import type { Clock } from '../till/server-clock';

export const deviceClock: Clock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  random: Math.random,
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
