/** A failure that its message explains, so that a stack trace would only bury it. */
export class PlainError extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof PlainError ? error.message : error);
  process.exit(1);
}
