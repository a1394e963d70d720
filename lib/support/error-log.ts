/** The last few errors, for a support message. Codes only: an error's own text may hold anything. */
import { knownCode } from '@rules/faults';

let recent: string[] = [];

export function noteError(code: string) {
  recent = [...new Set([knownCode(code), ...recent])].slice(0, 5);
}

/** Newest first. */
export const recentErrors = () => recent;

export function forgetErrors() {
  recent = [];
}
