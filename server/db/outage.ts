import { rootCause } from '../rootCause';

// The network's codes, then PostgreSQL's classes for connections (08), resources (53) and shutdown (57P).
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN|08|53|57P)/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying|Client has encountered a conn)/;

/** Whether the database or the file store was out of reach, so that the same request may work later. */
export function isOutage(error: unknown): boolean {
  const { code, message } = rootCause(error);
  return OUTAGE_CODE.test(code ?? '') || OUTAGE_MESSAGE.test(message);
}
