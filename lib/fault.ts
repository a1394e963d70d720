import type { FaultCode } from '@rules/faults';

/** A failure that the app expects: `code` to branch on, `message` to show. */
export class Fault extends Error {
  constructor(
    readonly code: FaultCode,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

export const unreachable = (cause?: unknown) =>
  new Fault('unreachable', "Can't reach the server. Check the connection and retry.", cause);

export const codeOf = (error: unknown) => (error instanceof Fault ? error.code : 'other');

export const explain = (error: unknown) =>
  error instanceof Fault ? error.message : 'Something went wrong. Please try again.';
