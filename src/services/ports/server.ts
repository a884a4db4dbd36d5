/**
 * A call to our server that did not succeed. `code` is the server's own, or `unreachable` or `timeout`
 * with a null status, or `bad_reply` when something else answered, such as a proxy.
 */
export class ServerError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    options?: ErrorOptions,
  ) {
    super(code, options);
    this.name = 'ServerError';
  }

  /** Whether the same call may work a moment later. */
  get isTemporary(): boolean {
    return this.status === null || this.status >= 500 || this.status === 408 || this.status === 429;
  }
}
