export function onUncaught(listener: (error: unknown) => Promise<void>) {
  // The browser also sends harmless notes this way, which hold no error.
  const hear = ({ error }: ErrorEvent) => void (error && listener(error));
  window.addEventListener('error', hear);
  return () => window.removeEventListener('error', hear);
}
