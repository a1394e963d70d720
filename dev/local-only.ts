/** Demo data and tests must never be written to somebody's real project. */
export function localOnly(url: string) {
  const { hostname } = new URL(url);
  if (!['127.0.0.1', 'localhost', '[::1]'].includes(hostname)) {
    throw new Error(`Refusing to use ${hostname}: demo data and tests run on this machine only.`);
  }
  return url;
}
