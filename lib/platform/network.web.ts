// NetInfo listens to the Network Information API where it exists, which misses some returns of the network.
export function onReconnect(listener: () => void) {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
}
