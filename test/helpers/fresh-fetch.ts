import { runInThisContext } from 'node:vm';

const node = runInThisContext('({ fetch, Headers })');

/** A test that blocks its thread for seconds would otherwise reuse a connection that the server has closed. */
export function freshFetch(url, init?) {
  const headers = new node.Headers(init?.headers);
  headers.set('connection', 'close');
  return node.fetch(url, { ...init, headers });
}
