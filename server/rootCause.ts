/** Drizzle and flydrive wrap the error that says what happened. */
export function rootCause(error: unknown): Error & { code?: string } {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** Ends a command with the reason in plain words, for the operator. */
export function exitWith(error: unknown): never {
  const { message, code } = rootCause(error);
  console.error(message || code);
  process.exit(1);
}
