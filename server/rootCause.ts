/** Drizzle and flydrive wrap the error that says what happened. */
export function rootCause(error: unknown): Error & { code?: string } {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** For the operator's terminal, never the log. A refused connection can have a code and no message. */
export function reasonOf(error: unknown) {
  const { message, code } = rootCause(error);
  return message || code;
}

/** Ends a command with the reason in plain words. */
export function exitWith(error: unknown): never {
  console.error(reasonOf(error));
  process.exit(1);
}
