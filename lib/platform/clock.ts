import type { Clock } from '../till/sync-loop';

export const deviceClock: Clock = {
  now: () => Date.now(),
  random: Math.random,
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
