const LONGEST_DELAY_MS = 500;

/**
 * Hears of an error that no boundary can catch, as in a tap or a timer. React Native closes the app for it,
 * which waits a moment for `listener`. Returns a function that stops listening.
 */
export function onUncaught(listener: (error: unknown) => Promise<void>) {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, fatal) => {
    if (!fatal) return usual(error, fatal);
    const patience = new Promise((resolve) => setTimeout(resolve, LONGEST_DELAY_MS));
    void Promise.race([listener(error), patience]).finally(() => usual(error, fatal));
  });
  return () => ErrorUtils.setGlobalHandler(usual);
}
