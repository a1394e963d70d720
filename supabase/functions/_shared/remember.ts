import QuickLRU from 'quick-lru';

/** Keeps results by key for this instance's life. Callers at the same moment share one try, and a failure is not kept. */
export function remember<T>(limits: { maxSize: number; maxAge?: number }) {
  const kept = new QuickLRU<string, Promise<T>>(limits);
  return (key: string, make: () => Promise<T>) => {
    const known = kept.get(key);
    if (known) return known;
    const made = make();
    kept.set(key, made);
    made.catch(() => kept.delete(key));
    return made;
  };
}
