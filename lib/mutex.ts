/** Runs jobs one at a time, in the order they were handed in. */
export function createMutex() {
  let tail: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>) => {
    const result = tail.then(job);
    tail = result.catch(() => {});
    return result;
  };
}
