import { logError } from '@/lib/error-log';
import { unreachable } from '@/lib/fault';

const TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 60_000;

const inFlight = new Set<AbortController>();

/** Requests begun on a network that has gone would only wait out their timeout. */
export const abandonRequests = () => inFlight.forEach((request) => request.abort());

/**
 * The SDK's `fetch`. Left alone, the SDK waits for ever, and deletes the session when a Wi-Fi login page
 * or a rate limit answers a token refresh. Here all of those are network errors.
 */
export const guardedFetch: typeof fetch = async (input, init) => {
  const url = String(input);
  const request = new AbortController();
  const timer = setTimeout(
    () => request.abort(),
    url.includes('/pictures/') ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
  );
  inFlight.add(request);
  try {
    const response = await fetch(input, { ...init, signal: request.signal });
    // Read here, so that the timeout covers a body that stalls.
    const body = await response.text();
    const { status, ok, headers } = response;
    const parsed: unknown = ok && !body ? null : JSON.parse(body);
    if (url.includes('grant_type=refresh_token') && !isRefreshAnswer(status, parsed)) throw unreachable();
    return new Response(body || null, { status, headers: [...headers] });
  } catch (cause) {
    const fault = unreachable(cause);
    // The SDK keeps only the message.
    logError(fault, 'request');
    throw fault;
  } finally {
    clearTimeout(timer);
    inFlight.delete(request);
  }
};

function isRefreshAnswer(status: number, body: unknown) {
  const has = (field: string) => typeof body === 'object' && body !== null && field in body;
  return status === 200 ? has('access_token') : status === 400 && (has('code') || has('error_code'));
}
