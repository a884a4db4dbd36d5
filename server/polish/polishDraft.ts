import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { hashSecret } from '../secrets';
import type { Rewriter } from './rewriter';
import { cancelRun, finishRun, startRun, type PolishOrder } from './runs';

const POLL_MS = 200;

interface PolishCall {
  installId: string;
  key: string | null;
  text: string;
  /** Aborts at the deadline, or when the caller has gone. */
  signal: AbortSignal;
}

const timedOut = () => new HttpError(504, 'polish_timeout', 'The model took too long. No credit was used.');
const failed = (cause: unknown) =>
  new HttpError(502, 'polish_failed', 'The model gave no usable text. No credit was used.', { cause });

/** A request with the same key may be running on any instance. This one waits for its result. */
async function startInTurn(context: ServerContext, order: PolishOrder, signal: AbortSignal) {
  while (!signal.aborted) {
    const start = await startRun(context, order);
    if (start !== 'running') return start;
    await sleep(POLL_MS);
  }
  throw timedOut();
}

/** One credit for a result, and none otherwise. No transaction is open while the model works. */
export async function polishDraft(
  context: ServerContext,
  rewrite: Rewriter,
  { installId, key, text, signal }: PolishCall,
) {
  const order = { installId, key, draftDigest: hashSecret(text) };
  const run = await startInTurn(context, order, signal);
  if ('result' in run) return run.result;

  try {
    const result = await rewrite(text, signal);
    signal.throwIfAborted();
    await finishRun(context, run, order, result);
    return result;
  } catch (cause) {
    await cancelRun(context, run);
    throw signal.aborted ? timedOut() : failed(cause);
  }
}
