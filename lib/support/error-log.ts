/** The last few errors, for a support message. Codes only: an error's own text may hold anything. */
import { REFUSALS } from '../till/refusals';

const KNOWN = new Set([
  ...Object.keys(REFUSALS),
  ...[
    'unreachable',
    'server_error',
    'rate_limited',
    'token_refused',
    'session_ended',
    'revoked',
    'owner_only',
  ],
  ...['sign_in_refused', 'too_many_guesses', 'broadcast_limit', 'crash'],
  ...['store_unreachable', 'not_set_up', 'unknown_purchase', 'other_business'],
]);

let recent: string[] = [];

export const knownCode = (code: string) => (KNOWN.has(code) ? code : 'other');

export function noteError(code: string) {
  recent = [...new Set([knownCode(code), ...recent])].slice(0, 5);
}

/** Newest first. */
export const recentErrors = () => recent;

export function forgetErrors() {
  recent = [];
}
