import attempt from 'lodash/attempt';
import { LoginPageFault, serverProblem } from '@/lib/connection';
import { logError } from '@/lib/error-log';
import { Fault, unreachable } from '@/lib/fault';

const TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 60_000;
/** The error statuses with which a Wi-Fi or a proxy asks for a login. Ours come with JSON. */
const LOGIN_STATUSES = [401, 403, 407, 511];

const inFlight = new Set<AbortController>();

/** Requests begun on a network that has gone would only wait out their timeout. */
export const abandonRequests = () => inFlight.forEach((request) => request.abort());

/**
 * The SDK's `fetch`. Left alone, the SDK waits for ever, takes a cut reply for an empty one, and deletes the
 * session when a Wi-Fi login page or a rate limit answers a token refresh. Here all of those throw.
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
    const { status, headers } = response;
    // Only a 204 is empty on purpose: on Android, a body that was cut reads as whatever had arrived.
    const parsed: unknown = status === 204 ? null : attempt(JSON.parse, body);
    if (parsed instanceof Error) throw notJson(response, parsed);
    if (url.includes('grant_type=refresh_token') && !isRefreshAnswer(status, parsed))
      throw serverProblem(`The token refresh was answered with status ${status}.`);
    return new Response(body || null, { status, headers: [...headers] });
  } catch (cause) {
    const fault = cause instanceof Fault ? cause : unreachable(cause);
    // The SDK keeps only the message.
    logError(fault, 'request');
    throw fault;
  } finally {
    clearTimeout(timer);
    inFlight.delete(request);
  }
};

/** What `guardedFetch` threw, from the SDK's error: a function call keeps it as `context`, an RPC only its message. */
export function networkFault(error: { message: string; context?: unknown }) {
  if (error.context instanceof Fault) return error.context;
  const named = [new LoginPageFault(error), serverProblem(error)];
  return named.find(({ message }) => error.message.includes(message)) ?? unreachable(error);
}

function notJson({ status, headers }: Response, cause: Error) {
  if (status >= 400 && !LOGIN_STATUSES.includes(status)) return serverProblem(cause);
  const wasCut = headers.get('content-type')?.includes('json');
  return wasCut ? unreachable(cause) : new LoginPageFault(cause);
}

function isRefreshAnswer(status: number, body: unknown) {
  const has = (field: string) => typeof body === 'object' && body !== null && field in body;
  return status === 200 ? has('access_token') : status === 400 && (has('code') || has('error_code'));
}
