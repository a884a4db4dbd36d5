import { AppError, isAppError } from './errors';

export const sleep = (milliseconds: number) =>
  new Promise<void>((resolve) => setTimeout(resolve, milliseconds));

export const isCancelled = (error: unknown) => isAppError(error, 'common.errors.cancelled');

export function throwIfCancelled(signal?: AbortSignal) {
  if (signal?.aborted) throw new AppError('common.errors.cancelled');
}

const LONGEST_STRETCH_MS = 40;
let stretchStartedAt = 0;

/** Call it between steps of long work: now and then it lets the screen draw and Cancel be heard. */
export async function checkpoint(signal?: AbortSignal) {
  if (performance.now() - stretchStartedAt > LONGEST_STRETCH_MS) {
    await sleep(0);
    stretchStartedAt = performance.now();
  }
  throwIfCancelled(signal);
}
